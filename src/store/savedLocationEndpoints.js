import { databaseApi } from './databaseApi';
import { createQueryFunction, defineMutation, defineQuery } from './queryFunctions';
import * as locations from '../database/savedLocations';
import { getOffPeakChoices, setOffPeakChoice } from '../services/offPeakChoices';

const TAGS = ['SavedLocations'];

export const {
  useListSavedLocationsQuery,
  useCreateSavedLocationMutation,
  useUpdateSavedLocationMutation,
  useDeleteSavedLocationMutation,
  useGetOffPeakChoicesQuery,
  useSetOffPeakChoiceMutation,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    listSavedLocations: build.query(defineQuery(locations.listSavedLocations, TAGS)),
    createSavedLocation: build.mutation(defineMutation(locations.createSavedLocation, TAGS)),
    updateSavedLocation: build.mutation(defineMutation(locations.updateSavedLocation, TAGS)),
    deleteSavedLocation: build.mutation(defineMutation(locations.deleteSavedLocation, TAGS)),
    getOffPeakChoices: build.query({
      queryFn: createQueryFunction(getOffPeakChoices),
      providesTags: TAGS,
    }),
    setOffPeakChoice: build.mutation({
      queryFn: createQueryFunction((_, choice) => setOffPeakChoice(choice)),
      invalidatesTags: TAGS,
    }),
  }),
});
