import { isFulfilled } from '@reduxjs/toolkit';

import { selectIsSignedIn } from './accountSlice';
import { selectIsForeground, selectIsOnline } from './connectivitySlice';
import { databaseApi } from './databaseApi';
import { selectStartup } from './startupSlice';
import { requestSync, runWithSyncPaused } from './syncActions';
import { runSyncJob } from './syncJob';
import { createBatchSizer } from '../services/sync/batchSizer';
import { createScheduler } from '../services/sync/scheduler';

function isRecordWrite(action) {
  if (databaseApi.util.invalidateTags.match(action)) {
    return !action.meta?.isFromSync;
  }
  return (
    isFulfilled(action) &&
    action.type.startsWith(`${databaseApi.reducerPath}/`) &&
    action.meta.arg.type === 'mutation'
  );
}

function selectShouldRun(state) {
  return selectStartup(state).isReady && selectIsOnline(state) && selectIsForeground(state);
}

/** Starts the sync job at launch, on reconnect, on foreground, after a write and on demand. */
export function syncMiddleware({ dispatch, getState }) {
  const batchSizer = createBatchSizer();
  const scheduler = createScheduler(signal => dispatch(runSyncJob(signal, batchSizer)));

  return next => action => {
    if (runWithSyncPaused.match(action)) {
      return scheduler.runPaused(action.payload);
    }
    const result = next(action);
    scheduler.setEnabled(selectShouldRun(getState()));
    if (requestSync.match(action)) {
      scheduler.runNow();
    } else if (isRecordWrite(action) && selectIsSignedIn(getState())) {
      scheduler.runDebounced();
    }
    return result;
  };
}
