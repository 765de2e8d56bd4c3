import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach } from 'node:test';
import { importStations } from '../../src/importers/stations/importStations.js';
import { createSilentReport } from './mapData.js';
import { useTemporaryDirectory } from './temporaryDirectory.js';
import { useTestServer } from './testServer.js';

export const REFERENCE_DATA = JSON.stringify({
  DataProviders: [
    { ID: 1, Title: 'Contributors', IsOpenDataLicensed: true, License: 'CC BY 4.0' },
    { ID: 2, Title: 'afdc.energy.gov', IsOpenDataLicensed: true, License: 'Free for any use' },
    { ID: 15, Title: 'Closed', IsOpenDataLicensed: false },
    { ID: 26, Title: 'Limited', IsOpenDataLicensed: true, License: 'Attribution-NonCommercial' },
  ],
  Operators: [
    { ID: 45, Title: '(Business Owner at Location)' },
    { ID: 9000, Title: 'Village Power' },
  ],
});

export function createOcmRecord(overrides) {
  return {
    ID: 1,
    DataProviderID: 1,
    SubmissionStatusTypeID: 200,
    AddressInfo: {
      Title: 'Depot',
      AddressLine1: '1 Dock Road',
      Town: 'Millbrook',
      Latitude: 45,
      Longitude: -123,
    },
    ...overrides,
  };
}

const AFDC_RECORD = {
  'Fuel Type Code': 'ELEC',
  'Station Name': 'Café, North Lot',
  'Street Address': '2 Dock Road',
  City: 'Millbrook',
  State: 'OR',
  'Status Code': 'E',
  'EV Level1 EVSE Num': '',
  'EV Level2 EVSE Num': '2',
  'EV DC Fast Count': '',
  'EV Network': 'Non-Networked',
  Latitude: '45',
  Longitude: '-123',
  ID: '7',
  'EV Connector Types': 'J1772',
  'Access Code': 'public',
};

/** A header, and one row for each object of overridden columns. */
export function createAfdcCsv(...overrides) {
  const rows = overrides.map(override => Object.values({ ...AFDC_RECORD, ...override }));
  return [Object.keys(AFDC_RECORD), ...rows].map(row => `"${row.join('","')}"\n`).join('');
}

/** Gives each test of the enclosing suite an empty stations table, and functions to fill and read it. */
export function useStationImport() {
  const server = useTestServer();
  const directory = useTemporaryDirectory();
  beforeEach(() => server.pool.query('DELETE FROM stations'));

  /** `files` maps relative paths to contents. Returns the absolute paths. */
  function writeFiles(files) {
    return Promise.all(
      Object.entries(files).map(async ([name, content]) => {
        const filePath = path.join(directory, name);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
        return filePath;
      }),
    );
  }

  async function importPaths(inputPaths) {
    const report = createSilentReport();
    const counts = await importStations(server.pool, inputPaths, report);
    return { ...counts, skippedCounts: report.skippedCounts };
  }

  return {
    server,
    writeFiles,
    importPaths,
    importFiles: async files => importPaths(await writeFiles(files)),
    listStations: async () => (await server.api.get('/stations?lat=45&lng=-123').expect(200)).body,
  };
}
