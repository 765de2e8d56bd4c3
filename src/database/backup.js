import { buildEraseStatements, buildOwnRowsSql } from './localRecords';
import { queryRecords } from './records';
import { getStagingName } from './staging';
import { TABLES } from './tables';
import { wrapInWriteMode, WRITE_MODES } from './writeMode';
import { sumBy } from '../domain/arithmetic';

// Trips are deleted before their stops and inserted after them, so each is calculated once.
const DELETE_ORDER = Object.values(TABLES);
const INSERT_ORDER = [...DELETE_ORDER].reverse();

/** Returns the number of records by table key, tombstones included. */
export async function countStoredRecords(database) {
  const columns = DELETE_ORDER.map(
    table => `(SELECT COUNT(*) ${buildOwnRowsSql(table)}) AS ${table.key}`,
  );
  const [counts] = await database.executeQuery(`SELECT ${columns.join(', ')}`);
  return counts;
}

/** Returns one page of stored fields, tombstones included, after the id in `cursor`. */
export async function listStoredRecords(database, tableKey, { cursor, pageSize }) {
  const table = TABLES[tableKey];
  const records = await queryRecords(
    database,
    table,
    `SELECT ${table.columns.join(', ')} ${buildOwnRowsSql(table)}
    AND id > ? ORDER BY id LIMIT ${pageSize}`,
    [cursor ?? ''],
  );
  return { records, nextCursor: records.length === pageSize ? records.at(-1).id : null };
}

function getStoredTimestampSql(table) {
  return `(SELECT updatedAt FROM ${table.name} WHERE id = ${getStagingName(table)}.id)`;
}

// A backup is in id order. Inserting in time order keeps the rows of a period together on disk.
function getOrderColumn(table) {
  return 'startAt' in table.fields ? 'startAt' : 'id';
}

/** Indexes the staged rows in insertion order, which saves a sort that copies them all. */
export function indexStagedRecords(database) {
  return database.executeBatch(
    INSERT_ORDER.map(table => {
      const name = getStagingName(table);
      return { sql: `CREATE INDEX ${name}InOrder ON ${name} (${getOrderColumn(table)})` };
    }),
  );
}

function buildInsertStatement(table) {
  const columns = table.columns.join(', ');
  return {
    sql: `INSERT INTO ${table.name} (${columns})
      SELECT ${columns} FROM ${getStagingName(table)} ORDER BY ${getOrderColumn(table)}`,
  };
}

/** Returns the statements that put each staged row in place of the stored row with its id. */
function buildOverwriteStatements() {
  return [
    ...DELETE_ORDER.map(table => ({
      sql: `DELETE FROM ${table.name} WHERE id IN (SELECT id FROM ${getStagingName(table)})`,
    })),
    ...INSERT_ORDER.map(buildInsertStatement),
  ];
}

/** Of two rows with one id, the newer stays. Returns the number of rows that were written. */
export async function mergeStagedRecords(database) {
  const discardStatements = DELETE_ORDER.map(table => ({
    sql: `DELETE FROM ${getStagingName(table)} WHERE updatedAt <= ${getStoredTimestampSql(table)}`,
  }));
  await database.executeBatch(
    wrapInWriteMode(WRITE_MODES.preserveTimestamp, [
      ...discardStatements,
      ...buildOverwriteStatements(),
    ]),
  );
  const counts = await database.executeQuery(
    DELETE_ORDER.map(table => `SELECT COUNT(*) AS rowCount FROM ${getStagingName(table)}`).join(
      ' UNION ALL ',
    ),
  );
  return sumBy(counts, count => count.rowCount);
}

/** Erasing invalidates the sync cursor, so a later sign-in pulls everything. */
export function replaceLocalRecords(database) {
  return database.executeBatch(
    wrapInWriteMode(WRITE_MODES.preserveTimestamp, [
      ...buildEraseStatements(),
      ...INSERT_ORDER.map(buildInsertStatement),
    ]),
  );
}

/**
 * Replaces as a local edit would, so that it wins on every device: an absent row becomes a
 * tombstone, and a restored row gets an `updatedAt` after that of the row that it replaces.
 */
export function replaceSyncedRecords(database) {
  const prepareStatements = DELETE_ORDER.flatMap(table => [
    {
      sql: `UPDATE ${table.name} SET deletedAt = ? WHERE deletedAt IS NULL AND id IN (
        SELECT id ${buildOwnRowsSql(table)} EXCEPT SELECT id FROM ${getStagingName(table)}
      )`,
      parameters: [Date.now()],
    },
    {
      sql: `UPDATE ${getStagingName(table)} SET updatedAt = ${getStoredTimestampSql(table)}
        WHERE updatedAt < ${getStoredTimestampSql(table)}`,
    },
  ]);
  return database.executeBatch([...prepareStatements, ...buildOverwriteStatements()]);
}
