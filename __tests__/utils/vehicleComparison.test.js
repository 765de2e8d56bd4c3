import { rankVehicles } from '../../src/utils/vehicleComparison';

const VEHICLES = [{ efficiency: null }, { efficiency: 3 }, { efficiency: 4 }];
const METRIC = { getValue: totals => totals.efficiency };

test.each([
  [false, [1, 0.75, null]],
  [true, [0.75, 1, null]],
])('with isAscending %s, a vehicle without a value comes last', (isAscending, expected) => {
  expect(rankVehicles(VEHICLES, METRIC, isAscending).map(rank => rank.fraction)).toEqual(expected);
});
