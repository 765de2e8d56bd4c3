import { buildStopCostSql } from './costSql';
import { buildStopCondition } from './filters';
import { combineByKey, combineCosts, combineRates, querySums, sumColumn } from './sums';

// `?1` is the total's currency, the first parameter of the query.
const STOP_COST = buildStopCostSql('?1');

const STOP_SUMS = {
  stopCount: 'COUNT(*)',
  kwh: 'TOTAL(kwh)',
  amount: `SUM(${STOP_COST.amount})`,
  pricedKwh: 'TOTAL(CASE WHEN cost IS NOT NULL THEN kwh END)',
  missingCostCount: 'TOTAL(cost IS NULL)',
};

/**
 * Returns rows of sums over the stops under `filter`, by currency and by `keys`. A stop counts in
 * `currency` if it has an amount in it. combineStopSums turns any subset of the rows into totals.
 */
export function listStopSums(database, { filter, currency }, { keys, aggregates } = {}) {
  const { sql, parameters } = buildStopCondition(filter);
  return querySums(database, {
    source: 'ChargingStop',
    condition: { sql, parameters: [currency, ...parameters] },
    keys: { ...keys, currency: STOP_COST.currency },
    aggregates: { ...STOP_SUMS, ...aggregates },
  });
}

/** Free stops count in the price; those without a cost do not. */
export function combineStopSums(rows, currency) {
  return {
    stopCount: sumColumn(rows, 'stopCount'),
    kwh: sumColumn(rows, 'kwh'),
    costs: combineCosts(rows, currency),
    pricesPerKwh: combineRates(rows, currency, ['amount', 'pricedKwh']),
    missingCostCount: sumColumn(rows, 'missingCostCount'),
  };
}

export async function getStopTotals(database, options) {
  return combineStopSums(await listStopSums(database, options), options.currency);
}

async function listStopTotalsBy(database, columnName, options) {
  const rows = await listStopSums(database, options, { keys: { [columnName]: columnName } });
  return combineByKey(rows, columnName, keyRows => combineStopSums(keyRows, options.currency));
}

export function listStopTotalsByVehicle(database, options) {
  return listStopTotalsBy(database, 'vehicleId', options);
}

export function listStopTotalsByNetwork(database, options) {
  return listStopTotalsBy(database, 'networkId', options);
}
