/** Returns a station in the shape of the server's answer to GET /stations. */
export function buildStation(overrides) {
  return {
    id: 'st_42',
    name: 'Market Street Plaza',
    operatorId: 3318,
    operatorName: 'Electrify America',
    address: '120 Market St, Eugene',
    lat: 44.05,
    lng: -123.09,
    connector: 'CCS',
    kw: 350,
    connectors: [{ type: 'CCS', kw: 350, level: 'dcFast' }],
    attribution: 'Open Charge Map',
    distanceKm: 0.04,
    ...overrides,
  };
}
