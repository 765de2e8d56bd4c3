import { databaseApi } from './databaseApi';
import { defineMutation, defineQuery } from './queryFunctions';
import * as locations from '../database/savedLocations';

const TAGS = ['SavedLocations'];

export const {
  useListSavedLocationsQuery,
  useCreateSavedLocationMutation,
  useUpdateSavedLocationMutation,
  useDeleteSavedLocationMutation,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    listSavedLocations: build.query(defineQuery(locations.listSavedLocations, TAGS)),
    createSavedLocation: build.mutation(defineMutation(locations.createSavedLocation, TAGS)),
    updateSavedLocation: build.mutation(defineMutation(locations.updateSavedLocation, TAGS)),
    deleteSavedLocation: build.mutation(defineMutation(locations.deleteSavedLocation, TAGS)),
  }),
});
