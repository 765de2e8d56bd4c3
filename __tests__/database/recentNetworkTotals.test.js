import { HOME_NETWORK, OTHER_NETWORK, WORK_NETWORK } from '../../src/config/builtInNetworks';
import { listRecentNetworkTotals } from '../../src/database/recentNetworkTotals';
import { createTestDatabase } from '../../test/database';
import { buildNetwork, buildStop } from '../../test/factories';

async function readTotals(chargingStops) {
  const networks = [buildNetwork({ id: 'depot' })];
  const database = await createTestDatabase({ networks, chargingStops });
  return listRecentNetworkTotals(database, { currency: 'USD' });
}

/** Each stop is 20 kWh for 10 USD. */
function buildNewerStops(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildStop({ startAt: index + 2, ...overrides }),
  );
}

test('only the newest 20 stops of a network count', async () => {
  const stops = [buildStop({ startAt: 1, cost: 999 }), ...buildNewerStops(20)];

  expect(await readTotals(stops)).toEqual([{ networkId: OTHER_NETWORK.id, kwh: 400, cost: 200 }]);
});

test('a rarely used network keeps its old price', async () => {
  const stops = [buildStop({ networkId: 'depot', startAt: 1, cost: 4 }), ...buildNewerStops(20)];

  expect(await readTotals(stops)).toContainEqual({ networkId: 'depot', kwh: 20, cost: 4 });
});

test('newer stops without a cost do not displace a price', async () => {
  const stops = [buildStop({ startAt: 1 }), ...buildNewerStops(20, { cost: null })];

  expect(await readTotals(stops)).toMatchObject([{ kwh: 20, cost: 10 }]);
});

test('a free stop counts', async () => {
  expect(await readTotals([buildStop({ cost: 0 })])).toMatchObject([{ kwh: 20, cost: 0 }]);
});

test('a foreign stop counts with its converted cost', async () => {
  const stop = buildStop({ currency: 'NOK', cost: 90, convertedCurrency: 'USD', convertedCost: 8 });

  expect(await readTotals([stop])).toMatchObject([{ kwh: 20, cost: 8 }]);
});

test.each([
  ['at home', { networkId: HOME_NETWORK.id }],
  ['at work', { networkId: WORK_NETWORK.id }],
  ['in another currency', { currency: 'NOK' }],
  ['without energy', { kwh: 0 }],
  ['that is deleted', { deletedAt: 1 }],
])('a stop %s is left out', async (_, overrides) => {
  expect(await readTotals([buildStop(overrides)])).toEqual([]);
});
