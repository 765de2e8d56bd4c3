import { IS_FOREIGN_STOP, TRIP_STOP_COST } from './costSql';

export const TRIP_INPUT_COLUMNS = [
  'startOdometer',
  'endOdometer',
  'startBatteryPct',
  'endBatteryPct',
  'homeEnergyPrice',
  'batteryKwh',
  'currency',
];

export const STOP_INPUT_COLUMNS = [
  'tripId',
  'kwh',
  'cost',
  'currency',
  'convertedCost',
  'convertedCurrency',
  'deletedAt',
];

const TRIP_STOPS =
  'ChargingStop WHERE ChargingStop.tripId = Trip.id AND ChargingStop.deletedAt IS NULL';

// Null until the trip ends, and negative when it ends fuller than it started.
const BATTERY_SHARE_KWH = '((startBatteryPct - endBatteryPct) * batteryKwh / 100.0)';

// Rounding removes the floating-point residue of a battery gain that equals the energy charged.
const ENERGY_KWH = `ROUND(${BATTERY_SHARE_KWH} + (SELECT TOTAL(kwh) FROM ${TRIP_STOPS}), 9)`;

const HAS_FOREIGN_STOP = `EXISTS (SELECT 1 FROM ${TRIP_STOPS} AND ${IS_FOREIGN_STOP})`;

/**
 * Returns the trigger statements that recalculate the derived fields of the trips that match
 * `conditionSql`. These are the only copy of the trip formulas.
 *
 * `ownCurrencyCost` is the known cost in the trip's currency. It becomes `totalCost` unless a stop
 * remains in another currency. `missingCostCount` counts the stops without a cost, plus one for a
 * battery share without a price.
 */
export function buildRecalculationSql(conditionSql) {
  return `
    UPDATE Trip SET
      distance = MAX(endOdometer - startOdometer, 0),
      energyKwh = ${ENERGY_KWH},
      stopCount = (SELECT COUNT(*) FROM ${TRIP_STOPS}),
      ownCurrencyCost = IFNULL(MAX(${BATTERY_SHARE_KWH}, 0) * homeEnergyPrice, 0) + (
        SELECT TOTAL(${TRIP_STOP_COST.amount})
        FROM ${TRIP_STOPS} AND ${TRIP_STOP_COST.currency} = Trip.currency
      ),
      missingCostCount = IFNULL(${BATTERY_SHARE_KWH} > 0 AND homeEnergyPrice IS NULL, 0)
        + (SELECT COUNT(*) FROM ${TRIP_STOPS} AND cost IS NULL)
    WHERE ${conditionSql};

    UPDATE Trip SET
      efficiency = CASE WHEN energyKwh > 0 THEN distance / energyKwh END,
      totalCost = CASE WHEN NOT ${HAS_FOREIGN_STOP} THEN ownCurrencyCost END,
      costPerDistance = CASE
        WHEN distance > 0 AND missingCostCount = 0 AND NOT ${HAS_FOREIGN_STOP}
        THEN ownCurrencyCost / distance
      END
    WHERE ${conditionSql};`;
}
