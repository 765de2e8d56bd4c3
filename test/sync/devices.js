import { buildOwnRowsSql } from '../../src/database/localRecords';
import { queryRecords } from '../../src/database/records';
import { TABLES } from '../../src/database/tables';
import { createBatchSizer } from '../../src/services/sync/batchSizer';
import { synchronize } from '../../src/services/sync/synchronize';

export const EMAIL = 'driver@example.com';

/** Signs in on the fake or the real server, and returns `{ api, account, token }`. */
export async function createSession(server, email = EMAIL) {
  let session;
  const api = server.createApi({ getToken: async () => session?.token });
  await api.requestCode({ email });
  session = await api.createToken({ email, code: await server.readCode(email) });
  return { api, ...session };
}

/** Returns a signed-in phone without its store. `sync(overrides)` runs the sync service once. */
export async function createDevice(server, database, email) {
  const { api, account } = await createSession(server, email);
  const device = {
    api,
    database,
    accountId: account.id,
    cursor: null,
    batchSizer: createBatchSizer(),
  };
  device.sync = overrides =>
    synchronize({
      ...device,
      signal: new AbortController().signal,
      saveCursor: cursor => {
        device.cursor = cursor;
      },
      onProgress: () => {},
      onChange: () => {},
      ...overrides,
    });
  return device;
}

/** Returns every record and tombstone by table key, with derived fields, in id order. */
export async function readAllRecords(database) {
  const records = {};
  for (const table of Object.values(TABLES)) {
    const sql = `SELECT * ${buildOwnRowsSql(table)} ORDER BY id`;
    records[table.key] = await queryRecords(database, table, sql);
  }
  return records;
}

export function createItem(table, row) {
  return { table, rowId: row.id, op: row.deletedAt ? 'delete' : 'upsert', row };
}
