import { Readable } from 'node:stream';
import { runInTransaction } from '../config/database.js';

const BATCH_SIZE = 5000;

/**
 * Runs `callback(client)` in one transaction, so that servers read the old rows until it commits,
 * and keep them if it fails. Then reclaims the old rows of `tables`.
 */
export async function runImport(pool, tables, callback) {
  const result = await runInTransaction(pool, async client => {
    const { rows } = await client.query(
      "SELECT pg_try_advisory_xact_lock(hashtext('wattmile import')) AS is_locked",
    );
    if (!rows[0].is_locked) {
      throw new Error('Another import is running on this database.');
    }
    // The defaults suit small queries; these let sorts and index updates work in large batches.
    await client.query("SET LOCAL work_mem = '128MB'; SET LOCAL gin_pending_list_limit = '64MB'");
    return callback(client);
  });
  await pool.query(`VACUUM (ANALYZE) ${tables.join(', ')}`);
  return result;
}

async function* serializeBatches(rows) {
  let batch = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      yield JSON.stringify(batch);
      batch = [];
    }
  }
  yield JSON.stringify(batch);
}

/** Inserts objects whose keys are the columns of `table`, in batches. Returns their count. */
export async function insertRows(client, table, rows, report) {
  let rowCount = 0;
  // The stream prepares the next batch while PostgreSQL inserts the current one.
  for await (const batchJson of Readable.from(serializeBatches(rows))) {
    const result = await client.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [batchJson],
    );
    rowCount += result.rowCount;
    report.recordProgress(table, rowCount);
  }
  return rowCount;
}
