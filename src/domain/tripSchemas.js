import { object } from 'yup';

import {
  compareWithField,
  defineAmount,
  defineBatterySize,
  defineEndTime,
  defineOdometer,
  definePercentage,
  defineText,
} from './fieldRules';
import { MAX_NOTES_LENGTH } from './recordFields';

// A reading is shown to one decimal, so retyping what is shown can be this much below the stored one.
export const ODOMETER_ROUNDING_MILES = 0.05;

const ODOMETER_MESSAGE = 'Enter the odometer reading.';
const BATTERY_MESSAGE = 'Enter the battery level.';

export const activeTripSchema = object({
  title: defineText(),
  startOdometer: defineOdometer().required(ODOMETER_MESSAGE),
  startBatteryPct: definePercentage().required(BATTERY_MESSAGE),
  startAddress: defineText(),
  batteryKwh: defineBatterySize(),
  notes: defineText(MAX_NOTES_LENGTH),
});

export const tripEndSchema = object({
  endAt: defineEndTime().required('Choose when the trip ended.'),
  endOdometer: compareWithField(
    defineOdometer().required(ODOMETER_MESSAGE),
    'startOdometer',
    'Can’t be less than the start odometer.',
    (endOdometer, startOdometer) => endOdometer >= startOdometer - ODOMETER_ROUNDING_MILES,
  ),
  endBatteryPct: definePercentage().required(BATTERY_MESSAGE),
  endAddress: defineText(),
  homeEnergyPrice: defineAmount(),
  notes: defineText(MAX_NOTES_LENGTH),
});

export const completedTripSchema = activeTripSchema.concat(tripEndSchema);
