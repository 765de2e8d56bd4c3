import { HOME_NETWORK, OTHER_NETWORK } from '../../src/config/builtInNetworks';
import {
  getStopTotals,
  listStopTotalsByNetwork,
  listStopTotalsByVehicle,
} from '../../src/database/stopTotals';
import { listTripTotalsByVehicle } from '../../src/database/tripTotals';
import { createTestDatabase } from '../../test/database';
import { buildStop, buildTrip, VEHICLE_ID } from '../../test/factories';

const OTHER_VEHICLE_ID = '22222222-2222-4222-8222-222222222222';
const ALL_IN_USD = { filter: {}, currency: 'USD' };

test('totals the trips of each vehicle apart', async () => {
  const database = await createTestDatabase({
    trips: [
      buildTrip(),
      buildTrip(),
      buildTrip({ vehicleId: OTHER_VEHICLE_ID, endOdometer: 1090 }),
    ],
  });

  expect(await listTripTotalsByVehicle(database, ALL_IN_USD)).toMatchObject([
    { vehicleId: VEHICLE_ID, tripCount: 2, distance: 300, efficiency: 5 },
    { vehicleId: OTHER_VEHICLE_ID, tripCount: 1, distance: 90, efficiency: 3 },
  ]);
});

test('gives a foreign cost only to the vehicle whose trip had it', async () => {
  const trip = buildTrip({ vehicleId: OTHER_VEHICLE_ID });
  const database = await createTestDatabase({
    trips: [buildTrip(), trip],
    chargingStops: [buildStop({ tripId: trip.id, cost: 300, currency: 'NOK' })],
  });

  const totals = await listTripTotalsByVehicle(database, ALL_IN_USD);

  expect(totals.map(({ costs }) => costs)).toEqual([
    [{ currency: 'USD', amount: 4.5 }],
    [
      { currency: 'USD', amount: 4.5 },
      { currency: 'NOK', amount: 300 },
    ],
  ]);
});

test('totals the stops of each vehicle apart', async () => {
  const database = await createTestDatabase({
    chargingStops: [buildStop(), buildStop(), buildStop({ vehicleId: OTHER_VEHICLE_ID, kwh: 5 })],
  });

  expect(await listStopTotalsByVehicle(database, ALL_IN_USD)).toMatchObject([
    { vehicleId: VEHICLE_ID, stopCount: 2, kwh: 40 },
    { vehicleId: OTHER_VEHICLE_ID, stopCount: 1, kwh: 5 },
  ]);
});

test('prices each network apart', async () => {
  const database = await createTestDatabase({
    chargingStops: [buildStop(), buildStop({ networkId: HOME_NETWORK.id, cost: 2 })],
  });

  expect(await listStopTotalsByNetwork(database, ALL_IN_USD)).toMatchObject([
    { networkId: HOME_NETWORK.id, pricesPerKwh: [{ currency: 'USD', amount: 0.1 }] },
    { networkId: OTHER_NETWORK.id, pricesPerKwh: [{ currency: 'USD', amount: 0.5 }] },
  ]);
});

test('a sum that lands on half a cent carries no floating-point residue', async () => {
  const database = await createTestDatabase({
    chargingStops: [buildStop({ cost: 0.7 }), buildStop({ cost: 0.105 })],
  });

  expect((await getStopTotals(database, ALL_IN_USD)).costs[0].amount).toBe(0.805);
});
