import { HOME_NETWORK } from '../../../src/config/builtInNetworks';
import { validateRecord } from '../../../src/domain/recordValidation';
import { stopSchema } from '../../../src/domain/stopSchemas';
import { completedTripSchema } from '../../../src/domain/tripSchemas';
import { createTestDatabase } from '../../../test/database';
import { parseLocalTime } from '../../../test/factories';
import { planCsv } from '../../../test/importCsv';
import { readImportFixture } from '../../../test/importFixtures';

const STOP_FILES = [
  ['evccEnglish.csv', 2, 40.754, 9.51],
  ['evccGerman.csv', 3, 75.025, 19.44],
  ['tesla.csv', 2, 52.75, 14.93],
  ['teslaMate.csv', 2, 73.9, 4.8],
  ['tessieCharges.csv', 2, 64, 18.79],
  ['spreadsheet.csv', 3, 87, 19.75],
];

async function planFixture(name) {
  return planCsv(await createTestDatabase(), readImportFixture(name));
}

test.each(STOP_FILES)(
  '%s gives %i stops of %d kWh for %d',
  async (name, recordCount, kwh, cost) => {
    expect(await planFixture(name)).toMatchObject({
      totals: {
        recordCount,
        kwh: expect.closeTo(kwh, 6),
        costs: [{ amount: expect.closeTo(cost, 6) }],
      },
      problems: [],
    });
  },
);

test.each([...STOP_FILES.map(([name]) => name), 'tessieDrives.csv'])(
  'the records of %s pass the rules of the forms and of sync',
  async name => {
    const { kind, records } = await planFixture(name);
    const schema = kind === 'trips' ? completedTripSchema : stopSchema;

    expect(
      records.map(record => schema.isValidSync(record) && validateRecord(kind, record)),
    ).toEqual(records.map(record => ({ record })));
  },
);

test('an evcc session keeps its local times, levels and odometer', async () => {
  const { records } = await planFixture('evccEnglish.csv');

  expect(records[0]).toMatchObject({
    startAt: parseLocalTime('2026-08-03T18:30'),
    endAt: parseLocalTime('2026-08-03T21:45:10'),
    stationName: 'Carport',
    networkId: HOME_NETWORK.id,
    startPct: 35,
    endPct: 78,
    odometer: expect.closeTo(20000, 6),
  });
});

test('evcc’s odometer 0 and empty cost are unknown', async () => {
  const { records } = await planFixture('evccGerman.csv');

  expect(records[1]).toMatchObject({ odometer: null, cost: null });
});

test('each vehicle of an evcc file is added', async () => {
  const { newVehicles } = await planFixture('evccGerman.csv');

  expect(newVehicles.map(vehicle => vehicle.name)).toEqual(['Grüner Born', 'Twingo']);
});

test('a Tesla fee is added to its stop, and a free stop costs 0', async () => {
  const { sampleRecords } = await planFixture('tesla.csv');

  expect(sampleRecords).toMatchObject([
    { startAt: Date.UTC(2026, 5, 12, 20, 40, 5), kwh: 30.5, cost: 14.93, networkName: 'Tesla' },
    { cost: 0, endAt: null, notes: null },
  ]);
});

test('two overlapping Tesla exports in one file count a fee once', async () => {
  const [header, ...lines] = readImportFixture('tesla.csv').split('\n');
  const { records } = await planCsv(
    await createTestDatabase(),
    [header, ...lines, ...lines].join('\n'),
  );

  expect(records.map(stop => stop.cost)).toEqual([14.93, 0]);
});

test('TeslaMate’s energy added counts only where energy used is empty', async () => {
  const { records } = await planFixture('teslaMate.csv');

  expect(records.map(stop => stop.kwh)).toEqual([32.6, 41.3]);
});

test('Tessie’s times are in the header’s zone, in summer and in winter', async () => {
  const { records } = await planFixture('tessieCharges.csv');

  expect(records.map(stop => stop.startAt)).toEqual([
    Date.UTC(2026, 6, 15, 0),
    Date.UTC(2026, 0, 16, 1),
  ]);
});

test('Tessie’s drives become completed trips', async () => {
  const { records } = await planFixture('tessieDrives.csv');

  expect(records[0]).toMatchObject({
    status: 'completed',
    endAt: Date.UTC(2026, 6, 15, 12, 55),
    startOdometer: 10000,
    endOdometer: 10042.5,
    startBatteryPct: 80,
    endBatteryPct: 66,
    endAddress: '90 Harbor Road, Lewes',
    endLng: -75.1393,
    batteryKwh: 75,
  });
});

test('a spreadsheet’s networks match in any letter case, and an unknown one is added', async () => {
  const { sampleRecords, newNetworks } = await planFixture('spreadsheet.csv');

  expect([sampleRecords.map(stop => stop.networkName), newNetworks.length]).toEqual([
    ['Home', 'EVgo', 'Depot Charger'],
    1,
  ]);
});
