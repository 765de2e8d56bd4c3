import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { holdLocks, waitForBlockedQueries } from '../helpers/locks.js';
import { getIds } from '../helpers/mapData.js';
import { spawnScript } from '../helpers/processes.js';
import {
  createAfdcCsv,
  createOcmRecord,
  REFERENCE_DATA,
  useStationImport,
} from '../helpers/stationFiles.js';

const OCM_ARRAY = JSON.stringify([createOcmRecord({ ID: 1 }), createOcmRecord({ ID: 2 })]);
const OCM_FILES = { 'referencedata.json': REFERENCE_DATA, 'poi.json': OCM_ARRAY };
const OLD_AFDC_FILES = { 'old.csv': createAfdcCsv({ ID: '7' }) };
const NEW_AFDC_CSV = createAfdcCsv({ ID: '8' }, { ID: '9' });

describe('importStations', () => {
  const { server, writeFiles, importPaths, importFiles, listStations } = useStationImport();

  it('gives the same count when repeated', async () => {
    await importFiles({ ...OCM_FILES, ...OLD_AFDC_FILES });

    const { totalCount } = await importFiles({ ...OCM_FILES, ...OLD_AFDC_FILES });

    assert.equal(totalCount, 3);
  });

  it('replaces only the source that the files contain', async () => {
    await importFiles({ ...OCM_FILES, ...OLD_AFDC_FILES });

    await importFiles({ 'new.csv': NEW_AFDC_CSV });

    assert.deepEqual(getIds(await listStations()), ['afdc_8', 'afdc_9', 'ocm_1', 'ocm_2']);
  });

  it("drops Open Charge Map's copy of an AFDC station", async () => {
    const copy = createOcmRecord({ DataProviderID: 2, DataProvidersReference: '7' });
    await importFiles({ ...OCM_FILES, 'poi.json': JSON.stringify([copy]) });

    await importFiles(OLD_AFDC_FILES);

    assert.deepEqual(getIds(await listStations()), ['afdc_7']);
  });

  const invalidCases = [
    [
      'a truncated array',
      { ...OCM_FILES, 'poi.json': OCM_ARRAY.slice(0, -1) },
      /Cannot read .*poi\.json as JSON/,
    ],
    [
      'a truncated last line',
      { ...OCM_FILES, 'poi.json': `${JSON.stringify(createOcmRecord())}\n{"ID":` },
      /Cannot read .*poi\.json as JSON/,
    ],
    [
      'a web page',
      { ...OCM_FILES, 'poi.json': '<html></html>' },
      /Cannot read .*poi\.json as JSON/,
    ],
    [
      'unrelated JSON',
      { ...OCM_FILES, 'poi.json': '{"name": "x"}' },
      /poi\.json holds no usable station/,
    ],
    ['records without reference data', { 'poi.json': OCM_ARRAY }, /referencedata\.json/],
    ['reference data alone', { 'referencedata.json': REFERENCE_DATA }, /no station file/],
    [
      'a truncated CSV file',
      { 'new.csv': NEW_AFDC_CSV.slice(0, -30) },
      /Cannot read .*new\.csv as AFDC CSV/,
    ],
    [
      'a CSV file with other columns',
      { 'new.csv': 'ID,Name\n1,x\n' },
      /missing columns Fuel Type Code/,
    ],
    [
      'a CSV file that is not UTF-8',
      { 'new.csv': Buffer.from(NEW_AFDC_CSV, 'latin1') },
      /new\.csv .*utf-8/,
    ],
    [
      'an empty file after a valid one',
      { 'new.csv': NEW_AFDC_CSV, 'empty.csv': '' },
      /empty\.csv holds no usable station/,
    ],
  ];
  for (const [description, files, expectedError] of invalidCases) {
    it(`rejects ${description} and keeps serving the old stations`, async () => {
      await importFiles(OLD_AFDC_FILES);

      await assert.rejects(importFiles(files), expectedError);

      assert.deepEqual(getIds(await listStations()), ['afdc_7']);
    });
  }

  /** Starts an import that blocks after it has deleted the old rows. Returns a function that finishes it. */
  async function startBlockedImport(context) {
    await importFiles(OLD_AFDC_FILES);
    const releaseLocks = await holdLocks(
      context,
      server,
      `INSERT INTO stations (id, source, name, location, connectors, max_kw, max_kw_by_connector, attribution)
       VALUES ('afdc_9', 'test', '', '(0,0)', '[]', 0, '{}', '')`,
    );
    const completion = importFiles({ 'new.csv': NEW_AFDC_CSV });
    await waitForBlockedQueries(server, 1);
    return () => Promise.all([releaseLocks(), completion]);
  }

  it('serves the old stations while an import runs', async context => {
    const finishImport = await startBlockedImport(context);

    const stations = await listStations();

    await finishImport();
    assert.deepEqual(getIds(stations), ['afdc_7']);
  });

  it('refuses a second import while one runs', async context => {
    const finishImport = await startBlockedImport(context);

    await assert.rejects(importFiles(OCM_FILES), /Another import is running/);

    await finishImport();
  });

  it('names a file that does not exist', async () => {
    await assert.rejects(importPaths(['missing.csv']), /Cannot read missing\.csv/);
  });

  async function runCommand(csv) {
    const filePaths = await writeFiles({ 'new.csv': csv });
    const environment = { DATABASE_URL: server.databaseUrl };
    return spawnScript('scripts/importStations.js', environment, filePaths).completion;
  }

  it('prints what the command imports and skips', async () => {
    const { exitCode, output } = await runCommand(createAfdcCsv({}, { 'Status Code': 'T' }));

    assert.equal(exitCode, 0);
    assert.match(output, /Imported 1 stations .*\nSkipped 1: not in service\n$/);
  });

  it('exits the command with 1 and the reason on failure', async () => {
    const { exitCode, output } = await runCommand('a,b\n1,2\n');

    assert.equal(exitCode, 1);
    assert.match(output, /Import failed: Cannot read .*missing columns/);
  });
});
