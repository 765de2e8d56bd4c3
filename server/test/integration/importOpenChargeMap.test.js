import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { getIds } from '../helpers/mapData.js';
import { createOcmRecord, REFERENCE_DATA, useStationImport } from '../helpers/stationFiles.js';

describe('importing Open Charge Map', () => {
  const { writeFiles, importPaths, importFiles, listStations } = useStationImport();
  const twoRecords = [createOcmRecord({ ID: 1 }), createOcmRecord({ ID: 2 })];

  function importContent(content) {
    return importFiles({ 'poi.json': content, 'referencedata.json': REFERENCE_DATA });
  }

  async function importStation(overrides) {
    await importContent(JSON.stringify([createOcmRecord(overrides)]));
    return (await listStations())[0];
  }

  it('maps a record to a station', async () => {
    const station = await importStation({
      OperatorID: 9000,
      Connections: [{ ConnectionTypeID: 33, PowerKW: 150, LevelID: 3 }],
    });

    assert.deepEqual(station, {
      id: 'ocm_1',
      name: 'Depot',
      operatorId: 9000,
      operatorName: 'Village Power',
      address: '1 Dock Road, Millbrook',
      lat: 45,
      lng: -123,
      connector: 'CCS',
      kw: 150,
      connectors: [{ type: 'CCS', kw: 150, level: 'dcFast' }],
      distanceKm: 0,
      attribution: '© Open Charge Map contributors',
    });
  });

  it('reads JSON Lines', async () => {
    await importContent(twoRecords.map(record => JSON.stringify(record)).join('\r\n'));

    assert.deepEqual(getIds(await listStations()), ['ocm_1', 'ocm_2']);
  });

  it('reads an indented array with a byte order mark', async () => {
    await importContent(`\uFEFF${JSON.stringify(twoRecords, null, 2)}`);

    assert.deepEqual(getIds(await listStations()), ['ocm_1', 'ocm_2']);
  });

  it('reads an export directory with its reference data', async () => {
    const [referencePath] = await writeFiles({
      'export/referencedata.json': REFERENCE_DATA,
      'export/US/OCM-1.json': JSON.stringify(twoRecords[0]),
      'export/CA/OCM-2.json': JSON.stringify(twoRecords[1]),
    });

    await importPaths([path.dirname(referencePath)]);

    assert.deepEqual(getIds(await listStations()), ['ocm_1', 'ocm_2']);
  });

  it("answers with a network's primary operator id", async () => {
    const { operatorId, operatorName } = await importStation({ OperatorID: 3534 });

    assert.deepEqual([operatorId, operatorName], [23, 'Tesla']);
  });

  it('gives no operator to a station run by the business at its location', async () => {
    const { operatorId, operatorName } = await importStation({ OperatorID: 45 });

    assert.deepEqual([operatorId, operatorName], [null, null]);
  });

  const connectorCases = [
    [
      'reads 43 kW AC as level 2',
      [{ ConnectionTypeID: 1036, PowerKW: 43, LevelID: 3, CurrentTypeID: 20 }],
      [{ type: 'Type 2', kw: 43, level: 'level2' }],
    ],
    [
      'leaves an unstated power and level null',
      [{ ConnectionTypeID: 1 }],
      [{ type: 'J1772', kw: null, level: null }],
    ],
    [
      'discards an implausible power',
      [{ ConnectionTypeID: 2, PowerKW: 50_000 }],
      [{ type: 'CHAdeMO', kw: null, level: 'dcFast' }],
    ],
    [
      'keeps the fastest of equal connectors',
      [50, 350].map(PowerKW => ({ ConnectionTypeID: 32, PowerKW })),
      [{ type: 'CCS', kw: 350, level: 'dcFast' }],
    ],
    ['omits a connector that is out of service', [{ ConnectionTypeID: 32, StatusTypeID: 100 }], []],
    ['omits a household socket', [{ ConnectionTypeID: 28 }], []],
  ];
  for (const [behaviour, Connections, expectedConnectors] of connectorCases) {
    it(behaviour, async () => {
      assert.deepEqual((await importStation({ Connections })).connectors, expectedConnectors);
    });
  }

  it('stores a long name with control characters as 200 characters of text', async () => {
    const AddressInfo = { Title: `A\u0000\n${'b'.repeat(300)}`, Latitude: 45, Longitude: -123 };

    assert.equal((await importStation({ AddressInfo })).name, `A ${'b'.repeat(198)}`);
  });

  const skippedCases = [
    [{ DataProviderID: 15 }, 'data provider has no open licence'],
    [{ DataProviderID: 26 }, 'data provider has no open licence'],
    [{ SubmissionStatusTypeID: 1000 }, 'not published'],
    [{ StatusTypeID: 150 }, 'not in service'],
    [{ UsageTypeID: 2 }, 'not public'],
    [{ AddressInfo: { Latitude: 0, Longitude: 0 } }, 'no valid position'],
    [{ AddressInfo: { Latitude: 145, Longitude: 5 } }, 'no valid position'],
    [{ ID: 1 }, 'repeated ID'],
  ];
  for (const [overrides, reason] of skippedCases) {
    it(`skips ${JSON.stringify(overrides)} as "${reason}"`, async () => {
      const records = [createOcmRecord(), createOcmRecord({ ID: 2, ...overrides })];

      const { totalCount, skippedCounts } = await importContent(JSON.stringify(records));

      assert.deepEqual([totalCount, skippedCounts], [1, { [reason]: 1 }]);
    });
  }
});
