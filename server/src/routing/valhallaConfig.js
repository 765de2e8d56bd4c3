import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEFAULT_CONFIG_URL = new URL('../../data/valhallaConfig.json', import.meta.url);

// With Valhalla's default of 35 km, a position far outside the map snaps onto it without an error.
const MAX_DISTANCE_TO_ROAD_METERS = 2000;
// Valhalla checks its distance limit first, which would hide that a position is outside the map.
const HALF_EARTH_CIRCUMFERENCE_METERS = 20_100_000;

export function createValhallaConfig(buildDirectory) {
  const config = JSON.parse(readFileSync(DEFAULT_CONFIG_URL));
  config.mjolnir.tile_dir = path.resolve(buildDirectory);
  config.mjolnir.admin = path.resolve(buildDirectory, 'admins.sqlite');
  config.loki.service_defaults.search_cutoff = MAX_DISTANCE_TO_ROAD_METERS;
  config.service_limits.auto.max_distance = HALF_EARTH_CIRCUMFERENCE_METERS;
  return config;
}
