import { toPointLiteral } from '../utils/geo.js';

const STATION_COLUMNS = `
  stations.id, name, operator_id AS "operatorId", location[1] AS lat, location[0] AS lng,
  connectors -> 0 ->> 'type' AS connector, connectors -> 0 -> 'kw' AS kw, connectors,
  operator_name AS "operatorName", address, attribution`;

// Each subquery with OFFSET 0 stays a separate plan node: the planner then scans the spatial index
// once per box, and does not repeat the subquery's expressions wherever they are used.
function selectStationsNear(center, radiusKm) {
  return `
    SELECT boxed.*
    FROM get_bounding_boxes(${center}, ${radiusKm}) AS bounds,
      LATERAL (SELECT * FROM stations WHERE location <@ bounds OFFSET 0) AS boxed`;
}

/** Nearest first. With both `connector` and `minKw`, one connector must satisfy the two. */
export async function findStationsInRadius(
  database,
  { center, radiusKm, connector, minKw, limit },
) {
  const { rows } = await database.query(
    `SELECT ${STATION_COLUMNS}, round(distance_km * 1000) / 1000 AS "distanceKm"
     FROM (
       SELECT *, get_distance_km(location, $1) AS distance_km
       FROM (${selectStationsNear('$1', '$2')}) AS candidates
       WHERE $4 <= CASE WHEN $3::text IS NULL THEN max_kw ELSE (max_kw_by_connector -> $3)::float8 END
       ORDER BY distance_km, id
       LIMIT $5
     ) AS stations
     WHERE distance_km <= $2
     ORDER BY distance_km, id`,
    [toPointLiteral(center), radiusKm, connector, minKw, limit],
  );
  return rows;
}

export async function hasStationInRadius(database, center, radiusKm) {
  const { rowCount } = await database.query(
    `${selectStationsNear('$1', '$2')} WHERE get_distance_km(location, $1) <= $2 LIMIT 1`,
    [toPointLiteral(center), radiusKm],
  );
  return rowCount > 0;
}

/**
 * Returns the stations within `widthKm` of `path`, in route order, with `distanceAlongRouteKm` and
 * `offsetKm`. The positions of `path` are `segmentKm` apart along the route.
 *
 * Past `limit`, the route is divided into sections of `sectionKm`, and the fastest station of each
 * connector type in each section is kept first, then the second fastest, and so on. A city
 * therefore cannot displace the only charger of a rural section.
 */
export async function findStationsAlongPath(
  database,
  { path, segmentKm, widthKm, sectionKm, limit },
) {
  const { rows } = await database.query(
    `WITH segments AS (
       SELECT start, index - 1 AS index,
         get_offset_km(start, lead(start) OVER (ORDER BY index)) AS direction
       FROM unnest($1::point[]) WITH ORDINALITY AS path (start, index)
     ),
     projections AS (
       SELECT DISTINCT ON (id) id, max_kw_by_connector,
         station <-> (direction * point(fraction, 0)) AS offset_km,
         (index + fraction) * $2 AS along_km
       FROM segments,
         LATERAL (
           SELECT id COLLATE "C", max_kw_by_connector, get_offset_km(start, location) AS station
           FROM (${selectStationsNear('start', '$2::float8 + $3::float8')}) AS candidates
           OFFSET 0
         ) AS offsets,
         LATERAL (
           SELECT least(1, greatest(0,
             (station[0] * direction[0] + station[1] * direction[1])
               / nullif(direction[0] ^ 2 + direction[1] ^ 2, 0)
           )) AS fraction
           OFFSET 0
         ) AS projection
       WHERE direction IS NOT NULL AND station <-> (direction * point(fraction, 0)) <= $3
       ORDER BY id, offset_km
     ),
     ranks AS (
       SELECT id, offset_km, along_km, connector.key IS NULL AS has_no_connector,
         row_number() OVER (
           PARTITION BY floor(along_km / $4), connector.key
           ORDER BY connector.value::float8 DESC, offset_km
         ) AS rank
       FROM projections LEFT JOIN LATERAL jsonb_each(max_kw_by_connector) AS connector ON true
     ),
     kept AS (
       SELECT id, offset_km, along_km
       FROM ranks
       GROUP BY id, offset_km, along_km, has_no_connector
       ORDER BY has_no_connector, min(rank), offset_km
       LIMIT $5
     )
     SELECT ${STATION_COLUMNS}, along_km AS "distanceAlongRouteKm", offset_km AS "offsetKm"
     FROM kept JOIN stations ON stations.id = kept.id COLLATE "default"
     ORDER BY along_km, stations.id`,
    [path.map(toPointLiteral), segmentKm, widthKm, sectionKm, limit],
  );
  return rows;
}
