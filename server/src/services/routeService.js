import polyline from '@mapbox/polyline';
import pLimit from 'p-limit';
import { MAX_ROUTE_STATIONS, ROUTE_CORRIDOR_KM } from '../config/limits.js';
import { findStationsAlongPath } from '../repositories/stationRepository.js';
import { createUnavailableError } from '../routing/routingEngine.js';
import { resamplePath } from '../utils/geo.js';

// A route holds one of libuv's four threads, then a database connection. Sync needs both too.
const MAX_CONCURRENT_ROUTES = 2;
const MAX_QUEUED_ROUTES = 50;
const POLYLINE_PRECISION = 5;
const MAX_SEGMENT_KM = 1;
const MIN_SEGMENT_COUNT = 20;
const CONNECTOR_TYPE_COUNT = 5;
// The typical ratio of road distance to straight-line distance.
const ROAD_CIRCUITY = 1.3;

function roundToMeters(km) {
  return Math.round(km * 1000) / 1000;
}

export async function findStationsAlongRoute(pool, { path, distanceKm }) {
  const segmentCount = Math.max(MIN_SEGMENT_COUNT, Math.ceil(distanceKm / MAX_SEGMENT_KM));
  // Few enough that the limit admits one station of every connector type from every section.
  const sectionCount = MAX_ROUTE_STATIONS / CONNECTOR_TYPE_COUNT - 1;
  const stations = await findStationsAlongPath(pool, {
    path: resamplePath(path, segmentCount),
    segmentKm: distanceKm / segmentCount,
    widthKm: ROUTE_CORRIDOR_KM,
    sectionKm: Math.max(MAX_SEGMENT_KM, distanceKm / sectionCount),
    limit: MAX_ROUTE_STATIONS,
  });
  return stations.map(({ distanceAlongRouteKm, offsetKm, ...station }) => ({
    ...station,
    distanceAlongRouteKm: roundToMeters(distanceAlongRouteKm),
    detourKm: roundToMeters(2 * offsetKm * ROAD_CIRCUITY),
  }));
}

async function computeRoute(pool, routingEngine, origin, destination) {
  const route = await routingEngine.findRoute(origin, destination);
  return {
    distanceKm: route.distanceKm,
    durationMinutes: Math.round(route.durationSeconds / 6) / 10,
    polyline: polyline.encode(
      route.path.map(({ lat, lng }) => [lat, lng]),
      POLYLINE_PRECISION,
    ),
    stations: await findStationsAlongRoute(pool, route),
  };
}

/** Returns `planRoute(origin, destination)`, which queues requests beyond the concurrency limit. */
export function createRoutePlanner(pool, routingEngine) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_ROUTES);
  return async function planRoute(origin, destination) {
    if (limitConcurrency.pendingCount >= MAX_QUEUED_ROUTES) {
      throw createUnavailableError(`${MAX_QUEUED_ROUTES} route requests are already queued.`);
    }
    return limitConcurrency(computeRoute, pool, routingEngine, origin, destination);
  };
}
