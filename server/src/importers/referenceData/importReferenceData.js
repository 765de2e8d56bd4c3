import { fileURLToPath } from 'node:url';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';
import { insertRows, runImport } from '../importDatabase.js';
import { readFile } from '../readFile.js';
import { loadTowns, toTownRows } from './towns.js';

const VIN_PATTERNS_PATH = fileURLToPath(
  new URL('../../../data/vinPatterns.csv.gz', import.meta.url),
);

async function* readVinPatterns() {
  const transforms = [createGunzip(), parse({ columns: true })];
  for await (const record of readFile(VIN_PATTERNS_PATH, 'gzipped CSV', transforms)) {
    yield { ...record, last_year: record.last_year || null };
  }
}

export function importReferenceData(pool, report, towns = loadTowns()) {
  return runImport(pool, ['places', 'vin_patterns'], async client => {
    report.print('Replacing towns');
    await client.query("DELETE FROM places WHERE kind IN ('town', 'district')");
    const townCount = await insertRows(client, 'places', toTownRows(towns, report), report);

    report.print('Replacing VIN patterns');
    await client.query('DELETE FROM vin_patterns');
    const vinPatternCount = await insertRows(client, 'vin_patterns', readVinPatterns(), report);
    return { townCount, vinPatternCount };
  });
}
