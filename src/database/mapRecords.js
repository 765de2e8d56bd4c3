import { listStops } from './chargingStops';
import { buildPlaceholders, queryRecords } from './records';
import { TABLES } from './tables';
import { listTrips } from './trips';
import { groupBy } from '../domain/arithmetic';

// More lines than this cannot be told apart, and each is a native view.
const MAX_MAP_TRIP_COUNT = 300;

function listStopsOfTrips(database, trips) {
  return queryRecords(
    database,
    TABLES.chargingStops,
    `SELECT * FROM ChargingStop INDEXED BY StopByTrip
    WHERE tripId IN (${buildPlaceholders(trips.length)}) AND deletedAt IS NULL
    ORDER BY tripId, startAt`,
    trips.map(trip => trip.id),
  );
}

/**
 * Returns the newest completed `trips` under `filter` with their `stops`, and, of the newest stops,
 * the `separateStops` that belong to no trip. `isPartial` says that older records also match.
 */
export async function getMapRecords(database, { filter }) {
  const [tripPage, stopPage] = await Promise.all([
    listTrips(database, { filter, pageSize: MAX_MAP_TRIP_COUNT }),
    listStops(database, { filter, pageSize: MAX_MAP_TRIP_COUNT }),
  ]);
  const trips = tripPage.records;
  const tripStops = trips.length > 0 ? await listStopsOfTrips(database, trips) : [];
  const stopsByTripId = groupBy(tripStops, stop => stop.tripId);

  return {
    trips: trips.map(trip => ({ ...trip, stops: stopsByTripId.get(trip.id) ?? [] })),
    separateStops: stopPage.records.filter(stop => stop.liveTripId === null),
    isPartial: tripPage.nextCursor !== null || stopPage.nextCursor !== null,
  };
}
