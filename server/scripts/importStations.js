import { importStations } from '../src/importers/stations/importStations.js';
import { exitWithUsage, runImportCommand } from './runImportCommand.js';

const inputPaths = process.argv.slice(2);
if (inputPaths.length === 0) {
  exitWithUsage('import:stations -- FILE_OR_DIRECTORY…');
}

await runImportCommand(async ({ pool, report }) => {
  const { importedCount, replacedCount, totalCount } = await importStations(
    pool,
    inputPaths,
    report,
  );
  return `Imported ${importedCount} stations in place of ${replacedCount}. The database holds ${totalCount}.`;
});
