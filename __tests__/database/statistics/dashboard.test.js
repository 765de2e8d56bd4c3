import { createLargeRecords } from '../../../dev/demoData';
import { HOME_NETWORK } from '../../../src/config/builtInNetworks';
import { getDashboard } from '../../../src/database/statistics/dashboard';
import { getStopTotals } from '../../../src/database/stopTotals';
import { getTripTotals } from '../../../src/database/tripTotals';
import { getComparedPeriods } from '../../../src/domain/statistics';
import { createTestDatabase } from '../../../test/database';
import {
  buildActiveTrip,
  buildStop,
  buildTrip,
  parseLocalTime,
  VEHICLE_ID,
} from '../../../test/factories';

const NOW = parseLocalTime('2024-05-20T12:00');
const MINUTE_MS = 60_000;

function readDashboard(database, { dayCount = null, vehicleId = null, currency = 'USD' } = {}) {
  return getDashboard(database, { vehicleId, currency, ...getComparedPeriods(dayCount, NOW) });
}

async function loadDashboard(records, options) {
  return readDashboard(await createTestDatabase(records), options);
}

function buildDrive(miles, startBatteryPct, endBatteryPct, overrides) {
  return buildTrip({ endOdometer: 1000 + miles, startBatteryPct, endBatteryPct, ...overrides });
}

test('is null while the only trip is in progress', async () => {
  expect(await loadDashboard({ trips: [buildActiveTrip()] })).toBeNull();
});

describe('trip totals', () => {
  test('efficiency is all distance over all energy, not an average of averages', async () => {
    const { trips } = await loadDashboard({
      trips: [buildDrive(300, 100, 20), buildDrive(3, 80, 78)],
    });

    expect(trips.totals.efficiency).toBeCloseTo(4.93, 2);
  });

  test('a trip without energy counts in distance but not in efficiency', async () => {
    const { trips } = await loadDashboard({ trips: [buildTrip(), buildDrive(50, 60, 60)] });

    expect(trips.totals).toMatchObject({ distance: 200, efficiency: 5 });
  });

  test('a trip with a missing cost stays out of the cost per mile', async () => {
    const { trips } = await loadDashboard({
      trips: [buildTrip(), buildTrip({ homeEnergyPrice: null })],
    });

    expect(trips.totals.costsPerDistance).toEqual([{ currency: 'USD', amount: 0.03 }]);
    expect(trips.completeCosts).toEqual({ distance: 150, cost: 4.5 });
  });

  test('keeps the currencies of a trip’s stops apart', async () => {
    const trip = buildDrive(150, 40, 40, { currency: 'EUR' });
    const chargingStops = [
      buildStop({ tripId: trip.id, cost: 20, currency: 'EUR' }),
      buildStop({ tripId: trip.id, cost: 300, currency: 'NOK' }),
    ];

    const { trips } = await loadDashboard({ trips: [trip], chargingStops }, { currency: 'EUR' });

    expect(trips.totals.costs).toEqual([
      { currency: 'EUR', amount: 20 },
      { currency: 'NOK', amount: 300 },
    ]);
  });

  test('the previous period ends where the chosen one begins', async () => {
    const startTimes = ['03-21T23:59', '03-22T00:00', '04-20T23:59', '04-21T00:00'];
    const records = {
      trips: startTimes.map(time => buildTrip({ startAt: parseLocalTime(`2024-${time}`) })),
    };

    const { trips } = await loadDashboard(records, { dayCount: 30 });

    expect([trips.previousTotals.tripCount, trips.totals.tripCount]).toEqual([2, 1]);
  });

  test('leaves out other vehicles', async () => {
    const records = { trips: [buildTrip(), buildDrive(500, 90, 10, { vehicleId: 'other' })] };

    const { trips } = await loadDashboard(records, { vehicleId: VEHICLE_ID });

    expect(trips.totals.distance).toBe(150);
  });
});

describe('trip statistics', () => {
  const shortTrip = buildDrive(9, 80, 79);
  const efficientTrip = buildDrive(45, 80, 70, { startAt: parseLocalTime('2024-05-02T08:00') });
  const longTrip = buildDrive(246, 100, 10, { vehicleId: 'other' });
  const records = { trips: [shortTrip, efficientTrip, longTrip] };

  test('finds the average and the longest trip', async () => {
    const { trips } = await loadDashboard(records);

    expect([trips.averageDistance, trips.longestTrip.id]).toEqual([100, longTrip.id]);
  });

  test('a trip under 10 miles is never the most efficient', async () => {
    const { trips } = await loadDashboard(records);

    expect(trips.mostEfficientTrip.id).toBe(efficientTrip.id);
  });

  test('a trip under 10 miles draws no point on the efficiency trend', async () => {
    const { trips } = await loadDashboard({ trips: [shortTrip] });

    expect(trips.series.buckets.map(bucket => bucket.efficiency)).toEqual([null]);
  });
});

describe('charging', () => {
  test('a stop at 00:01 on 1 May is in May’s bar', async () => {
    const chargingStops = [
      buildStop({ startAt: parseLocalTime('2024-04-30T23:59'), cost: 4 }),
      buildStop({ startAt: parseLocalTime('2024-05-01T00:01'), cost: 7 }),
    ];

    const { stops } = await loadDashboard({ chargingStops }, { dayCount: 30 });

    expect(stops.series.buckets).toMatchObject([
      { from: parseLocalTime('2024-04-21T00:00'), costs: [{ amount: 4 }] },
      { from: parseLocalTime('2024-05-01T00:00'), costs: [{ amount: 7 }] },
    ]);
  });

  test('a negative cost lowers the spend', async () => {
    const { stops } = await loadDashboard({
      chargingStops: [buildStop({ cost: -1.38 }), buildStop({ cost: 10 })],
    });

    expect(stops.totals.costs).toEqual([{ currency: 'USD', amount: 8.62 }]);
  });

  test('free energy lowers a network’s price', async () => {
    const { stops } = await loadDashboard({
      chargingStops: [buildStop({ kwh: 40, cost: 0 }), buildStop({ kwh: 10, cost: 6 })],
    });

    expect(stops.networks[0].pricesPerKwh).toEqual([{ currency: 'USD', amount: 0.12 }]);
  });

  test('a stop without energy has no price', async () => {
    const { stops } = await loadDashboard({ chargingStops: [buildStop({ kwh: 0, cost: 1 })] });

    expect(stops.networks[0]).toMatchObject({ pricesPerKwh: [], averageKw: null });
  });

  test('power and time come only from stops with an end time', async () => {
    const { startAt } = buildStop();
    const { stops } = await loadDashboard({
      chargingStops: [buildStop({ kwh: 30, endAt: startAt + 20 * MINUTE_MS }), buildStop()],
    });

    expect(stops.totals).toMatchObject({ durationMs: 1_200_000, timedStopCount: 1, averageKw: 90 });
  });
});

describe('leaving fuller', () => {
  async function findInsight(tripOverrides, stopOverridesList) {
    const trips = [1, 2, 3].map(() => buildDrive(200, 60, 20, tripOverrides));
    const chargingStops = trips.flatMap(trip =>
      stopOverridesList.map(overrides => buildStop({ tripId: trip.id, ...overrides })),
    );
    const { insights } = await loadDashboard({ trips, chargingStops });
    return insights.find(insight => insight.kind === 'fullDeparture');
  }

  test('saves the price gap on the energy bought', async () => {
    // 3 trips × 20 kWh × (0.50 − 0.15)
    expect((await findInsight({}, [{}])).saving).toBeCloseTo(21);
  });

  test('moves no more energy than the battery had room for', async () => {
    // 3 trips × 40% of 75 kWh × (0.50 − 0.15)
    expect((await findInsight({}, [{}, {}])).saving).toBeCloseTo(31.5);
  });

  test('is not diluted by a free stop', async () => {
    expect((await findInsight({}, [{}, { cost: 0 }])).saving).toBeCloseTo(21);
  });

  test.each([
    ['began at 90%', { startBatteryPct: 90 }, {}],
    ['have no home price', { homeEnergyPrice: null }, {}],
    ['paid in another currency', {}, { currency: 'NOK' }],
    ['stopped at home', {}, { networkId: HOME_NETWORK.id }],
    ['have only deleted stops', {}, { deletedAt: 5 }],
  ])('ignores trips that %s', async (_, tripOverrides, stopOverrides) => {
    expect(await findInsight(tripOverrides, [stopOverrides])).toBeUndefined();
  });
});

describe('other insights', () => {
  function buildTimedStops(minutes, endPct) {
    const { startAt } = buildStop();
    return [1, 2, 3].map(() =>
      buildStop({ kwh: 40, endAt: startAt + minutes * MINUTE_MS, endPct }),
    );
  }

  test('uses the records’ currency when none is in that of the settings', async () => {
    const chargingStops = [1, 2, 3].flatMap(() => [
      buildStop(),
      buildStop({ networkId: HOME_NETWORK.id, cost: 2.5 }),
    ]);

    const { insights } = await loadDashboard({ chargingStops }, { currency: 'EUR' });

    expect(insights).toMatchObject([{ kind: 'awayShare', saving: 22.5, currency: 'USD' }]);
  });

  test('slow charges stay out of the comparison of fast charges', async () => {
    const { insights } = await loadDashboard({
      chargingStops: [
        ...buildTimedStops(20, 85),
        ...buildTimedStops(40, 86),
        ...buildTimedStops(360, 100),
      ],
    });

    expect(insights).toMatchObject([{ kind: 'slowFastCharges', taperedKw: 60, otherKw: 120 }]);
  });

  function buildTrips(day, miles, overrides) {
    const startAt = parseLocalTime(`${day}T08:00`);
    return [1, 2, 3, 4, 5].map(() => buildDrive(miles, 80, 40, { startAt, ...overrides }));
  }

  test('compares a vehicle’s efficiency with the previous period', async () => {
    const trips = [...buildTrips('2024-04-01', 150), ...buildTrips('2024-05-10', 120)];

    const { insights } = await loadDashboard({ trips }, { dayCount: 30 });

    expect(insights).toMatchObject([{ efficiency: 4, earlierEfficiency: 5 }]);
  });

  test('for all time, compares the latest year with the one before it', async () => {
    const trips = [
      ...buildTrips('2020-05-10', 30),
      ...buildTrips('2022-09-10', 150),
      ...buildTrips('2024-05-10', 120),
    ];

    expect(await loadDashboard({ trips })).toMatchObject({
      insights: [{ efficiency: 4, earlierEfficiency: 5 }],
      insightsSince: parseLocalTime('2022-05-01T00:00'),
    });
  });
});

test('agrees exactly with the lists’ totals for a fleet', async () => {
  const database = await createTestDatabase(createLargeRecords({ tripCount: 120, now: NOW }));
  const options = { filter: {}, currency: 'USD' };

  const { trips, stops } = await readDashboard(database);

  expect(trips.totals.tripCount).toBe(120);
  expect(trips.totals).toEqual(await getTripTotals(database, options));
  expect(stops.totals).toMatchObject(await getStopTotals(database, options));
});
