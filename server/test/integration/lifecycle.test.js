import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import supertest from 'supertest';
import { createDevice, signIn } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { holdLocks, waitForBlockedQueries } from '../helpers/locks.js';
import {
  createServerEnvironment,
  findFreePort,
  spawnScript,
  startServerProcess,
} from '../helpers/processes.js';
import { createItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

describe('the server process', () => {
  const server = useTestServer();

  async function assertStartupFailure(environment) {
    const { exitCode, output } = await spawnScript('src/server.js', environment).completion;
    assert.equal(exitCode, 1);
    return output;
  }

  it('names each missing required variable and exits', async () => {
    const output = await assertStartupFailure({});

    assert.match(output, /DATABASE_URL[^]+MAIL_FROM[^]+SMTP_URL[^]+SUPPORT_EMAIL/);
  });

  it('names each invalid variable and exits', async () => {
    const environment = await createServerEnvironment(server);

    const output = await assertStartupFailure({
      ...environment,
      LOG_LEVEL: 'loud',
      PORT: 'http',
      TRUST_PROXY: 'true',
    });

    assert.match(output, /LOG_LEVEL[^]+PORT[^]+TRUST_PROXY/);
  });

  it('does not print the password of an invalid URL', async () => {
    const environment = await createServerEnvironment(server);

    const output = await assertStartupFailure({ ...environment, SMTP_URL: 'user:secret@mail' });

    assert.match(output, /SMTP_URL/);
    assert.doesNotMatch(output, /secret/);
  });

  it('starts without its database and reports 503', async context => {
    const databaseUrl = `postgres://127.0.0.1:${await findFreePort()}/wattmile`;

    const { url } = await startServerProcess(context, { ...server, databaseUrl });

    await assertError(supertest(url).get('/health'), 503, 'database_unavailable');
  });

  it('serves no development inbox', async context => {
    const { url } = await startServerProcess(context, server);

    await assertError(supertest(url).get('/dev/mail?to=driver@example.com'), 404, 'not_found');
  });

  it('answers the push in flight before it exits on SIGTERM', async context => {
    const serverProcess = await startServerProcess(context, server);
    const device = createDevice(serverProcess.url, (await signIn(server)).token);
    const releaseRows = await holdLocks(context, server, 'LOCK TABLE sync_rows');
    const push = device.push(createItem('trips'));
    await waitForBlockedQueries(server, 1);

    const completion = serverProcess.terminate();
    await serverProcess.waitForOutput(/Shutting down/);
    await releaseRows();

    assert.deepEqual(await push, []);
    assert.equal((await completion).exitCode, 0);
  });
});
