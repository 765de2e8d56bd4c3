import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDevice, signIn } from '../helpers/accounts.js';
import { holdLocks, waitForBlockedQueries } from '../helpers/locks.js';
import { startServerProcess } from '../helpers/processes.js';
import { createItem, createItems, editItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

const LOCK_ROW_SQL = 'SELECT FROM sync_rows WHERE row_id = $1 FOR UPDATE';
const BATCH_SIZES = [1, 20, 3, 5, 1, 12, 10, 1, 8, 4, 2, 15, 1, 7, 10];
const WRITER_COUNT = 6;

// Pauses some pushes between their write and their commit, so that later ones could overtake them.
const DELAY_COMMITS_SQL = `
  CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
  AS 'BEGIN PERFORM pg_sleep(0.1); RETURN NULL; END';
  CREATE TRIGGER delay_commit AFTER INSERT ON sync_rows
  FOR EACH ROW WHEN (NEW.version % 40 = 0) EXECUTE FUNCTION delay_commit()`;

/** Pulls from the devices in turn until `writes` settles and no page is left. Returns rows by id. */
async function pullThroughout(devices, writes) {
  const rowsById = new Map();
  let isWriting = true;
  const completion = writes.finally(() => (isWriting = false));

  async function pullPages() {
    let page;
    let hasPendingRows = true;
    for (let pageIndex = 0; hasPendingRows; pageIndex += 1) {
      const isFinalPass = !isWriting;
      page = await devices[pageIndex % devices.length].pull(page?.lastSyncAt);
      page.items.forEach(({ rowId, row }) => rowsById.set(rowId, row));
      hasPendingRows = page.hasMore || !isFinalPass;
    }
  }

  await Promise.all([completion, pullPages()]);
  return rowsById;
}

describe('concurrent pushes', () => {
  const server = useTestServer();

  it('lose no row across two server processes while a client pulls', async context => {
    await server.pool.query(DELAY_COMMITS_SQL);
    const { token } = await signIn(server);
    const devices = [
      createDevice((await startServerProcess(context, server)).url, token),
      createDevice((await startServerProcess(context, server)).url, token),
    ];
    const expectedRowsById = new Map();

    async function pushBatches(_, writerIndex) {
      for (const batchSize of BATCH_SIZES) {
        const items = createItems(batchSize, 'networks');
        await devices[writerIndex % 2].push(...items);
        items.forEach(({ rowId, row }) => expectedRowsById.set(rowId, row));
      }
    }
    const writes = Promise.all(Array.from({ length: WRITER_COUNT }, pushBatches));
    const rowsById = await pullThroughout(devices, writes);

    assert.equal(rowsById.size, 600);
    assert.deepEqual(rowsById, expectedRowsById);
  });

  /** Blocks a push on the stored copy of its row, and starts a second push behind it. */
  async function startOverlappingPushes(context, device, firstItem, secondItem) {
    const releaseRow = await holdLocks(context, server, LOCK_ROW_SQL, [firstItem.rowId]);
    const firstPush = device.push(firstItem);
    await waitForBlockedQueries(server, 1);
    const secondPush = device.push(secondItem);
    await waitForBlockedQueries(server, 2);
    return () => Promise.all([releaseRow(), firstPush, secondPush]);
  }

  it('do not let a cursor pass a push that has yet to commit', async context => {
    const device = await signIn(server);
    const trip = createItem('trips');
    await device.push(trip);
    const items = [editItem(trip, { updatedAt: 2000 }), createItem('trips')];

    const finishPushes = await startOverlappingPushes(context, device, ...items);
    const { lastSyncAt } = await device.pull();
    await finishPushes();

    assert.deepEqual((await device.pull(lastSyncAt)).items, items);
  });

  it('compare a waiting push with the row that commits before it', async context => {
    const device = await signIn(server);
    const trip = createItem('trips');
    await device.push(trip);
    const items = [editItem(trip, { updatedAt: 3000 }), editItem(trip, { updatedAt: 2000 })];

    const finishPushes = await startOverlappingPushes(context, device, ...items);
    await finishPushes();

    assert.deepEqual(await device.pullRows(), [items[0].row]);
  });
});
