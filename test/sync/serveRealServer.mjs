import { once } from 'node:events';

import { rotateEpoch } from '../../server/src/repositories/syncRepository.js';
import { startTestServer } from '../../server/test/helpers/testServer.js';

// The channel to the parent closes when the parent ends, even when it is killed.
const disconnection = once(process, 'disconnect');
const server = await startTestServer(JSON.parse(process.argv[2]));

const COMMANDS = {
  readCode: email => server.inbox.listMessages(email)[0].text.match(/\b\d{6}\b/)[0],
  rotateEpoch: () => rotateEpoch(server.pool),
};

process.on('message', async ({ command, argument }) => {
  process.send({ result: await COMMANDS[command](argument) });
});
process.send({ url: server.url, databaseUrl: server.databaseUrl });

await disconnection;
await server.close();
