import { readBackup } from './readBackup';
import {
  indexStagedRecords,
  mergeStagedRecords,
  replaceLocalRecords,
  replaceSyncedRecords,
} from '../../database/backup';
import { runWithStagingTables, stageRecords } from '../../database/staging';
import { TABLES } from '../../database/tables';
import { STAGING_FRACTION } from '../../domain/fileJobs';
import yieldToInterface from '../../utils/yieldToInterface';

/**
 * Restores the picked `file` in one atomic batch. `mode` is 'merge' or 'replace'. Returns the
 * backup's `settings`, and `hasChanges`, which is false for a merge that found nothing newer.
 */
export function restoreBackup(database, { file, mode, isSignedIn, onProgress }) {
  return runWithStagingTables(database, async () => {
    const { settings } = await readBackup(file, {
      onRecords: (tableKey, records) =>
        records.length > 0 && stageRecords(database, TABLES[tableKey], records),
      onProgress: fraction => onProgress(fraction * STAGING_FRACTION),
    });
    // The reader counts characters against a size in bytes, so it can end short of 1.
    onProgress(STAGING_FRACTION);
    await yieldToInterface();
    await indexStagedRecords(database);
    if (mode === 'merge') {
      return { settings, hasChanges: (await mergeStagedRecords(database)) > 0 };
    }
    await (isSignedIn ? replaceSyncedRecords(database) : replaceLocalRecords(database));
    return { settings, hasChanges: true };
  });
}
