import { IS_FOREIGN_STOP } from './costSql';
import { buildTripCondition, joinConditions } from './filters';
import { combineByKey, combineCosts, combineRates, querySums, sumColumn } from './sums';
import { divideOrNull } from '../domain/arithmetic';

const HAS_COMPLETE_COST = 'totalCost IS NOT NULL AND missingCostCount = 0';

const TRIP_SUMS = {
  tripCount: 'COUNT(*)',
  distance: 'TOTAL(distance)',
  measuredDistance: 'TOTAL(CASE WHEN energyKwh > 0 THEN distance END)',
  energyKwh: 'TOTAL(CASE WHEN energyKwh > 0 THEN energyKwh END)',
  amount: 'TOTAL(ownCurrencyCost)',
  completeCost: `TOTAL(CASE WHEN ${HAS_COMPLETE_COST} THEN totalCost END)`,
  completeCostDistance: `TOTAL(CASE WHEN ${HAS_COMPLETE_COST} THEN distance END)`,
  missingCostCount: 'TOTAL(missingCostCount > 0)',
  mixedCurrencyCount: 'TOTAL(totalCost IS NULL)',
};

export const VEHICLE_KEY = { vehicleId: 'Trip.vehicleId' };

/** Returns the `{ currency, amount }` sums of the matching trips' stops in other currencies. */
export function listForeignCosts(database, tripCondition, keys) {
  return querySums(database, {
    source: 'Trip CROSS JOIN ChargingStop ON ChargingStop.tripId = Trip.id',
    condition: joinConditions([
      tripCondition,
      { sql: `Trip.totalCost IS NULL AND ChargingStop.deletedAt IS NULL AND ${IS_FOREIGN_STOP}` },
    ]),
    keys: { ...keys, currency: 'ChargingStop.currency' },
    aggregates: { amount: 'TOTAL(ChargingStop.cost)' },
  });
}

/**
 * Returns rows of sums over the completed trips under `filter`, by currency and by `keys`.
 * combineTripSums turns any subset of them into totals. A row for stops in another currency than
 * their trip's has only its keys, `currency` and `amount`.
 */
export async function listTripSums(database, filter, { keys, aggregates } = {}) {
  const condition = buildTripCondition(filter);
  const rows = await querySums(database, {
    source: 'Trip',
    condition,
    keys: { ...keys, currency: 'currency' },
    aggregates: { ...TRIP_SUMS, ...aggregates },
  });
  const hasMixedCurrencies = rows.some(row => row.mixedCurrencyCount > 0);
  return hasMixedCurrencies ? rows.concat(await listForeignCosts(database, condition, keys)) : rows;
}

/** Averages are sums divided by sums. `currency` comes first in each list of amounts. */
export function combineTripSums(rows, currency) {
  const energyKwh = sumColumn(rows, 'energyKwh');
  return {
    tripCount: sumColumn(rows, 'tripCount'),
    distance: sumColumn(rows, 'distance'),
    energyKwh,
    efficiency: divideOrNull(sumColumn(rows, 'measuredDistance'), energyKwh),
    costs: combineCosts(rows, currency),
    costsPerDistance: combineRates(rows, currency, ['completeCost', 'completeCostDistance']),
    missingCostCount: sumColumn(rows, 'missingCostCount'),
  };
}

export function combineTripSumsByVehicle(rows, currency) {
  return combineByKey(rows, 'vehicleId', vehicleRows => combineTripSums(vehicleRows, currency));
}

export async function getTripTotals(database, { filter, currency }) {
  return combineTripSums(await listTripSums(database, filter), currency);
}

/** Returns the totals of each vehicle that has a completed trip under `filter`. */
export async function listTripTotalsByVehicle(database, { filter, currency }) {
  const rows = await listTripSums(database, filter, { keys: VEHICLE_KEY });
  return combineTripSumsByVehicle(rows, currency);
}
