import { createTemporaryDatabase } from '../../server/dev/database.js';
import { startDevServer } from '../../server/dev/devServer.js';

const { databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
try {
  const server = await startDevServer({ databaseUrl, port: 0 });
  process.send({ url: server.url });
  // The channel to the test run closes when the run ends, even when it is killed.
  await new Promise(resolve => process.on('disconnect', resolve).on('SIGINT', resolve));
  await server.close();
} finally {
  await dropDatabase();
}
