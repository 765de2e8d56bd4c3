import { completedTripSchema } from '../../src/domain/tripSchemas';
import { buildTrip } from '../../test/factories';

test.each([
  ['an end odometer below the start', { endOdometer: 900 }, 'less than the start odometer'],
  ['a missing odometer', { startOdometer: null }, 'Enter the odometer reading'],
  ['a negative odometer', { startOdometer: -1 }, 'Enter 0 or more'],
  ['text that is not a number', { endOdometer: NaN }, 'Enter a number'],
  ['a battery level above 100', { endBatteryPct: 101 }, 'from 0 to 100'],
  ['a fractional battery level', { startBatteryPct: 80.5 }, 'whole number'],
  ['an end at the start time', { startAt: 5000, endAt: 5000 }, 'after the start time'],
  ['a title of 201 characters', { title: 'x'.repeat(201) }, 'at most 200'],
])('a trip with %s is refused', (_, overrides, expectedText) => {
  expect(() => completedTripSchema.validateSync(buildTrip(overrides))).toThrow(expectedText);
});

test.each([
  ['no distance', { endOdometer: 1000 }],
  ['an odometer and a battery level of 0', { startOdometer: 0, endBatteryPct: 0 }],
  ['a battery that ends fuller', { endBatteryPct: 100 }],
  ['a negative price', { homeEnergyPrice: -0.02 }],
  ['an end odometer that is the start as displayed', { startOdometer: 1000.04, endOdometer: 1000 }],
])('a trip with %s is accepted', (_, overrides) => {
  expect(completedTripSchema.isValidSync(buildTrip(overrides))).toBe(true);
});

test('a blank title becomes null', () => {
  expect(completedTripSchema.validateSync(buildTrip({ title: '  ' })).title).toBeNull();
});
