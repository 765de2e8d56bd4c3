import { IS_FOREIGN_STOP } from './costSql';
import { buildTripCondition } from './filters';
import { combineByKey } from './sums';
import { divideOrNull, sumBy } from '../domain/arithmetic';
import { sortByCurrency, sumByCurrency } from '../domain/money';

const HAS_COMPLETE_COST = 'totalCost IS NOT NULL AND missingCostCount = 0';

const TOTAL_COLUMNS = `
  COUNT(*) AS tripCount,
  TOTAL(distance) AS distance,
  TOTAL(CASE WHEN energyKwh > 0 THEN distance END) AS measuredDistance,
  TOTAL(CASE WHEN energyKwh > 0 THEN energyKwh END) AS energyKwh,
  TOTAL(ownCurrencyCost) AS amount,
  TOTAL(CASE WHEN ${HAS_COMPLETE_COST} THEN totalCost END) AS completeCost,
  TOTAL(CASE WHEN ${HAS_COMPLETE_COST} THEN distance END) AS completeCostDistance,
  TOTAL(missingCostCount > 0) AS missingCostCount,
  TOTAL(totalCost IS NULL) AS mixedCurrencyCount`;

/** Returns the `{ currency, amount }` sums of the matching trips' stops in other currencies. */
export function listForeignCosts(database, tripCondition) {
  return database.executeQuery(
    `SELECT Trip.vehicleId AS vehicleId, ChargingStop.currency AS currency,
      TOTAL(ChargingStop.cost) AS amount
    FROM Trip CROSS JOIN ChargingStop ON ChargingStop.tripId = Trip.id
    WHERE ${tripCondition.sql} AND Trip.totalCost IS NULL
      AND ChargingStop.deletedAt IS NULL AND ${IS_FOREIGN_STOP}
    GROUP BY 1, 2`,
    tripCondition.parameters,
  );
}

/** Averages are sums divided by sums. `rows` has one entry per trip currency. */
function combineTotals(rows, foreignCosts, currency) {
  const sumColumn = column => sumBy(rows, row => row[column]);
  const costsPerDistance = rows
    .filter(row => row.completeCostDistance > 0)
    .map(row => ({ currency: row.currency, amount: row.completeCost / row.completeCostDistance }));
  return {
    tripCount: sumColumn('tripCount'),
    distance: sumColumn('distance'),
    energyKwh: sumColumn('energyKwh'),
    efficiency: divideOrNull(sumColumn('measuredDistance'), sumColumn('energyKwh')),
    costs: sumByCurrency([...rows, ...foreignCosts], currency),
    costsPerDistance: sortByCurrency(costsPerDistance, currency),
    missingCostCount: sumColumn('missingCostCount'),
  };
}

/** Returns the totals of the completed trips under `filter`, with `currency` first in each list. */
export async function getTripTotals(database, { filter, currency }) {
  const condition = buildTripCondition(filter);
  const rows = await database.executeQuery(
    `SELECT currency, ${TOTAL_COLUMNS} FROM Trip WHERE ${condition.sql} GROUP BY currency`,
    condition.parameters,
  );
  const hasMixedCurrencies = rows.some(row => row.mixedCurrencyCount > 0);
  const foreignCosts = hasMixedCurrencies ? await listForeignCosts(database, condition) : [];
  return combineTotals(rows, foreignCosts, currency);
}

/** Returns the totals of each vehicle that has a completed trip under `filter`. */
export async function listTripTotalsByVehicle(database, { filter, currency }) {
  const condition = buildTripCondition(filter);
  const rows = await database.executeQuery(
    `SELECT vehicleId, currency, ${TOTAL_COLUMNS} FROM Trip WHERE ${condition.sql} GROUP BY 1, 2`,
    condition.parameters,
  );
  const foreignCosts = await listForeignCosts(database, condition);
  return combineByKey(rows, 'vehicleId', vehicleRows =>
    combineTotals(
      vehicleRows,
      foreignCosts.filter(cost => cost.vehicleId === vehicleRows[0].vehicleId),
      currency,
    ),
  );
}
