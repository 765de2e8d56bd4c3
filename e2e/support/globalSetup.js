import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Forks a script that sends `{ url }` when it is ready and exits when it is disconnected. */
async function startService(scriptPath, environment) {
  const child = fork(scriptPath, { env: { ...process.env, ...environment }, execArgv: [] });
  const exit = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.once('message', message => resolve(message.url));
    exit.then(([code]) => reject(new Error(`${scriptPath} exited with code ${code}.`)));
  });

  async function stop() {
    if (child.connected) {
      child.disconnect();
    }
    await exit;
  }

  return { url, stop };
}

export default async function startServices() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const server = await startService(require.resolve('./startServer.mjs'));
  const preview = await startService(require.resolve('../../dev/scripts/startPreview'), {
    API_URL: server.url,
    PREVIEW_PORT: '0',
  });
  process.env.PREVIEW_URL = preview.url;
  return () => Promise.all([preview.stop(), server.stop()]);
}
