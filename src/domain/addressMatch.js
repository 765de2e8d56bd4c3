// The server's search accepts the same abbreviations.
const ABBREVIATIONS = new Map([
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['fort', 'ft'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['mount', 'mt'],
  ['parkway', 'pkwy'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['street', 'st'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
  ['northeast', 'ne'],
  ['northwest', 'nw'],
  ['southeast', 'se'],
  ['southwest', 'sw'],
]);

function normalizeAddress(text) {
  return text
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean)
    .map(word => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

/** Returns "1 High St" and "1 High St, Bath" for "1 High St, Bath". */
function listAddressPrefixes(address) {
  return address.split(',').map((_, index, parts) => parts.slice(0, index + 1).join(','));
}

/**
 * Returns the only one of `places` whose address is `text`, or null. Case, punctuation, common
 * abbreviations and omitted trailing parts, such as the town, make no difference.
 */
export function findExactMatch(text, places) {
  const normalizedText = normalizeAddress(text);
  const matches = places.filter(({ address }) =>
    listAddressPrefixes(address).map(normalizeAddress).includes(normalizedText),
  );
  return matches.length === 1 ? matches[0] : null;
}
