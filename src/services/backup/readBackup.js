import AppError from '../../domain/AppError';
import { groupBy } from '../../domain/arithmetic';
import {
  BACKUP_FORMAT,
  BACKUP_TABLE_KEYS,
  createInvalidBackupError,
  MAX_RESTORE_BYTES,
  parseBackupHeader,
  parseBackupRecord,
} from '../../domain/backupFormat';
import { createJsonSplitter } from '../../utils/jsonSplitter';
import yieldToInterface from '../../utils/yieldToInterface';

// About 450 records. The adapter's chunks are too long to parse without a visible pause.
const SLICE_LENGTH = 256 * 1024;

/** Awaits `onText(text)` for each slice of `file`, and reports the fraction that is done. */
async function readSlices(file, onText, onProgress) {
  let doneLength = 0;
  await file.readTextChunks(async chunk => {
    for (let start = 0; start < chunk.length; start += SLICE_LENGTH) {
      const text = chunk.slice(start, start + SLICE_LENGTH);
      await onText(text);
      doneLength += text.length;
      onProgress(Math.min(doneLength / file.size, 1));
      await yieldToInterface();
    }
  });
}

/** Validates the records of one table as they arrive. `ids` has one entry for each. */
function createTableParser(tableKey) {
  const ids = new Set();

  function parseRecord({ item }) {
    const recordNumber = ids.size + 1;
    const record = parseBackupRecord(tableKey, item, recordNumber);
    if (ids.has(record.id)) {
      throw createInvalidBackupError({ tableKey, recordNumber, field: 'id' });
    }
    ids.add(record.id);
    return record;
  }

  return { ids, parseRecord };
}

async function parseBackup(file, { onText, onRecords, onProgress }) {
  const splitter = createJsonSplitter();
  const parsers = new Map(BACKUP_TABLE_KEYS.map(key => [key, createTableParser(key)]));
  // A foreign or newer file has invalid records too, and its header can follow them.
  let recordError = null;

  function parseRecords(tableKey, items) {
    try {
      return recordError ? [] : items.map(parsers.get(tableKey).parseRecord);
    } catch (error) {
      recordError = error;
      return [];
    }
  }

  async function parseText(text) {
    onText(text);
    const items = splitter.readItems(text).filter(({ key }) => parsers.has(key));
    for (const [tableKey, tableItems] of groupBy(items, item => item.key)) {
      await onRecords(tableKey, parseRecords(tableKey, tableItems));
    }
  }

  await readSlices(file, parseText, onProgress);
  const root = splitter.readRoot();
  if (root === null) {
    throw new AppError('BACKUP_TRUNCATED', 'The file ends before its root object does');
  }
  const header = parseBackupHeader(root);
  if (recordError) {
    throw recordError;
  }
  for (const [tableKey, { ids }] of parsers) {
    if (!Array.isArray(root[tableKey]) || root[tableKey].length !== ids.size) {
      throw createInvalidBackupError({ field: tableKey });
    }
  }
  return header;
}

/**
 * Streams the picked `file`, awaiting `onRecords(tableKey, records)` for each run of valid records,
 * and returns its `{ createdAt, settings }`. The file is valid only once this resolves.
 */
export async function readBackup(file, { onRecords, onProgress }) {
  if (file.size > MAX_RESTORE_BYTES) {
    throw new AppError('FILE_TOO_LARGE', `File size ${file.size} exceeds ${MAX_RESTORE_BYTES}`);
  }
  let hasFormatName = false;
  const onText = text => {
    hasFormatName ||= text.includes(`"${BACKUP_FORMAT}"`);
  };
  try {
    return await parseBackup(file, { onText, onRecords, onProgress });
  } catch (error) {
    // A SyntaxError's message quotes the file, so it is not passed on.
    if (error instanceof SyntaxError) {
      throw new AppError(hasFormatName ? 'BACKUP_MALFORMED' : 'BACKUP_FOREIGN', 'Invalid JSON');
    }
    throw error;
  }
}

/** Validates the whole `file`. `counts` has the number of live records by table key. */
export async function inspectBackup(file, { onProgress }) {
  const counts = Object.fromEntries(BACKUP_TABLE_KEYS.map(key => [key, 0]));
  const onRecords = (tableKey, records) => {
    counts[tableKey] += records.filter(record => record.deletedAt === null).length;
  };
  const { createdAt } = await readBackup(file, { onRecords, onProgress });
  return { createdAt, counts };
}
