import { object } from 'yup';

import {
  compareWithField,
  defineAmount,
  defineEndTime,
  defineNumber,
  defineOdometer,
  definePercentage,
  defineText,
} from './fieldRules';
import { MAX_NOTES_LENGTH } from './recordFields';

const MAX_STOP_KWH = 10_000;

const energy = defineNumber()
  .min(0, 'Enter 0 or more.')
  .max(MAX_STOP_KWH, 'That’s too much. Enter kWh, such as 38.2.');

export const stopSchema = object({
  stationName: defineText(),
  kwh: energy.when(['startPct', 'endPct'], (levels, schema) =>
    schema.required(
      levels.every(Number.isFinite) ? 'Enter the kWh.' : 'Enter the kWh, or both battery levels.',
    ),
  ),
  // A conversion without its cost would count in spend, but its energy not in the price per kWh.
  cost: defineAmount().when('convertedCost', ([convertedCost], schema) =>
    Number.isFinite(convertedCost) ? schema.required('Enter the original cost too.') : schema,
  ),
  convertedCost: defineAmount(),
  startPct: definePercentage(),
  endPct: compareWithField(
    definePercentage(),
    'startPct',
    'Can’t be less than the start level.',
    (endPct, startPct) => endPct >= startPct,
  ),
  endAt: defineEndTime(),
  odometer: defineOdometer(),
  address: defineText(),
  notes: defineText(MAX_NOTES_LENGTH),
});

/** The start level is pre-filled and can be out of date, so a charge that adds nothing is refused. */
export const homeChargeSchema = stopSchema.shape({
  // Until the levels give an estimate, their own errors say what is missing.
  kwh: energy.when(['startPct', 'endPct'], ([startPct, endPct], schema) =>
    startPct !== null && endPct > startPct ? schema.required('Enter the kWh.') : schema,
  ),
  startPct: definePercentage().required('Enter the level before charging.'),
  endPct: compareWithField(
    definePercentage().required('Enter the level after charging.'),
    'startPct',
    'Must be above the start level.',
    (endPct, startPct) => endPct > startPct,
  ),
});
