import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { getDemoFilePath } from '../../dev/demoFiles.js';
import {
  createSilentReport,
  FIXTURE_MAP_PATH,
  importFixtureMap,
  insertTowns,
} from '../helpers/mapData.js';
import { useTemporaryDirectory } from '../helpers/temporaryDirectory.js';
import { useTestServer } from '../helpers/testServer.js';

const FIXTURE_ROUTE = { origin: { lat: 47.14, lng: 9.52 }, destination: { lat: 47.16, lng: 9.52 } };

describe('importMap', () => {
  const tilesDirectory = useTemporaryDirectory();
  const inputDirectory = useTemporaryDirectory();
  const server = useTestServer({ routingTilesDirectory: tilesDirectory });

  before(async () => {
    await insertTowns(server.pool);
    await importFixtureMap(server.pool, { tilesDirectory });
  });

  async function assertFixtureIsServed() {
    await server.api.post('/route').send(FIXTURE_ROUTE).expect(200);
    await server.api
      .get('/geocode/reverse?lat=47.141&lng=9.52')
      .expect(200, { address: 'Hauptstraße 7, Bergdorf' });
  }

  it('reports the addresses that it imports and skips', async () => {
    const report = createSilentReport();

    const { addressCount } = await importFixtureMap(server.pool, {}, report);

    assert.deepEqual(
      [addressCount, report.skippedCounts],
      [6, { 'house number without a street': 1 }],
    );
  });

  it('stores the same rows when repeated', async () => {
    const sql = 'SELECT places::text FROM places ORDER BY 1';
    const { rows: expectedRows } = await server.pool.query(sql);

    await importFixtureMap(server.pool);

    assert.deepEqual((await server.pool.query(sql)).rows, expectedRows);
  });

  const invalidFiles = [
    ['a truncated file', pbf => pbf.subarray(0, -20), /bad\.osm\.pbf .*truncated/],
    ['a corrupt file', pbf => pbf.fill(0, pbf.length - 60), /Cannot read .*bad\.osm\.pbf/],
    ['an empty file', () => '', /bad\.osm\.pbf/],
    ['an XML file', () => '<?xml version="1.0"?><osm/>', /OSMHeader block is missing/],
  ];
  for (const [description, getContent, expectedError] of invalidFiles) {
    it(`rejects ${description} and keeps serving the old map`, async () => {
      const filePath = path.join(inputDirectory, 'bad.osm.pbf');
      await writeFile(filePath, getContent(await readFile(FIXTURE_MAP_PATH)));

      await assert.rejects(
        importFixtureMap(server.pool, { filePath, tilesDirectory }),
        expectedError,
      );

      await assertFixtureIsServed();
    });
  }

  it('keeps the old addresses when the tiles cannot be built', async () => {
    const options = { filePath: getDemoFilePath('map.osm.pbf'), tilesDirectory: FIXTURE_MAP_PATH };

    await assert.rejects(importFixtureMap(server.pool, options), { code: 'ENOTDIR' });

    await assertFixtureIsServed();
  });

  it('switches a running server to the new tiles', async context => {
    context.after(() => importFixtureMap(server.pool, { tilesDirectory }));
    await assertFixtureIsServed();

    await importFixtureMap(server.pool, {
      filePath: getDemoFilePath('map.osm.pbf'),
      tilesDirectory,
    });

    await server.api.post('/route').send(FIXTURE_ROUTE).expect(422);
  });

  it('keeps only the active build and the previous one', async () => {
    await importFixtureMap(server.pool, { tilesDirectory });
    await importFixtureMap(server.pool, { tilesDirectory });

    assert.equal((await readdir(tilesDirectory)).length, 2);
  });
});

describe('importMap without towns', () => {
  const server = useTestServer();

  it('names the command to run first', async () => {
    await assert.rejects(importFixtureMap(server.pool), /import:reference-data/);
  });
});
