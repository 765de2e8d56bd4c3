import { number, string } from 'yup';

import { MAX_NAME_LENGTH } from './recordFields';

// Upper limits lie far above real values and catch a slipped finger.
const MAX_ODOMETER_MILES = 5_000_000;
const MAX_BATTERY_KWH = 2000;
const MAX_AMOUNT = 1_000_000_000;

export function defineNumber() {
  return number().nullable().typeError('Enter a number.');
}

/** Blank text becomes null. */
export function defineText(maxLength = MAX_NAME_LENGTH) {
  return string()
    .nullable()
    .transform(value => value?.trim() || null)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export function definePercentage() {
  const message = 'Enter a whole number from 0 to 100.';
  return defineNumber().integer(message).min(0, message).max(100, message);
}

export function defineOdometer() {
  return defineNumber()
    .min(0, 'Enter 0 or more.')
    .max(MAX_ODOMETER_MILES, 'That reading is too high. Check the digits.');
}

/** A cost or price, which can be negative. */
export function defineAmount() {
  const message = 'That amount is too large. Check the digits.';
  return defineNumber().min(-MAX_AMOUNT, message).max(MAX_AMOUNT, message);
}

export function defineBatterySize() {
  return defineNumber()
    .required('Enter the battery size, such as 75.')
    .min(1, 'Enter at least 1 kWh.')
    .max(MAX_BATTERY_KWH, 'That’s too large. Enter the size in kWh, such as 75.');
}

/** Adds the rule `isValid(value, otherValue)`, which applies only when both values are numbers. */
export function compareWithField(schema, otherName, message, isValid) {
  return schema.test(`compare-${otherName}`, message, (value, { parent }) => {
    const hasBothValues = Number.isFinite(value) && Number.isFinite(parent[otherName]);
    return !hasBothValues || isValid(value, parent[otherName]);
  });
}

export function defineEndTime() {
  return compareWithField(
    number().nullable(),
    'startAt',
    'Must be after the start time.',
    (endAt, startAt) => endAt > startAt,
  );
}
