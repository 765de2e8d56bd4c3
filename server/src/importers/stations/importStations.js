import { isValidPosition } from '../../utils/geo.js';
import { readAfdcStations } from './afdc.js';
import { readOpenChargeMapStations } from './openChargeMap.js';
import { findReferenceData } from './openChargeMapFiles.js';
import { replaceStations } from './replaceStations.js';

function isCsvFile(inputPath) {
  return inputPath.toLowerCase().endsWith('.csv');
}

async function readReferenceData(openChargeMapPaths) {
  for (const inputPath of openChargeMapPaths) {
    const referenceData = await findReferenceData(inputPath);
    if (referenceData) {
      return referenceData;
    }
  }
  throw new Error(
    `Open Charge Map's reference data is required to import ${openChargeMapPaths[0]}. ` +
      'Add referencedata.json to the arguments.',
  );
}

async function* readStations(inputPaths, referenceData, report) {
  for (const inputPath of inputPaths) {
    report.print(`Reading ${inputPath}`);
    const stations = isCsvFile(inputPath)
      ? readAfdcStations(inputPath, report)
      : readOpenChargeMapStations(inputPath, referenceData, report);
    let stationCount = 0;
    for await (const station of stations) {
      // Both sources use 0, 0 for an unknown position.
      if (isValidPosition(station) && (station.lat !== 0 || station.lng !== 0)) {
        stationCount++;
        yield station;
      } else {
        report.recordSkip('no valid position');
      }
    }
    if (stationCount === 0) {
      throw new Error(`${inputPath} holds no usable station.`);
    }
  }
}

/** Imports AFDC CSV files, and Open Charge Map files or directories with their reference data. */
export async function importStations(pool, inputPaths, report) {
  const openChargeMapPaths = inputPaths.filter(inputPath => !isCsvFile(inputPath));
  const referenceData =
    openChargeMapPaths.length > 0 ? await readReferenceData(openChargeMapPaths) : null;
  const stationPaths = inputPaths.filter(inputPath => inputPath !== referenceData?.filePath);
  if (stationPaths.length === 0) {
    throw new Error('The arguments name no station file.');
  }
  return replaceStations(pool, readStations(stationPaths, referenceData, report), report);
}
