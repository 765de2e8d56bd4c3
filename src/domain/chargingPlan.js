import { sumBy } from './arithmetic';
import { findFastestConnector } from './chargerPower';
import { convertToMiles } from './units';

const TARGET_PCT = 80;

const FULL_PCT = 100;
const MINUTES_PER_HOUR = 60;

// A vehicle's own charging curve is unknown. These describe a typical one: its average power is a
// share of the charger's, and at most so many kW for each kWh of battery.
const DELIVERED_POWER_RATIO = 0.85;
const MAX_C_RATE = 2;
const MAX_C_RATE_ABOVE_TARGET = 0.5;

// What a stop costs beyond charging. It ranks plans, so that two stops must clearly beat one.
const STOP_PENALTY_MINUTES = 15;
const DETOUR_MINUTES_PER_KM = 1.5;

/** A waypoint lies `offsetKm` from the route's point at `routeKm`. */
function listWaypoints({ route, connectors, batteryKwh }) {
  const getMinutesPerPct = kw => (batteryKwh / FULL_PCT / kw) * MINUTES_PER_HOUR;
  const chargers = route.stations
    .map(station => ({ station, connector: findFastestConnector(station, connectors) }))
    .filter(({ connector }) => connector !== null)
    .map(({ station, connector }) => {
      const kw = Math.min(connector.kw * DELIVERED_POWER_RATIO, MAX_C_RATE * batteryKwh);
      return {
        station,
        connector,
        routeKm: Math.min(station.distanceAlongRouteKm, route.distanceKm),
        offsetKm: station.detourKm / 2,
        minutesPerPct: getMinutesPerPct(kw),
        slowMinutesPerPct: getMinutesPerPct(Math.min(kw, MAX_C_RATE_ABOVE_TARGET * batteryKwh)),
      };
    })
    .sort((first, second) => first.routeKm - second.routeKm);
  const createEnd = routeKm => ({
    station: null,
    connector: null,
    routeKm,
    offsetKm: 0,
    minutesPerPct: 0,
    slowMinutesPerPct: 0,
  });
  return [createEnd(0), ...chargers, createEnd(route.distanceKm)];
}

function getLegKm(from, to) {
  return from.offsetKm + (to.routeKm - from.routeKm) + to.offsetKm;
}

/** Returns the time that `waypoint` takes to charge from empty to `pct`. */
function getMinutesFromEmpty({ minutesPerPct, slowMinutesPerPct }, pct) {
  return pct <= TARGET_PCT
    ? pct * minutesPerPct
    : TARGET_PCT * minutesPerPct + (pct - TARGET_PCT) * slowMinutesPerPct;
}

/**
 * Finds the quickest way to each waypoint, as a shortest path through the waypoints in route order.
 * The level on leaving a stop depends only on the next leg. So a visit's `score` takes off the time
 * from empty to its arrival level, and each leg from it adds the time from empty to its own level.
 * Returns one visit for each waypoint, which is null when the waypoint cannot be reached.
 */
function findBestVisits(waypoints, { startPct, reservePct, pctPerKm }) {
  const visits = waypoints.map(() => null);
  visits[0] = { waypoint: waypoints[0], score: 0, arrivalPct: startPct, previous: null };

  visits.forEach((visit, fromIndex) => {
    if (visit === null) {
      return;
    }
    const from = visit.waypoint;
    const isOrigin = fromIndex === 0;
    const maxPct = isOrigin ? startPct : FULL_PCT;
    const lastRouteKm = from.routeKm + (maxPct - reservePct + 1) / pctPerKm;

    for (let index = fromIndex + 1; waypoints[index]?.routeKm <= lastRouteKm; index++) {
      const to = waypoints[index];
      const legPct = getLegKm(from, to) * pctPerKm;
      const neededPct = reservePct + legPct;
      const departurePct = isOrigin ? startPct : Math.max(TARGET_PCT, Math.ceil(neededPct));
      // When a stop would add nothing, the waypoint before it reaches `to` directly.
      if (neededPct > maxPct || (!isOrigin && departurePct <= visit.arrivalPct)) {
        continue;
      }
      const arrivalPct = departurePct - legPct;
      const score =
        visit.score +
        getMinutesFromEmpty(from, departurePct) +
        STOP_PENALTY_MINUTES +
        2 * to.offsetKm * DETOUR_MINUTES_PER_KM -
        getMinutesFromEmpty(to, arrivalPct);
      if (visits[index] === null || score < visits[index].score) {
        visits[index] = { waypoint: to, score, arrivalPct, previous: { visit, departurePct } };
      }
    }
  });
  return visits;
}

/** Returns the stops on the way to `lastVisit`, in order. */
function listStops(lastVisit, batteryKwh) {
  const stops = [];
  for (let step = lastVisit.previous; step.visit.previous; step = step.visit.previous) {
    const { waypoint, arrivalPct } = step.visit;
    stops.unshift({
      station: waypoint.station,
      connector: waypoint.connector,
      arrivalPct,
      departurePct: step.departurePct,
      kwh: ((step.departurePct - arrivalPct) / FULL_PCT) * batteryKwh,
      chargingMinutes:
        getMinutesFromEmpty(waypoint, step.departurePct) -
        getMinutesFromEmpty(waypoint, arrivalPct),
    });
  }
  return stops;
}

function findMinimum(items, getValue) {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));
}

/** Returns the leg from the waypoint that leads farthest to the nearest one beyond its range. */
function findGap(waypoints, visits, { startPct, reservePct, pctPerKm }) {
  const getRangeKm = waypoint => ((waypoint.station ? FULL_PCT : startPct) - reservePct) / pctPerKm;
  const from = findMinimum(
    waypoints.filter((_, index) => visits[index] !== null),
    waypoint => waypoint.offsetKm - waypoint.routeKm - getRangeKm(waypoint),
  );
  const to = findMinimum(
    waypoints.filter((_, index) => visits[index] === null && index > waypoints.indexOf(from)),
    waypoint => getLegKm(from, waypoint),
  );
  return {
    fromStation: from.station,
    toStation: to.station,
    distanceKm: getLegKm(from, to),
    rangeKm: Math.max(getRangeKm(from), 0),
  };
}

/**
 * Proposes where to charge on `route`, a response of POST /route, so that the battery never falls
 * below `reservePct`. `connectors` are the vehicle's plug types.
 *
 * Returns `{ distanceKm, durationMinutes, energyKwh, stops, arrivalPct, gap }`, with detours and
 * charging included. When no plan exists, `stops` is empty, `arrivalPct` is null and `gap` is
 * `{ fromStation, toStation, distanceKm, rangeKm }`, in which a null station is an end of the route.
 */
export function planCharging({ route, connectors, batteryKwh, milesPerKwh, startPct, reservePct }) {
  const kwhPerKm = convertToMiles(1, 'km') / milesPerKwh;
  const battery = { startPct, reservePct, pctPerKm: (kwhPerKm / batteryKwh) * FULL_PCT };
  const waypoints = listWaypoints({ route, connectors, batteryKwh });
  const visits = findBestVisits(waypoints, battery);
  const arrival = visits[visits.length - 1];
  const stops = arrival ? listStops(arrival, batteryKwh) : [];
  const detourKm = sumBy(stops, stop => stop.station.detourKm);

  return {
    distanceKm: route.distanceKm + detourKm,
    durationMinutes:
      route.durationMinutes +
      detourKm * DETOUR_MINUTES_PER_KM +
      sumBy(stops, stop => stop.chargingMinutes),
    energyKwh: (route.distanceKm + detourKm) * kwhPerKm,
    stops,
    arrivalPct: arrival?.arrivalPct ?? null,
    gap: arrival ? null : findGap(waypoints, visits, battery),
  };
}
