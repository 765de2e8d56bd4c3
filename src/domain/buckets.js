import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addQuarters } from 'date-fns/addQuarters';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

import { clampPeriod } from './periods';

/** Meteorological seasons begin in December, March, June and September. */
function startOfSeason(instant) {
  return addMonths(startOfQuarter(addMonths(startOfMonth(instant), 1)), -1);
}

const INTERVALS = {
  day: { getStart: startOfDay, add: addDays },
  week: { getStart: startOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
  quarter: { getStart: startOfQuarter, add: addQuarters },
  season: { getStart: startOfSeason, add: addQuarters },
  year: { getStart: startOfYear, add: addYears },
};

// The longest period, in days, that each interval divides into a readable number of points.
const MAX_DAY_COUNTS = { day: 31, week: 183, month: 1900, quarter: 5500, year: Infinity };

/** Returns the finest interval that suits `period` and is no finer than `finestInterval`. */
export function chooseInterval({ from, to }, finestInterval = 'day') {
  const dayCount = Math.round((to - from) / millisecondsInDay);
  const minDayCount = Math.max(dayCount, MAX_DAY_COUNTS[finestInterval]);
  return Object.keys(MAX_DAY_COUNTS).find(interval => MAX_DAY_COUNTS[interval] >= minDayCount);
}

/** Splits `period` at each start of `interval`. The first and last bucket can be partial. */
export function listBuckets(period, interval) {
  const { getStart, add } = INTERVALS[interval];
  const buckets = [];
  for (let from = period.from; from < period.to; from = buckets.at(-1).to) {
    buckets.push(clampPeriod({ from, to: getStart(add(getStart(from), 1)).getTime() }, period));
  }
  return buckets;
}

export function isWholeBucket({ from, to }, interval) {
  const { getStart } = INTERVALS[interval];
  return getStart(from).getTime() === from && getStart(to).getTime() === to;
}
