import { sumBy } from '../arithmetic';
import { sumByCurrency } from '../money';

function getStopTotals(stops, preferredCurrency) {
  const amounts = stops
    .filter(stop => stop.cost !== null)
    .map(({ currency, cost }) => ({ currency, amount: cost }));
  return {
    kwh: sumBy(stops, stop => stop.kwh),
    costs: sumByCurrency(amounts, preferredCurrency),
    missingCostCount: stops.length - amounts.length,
  };
}

/** The database derives a stored trip's distance. This one is for a trip that is not stored yet. */
export function getOdometerDistance({ startOdometer, endOdometer }) {
  return Math.max(endOdometer - startOdometer, 0);
}

/** Returns the count and period of `records`, with the `distance` of trips or the sums of stops. */
export function getImportTotals(kind, records, preferredCurrency) {
  return {
    recordCount: records.length,
    firstStartAt: records.reduce((first, { startAt }) => Math.min(first, startAt), Infinity),
    lastStartAt: records.reduce((last, { startAt }) => Math.max(last, startAt), -Infinity),
    ...(kind === 'trips'
      ? { distance: sumBy(records, getOdometerDistance) }
      : getStopTotals(records, preferredCurrency)),
  };
}
