import { v4 as createUuid } from 'uuid';

import { decodeRow, encodeValue } from './tables';
import { splitIntoChunks } from '../domain/arithmetic';
import { createEmptyRecord } from '../domain/recordFields';

// SQLite before 3.32, which Android ships up to version 11, accepts no more variables a statement.
const MAX_VARIABLE_COUNT = 999;

export function buildPlaceholders(count) {
  return Array(count).fill('?').join(', ');
}

export function encodeRecord(table, record) {
  return table.columns.map(column => encodeValue(record[column]));
}

/** Returns a whole record with a new id. Its trigger sets `updatedAt` on a local insert. */
export function createRecord(table, values) {
  return {
    ...createEmptyRecord(table.key),
    ...values,
    id: values.id ?? createUuid(),
    updatedAt: 0,
  };
}

/** Returns multi-row INSERT statements for `records`. `targetName` can name a staging table. */
export function buildInsertStatements(table, records, targetName = table.name) {
  const rowSql = `(${buildPlaceholders(table.columns.length)})`;
  const rowsPerStatement = Math.floor(MAX_VARIABLE_COUNT / table.columns.length);
  return splitIntoChunks(records, rowsPerStatement).map(chunk => ({
    sql: `INSERT INTO ${targetName} (${table.columns.join(', ')})
      VALUES ${chunk.map(() => rowSql).join(', ')}`,
    parameters: chunk.flatMap(record => encodeRecord(table, record)),
  }));
}

/**
 * Returns the statement, if any, that writes the table's columns in `changes`. It skips a row that
 * already has those values, so an unchanged record keeps its `updatedAt` and is not queued.
 */
export function buildUpdateStatements(table, id, changes, conditionSql = '1') {
  const columns = table.editableColumns.filter(column => column in changes);
  if (columns.length === 0) {
    return [];
  }
  const values = columns.map(column => encodeValue(changes[column]));
  const assignmentSql = columns.map(column => `${column} = ?`).join(', ');
  const isChangedSql = columns.map(column => `${column} IS NOT ?`).join(' OR ');
  return [
    {
      sql: `UPDATE ${table.name} SET ${assignmentSql}
        WHERE id = ? AND (${isChangedSql}) AND (${conditionSql})`,
      parameters: [...values, id, ...values],
    },
  ];
}

export async function queryRecords(database, table, sql, parameters) {
  const rows = await database.executeQuery(sql, parameters);
  return rows.map(row => decodeRow(table, row));
}

/** Returns the record, deleted or not, or null. */
export async function getRecord(database, table, id) {
  const sql = `SELECT * FROM ${table.name} WHERE id = ?`;
  const [record] = await queryRecords(database, table, sql, [id]);
  return record ?? null;
}

/** Returns the id of the new record. */
export async function insertRecord(database, table, values) {
  const record = createRecord(table, values);
  await database.executeBatch(buildInsertStatements(table, [record]));
  return record.id;
}

export async function updateRecord(database, table, { id, ...changes }) {
  const statements = buildUpdateStatements(table, id, changes);
  if (statements.length > 0) {
    await database.executeBatch(statements);
  }
  return id;
}

/** Leaves a tombstone, which syncs like any other edit. */
export function deleteRecord(database, table, id) {
  return updateRecord(database, table, { id, deletedAt: Date.now() });
}

export function undeleteRecord(database, table, id) {
  return updateRecord(database, table, { id, deletedAt: null });
}
