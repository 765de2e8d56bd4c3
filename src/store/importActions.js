import { invalidateAllRecords } from './databaseApi';
import { selectSettings } from './settingsSlice';
import { runWithSyncPaused } from './syncActions';
import { deleteImportedRecords } from '../database/importedRecords';
import { planImport } from '../services/import/planImport';
import { surveyImport } from '../services/import/surveyImport';
import { writeImport } from '../services/import/writeImport';

// These are thunks, not mutations, because the cache would keep and freeze every row of the file.

export function surveyFile(options) {
  return (dispatch, getState, { database }) =>
    surveyImport(database, { ...options, settings: selectSettings(getState()) });
}

export function previewImport(options) {
  return (dispatch, getState, { database }) => planImport(database, options);
}

export function importRecords(options) {
  return async (dispatch, getState, { database }) => {
    const addedIds = await dispatch(runWithSyncPaused(() => writeImport(database, options)));
    dispatch(invalidateAllRecords());
    return addedIds;
  };
}

export function undoImport(addedIds) {
  return async (dispatch, getState, { database }) => {
    await dispatch(runWithSyncPaused(() => deleteImportedRecords(database, addedIds)));
    dispatch(invalidateAllRecords());
  };
}
