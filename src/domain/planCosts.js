import { divideOrNull, sumBy } from './arithmetic';
import { findOperatorNetwork } from './stopSites';

function calculatePricePerKwh(networkTotals) {
  return divideOrNull(
    sumBy(networkTotals, totals => totals.cost),
    sumBy(networkTotals, totals => totals.kwh),
  );
}

/**
 * Adds `cost` to a plan's `stops`, from `networkTotals`, the result of listRecentNetworkTotals.
 * A stop costs what the person has paid on its network, or else their average on all of them.
 * Without either, its cost and `totalCost` are null.
 */
export function pricePlanStops(stops, { networkTotals, networks }) {
  const pricedStops = stops.map(stop => {
    const networkId = findOperatorNetwork(networks, stop.station)?.id;
    const pricePerKwh =
      calculatePricePerKwh(networkTotals.filter(totals => totals.networkId === networkId)) ??
      calculatePricePerKwh(networkTotals);
    return { ...stop, cost: pricePerKwh === null ? null : pricePerKwh * stop.kwh };
  });
  const hasAllCosts = pricedStops.every(stop => stop.cost !== null);
  return {
    stops: pricedStops,
    totalCost: hasAllCosts ? sumBy(pricedStops, stop => stop.cost) : null,
  };
}
