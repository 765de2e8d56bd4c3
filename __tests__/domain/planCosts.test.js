import { BUILT_IN_NETWORKS } from '../../src/config/builtInNetworks';
import { pricePlanStops } from '../../src/domain/planCosts';
import { buildStation } from '../../test/stationFactories';

function buildTotals(networkName, kwh, amount, currency = 'USD') {
  const networkId = BUILT_IN_NETWORKS.find(network => network.name === networkName).id;
  return { networkId, kwh, pricesPerKwh: [{ currency, amount }] };
}

/** Prices 40 kWh at an EVgo station. */
function getTotalCost(networkTotals) {
  const stops = [{ station: buildStation(), kwh: 40 }];
  return pricePlanStops(stops, { networkTotals, networks: BUILT_IN_NETWORKS, currency: 'USD' })
    .totalCost;
}

test('a stop costs what was paid on its network', () => {
  expect(getTotalCost([buildTotals('EVgo', 10, 0.5), buildTotals('Tesla', 90, 0.3)])).toBe(20);
});

test('a network that was always free stays free', () => {
  expect(getTotalCost([buildTotals('EVgo', 10, 0), buildTotals('Tesla', 90, 0.3)])).toBe(0);
});

test('a new network costs the average of the others, weighted by energy', () => {
  const networkTotals = [buildTotals('Blink', 10, 0.6), buildTotals('Tesla', 30, 0.2)];

  expect(getTotalCost(networkTotals)).toBeCloseTo(12);
});

test('prices at home and at work say nothing about a public charger', () => {
  expect(getTotalCost([buildTotals('Home', 500, 0.1), buildTotals('Work', 50, 0)])).toBeNull();
});

test('a price in another currency is not used', () => {
  expect(getTotalCost([buildTotals('EVgo', 10, 6, 'NOK')])).toBeNull();
});
