import { KM_PER_MILE } from './units';

export const DEFAULT_RADIUS_KM = 10;

// Round numbers in the person's unit. The server accepts up to 500 km.
const OTHER_RADII = [2, 25, 50, 100, 250];

/** Returns the radii to choose from, in km and ascending. */
export function listRadiiKm(unit) {
  const radiiKm = OTHER_RADII.map(radius => (unit === 'km' ? radius : radius * KM_PER_MILE));
  return [DEFAULT_RADIUS_KM, ...radiiKm].sort((first, second) => first - second);
}

/** Returns undefined at the widest radius. */
export function findWiderRadiusKm(radiusKm, unit) {
  return listRadiiKm(unit).find(candidateKm => candidateKm > radiusKm);
}
