import addresses from '../../server/dev/demoRegion/addresses.json';
import stations from '../../server/dev/demoRegion/stations.json';
import { calculateDistanceKm } from '../../src/domain/geography';

export const PLACES = addresses;
export const STATIONS = stations;

/** Returns `{ key, address, lat, lng }`. */
export function getPlace(key) {
  return PLACES.find(place => place.key === key);
}

/** Returns copies of `sites` with their `distanceKm` from `position`, nearest first. */
export function sortByDistance(sites, position) {
  return sites
    .map(site => ({ ...site, distanceKm: calculateDistanceKm(position, site) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
