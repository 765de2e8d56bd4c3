import useFormatter from './useFormatter';
import useSettings from './useSettings';
import { calculateMileageAmount } from '../domain/mileage';

/** `rateText` and the result of `formatClaim(miles)` are null until the person sets a rate. */
export default function useMileageRate() {
  const { mileageRate } = useSettings();
  const { formatCostPerDistance, formatMoney } = useFormatter();
  const hasRate = mileageRate !== null;

  return {
    rateText: hasRate ? formatCostPerDistance(mileageRate) : null,
    formatClaim: miles =>
      hasRate ? formatMoney(calculateMileageAmount(miles, mileageRate)) : null,
  };
}
