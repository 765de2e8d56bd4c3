import { millisecondsInHour } from 'date-fns/constants';

import { divideOrNull } from './arithmetic';

/** Each metric is null when the stop lacks the values for it. */
export function calculateStopMetrics({ startAt, endAt, kwh, cost }) {
  const durationMs = endAt !== null && endAt > startAt ? endAt - startAt : null;
  return {
    durationMs,
    pricePerKwh: divideOrNull(cost, kwh),
    averageKw: divideOrNull(kwh, durationMs / millisecondsInHour),
  };
}
