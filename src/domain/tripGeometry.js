import { hasPosition } from './geography';

// About 100 m, so that a daily drive between the same two driveways is one line.
const LEG_KEY_DECIMALS = 3;

function createStopSite(stop) {
  return { id: stop.id, kind: 'stop', lat: stop.lat, lng: stop.lng, stop };
}

/** Returns the start, stops and end of `trip` that have a position, in order. */
export function listTripSites(trip) {
  return [
    { id: `${trip.id}-start`, kind: 'start', lat: trip.startLat, lng: trip.startLng, trip },
    ...trip.stops.map(createStopSite),
    { id: `${trip.id}-end`, kind: 'end', lat: trip.endLat, lng: trip.endLng, trip },
  ].filter(hasPosition);
}

function getPositionKey({ lat, lng }) {
  return `${lat.toFixed(LEG_KEY_DECIMALS)},${lng.toFixed(LEG_KEY_DECIMALS)}`;
}

/**
 * Returns the `sites` of `trips` and `separateStops`, and the straight `legs` between each trip's
 * sites as `{ key, points }`. A leg that several trips share, in either direction, is listed once,
 * because overlaid dashes would merge into a solid line.
 */
export function buildTripGeometry({ trips, separateStops = [] }) {
  const sitesByTrip = trips.map(listTripSites);
  const legsByKey = new Map();
  for (const sites of sitesByTrip) {
    sites.slice(1).forEach((site, index) => {
      const points = [sites[index], site];
      const [firstKey, secondKey] = points.map(getPositionKey).sort();
      if (firstKey !== secondKey) {
        legsByKey.set(`${firstKey} ${secondKey}`, points);
      }
    });
  }
  return {
    sites: [...sitesByTrip.flat(), ...separateStops.map(createStopSite).filter(hasPosition)],
    legs: [...legsByKey].map(([key, points]) => ({ key, points })),
  };
}
