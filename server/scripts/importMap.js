import { importMap } from '../src/importers/map/importMap.js';
import { exitWithUsage, runImportCommand } from './runImportCommand.js';

const filePaths = process.argv.slice(2);
if (filePaths.length !== 1) {
  exitWithUsage('import:map -- FILE.osm.pbf');
}

await runImportCommand(async ({ pool, report, environment }) => {
  const tilesDirectory = environment.ROUTING_TILES_DIRECTORY;
  const counts = await importMap(pool, { filePath: filePaths[0], tilesDirectory }, report);
  const tilesSummary = tilesDirectory
    ? `Routing tiles are in ${tilesDirectory}.`
    : 'No routing tiles are built, because ROUTING_TILES_DIRECTORY is not set.';
  return `Imported ${counts.addressCount} addresses and ${counts.streetCount} streets. ${tilesSummary}`;
});
