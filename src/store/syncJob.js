import {
  endSession,
  selectAccountState,
  selectIsOwnerDifferent,
  selectIsSignedIn,
  updateAccountState,
} from './accountSlice';
import { databaseApi, invalidateAllRecords, RECORD_TAGS } from './databaseApi';
import { QUEUE_TAG } from './syncEndpoints';
import { finishBackfill, finishSync, selectSyncState, setSyncProgress } from './syncSlice';
import AppError from '../domain/AppError';
import { backfillAddresses } from '../services/addressBackfill';
import { synchronize } from '../services/sync/synchronize';

/** `isFromSync` keeps the action from counting as a write, which would start another sync. */
function invalidateAfterSync(hasChanges) {
  const tags = hasChanges ? [QUEUE_TAG, ...RECORD_TAGS] : [QUEUE_TAG];
  return { ...databaseApi.util.invalidateTags(tags), meta: { isFromSync: true } };
}

function syncRecords(signal, batchSizer) {
  return async (dispatch, getState, { api, database }) => {
    const { account, cursor } = selectAccountState(getState());
    let hasChanges = false;
    let failure = null;
    dispatch(setSyncProgress({ phase: 'pull', completedCount: 0 }));
    try {
      await synchronize({
        api,
        batchSizer,
        database,
        signal,
        accountId: account.id,
        cursor,
        saveCursor: nextCursor => dispatch(updateAccountState({ cursor: nextCursor })),
        onProgress: progress => dispatch(setSyncProgress(progress)),
        onChange: () => {
          hasChanges = true;
        },
      });
      if (!signal.aborted) {
        await dispatch(updateAccountState({ lastSyncedAt: Date.now() }));
      }
    } catch (error) {
      if (error.code !== 'unauthorized') {
        failure = signal.aborted ? null : { code: error.code };
        throw error;
      }
      await dispatch(endSession({ isSessionExpired: true }));
    } finally {
      dispatch(invalidateAfterSync(hasChanges));
      dispatch(finishSync(failure));
    }
  };
}

function backfillRecords(signal) {
  return async (dispatch, getState, { api, database }) => {
    let hasChanges = false;
    const onChange = () => {
      hasChanges = true;
    };
    try {
      await backfillAddresses({ api, database, signal, onChange });
      if (!signal.aborted) {
        dispatch(finishBackfill());
      }
    } finally {
      if (hasChanges) {
        dispatch(invalidateAllRecords());
      }
    }
  };
}

/** The scheduler's job. The backfill follows the pull, which may bring the same addresses. */
export function runSyncJob(signal, batchSizer) {
  return async (dispatch, getState, { crashReporter }) => {
    try {
      if (selectIsSignedIn(getState())) {
        await dispatch(syncRecords(signal, batchSizer));
      }
      if (selectSyncState(getState()).isBackfillDue && !selectIsOwnerDifferent(getState())) {
        await dispatch(backfillRecords(signal));
      }
      return { shouldRetry: false };
    } catch (error) {
      if (!(error instanceof AppError)) {
        crashReporter.recordError(error);
      }
      return { shouldRetry: !signal.aborted };
    }
  };
}
