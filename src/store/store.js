import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice';
import { connectivitySlice } from './connectivitySlice';
import { databaseApi } from './databaseApi';
import { serverApi } from './serverApi';
import { settingsSlice } from './settingsSlice';
import { startupSlice } from './startupSlice';
import { syncMiddleware } from './syncMiddleware';
import { syncSlice } from './syncSlice';

const reducer = combineSlices(
  accountSlice,
  connectivitySlice,
  databaseApi,
  serverApi,
  settingsSlice,
  startupSlice,
  syncSlice,
);

/** Thunks and query functions receive `adapters` as their extra argument. */
export function createStore(adapters) {
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // Both development checks walk every cached page after each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware, serverApi.middleware, syncMiddleware),
  });
}
