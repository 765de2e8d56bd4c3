import { createSqlJsDatabase } from '../dev/adapters/sqlJsDatabase';

let sqlModule;
const openConnections = [];

// Each build is large, so it loads only in the test files that open a database.
function loadSqlModule() {
  return global.SQLITE_VERSION === 'legacy' ? require('sql.js-legacy') : require('sql.js')();
}

/** Returns the database adapter over a real in-memory SQLite, empty or read from `fileBytes`. */
export async function openTestDatabase(fileBytes) {
  sqlModule ??= loadSqlModule();
  const { Database } = await sqlModule;
  const connection = new Database(fileBytes);
  openConnections.push(connection);
  return createSqlJsDatabase(connection);
}

export function closeTestDatabases() {
  openConnections.splice(0).forEach(connection => connection.close());
}
