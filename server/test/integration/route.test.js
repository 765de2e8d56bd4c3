import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import polyline from '@mapbox/polyline';
import { findStationsAlongRoute } from '../../src/services/routeService.js';
import { assertError } from '../helpers/assertError.js';
import { getIds, importFixtureMap, insertTowns, storeStations } from '../helpers/mapData.js';
import { holdLocks } from '../helpers/locks.js';
import { useTemporaryDirectory } from '../helpers/temporaryDirectory.js';
import { useTestServer } from '../helpers/testServer.js';

// The ends of the fixture's Main Street, along which 0.01 degrees of longitude are 0.78 km.
const SOUTH = { lat: 45, lng: -123 };
const NORTH = { lat: 45.5, lng: -123 };

function requestRoute(server, origin = SOUTH, destination = NORTH) {
  return server.api.post('/route').send({ origin, destination });
}

describe('POST /route', () => {
  const tilesDirectory = useTemporaryDirectory();
  const server = useTestServer({ routingTilesDirectory: tilesDirectory });

  before(async () => {
    await insertTowns(server.pool);
    await importFixtureMap(server.pool, { tilesDirectory });
  });

  async function getRouteStations(stations, origin, destination) {
    await storeStations(server.pool, stations);
    return (await requestRoute(server, origin, destination).expect(200)).body.stations;
  }

  it('returns the distance and the duration at the speed limit of 60 km/h', async () => {
    const { body } = await requestRoute(server).expect(200);

    assert.deepEqual([Math.round(body.distanceKm), Math.round(body.durationMinutes)], [56, 56]);
  });

  it('encodes the polyline with precision 5', async () => {
    const { body } = await requestRoute(server).expect(200);

    assert.deepEqual(polyline.decode(body.polyline, 5), [
      [45, -123],
      [45.25, -123],
      [45.5, -123],
    ]);
  });

  it('lists the stations within 5 km in the order of travel', async () => {
    const stations = [
      { id: 'south', lat: 45.1, lng: -123.06 },
      { id: 'tooFar', lat: 45.2, lng: -123.07 },
      { id: 'north', lat: 45.4, lng: -123 },
    ];

    assert.deepEqual(getIds(await getRouteStations(stations, NORTH, SOUTH)), ['north', 'south']);
  });

  it('measures the distance along the route and the detour there and back', async () => {
    const [station] = await getRouteStations([{ id: 'a', lat: 45.2, lng: -122.98 }]);

    // 1.567 km from the route, twice, times the road circuity of 1.3.
    assert.deepEqual(
      [station.distanceAlongRouteKm.toFixed(0), station.detourKm.toFixed(1)],
      ['22', '4.1'],
    );
  });

  it('keeps each connector type and each rural station when a city exceeds the limit', async () => {
    const fastConnectors = [{ type: 'Tesla', kw: 250, level: 'dcFast' }];
    const city = Array.from({ length: 1200 }, (_, index) => ({
      id: `city_${index}`,
      lat: 45.1 + index / 1e6,
      lng: -123,
      connectors: fastConnectors,
    }));

    const stations = await getRouteStations([
      ...city,
      { id: 'otherType', lat: 45.1005, lng: -123.05 },
      { id: 'rural', lat: 45.4, lng: -123.05, connectors: [{ ...fastConnectors[0], kw: 11 }] },
    ]);

    assert.equal(stations.length, 1000);
    assert.deepEqual(
      getIds(stations).filter(id => !id.startsWith('city')),
      ['otherType', 'rural'],
    );
  });

  it('finds stations along a route that crosses the antimeridian', async () => {
    await storeStations(server.pool, [
      { id: 'west', lat: 0.01, lng: 179.95 },
      { id: 'east', lat: 0.01, lng: -179.95 },
      { id: 'antipode', lat: 0.01, lng: 0 },
    ]);
    const path = [
      { lat: 0, lng: 179.9 },
      { lat: 0, lng: -179.9 },
    ];

    const stations = await findStationsAlongRoute(server.pool, { path, distanceKm: 22.24 });

    assert.deepEqual(
      stations.map(({ id, distanceAlongRouteKm }) => [id, distanceAlongRouteKm]),
      [
        ['west', 5.56],
        ['east', 16.68],
      ],
    );
  });

  it('returns a route of no length between equal positions', async () => {
    const { body } = await requestRoute(server, SOUTH, SOUTH).expect(200);

    assert.equal(body.distanceKm, 0);
  });

  it('answers outside_region for a position 8 km from any road', async () => {
    await assertError(
      requestRoute(server, SOUTH, { lat: 45.3, lng: -123.1 }),
      422,
      'outside_region',
    );
  });

  it('answers outside_region for a position on the other side of the world', async () => {
    await assertError(requestRoute(server, SOUTH, { lat: -34, lng: 151 }), 422, 'outside_region');
  });

  it('answers no_route between roads that do not connect', async () => {
    await assertError(requestRoute(server, SOUTH, { lat: 47.15, lng: 9.52 }), 422, 'no_route');
  });

  it('answers routing_unavailable while 2 routes run and 50 are queued', async context => {
    const releaseLocks = await holdLocks(context, server, 'LOCK stations');
    const responses = Array.from({ length: 53 }, async () => requestRoute(server));

    await assertError(Promise.race(responses), 503, 'routing_unavailable');

    await releaseLocks();
    await Promise.all(responses);
  });

  it('rejects a latitude that overflows a double', async () => {
    const body = '{"origin": {"lat": 1e999, "lng": 0}, "destination": {"lat": 0, "lng": 0}}';

    await assertError(server.api.post('/route').type('json').send(body), 400, 'invalid_request');
  });

  it('rejects a destination without lng', async () => {
    await assertError(requestRoute(server, SOUTH, { lat: 45 }), 400, 'invalid_request');
  });
});

describe('POST /route without ROUTING_TILES_DIRECTORY', () => {
  const server = useTestServer();

  it('answers routing_unavailable', async () => {
    await assertError(requestRoute(server), 503, 'routing_unavailable');
  });
});

describe('POST /route without tiles', () => {
  const server = useTestServer({ routingTilesDirectory: useTemporaryDirectory() });

  it('answers routing_unavailable before the first import', async () => {
    await assertError(requestRoute(server), 503, 'routing_unavailable');
  });

  it('answers routing_unavailable when the active build is not on this machine', async () => {
    await server.pool.query("INSERT INTO active_routing_build (name) VALUES ('build-1')");

    await assertError(requestRoute(server), 503, 'routing_unavailable');
  });
});
