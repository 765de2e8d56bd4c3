import { databaseApi } from './databaseApi';
import { defineMutation, definePagedQuery, defineQuery } from './queryFunctions';
import * as stops from '../database/chargingStops';

const READ_TAGS = ['Stops', 'Networks'];

// Triggers recalculate the trip of a changed stop.
const CHANGED_TAGS = ['Stops', 'Trips'];

export const {
  useGetStopPagesInfiniteQuery,
  useGetStopQuery,
  useCreateStopMutation,
  useUpdateStopMutation,
  useDeleteStopMutation,
  useUndeleteStopMutation,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    getStopPages: build.infiniteQuery(definePagedQuery(stops.getStopPage, READ_TAGS)),
    getStop: build.query(defineQuery(stops.getStop, READ_TAGS)),
    createStop: build.mutation(defineMutation(stops.createStop, CHANGED_TAGS)),
    updateStop: build.mutation(defineMutation(stops.updateStop, CHANGED_TAGS)),
    deleteStop: build.mutation(defineMutation(stops.deleteStop, CHANGED_TAGS)),
    undeleteStop: build.mutation(defineMutation(stops.undeleteStop, CHANGED_TAGS)),
  }),
});
