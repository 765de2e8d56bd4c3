import Ajv from 'ajv/dist/2020.js';
import { readOpenApiDocument } from '../config/openapi.js';

const SCHEMA_NAMES_BY_TABLE = {
  vehicles: 'Vehicle',
  trips: 'Trip',
  chargingStops: 'ChargingStop',
  networks: 'Network',
  savedLocations: 'SavedLocation',
};

const { components } = readOpenApiDocument();
const ajv = new Ajv({ keywords: ['components'] }).addSchema({ components }, 'openapi');

function compileTableSchema(schemaName) {
  const { properties } = components.schemas[schemaName];
  return {
    validateRow: ajv.getSchema(`openapi#/components/schemas/${schemaName}`),
    nullRow: Object.fromEntries(Object.keys(properties).map(field => [field, null])),
  };
}

const tableSchemas = new Map(
  Object.entries(SCHEMA_NAMES_BY_TABLE).map(([table, name]) => [table, compileTableSchema(name)]),
);

function describeSchemaError({ instancePath, message, params }) {
  return params.additionalProperty === undefined
    ? `row${instancePath} ${message}`
    : `row/${params.additionalProperty} is not a known field`;
}

function createRowError(message) {
  return { code: 'invalid_row', message };
}

/** Returns `{code, message}` for a pushed item that cannot be stored, or null for a valid one. */
export function findItemError({ table, rowId, op, row }) {
  if (!tableSchemas.has(table)) {
    const tableNames = [...tableSchemas.keys()].join(', ');
    return { code: 'unknown_table', message: `table must be one of ${tableNames}` };
  }
  const { validateRow } = tableSchemas.get(table);
  if (!validateRow(row)) {
    return createRowError(describeSchemaError(validateRow.errors[0]));
  }
  if (row.id !== rowId) {
    return createRowError('row/id must equal rowId');
  }
  if (op === 'delete' && !Number.isInteger(row.deletedAt)) {
    return createRowError('row/deletedAt must be set when op is delete');
  }
  return null;
}

/** Returns the row with every field of its table, null where no push has supplied a value. */
export function fillOmittedFields(table, row) {
  return { ...tableSchemas.get(table).nullRow, ...row };
}
