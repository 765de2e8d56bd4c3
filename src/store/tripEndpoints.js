import { databaseApi } from './databaseApi';
import { defineMutation, definePagedQuery, defineQuery } from './queryFunctions';
import * as trips from '../database/trips';
import { getTripTotals } from '../database/tripTotals';

// Deleting a trip or changing its vehicle also changes how its stops read.
const CHANGED_TAGS = ['Trips', 'Stops'];

export const {
  useGetTripPagesInfiniteQuery,
  useListRecentTripsQuery,
  useListActiveTripsQuery,
  useGetTripQuery,
  useGetTripTotalsQuery,
  useCreateTripMutation,
  useUpdateTripMutation,
  useDeleteTripMutation,
  useUndeleteTripMutation,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    getTripPages: build.infiniteQuery(definePagedQuery(trips.getTripPage, ['Trips'])),
    listRecentTrips: build.query(defineQuery(trips.listRecentTrips, ['Trips'])),
    listActiveTrips: build.query(defineQuery(trips.listActiveTrips, ['Trips'])),
    getTrip: build.query(defineQuery(trips.getTrip, ['Trips', 'Stops', 'Networks'])),
    getTripTotals: build.query(defineQuery(getTripTotals, ['Trips'])),
    createTrip: build.mutation(defineMutation(trips.createTrip, ['Trips'])),
    updateTrip: build.mutation(defineMutation(trips.updateTrip, CHANGED_TAGS)),
    deleteTrip: build.mutation(defineMutation(trips.deleteTrip, CHANGED_TAGS)),
    undeleteTrip: build.mutation(defineMutation(trips.undeleteTrip, CHANGED_TAGS)),
  }),
});
