import { TABLES } from './tables';

/** Returns the FROM and WHERE of the table's rows that belong to the person. */
export function buildOwnRowsSql(table) {
  return `FROM ${table.name} WHERE ${table === TABLES.networks ? 'builtIn = 0' : '1'}`;
}

/** The id changes whenever the records are replaced, which invalidates the sync cursor. */
export async function getDatabaseId(database) {
  const [{ id }] = await database.executeQuery('SELECT id FROM DatabaseIdentity');
  return id;
}

/** Tombstones count, because they hold the whole record. */
export async function hasAnyRecord(database) {
  const conditions = Object.values(TABLES).map(
    table => `EXISTS (SELECT 1 ${buildOwnRowsSql(table)})`,
  );
  const [{ hasRecord }] = await database.executeQuery(
    `SELECT ${conditions.join(' OR ')} AS hasRecord`,
  );
  return hasRecord === 1;
}

/** Returns the number of live records by table key. */
export async function countLiveRecords(database) {
  const columns = Object.values(TABLES).map(
    table => `(SELECT COUNT(*) ${buildOwnRowsSql(table)} AND deletedAt IS NULL) AS ${table.key}`,
  );
  const [counts] = await database.executeQuery(`SELECT ${columns.join(', ')}`);
  return counts;
}

/** Leaves no tombstones, so no other device changes. */
export function buildEraseStatements() {
  return [
    ...Object.values(TABLES).map(table => ({ sql: `DELETE ${buildOwnRowsSql(table)}` })),
    { sql: 'DELETE FROM SyncQueue' },
    { sql: 'DELETE FROM EmptyLookup' },
    { sql: 'UPDATE DatabaseIdentity SET id = lower(hex(randomblob(16)))' },
  ];
}

export function eraseAllRecords(database) {
  return database.executeBatch(buildEraseStatements());
}
