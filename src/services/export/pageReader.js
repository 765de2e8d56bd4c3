import { sumBy } from '../../domain/arithmetic';
import yieldToInterface from '../../utils/yieldToInterface';

export const FILE_PAGE_SIZE = 500;

/**
 * Returns `readPages(table, onRecords)`, which awaits `onRecords(records)` for each page of
 * `table.readPage(cursor)`. After each page it reports the fraction of all `tables` that is done.
 */
export function createPageReader(tables, onProgress) {
  const totalCount = sumBy(tables, table => table.rowCount);
  let doneCount = 0;

  return async (table, onRecords) => {
    let cursor = null;
    do {
      const { records, nextCursor } = await table.readPage(cursor);
      if (records.length > 0) {
        await onRecords(records);
        doneCount += records.length;
        onProgress(Math.min(doneCount / totalCount, 1));
      }
      await yieldToInterface();
      cursor = nextCursor;
    } while (cursor !== null);
  };
}
