import { databaseApi } from './databaseApi';
import { defineMutation, defineQuery } from './queryFunctions';
import * as networks from '../database/networks';

const TAGS = ['Networks'];

export const {
  useListNetworksQuery,
  useCreateNetworkMutation,
  useUpdateNetworkMutation,
  useDeleteNetworkMutation,
} = databaseApi.injectEndpoints({
  endpoints: build => ({
    listNetworks: build.query(defineQuery(networks.listNetworks, TAGS)),
    createNetwork: build.mutation(defineMutation(networks.createNetwork, TAGS)),
    updateNetwork: build.mutation(defineMutation(networks.updateNetwork, TAGS)),
    deleteNetwork: build.mutation(defineMutation(networks.deleteNetwork, TAGS)),
  }),
});
