import { createTemporaryDatabase } from '../../server/dev/database.js';
import { startDevServer } from '../../server/dev/devServer.js';

// The channel to the test run closes when the run ends, even when it is killed.
const endOfRun = new Promise(resolve => process.on('disconnect', resolve).on('SIGINT', resolve));

const { databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
try {
  const server = await startDevServer({ databaseUrl, port: 0 });
  if (process.connected) {
    process.send({ url: server.url });
  }
  await endOfRun;
  await server.close();
} finally {
  await dropDatabase();
}
