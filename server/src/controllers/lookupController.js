import { findAddress, searchPlaces } from '../services/geocodeService.js';
import { createRoutePlanner } from '../services/routeService.js';
import { findNearbyStations } from '../services/stationService.js';
import { decodeVin } from '../services/vinService.js';
import { ApiError } from '../utils/ApiError.js';

function getOptionalPosition({ lat, lng }) {
  if ((lat === undefined) !== (lng === undefined)) {
    throw new ApiError(400, 'invalid_request', 'lat and lng must be given together.');
  }
  return lat === undefined ? null : { lat, lng };
}

export function createLookupController({ pool, routingEngine }) {
  const planRoute = createRoutePlanner(pool, routingEngine);
  return {
    async listStations(request, response) {
      const { lat, lng, radiusKm, connector, minKw } = request.query;
      response.json(
        await findNearbyStations(pool, { center: { lat, lng }, radiusKm, connector, minKw }),
      );
    },

    async getAddress(request, response) {
      const { lat, lng } = request.query;
      response.json({ address: await findAddress(pool, { lat, lng }) });
    },

    async listPlaces(request, response) {
      response.json(await searchPlaces(pool, request.query.q, getOptionalPosition(request.query)));
    },

    async getVehicleModel(request, response) {
      response.json(await decodeVin(pool, request.params.vin.toUpperCase()));
    },

    async createRoute(request, response) {
      const { origin, destination } = request.body;
      response.json(await planRoute(origin, destination));
    },
  };
}
