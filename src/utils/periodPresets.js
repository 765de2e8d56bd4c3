import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';

import { getMonthPeriod, getRecentPeriod, getYearPeriod } from '../domain/periods';

export function listPeriodPresets(now) {
  return [
    { label: 'All time', period: null },
    { label: 'Last 30 days', period: getRecentPeriod(30, now) },
    { label: 'This month', period: getMonthPeriod(now) },
    { label: 'Last month', period: getMonthPeriod(addMonths(now, -1)) },
    { label: 'This year', period: getYearPeriod(now) },
    { label: 'Last year', period: getYearPeriod(addYears(now, -1)) },
  ];
}
