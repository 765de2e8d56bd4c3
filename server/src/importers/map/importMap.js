import path from 'node:path';
import { hasTowns } from '../../repositories/placeRepository.js';
import { activateBuild, findActiveBuildName } from '../../repositories/routingBuildRepository.js';
import { runImport } from '../importDatabase.js';
import { replaceMapPlaces } from './replaceMapPlaces.js';
import { buildTiles, createBuildName, removeBuildsExcept } from './routingTiles.js';

/** Servers switch to the new build on commit. The previous one stays for their queries in flight. */
async function replaceTiles(client, filePath, tilesDirectory) {
  const previousBuildName = await findActiveBuildName(client);
  const buildName = createBuildName();
  await buildTiles(filePath, path.join(tilesDirectory, buildName));
  await activateBuild(client, buildName);
  await removeBuildsExcept(tilesDirectory, [previousBuildName, buildName]);
}

/** Replaces addresses and streets, and with `tilesDirectory` the routing tiles, in one step. */
export function importMap(pool, { filePath, tilesDirectory }, report) {
  return runImport(pool, ['places'], async client => {
    if (!(await hasTowns(client))) {
      throw new Error('Addresses are named after towns. Run import:reference-data first.');
    }
    const counts = await replaceMapPlaces(client, filePath, report);
    if (tilesDirectory) {
      report.print('Building routing tiles');
      await replaceTiles(client, filePath, tilesDirectory);
    }
    return counts;
  });
}
