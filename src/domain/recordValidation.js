import { RECORD_FIELDS } from './recordFields';
import removeInvalidCharacters from './removeInvalidCharacters';
import { BUILT_IN_NETWORKS } from '../config/builtInNetworks';

const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const CURRENCY_PATTERN = /^[A-Z]{3}$/;

const BUILT_IN_NETWORK_IDS = new Set(BUILT_IN_NETWORKS.map(network => network.id));

// Month and year arithmetic overflows near the ends of a Date's range, which RECORD_FIELDS admits.
const INSTANT_RANGE = { min: Date.UTC(1000, 0, 1), max: Date.UTC(9999, 0, 1) };

function isInRange(value, { min = Number.MIN_SAFE_INTEGER, max = Number.MAX_SAFE_INTEGER }) {
  return value >= min && value <= max;
}

// The server counts code points, which can be fewer than `length`.
function fitsLength(text, maxLength) {
  return text.length <= maxLength || [...text].length <= maxLength;
}

const CHECKS_BY_TYPE = {
  id: value => typeof value === 'string' && ID_PATTERN.test(value),
  boolean: value => typeof value === 'boolean',
  text: (value, field) => typeof value === 'string' && fitsLength(value, field.maxLength),
  currency: value => typeof value === 'string' && CURRENCY_PATTERN.test(value),
  integer: (value, field) => Number.isInteger(value) && isInRange(value, field),
  number: (value, field) => typeof value === 'number' && isInRange(value, field),
  enum: (value, field) => field.values.includes(value),
  list: (value, field) =>
    Array.isArray(value) &&
    value.length <= field.values.length &&
    value.every(item => field.values.includes(item)),
};

/**
 * Returns `validate(source)` for `fields`, which have the shape of those in RECORD_FIELDS. It returns
 * `{ record }` with exactly those fields, or `{ invalidField }`. An absent field counts as null.
 */
export function createFieldValidator(fields) {
  const rules = Object.entries(fields).map(([name, field]) => ({
    name,
    field: name.endsWith('At') ? { ...field, ...INSTANT_RANGE } : field,
    isValid: CHECKS_BY_TYPE[field.type],
  }));

  return source => {
    const record = {};
    for (const { name, field, isValid } of rules) {
      const value = source[name] ?? null;
      if (value === null ? !field.isNullable : !isValid(value, field)) {
        return { invalidField: name };
      }
      record[name] =
        field.type === 'text' && value !== null ? removeInvalidCharacters(value) : value;
    }
    return { record };
  };
}

function findMissingField(record, names) {
  return names.find(name => record[name] === null);
}

function findMissingCoordinate(record, latitudeName = 'lat', longitudeName = 'lng') {
  const hasPosition = record[latitudeName] !== null || record[longitudeName] !== null;
  return hasPosition && findMissingField(record, [latitudeName, longitudeName]);
}

// Each returns the name of a field that conflicts with the rest of the record, or a falsy value.
const RECORD_RULES = {
  networks: network =>
    (network.builtIn && 'builtIn') || (BUILT_IN_NETWORK_IDS.has(network.id) && 'id'),
  savedLocations: findMissingCoordinate,
  chargingStops: findMissingCoordinate,
  trips: trip =>
    (trip.status === 'completed' &&
      findMissingField(trip, ['endAt', 'endOdometer', 'endBatteryPct'])) ||
    findMissingCoordinate(trip, 'startLat', 'startLng') ||
    findMissingCoordinate(trip, 'endLat', 'endLng'),
};

const FIELD_VALIDATORS = Object.fromEntries(
  Object.entries(RECORD_FIELDS).map(([key, fields]) => [key, createFieldValidator(fields)]),
);

/** Returns `{ record }` with the stored fields of `source`, or `{ invalidField }`. */
export function validateRecord(tableKey, source) {
  const result = FIELD_VALIDATORS[tableKey](source);
  const invalidField = result.record && RECORD_RULES[tableKey]?.(result.record);
  return invalidField ? { invalidField } : result;
}
