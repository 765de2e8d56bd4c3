import { MAX_SEARCH_RESULTS } from '../config/lookupLimits.js';
import {
  findNearestMapPlaces,
  findNearestTownLabel,
  searchAddresses,
  searchNames,
  searchSimilarNames,
} from '../repositories/placeRepository.js';
import { ApiError } from '../utils/ApiError.js';
import { isHouseNumber, splitWords } from '../utils/searchText.js';
import { cleanLabel } from '../utils/text.js';

const ADDRESS_RADIUS_KM = 0.1;
const STREET_RADIUS_KM = 0.25;
// A single letter gives the trigram index nothing to narrow the search by.
const MIN_QUERY_LENGTH = 2;
const MIN_STREET_WORD_LENGTH = 3;

/** The nearest address, else the nearest street, else "Near" a town. */
export async function findAddress(pool, position) {
  const places = await findNearestMapPlaces(pool, position, STREET_RADIUS_KM);
  const place =
    places.find(({ kind, distanceKm }) => kind === 'address' && distanceKm <= ADDRESS_RADIUS_KM) ??
    places.find(({ kind }) => kind === 'street');
  if (place) {
    return place.label;
  }
  const townLabel = await findNearestTownLabel(pool, position);
  if (!townLabel) {
    throw new ApiError(404, 'address_not_found', 'No address, street or town is near lat and lng.');
  }
  return cleanLabel(`Near ${townLabel}`);
}

/** Without a word that can name a street, a number belongs to the name, as in "US 101". */
function separateHouseNumbers(allWords) {
  const words = allWords.filter(word => !isHouseNumber(word));
  return words.some(word => word.length >= MIN_STREET_WORD_LENGTH)
    ? { words, houseNumbers: allWords.filter(isHouseNumber) }
    : { words: allWords, houseNumbers: [] };
}

/**
 * An exact house number if there is one, else streets and towns by prefix, else by similarity.
 * Numbers are not required to match otherwise, so a postcode in `query` is harmless.
 */
export async function searchPlaces(pool, query, near) {
  const allWords = splitWords(query);
  if (allWords.join('').length < MIN_QUERY_LENGTH) {
    return [];
  }
  const { words, houseNumbers } = separateHouseNumbers(allWords);
  const search = { text: allWords.join(' '), near, limit: MAX_SEARCH_RESULTS };

  const addresses =
    houseNumbers.length > 0 ? await searchAddresses(pool, search, words, houseNumbers) : [];
  if (addresses.length > 0) {
    return addresses;
  }
  const names = await searchNames(pool, search, words);
  return names.length > 0 ? names : searchSimilarNames(pool, search);
}
