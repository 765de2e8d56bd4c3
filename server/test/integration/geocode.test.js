import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { assertError } from '../helpers/assertError.js';
import { importFixtureMap, insertTowns } from '../helpers/mapData.js';
import { useTestServer } from '../helpers/testServer.js';

describe('geocoding', () => {
  const server = useTestServer();

  before(async () => {
    await insertTowns(server.pool);
    await importFixtureMap(server.pool);
  });

  describe('GET /geocode/reverse', () => {
    const cases = [
      ['prefers an address to a nearer street', 45.001, -123, '12 Main Street, Southgate'],
      ['finds an address on a building outline', 45.01, -122.9997, '120 Main Street, Millbrook'],
      [
        "takes a missing city from a neighbour's address",
        45.004,
        -123,
        '14 B Main Street, Southgate',
      ],
      [
        'puts the number after the street where the country does',
        47.141,
        9.52,
        'Hauptstraße 7, Bergdorf',
      ],
      ['finds a street between two distant nodes', 45.04, -123.001, 'Main Street, Millbrook'],
      [
        'names the nearest town away from streets',
        45.02,
        -122.91,
        'Near Smallford, Oregon, United States',
      ],
      [
        'prefers a larger town at a similar distance',
        45.02,
        -122.945,
        'Near Millbrook, Oregon, United States',
      ],
    ];
    for (const [behaviour, lat, lng, address] of cases) {
      it(behaviour, async () => {
        await server.api.get('/geocode/reverse').query({ lat, lng }).expect(200, { address });
      });
    }

    it('rejects an infinite latitude', async () => {
      await assertError(
        server.api.get('/geocode/reverse?lat=Infinity&lng=0'),
        400,
        'invalid_request',
      );
    });

    it('answers address_not_found in the ocean', async () => {
      await assertError(
        server.api.get('/geocode/reverse?lat=30&lng=-40'),
        404,
        'address_not_found',
      );
    });
  });

  describe('GET /geocode/search', () => {
    async function searchAddresses(q, position) {
      const { body } = await server.api
        .get('/geocode/search')
        .query({ q, ...position })
        .expect(200);
      return body.map(({ address }) => address);
    }

    it('returns only the exact house number, with its position', async () => {
      await server.api
        .get('/geocode/search')
        .query({ q: '12 Main Street' })
        .expect(200, [{ address: '12 Main Street, Southgate', lat: 45.001, lng: -123.0002 }]);
    });

    const cases = [
      [
        'accepts abbreviations, a state and a postcode',
        '120 Main St., Millbrook, OR 97000',
        '120 Main Street, Millbrook',
      ],
      ['matches a house number with a letter', '14b main', '14 B Main Street, Southgate'],
      [
        'matches a house number with a separate letter',
        '14 B Main St',
        '14 B Main Street, Southgate',
      ],
      [
        'reads a letter after a number as a direction',
        '30 E Dock Rd',
        '30 East Dock Road, Northgate',
      ],
      [
        'matches a house number with a fraction',
        '226 1/2 Main St',
        '226 1/2 Main Street, Northgate',
      ],
      ['reads the character ½ as a fraction', '226½ Main St', '226 1/2 Main Street, Northgate'],
      ['ignores an apartment number', '12 Main St Apt 120', '12 Main Street, Southgate'],
      [
        'ignores a postcode with a country code',
        'Hauptstr. 7, FL-9490 Bergdorf',
        'Hauptstraße 7, Bergdorf',
      ],
      ['ignores a British postcode', 'London, England SW1A 1AA', 'London, England, United Kingdom'],
      [
        'falls back to the street for an unknown number',
        '99 Hauptstrasse',
        'Hauptstraße, Bergdorf',
      ],
      ['matches the start of a name', 'millb', 'Millbrook, Oregon, United States'],
      ['finds a highway by its number', 'us-101', 'US 101'],
      ['ignores diacritics', 'zurich', 'Zürich, Switzerland'],
      ['tolerates a misspelling', 'Milbrok', 'Millbrook, Oregon, United States'],
      ['narrows a town by its region', 'London, Ohio', 'London, Ohio, United States'],
    ];
    for (const [behaviour, query, address] of cases) {
      it(behaviour, async () => {
        assert.deepEqual(await searchAddresses(query), [address]);
      });
    }

    it('does not take a digit of a fraction for the house number', async () => {
      assert.doesNotMatch((await searchAddresses('2 Main Street')).join(), /226/);
    });

    it('ranks a misspelled street above a town that is named like one of its words', async () => {
      assert.match((await searchAddresses('Mainn Street'))[0], /^Main Street/);
    });

    it('makes one SQL condition of a repeated word', async context => {
      const { mock: queryMock } = context.mock.method(server.pool, 'query');

      await searchAddresses('london '.repeat(20));

      const [, parameters] = queryMock.calls.at(-1).arguments;
      assert.deepEqual(parameters, ['london', null, 8, '% london%']);
    });

    it('ranks towns of one name by population', async () => {
      assert.equal((await searchAddresses('london'))[0], 'London, England, United Kingdom');
    });

    it('ranks a nearby town above a larger distant one', async () => {
      const addresses = await searchAddresses('london', { lat: 39.9, lng: -83.3 });

      assert.equal(addresses[0], 'London, Ohio, United States');
    });

    it('treats SQL wildcards and control characters as no text', async () => {
      assert.deepEqual(await searchAddresses("%_\\'\u0000"), []);
    });

    it('accepts a query as axios encodes it', async () => {
      const { body } = await server.api.get('/geocode/search?q=London,+Ohio').expect(200);

      assert.equal(body.length, 1);
    });

    it('rejects lat without lng', async () => {
      await assertError(server.api.get('/geocode/search?q=london&lat=1'), 400, 'invalid_request');
    });
  });
});
