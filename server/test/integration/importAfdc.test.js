import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createAfdcCsv, useStationImport } from '../helpers/stationFiles.js';

describe('importing the AFDC file', () => {
  const { importFiles, listStations } = useStationImport();

  async function importStation(overrides) {
    await importFiles({ 'afdc.csv': createAfdcCsv(overrides) });
    return (await listStations())[0];
  }

  it('maps a row to a station', async () => {
    assert.deepEqual(await importStation({ 'EV Network': 'eVgo Network' }), {
      id: 'afdc_7',
      name: 'Café, North Lot',
      operatorId: 15,
      operatorName: 'EVgo',
      address: '2 Dock Road, Millbrook, OR',
      lat: 45,
      lng: -123,
      connector: 'J1772',
      kw: null,
      connectors: [{ type: 'J1772', kw: null, level: 'level2' }],
      distanceKm: 0,
      attribution: 'U.S. Department of Energy, Alternative Fuels Data Center',
    });
  });

  it('reads a file that a spreadsheet saved with a byte order mark and CRLF', async () => {
    await importFiles({ 'AFDC.CSV': `\uFEFF${createAfdcCsv({}).replaceAll('\n', '\r\n')}\r\n` });

    assert.equal((await listStations())[0].name, 'Café, North Lot');
  });

  it('reads a file with mixed line endings', async () => {
    const csv = createAfdcCsv({ ID: '7' }, { ID: '8' }).replace('\n', '\r\n');

    assert.equal((await importFiles({ 'afdc.csv': csv })).totalCount, 2);
  });

  it('ignores the empty rows that a spreadsheet appends', async () => {
    const csv = `${createAfdcCsv({})}${','.repeat(14)}\n`;

    assert.deepEqual((await importFiles({ 'afdc.csv': csv })).skippedCounts, {});
  });

  it('asks for commas when a spreadsheet has saved semicolons', async () => {
    const csv = 'ID;Station Name\n7;Depot\n';

    await assert.rejects(importFiles({ 'afdc.csv': csv }), /line 1 .* commas/);
  });

  it('spells out the code of a network that is not built in', async () => {
    const { operatorId, operatorName } = await importStation({ 'EV Network': 'FORD_CHARGE' });

    assert.deepEqual([operatorId, operatorName], [null, 'Ford Charge']);
  });

  const levelCases = [
    ['TESLA', '', '8', ['Tesla dcFast']],
    ['TESLA', '2', '', ['Tesla level2']],
    ['J1772COMBO TESLA', '2', '1', ['CCS dcFast', 'Tesla level2']],
    ['CHADEMO J1772 J1772COMBO', '2', '1', ['CCS dcFast', 'CHAdeMO dcFast', 'J1772 level2']],
  ];
  for (const [types, level2Count, dcFastCount, expectedLevels] of levelCases) {
    it(`reads ${types} with port counts "${level2Count}" and "${dcFastCount}" as ${expectedLevels}`, async () => {
      const { connectors } = await importStation({
        'EV Connector Types': types,
        'EV Level2 EVSE Num': level2Count,
        'EV DC Fast Count': dcFastCount,
      });

      assert.deepEqual(
        connectors.map(({ type, level }) => `${type} ${level}`),
        expectedLevels,
      );
    });
  }

  it('counts each skipped row under its reason', async () => {
    const csv = createAfdcCsv(
      {},
      { 'Fuel Type Code': 'CNG' },
      { 'Status Code': 'P' },
      { 'Access Code': 'private' },
      { Latitude: '' },
    );

    const { skippedCounts } = await importFiles({ 'afdc.csv': csv });

    assert.deepEqual(skippedCounts, {
      'not an electric station': 1,
      'not in service': 1,
      'not public': 1,
      'no valid position': 1,
    });
  });
});
