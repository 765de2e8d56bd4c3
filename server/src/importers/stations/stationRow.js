import { toPointLiteral } from '../../utils/geo.js';

// Ranks and filters connectors whose source states no power. It is never sent as `kw`.
const ASSUMED_KW_BY_LEVEL = { level1: 1.4, level2: 7, dcFast: 50 };

function getEffectiveKw({ kw, level }) {
  return kw ?? ASSUMED_KW_BY_LEVEL[level] ?? 0;
}

/** Keeps the fastest connector of each type and level, fastest first. */
function rankConnectors(connectors) {
  return connectors
    .toSorted((first, second) => getEffectiveKw(second) - getEffectiveKw(first))
    .filter(
      ({ type, level }, index, sorted) =>
        sorted.findIndex(other => other.type === type && other.level === level) === index,
    );
}

export function toStationRow(station) {
  const connectors = rankConnectors(station.connectors);
  return {
    id: station.id,
    source: station.source,
    duplicate_of: station.duplicateOf,
    name: station.name ?? station.address ?? 'Charging station',
    operator_id: station.operatorId,
    operator_name: station.operatorName,
    address: station.address,
    location: toPointLiteral(station),
    connectors,
    max_kw: Math.max(0, ...connectors.map(getEffectiveKw)),
    // Reversed, so that the fastest connector of a type is the entry that remains.
    max_kw_by_connector: Object.fromEntries(
      connectors.toReversed().map(connector => [connector.type, getEffectiveKw(connector)]),
    ),
    attribution: station.attribution,
  };
}
