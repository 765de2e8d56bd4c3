import { getDaysPeriod, getMonthPeriod } from '../../../src/domain/periods';
import { createTestDatabase } from '../../../test/database';
import { exportCsvRows, exportFile } from '../../../test/exports';
import {
  buildActiveTrip,
  buildOtherVehicle,
  buildStop,
  buildTrip,
  buildVehicle,
  parseLocalTime,
} from '../../../test/factories';

function createDatabase(records) {
  return createTestDatabase({ vehicles: [buildVehicle()], ...records });
}

async function exportTrips(trips, options) {
  return exportCsvRows(await createDatabase({ trips }), 'tripsCsv', options);
}

async function exportStops(chargingStops, options) {
  return exportCsvRows(await createDatabase({ chargingStops }), 'stopsCsv', options);
}

test('a trip has its computed fields, its currency and its times', async () => {
  const [row] = await exportTrips([buildTrip()]);

  expect(row).toMatchObject({
    'Local start': '2024-05-10 08:00:00',
    Vehicle: 'Blue Ioniq',
    'Distance (mi)': '150',
    'Trip energy (kWh)': '30',
    'Efficiency (mi/kWh)': '5',
    'Trip cost': '4.5',
    'Cost per mi': '0.03',
    Currency: 'USD',
    'Start time': '2024-05-10T08:00:00.000+02:00',
  });
});

test('kilometers change the headers and the values', async () => {
  const [row] = await exportTrips([buildTrip()], { settings: { unit: 'km' } });

  expect(row).toMatchObject({
    'Distance (km)': '241.4016',
    'Efficiency (km/kWh)': '8.05',
    'Cost per km': '0.0186',
    'Start odometer (km)': '1609.344',
  });
});

test('a stop has its duration, power and price', async () => {
  const [row] = await exportStops([buildStop({ endAt: parseLocalTime('2024-05-10T09:30') })]);

  expect(row).toMatchObject({
    Network: 'Other',
    'Duration (min)': '30',
    'Average power (kW)': '40',
    'Price per kWh': '0.5',
    'Energy estimated': 'no',
  });
});

test('a value that cannot be calculated is an empty cell', async () => {
  const [row] = await exportStops([buildStop({ kwh: 0, cost: 1 })]);

  expect(row).toMatchObject({ 'Price per kWh': '', 'Average power (kW)': '', 'Local end': '' });
});

test('the file starts with a byte order mark and ends its lines with CRLF', async () => {
  const { bytes, text } = await exportFile(
    await createDatabase({ trips: [buildTrip()] }),
    'tripsCsv',
  );

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(text.match(/\r?\n/g)).toEqual(['\r\n', '\r\n']);
});

test('commas, quotes, line breaks and accents survive', async () => {
  const notes = 'Café "Zoë", Malmö;\nsecond line 🚗';

  expect(await exportTrips([buildTrip({ notes })])).toMatchObject([{ Notes: notes }]);
});

test('a formula stays text and a negative cost stays a number', async () => {
  const [row] = await exportStops([buildStop({ stationName: '=1+1', cost: -1.38 })]);

  expect(row).toMatchObject({ Station: "'=1+1", Cost: '-1.38' });
});

test('a trip with a stop in another currency says so and adds no currencies', async () => {
  const trip = buildTrip();
  const stop = buildStop({ tripId: trip.id, cost: 300, currency: 'NOK' });
  const database = await createDatabase({ trips: [trip], chargingStops: [stop] });

  expect(await exportCsvRows(database, 'tripsCsv')).toMatchObject([
    { 'Trip cost': '4.5', 'Cost per mi': '', 'Cost note': 'Plus stops in another currency' },
  ]);
});

test('active and deleted trips are left out', async () => {
  expect(await exportTrips([buildActiveTrip(), buildTrip({ deletedAt: 5 })])).toEqual([]);
});

test('a stop at 00:01 on 1 May is in May’s export and not in April’s', async () => {
  const stops = [buildStop({ startAt: parseLocalTime('2024-05-01T00:01') })];
  const exportMonth = day => exportStops(stops, { filter: getMonthPeriod(parseLocalTime(day)) });

  expect(await exportMonth('2024-05-15T12:00')).toMatchObject([
    { 'Local start': '2024-05-01 00:01:00' },
  ]);
  expect(await exportMonth('2024-04-15T12:00')).toEqual([]);
});

test('the repeated hour of a clock change is told apart by its offset', async () => {
  const rows = await exportStops([
    buildStop({ startAt: Date.UTC(2024, 9, 27, 0, 30) }),
    buildStop({ startAt: Date.UTC(2024, 9, 27, 1, 30) }),
  ]);

  expect(rows.map(row => row['Start time'])).toEqual([
    '2024-10-27T02:30:00.000+01:00',
    '2024-10-27T02:30:00.000+02:00',
  ]);
});

test('only the chosen vehicles are exported', async () => {
  const otherVehicle = buildOtherVehicle();
  const database = await createDatabase({
    vehicles: [buildVehicle(), otherVehicle],
    trips: [buildTrip(), buildTrip({ vehicleId: otherVehicle.id })],
  });
  const filter = { vehicleIds: [otherVehicle.id] };

  expect(await exportCsvRows(database, 'tripsCsv', { filter })).toMatchObject([
    { Vehicle: 'Red Leaf' },
  ]);
});

test('a purpose selects its trips and the stops made during them', async () => {
  const trip = buildTrip({ purpose: 'business' });
  const database = await createDatabase({
    trips: [trip, buildTrip()],
    chargingStops: [buildStop({ tripId: trip.id }), buildStop()],
  });
  const options = { filter: { purpose: 'business' } };

  expect(await exportCsvRows(database, 'tripsCsv', options)).toMatchObject([{ ID: trip.id }]);
  expect(await exportCsvRows(database, 'stopsCsv', options)).toMatchObject([
    { 'Trip ID': trip.id },
  ]);
});

test('trips that share a start time are each exported once across pages', async () => {
  const rows = await exportTrips(Array.from({ length: 510 }, () => buildTrip()));

  expect(rows).toHaveLength(510);
  expect(new Set(rows.map(row => row.ID)).size).toBe(510);
});

test('progress is reported after each page', async () => {
  const onProgress = jest.fn();

  await exportTrips(
    Array.from({ length: 1000 }, () => buildTrip()),
    { onProgress },
  );

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('the file name has the purpose and the first and last day', async () => {
  const period = getDaysPeriod(
    parseLocalTime('2024-05-01T12:00'),
    parseLocalTime('2024-05-31T12:00'),
  );
  const filter = { ...period, purpose: 'business' };

  expect(await exportFile(await createDatabase(), 'tripsCsv', { filter })).toMatchObject({
    name: 'wattmile-trips-business-2024-05-01-to-2024-05-31.csv',
    mimeType: 'text/csv',
  });
});

test('more rows than a sheet holds are refused', async () => {
  const database = await createDatabase({ trips: [buildTrip()] });
  const inflateCount = row => ('tripCount' in row ? { ...row, tripCount: 1_000_001 } : row);
  const executeQuery = async (...query) =>
    (await database.executeQuery(...query)).map(inflateCount);

  await expect(exportFile({ executeQuery }, 'tripsCsv')).rejects.toMatchObject({
    code: 'EXPORT_TOO_LARGE',
  });
});
