import { HOME_NETWORK } from '../../../src/config/builtInNetworks';
import { getMonthPeriod } from '../../../src/domain/periods';
import { createTestDatabase } from '../../../test/database';
import { exportFile } from '../../../test/exports';
import {
  buildOtherVehicle,
  buildStop,
  buildTrip,
  buildVehicle,
  parseLocalTime,
} from '../../../test/factories';
import { exportWorkbook, readSheetRows } from '../../../test/workbook';

const otherVehicle = buildOtherVehicle();
const vehicles = [buildVehicle(), otherVehicle];

function createMileageDatabase() {
  const trips = [
    buildTrip({ purpose: 'business', startAddress: 'Office', endAddress: 'Salem', notes: 'Audit' }),
    buildTrip({ purpose: 'commute', endOdometer: 1050 }),
    buildTrip({ vehicleId: otherVehicle.id, endOdometer: 1100 }),
    buildTrip({ purpose: 'business', startAt: parseLocalTime('2024-04-30T23:59') }),
  ];
  return createTestDatabase({ vehicles, trips });
}

const filter = getMonthPeriod(parseLocalTime('2024-05-10T12:00'));

test('the mileage CSV lists the business trips, then the totals by vehicle', async () => {
  const options = { filter, settings: { mileageRate: 0.67 } };

  const { text } = await exportFile(await createMileageDatabase(), 'mileageCsv', options);

  expect(text.slice(1).split('\r\n')).toEqual([
    'Date,Vehicle,Title,Origin,Destination,Start odometer (mi),End odometer (mi),Distance (mi),Rate per mi (USD),Amount (USD),Notes',
    '2024-05-10,Blue Ioniq,,Office,Salem,1000,1150,150,0.67,100.5,Audit',
    '',
    'Vehicle,From,To,Business trips,Business distance (mi),Total distance (mi),Business share (%),Rate per mi (USD),Amount (USD)',
    'Blue Ioniq,2024-05-01,2024-05-31,1,150,200,75,0.67,100.5',
    'Red Leaf,2024-05-01,2024-05-31,0,0,100,0,0.67,0',
    'Total,2024-05-01,2024-05-31,1,150,300,50,0.67,100.5',
    '',
  ]);
});

test('in kilometers the rate is per kilometer and the amount is the same', async () => {
  const options = { filter, settings: { unit: 'km', mileageRate: 0.4828032 } };

  const workbook = await exportWorkbook(await createMileageDatabase(), 'mileageWorkbook', options);

  expect(readSheetRows(workbook, 'Business trips')).toMatchObject([
    { Date: 45422, 'Distance (km)': 241.4016, 'Rate per km (USD)': 0.3, 'Amount (USD)': 72.42048 },
  ]);
});

test('without a rate the mileage report has no amounts', async () => {
  const { text } = await exportFile(await createMileageDatabase(), 'mileageCsv', { filter });

  expect(text).toContain('Distance (mi),Notes');
  expect(text).not.toContain('Amount');
});

test('the home charging report totals the Home network by vehicle', async () => {
  const buildHomeStop = values => buildStop({ networkId: HOME_NETWORK.id, ...values });
  const chargingStops = [
    buildHomeStop({ kwh: 40, cost: 6 }),
    buildHomeStop({ kwh: 10, cost: null }),
    buildHomeStop({ vehicleId: otherVehicle.id, kwh: 20, cost: 6 }),
    buildStop({ cost: 99 }),
  ];

  const database = await createTestDatabase({ vehicles, chargingStops });
  const workbook = await exportWorkbook(database, 'homeWorkbook');

  expect(readSheetRows(workbook, 'Home charges')).toHaveLength(3);
  expect(readSheetRows(workbook, 'Summary')).toMatchObject([
    { Vehicle: 'Blue Ioniq', 'Energy charged (kWh)': 50, 'Stops missing a cost': 1 },
    { Vehicle: 'Red Leaf', 'Charging spend (USD)': 6, 'Price per kWh (USD)': 0.3 },
    { Vehicle: 'Total', 'Charging spend (USD)': 12, 'Price per kWh (USD)': 0.2 },
  ]);
});

test('the JSON export has the vehicles and the records with their computed fields', async () => {
  const trip = buildTrip();
  const chargingStops = [buildStop({ tripId: trip.id })];
  const database = await createTestDatabase({ vehicles, trips: [trip], chargingStops });

  const { text } = await exportFile(database, 'json', { filter: { vehicleIds: [trip.vehicleId] } });

  expect(JSON.parse(text)).toMatchObject({
    format: 'wattmile-export',
    distanceUnit: 'mi',
    vehicles: [{ name: 'Blue Ioniq', batteryKwh: 75 }],
    trips: [{ startAt: '2024-05-10T08:00:00.000+02:00', energyKwh: 50, totalCost: 14.5 }],
    chargingStops: [{ tripId: trip.id, networkName: 'Other', pricePerKwh: 0.5, endAt: null }],
  });
});
