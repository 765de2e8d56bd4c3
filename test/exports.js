import Papa from 'papaparse';

import { buildPickedFile, createMemoryFiles } from './files';
import { listStoredRecords } from '../src/database/backup';
import { BACKUP_TABLE_KEYS } from '../src/domain/backupFormat';
import { createDefaultSettings } from '../src/domain/settings';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import { writeBackup } from '../src/services/backup/writeBackup';
import { writeExport } from '../src/services/export/writeExport';

function ignoreProgress() {}

async function captureFile(writeFile, database, { settings, ...options }) {
  const files = createMemoryFiles();
  const file = await writeFile(
    { database, files },
    {
      onProgress: ignoreProgress,
      ...options,
      settings: { ...createDefaultSettings(), ...settings },
    },
  );
  await file.save();
  return files.deliveredFiles[0];
}

/** Returns the saved file as `{ name, mimeType, bytes, text }`. */
export function exportFile(database, kind, options) {
  return captureFile(writeExport, database, { kind, filter: {}, ...options });
}

/** Returns the rows of a CSV export as objects of text, by header. */
export async function exportCsvRows(database, kind, options) {
  const { text } = await exportFile(database, kind, options);
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

export async function createBackupText(database, options = {}) {
  return (await captureFile(writeBackup, database, options)).text;
}

/** Replaces while signed out, unless `options` say otherwise. */
export function restoreText(database, text, { chunkLength, ...options } = {}) {
  return restoreBackup(database, {
    file: buildPickedFile(text, { chunkLength }),
    mode: 'replace',
    isSignedIn: false,
    onProgress: ignoreProgress,
    ...options,
  });
}

/** Returns the stored fields of every record, in id order, by table key. */
export async function readStoredRecords(database) {
  const entries = BACKUP_TABLE_KEYS.map(async key => [
    key,
    (await listStoredRecords(database, key, { pageSize: 100_000 })).records,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
