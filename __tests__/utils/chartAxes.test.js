import fc from 'fast-check';

import { chooseInterval, listBuckets } from '../../src/domain/buckets';
import { getRecentPeriod } from '../../src/domain/periods';
import {
  createValueAxis,
  describeBucket,
  estimateLabelWidth,
  listTimeLabels,
} from '../../src/utils/chartAxes';
import { createDateFormatter } from '../../src/utils/dateFormatter';
import { parseLocalTime } from '../../test/factories';

const formatter = createDateFormatter({ locale: 'en-US' });

test.each([
  [[3.12, 3.9], false, [3, 3.5, 4]],
  [[5], false, [4.6, 4.8, 5, 5.2, 5.4]],
  [[0.1, 0.3], false, [0.1, 0.15, 0.2, 0.25, 0.3]],
  [[61, 184], true, [0, 50, 100, 150, 200]],
  [[-1.38, 10], true, [-5, 0, 5, 10]],
  [[-3], true, [-3, -2, -1, 0, 1]],
  [[0], true, [0, 0.5, 1]],
])('the axis of %j has round ticks', (values, shouldIncludeZero, expected) => {
  expect(createValueAxis(values, { shouldIncludeZero }).ticks).toEqual(expected);
});

test('a week of a past year names its year once', () => {
  const week = { from: parseLocalTime('2020-11-16T00:00'), to: parseLocalTime('2020-11-23T00:00') };

  expect(describeBucket(week, 'week', formatter)).toBe('Nov 16 – Nov 22, 2020');
});

test('time labels exist and never collide, for any period and width', () => {
  const dayCounts = fc.integer({ min: 1, max: 7000 });
  const widths = fc.integer({ min: 170, max: 400 });
  const property = fc.property(dayCounts, widths, (dayCount, width) => {
    const period = getRecentPeriod(dayCount, parseLocalTime('2024-05-20T12:00'));
    const interval = chooseInterval(period);
    const buckets = listBuckets(period, interval);
    const labels = listTimeLabels({ buckets, interval }, width, formatter);

    expect(labels.length).toBeGreaterThan(0);
    labels.slice(1).forEach(({ text, centerX }, index) => {
      expect(centerX - labels[index].centerX).toBeGreaterThan(estimateLabelWidth(text));
    });
  });

  fc.assert(property, { seed: 1 });
});
