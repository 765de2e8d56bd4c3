import { Router } from 'express';
import { createLookupController } from '../controllers/lookupController.js';

export function createLookupRoutes({ pool, routingEngine, limitRate }) {
  const controller = createLookupController({ pool, routingEngine });
  const limitLookups = limitRate('lookupsPerClient');
  return Router()
    .get('/stations', limitLookups, controller.listStations)
    .get('/geocode/reverse', limitLookups, controller.getAddress)
    .get('/geocode/search', limitLookups, controller.listPlaces)
    .get('/vin/:vin', limitLookups, controller.getVehicleModel)
    .post('/route', limitRate('routesPerClient'), controller.createRoute);
}
