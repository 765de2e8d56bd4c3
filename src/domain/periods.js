import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

// A period is `{ from, to }` in epoch milliseconds. It includes `from`, excludes `to`, and its
// bounds are midnights in the device's time zone.

export function getDaysPeriod(firstDay, lastDay) {
  return { from: startOfDay(firstDay).getTime(), to: startOfDay(addDays(lastDay, 1)).getTime() };
}

/** Returns the `dayCount` days that end with the day of `now`. */
export function getRecentPeriod(dayCount, now) {
  return getDaysPeriod(addDays(now, 1 - dayCount), now);
}

export function getMonthPeriod(instant) {
  const monthStart = startOfMonth(instant);
  return { from: monthStart.getTime(), to: addMonths(monthStart, 1).getTime() };
}

export function getYearPeriod(instant) {
  const yearStart = startOfYear(instant);
  return { from: yearStart.getTime(), to: addYears(yearStart, 1).getTime() };
}

/** Returns the overlap of `period` and `bounds`, in which either bound may be absent. */
export function clampPeriod(period, bounds) {
  return {
    from: Math.max(period.from, bounds.from ?? -Infinity),
    to: Math.min(period.to, bounds.to ?? Infinity),
  };
}

export function isSamePeriod(first, second) {
  return first?.from === second?.from && first?.to === second?.to;
}
