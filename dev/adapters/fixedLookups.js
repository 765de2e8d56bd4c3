import polyline from '@mapbox/polyline';

import towns from '../../server/dev/demoRegion/towns.json';
import AppError from '../../src/domain/AppError';
import { findFastestConnector } from '../../src/domain/chargerPower';
import { VEHICLE_PROFILES } from '../demoData/household';
import { findRoute } from '../demoRegion/findRoute';
import { PLACES, sortByDistance, STATIONS } from '../demoRegion/places';

const DEFAULT_RADIUS_KM = 10;
const MAX_ADDRESS_DISTANCE_KM = 0.15;
const MAX_TOWN_DISTANCE_KM = 50;
const MAX_SEARCH_RESULT_COUNT = 8;
// These characters name the manufacturer and the model.
const VIN_PREFIX_LENGTH = 8;

const TOWN_ADDRESSES = towns.map(({ name, lat, lng }) => ({
  address: `${name}, Oregon`,
  lat,
  lng,
}));
const STREET_ADDRESSES = [...PLACES, ...STATIONS].map(({ address, lat, lng }) => ({
  address,
  lat,
  lng,
}));

function createHttpError(status, code) {
  return new AppError(code, `HTTP status ${status}`, { status });
}

async function listStations({ lat, lng, radiusKm = DEFAULT_RADIUS_KM, connector, minKw }) {
  const isUnfiltered = !connector && !minKw;
  const hasRequestedPlug = station =>
    findFastestConnector(station, connector && [connector])?.kw >= (minKw ?? 0);
  return sortByDistance(STATIONS, { lat, lng }).filter(
    station => station.distanceKm <= radiusKm && (isUnfiltered || hasRequestedPlug(station)),
  );
}

async function getAddress(position) {
  const [nearestAddress] = sortByDistance(STREET_ADDRESSES, position);
  if (nearestAddress.distanceKm <= MAX_ADDRESS_DISTANCE_KM) {
    return { address: nearestAddress.address };
  }
  const [nearestTown] = sortByDistance(TOWN_ADDRESSES, position);
  if (nearestTown.distanceKm <= MAX_TOWN_DISTANCE_KM) {
    return { address: `Near ${nearestTown.address}` };
  }
  throw createHttpError(404, 'address_not_found');
}

async function searchAddresses({ q: query }) {
  const words = query.toLowerCase().split(/[\s,]+/);
  return [...TOWN_ADDRESSES, ...STREET_ADDRESSES]
    .filter(({ address }) => words.every(word => address.toLowerCase().includes(word)))
    .slice(0, MAX_SEARCH_RESULT_COUNT);
}

async function decodeVin(vin) {
  const profile = Object.values(VEHICLE_PROFILES).find(({ fields }) =>
    vin.startsWith(fields.vin.slice(0, VIN_PREFIX_LENGTH)),
  );
  if (!profile) {
    throw createHttpError(404, 'vin_not_found');
  }
  const { make, model, year } = profile.fields;
  return { make, model, year };
}

async function getRoute({ origin, destination }) {
  const route = findRoute(origin, destination);
  if (!route) {
    throw createHttpError(422, 'outside_region');
  }
  const { points, ...summary } = route;
  return { ...summary, polyline: polyline.encode(points.map(({ lat, lng }) => [lat, lng])) };
}

/** The API client's five lookups, answered from the demo region in the server's shapes. */
export const fixedLookups = { listStations, getAddress, searchAddresses, decodeVin, getRoute };
