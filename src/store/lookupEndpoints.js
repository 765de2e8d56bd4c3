import { createQueryFunction } from './queryFunctions';
import { serverApi } from './serverApi';

export const {
  useListStationsQuery,
  useLazyListStationsQuery,
  useLazyGetAddressQuery,
  useSearchAddressesQuery,
  useLazyDecodeVinQuery,
  useGetRouteQuery,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listStations: build.query({
      queryFn: createQueryFunction(({ api }, parameters) => api.listStations(parameters)),
    }),
    getAddress: build.query({
      queryFn: createQueryFunction(({ api }, position) => api.getAddress(position)),
    }),
    searchAddresses: build.query({
      queryFn: createQueryFunction(({ api }, parameters) => api.searchAddresses(parameters)),
    }),
    decodeVin: build.query({
      queryFn: createQueryFunction(({ api }, vin) => api.decodeVin(vin)),
    }),
    getRoute: build.query({
      queryFn: createQueryFunction(({ api }, endpoints) => api.getRoute(endpoints)),
    }),
  }),
});
