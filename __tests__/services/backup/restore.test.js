import { getDatabaseId } from '../../../src/database/localRecords';
import { listNetworks } from '../../../src/database/networks';
import { getTrip } from '../../../src/database/trips';
import { createTestDatabase, listQueueEntries } from '../../../test/database';
import { createBackupText, readStoredRecords, restoreText } from '../../../test/exports';
import { buildStop, buildTrip } from '../../../test/factories';

const MERGE = { mode: 'merge' };
const SIGNED_IN = { isSignedIn: true };
const FUTURE = Date.UTC(2100, 0, 1);

/** Returns a database that held `stored` and then restored a backup of `backedUp`. */
async function restoreOver(stored, backedUp, options) {
  const database = await createTestDatabase(stored);
  await restoreText(database, await createBackupText(await createTestDatabase(backedUp)), options);
  return database;
}

async function listTrips(database) {
  return (await readStoredRecords(database)).trips;
}

const trip = buildTrip({ title: 'Stored', updatedAt: 2000 });

describe('merge', () => {
  test('adds the backup’s records with their timestamps, and queues only those', async () => {
    const addedTrip = buildTrip({ updatedAt: 700 });

    const database = await restoreOver({ trips: [trip] }, { trips: [addedTrip] }, MERGE);

    expect(await listTrips(database)).toEqual(expect.arrayContaining([trip, addedTrip]));
    expect(await listQueueEntries(database)).toMatchObject([{ recordId: addedTrip.id }]);
  });

  test.each([
    [1999, 'Stored'],
    [2000, 'Stored'],
    [2001, 'Backed up'],
  ])('of a record from 2000 and its copy from %d keeps "%s"', async (updatedAt, title) => {
    const copy = { ...trip, title: 'Backed up', updatedAt };

    const database = await restoreOver({ trips: [trip] }, { trips: [copy] }, MERGE);

    expect(await listTrips(database)).toMatchObject([{ title }]);
  });

  test('applies a newer deletion', async () => {
    const tombstone = { ...trip, deletedAt: 3000, updatedAt: 3000 };

    const database = await restoreOver({ trips: [trip] }, { trips: [tombstone] }, MERGE);

    expect(await listTrips(database)).toEqual([tombstone]);
  });

  test('recalculates the trip that a newer stop has left', async () => {
    const stop = buildStop({ tripId: trip.id });
    const chargingStops = [{ ...stop, tripId: null, updatedAt: 3000 }];

    const database = await restoreOver(
      { trips: [trip], chargingStops: [stop] },
      { chargingStops },
      MERGE,
    );

    expect(await getTrip(database, trip.id)).toMatchObject({ energyKwh: 30, totalCost: 4.5 });
  });

  test('changes nothing the second time', async () => {
    const text = await createBackupText(await createTestDatabase({ trips: [trip] }));
    const database = await createTestDatabase();
    await restoreText(database, text, MERGE);
    await database.executeBatch([{ sql: 'DELETE FROM SyncQueue' }]);

    expect(await restoreText(database, text, MERGE)).toMatchObject({ hasChanges: false });
    expect(await listTrips(database)).toEqual([trip]);
    expect(await listQueueEntries(database)).toEqual([]);
  });
});

describe('replace while signed out', () => {
  test('leaves exactly the backup’s records, all queued', async () => {
    const restoredTrip = buildTrip({ updatedAt: 700 });

    const database = await restoreOver({ trips: [trip] }, { trips: [restoredTrip] });

    expect(await listTrips(database)).toEqual([restoredTrip]);
    expect(await listQueueEntries(database)).toMatchObject([{ recordId: restoredTrip.id }]);
  });

  test('gives the database a new id, which clears the sync cursor', async () => {
    const database = await createTestDatabase();
    const previousId = await getDatabaseId(database);

    await restoreText(database, await createBackupText(database));

    expect(await getDatabaseId(database)).not.toBe(previousId);
  });
});

describe('replace while signed in', () => {
  test('turns an absent record into a queued tombstone', async () => {
    const database = await restoreOver({ trips: [trip] }, {}, SIGNED_IN);

    expect(await listTrips(database)).toMatchObject([
      { id: trip.id, deletedAt: expect.any(Number) },
    ]);
    expect(await listQueueEntries(database)).toMatchObject([{ recordId: trip.id, op: 'delete' }]);
  });

  test('stamps a restored record with the present time', async () => {
    const startTime = Date.now();

    const [restoredTrip] = await listTrips(await restoreOver({}, { trips: [trip] }, SIGNED_IN));

    expect(restoredTrip.updatedAt).toBeGreaterThanOrEqual(startTime - 1);
  });

  test('wins over a stored record from a clock that runs ahead', async () => {
    const trips = [{ ...trip, title: 'Edited', updatedAt: FUTURE }];

    const database = await restoreOver({ trips }, { trips: [trip] }, SIGNED_IN);

    expect(await listTrips(database)).toMatchObject([{ title: 'Stored', updatedAt: FUTURE + 1 }]);
  });
});

test.each([false, true])(
  'replace keeps the built-in networks (signed in: %p)',
  async isSignedIn => {
    const expectedNetworks = await listNetworks(await createTestDatabase());

    expect(await listNetworks(await restoreOver({}, {}, { isSignedIn }))).toEqual(expectedNetworks);
  },
);

test.each([
  ['merge', MERGE],
  ['replace while signed out', {}],
  ['replace while signed in', SIGNED_IN],
])('a failure in the middle of a %s leaves the old records', async (_, options) => {
  const backedUp = { trips: [buildTrip()], chargingStops: [buildStop()] };
  const text = await createBackupText(await createTestDatabase(backedUp));
  const database = await createTestDatabase({ trips: [trip], chargingStops: [buildStop()] });
  const expectedRecords = await readStoredRecords(database);
  await database.executeBatch([
    {
      sql: "CREATE TRIGGER Fail BEFORE INSERT ON Trip BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    },
  ]);

  await expect(restoreText(database, text, options)).rejects.toBeDefined();

  expect(await readStoredRecords(database)).toEqual(expectedRecords);
  expect(await listQueueEntries(database)).toEqual([]);
  expect(await database.executeQuery('SELECT mode FROM WriteMode')).toEqual([{ mode: 'local' }]);
});
