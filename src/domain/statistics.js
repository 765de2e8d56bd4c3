import { addDays } from 'date-fns/addDays';

import { divideOrNull } from './arithmetic';
import { getRecentPeriod } from './periods';

/** Battery levels are whole percentages, so a shorter trip's efficiency is mostly rounding. */
export const MIN_RELIABLE_TRIP_MILES = 10;

export const DAYS_IN_YEAR = 365;

/** Returns the last `dayCount` days and the same number before them; both are null for all time. */
export function getComparedPeriods(dayCount, now) {
  if (dayCount === null) {
    return { period: null, previousPeriod: null };
  }
  return {
    period: getRecentPeriod(dayCount, now),
    previousPeriod: getRecentPeriod(dayCount, addDays(now, -dayCount)),
  };
}

/** Returns the change as a fraction of `previousValue`, or null if there is nothing to compare. */
export function calculateChange(value, previousValue) {
  return value === null ? null : divideOrNull(value - previousValue, previousValue);
}

export function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Returns the first item with the largest finite value, or null. */
export function findMaxBy(items, getValue) {
  return items
    .filter(item => Number.isFinite(getValue(item)))
    .reduce((best, item) => (best === null || getValue(item) > getValue(best) ? item : best), null);
}

/** Returns the amount in `currency` among `{ currency, amount }` entries, or null. */
export function findAmount(amounts, currency) {
  return amounts.find(entry => entry.currency === currency)?.amount ?? null;
}
