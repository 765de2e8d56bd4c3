import { object } from 'yup';

import { compareWithField, defineNumber, definePercentage } from './fieldRules';
import { convertEfficiency } from './units';

const DEFAULT_START_PCT = 80;
const DEFAULT_RESERVE_PCT = 10;
const MAX_RESERVE_PCT = 50;
const DEFAULT_MILES_PER_KWH = 3.5;
const MILES_PER_KWH_LIMITS = [0.1, 100];

const EFFICIENCY_MESSAGE = 'That doesn’t look like an efficiency. Check the unit and the digits.';

/** The form's `efficiency` is in `efficiencyUnit`, since some units are no multiple of mi/kWh. */
export function createPlanAssumptionsSchema(efficiencyUnit) {
  const limits = MILES_PER_KWH_LIMITS.map(limit => convertEfficiency(limit, efficiencyUnit));
  return object({
    startPct: definePercentage().required('Enter the battery level.'),
    reservePct: compareWithField(
      definePercentage()
        .required('Enter a reserve, such as 10.')
        .max(MAX_RESERVE_PCT, `Enter ${MAX_RESERVE_PCT} or less.`),
      'startPct',
      'Must be less than the level at the start.',
      (reservePct, startPct) => reservePct < startPct,
    ),
    efficiency: defineNumber()
      .required('Enter the efficiency to plan with.')
      .min(Math.min(...limits), EFFICIENCY_MESSAGE)
      .max(Math.max(...limits), EFFICIENCY_MESSAGE),
  });
}

/**
 * Returns `{ startPct, reservePct, milesPerKwh, efficiencySource }`. A value that the person
 * entered in `overrides` comes first, then the vehicle's records, then a typical value.
 */
export function resolvePlanAssumptions({ overrides, latestBatteryPct, averageMilesPerKwh }) {
  const recordedSource = averageMilesPerKwh ? 'average' : 'typical';
  return {
    startPct: latestBatteryPct ?? DEFAULT_START_PCT,
    reservePct: DEFAULT_RESERVE_PCT,
    milesPerKwh: averageMilesPerKwh || DEFAULT_MILES_PER_KWH,
    ...overrides,
    efficiencySource: overrides?.milesPerKwh ? 'entered' : recordedSource,
  };
}
