import { createPool } from '../src/config/database.js';
import { readScriptEnvironment } from '../src/config/environment.js';
import { createLogger } from '../src/config/logger.js';
import { createImportReport } from '../src/importers/importReport.js';

export function exitWithUsage(usage) {
  console.error(`Usage: npm run ${usage}`);
  process.exit(1);
}

/** Runs `importData({pool, report, environment})`, and prints its summary or its error. */
export async function runImportCommand(importData) {
  const environment = readScriptEnvironment();
  const pool = createPool(environment.DATABASE_URL, createLogger(environment.LOG_LEVEL));
  const report = createImportReport(console.log);
  try {
    console.log(await importData({ pool, report, environment }));
  } catch (error) {
    console.error(`Import failed: ${error.message || error.code}`);
    process.exitCode = 1;
  } finally {
    for (const [reason, count] of Object.entries(report.skippedCounts)) {
      console.log(`Skipped ${count}: ${reason}`);
    }
    await pool.end();
  }
}
