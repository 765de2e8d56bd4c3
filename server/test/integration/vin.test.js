import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { assertError } from '../helpers/assertError.js';
import { useTestServer } from '../helpers/testServer.js';

describe('GET /vin/:vin', () => {
  const server = useTestServer();

  before(() =>
    server.pool.query(`
      INSERT INTO vin_patterns (wmi, first_year, last_year, pattern, make, model) VALUES
        ('1AA', 2015, NULL, 'B', 'Acme', 'Base'),
        ('1AA', 2015, NULL, 'B*[2-4]', 'Acme', 'Sport'),
        ('1AA', 2015, NULL, 'B****|*F', 'Acme', 'Export'),
        ('1AA', 1985, 1995, 'B', 'Acme', 'Classic'),
        ('1AA', 2015, 2018, 'C', 'Acme', 'Discontinued'),
        ('1A9777', 2015, NULL, 'B', 'Boutique', 'One')`),
  );

  const decodedCases = [
    ['decodes make, model and year', '1AABA1EA0KA100123', ['Acme', 'Base', 2019]],
    ['accepts lower case', '1aaba1ea0ka100123', ['Acme', 'Base', 2019]],
    ['prefers the more specific pattern', '1AABA3EA0KA100123', ['Acme', 'Sport', 2019]],
    ['matches positions after the check digit', '1AABA1EA0KF100123', ['Acme', 'Export', 2019]],
    [
      'reads a digit in position 7 as a year before 2010',
      '1AABA11A0KA100123',
      ['Acme', 'Classic', 1989],
    ],
    [
      "reads a small manufacturer's six-character identifier",
      '1A9BA1EA0KA777123',
      ['Boutique', 'One', 2019],
    ],
  ];
  for (const [behaviour, vin, [make, model, year]] of decodedCases) {
    it(behaviour, async () => {
      await server.api.get(`/vin/${vin}`).expect(200, { make, model, year });
    });
  }

  const unknownCases = [
    ['an unknown manufacturer', '2ZZBA1EA0KA100123'],
    ["a year outside the pattern's range", '1AACA1EA0KA100123'],
    ['a VIN without a year code', '1AABA1EA00A100123'],
    ['equally specific patterns of two models', '1AABA3EA0KF100123'],
  ];
  for (const [description, vin] of unknownCases) {
    it(`answers vin_not_found for ${description}`, async () => {
      await assertError(server.api.get(`/vin/${vin}`), 404, 'vin_not_found');
    });
  }

  it('rejects a VIN with the letter O', async () => {
    await assertError(server.api.get('/vin/1AABA1EAOKA100123'), 400, 'invalid_request');
  });

  it('logs no VIN', async () => {
    await server.api.get('/vin/1AABA1EA0KA100123');

    assert.match(server.logLines.join(''), /"route":"\/vin\/\{vin\}"/);
    assert.doesNotMatch(server.logLines.join(''), /1AABA/);
  });
});
