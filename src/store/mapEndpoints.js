import { databaseApi } from './databaseApi';
import { defineQuery } from './queryFunctions';
import { getMapRecords } from '../database/mapRecords';
import { listStopTotalsByNetwork } from '../database/stopTotals';

export const { useGetMapRecordsQuery, useListPaidPricesQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getMapRecords: build.query(defineQuery(getMapRecords, ['Trips', 'Stops', 'Networks'])),
    listPaidPrices: build.query(defineQuery(listStopTotalsByNetwork, ['Stops'])),
  }),
});
