import { createStop, listStops } from '../../../src/database/chargingStops';
import { deleteImportedRecords } from '../../../src/database/importedRecords';
import { listNetworks } from '../../../src/database/networks';
import { listRecentTrips } from '../../../src/database/trips';
import { listVehicles } from '../../../src/database/vehicles';
import { writeImport } from '../../../src/services/import/writeImport';
import { createTestDatabase, insertRecords, listQueueEntries } from '../../../test/database';
import { buildStop, buildTrip, buildVehicle, parseLocalTime } from '../../../test/factories';
import { importCsv, planCsv } from '../../../test/importCsv';
import { readImportFixture } from '../../../test/importFixtures';
import { buildChargesCsv } from '../../../test/largeCsv';

const STOP_ID = '22222222-2222-4222-8222-222222222222';
const SPREADSHEET = readImportFixture('spreadsheet.csv');
const STOP_WITH_ID = `Date,kWh,ID\n2026-05-03,5,${STOP_ID}`;

function createDatabase(records) {
  return createTestDatabase({ vehicles: [buildVehicle()], ...records });
}

async function listLiveStops(database) {
  return (await listStops(database, { filter: {} })).records;
}

async function listCustomNetworks(database) {
  return (await listNetworks(database)).filter(network => !network.builtIn && !network.deletedAt);
}

describe('an unusable row is listed by line and cause', () => {
  test.each([
    [',,5,,,', 'MISSING_VALUE'],
    ['2026-05-04,,,1,,', 'MISSING_VALUE'],
    ['someday,,5,,,', 'NOT_A_DATE'],
    ['2026-05-04 10:00,2026-05-04 09:00,5,,,', 'END_BEFORE_START'],
    ['2026-05-04,,5,80,20,', 'BATTERY_DECREASES'],
    ['2026-05-04,,5,5,20,80,note', 'TOO_MANY_CELLS'],
    [`2026-05-04,,5,,,${'x'.repeat(2001)}`, 'TEXT_TOO_LONG'],
  ])('case %#', async (line, code) => {
    const text = `Start,End,kWh,Start %,End %,Notes\n2026-05-03,,5,,,\n${line}`;

    expect(await planCsv(await createDatabase(), text)).toMatchObject({
      records: [{ kwh: 5 }],
      problems: [{ lineNumber: 3, code }],
    });
  });

  test.each([
    ['1000,900,80,40', 'ODOMETER_DECREASES'],
    ['1000,1100,80,', 'MISSING_VALUE'],
  ])('the trip %s has %s', async (cells, code) => {
    const text = `Date,Start miles,End miles,Start %,End %\n2026-05-03,${cells}`;

    expect((await planCsv(await createDatabase(), text)).problems).toMatchObject([{ code }]);
  });

  test('a fee whose charge is not in the file', async () => {
    const text = readImportFixture('tesla.csv').replace('A-101', 'A-999');

    expect((await planCsv(await createDatabase(), text)).problems).toMatchObject([
      { lineNumber: 2, code: 'FEE_WITHOUT_CHARGE' },
    ]);
  });
});

describe('a duplicate', () => {
  const startAt = parseLocalTime('2026-05-03T12:00');

  test('has the vehicle, start and energy of a stored stop', async () => {
    const database = await createDatabase({ chargingStops: [buildStop({ startAt, kwh: 5 })] });
    const plan = await planCsv(database, 'Date,kWh\n2026-05-03,6\n2026-05-03,5');

    expect(plan.duplicateLineNumbers).toEqual([3]);
  });

  test('has the id of a stored stop', async () => {
    const database = await createDatabase({ chargingStops: [buildStop({ id: STOP_ID })] });

    expect((await planCsv(database, STOP_WITH_ID)).duplicateLineNumbers).toEqual([2]);
  });

  test('has the vehicle, start and odometer of a stored trip, in either unit', async () => {
    const database = await createDatabase({ trips: [buildTrip({ startAt, startOdometer: 1000 })] });
    const text = 'Date,Start km,End km,Start %,End %\n2026-05-03,1609.344,1700,80,40';

    expect((await planCsv(database, text)).duplicateLineNumbers).toEqual([2]);
  });

  test('can repeat an earlier row of the file', async () => {
    const plan = await planCsv(await createDatabase(), 'Date,kWh\n2026-05-03,5\n2026-05-03,5.0');

    expect(plan.duplicateLineNumbers).toEqual([3]);
  });
});

describe('importing', () => {
  test('writes nothing before the preview is confirmed', async () => {
    const database = await createTestDatabase();
    await planCsv(database, SPREADSHEET);

    expect(await listQueueEntries(database)).toEqual([]);
  });

  test('queues the vehicle, the network and the stops for sync', async () => {
    const database = await createTestDatabase();
    await importCsv(database, SPREADSHEET);

    expect((await listQueueEntries(database)).map(entry => entry.tableName)).toEqual([
      'vehicles',
      'networks',
      'chargingStops',
      'chargingStops',
      'chargingStops',
    ]);
  });

  test('calculates the figures of a trip', async () => {
    const database = await createDatabase();
    await importCsv(
      database,
      'Date,Start miles,End miles,Start %,End %\n2026-05-03,1000,1150,80,40',
    );

    expect(await listRecentTrips(database)).toMatchObject([
      { distance: 150, energyKwh: 30, efficiency: 5 },
    ]);
  });

  test('leaves the default vehicle as it is', async () => {
    const database = await createDatabase();
    await importCsv(database, readImportFixture('evccGerman.csv'));

    expect((await listVehicles(database)).map(vehicle => vehicle.isDefault)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('writes nothing if its last statement fails', async () => {
    const database = await createTestDatabase();
    const sql = `CREATE TRIGGER FullDisk AFTER INSERT ON ChargingStop WHEN NEW.kwh = 18.5
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`;
    await database.executeBatch([{ sql }]);

    await expect(importCsv(database, SPREADSHEET)).rejects.toBeDefined();
    expect([await listVehicles(database), await listLiveStops(database)]).toEqual([[], []]);
  });

  test('reports progress after each chunk', async () => {
    const database = await createTestDatabase();
    const plan = await planCsv(database, buildChargesCsv(1000));
    const fractions = [];
    await writeImport(database, { plan, onProgress: fraction => fractions.push(fraction) });

    expect(fractions).toEqual([0, 0.4, 0.8]);
  });

  test('replaces a deleted stop with a version that wins in sync', async () => {
    const updatedAt = 9e12;
    const database = await createDatabase({
      chargingStops: [buildStop({ id: STOP_ID, updatedAt, deletedAt: 1 })],
    });
    await importCsv(database, STOP_WITH_ID);

    expect(await listLiveStops(database)).toMatchObject([{ kwh: 5, updatedAt: updatedAt + 1 }]);
  });
});

describe('undoing', () => {
  test('deletes the stops, vehicle and network that the import added', async () => {
    const database = await createTestDatabase();
    await deleteImportedRecords(database, (await importCsv(database, SPREADSHEET)).addedIds);

    expect([
      await listLiveStops(database),
      await listVehicles(database),
      await listCustomNetworks(database),
    ]).toEqual([[], [], []]);
  });

  test('keeps an added network that another stop has come to use', async () => {
    const database = await createDatabase();
    const { addedIds } = await importCsv(database, SPREADSHEET);
    await createStop(database, buildStop({ networkId: addedIds.networks[0] }));
    await deleteImportedRecords(database, addedIds);

    expect(await listCustomNetworks(database)).toMatchObject([{ name: 'Depot Charger' }]);
  });

  test('keeps a stop that sync delivered after the preview', async () => {
    const database = await createDatabase();
    const plan = await planCsv(database, STOP_WITH_ID);
    await insertRecords(database, { chargingStops: [buildStop({ id: STOP_ID, kwh: 20 })] });
    await deleteImportedRecords(
      database,
      await writeImport(database, { plan, onProgress: jest.fn() }),
    );

    expect(await listLiveStops(database)).toMatchObject([{ kwh: 20 }]);
  });
});
