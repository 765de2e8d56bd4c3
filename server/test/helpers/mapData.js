import { fileURLToPath } from 'node:url';
import { insertRows } from '../../src/importers/importDatabase.js';
import { createImportReport } from '../../src/importers/importReport.js';
import { importMap } from '../../src/importers/map/importMap.js';
import { toTownRow } from '../../src/importers/referenceData/towns.js';
import { replaceStations } from '../../src/importers/stations/replaceStations.js';

// After editing map.osm, run `osmium cat map.osm --overwrite --output map.osm.pbf`.
export const FIXTURE_MAP_PATH = fileURLToPath(new URL('../fixtures/map.osm.pbf', import.meta.url));

const TOWNS = [
  ['Millbrook', 'US', 'OR', 20_000, 45.02, -123.0],
  ['Smallford', 'US', 'OR', 1_000, 45.02, -122.9],
  ['Bergdorf', 'LI', '', 5_000, 47.14, 9.52],
  ['London', 'GB', 'ENG', 7_500_000, 51.51, -0.13],
  ['London', 'US', 'OH', 10_000, 39.89, -83.45],
  ['Street', 'GB', 'ENG', 12_000, 51.12, -2.74],
  ['Zürich', 'CH', '', 340_000, 47.37, 8.55],
];

export function createSilentReport() {
  return createImportReport(() => {});
}

export function insertTowns(pool) {
  const rows = TOWNS.map(([name, country, adminCode, population, lat, lng]) =>
    toTownRow({ name, country, adminCode, population, loc: { coordinates: [lng, lat] } }),
  );
  return insertRows(pool, 'places', rows, createSilentReport());
}

export function importFixtureMap(pool, options, report = createSilentReport()) {
  return importMap(pool, { filePath: FIXTURE_MAP_PATH, ...options }, report);
}

/** Replaces the test stations. Each of `stations` needs only `id`, `lat` and `lng`. */
export function storeStations(pool, stations) {
  const defaults = {
    source: 'test',
    name: 'Depot',
    connectors: [{ type: 'J1772', kw: 7, level: 'level2' }],
    attribution: 'Test data',
  };
  const completeStations = stations.map(station => ({ ...defaults, ...station }));
  return replaceStations(pool, completeStations, createSilentReport());
}

export function getIds(stations) {
  return stations.map(({ id }) => id);
}
