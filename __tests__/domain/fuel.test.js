import { calculateFuelSaving, getFuelUnits } from '../../src/domain/fuel';

test.each([
  [{ unit: 'mi', currency: 'USD' }, 25, 0.15142],
  [{ unit: 'mi', currency: 'GBP' }, 25, 0.18184],
  [{ unit: 'km', currency: 'EUR' }, 7, 0.11265],
])('with %j, a consumption of %s is %s liters per mile', (settings, consumption, expected) => {
  const units = getFuelUnits(settings);

  expect(units.toLitersPerMile(consumption)).toBeCloseTo(expected, 5);
  expect(units.fromLitersPerMile(expected)).toBeCloseTo(consumption, 2);
});

test.each([
  [4.5, 33],
  [40, -2.5],
])('150 miles for %s save %s against 18.75 liters at 2.00', (cost, expected) => {
  const settings = { fuelPricePerLiter: 2, fuelLitersPerMile: 0.125 };

  expect(calculateFuelSaving({ distance: 150, cost }, settings).saving).toBe(expected);
});
