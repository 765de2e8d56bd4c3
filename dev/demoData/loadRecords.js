import { migrateDatabase } from '../../src/database/migrateDatabase';
import { buildInsertStatements } from '../../src/database/records';
import { TABLES } from '../../src/database/tables';
import { wrapInWriteMode, WRITE_MODES } from '../../src/database/writeMode';
import { splitIntoChunks, sumBy } from '../../src/domain/arithmetic';

const RECORDS_PER_BATCH = 5000;

/**
 * Migrates `database` and inserts a generator's `records`, queued for sync like logged ones.
 * `onProgress` receives the loaded fraction after each batch, and is awaited.
 */
export async function loadRecords(database, records, { onProgress } = {}) {
  await migrateDatabase(database);
  const totalCount = sumBy(Object.values(records), tableRecords => tableRecords.length);
  let loadedCount = 0;
  for (const [tableKey, tableRecords] of Object.entries(records)) {
    for (const chunk of splitIntoChunks(tableRecords, RECORDS_PER_BATCH)) {
      const statements = buildInsertStatements(TABLES[tableKey], chunk);
      await database.executeBatch(wrapInWriteMode(WRITE_MODES.preserveTimestamp, statements));
      loadedCount += chunk.length;
      await onProgress?.(loadedCount / totalCount);
    }
  }
}
