const SURROGATE_PAIR_OR_INVALID_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

/** Removes NUL and unpaired surrogates. The server refuses both, and UTF-8 cannot encode the latter. */
export default function removeInvalidCharacters(text) {
  return text.replace(SURROGATE_PAIR_OR_INVALID_PATTERN, match => (match.length > 1 ? match : ''));
}
