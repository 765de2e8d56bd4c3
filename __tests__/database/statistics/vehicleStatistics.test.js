import { getVehicleStatistics } from '../../../src/database/statistics/vehicleStatistics';
import { createTestDatabase } from '../../../test/database';
import { buildStop, buildTrip, parseLocalTime, VEHICLE_ID } from '../../../test/factories';

async function loadStatistics(records) {
  const database = await createTestDatabase(records);
  return getVehicleStatistics(database, { vehicleId: VEHICLE_ID, currency: 'USD' });
}

function buildTripAt(localTime, miles, overrides) {
  return buildTrip({ startAt: parseLocalTime(localTime), endOdometer: 1000 + miles, ...overrides });
}

test('a vehicle without records has no period and needs ten charges', async () => {
  expect(await loadStatistics({ trips: [buildTrip({ vehicleId: 'other' })] })).toMatchObject({
    recordPeriod: null,
    batteryTrend: { missingCount: 10, estimate: null },
  });
});

test('a season gathers its months of every year, by local time', async () => {
  const { seasons } = await loadStatistics({
    trips: [
      buildTripAt('2022-12-01T00:01', 90),
      buildTripAt('2024-02-29T23:59', 120),
      buildTripAt('2024-03-01T00:01', 150),
    ],
  });

  expect(seasons.map(season => season.efficiency)).toEqual([3.5, 5, null, null]);
});

test('a short trip counts in the lifetime distance but in no season', async () => {
  const { tripTotals, seasons } = await loadStatistics({
    trips: [buildTripAt('2024-07-01T08:00', 9, { endBatteryPct: 79 })],
  });

  expect([tripTotals.distance, seasons[2].efficiency]).toEqual([9, null]);
});

test.each([
  ['a gain of 30 points', {}, 1],
  ['a gain of 29 points', { endPct: 49 }, 0],
  ['estimated energy', { isEnergyEstimated: true }, 0],
  ['no start level', { startPct: null }, 0],
  ['no energy', { kwh: 0 }, 0],
  ['another vehicle', { vehicleId: 'other' }, 0],
])('the battery trend of a charge with %s', async (_, overrides, expectedCount) => {
  const { batteryTrend } = await loadStatistics({
    chargingStops: [buildStop({ startPct: 20, endPct: 50, ...overrides })],
  });

  expect(batteryTrend.chargeCount).toBe(expectedCount);
});
