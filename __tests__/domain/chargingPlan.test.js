import { planCharging } from '../../src/domain/chargingPlan';
import { KM_PER_MILE } from '../../src/domain/units';
import { buildRoute, buildRouteStation } from '../../test/stationFactories';

// 100 kWh at 5 km/kWh: one percent is 1 kWh and 5 km.
function planRoute(distanceKm, stations, overrides) {
  return planCharging({
    route: buildRoute(distanceKm, stations),
    connectors: ['CCS'],
    batteryKwh: 100,
    milesPerKwh: 5 / KM_PER_MILE,
    startPct: 80,
    reservePct: 10,
    ...overrides,
  });
}

function listStopNames(plan) {
  return plan.stops.map(stop => stop.station.name);
}

describe('stops', () => {
  test('a route within range has none', () => {
    expect(planRoute(300, [buildRouteStation('A', 150)])).toMatchObject({
      stops: [],
      arrivalPct: expect.closeTo(20),
      energyKwh: expect.closeTo(60),
      gap: null,
    });
  });

  test('a stop charges to 80%', () => {
    expect(planRoute(500, [buildRouteStation('A', 300)])).toMatchObject({
      stops: [{ arrivalPct: expect.closeTo(20), departurePct: 80, kwh: expect.closeTo(60) }],
      arrivalPct: expect.closeTo(40),
    });
  });

  test('a stop goes past 80% when the next leg needs it', () => {
    expect(planRoute(702, [buildRouteStation('A', 300)]).stops[0].departurePct).toBe(91);
  });

  test('one stop is preferred to two', () => {
    const stations = [150, 300, 450].map(km => buildRouteStation(`At ${km}`, km));

    expect(listStopNames(planRoute(640, stations))).toEqual(['At 300']);
  });

  test('a fast charger is preferred to a slow one', () => {
    const stations = [buildRouteStation('Slow', 290, { kw: 50 }), buildRouteStation('Fast', 300)];

    expect(listStopNames(planRoute(500, stations))).toEqual(['Fast']);
  });

  test('two fast stops are preferred to hours at a Level 2 charger', () => {
    const stations = [
      buildRouteStation('First', 150),
      buildRouteStation('Level 2', 320, { kw: 7 }),
      buildRouteStation('Second', 450),
    ];

    expect(listStopNames(planRoute(660, stations))).toEqual(['First', 'Second']);
  });

  test('a charger by the road is preferred to one with a detour', () => {
    const stations = [
      buildRouteStation('Far', 300, { detourKm: 8 }),
      buildRouteStation('Near', 300),
    ];

    expect(listStopNames(planRoute(500, stations))).toEqual(['Near']);
  });

  test('only the power of a plug that the vehicle has counts', () => {
    const connectors = [
      { type: 'CCS', kw: 350, level: 'dcFast' },
      { type: 'CHAdeMO', kw: 50, level: 'dcFast' },
    ];
    const stations = [buildRouteStation('A', 300, { connectors })];

    expect(planRoute(500, stations, { connectors: ['CHAdeMO'] }).stops[0].connector).toEqual({
      type: 'CHAdeMO',
      kw: 50,
      isPowerAssumed: false,
    });
  });

  test.each([
    ['CCS', 'dcFast', 50],
    ['J1772', 'level2', 7],
    ['J1772', 'level1', 1.4],
    ['CCS', null, 50],
    ['Tesla', null, 7],
  ])('%s of level %s without a power is assumed to give %d kW', (type, level, kw) => {
    const stations = [buildRouteStation('A', 300, { type, level, kw: null })];

    expect(planRoute(500, stations, { connectors: [type] }).stops[0].connector).toEqual({
      type,
      kw,
      isPowerAssumed: true,
    });
  });
});

describe('figures', () => {
  test('half of a detour is driven before the stop, and half after', () => {
    expect(planRoute(500, [buildRouteStation('A', 300, { detourKm: 10 })])).toMatchObject({
      distanceKm: 510,
      energyKwh: expect.closeTo(102),
      stops: [{ arrivalPct: expect.closeTo(19) }],
      arrivalPct: expect.closeTo(39),
    });
  });

  test('the duration includes charging: 51 kWh at 85% of 100 kW take 36 minutes', () => {
    const plan = planRoute(500, [buildRouteStation('A', 255, { kw: 100 })]);

    expect(plan.durationMinutes).toBeCloseTo(336);
  });

  test('the battery limits a 350 kW charger to 200 kW, and to 50 kW above 80%', () => {
    const [stop] = planRoute(698, [buildRouteStation('A', 300, { kw: 350 })]).stops;

    expect(stop.chargingMinutes).toBeCloseTo(18 + 12);
  });
});

describe('gaps', () => {
  test('a charger with another plug does not close a gap', () => {
    expect(planRoute(500, [buildRouteStation('A', 300, { type: 'Tesla' })]).gap).toEqual({
      fromStation: null,
      toStation: null,
      distanceKm: 500,
      rangeKm: expect.closeTo(350),
    });
  });

  test('a gap runs from the last reachable charger to the next one', () => {
    const stations = [100, 300, 760, 800].map(km => buildRouteStation(`At ${km}`, km));

    expect(planRoute(900, stations).gap).toMatchObject({
      fromStation: { name: 'At 300' },
      toStation: { name: 'At 760' },
      distanceKm: 460,
      rangeKm: expect.closeTo(450),
    });
  });

  test('a detour can put a charger out of reach', () => {
    const plan = planRoute(500, [buildRouteStation('A', 348, { detourKm: 6 })]);

    expect(plan.gap).toMatchObject({ toStation: { name: 'A' }, distanceKm: 351 });
  });

  test('a battery under the reserve has no range', () => {
    expect(planRoute(20, [], { startPct: 5 }).gap.rangeKm).toBe(0);
  });
});
