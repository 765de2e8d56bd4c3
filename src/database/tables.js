import { RECORD_FIELDS } from '../domain/recordFields';

function defineTable(key, name) {
  const fields = RECORD_FIELDS[key];
  const columns = Object.keys(fields);
  return {
    key,
    name,
    fields,
    columns,
    editableColumns: columns.filter(column => column !== 'id' && column !== 'updatedAt'),
    booleanColumns: columns.filter(column => fields[column].type === 'boolean'),
    listColumns: columns.filter(column => fields[column].type === 'list'),
  };
}

/** The synced tables. `key` is the table's name in the API and in backups, `name` in SQLite. */
export const TABLES = {
  vehicles: defineTable('vehicles', 'Vehicle'),
  networks: defineTable('networks', 'Network'),
  savedLocations: defineTable('savedLocations', 'SavedLocation'),
  trips: defineTable('trips', 'Trip'),
  chargingStops: defineTable('chargingStops', 'ChargingStop'),
};

export function encodeValue(value) {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : (value ?? null);
}

export function decodeRow(table, row) {
  const record = { ...row };
  for (const column of table.booleanColumns) {
    record[column] = row[column] === 1;
  }
  for (const column of table.listColumns) {
    record[column] = JSON.parse(row[column]);
  }
  return record;
}
