import { selectIsSignedIn } from './accountSlice';
import { invalidateAllRecords } from './databaseApi';
import { selectSettings, updateSettings } from './settingsSlice';
import { runWithSyncPaused } from './syncActions';
import AppError from '../domain/AppError';
import { restoreBackup } from '../services/backup/restoreBackup';
import { writeBackup } from '../services/backup/writeBackup';

/** `method` is 'save' or 'share'. Resolves false if the person cancels that dialog. */
export function backUpRecords({ method, onProgress }) {
  return async (dispatch, getState, adapters) => {
    const settings = selectSettings(getState());
    // A pull between two pages could leave a stop in the file without its trip.
    const file = await dispatch(
      runWithSyncPaused(() => writeBackup(adapters, { settings, onProgress })),
    );
    const isDelivered = await file[method]();
    if (isDelivered) {
      await dispatch(updateSettings({ lastBackupAt: Date.now() }));
    }
    return isDelivered;
  };
}

/** A replace also restores the settings. Resolves to whether anything changed. */
export function restoreRecords({ file, mode, onProgress }) {
  return async (dispatch, getState, { database }) => {
    const { settings, hasChanges } = await dispatch(
      runWithSyncPaused(() => {
        const isSignedIn = selectIsSignedIn(getState());
        return restoreBackup(database, { file, mode, isSignedIn, onProgress });
      }),
    );
    dispatch(invalidateAllRecords());
    if (mode === 'replace') {
      await dispatch(updateSettings(settings)).catch(error => {
        throw new AppError('SETTINGS_NOT_RESTORED', error.message);
      });
    }
    return hasChanges;
  };
}
