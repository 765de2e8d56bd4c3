import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { assertError } from '../helpers/assertError.js';
import { getIds, importFixtureMap, insertTowns, storeStations } from '../helpers/mapData.js';
import { useTestServer } from '../helpers/testServer.js';

// 0.01 degrees of latitude are 1.112 km.
const CENTER = { lat: 10, lng: 20 };
const CCS_150 = { type: 'CCS', kw: 150, level: 'dcFast' };
const J1772_7 = { type: 'J1772', kw: 7, level: 'level2' };

describe('GET /stations', () => {
  const server = useTestServer();

  before(async () => {
    await insertTowns(server.pool);
    await importFixtureMap(server.pool);
  });

  async function search(stations, query) {
    await storeStations(server.pool, stations);
    const { body } = await server.api
      .get('/stations')
      .query({ ...CENTER, ...query })
      .expect(200);
    return body;
  }

  function createDenseCity() {
    return Array.from({ length: 250 }, (_, index) => ({
      id: `slow_${index}`,
      lat: 10 + index / 10_000,
      lng: 20,
    }));
  }

  it('describes a station by its fastest connector, with null for unknown values', async () => {
    const stations = await search([
      { id: 'a', lat: 10.01, lng: 20, connectors: [J1772_7, CCS_150] },
    ]);

    assert.deepEqual(stations, [
      {
        id: 'a',
        name: 'Depot',
        operatorId: null,
        operatorName: null,
        address: null,
        lat: 10.01,
        lng: 20,
        connector: 'CCS',
        kw: 150,
        connectors: [CCS_150, J1772_7],
        distanceKm: 1.112,
        attribution: 'Test data',
      },
    ]);
  });

  it('lists the stations within a default radius of 10 km, nearest first', async () => {
    const stations = await search([
      { id: 'inside', lat: 10.089, lng: 20 },
      { id: 'outside', lat: 10.091, lng: 20 },
      { id: 'cornerOfBoundingBox', lat: 10.08, lng: 20.08 },
      { id: 'nearest', lat: 9.99, lng: 20 },
    ]);

    assert.deepEqual(getIds(stations), ['nearest', 'inside']);
  });

  it('searches up to radiusKm', async () => {
    const stations = await search(
      [
        { id: 'inside', lat: 10.89, lng: 20 },
        { id: 'outside', lat: 10.91, lng: 20 },
      ],
      { radiusKm: 100 },
    );

    assert.deepEqual(getIds(stations), ['inside']);
  });

  it('searches across the antimeridian', async () => {
    const stations = await search(
      [
        { id: 'east', lat: -16.8, lng: -179.99 },
        { id: 'west', lat: -16.8, lng: 179.95 },
      ],
      { lat: -16.8, lng: 179.99 },
    );

    assert.deepEqual(getIds(stations), ['east', 'west']);
  });

  it('widens the search in longitude at a high latitude', async () => {
    const stations = await search([{ id: 'a', lat: 78, lng: 15.4 }], { lat: 78, lng: 15 });

    assert.deepEqual(getIds(stations), ['a']);
  });

  it('searches across a pole', async () => {
    const stations = await search([{ id: 'a', lat: 89.98, lng: -170 }], { lat: 89.98, lng: 10 });

    assert.deepEqual(getIds(stations), ['a']);
  });

  it('returns the nearest 200 stations at most', async () => {
    const stations = await search(createDenseCity());

    assert.deepEqual([stations.length, stations.at(-1).id], [200, 'slow_199']);
  });

  it('filters by power before it applies the limit', async () => {
    const fastStation = { id: 'fast', lat: 10.08, lng: 20, connectors: [CCS_150] };

    const stations = await search([...createDenseCity(), fastStation], { minKw: 50 });

    assert.deepEqual(getIds(stations), ['fast']);
  });

  it('requires one connector to satisfy both connector and minKw', async () => {
    const stations = await search(
      [
        {
          id: 'slowPlug',
          ...CENTER,
          connectors: [CCS_150, { type: 'Tesla', kw: 11, level: 'level2' }],
        },
        { id: 'fastPlug', ...CENTER, connectors: [{ type: 'Tesla', kw: 250, level: 'dcFast' }] },
      ],
      { connector: 'Tesla', minKw: 50 },
    );

    assert.deepEqual(getIds(stations), ['fastPlug']);
  });

  it('counts a DC fast connector without kw as 50 kW', async () => {
    const station = { id: 'a', ...CENTER, connectors: [{ ...CCS_150, kw: null }] };

    assert.deepEqual(getIds(await search([station], { minKw: 50 })), ['a']);
    assert.deepEqual(await search([station], { minKw: 51 }), []);
  });

  it('accepts a connector whose space is encoded as a plus sign', async () => {
    await storeStations(server.pool, [
      { id: 'a', ...CENTER, connectors: [{ ...J1772_7, type: 'Type 2' }] },
    ]);

    const { body } = await server.api.get('/stations?lat=10&lng=20&connector=Type+2').expect(200);

    assert.deepEqual(getIds(body), ['a']);
  });

  it('answers an empty list when the nearest station is 30 km away', async () => {
    assert.deepEqual(await search([{ id: 'a', lat: 10.27, lng: 20 }]), []);
  });

  it('answers an empty list on an imported street far from any station', async () => {
    assert.deepEqual(await search([{ id: 'a', ...CENTER }], { lat: 45.3, lng: -123 }), []);
  });

  it('answers outside_region far from any station or street', async () => {
    await storeStations(server.pool, [{ id: 'a', lat: 11, lng: 20 }]);

    await assertError(server.api.get('/stations').query(CENTER), 422, 'outside_region');
  });

  for (const query of [
    'lat=10',
    'lat=91&lng=0',
    'lat=x&lng=0',
    'lat=Infinity&lng=0',
    'lat=0&lng=0&radiusKm=501',
    'lat=0&lng=0&radiusKm=1e999',
  ]) {
    it(`rejects ${query}`, async () => {
      await assertError(server.api.get(`/stations?${query}`), 400, 'invalid_request');
    });
  }

  it('logs no position', async () => {
    await server.api.get('/stations?lat=12.3456&lng=65.4321');

    assert.match(server.logLines.join(''), /"route":"\/stations"/);
    assert.doesNotMatch(server.logLines.join(''), /12\.3456|65\.4321/);
  });
});
