import {
  findLatestPosition,
  listRowsAfterVersion,
  upsertRows,
} from '../repositories/syncRepository.js';
import { createUnauthorizedError } from '../utils/ApiError.js';
import { formatCursor, parseCursorVersion } from './syncCursor.js';
import { fillOmittedFields, findItemError } from './syncSchemas.js';

// One upsert statement cannot change a row twice.
function selectNewestItems(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = `${item.table}/${item.rowId}`;
    if (!itemsByKey.has(key) || item.row.updatedAt > itemsByKey.get(key).row.updatedAt) {
      itemsByKey.set(key, item);
    }
  }
  return [...itemsByKey.values()];
}

function toPulledItem({ table, data }) {
  const row = fillOmittedFields(table, data);
  return { table, rowId: row.id, op: row.deletedAt === null ? 'upsert' : 'delete', row };
}

export async function pushItems(pool, accountId, items) {
  const validItems = [];
  const rejectedItems = [];
  for (const item of items) {
    const itemError = findItemError(item);
    if (itemError) {
      rejectedItems.push({ table: item.table, rowId: item.rowId, ...itemError });
    } else {
      validItems.push(item);
    }
  }

  const newestItems = selectNewestItems(validItems);
  const result = await upsertRows(pool, accountId, newestItems);
  if (!result) {
    throw createUnauthorizedError();
  }
  const { epoch, baseVersion, isStoredAsPushed } = result;
  const skippableRange = {
    from: formatCursor({ epoch, accountId, version: baseVersion }),
    to: formatCursor({ epoch, accountId, version: baseVersion + newestItems.length }),
  };
  return { rejectedItems, skippableRange: isStoredAsPushed ? skippableRange : null };
}

export async function pullItems(pool, accountId, { since, limit }) {
  const latestPosition = await findLatestPosition(pool, accountId);
  if (!latestPosition) {
    throw createUnauthorizedError();
  }
  const version = since === undefined ? 0 : parseCursorVersion(since, latestPosition);
  const rows = await listRowsAfterVersion(pool, { accountId, version, limit: limit + 1 });
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map(toPulledItem),
    lastSyncAt: formatCursor({ ...latestPosition, version: pageRows.at(-1)?.version ?? version }),
    hasMore: rows.length > limit,
  };
}
