import {
  findHouseNumbers,
  isHouseNumber,
  joinHouseNumberLetters,
  splitWords,
} from '../utils/searchText.js';

const MIN_STREET_WORD_LENGTH = 3;
// "Apt 3", "Suite B" or "#12".
const UNIT_PATTERN = /(\b(apt|apartment|flat|ste|suite|unit)\b[\s.#]*|\s#\s*)(\d\w*|[a-z]\d*)\b/gi;
// After a comma: "FL-9494", "AD500", "SW1A 1AA" or "V6B 1A1".
const POSTCODE_PATTERN =
  /(?<=,.*)\b([a-z]{1,2}-\d{4,5}|[a-z]{2}\d{3}|[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d])\b/gi;

// Each word becomes an SQL condition, so a repeated one only costs time.
function splitUniqueWords(text) {
  return [...new Set(splitWords(text))];
}

function parseAddress(text) {
  return {
    houseNumbers: findHouseNumbers(text),
    words: splitUniqueWords(text).filter(word => !isHouseNumber(word)),
  };
}

/**
 * Returns the normalized `text`, the `words` that name a street or town, and the `addresses` that
 * the query can mean, as `{houseNumbers, words}`. "14 E Main" is number 14E on Main, else number 14
 * on East Main.
 */
export function parseSearchQuery(query) {
  const cleanQuery = query.replace(UNIT_PATTERN, ' ').replace(POSTCODE_PATTERN, ' ');
  const allWords = splitUniqueWords(cleanQuery);
  const text = allWords.join(' ');
  const { words } = parseAddress(cleanQuery);
  // Without a word that can name a street, a number belongs to the name, as in "US 101".
  if (words.every(word => word.length < MIN_STREET_WORD_LENGTH)) {
    return { text, words: allWords, addresses: [] };
  }
  const spellings = new Set([joinHouseNumberLetters(cleanQuery), cleanQuery]);
  const addresses = [...spellings]
    .map(parseAddress)
    .filter(({ houseNumbers }) => houseNumbers.length > 0);
  return { text, words, addresses };
}
