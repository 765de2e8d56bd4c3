import { createSqlJsDatabase } from './sqlJsDatabase';

const MAX_IMMEDIATE_SAVE_BYTES = 8 * 1024 * 1024;
const SAVE_DELAY_MS = 1000;
const READ_PATTERN = /^\s*(SELECT|WITH|EXPLAIN|PRAGMA)\b/i;

function readValue(connection, sql) {
  return connection.exec(sql)[0].values[0][0];
}

function hasTemporaryTables(connection) {
  return readValue(connection, 'SELECT COUNT(*) FROM sqlite_temp_master') > 0;
}

function getSizeBytes(connection) {
  return readValue(connection, 'PRAGMA page_count') * readValue(connection, 'PRAGMA page_size');
}

/** `export()` reopens the connection, which drops temporary tables; exporting a copy keeps them. */
function exportBytes(sqlJs, connection) {
  if (!hasTemporaryTables(connection)) {
    return connection.export();
  }
  const copy = new sqlJs.Database();
  try {
    connection.run('VACUUM INTO ?', [readValue(copy, 'SELECT file FROM pragma_database_list')]);
    return copy.export();
  } finally {
    copy.close();
  }
}

/**
 * Returns the database adapter over `connection`, passing the file's bytes to `writeSnapshot`
 * after writes. An ordinary write resolves once it is saved, so a reload cannot lose it. A large
 * database, or one with a job's temporary tables, is saved when the writes pause.
 */
export function createPersistentDatabase({ sqlJs, connection, writeSnapshot }) {
  const database = createSqlJsDatabase(connection);
  let saveTimeout;

  function saveSnapshot() {
    return writeSnapshot(exportBytes(sqlJs, connection));
  }

  async function persistWrite() {
    clearTimeout(saveTimeout);
    if (hasTemporaryTables(connection) || getSizeBytes(connection) > MAX_IMMEDIATE_SAVE_BYTES) {
      saveTimeout = setTimeout(saveSnapshot, SAVE_DELAY_MS);
    } else {
      await saveSnapshot();
    }
  }

  return {
    async executeQuery(sql, parameters) {
      const rows = await database.executeQuery(sql, parameters);
      if (!READ_PATTERN.test(sql)) {
        await persistWrite();
      }
      return rows;
    },

    async executeBatch(statements) {
      await database.executeBatch(statements);
      await persistWrite();
    },
  };
}
