const { execFileSync } = require('node:child_process');
const path = require('node:path');

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs the React Native CLI in the project root and returns its standard output. */
module.exports = function runReactNativeCommand(commandArguments) {
  return execFileSync(
    process.execPath,
    [require.resolve('react-native/cli'), ...commandArguments],
    {
      cwd: path.join(__dirname, '..'),
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
};
