import { readFileSync } from 'node:fs';

import { load } from 'js-yaml';

import { RECORD_FIELDS } from '../../src/domain/recordFields';

const { schemas } = load(
  readFileSync(require.resolve('../../server/openapi.yaml'), 'utf8'),
).components;

const SCHEMA_NAMES = {
  vehicles: 'Vehicle',
  trips: 'Trip',
  chargingStops: 'ChargingStop',
  networks: 'Network',
  savedLocations: 'SavedLocation',
};

const TYPES_BY_PATTERN = { [schemas.Id.pattern]: 'id', [schemas.Currency.pattern]: 'currency' };

function resolveReference(schema) {
  return schema.$ref ? schemas[schema.$ref.split('/').pop()] : schema;
}

function getFieldType({ type, enum: values, pattern }) {
  const [jsonType] = [type].flat();
  if (jsonType === 'string') {
    return values ? 'enum' : (TYPES_BY_PATTERN[pattern] ?? 'text');
  }
  return jsonType === 'array' ? 'list' : jsonType;
}

/** Returns `schema` in the notation of RECORD_FIELDS. */
function convertToField(schema) {
  const type = getFieldType(schema);
  const values = { enum: schema.enum, list: schema.items && resolveReference(schema.items).enum };
  return {
    type,
    isNullable: schema.type.includes('null') || undefined,
    min: schema.exclusiveMinimum === 0 ? Number.MIN_VALUE : schema.minimum,
    max: schema.maximum,
    maxLength: schema.maxLength,
    values: values[type]?.filter(value => value !== null),
  };
}

test('the app and the API have the same tables', () => {
  expect(Object.keys(RECORD_FIELDS).sort()).toEqual([...schemas.SyncTable.enum].sort());
});

describe.each(Object.entries(SCHEMA_NAMES))('%s', (tableKey, schemaName) => {
  const { properties, required } = schemas[schemaName];
  const fields = RECORD_FIELDS[tableKey];

  test('have the fields, types, nullability and limits of the API', () => {
    const apiFields = Object.entries(properties).map(([name, schema]) => [
      name,
      convertToField(resolveReference(schema)),
    ]);

    expect(fields).toEqual(Object.fromEntries(apiFields));
  });

  test('allow null exactly where the API does not require a value', () => {
    const requiredNames = Object.keys(fields).filter(name => !fields[name].isNullable);

    expect(requiredNames.sort()).toEqual([...required].sort());
  });
});
