import { buildInsertStatements } from '../../../src/database/records';
import { TABLES } from '../../../src/database/tables';
import { createTestDatabase } from '../../../test/database';
import { createBackupText, readStoredRecords, restoreText } from '../../../test/exports';
import { buildOtherVehicle, buildStop, buildTrip, buildVehicle } from '../../../test/factories';
import { createDevice } from '../../../test/sync/devices';
import { createFakeServer } from '../../../test/sync/fakeServer';

const trip = buildTrip({ title: 'Backed up' });
const stop = buildStop({ tripId: trip.id });
const backedUpRecords = {
  vehicles: [buildVehicle()],
  networks: [],
  savedLocations: [],
  trips: [trip],
  chargingStops: [stop],
};

let firstDevice;
let secondDevice;

/** Both devices hold the backup's records after an edit, a deletion and two additions. */
beforeEach(async () => {
  const server = createFakeServer();
  const database = await createTestDatabase({
    vehicles: [buildVehicle(), buildOtherVehicle()],
    trips: [{ ...trip, title: 'Edited', updatedAt: Date.UTC(2100, 0, 1) }, buildTrip()],
    chargingStops: [{ ...stop, deletedAt: 5000, updatedAt: 5000 }],
  });
  firstDevice = await createDevice(server, database);
  secondDevice = await createDevice(server, await createTestDatabase());
  await firstDevice.sync();
  await secondDevice.sync();
});

async function replaceAndSync() {
  const text = await createBackupText(await createTestDatabase(backedUpRecords));
  await restoreText(firstDevice.database, text, { isSignedIn: true });
  await firstDevice.sync();
  await secondDevice.sync();
}

function mapTables(recordsByTable, mapRecords) {
  return Object.fromEntries(
    Object.entries(recordsByTable).map(([key, records]) => [key, mapRecords(records)]),
  );
}

/** Returns the live records without `updatedAt`, which a replace renews. */
function listLiveValues(recordsByTable) {
  return mapTables(recordsByTable, records =>
    records
      .filter(record => record.deletedAt === null)
      .map(record => ({ ...record, updatedAt: undefined })),
  );
}

test('a replace leaves a second device with exactly the backup’s records', async () => {
  await replaceAndSync();

  expect(listLiveValues(await readStoredRecords(secondDevice.database))).toEqual(
    listLiveValues(backedUpRecords),
  );
});

test('a replace keeps a record that this device has not pulled yet', async () => {
  const unseenTrip = buildTrip({ title: 'Not pulled' });
  await secondDevice.database.executeBatch(buildInsertStatements(TABLES.trips, [unseenTrip]));
  await secondDevice.sync();

  await replaceAndSync();

  const { trips } = listLiveValues(await readStoredRecords(firstDevice.database));
  expect(trips.map(({ title }) => title).sort()).toEqual(['Backed up', 'Not pulled']);
});
