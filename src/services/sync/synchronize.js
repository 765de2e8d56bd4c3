import { pushQueue } from './pushQueue';
import { getDatabaseId } from '../../database/localRecords';
import { applyPulledItems } from '../../database/syncedRecords';
import { queueAllRecords } from '../../database/syncQueue';

const UNUSABLE_CURSOR_CODES = ['stale_cursor', 'invalid_cursor'];

/** The page commits before its cursor is saved, so a crash between the two only replays it. */
async function pullPage({ api, database, signal, saveCursor, onChange }, cursor) {
  const { items, lastSyncAt, hasMore } = await api.pullItems(cursor.lastSyncAt, { signal });
  if (await applyPulledItems(database, items)) {
    onChange();
  }
  const nextCursor = { ...cursor, lastSyncAt };
  await saveCursor(nextCursor);
  return { cursor: nextCursor, itemCount: items.length, hasMore };
}

async function pushAndPull(context, cursor, initialPulledCount = 0) {
  await pushQueue(context);
  let completedCount = initialPulledCount;
  let page = { cursor, hasMore: true };
  while (page.hasMore && !context.signal.aborted) {
    context.onProgress({ phase: 'pull', completedCount });
    page = await pullPage(context, page.cursor);
    completedCount += page.itemCount;
  }
}

/**
 * Exchanges every row. The first page precedes the push, because only a phone that holds a cursor
 * learns that the server was restored and has lost the rows it acknowledged.
 */
async function exchangeAllRows(context, scope) {
  await queueAllRecords(context.database);
  const firstPage = await pullPage(context, scope);
  await pushAndPull(context, firstPage.cursor, firstPage.itemCount);
}

/**
 * Pushes the queue and pulls what changed. A failure or an abort loses nothing, and the next call
 * continues from there. Calls must not overlap.
 *
 * @param {object} context Holds the `api` and `database` adapters, `accountId` and `signal`.
 * @param {?{ accountId: string, databaseId: string, lastSyncAt: string }} context.cursor The last
 *   value passed to `context.saveCursor`. It is ignored for another account or database.
 * @param {Function} context.onProgress Receives `{ phase, completedCount, totalCount? }`.
 * @param {Function} context.onChange Runs after each page that writes to the database.
 */
export async function synchronize(context) {
  const { accountId, cursor, database } = context;
  const scope = { accountId, databaseId: await getDatabaseId(database) };
  if (cursor?.accountId !== accountId || cursor.databaseId !== scope.databaseId) {
    await exchangeAllRows(context, scope);
    return;
  }
  try {
    await pushAndPull(context, cursor);
  } catch (error) {
    if (!UNUSABLE_CURSOR_CODES.includes(error.code)) {
      throw error;
    }
    await exchangeAllRows(context, scope);
  }
}
