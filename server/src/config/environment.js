import { cleanEnv, email, makeValidator, port, str } from 'envalid';

// The message omits the value, because a URL can hold a password.
function createUrlValidator(protocols) {
  return makeValidator(value => {
    if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
      throw new Error(`Expected a URL with the protocol ${protocols.join(' or ')}`);
    }
    return value;
  });
}

function createPatternValidator(pattern, description, convert) {
  return makeValidator(value => {
    if (!pattern.test(value)) {
      throw new Error(`Expected ${description}, received "${value}"`);
    }
    return convert(value);
  });
}

export const postgresUrl = createUrlValidator(['postgres:', 'postgresql:']);
const smtpUrl = createUrlValidator(['smtp:', 'smtps:']);
const mailbox = createPatternValidator(/\S@\S/, 'an email address', String);
const proxyCount = createPatternValidator(/^\d+$/, 'the number of proxies', Number);

const SCRIPT_VARIABLES = {
  DATABASE_URL: postgresUrl({ desc: 'PostgreSQL connection URL' }),
  ROUTING_TILES_DIRECTORY: str({ default: undefined }),
  LOG_LEVEL: str({
    default: 'info',
    choices: ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'],
  }),
};

const SERVER_VARIABLES = {
  ...SCRIPT_VARIABLES,
  SMTP_URL: smtpUrl({ desc: 'SMTP connection URL' }),
  MAIL_FROM: mailbox({ desc: 'Sender address of all mail' }),
  SUPPORT_EMAIL: email({ desc: 'Recipient address of the support form' }),
  HOST: str({ default: '127.0.0.1' }),
  PORT: port({ default: 3000 }),
  TRUST_PROXY: proxyCount({ default: 0 }),
};

/** Reads the variables that operator scripts need. Exits, naming each missing or invalid one. */
export function readScriptEnvironment() {
  return cleanEnv(process.env, SCRIPT_VARIABLES);
}

/** Reads the variables that the server needs. Exits, naming each missing or invalid one. */
export function readServerEnvironment() {
  return cleanEnv(process.env, SERVER_VARIABLES);
}
