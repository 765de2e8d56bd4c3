import { access } from 'node:fs/promises';
import path from 'node:path';
import polyline from '@mapbox/polyline';
import { findActiveBuildName } from '../repositories/routingBuildRepository.js';
import { ApiError } from '../utils/ApiError.js';
import { createValhallaConfig } from './valhallaConfig.js';

const SHAPE_PRECISION = 6;
const NO_ROAD_NEARBY_CODE = 171;
// "Locations are in unconnected regions" and "No path could be found".
const NO_PATH_CODES = [170, 442];

export function createUnavailableError(message, options) {
  return new ApiError(503, 'routing_unavailable', message, options);
}

function toApiError(error) {
  if (error.code === NO_ROAD_NEARBY_CODE) {
    return new ApiError(
      422,
      'outside_region',
      'origin or destination is outside the imported map.',
    );
  }
  if (NO_PATH_CODES.includes(error.code)) {
    return new ApiError(422, 'no_route', 'No road connects origin and destination.');
  }
  return error;
}

async function createActor(buildDirectory) {
  try {
    await access(buildDirectory);
    // The package throws on load where it has no binaries, which must not stop the server.
    const { Actor } = await import('@valhallajs/valhallajs');
    return new Actor(createValhallaConfig(buildDirectory));
  } catch (error) {
    throw createUnavailableError('Valhalla or its tiles cannot be loaded.', { cause: error });
  }
}

async function queryRoute(actor, positions) {
  try {
    const { trip } = await actor.route({
      locations: positions.map(({ lat, lng }) => ({ lat, lon: lng })),
      costing: 'auto',
      directions_type: 'none',
    });
    return {
      distanceKm: trip.summary.length,
      durationSeconds: trip.summary.time,
      path: polyline
        .decode(trip.legs[0].shape, SHAPE_PRECISION)
        .map(([lat, lng]) => ({ lat, lng })),
    };
  } catch (error) {
    throw toApiError(error);
  }
}

/** Routes on the build that the database names, so an import takes effect without a restart. */
export function createRoutingEngine(pool, tilesDirectory) {
  let loadedBuild = null;

  async function getActor() {
    if (!tilesDirectory) {
      throw createUnavailableError('ROUTING_TILES_DIRECTORY is not set.');
    }
    const name = await findActiveBuildName(pool);
    if (!name) {
      throw createUnavailableError('No routing tiles are imported.');
    }
    if (loadedBuild?.name !== name) {
      loadedBuild = { name, actor: await createActor(path.join(tilesDirectory, name)) };
    }
    return loadedBuild.actor;
  }

  return {
    /** Returns `{distanceKm, durationSeconds, path}`. */
    async findRoute(origin, destination) {
      return queryRoute(await getActor(), [origin, destination]);
    },
  };
}
