import { MAX_SEARCH_RESULTS } from '../config/limits.js';
import {
  findNearestMapPlaces,
  findNearestTownLabel,
  searchAddresses,
  searchNames,
  searchSimilarNames,
} from '../repositories/placeRepository.js';
import { ApiError } from '../utils/ApiError.js';
import { cleanLabel } from '../utils/text.js';
import { parseSearchQuery } from './searchQuery.js';

const ADDRESS_RADIUS_KM = 0.1;
const STREET_RADIUS_KM = 0.25;
// A single letter gives the trigram index nothing to narrow the search by.
const MIN_QUERY_LENGTH = 2;

/** The nearest address, else the nearest street, else "Near" a town. */
export async function findAddress(pool, position) {
  const places = await findNearestMapPlaces(pool, position, STREET_RADIUS_KM);
  const bestMatch =
    places.find(({ kind, distanceKm }) => kind === 'address' && distanceKm <= ADDRESS_RADIUS_KM) ??
    places.find(({ kind }) => kind === 'street');
  if (bestMatch) {
    return bestMatch.label;
  }
  const townLabel = await findNearestTownLabel(pool, position);
  if (!townLabel) {
    throw new ApiError(404, 'address_not_found', 'No address, street or town is near lat and lng.');
  }
  return cleanLabel(`Near ${townLabel}`);
}

/**
 * An exact house number if there is one, else streets and towns by prefix, else by similarity.
 * Numbers are not required to match otherwise, so a postcode in `query` is harmless.
 */
export async function searchPlaces(pool, query, near) {
  const { text, words, addresses } = parseSearchQuery(query);
  if (words.join('').length < MIN_QUERY_LENGTH) {
    return [];
  }
  const search = { text, near, limit: MAX_SEARCH_RESULTS };

  for (const address of addresses) {
    const places = await searchAddresses(pool, search, address);
    if (places.length > 0) {
      return places;
    }
  }
  const places = await searchNames(pool, search, words);
  return places.length > 0 ? places : searchSimilarNames(pool, search);
}
