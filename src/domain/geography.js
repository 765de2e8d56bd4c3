const EARTH_RADIUS_KM = 6371.0088;

/** A position this close to a station or a saved location counts as being there. */
export const SAME_SITE_RADIUS_KM = 0.15;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function hasPosition({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng);
}

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export function calculateDistanceKm(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the nearest of `sites` within SAME_SITE_RADIUS_KM of `position`, or null. */
export function findSiteAt(sites, position) {
  const nearbySites = sites
    .filter(hasPosition)
    .map(site => ({ site, distanceKm: calculateDistanceKm(site, position) }))
    .filter(({ distanceKm }) => distanceKm <= SAME_SITE_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearbySites[0]?.site ?? null;
}
