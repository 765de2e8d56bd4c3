import { MAX_LABEL_LENGTH } from '../../utils/text.js';
import { insertRows } from '../importDatabase.js';
import { createNodeFilter, readFeatures, readNodes } from './osmFeatures.js';

const STREET_SAMPLE_KM = 0.1;
// Cells of about 500 m share one town lookup.
const CELLS_PER_DEGREE = 200;
// "12 High Street", where other countries write "Hauptstrasse 12".
const NUMBER_FIRST_COUNTRY_CODES = 'AU CA FR GB HK IE IL IN LU MC MY NZ PH PR SG TH US VN ZA'.split(
  ' ',
);

const CREATE_STAGING_TABLES = `
  CREATE TEMPORARY TABLE staged_features (
    id bigint, kind text, street text, house_number text, city text, node_ids bigint[],
    name_text text, search_text text, city_text text, house_numbers text[]
  ) ON COMMIT DROP;
  CREATE TEMPORARY TABLE staged_nodes (id bigint, location point) ON COMMIT DROP`;

// An address is at the mean of its nodes, and a street is sampled along its length.
const LOCATE_FEATURES = `
  ANALYZE staged_features, staged_nodes;
  CREATE TEMPORARY TABLE staged_points ON COMMIT DROP AS
  WITH vertices AS (
    SELECT staged_features.id, kind, index, location
    FROM staged_features
    CROSS JOIN unnest(node_ids) WITH ORDINALITY AS reference (node_id, index)
    JOIN staged_nodes ON staged_nodes.id = node_id
  ),
  segments AS (
    SELECT id, location, lead(location, 1, location) OVER (PARTITION BY id ORDER BY index) AS next
    FROM vertices WHERE kind = 'street'
  ),
  points AS (
    SELECT id, point(avg(location[0]), avg(location[1])) AS location
    FROM vertices WHERE kind = 'address' GROUP BY id
    UNION ALL
    SELECT id, location + (next - location) * point(step / step_count, 0)
    FROM segments,
      greatest(1, ceil(get_distance_km(location, next) / ${STREET_SAMPLE_KM})) AS step_count,
      generate_series(0, step_count::integer - 1) AS step
  )
  -- A curve has a node every few meters, and one point in about 50 m is enough.
  SELECT DISTINCT ON (id, floor(location[0] * 2000), floor(location[1] * 2000)) id, location,
    floor(location[0] * ${CELLS_PER_DEGREE}) AS cell_x,
    floor(location[1] * ${CELLS_PER_DEGREE}) AS cell_y
  FROM points;
  ANALYZE staged_points`;

// A feature without addr:city takes the commonest one in its cell, else the nearest town.
const NAME_CELLS = `
  CREATE TEMPORARY TABLE staged_cells ON COMMIT DROP AS
  SELECT cell_x, cell_y, coalesce(city, town.name) AS city, city_text,
    town.search_text AS town_text, town.country_code
  FROM (
    SELECT DISTINCT ON (cell_x, cell_y) cell_x, cell_y, city, city_text
    FROM staged_points JOIN staged_features USING (id)
    GROUP BY cell_x, cell_y, city, city_text
    ORDER BY cell_x, cell_y, city IS NULL, count(*) DESC, city
  ) AS cells
  LEFT JOIN LATERAL find_nearest_town(
    point((cell_x + 0.5) / ${CELLS_PER_DEGREE}, (cell_y + 0.5) / ${CELLS_PER_DEGREE})
  ) AS town ON true;
  ANALYZE staged_cells`;

const INSERT_PLACES = `
  WITH labelled AS (
    SELECT kind, location, name_text, house_numbers, cell_x, cell_y,
      left(concat_ws(', ',
        CASE WHEN country_code = ANY ($1) THEN concat_ws(' ', house_number, street)
          ELSE concat_ws(' ', street, house_number) END,
        coalesce(feature.city, cell.city)
      ), ${MAX_LABEL_LENGTH}) AS label,
      concat(search_text, coalesce(feature.city_text, cell.city_text), town_text) AS search_text
    FROM staged_points
    JOIN staged_features AS feature USING (id)
    JOIN staged_cells AS cell USING (cell_x, cell_y)
  ),
  -- Searches find a street at its median point. The degree square separates towns of one name.
  flagged AS (
    SELECT *, kind = 'address' OR row_number() OVER street = count(*) OVER street / 2 + 1 AS is_searchable
    FROM labelled
    WINDOW street AS (
      PARTITION BY kind, label, floor(location[0]), floor(location[1])
      ORDER BY location[0], location[1]
      ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
    )
  ),
  inserted AS (
    INSERT INTO places (kind, label, location, house_numbers, name_text, search_text)
    SELECT kind, label, location, house_numbers,
      CASE WHEN is_searchable THEN name_text END, CASE WHEN is_searchable THEN search_text END
    FROM flagged
    ORDER BY cell_y, cell_x
    RETURNING kind, search_text
  )
  SELECT (count(*) FILTER (WHERE kind = 'address'))::integer AS "addressCount",
    (count(search_text) FILTER (WHERE kind = 'street'))::integer AS "streetCount"
  FROM inserted`;

/** Replaces all addresses and streets with those of a PBF file. `client` is in a transaction. */
export async function replaceMapPlaces(client, filePath, report) {
  const nodeFilter = createNodeFilter();
  await client.query(CREATE_STAGING_TABLES);

  report.print(`Reading addresses and streets from ${filePath}`);
  await insertRows(client, 'staged_features', readFeatures(filePath, nodeFilter, report), report);
  report.print('Reading their coordinates');
  await insertRows(client, 'staged_nodes', readNodes(filePath, nodeFilter), report);

  report.print('Replacing addresses and streets');
  await client.query(LOCATE_FEATURES);
  await client.query(NAME_CELLS);
  await client.query("DELETE FROM places WHERE kind IN ('address', 'street')");
  const { rows } = await client.query(INSERT_PLACES, [NUMBER_FIRST_COUNTRY_CODES]);
  if (rows[0].streetCount === 0) {
    throw new Error(`${filePath} holds no named street. It is empty, truncated or filtered.`);
  }
  return rows[0];
}
