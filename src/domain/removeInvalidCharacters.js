const SURROGATE_PAIR_OR_INVALID_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

/**
 * Removes NUL and unpaired surrogates, which the server refuses. They come with pasted or cut
 * text and are invisible, so nobody could find them by editing.
 */
export default function removeInvalidCharacters(text) {
  return text.replace(SURROGATE_PAIR_OR_INVALID_PATTERN, match => (match.length > 1 ? match : ''));
}
