import { divideOrNull, sumBy } from './arithmetic';
import { findOperatorNetwork } from './stopSites';
import { HOME_NETWORK, WORK_NETWORK } from '../config/builtInNetworks';

const PRIVATE_NETWORK_IDS = [HOME_NETWORK.id, WORK_NETWORK.id];

function listPrices(networkTotals, currency) {
  return networkTotals.flatMap(({ networkId, kwh, pricesPerKwh }) =>
    pricesPerKwh
      .filter(price => price.currency === currency)
      .map(price => ({ networkId, kwh, pricePerKwh: price.amount })),
  );
}

/**
 * Adds `pricePerKwh` and `cost` to a plan's `stops`, from `networkTotals`, the result of
 * listStopTotalsByNetwork. A stop costs what the person has paid in `currency` on its network, or
 * else their average away from home and work. Without either, its cost and `totalCost` are null.
 */
export function pricePlanStops(stops, { networkTotals, networks, currency }) {
  const prices = listPrices(networkTotals, currency);
  const publicPrices = prices.filter(price => !PRIVATE_NETWORK_IDS.includes(price.networkId));
  const averagePrice = divideOrNull(
    sumBy(publicPrices, price => price.pricePerKwh * price.kwh),
    sumBy(publicPrices, price => price.kwh),
  );

  const pricedStops = stops.map(stop => {
    const networkId = findOperatorNetwork(networks, stop.station)?.id;
    const pricePerKwh =
      prices.find(price => price.networkId === networkId)?.pricePerKwh ?? averagePrice;
    return { ...stop, pricePerKwh, cost: pricePerKwh === null ? null : pricePerKwh * stop.kwh };
  });
  const hasAllCosts = pricedStops.every(stop => stop.cost !== null);
  return {
    stops: pricedStops,
    totalCost: hasAllCosts ? sumBy(pricedStops, stop => stop.cost) : null,
  };
}
