import { object } from 'yup';

import { divideOrNull } from './arithmetic';
import { defineAmount } from './fieldRules';

export const mileageRateSchema = object({ mileageRate: defineAmount().min(0, 'Enter 0 or more.') });

/** Returns null until the person has set `mileageRate`, the amount per mile. */
export function calculateMileageAmount(miles, mileageRate) {
  return mileageRate === null ? null : miles * mileageRate;
}

/** The arguments are the trip totals of business trips and of all trips. */
export function summarizeMileage(businessTotals, allTotals) {
  const businessDistance = businessTotals?.distance ?? 0;
  return {
    tripCount: businessTotals?.tripCount ?? 0,
    businessDistance,
    totalDistance: allTotals.distance,
    businessShare: divideOrNull(businessDistance, allTotals.distance),
  };
}
