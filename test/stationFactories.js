import polyline from '@mapbox/polyline';

/** By default a 150 kW CCS station of EVgo, as the server describes it. */
export function buildStation({ kw = 150, type = 'CCS', level = 'dcFast', ...overrides } = {}) {
  return {
    id: overrides.name ?? 'Old Town Plaza',
    name: 'Old Town Plaza',
    operatorId: 15,
    operatorName: 'EVgo',
    address: '546 Millrace Road, Portland',
    lat: 45.5236,
    lng: -122.6718,
    connector: type,
    kw,
    connectors: [{ type, kw, level }],
    attribution: 'Open Charge Map',
    ...overrides,
  };
}

export function buildRouteStation(name, distanceAlongRouteKm, overrides) {
  return buildStation({ name, distanceAlongRouteKm, detourKm: 0, ...overrides });
}

/** A route that is driven at 100 km/h. */
export function buildRoute(distanceKm, stations = []) {
  return {
    distanceKm,
    durationMinutes: distanceKm * 0.6,
    polyline: polyline.encode([
      [45.5152, -122.6784],
      [42.3265, -122.8756],
    ]),
    stations,
  };
}
