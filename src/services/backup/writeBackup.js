import { countStoredRecords, listStoredRecords } from '../../database/backup';
import AppError from '../../domain/AppError';
import { sumBy } from '../../domain/arithmetic';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  BACKUP_TABLE_KEYS,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_RECORD_COUNT,
  parseBackupRecord,
  parseBackupSettings,
} from '../../domain/backupFormat';
import { formatLocalDate } from '../export/cellValues';
import { createPageReader, FILE_PAGE_SIZE } from '../export/pageReader';
import { writeJson } from '../export/writeJson';

function assertWithinLimit(name, value, limit) {
  if (value > limit) {
    throw new AppError('BACKUP_TOO_LARGE', `${name} ${value} exceeds the backup limit ${limit}`);
  }
}

// Long notes can reach the size limit with fewer records than the count limit.
function limitFileSize(file) {
  const encoder = new global.TextEncoder();
  let byteCount = 0;
  return {
    appendText(text) {
      byteCount += encoder.encode(text).length;
      assertWithinLimit('byteCount', byteCount, MAX_BACKUP_BYTES);
      return file.appendText(text);
    },
  };
}

/** Returns the written file of the `files` adapter, to save or share. */
export async function writeBackup({ database, files }, { settings, onProgress }) {
  const counts = await countStoredRecords(database);
  const tables = BACKUP_TABLE_KEYS.map(key => ({
    key,
    rowCount: counts[key],
    readPage: cursor => listStoredRecords(database, key, { cursor, pageSize: FILE_PAGE_SIZE }),
    serializeRecord: (record, recordNumber) => parseBackupRecord(key, record, recordNumber),
  }));
  const recordCount = sumBy(tables, table => table.rowCount);
  assertWithinLimit('recordCount', recordCount, MAX_BACKUP_RECORD_COUNT);

  const header = {
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt: Date.now(),
    settings: parseBackupSettings(settings),
  };
  const file = await files.createFile({
    name: `wattmile-backup-${formatLocalDate(header.createdAt)}.json`,
    mimeType: 'application/json',
  });
  const readPages = createPageReader(tables, onProgress);
  await writeJson(limitFileSize(file), { header, tables, readPages });
  return file;
}
