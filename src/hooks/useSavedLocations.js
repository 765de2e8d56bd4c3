import { useListSavedLocationsQuery } from '../store/savedLocationEndpoints';

/** StartupGate loads the locations before any screen renders, so there is no loading state. */
export default function useSavedLocations() {
  return useListSavedLocationsQuery().data;
}
