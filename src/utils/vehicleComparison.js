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
      orderLabels: { descending: 'Best first', ascending: 'Worst first' },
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

/** Sorts by `metric`, with unknown values last. `fraction` is of the highest value. */
export function rankVehicles(vehicles, metric, isAscending) {
  const highestValue = Math.max(...vehicles.map(metric.getValue));
  const getSortValue = ({ value }) =>
    value === null ? Number.MAX_SAFE_INTEGER : value * (isAscending ? 1 : -1);
  return vehicles
    .map(vehicleTotals => ({ vehicleTotals, value: metric.getValue(vehicleTotals) }))
    .sort((first, second) => getSortValue(first) - getSortValue(second))
    .map(({ vehicleTotals, value }) => ({
      vehicleTotals,
      fraction: divideOrNull(value, highestValue),
    }));
}
