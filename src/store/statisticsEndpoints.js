import { databaseApi } from './databaseApi';
import { defineQuery } from './queryFunctions';
import { getDashboard } from '../database/statistics/dashboard';
import { getVehicleStatistics } from '../database/statistics/vehicleStatistics';

const TAGS = ['Trips', 'Stops'];

export const { useGetDashboardQuery, useGetVehicleStatisticsQuery } = databaseApi.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query(defineQuery(getDashboard, TAGS)),
    getVehicleStatistics: build.query(defineQuery(getVehicleStatistics, TAGS)),
  }),
});
