import { buildPlaceholders } from './records';
import { getStagingName } from './staging';
import { TABLES } from './tables';
import { splitIntoChunks } from '../domain/arithmetic';

const IDS_PER_STATEMENT = 900;

function buildUnusedSql(ownerName, column, tableNames) {
  return tableNames
    .map(
      name =>
        `NOT EXISTS (SELECT 1 FROM ${name} WHERE ${column} = ${ownerName}.id AND deletedAt IS NULL)`,
    )
    .join(' AND ');
}

// In the order of deletion. A vehicle or network stays if it gained other records meanwhile.
const DELETION_CONDITIONS = {
  trips: '1',
  chargingStops: '1',
  networks: buildUnusedSql('Network', 'networkId', ['ChargingStop', 'SavedLocation']),
  vehicles: buildUnusedSql('Vehicle', 'vehicleId', ['Trip', 'ChargingStop']),
};

/** Returns the live rows that share an id or a start with one of at most 999 `candidates`. */
export async function listPossibleDuplicates(database, table, identityColumn, candidates) {
  function queryRows(column) {
    const values = candidates.map(candidate => candidate[column]).filter(Boolean);
    const sql = `SELECT id, vehicleId, startAt, ${identityColumn} FROM ${table.name}
      WHERE ${column} IN (${buildPlaceholders(values.length)}) AND deletedAt IS NULL`;
    return values.length > 0 ? database.executeQuery(sql, values) : [];
  }
  return [...(await queryRows('id')), ...(await queryRows('startAt'))];
}

/** Returns the Set of staged ids that a live row already has. */
export async function listStoredStagedIds(database, table) {
  const rows = await database.executeQuery(
    `SELECT id FROM ${table.name}
    WHERE id IN (SELECT id FROM ${getStagingName(table)}) AND deletedAt IS NULL`,
  );
  return new Set(rows.map(row => row.id));
}

/**
 * Inserts the staged rows in the local write mode, except where a live row has the id. A row that
 * replaces a tombstone starts from its `updatedAt`, so that it wins over the deletion in sync.
 */
export function insertStagedRecords(database, tableKeys) {
  const statements = tableKeys.flatMap(tableKey => {
    const { name, columns } = TABLES[tableKey];
    const stagingName = getStagingName(TABLES[tableKey]);
    const storedRowSql = `FROM ${name} WHERE id = ${stagingName}.id`;
    return [
      `DELETE FROM ${stagingName} WHERE EXISTS (SELECT 1 ${storedRowSql} AND deletedAt IS NULL)`,
      `UPDATE ${stagingName} SET updatedAt = (SELECT updatedAt ${storedRowSql})
        WHERE EXISTS (SELECT 1 ${storedRowSql})`,
      `DELETE FROM ${name} WHERE id IN (SELECT id FROM ${stagingName})`,
      `INSERT INTO ${name} (${columns.join(', ')}) SELECT ${columns.join(', ')} FROM ${stagingName}`,
    ];
  });
  return database.executeBatch(statements.map(sql => ({ sql })));
}

/** Turns the records of an import, whose ids are listed by table key, into tombstones at once. */
export function deleteImportedRecords(database, idsByTable) {
  const deletedAt = Date.now();
  const statements = Object.entries(DELETION_CONDITIONS).flatMap(([tableKey, conditionSql]) =>
    splitIntoChunks(idsByTable[tableKey] ?? [], IDS_PER_STATEMENT).map(ids => ({
      sql: `UPDATE ${TABLES[tableKey].name} SET deletedAt = ?
        WHERE id IN (${buildPlaceholders(ids.length)}) AND deletedAt IS NULL AND ${conditionSql}`,
      parameters: [deletedAt, ...ids],
    })),
  );
  return database.executeBatch(statements);
}
