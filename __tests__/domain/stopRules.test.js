import { createStopDraft, createStoredStopDraft } from '../../src/domain/stopDrafts';
import {
  calculateAutomaticValues,
  estimateEnergy,
  findOdometerWarning,
} from '../../src/domain/stopRules';
import { homeChargeSchema, stopSchema } from '../../src/domain/stopSchemas';
import {
  buildActiveTrip,
  buildSavedLocation,
  buildStop,
  parseLocalTime,
  VEHICLE_ID,
} from '../../test/factories';

const NEW_DRAFT = createStopDraft({
  vehicleId: VEHICLE_ID,
  currency: 'EUR',
  now: parseLocalTime('2024-05-10T09:00'),
});

function calculateValues(initialDraft, changes, context) {
  return calculateAutomaticValues(
    { ...initialDraft, ...changes },
    { initialDraft, activeTrips: [], tariff: null, totalCurrency: 'EUR', ...context },
  );
}

test.each([
  [40, 80, 30],
  [0, 100, 75],
  [15, 15, 0],
  [80, 40, null],
  [null, 80, null],
  [NaN, 80, null],
])('a 75 kWh battery from %s to %s percent is estimated at %s', (startPct, endPct, expectedKwh) => {
  expect(estimateEnergy({ startPct, endPct }, 75)).toBe(expectedKwh);
});

test.each([
  [2000, 1000, null],
  [2001, 1000, 'high'],
  [1000, 1000, null],
  [999, 1000, 'low'],
  [1000, 1000.04, null],
  [0, 1000, 'low'],
  [5000, null, null],
])('odometer %s after %s gives the warning %s', (odometer, previousOdometer, expectedWarning) => {
  expect(findOdometerWarning(odometer, previousOdometer)).toBe(expectedWarning);
});

describe('the schemas', () => {
  const startAt = parseLocalTime('2024-05-10T09:00');

  test.each([
    [{ kwh: null }, 'Enter the kWh, or both battery levels.'],
    [{ kwh: -1 }, 'Enter 0 or more.'],
    [{ kwh: 38200 }, 'That’s too much'],
    [{ cost: NaN }, 'Enter a number.'],
    [{ endPct: 101 }, 'from 0 to 100'],
    [{ startPct: 50, endPct: 49 }, 'less than the start level'],
    [{ startAt, endAt: startAt }, 'after the start time'],
  ])('a stop with %o is refused', (values, message) => {
    expect(() => stopSchema.validateSync(buildStop(values))).toThrow(message);
  });

  test('a stop can have a negative cost', () => {
    expect(stopSchema.validateSync(buildStop({ cost: -1.38 })).cost).toBe(-1.38);
  });

  test('a home charge must raise the level', () => {
    const stop = buildStop({ startPct: 80, endPct: 80, kwh: 0 });

    expect(() => homeChargeSchema.validateSync(stop)).toThrow('above the start level');
  });
});

describe('the automatic trip', () => {
  const trip = buildActiveTrip({ startAt: parseLocalTime('2024-05-10T08:00') });

  test.each([
    ['joins a stop to the active trip', {}, trip.id],
    ['skips a stop from before the trip', { startAt: parseLocalTime('2024-05-09T20:00') }, null],
    ['skips another vehicle’s stop', { vehicleId: 'other' }, null],
  ])('%s', (_, changes, expectedTripId) => {
    expect(calculateValues(NEW_DRAFT, changes, { activeTrips: [trip] }).tripId).toBe(
      expectedTripId,
    );
  });
});

test('an automatic cost is in its tariff’s currency', () => {
  const tariff = buildSavedLocation({ pricePerKwh: 2, currency: 'NOK' });

  expect(calculateValues(NEW_DRAFT, { kwh: 10 }, { tariff })).toMatchObject({
    cost: 20,
    currency: 'NOK',
  });
});

describe('the converted cost', () => {
  const storedDraft = createStoredStopDraft({
    ...buildStop({ cost: 300, currency: 'NOK', convertedCost: 25.5, convertedCurrency: 'EUR' }),
    liveTripId: null,
  });

  test('of an untouched stop ignores a newer rate and another total currency', () => {
    expect(calculateValues(storedDraft, {}, { lastRate: 0.5, totalCurrency: 'USD' })).toMatchObject(
      {
        convertedCost: 25.5,
        convertedCurrency: 'EUR',
      },
    );
  });

  test('follows a corrected cost at the stop’s own rate', () => {
    const { convertedCost } = calculateValues(storedDraft, { cost: 200 }, { lastRate: 0.5 });

    expect(convertedCost).toBeCloseTo(17, 9);
  });

  test('is cleared when the stop moves to the total’s currency', () => {
    expect(calculateValues(storedDraft, { currency: 'EUR' })).toMatchObject({
      convertedCost: null,
      convertedCurrency: null,
    });
  });

  test('is not carried to another currency once typed', () => {
    const changes = {
      cost: 300,
      currency: 'SEK',
      convertedCost: 25.5,
      typedConversionPair: 'NOK/EUR',
    };

    expect(calculateValues(NEW_DRAFT, changes, { lastRate: null }).convertedCost).toBeNull();
  });
});
