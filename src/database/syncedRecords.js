import { buildInsertStatements, buildPlaceholders, encodeRecord, queryRecords } from './records';
import { encodeValue, TABLES } from './tables';
import { wrapInWriteMode, WRITE_MODES } from './writeMode';
import { groupBy } from '../domain/arithmetic';

/** Returns a Map from id to record, with tombstones and without derived fields. */
export async function getRecordsById(database, table, ids) {
  const records = await queryRecords(
    database,
    table,
    `SELECT ${table.columns.join(', ')} FROM ${table.name}
    WHERE id IN (${buildPlaceholders(ids.length)})`,
    ids,
  );
  return new Map(records.map(record => [record.id, record]));
}

function areRecordsEqual(table, first, second) {
  return table.columns.every(column => encodeValue(first[column]) === encodeValue(second[column]));
}

/**
 * The local record stays only if it is queued and strictly newer. SQL decides that, because the
 * person can save an edit between the read and the batch.
 */
function buildOverwriteStatements(table, row) {
  const queueEntrySql = `SyncQueue WHERE tableName = '${table.key}' AND recordId = ?`;
  return [
    {
      sql: `DELETE FROM ${queueEntrySql}
        AND (SELECT updatedAt FROM ${table.name} WHERE id = recordId) <= ?`,
      parameters: [row.id, row.updatedAt],
    },
    {
      sql: `UPDATE ${table.name} SET ${table.columns.map(column => `${column} = ?`).join(', ')}
        WHERE id = ? AND NOT EXISTS (SELECT 1 FROM ${queueEntrySql})`,
      parameters: [...encodeRecord(table, row), row.id, row.id],
    },
  ];
}

async function buildTableStatements(database, table, rows) {
  const ids = rows.map(row => row.id);
  const localRecords = await getRecordsById(database, table, ids);
  const newRows = rows.filter(row => !localRecords.has(row.id));
  const changedRows = rows.filter(
    row => localRecords.has(row.id) && !areRecordsEqual(table, row, localRecords.get(row.id)),
  );
  return [
    ...buildInsertStatements(table, newRows),
    ...changedRows.flatMap(row => buildOverwriteStatements(table, row)),
  ];
}

/**
 * Stores a pulled page in one batch, and returns whether any row differed from the local one.
 * Tables and fields that only a newer app knows are ignored.
 */
export async function applyPulledItems(database, items) {
  const itemsByTable = groupBy(items, item => item.table);
  const tables = Object.values(TABLES).filter(table => itemsByTable.has(table.key));
  const statementsByTable = await Promise.all(
    tables.map(table => {
      const rows = itemsByTable.get(table.key).map(item => item.row);
      return buildTableStatements(database, table, rows);
    }),
  );
  const statements = statementsByTable.flat();
  if (statements.length > 0) {
    await database.executeBatch(wrapInWriteMode(WRITE_MODES.remote, statements));
  }
  return statements.length > 0;
}
