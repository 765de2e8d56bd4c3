import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import pg from 'pg';
import { runInTransaction } from '../../src/config/database.js';
import { pullItems } from '../../src/services/syncService.js';
import { signIn } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { spawnScript } from '../helpers/processes.js';
import { createItem, createItems, editItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

async function countReadRows(client) {
  const { rows } = await client.query(
    `SELECT seq_tup_read + idx_tup_fetch AS row_count
     FROM pg_stat_xact_user_tables WHERE relname = 'sync_rows'`,
  );
  return Number(rows[0].row_count);
}

describe('sync cursors', () => {
  const server = useTestServer();
  let device;

  beforeEach(async () => {
    device = await signIn(server);
  });

  function requestPage(since) {
    return device.api.get('/sync/pull').query({ since });
  }

  async function rotateSyncEpoch() {
    const script = spawnScript('scripts/rotateSyncEpoch.js', { DATABASE_URL: server.databaseUrl });
    const { exitCode, output } = await script.completion;
    assert.equal(exitCode, 0, output);
  }

  it('pages through 501 rows with equal updatedAt', async () => {
    const firstBatch = createItems(500, 'networks');
    const lastItem = createItem('networks');
    await device.push(...firstBatch);
    await device.push(lastItem);

    const firstPage = await device.pull();
    const secondPage = await device.pull(firstPage.lastSyncAt);

    assert.deepEqual([firstPage.items, firstPage.hasMore], [firstBatch, true]);
    assert.deepEqual([secondPage.items, secondPage.hasMore], [[lastItem], false]);
  });

  it('reports no further page after exactly 500 rows', async () => {
    await device.push(...createItems(500, 'networks'));

    assert.equal((await device.pull()).hasMore, false);
  });

  it('delivers a row again when it changes between two pages', async () => {
    const items = createItems(500, 'networks');
    await device.push(...items);
    await device.push(createItem('networks'));
    const firstPage = await device.pull();
    const editedItem = editItem(items[0], { name: 'Renamed', updatedAt: 2000 });

    await device.push(editedItem);

    assert.deepEqual((await device.pull(firstPage.lastSyncAt)).items.at(-1), editedItem);
  });

  it('returns the same page when a pull is replayed', async () => {
    const { lastSyncAt } = await device.pull();
    const trip = createItem('trips');
    await device.push(trip);

    await device.pull(lastSyncAt);

    assert.deepEqual(await device.pullRows(lastSyncAt), [trip.row]);
  });

  it('keeps the cursor when nothing has changed', async () => {
    await device.push(createItem('trips'));
    const { lastSyncAt } = await device.pull();

    assert.deepEqual(await device.pull(lastSyncAt), { items: [], lastSyncAt, hasMore: false });
  });

  it('refuses a clock reading as a cursor', async () => {
    await assertError(requestPage('1700000000000'), 400, 'invalid_cursor');
  });

  for (const limit of [0, 501, 1.5, 'all']) {
    it(`refuses a limit of ${limit}`, async () => {
      await assertError(device.api.get('/sync/pull').query({ limit }), 400, 'invalid_request');
    });
  }

  it('refuses a cursor from before the epoch was rotated', async () => {
    const { lastSyncAt } = await device.pull();

    await rotateSyncEpoch();

    await assertError(requestPage(lastSyncAt), 409, 'stale_cursor');
  });

  it('serves the stored rows from the beginning after the epoch was rotated', async () => {
    const trip = createItem('trips');
    await device.push(trip);

    await rotateSyncEpoch();

    assert.deepEqual(await device.pullRows(), [trip.row]);
  });

  it('refuses a cursor that is ahead of a restored database', async () => {
    await device.push(createItem('trips'));
    const { lastSyncAt } = await device.pull();

    await server.pool.query('UPDATE accounts SET last_version = 0 WHERE id = $1', [
      device.account.id,
    ]);

    await assertError(requestPage(lastSyncAt), 409, 'stale_cursor');
  });

  it('reads only one page of a large account from the table', async () => {
    for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) {
      await device.push(...createItems(500, 'trips'));
    }

    const readRowCount = await runInTransaction(server.pool, async client => {
      const countBefore = await countReadRows(client);
      await pullItems(client, device.account.id, { limit: 500 });
      return (await countReadRows(client)) - countBefore;
    });

    assert.equal(readRowCount, 501);
  });

  it('runs as many queries for a page of 500 rows as for a page of one', async context => {
    const { mock: queryMock } = context.mock.method(pg.Client.prototype, 'query');
    async function countQueries(itemCount) {
      queryMock.resetCalls();
      await device.push(...createItems(itemCount, 'trips'));
      await device.pull();
      return queryMock.callCount();
    }

    assert.deepEqual([await countQueries(1), await countQueries(500)], [7, 7]);
  });
});
