import waitForAll from './waitForAll';
import {
  acknowledgeEntries,
  countQueueEntries,
  listPendingEntries,
} from '../../database/syncQueue';
import { TABLES } from '../../database/tables';
import removeInvalidCharacters from '../../domain/removeInvalidCharacters';

/** Returns `record` itself if its text is valid, and otherwise a repaired copy. */
function repairText({ columns, fields }, record) {
  let row = record;
  for (const column of columns) {
    if (fields[column].type === 'text' && record[column] !== null) {
      const text = removeInvalidCharacters(record[column]);
      row = text === record[column] ? row : { ...row, [column]: text };
    }
  }
  return row;
}

function createItem({ tableKey, record }) {
  const row = repairText(TABLES[tableKey], record);
  return { table: tableKey, rowId: row.id, op: row.deletedAt === null ? 'upsert' : 'delete', row };
}

/** Returns the cursor, moved past the batch if pulling it would only bring the same rows back. */
async function pushBatch({ api, batchSizer, database, saveCursor, signal }, entries, cursor) {
  // An entry has no record if that was erased from the phone.
  const sentEntries = entries.filter(entry => entry.record);
  const items = sentEntries.map(createItem);
  const { rejectedItems, skippableRange } = await batchSizer.measureRequest(() =>
    api.pushItems(items, { signal }),
  );
  const rejections = rejectedItems.map(({ table, rowId, code }) => ({
    id: sentEntries.find(entry => entry.tableKey === table && entry.record.id === rowId).id,
    code,
  }));
  const entryIds = entries.map(entry => entry.id);
  await acknowledgeEntries(database, entryIds, rejections);

  const hasRepairedRow = items.some((item, index) => item.row !== sentEntries[index].record);
  if (hasRepairedRow || skippableRange?.from !== cursor.lastSyncAt) {
    return cursor;
  }
  const nextCursor = { ...cursor, lastSyncAt: skippableRange.to };
  await saveCursor(nextCursor);
  return nextCursor;
}

/**
 * Sends the queue in batches, until it is empty or `context.signal` aborts, and returns the cursor
 * to pull from. The next batch is read while the current one is in flight.
 */
export async function pushQueue(context, initialCursor) {
  const { batchSizer, database, signal, onProgress } = context;
  const readBatch = afterId => listPendingEntries(database, batchSizer.getSize(), afterId);
  const { pendingCount } = await countQueueEntries(database);
  let cursor = initialCursor;
  let completedCount = 0;
  let entries = await readBatch(0);
  while (entries.length > 0 && !signal.aborted) {
    // Edits during the push add entries.
    const totalCount = Math.max(pendingCount, completedCount + entries.length);
    onProgress({ phase: 'push', completedCount, totalCount });
    const [nextCursor, nextEntries] = await waitForAll([
      pushBatch(context, entries, cursor),
      readBatch(Math.max(...entries.map(entry => entry.id))),
    ]);
    cursor = nextCursor;
    completedCount += entries.length;
    entries = nextEntries.length > 0 ? nextEntries : await readBatch(0);
  }
  return cursor;
}
