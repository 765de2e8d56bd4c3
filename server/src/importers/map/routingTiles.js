import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { createValhallaConfig } from '../../routing/valhallaConfig.js';

const BUILD_NAME_PATTERN = /^build-\d+$/;

export function createBuildName() {
  return `build-${Date.now()}`;
}

/** The package's `valhalla` command exits with 0 when a program crashes, so they run directly. */
function getProgramPath(program) {
  const packageEntry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return path.join(path.dirname(packageEntry), process.platform, process.arch, program);
}

export function isRoutingSupported() {
  return existsSync(getProgramPath('valhalla_build_tiles'));
}

async function runProgram(program, config, filePath) {
  const child = spawn(
    getProgramPath(program),
    ['--inline-config', JSON.stringify(config), filePath],
    {
      cwd: config.mjolnir.tile_dir,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`${program} failed on ${filePath} with ${signal ?? `exit code ${exitCode}`}`);
  }
}

export async function buildTiles(filePath, buildDirectory) {
  if (!isRoutingSupported()) {
    throw new Error(
      `Valhalla has no binaries for ${process.platform} on ${process.arch}. ` +
        'Unset ROUTING_TILES_DIRECTORY to import addresses only.',
    );
  }
  await mkdir(buildDirectory, { recursive: true });
  const config = createValhallaConfig(buildDirectory);
  config.mjolnir.concurrency = availableParallelism();
  try {
    await runProgram('valhalla_build_admins', config, path.resolve(filePath));
    await runProgram('valhalla_build_tiles', config, path.resolve(filePath));
  } catch (error) {
    await rm(buildDirectory, { recursive: true });
    throw error;
  }
}

export async function removeBuildsExcept(tilesDirectory, keptBuildNames) {
  const names = await readdir(tilesDirectory);
  for (const name of names) {
    if (BUILD_NAME_PATTERN.test(name) && !keptBuildNames.includes(name)) {
      await rm(path.join(tilesDirectory, name), { recursive: true });
    }
  }
}
