const PLAIN_WORD = /^[a-z0-9.,'-]+$/i;

function buildGlobPattern(word) {
  const characterPatterns = [...word].map(character => {
    const [lowerCase, upperCase] = [character.toLowerCase(), character.toUpperCase()];
    if (lowerCase !== upperCase && upperCase.length === lowerCase.length) {
      return `[${lowerCase}${upperCase}]`;
    }
    return '*?['.includes(character) ? `[${character}]` : character;
  });
  return `*${characterPatterns.join('')}*`;
}

// LIKE is several times faster than GLOB, but ignores the case of ASCII letters only.
function buildMatch(word) {
  return PLAIN_WORD.test(word)
    ? { operator: 'LIKE', pattern: `%${word}%` }
    : { operator: 'GLOB', pattern: buildGlobPattern(word) };
}

/** Each word must satisfy one of `listMatchers(operator)`, which have one variable each. */
function buildSearchConditions(searchText, listMatchers) {
  const words = (searchText ?? '').split(/\s+/).filter(Boolean);
  return words.map(buildMatch).map(({ operator, pattern }) => {
    const matchers = listMatchers(operator);
    return { sql: matchers.join(' OR '), parameters: matchers.map(() => pattern) };
  });
}

export function buildTripSearchConditions(searchText) {
  return buildSearchConditions(searchText, operator =>
    ['title', 'startAddress', 'endAddress', 'notes'].map(column => `Trip.${column} ${operator} ?`),
  );
}

export function buildStopSearchConditions(searchText) {
  return buildSearchConditions(searchText, operator => [
    ...['stationName', 'address', 'notes'].map(column => `ChargingStop.${column} ${operator} ?`),
    `ChargingStop.networkId IN (SELECT id FROM Network WHERE name ${operator} ?)`,
  ]);
}
