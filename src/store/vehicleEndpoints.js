import { databaseApi } from './databaseApi';
import { defineMutation, defineQuery } from './queryFunctions';
import { getLatestReadings } from '../database/readings';
import * as vehicles from '../database/vehicles';

const CHANGED_TAGS = ['Vehicles'];

export const {
  useListVehiclesQuery,
  useGetLatestReadingsQuery,
  useLazyGetLatestReadingsQuery,
  useCreateVehicleMutation,
  useUpdateVehicleMutation,
  useSetDefaultVehicleMutation,
  useSetVehicleArchivedMutation,
  useDeleteVehicleMutation,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    listVehicles: build.query(defineQuery(vehicles.listVehicles, ['Vehicles', 'Trips', 'Stops'])),
    getLatestReadings: build.query(defineQuery(getLatestReadings, ['Trips', 'Stops'])),
    createVehicle: build.mutation(defineMutation(vehicles.createVehicle, CHANGED_TAGS)),
    updateVehicle: build.mutation(defineMutation(vehicles.updateVehicle, CHANGED_TAGS)),
    setDefaultVehicle: build.mutation(defineMutation(vehicles.setDefaultVehicle, CHANGED_TAGS)),
    setVehicleArchived: build.mutation(defineMutation(vehicles.setVehicleArchived, CHANGED_TAGS)),
    deleteVehicle: build.mutation(defineMutation(vehicles.deleteVehicle, CHANGED_TAGS)),
  }),
});
