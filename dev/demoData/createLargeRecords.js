import { millisecondsInHour, millisecondsInMinute, secondsInMonth } from 'date-fns/constants';

import { createChargingSites, VEHICLE_PROFILES } from './household';
import { CLIENT_VISITS, COMMUTE, DAY_TRIPS, ROAD_TRIPS } from './outings';
import { createRandom } from './random';
import {
  buildRecord,
  buildStop,
  buildTrip,
  getSavedLocationFields,
  getSeasonalEfficiencyFactor,
  getStationFields,
  HOME_ENERGY_PRICE,
  roundTo,
} from './recordBuilders';
import { TRIP_PURPOSES } from '../../src/domain/recordFields';
import { PLACES, STATIONS } from '../demoRegion/places';

const SEED = 20240612;
const VEHICLE_COUNT = 50;
const TRIPS_PER_MONTH = 1000;
const TRIP_INTERVAL_MS = (secondsInMonth * 1000) / TRIPS_PER_MONTH;
// Longer than a trip and the charge that follows it.
const MAX_BOOKING_MS = 8 * millisecondsInHour;
const POSITION_SPREAD_DEGREES = 0.03;
const TITLES = [COMMUTE, ...CLIENT_VISITS, ...DAY_TRIPS, ...ROAD_TRIPS].map(({ title }) => title);
const STATION_FIELDS = STATIONS.map(getStationFields);

function createFleet(random, createdAt) {
  const profiles = Object.values(VEHICLE_PROFILES);
  return Array.from({ length: VEHICLE_COUNT }, (_, index) => {
    const { fields, initialOdometer, milesPerKwh } = profiles[index % profiles.length];
    return {
      vehicle: buildRecord('vehicles', {
        ...fields,
        id: random.createId(),
        name: `${fields.model} #${String(index + 1).padStart(2, '0')}`,
        vin: null,
        isDefault: index === 0,
        createdAt,
        updatedAt: createdAt,
      }),
      odometer: initialOdometer,
      milesPerKwh: milesPerKwh * random.getNumber(0.85, 1.1),
      availableAt: createdAt,
    };
  });
}

function pickPlace(random) {
  const { address, lat, lng } = random.pickItem(PLACES);
  const getOffset = () => random.getNumber(-POSITION_SPREAD_DEGREES, POSITION_SPREAD_DEGREES);
  return { address, lat: roundTo(lat + getOffset(), 5), lng: roundTo(lng + getOffset(), 5) };
}

/** `chargedPct` is the part of the trip's energy that comes from a stop on the way. */
function createTrip(random, { vehicle, odometer, milesPerKwh }, { startAt, chargedPct }) {
  const startBatteryPct = random.getInteger(60, 95);
  const endBatteryPct = startBatteryPct - random.getInteger(2, 35);
  const kwh = ((startBatteryPct - endBatteryPct + chargedPct) / 100) * vehicle.batteryKwh;
  const efficiency =
    milesPerKwh * getSeasonalEfficiencyFactor(startAt) * random.getNumber(0.88, 1.12);
  const miles = Math.round(kwh * efficiency);
  return buildTrip({
    id: random.createId(),
    vehicle,
    origin: pickPlace(random),
    destination: pickPlace(random),
    title: random.getBoolean(0.7) ? random.pickItem(TITLES) : null,
    purpose: random.pickItem(TRIP_PURPOSES),
    startAt,
    endAt: startAt + Math.round(10 + chargedPct + miles) * millisecondsInMinute,
    startOdometer: odometer,
    endOdometer: odometer + miles,
    startBatteryPct,
    endBatteryPct,
  });
}

function createStop(random, vehicle, { startPct, chargedPct, pricePerKwh, minutes, ...values }) {
  const kwh = roundTo((chargedPct / 100) * vehicle.batteryKwh * random.getNumber(1.02, 1.08), 1);
  return buildStop({
    id: random.createId(),
    vehicle,
    endAt: values.startAt + minutes * millisecondsInMinute,
    kwh,
    cost: roundTo(kwh * pricePerKwh, 2),
    startPct,
    endPct: startPct + chargedPct,
    ...values,
  });
}

function createStopOnTrip(random, vehicle, trip, chargedPct) {
  return createStop(random, vehicle, {
    ...random.pickItem(STATION_FIELDS),
    tripId: trip.id,
    startAt: trip.startAt + Math.round((trip.endAt - trip.startAt) / 3),
    minutes: random.getInteger(15, chargedPct),
    odometer: Math.round((trip.startOdometer + trip.endOdometer) / 2),
    startPct: random.getInteger(15, 50),
    chargedPct,
    pricePerKwh: random.getBoolean(0.05) ? 0 : random.getNumber(0.3, 0.65),
  });
}

function createStopAfterTrip(random, vehicle, trip, savedLocation) {
  const chargedPct = Math.min(random.getInteger(10, 45), 100 - trip.endBatteryPct);
  return createStop(random, vehicle, {
    ...getSavedLocationFields(savedLocation),
    startAt: trip.endAt + 5 * millisecondsInMinute,
    minutes: chargedPct * 4,
    odometer: trip.endOdometer,
    startPct: trip.endBatteryPct,
    chargedPct,
    pricePerKwh: HOME_ENERGY_PRICE,
  });
}

/** Returns 50 vehicles, 1,000 trips a month until `now`, and half as many stops as trips. */
export function createLargeRecords({ tripCount, now = Date.now() }) {
  const random = createRandom(SEED);
  const getStartAt = index =>
    Math.round(now - MAX_BOOKING_MS - (tripCount - 1 - index) * TRIP_INTERVAL_MS);
  const createdAt = getStartAt(0);
  const sites = createChargingSites(random, createdAt);
  const fleet = createFleet(random, createdAt);
  const trips = [];
  const chargingStops = [];

  for (let index = 0; index < tripCount; index++) {
    const startAt = getStartAt(index);
    const car = random.pickItem(fleet.filter(({ availableAt }) => availableAt <= startAt));
    const hasStop = index % 2 === 1;
    const chargedPct = hasStop && random.getBoolean(0.5) ? random.getInteger(20, 48) : 0;
    const trip = createTrip(random, car, { startAt, chargedPct });
    trips.push(trip);
    if (chargedPct > 0) {
      chargingStops.push(createStopOnTrip(random, car.vehicle, trip, chargedPct));
    } else if (hasStop) {
      chargingStops.push(createStopAfterTrip(random, car.vehicle, trip, sites.home));
    }
    car.odometer = trip.endOdometer;
    car.availableAt = startAt + MAX_BOOKING_MS;
  }

  return {
    vehicles: fleet.map(car => car.vehicle),
    trips,
    chargingStops,
    networks: [sites.customNetwork],
    savedLocations: [sites.home, sites.work],
  };
}
