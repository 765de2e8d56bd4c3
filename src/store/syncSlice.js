import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { setForeground, setOnline } from './connectivitySlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { progress: null, error: null, isBackfillDue: true },
  reducers: {
    setSyncProgress: (state, { payload }) => {
      state.progress = payload;
    },
    finishSync: (state, { payload: error }) => {
      state.progress = null;
      state.error = error;
    },
    finishBackfill: state => {
      state.isBackfillDue = false;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(setForeground, setOnline), state => {
      state.isBackfillDue = true;
    }),
  selectors: {
    selectSyncState: state => state,
  },
});

export const { finishBackfill, finishSync, setSyncProgress } = syncSlice.actions;
export const { selectSyncState } = syncSlice.selectors;
