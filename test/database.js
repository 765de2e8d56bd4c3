import { openTestDatabase } from './sqlite';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { buildInsertStatements } from '../src/database/records';
import { TABLES } from '../src/database/tables';
import { wrapInWriteMode, WRITE_MODES } from '../src/database/writeMode';

/** Stores `{ vehicles, trips, … }` as if pulled: `updatedAt` stays and nothing is queued. */
export function insertRecords(database, records, mode = WRITE_MODES.remote) {
  const statements = Object.entries(records).flatMap(([tableKey, tableRecords]) =>
    buildInsertStatements(TABLES[tableKey], tableRecords),
  );
  return database.executeBatch(wrapInWriteMode(mode, statements));
}

/** Returns a migrated database that holds `records`, and is closed after the test. */
export async function createTestDatabase(records = {}) {
  const database = await openTestDatabase();
  await migrateDatabase(database);
  await insertRecords(database, records);
  return database;
}

export function listQueueEntries(database) {
  return database.executeQuery('SELECT tableName, recordId, op FROM SyncQueue ORDER BY id');
}
