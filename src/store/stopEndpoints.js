import { databaseApi } from './databaseApi';
import { defineMutation, definePagedQuery, defineQuery } from './queryFunctions';
import * as stops from '../database/chargingStops';
import * as suggestions from '../database/stopSuggestions';

const READ_TAGS = ['Stops', 'Networks'];

// Triggers recalculate the trip of a changed stop.
const CHANGED_TAGS = ['Stops', 'Trips'];

export const {
  useGetStopPagesInfiniteQuery,
  useGetStopQuery,
  useListRecentSitesQuery,
  useGetLastExchangeRateQuery,
  useListTripsAroundQuery,
  useCreateStopMutation,
  useUpdateStopMutation,
  useDeleteStopMutation,
  useUndeleteStopMutation,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    getStopPages: build.infiniteQuery(definePagedQuery(stops.getStopPage, READ_TAGS)),
    getStop: build.query(defineQuery(stops.getStop, READ_TAGS)),
    listRecentSites: build.query(defineQuery(suggestions.listRecentSites, ['Stops'])),
    getLastExchangeRate: build.query(defineQuery(suggestions.getLastExchangeRate, ['Stops'])),
    listTripsAround: build.query(defineQuery(suggestions.listTripsAround, ['Trips'])),
    createStop: build.mutation(defineMutation(stops.createStop, CHANGED_TAGS)),
    updateStop: build.mutation(defineMutation(stops.updateStop, CHANGED_TAGS)),
    deleteStop: build.mutation(defineMutation(stops.deleteStop, CHANGED_TAGS)),
    undeleteStop: build.mutation(defineMutation(stops.undeleteStop, CHANGED_TAGS)),
  }),
});
