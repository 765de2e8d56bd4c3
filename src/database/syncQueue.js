import { buildOwnRowsSql } from './localRecords';
import { buildPlaceholders } from './records';
import { getRecordsById } from './syncedRecords';
import { TABLES } from './tables';
import { groupBy } from '../domain/arithmetic';

const MAX_LISTED_REJECTION_COUNT = 50;

/** Returns the oldest entries that match `conditionSql`, each with its current `record`. */
async function listEntries(database, conditionSql, limit) {
  const entries = await database.executeQuery(
    `SELECT id, tableName, recordId FROM SyncQueue WHERE ${conditionSql} ORDER BY id LIMIT ${limit}`,
  );
  const entriesByTable = await Promise.all(
    [...groupBy(entries, entry => entry.tableName)].map(async ([tableKey, tableEntries]) => {
      const recordIds = tableEntries.map(entry => entry.recordId);
      const records = await getRecordsById(database, TABLES[tableKey], recordIds);
      return tableEntries.map(({ id, recordId }) => ({
        id,
        tableKey,
        record: records.get(recordId),
      }));
    }),
  );
  return entriesByTable.flat();
}

export function listPendingEntries(database, limit, afterId) {
  return listEntries(database, `rejectionCode IS NULL AND id > ${afterId}`, limit);
}

export function listRejectedEntries(database) {
  return listEntries(database, 'rejectionCode IS NOT NULL', MAX_LISTED_REJECTION_COUNT);
}

export async function countQueueEntries(database) {
  const [counts] = await database.executeQuery(
    `SELECT COUNT(*) - COUNT(rejectionCode) AS pendingCount, COUNT(rejectionCode) AS rejectedCount
    FROM SyncQueue`,
  );
  return counts;
}

/**
 * Marks the entries in `rejections`, which are `{ id, code }`, and removes the rest of `entryIds`.
 * An edit replaces its record's entry, so one that was made during the push stays queued.
 */
export function acknowledgeEntries(database, entryIds, rejections) {
  return database.executeBatch([
    ...rejections.map(({ id, code }) => ({
      sql: 'UPDATE SyncQueue SET rejectionCode = ? WHERE id = ?',
      parameters: [code, id],
    })),
    {
      sql: `DELETE FROM SyncQueue
        WHERE id IN (${buildPlaceholders(entryIds.length)}) AND rejectionCode IS NULL`,
      parameters: entryIds,
    },
  ]);
}

export function requeueRejectedEntries(database) {
  return database.executeBatch([
    { sql: 'UPDATE SyncQueue SET rejectionCode = NULL WHERE rejectionCode IS NOT NULL' },
  ]);
}

/** Queues every record and tombstone that has no entry, and keeps each `updatedAt`. */
export function queueAllRecords(database) {
  return database.executeBatch(
    Object.values(TABLES).map(table => ({
      sql: `INSERT OR IGNORE INTO SyncQueue (tableName, recordId, op, queuedAt)
        SELECT ?, id, CASE WHEN deletedAt IS NULL THEN 'upsert' ELSE 'delete' END, ?
        ${buildOwnRowsSql(table)}`,
      parameters: [table.key, Date.now()],
    })),
  );
}
