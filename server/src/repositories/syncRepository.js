// The UPDATE locks the account until commit, so versions become visible in ascending order and a
// cursor cannot pass an uncommitted row. ON CONFLICT reads the latest committed row, not the
// statement's snapshot, so a push that waits for that lock still compares against current data.
const UPSERT_ROWS_SQL = `
  WITH counter AS (
    UPDATE accounts SET last_version = last_version + $3 WHERE id = $1
    RETURNING last_version - $3 AS base_version
  ), upserted AS (
    INSERT INTO sync_rows AS stored (account_id, row_id, version, table_name, data)
    SELECT $1, (item ->> 'rowId')::uuid, base_version + item_number, item ->> 'table', item -> 'row'
    FROM counter, jsonb_array_elements($2) WITH ORDINALITY AS items (item, item_number)
    ON CONFLICT (account_id, row_id, table_name) DO UPDATE
    SET version = excluded.version,
        data = CASE
          WHEN excluded.data -> 'updatedAt' > stored.data -> 'updatedAt'
          THEN stored.data || excluded.data
          ELSE stored.data
        END
    WHERE stored.data || excluded.data <> stored.data
    RETURNING version, data
  )
  SELECT epoch, base_version, NOT EXISTS (
    SELECT FROM upserted WHERE data <> $2 -> (version - base_version - 1)::integer -> 'row'
  ) AS is_stored_as_pushed
  FROM counter, sync_epoch`;

/**
 * Merges each strictly newer row into the stored one. A stale row that differs only gives the
 * stored row a new version, so that its sender pulls it. `items` holds each row at most once.
 * Returns `{epoch, baseVersion, isStoredAsPushed}`, if the account exists. The push takes one
 * version per item, after `baseVersion`.
 */
export async function upsertRows(database, accountId, items) {
  const itemsJson = JSON.stringify(items.map(({ table, rowId, row }) => ({ table, rowId, row })));
  const { rows } = await database.query(UPSERT_ROWS_SQL, [accountId, itemsJson, items.length]);
  return rows.map(row => ({
    epoch: row.epoch,
    baseVersion: Number(row.base_version),
    isStoredAsPushed: row.is_stored_as_pushed,
  }))[0];
}

/** Returns `{epoch, accountId, version}` for the account's latest version, if the account exists. */
export async function findLatestPosition(database, accountId) {
  const { rows } = await database.query(
    'SELECT epoch, last_version FROM accounts, sync_epoch WHERE id = $1',
    [accountId],
  );
  return rows[0] && { epoch: rows[0].epoch, accountId, version: Number(rows[0].last_version) };
}

export async function listRowsAfterVersion(database, { accountId, version, limit }) {
  // Given a constant LIMIT and stale statistics, as after a first upload, the planner sorts all the
  // account's remaining rows for each page. A subquery hides the value, so it scans the index.
  const { rows } = await database.query(
    `SELECT table_name AS "table", version, data FROM sync_rows
     WHERE account_id = $1 AND version > $2
     ORDER BY version LIMIT (SELECT $3::integer)`,
    [accountId, version, limit],
  );
  return rows;
}

/** The new epoch is random, because a restored counter could repeat an epoch that is in use. */
export async function rotateEpoch(database) {
  await database.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
}
