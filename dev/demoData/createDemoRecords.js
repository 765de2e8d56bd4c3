import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSaturday } from 'date-fns/isSaturday';
import { isWeekend } from 'date-fns/isWeekend';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

import { createMarketCharger, createSavedLocationCharger } from './chargers';
import { createChargingSites, VEHICLE_PROFILES } from './household';
import { CLIENT_VISITS, COMMUTE, DAY_TRIPS, GROCERY_RUN, ROAD_TRIPS, SCHOOL_RUN } from './outings';
import { createRandom } from './random';
import { createVehicleSimulator } from './vehicleSimulator';
import { getPlace } from '../demoRegion/places';

const SEED = 20240611;
const MONTH_COUNT = 18;
const ROAD_TRIP_INTERVAL_WEEKS = 3;

function createRoutines(random, sites) {
  const homeCharger = createSavedLocationCharger(sites.home, 9.6);
  const workCharger = createSavedLocationCharger(sites.work, 6.6);
  const marketCharger = createMarketCharger(sites.customNetwork);

  function waitUntilHour(car, day, hours) {
    car.waitUntil(set(day, { hours, minutes: random.getInteger(0, 50) }).getTime());
  }

  function chargeAtDestination(car) {
    const { place, batteryPct } = car.state;
    if (place.key === 'work' && batteryPct < 50 && random.getBoolean(0.25)) {
      car.chargeBattery(workCharger, 80);
    } else if (place.key === 'market' && batteryPct < 70 && random.getBoolean(0.5)) {
      car.chargeBattery(marketCharger, batteryPct + random.getInteger(7, 12));
    }
  }

  function driveOuting(car, outing, { day, hour, returnDay = day, returnHour = 0 }) {
    const { to, title, notes = null, purpose = 'personal' } = outing;
    const townName = getPlace(to).address.split(', ').at(-1);
    waitUntilHour(car, day, hour);
    car.driveTrip(to, { title, purpose, notes });
    car.waitUntil(car.state.time);
    chargeAtDestination(car);
    waitUntilHour(car, returnDay, returnHour);
    car.driveTrip('home', { title: outing.returnTitle ?? `Home from ${townName}`, purpose });
  }

  function chargeOvernight(car, day, { belowPct, endPct }) {
    const isAway = car.state.time >= addDays(day, 1).getTime();
    if (!isAway && car.state.batteryPct < belowPct) {
      // Plugging in on arrival, before the off-peak hours, is a habit that the insights can find.
      waitUntilHour(car, day, random.getBoolean(0.3) ? 18 : 22);
      car.chargeBattery(homeCharger, endPct);
    }
  }

  return { driveOuting, chargeOvernight };
}

function simulateDays({ days, cars, random, routines: { driveOuting, chargeOvernight } }) {
  const { commuter, family, business } = cars;

  function driveRoadTrip(day, roadTripIndex) {
    const car = roadTripIndex % 3 === 1 ? family : commuter;
    const outing = ROAD_TRIPS[roadTripIndex % ROAD_TRIPS.length];
    if (random.getBoolean(0.4)) {
      chargeOvernight(car, addDays(day, -1), { belowPct: 70, endPct: 100 });
    }
    driveOuting(car, outing, { day, hour: 8, returnDay: addDays(day, 1), returnHour: 11 });
  }

  function driveSaturday(day, daysUntilEnd) {
    // Index 0 is the last weekend that is over, which therefore always has the same road trip.
    const weekendIndex = Math.floor((daysUntilEnd - 2) / 7);
    if (weekendIndex % ROAD_TRIP_INTERVAL_WEEKS === 0) {
      driveRoadTrip(day, weekendIndex / ROAD_TRIP_INTERVAL_WEEKS);
      return;
    }
    driveOuting(commuter, random.pickItem(DAY_TRIPS), { day, hour: 10, returnHour: 15 });
    driveOuting(family, GROCERY_RUN, { day, hour: 9, returnHour: 11 });
  }

  function driveWeekday(day) {
    if (random.getBoolean(0.62)) {
      driveOuting(commuter, COMMUTE, { day, hour: 7, returnHour: 17 });
    }
    if (random.getBoolean(0.22)) {
      driveOuting(family, SCHOOL_RUN, { day, hour: 7, returnHour: 8 });
    } else if (random.getBoolean(0.12)) {
      driveOuting(family, random.pickItem(DAY_TRIPS), { day, hour: 11, returnHour: 15 });
    }
    if (random.getBoolean(0.2)) {
      driveOuting(business, random.pickItem(CLIENT_VISITS), { day, hour: 9, returnHour: 14 });
    }
  }

  days.forEach((day, dayIndex) => {
    if (isSaturday(day)) {
      driveSaturday(day, days.length - 1 - dayIndex);
    } else if (!isWeekend(day)) {
      driveWeekday(day);
    }
    for (const car of Object.values(cars)) {
      chargeOvernight(car, day, { belowPct: 45, endPct: 80 });
    }
  });
}

/** Returns a household's three vehicles and their 18 months of records, which end before `now`. */
export function createDemoRecords({ now = Date.now() } = {}) {
  const random = createRandom(SEED);
  const createdAt = startOfDay(subMonths(now, MONTH_COUNT)).getTime();
  const sites = createChargingSites(random, createdAt);
  const cars = Object.fromEntries(
    Object.entries(VEHICLE_PROFILES).map(([role, profile]) => [
      role,
      createVehicleSimulator({ profile, isDefault: role === 'commuter', random, createdAt }),
    ]),
  );
  const days = eachDayOfInterval({ start: createdAt, end: now });
  simulateDays({ days, cars, random, routines: createRoutines(random, sites) });

  const simulators = Object.values(cars);
  const trips = simulators.flatMap(car => car.trips).filter(trip => trip.endAt <= now);
  const tripIds = new Set(trips.map(trip => trip.id));
  return {
    vehicles: simulators.map(car => car.vehicle),
    trips,
    chargingStops: simulators
      .flatMap(car => car.chargingStops)
      .filter(stop => (stop.tripId ? tripIds.has(stop.tripId) : stop.endAt <= now)),
    networks: [sites.customNetwork],
    savedLocations: [sites.home, sites.work],
  };
}
