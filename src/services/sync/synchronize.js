import { pushQueue } from './pushQueue';
import waitForAll from './waitForAll';
import { getDatabaseId } from '../../database/localRecords';
import { applyPulledItems } from '../../database/syncedRecords';
import { queueAllRecords } from '../../database/syncQueue';

const UNUSABLE_CURSOR_CODES = ['stale_cursor', 'invalid_cursor'];

function fetchPage({ api, batchSizer, signal }, since) {
  return batchSizer.measureRequest(() =>
    api.pullItems(since, { limit: batchSizer.getSize(), signal }),
  );
}

/** The page commits before its cursor is saved, so a crash between the two only replays it. */
async function storePage({ database, saveCursor, onChange }, scope, { items, lastSyncAt }) {
  if (await applyPulledItems(database, items)) {
    onChange();
  }
  await saveCursor({ ...scope, lastSyncAt });
}

/** The next page is in flight while the current one is stored. */
async function pushAndPull(context, scope, since, initialPulledCount = 0) {
  const { signal, onProgress } = context;
  const cursor = await pushQueue(context, { ...scope, lastSyncAt: since });
  if (signal.aborted) {
    return;
  }
  let completedCount = initialPulledCount;
  onProgress({ phase: 'pull', completedCount });
  let page = await fetchPage(context, cursor.lastSyncAt);
  while (page) {
    const [nextPage] = await waitForAll([
      page.hasMore && !signal.aborted ? fetchPage(context, page.lastSyncAt) : null,
      storePage(context, scope, page),
    ]);
    completedCount += page.items.length;
    onProgress({ phase: 'pull', completedCount });
    page = nextPage;
  }
}

/**
 * Exchanges every row. The first page precedes the push, because only a phone that holds a cursor
 * learns that the server was restored and has lost the rows it acknowledged.
 */
async function exchangeAllRows(context, scope) {
  await queueAllRecords(context.database);
  const firstPage = await fetchPage(context);
  await storePage(context, scope, firstPage);
  await pushAndPull(context, scope, firstPage.lastSyncAt, firstPage.items.length);
}

/**
 * Pushes the queue and pulls what changed. A failure or an abort loses nothing, and the next call
 * continues from there. Calls must not overlap.
 *
 * @param {object} context Holds the `api` and `database` adapters, `accountId` and `signal`.
 * @param {object} context.batchSizer A result of createBatchSizer, kept between calls.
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
    await pushAndPull(context, scope, cursor.lastSyncAt);
  } catch (error) {
    if (!UNUSABLE_CURSOR_CODES.includes(error.code)) {
      throw error;
    }
    await exchangeAllRows(context, scope);
  }
}
