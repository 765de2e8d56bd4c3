import { buildStopCostSql } from './costSql';
import { buildStopCondition } from './filters';
import { combineByKey } from './sums';
import { sumBy } from '../domain/arithmetic';
import { sortByCurrency, sumByCurrency } from '../domain/money';

// `?1` is the total's currency, the first parameter of the query.
const STOP_COST = buildStopCostSql('?1');

const TOTAL_COLUMNS = `
  ${STOP_COST.currency} AS currency,
  COUNT(*) AS stopCount,
  TOTAL(kwh) AS kwh,
  SUM(${STOP_COST.amount}) AS amount,
  TOTAL(CASE WHEN cost IS NOT NULL THEN kwh END) AS pricedKwh,
  TOTAL(cost IS NULL) AS missingCostCount`;

/** `rows` has one entry per currency. Free stops count in the price; those without a cost do not. */
function combineTotals(rows, currency) {
  const sumColumn = column => sumBy(rows, row => row[column]);
  const pricesPerKwh = rows
    .filter(row => row.pricedKwh > 0)
    .map(row => ({ currency: row.currency, amount: row.amount / row.pricedKwh }));
  return {
    stopCount: sumColumn('stopCount'),
    kwh: sumColumn('kwh'),
    costs: sumByCurrency(
      rows.filter(row => row.amount !== null),
      currency,
    ),
    pricesPerKwh: sortByCurrency(pricesPerKwh, currency),
    missingCostCount: sumColumn('missingCostCount'),
  };
}

/** Returns the totals of the stops under `filter`, in `currency` where a stop has an amount in it. */
export async function getStopTotals(database, { filter, currency }) {
  const condition = buildStopCondition(filter);
  const rows = await database.executeQuery(
    `SELECT ${TOTAL_COLUMNS} FROM ChargingStop WHERE ${condition.sql} GROUP BY 1`,
    [currency, ...condition.parameters],
  );
  return combineTotals(rows, currency);
}

async function listStopTotalsBy(database, column, { filter, currency }) {
  const condition = buildStopCondition(filter);
  const rows = await database.executeQuery(
    `SELECT ${TOTAL_COLUMNS}, ${column} FROM ChargingStop WHERE ${condition.sql}
    GROUP BY ${column}, 1`,
    [currency, ...condition.parameters],
  );
  return combineByKey(rows, column, groupRows => combineTotals(groupRows, currency));
}

export function listStopTotalsByVehicle(database, options) {
  return listStopTotalsBy(database, 'vehicleId', options);
}

export function listStopTotalsByNetwork(database, options) {
  return listStopTotalsBy(database, 'networkId', options);
}
