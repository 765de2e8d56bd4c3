const ERROR_NAME_PATTERN = /^[A-Za-z]*Error$/;
const ERROR_CODE_PATTERN = /^[A-Z][A-Z_]*\d?$/;
const STACK_FRAME_PATTERN = /^ {4}at .+ \((native|.+:\d+:\d+)\)$/;

function getStackFrames({ stack = '', message }) {
  // The stack begins with the message, whose lines can look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns an Error with only the name, code and stack frames of `thrownValue`. The message and the
 * other properties are dropped, because SQLite, yup and JSON errors quote record contents.
 */
export function redactError(thrownValue) {
  if (!(thrownValue instanceof Error)) {
    return new Error(`Thrown value of type ${typeof thrownValue}`);
  }
  const name = ERROR_NAME_PATTERN.test(thrownValue.name) ? thrownValue.name : 'Error';
  const hasCode = ERROR_CODE_PATTERN.test(thrownValue.code);
  const redactedError = new Error(hasCode ? `${name} ${thrownValue.code}` : name);
  redactedError.stack = [redactedError.message, ...getStackFrames(thrownValue)].join('\n');
  return redactedError;
}
