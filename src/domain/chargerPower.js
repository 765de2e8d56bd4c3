export const FAST_CHARGER_KW = 50;
export const ULTRA_FAST_CHARGER_KW = 150;

// The server's power filter assumes the same values.
const ASSUMED_KW_BY_LEVEL = { level1: 1.4, level2: 7, dcFast: FAST_CHARGER_KW };
const DC_ONLY_CONNECTORS = ['CCS', 'CHAdeMO'];

function resolvePower({ type, kw, level }) {
  const assumedLevel = level ?? (DC_ONLY_CONNECTORS.includes(type) ? 'dcFast' : 'level2');
  return { type, kw: kw || ASSUMED_KW_BY_LEVEL[assumedLevel], isPowerAssumed: !kw };
}

/**
 * Returns `{ type, kw, isPowerAssumed }` for the fastest connector of `station`, among
 * `connectorTypes` if given, or null when there is none.
 */
export function findFastestConnector(station, connectorTypes) {
  const connectors = station.connectors
    .filter(({ type }) => !connectorTypes || connectorTypes.includes(type))
    .map(resolvePower);
  return connectors.sort((first, second) => second.kw - first.kw)[0] ?? null;
}
