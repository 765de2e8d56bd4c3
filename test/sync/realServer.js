import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createApiClient } from '../../src/api/apiClient';

/**
 * Starts the real server on a temporary database, in a child process because Jest cannot load it.
 * It has the fake's `createApi`, `readCode` and `rotateEpoch`. `close()` drops the database.
 */
export async function startRealServer(appOptions = {}) {
  const scriptPath = require.resolve('./serveRealServer.mjs');
  const child = fork(scriptPath, [JSON.stringify(appOptions)], { execArgv: [] });
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`${scriptPath} exited. It needs PostgreSQL and the packages of server/.`);
    }
    return message;
  }

  async function runCommand(command, argument) {
    child.send({ command, argument });
    return (await receiveMessage()).result;
  }

  const { url, databaseUrl } = await receiveMessage();
  return {
    databaseUrl,
    createApi: tokenStorage => createApiClient({ baseUrl: url, tokenStorage }),
    readCode: email => runCommand('readCode', email),
    rotateEpoch: () => runCommand('rotateEpoch'),
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
