import { divideOrNull } from '../domain/arithmetic';
import { findAmount } from '../domain/statistics';

/**
 * Returns the ways to rank vehicles. `getValue` reads the ranked number from a vehicle's totals,
 * `format` shows it, and `describe` adds a second figure. Money is ranked in `currency` only.
 */
export function listComparisonMetrics({ currency, efficiencyUnit }, formatter) {
  const formatDistance = totals => formatter.formatDistance(totals.distance);
  const formatEfficiency = totals => formatter.formatEfficiency(totals.efficiency, efficiencyUnit);
  return [
    {
      label: 'Efficiency',
      getValue: totals => totals.efficiency,
      format: formatEfficiency,
      describe: formatDistance,
    },
    {
      label: `Cost/${formatter.unit}`,
      getValue: totals => findAmount(totals.costsPerDistance, currency),
      format: totals => formatter.formatCostsPerDistance(totals.costsPerDistance),
      describe: formatEfficiency,
    },
    {
      label: 'Distance',
      getValue: totals => totals.distance,
      format: formatDistance,
      describe: formatEfficiency,
    },
    {
      label: 'Trip cost',
      getValue: totals => findAmount(totals.costs, currency),
      format: totals => formatter.formatAmounts(totals.costs),
      describe: formatDistance,
    },
  ];
}

/** Sorts by `metric`, highest first and unknown last. `fraction` is of the highest value. */
export function rankVehicles(vehicles, metric) {
  const getSortValue = totals => metric.getValue(totals) ?? -Number.MAX_SAFE_INTEGER;
  const sortedVehicles = [...vehicles].sort(
    (first, second) => getSortValue(second) - getSortValue(first),
  );
  return sortedVehicles.map(vehicleTotals => ({
    vehicleTotals,
    fraction: divideOrNull(metric.getValue(vehicleTotals), metric.getValue(sortedVehicles[0])),
  }));
}
