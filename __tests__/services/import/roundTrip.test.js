import { listStops } from '../../../src/database/chargingStops';
import { deleteImportedRecords } from '../../../src/database/importedRecords';
import { listTrips } from '../../../src/database/trips';
import { listVehicles } from '../../../src/database/vehicles';
import { createDefaultSettings } from '../../../src/domain/settings';
import { writeExport } from '../../../src/services/export/writeExport';
import { createTestDatabase } from '../../../test/database';
import {
  buildNetwork,
  buildOtherVehicle,
  buildSavedLocation,
  buildStop,
  buildTrip,
  buildVehicle,
  parseLocalTime,
} from '../../../test/factories';
import { createMemoryFiles } from '../../../test/files';
import { importCsv, planCsv } from '../../../test/importCsv';

const ORDERS = [
  ['tripsCsv', 'stopsCsv'],
  ['stopsCsv', 'tripsCsv'],
];

const namesake = buildOtherVehicle({ name: 'Blue Ioniq', batteryKwh: 40 });
const network = buildNetwork({ name: '=Depot, "North"' });
const trip = buildTrip({
  title: 'Total',
  purpose: 'business',
  notes: '@home;\nsecond line',
  startLat: 45.515,
  startLng: -122.678,
  startAddress: '1 High St, Salem',
  startOdometer: 73750.123,
  endOdometer: 73900.456,
  homeEnergyPrice: 0.1446,
});

const RECORDS = {
  vehicles: [buildVehicle(), namesake],
  networks: [network],
  trips: [
    trip,
    buildTrip({
      vehicleId: namesake.id,
      // The second 02:30 of the night on which summer time ends.
      startAt: Date.UTC(2024, 9, 27, 1, 30, 0, 123),
      startOdometer: 0,
      batteryKwh: 40,
      currency: 'EUR',
      homeEnergyPrice: null,
    }),
  ],
  chargingStops: [
    buildStop({
      tripId: trip.id,
      kwh: 26.911,
      cost: -1.38,
      startPct: 10,
      endPct: 46,
      odometer: 0,
      highMileageConfirmed: true,
    }),
    buildStop({
      tripId: trip.id,
      networkId: network.id,
      startAt: parseLocalTime('2024-05-10T10:00'),
      endAt: parseLocalTime('2024-05-10T10:30'),
      cost: 300,
      currency: 'NOK',
      convertedCost: 25.5,
      convertedCurrency: 'USD',
      stationName: '-',
      externalStationId: 'st_42',
      savedLocationId: buildSavedLocation().id,
    }),
    buildStop({
      vehicleId: namesake.id,
      startAt: parseLocalTime('2024-06-01T09:00'),
      kwh: 0,
      cost: null,
      isEnergyEstimated: true,
      lat: 47.1,
      lng: 9.52,
    }),
  ],
};

async function exportCsv(database, kind, unit) {
  const files = createMemoryFiles();
  const settings = { ...createDefaultSettings(), unit };
  const file = await writeExport(
    { database, files },
    { kind, filter: {}, settings, onProgress: jest.fn() },
  );
  await file.save();
  return files.deliveredFiles[0].text;
}

/** Includes the derived figures. A conversion to kilometers and back can change the last digits. */
async function readLogbook(database) {
  const pages = [
    await listTrips(database, { filter: {} }),
    await listStops(database, { filter: {} }),
  ];
  const roundNumber = (_, value) => (typeof value === 'number' ? Number(value.toFixed(5)) : value);
  const records = pages.flatMap(page => page.records.map(record => ({ ...record, updatedAt: 0 })));
  return JSON.parse(JSON.stringify(records, roundNumber));
}

describe.each(['mi', 'km'])('exports in %s', unit => {
  test.each(ORDERS)('give a fresh phone the same records, as %s and then %s', async (...kinds) => {
    const [source, target] = [await createTestDatabase(RECORDS), await createTestDatabase()];
    for (const kind of kinds) {
      await importCsv(target, await exportCsv(source, kind, unit), {
        settings: { currency: 'GBP', defaultPrice: 9 },
      });
    }

    expect(await readLogbook(target)).toEqual(await readLogbook(source));
  });

  test.each([
    ['tripsCsv', [2, 3]],
    ['stopsCsv', [2, 3, 4]],
  ])('are all duplicates on the same phone, as %s', async (kind, duplicateLineNumbers) => {
    const database = await createTestDatabase(RECORDS);

    expect(await planCsv(database, await exportCsv(database, kind, unit))).toMatchObject({
      records: [],
      newVehicles: [],
      newNetworks: [],
      duplicateLineNumbers,
    });
  });
});

test('a new vehicle is offered the battery size of its trips', async () => {
  const [source, target] = [await createTestDatabase(RECORDS), await createTestDatabase()];
  await importCsv(target, await exportCsv(source, 'tripsCsv', 'mi'));

  expect((await listVehicles(target)).find(vehicle => vehicle.id === namesake.id).batteryKwh).toBe(
    40,
  );
});

test('an export imports again after Undo', async () => {
  const [source, target] = [await createTestDatabase(RECORDS), await createTestDatabase()];
  const stopsText = await exportCsv(source, 'stopsCsv', 'mi');
  await deleteImportedRecords(target, (await importCsv(target, stopsText)).addedIds);
  await importCsv(target, stopsText);
  await importCsv(target, await exportCsv(source, 'tripsCsv', 'mi'));

  expect(await readLogbook(target)).toEqual(await readLogbook(source));
});
