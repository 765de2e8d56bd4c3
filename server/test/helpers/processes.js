import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startHttpServer } from '../../src/utils/httpServer.js';
import { waitUntil } from './waitUntil.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a Node script with exactly the variables in `environment`. */
export function spawnScript(scriptPath, environment, scriptArguments = []) {
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (output += chunk));
  }
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  return {
    completion,
    waitForOutput: (pattern, timeoutMs) => waitUntil(() => output.match(pattern), timeoutMs),
    terminate() {
      child.kill('SIGTERM');
      return completion;
    },
  };
}

/** Returns a loopback port that this process has just released, so that nothing listens on it. */
export async function findFreePort() {
  const { url, close } = await startHttpServer(undefined, { host: '127.0.0.1', port: 0 });
  await close();
  return Number(new URL(url).port);
}

export async function createServerEnvironment({ databaseUrl, inbox }) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.mailSettings.smtpUrl,
    MAIL_FROM: inbox.mailSettings.mailFrom,
    SUPPORT_EMAIL: inbox.mailSettings.supportEmail,
    PORT: await findFreePort(),
  };
}

/** Runs the production entry on a test server's database until the test `context` ends. */
export async function startServerProcess(context, testServer) {
  const serverProcess = spawnScript('src/server.js', await createServerEnvironment(testServer));
  context.after(serverProcess.terminate);
  const [, url] = await serverProcess.waitForOutput(/"url":"([^"]+)"/);
  return { ...serverProcess, url };
}
