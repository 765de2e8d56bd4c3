import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { VEHICLE_PROFILES } from './household';
import { createRandom } from './random';
import { buildRecord, buildTrip } from './recordBuilders';
import { getPlace } from '../demoRegion/places';

const SEED = 20240613;

/** Returns one 75 kWh vehicle and yesterday's trip: 150 mi on 30 kWh, for 4.50. */
export function createSingleTripRecords({ now = Date.now() } = {}) {
  const random = createRandom(SEED);
  const startAt = set(startOfDay(subDays(now, 1)), { hours: 9 }).getTime();
  const vehicle = buildRecord('vehicles', {
    ...VEHICLE_PROFILES.commuter.fields,
    id: random.createId(),
    batteryKwh: 75,
    isDefault: true,
    createdAt: startAt,
    updatedAt: startAt,
  });
  const trip = buildTrip({
    id: random.createId(),
    vehicle,
    origin: getPlace('home'),
    destination: getPlace('newport'),
    title: 'Coast weekend',
    startAt,
    endAt: addHours(startAt, 3).getTime(),
    startOdometer: 1000,
    endOdometer: 1150,
    startBatteryPct: 80,
    endBatteryPct: 40,
    homeEnergyPrice: 0.15,
  });
  return {
    vehicles: [vehicle],
    trips: [trip],
    chargingStops: [],
    networks: [],
    savedLocations: [],
  };
}
