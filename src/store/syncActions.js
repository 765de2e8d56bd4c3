import { createAction } from '@reduxjs/toolkit';

export const requestSync = createAction('sync/request');

/**
 * `dispatch(runWithSyncPaused(operation))` waits for a running sync to stop, runs `operation()`,
 * resumes with a sync, and resolves to the operation's result.
 */
export const runWithSyncPaused = createAction('sync/runPaused');
