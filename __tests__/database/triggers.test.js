import { createStop, deleteStop, getStop, updateStop } from '../../src/database/chargingStops';
import { buildUpdateStatements } from '../../src/database/records';
import { TABLES } from '../../src/database/tables';
import { getTrip } from '../../src/database/trips';
import { wrapInWriteMode, WRITE_MODES } from '../../src/database/writeMode';
import { createTestDatabase, insertRecords, listQueueEntries } from '../../test/database';
import { buildStop, buildTrip } from '../../test/factories';

const NOW = 1_700_000_000_000;

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

async function createDatabaseWithStop(overrides) {
  const stop = buildStop(overrides);
  return { id: stop.id, database: await createTestDatabase({ chargingStops: [stop] }) };
}

describe('a local write', () => {
  test('stamps a new record with the current time', async () => {
    const database = await createTestDatabase();

    const id = await createStop(database, buildStop());

    expect((await getStop(database, id)).updatedAt).toBe(NOW);
  });

  test('stamps an edit with the current time', async () => {
    const { database, id } = await createDatabaseWithStop();

    await updateStop(database, { id, kwh: 21 });

    expect((await getStop(database, id)).updatedAt).toBe(NOW);
  });

  test('moves updatedAt forward when the clock is behind it', async () => {
    const { database, id } = await createDatabaseWithStop({ updatedAt: 1_800_000_000_000 });

    await updateStop(database, { id, kwh: 21 });

    expect((await getStop(database, id)).updatedAt).toBe(1_800_000_000_001);
  });

  test('queues a record once however often it changes', async () => {
    const database = await createTestDatabase();
    const id = await createStop(database, buildStop());

    await updateStop(database, { id, kwh: 21 });

    expect(await listQueueEntries(database)).toEqual([
      { tableName: 'chargingStops', recordId: id, op: 'upsert' },
    ]);
  });

  test('gives the queue entry a new id', async () => {
    const database = await createTestDatabase();
    const id = await createStop(database, buildStop());

    await updateStop(database, { id, kwh: 21 });

    expect(await database.executeQuery('SELECT id FROM SyncQueue')).toEqual([{ id: 2 }]);
  });

  test('queues a deletion', async () => {
    const { database, id } = await createDatabaseWithStop();

    await deleteStop(database, id);

    expect(await listQueueEntries(database)).toMatchObject([{ recordId: id, op: 'delete' }]);
  });

  test('is skipped when nothing changes', async () => {
    const { database, id } = await createDatabaseWithStop({ kwh: 20.5, notes: null });

    await updateStop(database, { id, kwh: 20.5, notes: null, isEnergyEstimated: false });

    expect(await listQueueEntries(database)).toEqual([]);
  });
});

describe.each([
  { mode: WRITE_MODES.preserveTimestamp, queuedCount: 1 },
  { mode: WRITE_MODES.remote, queuedCount: 0 },
])('a write in mode $mode', ({ mode, queuedCount }) => {
  test('keeps updatedAt as written', async () => {
    const stop = buildStop({ updatedAt: 1234 });
    const database = await createTestDatabase();

    await insertRecords(database, { chargingStops: [stop] }, mode);

    expect((await getStop(database, stop.id)).updatedAt).toBe(1234);
  });

  test(`queues ${queuedCount} records`, async () => {
    const { database, id } = await createDatabaseWithStop();
    const statements = buildUpdateStatements(TABLES.chargingStops, id, { kwh: 21 });

    await database.executeBatch(wrapInWriteMode(mode, statements));

    expect(await listQueueEntries(database)).toHaveLength(queuedCount);
  });
});

test('a failed batch leaves the write mode local', async () => {
  const database = await createTestDatabase();
  const statements = wrapInWriteMode(WRITE_MODES.remote, [{ sql: 'DELETE FROM Absent' }]);
  await expect(database.executeBatch(statements)).rejects.toThrow('no such table');

  await createStop(database, buildStop());

  expect(await listQueueEntries(database)).toHaveLength(1);
});

test('recalculating a trip neither stamps nor queues it', async () => {
  const trip = buildTrip({ updatedAt: 1234 });
  const database = await createTestDatabase({ trips: [trip] });

  await createStop(database, buildStop({ tripId: trip.id }));

  expect((await getTrip(database, trip.id)).updatedAt).toBe(1234);
  expect(await listQueueEntries(database)).toMatchObject([{ tableName: 'chargingStops' }]);
});
