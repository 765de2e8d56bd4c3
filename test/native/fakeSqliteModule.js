import { NativeModules } from 'react-native';

import { openTestDatabase } from '../sqlite';

/** Installs the native half of react-native-sqlite-storage, over a new in-memory database. */
export async function installFakeSqliteModule() {
  const database = await openTestDatabase();

  async function runStatement({ sql, params }) {
    try {
      return { type: 'success', result: { rows: await database.executeQuery(sql, params) } };
    } catch (error) {
      return { type: 'error', result: { message: error.message } };
    }
  }

  NativeModules.SQLite = {
    open: jest.fn((options, onSuccess) => onSuccess()),
    async backgroundExecuteSqlBatch({ executes }, onSuccess) {
      const results = [];
      for (const statement of executes) {
        results.push(await runStatement(statement));
      }
      onSuccess(results);
    },
  };
  return NativeModules.SQLite;
}
