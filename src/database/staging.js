import { buildInsertStatements } from './records';
import { TABLES } from './tables';

export function getStagingName(table) {
  return `Staged${table.name}`;
}

function buildDropStatements() {
  return Object.values(TABLES).map(table => ({
    sql: `DROP TABLE IF EXISTS ${getStagingName(table)}`,
  }));
}

/**
 * Runs `operation()` with an empty temporary copy of each synced table. A write that is too large
 * for one batch fills these in chunks, and then moves the rows in one atomic batch.
 */
export async function runWithStagingTables(database, operation) {
  const createStatements = Object.values(TABLES).flatMap(table => {
    const name = getStagingName(table);
    const columns = table.columns.join(', ');
    return [
      { sql: `CREATE TEMP TABLE ${name} AS SELECT ${columns} FROM ${table.name} WHERE 0` },
      { sql: `CREATE INDEX ${name}ById ON ${name} (id)` },
    ];
  });
  await database.executeBatch([...buildDropStatements(), ...createStatements]);
  try {
    return await operation();
  } finally {
    await database.executeBatch(buildDropStatements());
  }
}

export function stageRecords(database, table, records) {
  return database.executeBatch(buildInsertStatements(table, records, getStagingName(table)));
}
