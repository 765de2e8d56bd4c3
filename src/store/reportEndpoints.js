import { databaseApi } from './databaseApi';
import { defineQuery } from './queryFunctions';
import * as totals from '../services/reportTotals';

export const { useGetExportTotalsQuery, useGetMileageTotalsQuery, useGetHomeChargingTotalsQuery } =
  databaseApi.injectEndpoints({
    endpoints: build => ({
      getExportTotals: build.query(defineQuery(totals.getExportTotals, ['Trips', 'Stops'])),
      getMileageTotals: build.query(defineQuery(totals.getMileageTotals, ['Trips'])),
      getHomeChargingTotals: build.query(defineQuery(totals.getHomeChargingTotals, ['Stops'])),
    }),
  });
