import { buildStopCostSql } from './costSql';
import { HOME_NETWORK, WORK_NETWORK } from '../config/builtInNetworks';

// Prices change, so only the newest stops of a network predict the next one.
const RECENT_STOP_COUNT = 20;

const STOP_COST = buildStopCostSql('?1');

// CROSS JOIN keeps Network the outer loop, so that each network reads only its newest stops.
const RECENT_TOTALS_SQL = `SELECT Network.id AS networkId, TOTAL(kwh) AS kwh,
    TOTAL(${STOP_COST.amount}) AS cost
  FROM Network CROSS JOIN ChargingStop
  WHERE Network.id NOT IN (?2, ?3) AND ChargingStop.rowid IN (
    SELECT rowid FROM ChargingStop
    WHERE networkId = Network.id AND deletedAt IS NULL
      AND cost IS NOT NULL AND kwh > 0 AND ${STOP_COST.currency} = ?1
    ORDER BY startAt DESC LIMIT ${RECENT_STOP_COUNT}
  )
  GROUP BY Network.id`;

/**
 * Returns `{ networkId, kwh, cost }` for each network other than Home and Work: the sums over its
 * newest stops that have energy and a cost in `currency`.
 */
export function listRecentNetworkTotals(database, { currency }) {
  return database.executeQuery(RECENT_TOTALS_SQL, [currency, HOME_NETWORK.id, WORK_NETWORK.id]);
}
