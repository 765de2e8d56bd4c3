import { createPlanAssumptionsSchema } from '../../src/domain/planAssumptions';
import { convertToMilesPerKwh } from '../../src/domain/units';

test.each([
  [4, 'mi/kWh'],
  [6.4374, 'km/kWh'],
  [15.534, 'kWh/100 km'],
  [25, 'kWh/100 mi'],
  [250, 'Wh/mi'],
  [155.34, 'Wh/km'],
])('%d %s is 4 mi/kWh', (efficiency, efficiencyUnit) => {
  expect(convertToMilesPerKwh(efficiency, efficiencyUnit)).toBeCloseTo(4, 3);
});

test.each([
  [3.5, 'Wh/mi'],
  [250, 'mi/kWh'],
  [0, 'kWh/100 km'],
])('an efficiency of %d %s is refused', (efficiency, efficiencyUnit) => {
  const values = { startPct: 80, reservePct: 10, efficiency };

  expect(() => createPlanAssumptionsSchema(efficiencyUnit).validateSync(values)).toThrow(
    'Check the unit and the digits.',
  );
});
