import { calculateBatteryTrend } from '../../src/domain/batteryTrend';

/** Returns one charge a month, each with a gain of 50 points. */
function buildCharges(capacities, networkId = 'home') {
  return capacities.map((capacityKwh, index) => ({
    networkId,
    startAt: new Date(2023, index, 15).getTime(),
    kwh: capacityKwh / 2,
    gainPct: 50,
  }));
}

const CAPACITIES = [80, 81, 79, 120, 78, 50, 77, 76, 40, 75, 78];

test('compares the median of the latest five with that of the first five', () => {
  expect(calculateBatteryTrend(buildCharges(CAPACITIES)).estimate).toMatchObject({
    firstKwh: 80,
    latestKwh: 76,
    change: -0.05,
  });
});

test('says how many of the ten charges are missing', () => {
  expect(calculateBatteryTrend(buildCharges(CAPACITIES.slice(0, 9)))).toMatchObject({
    missingCount: 1,
    estimate: null,
  });
});

test('ten charges are enough', () => {
  expect(calculateBatteryTrend(buildCharges(CAPACITIES.slice(0, 10))).estimate.latestKwh).toBe(75);
});

test('uses only the network with the most charges', () => {
  const charges = [...buildCharges([70, 70, 70, 70], 'fast'), ...buildCharges(CAPACITIES.slice(4))];

  expect(calculateBatteryTrend(charges)).toMatchObject({ networkId: 'home', missingCount: 3 });
});

test('charts one capacity a month', () => {
  const { buckets } = calculateBatteryTrend(buildCharges(CAPACITIES)).estimate.series;

  expect(buckets.map(bucket => Math.round(bucket.capacityKwh))).toEqual(CAPACITIES);
});
