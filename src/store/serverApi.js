import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/**
 * Caches answers from the server. It is apart from `databaseApi` because RTK Query delays an API's
 * invalidations while any of its requests is pending, and a slow lookup must not delay a list.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery(),
  endpoints: () => ({}),
});
