import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { executeMaintenanceQuery } from '../../dev/database.js';
import { createEmail, requestCode, signIn, submitCode } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { holdLocks, waitForBlockedQueries } from '../helpers/locks.js';
import { createItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

describe('database availability', () => {
  const server = useTestServer();

  function setAllowConnections(isAllowed) {
    return executeMaintenanceQuery(
      server.databaseUrl,
      name => `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  }

  async function runDuringOutage(callback) {
    await setAllowConnections(false);
    try {
      await executeMaintenanceQuery(
        server.databaseUrl,
        name =>
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE '"' || datname || '"' = '${name}'`,
      );
      await waitUntil(() => server.pool.totalCount === 0);
      await callback();
    } finally {
      await setAllowConnections(true);
    }
  }

  it('answers the health check with 200 while the database is reachable', async () => {
    await server.api.get('/health').expect(200, { status: 'ok' });
  });

  it('answers the health check with 503 during an outage', async () => {
    await runDuringOutage(() =>
      assertError(server.api.get('/health'), 503, 'database_unavailable'),
    );
  });

  it('answers a valid token with 503, not 401, during an outage', async () => {
    const { api } = await signIn(server);

    await runDuringOutage(() => assertError(api.get('/sync/pull'), 503, 'database_unavailable'));
  });

  it('syncs again after an outage', async () => {
    const device = await signIn(server);
    const trip = createItem('trips');
    await runDuringOutage(() => device.api.get('/sync/pull').expect(503));

    await device.push(trip);

    assert.deepEqual(await device.pullRows(), [trip.row]);
  });

  it('keeps a code usable when the connection is lost during sign-in', async context => {
    const email = createEmail();
    const code = await requestCode(server, email);
    const releaseTokens = await holdLocks(context, server, 'LOCK TABLE tokens');

    await Promise.all([
      assertError(submitCode(server, email, code), 503, 'database_unavailable'),
      waitForBlockedQueries(server, 1).then(processIds =>
        server.pool.query('SELECT pg_terminate_backend($1)', processIds),
      ),
    ]);
    await releaseTokens();

    await submitCode(server, email, code).expect(201);
  });
});
