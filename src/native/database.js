import SQLite from 'react-native-sqlite-storage';

// The library's promise mode resolves `openDatabase` even when opening fails, so this module uses
// callbacks. The library passes plain objects to them as errors.
function runWithCallbacks(operation) {
  return new Promise((resolve, reject) => {
    operation(resolve, error => reject(new Error(error.message)));
  });
}

function openConnection() {
  // The default iOS location is excluded from device backups.
  const options = { name: 'wattmile.db', location: 'Library' };
  return runWithCallbacks((onSuccess, onError) => SQLite.openDatabase(options, onSuccess, onError));
}

export function createDatabase() {
  let connectionPromise = null;

  function getConnection() {
    connectionPromise ??= openConnection().catch(error => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    async executeQuery(sql, parameters = []) {
      const connection = await getConnection();
      const result = await runWithCallbacks((onSuccess, onError) =>
        connection.executeSql(sql, parameters, onSuccess, onError),
      );
      return result.rows.raw();
    },

    // `transaction()` commits at its first `await`, whereas `sqlBatch()` is atomic.
    async executeBatch(statements) {
      const connection = await getConnection();
      const batch = statements.map(({ sql, parameters = [] }) => [sql, parameters]);
      await runWithCallbacks((onSuccess, onError) =>
        connection.sqlBatch(batch, onSuccess, onError),
      );
    },
  };
}
