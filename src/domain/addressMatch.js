function normalizeAddress(text) {
  return text
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean)
    .join(' ');
}

/** Returns "1 High St" and "1 High St, Bath" for "1 High St, Bath". */
function listAddressPrefixes(address) {
  return address.split(',').map((_, index, parts) => parts.slice(0, index + 1).join(','));
}

/**
 * Returns the only one of `places` whose address is `text`, or null. Case, punctuation and omitted
 * trailing parts, such as the town, make no difference.
 */
export function findExactMatch(text, places) {
  const normalizedText = normalizeAddress(text);
  const matches = places.filter(({ address }) =>
    listAddressPrefixes(address).map(normalizeAddress).includes(normalizedText),
  );
  return matches.length === 1 ? matches[0] : null;
}
