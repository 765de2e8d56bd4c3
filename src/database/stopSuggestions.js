import { queryRecords } from './records';
import { TABLES } from './tables';
import { groupBy } from '../domain/arithmetic';
import { EMPTY_SITE } from '../domain/stopSites';

const SCANNED_STOP_COUNT = 200;
const RECENT_SITE_COUNT = 8;
const TRIP_COUNT_PER_DIRECTION = 10;

/** Returns the distinct named sites of the latest stops, newest first, without saved locations. */
export async function listRecentSites(database) {
  const sites = await database.executeQuery(
    `SELECT ${Object.keys(EMPTY_SITE).join(', ')} FROM (
      SELECT * FROM ChargingStop WHERE deletedAt IS NULL
      ORDER BY startAt DESC LIMIT ${SCANNED_STOP_COUNT}
    ) WHERE stationName IS NOT NULL AND savedLocationId IS NULL ORDER BY startAt DESC`,
  );
  const groups = groupBy(sites, site => `${site.networkId} ${site.stationName.toLowerCase()}`);
  return [...groups.values()].slice(0, RECENT_SITE_COUNT).map(([latestSite]) => latestSite);
}

/** Returns the amount of `totalCurrency` per unit of `currency` on the latest such stop, or null. */
export async function getLastExchangeRate(database, { currency, totalCurrency }) {
  const [row] = await database.executeQuery(
    `SELECT convertedCost / cost AS rate FROM ChargingStop
    WHERE currency = ? AND convertedCurrency = ? AND convertedCost IS NOT NULL
      AND convertedCost / cost > 0 AND deletedAt IS NULL
    ORDER BY startAt DESC LIMIT 1`,
    [currency, totalCurrency],
  );
  return row?.rate ?? null;
}

function buildNeighborSql(comparison, direction) {
  return `SELECT * FROM (
    SELECT * FROM Trip WHERE vehicleId = ?1 AND startAt ${comparison} ?2 AND deletedAt IS NULL
    ORDER BY startAt ${direction} LIMIT ${TRIP_COUNT_PER_DIRECTION}
  )`;
}

/** Returns the vehicle's trips around the instant `at`, and the one with `tripId`, newest first. */
export function listTripsAround(database, { vehicleId, at, tripId }) {
  return queryRecords(
    database,
    TABLES.trips,
    `SELECT * FROM (
      ${buildNeighborSql('<=', 'DESC')}
      UNION ${buildNeighborSql('>', 'ASC')}
      UNION SELECT * FROM Trip WHERE id = ?3 AND deletedAt IS NULL
    ) ORDER BY startAt DESC`,
    [vehicleId, at, tripId ?? ''],
  );
}
