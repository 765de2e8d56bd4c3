/**
 * Returns SQL for the `amount` and `currency` with which a ChargingStop row enters a total in the
 * currency that the SQL expression `totalCurrencySql` names. A converted cost applies only when it
 * is in that currency.
 */
export function buildStopCostSql(totalCurrencySql) {
  const isConverted = `ChargingStop.convertedCurrency = ${totalCurrencySql}
    AND ChargingStop.currency <> ${totalCurrencySql}
    AND ChargingStop.convertedCost IS NOT NULL`;
  return {
    amount: `CASE WHEN ${isConverted} THEN ChargingStop.convertedCost ELSE ChargingStop.cost END`,
    currency: `CASE WHEN ${isConverted} THEN ${totalCurrencySql} ELSE ChargingStop.currency END`,
  };
}

/** The cost of a ChargingStop row within its Trip row. */
export const TRIP_STOP_COST = buildStopCostSql('Trip.currency');

/** Holds for a stop whose cost cannot be expressed in its trip's currency. */
export const IS_FOREIGN_STOP = `${TRIP_STOP_COST.currency} <> Trip.currency AND ChargingStop.cost <> 0`;
