import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

export const RECORD_TAGS = ['Vehicles', 'Trips', 'Stops', 'Networks', 'SavedLocations'];

/** Caches reads of the phone's database. Each resource's file injects its own endpoints. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery(),
  tagTypes: RECORD_TAGS,
  endpoints: () => ({}),
});

/** Returns the action to dispatch after a write that bypasses the mutations, such as a pull. */
export function invalidateAllRecords() {
  return databaseApi.util.invalidateTags(RECORD_TAGS);
}
