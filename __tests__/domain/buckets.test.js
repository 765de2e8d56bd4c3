import { chooseInterval, listBuckets } from '../../src/domain/buckets';
import { getRecentPeriod } from '../../src/domain/periods';
import { getSeasonName } from '../../src/domain/seasons';
import { parseLocalTime } from '../../test/factories';

const NOW = parseLocalTime('2024-04-01T12:00');

test.each([
  [30, 'day'],
  [90, 'week'],
  [365, 'month'],
  [1827, 'month'],
  [3000, 'quarter'],
  [20000, 'year'],
])('%s days are charted by %s', (dayCount, expected) => {
  expect(chooseInterval(getRecentPeriod(dayCount, NOW))).toBe(expected);
});

test('days begin at local midnight across a clock change', () => {
  const buckets = listBuckets(getRecentPeriod(3, NOW), 'day');

  expect(buckets.map(({ from, to }) => (to - from) / 3_600_000)).toEqual([24, 23, 24]);
});

test('the first and last week stay inside the period', () => {
  const buckets = listBuckets(getRecentPeriod(10, NOW), 'week');

  expect(buckets.map(({ from, to }) => [from, to].map(time => new Date(time).getDate()))).toEqual([
    [23, 25],
    [25, 1],
    [1, 2],
  ]);
});

test('December to February is summer in Australia', () => {
  expect([getSeasonName(0, 'US'), getSeasonName(0, 'AU')]).toEqual(['winter', 'summer']);
});
