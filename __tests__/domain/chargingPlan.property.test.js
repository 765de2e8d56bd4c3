import fc from 'fast-check';

import { planCharging } from '../../src/domain/chargingPlan';
import { buildRoute, buildRouteStation } from '../../test/stationFactories';

const TOLERANCE_PCT = 1e-9;

const stationArbitrary = fc.record({
  routePercent: fc.integer({ min: 0, max: 100 }),
  detourKm: fc.integer({ min: 0, max: 13 }),
  type: fc.constantFrom('CCS', 'CCS', 'J1772', 'Tesla'),
  kw: fc.constantFrom(null, 7, 50, 150, 350),
});

const inputArbitrary = fc
  .record({
    distanceKm: fc.integer({ min: 1, max: 700 }),
    stations: fc.array(stationArbitrary, { maxLength: 9, size: 'max' }),
    batteryKwh: fc.integer({ min: 20, max: 100 }),
    milesPerKwh: fc.integer({ min: 15, max: 50 }).map(tenths => tenths / 10),
    startPct: fc.integer({ min: 0, max: 100 }),
    reservePct: fc.integer({ min: 0, max: 30 }),
  })
  .map(({ distanceKm, stations, ...input }) => ({
    ...input,
    connectors: ['CCS', 'J1772'],
    route: buildRoute(
      distanceKm,
      stations
        .sort((first, second) => first.routePercent - second.routePercent)
        .map(({ routePercent, ...station }, index) =>
          buildRouteStation(`Station ${index}`, (distanceKm * routePercent) / 100, station),
        ),
    ),
  }));

// fast-check favors small numbers unless it is told not to, and short routes need no stop.
const CASES = fc
  .sample(inputArbitrary, { seed: 20240510, numRuns: 3000, unbiased: true })
  .map(input => ({ input, plan: planCharging(input) }));
const PLANNED_CASES = CASES.filter(({ plan }) => plan.gap === null);

/** Drives the route, charging as `stops` say, and returns the level at each stop and at the end. */
function simulateDrive({ route, batteryKwh, milesPerKwh, startPct }, stops) {
  const levels = [];
  let storedKwh = (batteryKwh * startPct) / 100;
  let positionKm = 0;
  const driveKm = km => (storedKwh -= km / 1.609344 / milesPerKwh);

  for (const { station, departurePct } of stops) {
    driveKm(Math.abs(station.distanceAlongRouteKm - positionKm) + station.detourKm / 2);
    levels.push((100 * storedKwh) / batteryKwh);
    storedKwh = (batteryKwh * departurePct) / 100;
    driveKm(station.detourKm / 2);
    positionKm = station.distanceAlongRouteKm;
  }
  driveKm(route.distanceKm - positionKm);
  return [...levels, (100 * storedKwh) / batteryKwh];
}

function isAboveReserve(input, stops) {
  return simulateDrive(input, stops).every(pct => pct >= input.reservePct - TOLERANCE_PCT);
}

/** Tries every subset of the usable stations, with a full charge at each. */
function hasAnyPlan(input) {
  const stations = input.route.stations.filter(station => station.connector !== 'Tesla');
  return Array.from({ length: 2 ** stations.length }).some((_, subset) => {
    const chosenStations = stations.filter((station, index) => Math.floor(subset / 2 ** index) % 2);
    return isAboveReserve(
      input,
      chosenStations.map(station => ({ station, departurePct: 100 })),
    );
  });
}

test('the sample has many gaps, plans without stops and plans with several', () => {
  const counts = [
    CASES.length - PLANNED_CASES.length,
    PLANNED_CASES.filter(({ plan }) => plan.stops.length === 0).length,
    PLANNED_CASES.filter(({ plan }) => plan.stops.length > 1).length,
  ];

  expect(Math.min(...counts)).toBeGreaterThan(100);
});

test('a plan never drops below the reserve', () => {
  expect(
    PLANNED_CASES.find(({ input, plan }) => !isAboveReserve(input, plan.stops)),
  ).toBeUndefined();
});

test('a plan is found exactly when one exists', () => {
  expect(
    CASES.find(({ input, plan }) => (plan.gap === null) !== hasAnyPlan(input)),
  ).toBeUndefined();
});

test('the levels of a plan are those of the simulated drive', () => {
  for (const { input, plan } of PLANNED_CASES) {
    expect([...plan.stops.map(stop => stop.arrivalPct), plan.arrivalPct]).toEqual(
      simulateDrive(input, plan.stops).map(pct => expect.closeTo(pct, 6)),
    );
  }
});

test('every stop adds charge, up to a level from 80% to 100%', () => {
  const stops = PLANNED_CASES.flatMap(({ plan }) => plan.stops);

  expect(
    stops.find(({ kwh, departurePct }) => kwh <= 0 || departurePct < 80 || departurePct > 100),
  ).toBeUndefined();
});

test('a reported gap is longer than the range', () => {
  const gaps = CASES.map(({ plan }) => plan.gap).filter(gap => gap?.rangeKm > 0);

  expect(gaps.find(gap => gap.distanceKm <= gap.rangeKm)).toBeUndefined();
});
