import { BUILT_IN_NETWORKS } from '../../src/config/builtInNetworks';
import { pricePlanStops } from '../../src/domain/planCosts';
import { buildStation } from '../../test/stationFactories';

function buildTotals(networkName, kwh, cost) {
  const networkId = BUILT_IN_NETWORKS.find(network => network.name === networkName).id;
  return { networkId, kwh, cost };
}

/** Prices 40 kWh at an EVgo station. */
function getTotalCost(networkTotals) {
  const stops = [{ station: buildStation(), kwh: 40 }];
  return pricePlanStops(stops, { networkTotals, networks: BUILT_IN_NETWORKS }).totalCost;
}

test('a stop costs what was paid on its network', () => {
  expect(getTotalCost([buildTotals('EVgo', 10, 5), buildTotals('Tesla', 90, 27)])).toBe(20);
});

test('a network that was always free stays free', () => {
  expect(getTotalCost([buildTotals('EVgo', 10, 0), buildTotals('Tesla', 90, 27)])).toBe(0);
});

test('a new network costs the average of the others, weighted by energy', () => {
  const networkTotals = [buildTotals('Blink', 10, 6), buildTotals('Tesla', 30, 6)];

  expect(getTotalCost(networkTotals)).toBeCloseTo(12);
});

test('without a paid price the total is unknown', () => {
  expect(getTotalCost([])).toBeNull();
});
