import { existsSync } from 'node:fs';
import path from 'node:path';
import { createPool } from '../src/config/database.js';
import { createImportReport } from '../src/importers/importReport.js';
import { importMap } from '../src/importers/map/importMap.js';
import { isRoutingSupported } from '../src/importers/map/routingTiles.js';
import { importReferenceData } from '../src/importers/referenceData/importReferenceData.js';
import { loadTowns } from '../src/importers/referenceData/towns.js';
import { replaceStations } from '../src/importers/stations/replaceStations.js';
import { hasTowns } from '../src/repositories/placeRepository.js';
import { findActiveBuildName } from '../src/repositories/routingBuildRepository.js';
import { getDemoFilePath, readDemoRecords } from './demoFiles.js';

const MIN_CITY_POPULATION = 100_000;

// Indexing every town in the world would take most of the first start.
function isDemoTown({ country, adminCode, population }) {
  return (country === 'US' && adminCode === 'OR') || population >= MIN_CITY_POPULATION;
}

async function hasRows(pool, sql) {
  return (await pool.query(`${sql} LIMIT 1`)).rowCount > 0;
}

// The database outlives a checkout, so it can name a build whose tiles are gone.
async function hasMap(pool, tilesDirectory) {
  if (!tilesDirectory) {
    return hasRows(pool, "SELECT FROM places WHERE kind = 'street'");
  }
  const buildName = await findActiveBuildName(pool);
  return Boolean(buildName) && existsSync(path.join(tilesDirectory, buildName));
}

async function loadMissingData(pool, routingTilesDirectory, print) {
  const report = createImportReport(() => {});
  if (!(await hasTowns(pool))) {
    print('Loading towns and VIN patterns. Later starts skip this.');
    await importReferenceData(pool, report, loadTowns().filter(isDemoTown));
  }
  if (!(await hasRows(pool, 'SELECT FROM stations'))) {
    print('Loading the demo stations.');
    const stations = readDemoRecords('stations').map(station => ({ ...station, source: 'demo' }));
    await replaceStations(pool, stations, report);
  }
  const tilesDirectory = isRoutingSupported() ? routingTilesDirectory : undefined;
  if (!(await hasMap(pool, tilesDirectory))) {
    print('Loading the demo map.');
    await importMap(pool, { filePath: getDemoFilePath('map.osm.pbf'), tilesDirectory }, report);
  }
}

/** Loads whichever of the reference data, the demo stations and the demo map the database lacks. */
export async function loadDemoData(databaseUrl, { logger, routingTilesDirectory, onProgress }) {
  // The server's own pool has statement timeouts that an import can exceed.
  const pool = createPool(databaseUrl, logger);
  try {
    await loadMissingData(pool, routingTilesDirectory, message => onProgress?.(message));
  } finally {
    await pool.end();
  }
}
