import pg from 'pg';
import { executeQuery } from '../../dev/database.js';
import { waitUntil } from './waitUntil.js';

/** Runs `sql` in an open transaction, which keeps its locks until the returned function commits. */
export async function holdLocks(context, { databaseUrl }, sql, parameters) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  context.after(() => client.end());
  await client.query('BEGIN');
  await client.query(sql, parameters);
  return () => client.query('COMMIT');
}

/** Resolves with the backend process ids once `queryCount` queries are waiting for a lock. */
export function waitForBlockedQueries({ databaseUrl }, queryCount) {
  return waitUntil(async () => {
    const { rows } = await executeQuery(
      databaseUrl,
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length === queryCount && rows.map(({ pid }) => pid);
  });
}
