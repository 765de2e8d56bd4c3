import { HOME_NETWORK } from '../../../src/config/builtInNetworks';
import { createTestDatabase } from '../../../test/database';
import {
  buildOtherVehicle,
  buildStop,
  buildTrip,
  buildVehicle,
  parseLocalTime,
} from '../../../test/factories';
import { exportWorkbook, readSheetRows } from '../../../test/workbook';

async function exportRecords(records) {
  const database = await createTestDatabase({ vehicles: [buildVehicle()], ...records });
  return exportWorkbook(database, 'workbook');
}

test('the workbook has a summary, trips, stops and networks', async () => {
  const workbook = await exportRecords({ trips: [buildTrip()] });

  expect(workbook.SheetNames).toEqual(['Summary', 'Trips', 'Charging stops', 'Networks']);
});

test('a time is a date cell that shows the local time', async () => {
  const trips = [buildTrip({ startAt: parseLocalTime('2024-05-01T06:00') })];

  expect((await exportRecords({ trips })).Sheets.Trips.A2).toMatchObject({
    t: 'n',
    v: 45413.25,
    w: '2024-05-01 06:00',
  });
});

test('a formula stays text, without a prefix', async () => {
  const { Sheets } = await exportRecords({ trips: [buildTrip({ title: '=1+1' })] });

  expect(Sheets.Trips.D2).toMatchObject({ t: 's', v: '=1+1' });
  expect(Sheets.Trips.D2.f).toBeUndefined();
});

test('a negative cost is a number cell', async () => {
  const { Sheets } = await exportRecords({ chargingStops: [buildStop({ cost: -1.38 })] });

  expect(Sheets['Charging stops'].I2).toMatchObject({ t: 'n', v: -1.38, z: '#,##0.00' });
});

test('markup, accents and control characters in text survive', async () => {
  const notes = '<b>Café</b> & "Zoë"\u0007 🚗';
  const workbook = await exportRecords({ trips: [buildTrip({ notes })] });

  expect(readSheetRows(workbook, 'Trips')).toMatchObject([{ Notes: notes }]);
});

test('a text column is as wide as its text', async () => {
  const { Sheets } = await exportRecords({ trips: [buildTrip({ title: 'x'.repeat(30) })] });

  expect(Math.round(Sheets.Trips['!cols'][3].width)).toBe(34);
});

test('the summary has a row for each vehicle and a total', async () => {
  const otherVehicle = buildOtherVehicle();
  const workbook = await exportRecords({
    vehicles: [buildVehicle(), otherVehicle],
    trips: [buildTrip(), buildTrip({ endOdometer: 1090 })],
    chargingStops: [buildStop({ vehicleId: otherVehicle.id })],
  });

  expect(readSheetRows(workbook, 'Summary')).toMatchObject([
    { Vehicle: 'Blue Ioniq', Trips: 2, 'Efficiency (mi/kWh)': 4, 'Trip cost (USD)': 9 },
    { Vehicle: 'Red Leaf', 'Charging stops': 1, 'Charging spend (USD)': 10 },
    { Vehicle: 'Total', 'Distance (mi)': 240, 'Trip cost (USD)': 9, 'Charging spend (USD)': 10 },
  ]);
});

test('each currency has its own columns', async () => {
  const workbook = await exportRecords({
    chargingStops: [
      buildStop({ networkId: HOME_NETWORK.id, kwh: 40 }),
      buildStop({ cost: 300, currency: 'NOK' }),
    ],
  });

  expect(readSheetRows(workbook, 'Networks')).toMatchObject([
    { Network: 'Home', 'Charging spend (USD)': 10, 'Price per kWh (USD)': 0.25 },
    { Network: 'Other', 'Charging spend (NOK)': 300, 'Price per kWh (NOK)': 15 },
    { Network: 'Total', 'Charging spend (USD)': 10, 'Charging spend (NOK)': 300 },
  ]);
});

test('a sheet of several pages has every row under its filter', async () => {
  const workbook = await exportRecords({ trips: Array.from({ length: 510 }, () => buildTrip()) });

  expect(readSheetRows(workbook, 'Trips')).toHaveLength(510);
  expect(workbook.Sheets.Trips['!autofilter'].ref).toBe('A1:AB511');
});
