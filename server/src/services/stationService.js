import { MAX_NEARBY_STATIONS } from '../config/limits.js';
import { findNearestMapPlaces } from '../repositories/placeRepository.js';
import { findStationsInRadius, hasStationInRadius } from '../repositories/stationRepository.js';
import { ApiError } from '../utils/ApiError.js';

const STATION_COVERAGE_KM = 50;
const MAP_COVERAGE_KM = 2;
const INITIAL_RADIUS_KM = 10;
const RADIUS_GROWTH_FACTOR = 3;

/** Station files state no boundary, so the imported region is wherever data is close by. */
async function isInsideRegion(pool, center, radiusKm) {
  return (
    (await hasStationInRadius(pool, center, Math.max(radiusKm, STATION_COVERAGE_KM))) ||
    (await findNearestMapPlaces(pool, center, MAP_COVERAGE_KM)).length > 0
  );
}

/** Stops widening once the result is full, so that a large radius does not sort a whole country. */
async function searchOutwards(pool, search, currentRadiusKm) {
  const radiusKm = Math.min(currentRadiusKm, search.radiusKm);
  const stations = await findStationsInRadius(pool, { ...search, radiusKm });
  return stations.length === search.limit || radiusKm === search.radiusKm
    ? stations
    : searchOutwards(pool, search, radiusKm * RADIUS_GROWTH_FACTOR);
}

export async function findNearbyStations(pool, { center, radiusKm, connector, minKw = 0 }) {
  const search = { center, radiusKm, connector, minKw, limit: MAX_NEARBY_STATIONS };
  const stations = await searchOutwards(pool, search, INITIAL_RADIUS_KM);
  if (stations.length === 0 && !(await isInsideRegion(pool, center, radiusKm))) {
    throw new ApiError(422, 'outside_region', 'lat and lng are outside the imported region.');
  }
  return stations;
}
