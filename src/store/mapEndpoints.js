import { databaseApi } from './databaseApi';
import { defineQuery } from './queryFunctions';
import { getMapRecords } from '../database/mapRecords';
import { listRecentNetworkTotals } from '../database/recentNetworkTotals';

export const { useGetMapRecordsQuery, useListRecentNetworkTotalsQuery } =
  databaseApi.injectEndpoints({
    endpoints: build => ({
      getMapRecords: build.query(defineQuery(getMapRecords, ['Trips', 'Stops', 'Networks'])),
      listRecentNetworkTotals: build.query(
        defineQuery(listRecentNetworkTotals, ['Stops', 'Networks']),
      ),
    }),
  });
