import { millisecondsInHour } from 'date-fns/constants';

import { HOME_NETWORK } from '../../config/builtInNetworks';
import { FULL_DEPARTURE_PCT, MIN_FAST_CHARGE_KW, TAPER_PCT } from '../../domain/insights';
import { TRIP_STOP_COST } from '../costSql';
import { buildStopCondition, buildTripCondition, joinConditions } from '../filters';
import { combineByKey, querySums } from '../sums';

/**
 * Sums the trips in `currency` that began below FULL_DEPARTURE_PCT and then paid more than their
 * home price. `kwh` is the energy of those stops that would have fitted into the battery at home.
 */
export async function sumLowDepartures(database, { filter, currency }) {
  const { sql, parameters } = buildTripCondition(filter);
  const [sums] = await database.executeQuery(
    `SELECT COUNT(*) AS tripCount, TOTAL(kwh) AS kwh,
      TOTAL(kwh * paidPrice) AS paidCost, TOTAL(kwh * homeEnergyPrice) AS homeCost
    FROM (
      SELECT MIN(TOTAL(kwh), (100 - startBatteryPct) * batteryKwh / 100.0) AS kwh,
        TOTAL(${TRIP_STOP_COST.amount}) / TOTAL(kwh) AS paidPrice, homeEnergyPrice
      FROM Trip CROSS JOIN ChargingStop ON ChargingStop.tripId = Trip.id
      WHERE Trip.stopCount > 0 AND startBatteryPct < ${FULL_DEPARTURE_PCT} AND ${sql}
        AND Trip.currency = ? AND ${TRIP_STOP_COST.currency} = Trip.currency
        AND ChargingStop.deletedAt IS NULL AND networkId <> '${HOME_NETWORK.id}'
        AND kwh > 0 AND ${TRIP_STOP_COST.amount} > kwh * homeEnergyPrice
      GROUP BY Trip.startAt, Trip.id
    )`,
    [...parameters, currency],
  );
  return sums;
}

/** Sums each vehicle's fast charges that ran past TAPER_PCT (`tapered`) and its `others`. */
export async function listFastChargeSums(database, filter) {
  const rows = await querySums(database, {
    source: 'ChargingStop',
    condition: joinConditions([
      { sql: `kwh * ${millisecondsInHour} >= ${MIN_FAST_CHARGE_KW} * (endAt - startAt)` },
      { sql: 'endAt > startAt AND endPct IS NOT NULL' },
      buildStopCondition(filter),
    ]),
    keys: { isTapered: `endPct > ${TAPER_PCT}`, vehicleId: 'vehicleId' },
    aggregates: { stopCount: 'COUNT(*)', kwh: 'TOTAL(kwh)', durationMs: 'TOTAL(endAt - startAt)' },
  });
  return combineByKey(rows, 'vehicleId', vehicleRows => ({
    tapered: vehicleRows.find(row => row.isTapered === 1),
    others: vehicleRows.find(row => row.isTapered === 0),
  }));
}
