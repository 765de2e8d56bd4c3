import { daysInYear, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createFastCharger, simulateCharge } from './chargers';
import {
  buildRecord,
  buildStop,
  buildTrip,
  getSeasonalEfficiencyFactor,
  roundTo,
} from './recordBuilders';
import { KM_PER_MILE } from '../../src/domain/units';
import { findRoute } from '../demoRegion/findRoute';
import { getPlace } from '../demoRegion/places';

const CAPACITY_LOSS_PER_YEAR = 0.022;
const MIN_PCT_AT_CHARGER = 9;
const MIN_PCT_AT_DESTINATION = 20;
const MIN_MILES_AFTER_CHARGER = 20;
const MIN_FAST_CHARGER_KW = 50;
const HIGHWAY_TRIP_MILES = 40;
// The demo roads are drawn with fewer bends than real ones have.
const ROAD_MILES_PER_KM = 1.08 / KM_PER_MILE;

const routeCache = new Map();

function getRoute(origin, destination) {
  const key = `${origin.key},${destination.key}`;
  if (!routeCache.has(key)) {
    routeCache.set(key, findRoute(origin, destination));
  }
  return routeCache.get(key);
}

/** Keeps one vehicle's time, place, odometer and battery level, so that its records connect. */
export function createVehicleSimulator({ profile, isDefault, random, createdAt }) {
  const vehicle = buildRecord('vehicles', {
    ...profile.fields,
    id: random.createId(),
    isDefault,
    createdAt,
    updatedAt: createdAt,
  });
  const trips = [];
  const chargingStops = [];
  const state = {
    time: createdAt,
    place: getPlace('home'),
    odometer: profile.initialOdometer,
    batteryPct: 80,
  };

  function getCapacityKwh() {
    const ageYears = (state.time - createdAt) / millisecondsInDay / daysInYear;
    return vehicle.batteryKwh * (1 - CAPACITY_LOSS_PER_YEAR * ageYears);
  }

  function advanceTime(minutes) {
    state.time += Math.max(1, Math.round(minutes)) * millisecondsInMinute;
  }

  function waitUntil(instant) {
    advanceTime(random.getInteger(2, 5));
    state.time = Math.max(state.time, instant);
  }

  function chargeBattery(charger, endPct, values) {
    const { time: startAt, batteryPct: startPct, odometer } = state;
    const capacityKwh = getCapacityKwh() * random.getNumber(0.99, 1.01);
    const session = simulateCharge(charger, { startAt, startPct, endPct, capacityKwh });
    advanceTime(session.minutes);
    state.batteryPct = endPct;
    chargingStops.push(
      buildStop({
        ...charger.fields,
        id: random.createId(),
        vehicle,
        startAt,
        endAt: state.time,
        kwh: roundTo(session.kwh, 1),
        cost: roundTo(session.cost, 2),
        startPct,
        endPct,
        odometer,
        ...values,
      }),
    );
  }

  /** Drives `route`, with a fast charge wherever the rest of it is out of range. */
  function driveRoute(route, tripId) {
    const totalMiles = Math.round(route.distanceKm * ROAD_MILES_PER_KM + random.getNumber(1.5, 4));
    const milesPerKwh =
      profile.milesPerKwh *
      getSeasonalEfficiencyFactor(state.time) *
      (totalMiles > HIGHWAY_TRIP_MILES ? 0.9 : 1) *
      random.getNumber(0.96, 1.04);
    const pctPerMile = 100 / milesPerKwh / getCapacityKwh();
    const minutesPerMile = (route.durationMinutes + random.getNumber(9, 20)) / totalMiles;
    const waypoints = route.stations
      .filter(
        ({ kw, connector }) => kw >= MIN_FAST_CHARGER_KW && vehicle.connectors.includes(connector),
      )
      .map(station => ({
        station,
        miles: Math.round(station.distanceAlongRouteKm * ROAD_MILES_PER_KM) + 1,
      }))
      .filter(({ miles }) => totalMiles - miles >= MIN_MILES_AFTER_CHARGER);
    const minArrivalPct = state.place.key === 'home' ? MIN_PCT_AT_CHARGER : MIN_PCT_AT_DESTINATION;
    let drivenMiles = 0;

    function getPctAt(miles) {
      return state.batteryPct - Math.round((miles - drivenMiles) * pctPerMile);
    }

    function driveTo(miles) {
      state.batteryPct = getPctAt(miles);
      state.odometer += miles - drivenMiles;
      advanceTime((miles - drivenMiles) * minutesPerMile);
      drivenMiles = miles;
    }

    while (getPctAt(totalMiles) < minArrivalPct) {
      const reachableWaypoints = waypoints.filter(
        ({ miles }) => miles > drivenMiles && getPctAt(miles) >= MIN_PCT_AT_CHARGER,
      );
      if (reachableWaypoints.length === 0) {
        // Past the last charger, the trip arrives with less than its reserve.
        break;
      }
      const { station, miles } = random.pickItem(reachableWaypoints.slice(-2));
      driveTo(miles);
      const isLongCharge = state.batteryPct > 70 || random.getBoolean(0.35);
      const endPct = isLongCharge ? random.getInteger(92, 98) : random.getInteger(74, 82);
      chargeBattery(createFastCharger(station, profile.maxChargingKw), endPct, { tripId });
    }
    driveTo(totalMiles);
  }

  function driveTrip(destinationKey, values) {
    const id = random.createId();
    const start = { ...state };
    state.place = getPlace(destinationKey);
    driveRoute(getRoute(start.place, state.place), id);
    trips.push(
      buildTrip({
        id,
        vehicle,
        origin: start.place,
        destination: state.place,
        startAt: start.time,
        endAt: state.time,
        startOdometer: start.odometer,
        endOdometer: state.odometer,
        startBatteryPct: start.batteryPct,
        endBatteryPct: state.batteryPct,
        ...values,
      }),
    );
  }

  return { vehicle, trips, chargingStops, state, waitUntil, driveTrip, chargeBattery };
}
