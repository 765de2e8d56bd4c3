import useCurrentPosition from './useCurrentPosition';
import useSavedLocations from './useSavedLocations';
import { findSiteAt } from '../domain/geography';

/**
 * Extends useCurrentPosition with `findLocation()`, which resolves to `{ name, lat, lng }` or null.
 * Away from a saved location, the name is no address, and `isUnnamed` is true.
 */
export default function useCurrentLocation() {
  const savedLocations = useSavedLocations();
  const { findPosition, ...status } = useCurrentPosition();

  async function findLocation() {
    const position = await findPosition();
    if (!position) {
      return null;
    }
    const site = findSiteAt(savedLocations, position);
    const { lat, lng } = position;
    return { name: site?.name ?? 'Current location', lat, lng, isUnnamed: !site };
  }

  return { findLocation, ...status };
}
