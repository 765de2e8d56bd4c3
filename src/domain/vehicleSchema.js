import { object } from 'yup';

import { defineBatterySize, defineNumber, defineText } from './fieldRules';
import { MAX_NAME_LENGTH } from './recordFields';
import { findVinProblem, normalizeVin } from './vin';

const YEAR_MESSAGE = 'Enter a four-digit year, such as 2024.';

export const vehicleSchema = object({
  name: defineText(),
  make: defineText(),
  model: defineText(),
  year: defineNumber().integer(YEAR_MESSAGE).min(1900, YEAR_MESSAGE).max(2100, YEAR_MESSAGE),
  batteryKwh: defineBatterySize(),
  vin: defineText()
    .transform(vin => vin && (normalizeVin(vin) || null))
    .test('vin', (vin, { createError }) => {
      const problem = vin && findVinProblem(vin);
      return problem ? createError({ message: problem }) : true;
    }),
});

export function getVehicleName({ name, make, model }) {
  return name || [make, model].filter(Boolean).join(' ').slice(0, MAX_NAME_LENGTH) || 'My EV';
}
