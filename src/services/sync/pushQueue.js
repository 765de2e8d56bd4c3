import {
  acknowledgeEntries,
  countQueueEntries,
  listPendingEntries,
} from '../../database/syncQueue';
import { TABLES } from '../../database/tables';
import removeInvalidCharacters from '../../domain/removeInvalidCharacters';

const BATCH_SIZE = 500;

function createItem({ tableKey, record }) {
  const { columns, fields } = TABLES[tableKey];
  const row = { ...record };
  for (const column of columns) {
    if (fields[column].type === 'text' && row[column] !== null) {
      row[column] = removeInvalidCharacters(row[column]);
    }
  }
  return { table: tableKey, rowId: row.id, op: row.deletedAt === null ? 'upsert' : 'delete', row };
}

async function pushBatch({ api, database, signal }, entries) {
  // An entry has no record if that was erased from the phone.
  const sentEntries = entries.filter(entry => entry.record);
  const { rejectedItems } = await api.pushItems(sentEntries.map(createItem), { signal });
  const rejections = rejectedItems.map(({ table, rowId, code }) => ({
    id: sentEntries.find(entry => entry.tableKey === table && entry.record.id === rowId).id,
    code,
  }));
  const entryIds = entries.map(entry => entry.id);
  await acknowledgeEntries(database, entryIds, rejections);
}

/** Sends the queue in batches, until it is empty or `context.signal` aborts. */
export async function pushQueue(context) {
  const { database, signal, onProgress } = context;
  const { pendingCount } = await countQueueEntries(database);
  let completedCount = 0;
  let entries = await listPendingEntries(database, BATCH_SIZE);
  while (entries.length > 0 && !signal.aborted) {
    // Edits during the push add entries.
    const totalCount = Math.max(pendingCount, completedCount + entries.length);
    onProgress({ phase: 'push', completedCount, totalCount });
    await pushBatch(context, entries);
    completedCount += entries.length;
    entries = await listPendingEntries(database, BATCH_SIZE);
  }
}
