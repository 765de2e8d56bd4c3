import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { loadAccountState } from './accountSlice';
import { loadSettings } from './settingsSlice';
import { migrateDatabase } from '../database/migrateDatabase';

export const startApp = createAsyncThunk('startup/start', async (_, { dispatch, extra }) => {
  try {
    await dispatch(loadSettings());
    await dispatch(loadAccountState());
    await migrateDatabase(extra.database);
  } catch (error) {
    extra.crashReporter.recordError(error);
    throw error;
  }
});

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { isReady: false, error: null },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(startApp.pending, () => ({ isReady: false, error: null }))
      .addCase(startApp.fulfilled, () => ({ isReady: true, error: null }))
      .addCase(startApp.rejected, (_, { error }) => ({ isReady: false, error })),
});

export function selectStartup(state) {
  return state.startup;
}
