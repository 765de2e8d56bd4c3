import { toPointLiteral } from '../utils/geo.js';

/** Returns `{kind, label, distanceKm}` for the nearest address and the nearest street in range. */
export async function findNearestMapPlaces(database, center, radiusKm) {
  const { rows } = await database.query(
    `SELECT DISTINCT ON (kind) kind, label, get_distance_km(location, $1) AS "distanceKm"
     FROM get_bounding_boxes($1, $2) AS bounds,
       LATERAL (
         SELECT * FROM places WHERE kind IN ('address', 'street') AND location <@ bounds OFFSET 0
       ) AS candidates
     WHERE get_distance_km(location, $1) <= $2
     ORDER BY kind, "distanceKm", label`,
    [toPointLiteral(center), radiusKm],
  );
  return rows;
}

export async function findNearestTownLabel(database, center) {
  const { rows } = await database.query('SELECT label FROM find_nearest_town($1)', [
    toPointLiteral(center),
  ]);
  return rows[0]?.label;
}

export async function hasTowns(database) {
  const { rowCount } = await database.query("SELECT FROM places WHERE kind = 'town' LIMIT 1");
  return rowCount > 0;
}

// Ten times the population offsets about five times the distance from $2, the searcher's position.
const PROMINENCE = `
  0.3 * log(1 + coalesce(population, 0))
  - CASE WHEN $2::point IS NULL THEN 0 ELSE 0.45 * log(1 + get_distance_km(location, $2)) END`;
// A name that $1, the query text, holds in full counts most.
const PREFIX_SCORE = '2 * strict_word_similarity(name_text, $1) + similarity(name_text, $1)';
// PREFIX_SCORE would rank the town of Street above Essex Street for "esex street".
const SIMILARITY_SCORE = '10 * similarity(name_text, $1)';
// A text score is expensive, so a vague query scores only its first matches.
const MAX_SCORED_MATCHES = 1000;

async function selectBestPlaces(
  database,
  { text, near, limit },
  { condition, values = [], matchOrder = 'prominence DESC', textScore = PREFIX_SCORE },
) {
  const { rows } = await database.query(
    `WITH matches AS (
       SELECT label, location, name_text, ${PROMINENCE} AS prominence
       FROM places
       WHERE ${condition}
       ORDER BY ${matchOrder}
       LIMIT ${MAX_SCORED_MATCHES}
     ),
     scored AS (
       SELECT DISTINCT ON (label) label, location, prominence + ${textScore} AS score
       FROM matches
       ORDER BY label, score DESC
     )
     SELECT label AS address, location[1] AS lat, location[0] AS lng
     FROM scored
     ORDER BY score DESC, label
     LIMIT $3`,
    [text, near && toPointLiteral(near), limit, ...values],
  );
  return rows;
}

/** One LIKE for each word, because LIKE ALL cannot use the index. The parameters start at $4. */
function buildPrefixCondition(words) {
  function compareWords(column, operator) {
    return words.map((_word, index) => `${column} LIKE $${index + 4}`).join(` ${operator} `);
  }
  return {
    // Without the second part, the name of a town would match every street in it.
    condition: `${compareWords('search_text', 'AND')} AND (${compareWords('name_text', 'OR')})`,
    values: words.map(word => `% ${word}%`),
  };
}

/** Finds addresses that have one of `houseNumbers`, and a word that starts with each of `words`. */
export function searchAddresses(database, search, { words, houseNumbers }) {
  const { condition, values } = buildPrefixCondition(words);
  return selectBestPlaces(database, search, {
    condition: `kind = 'address' AND house_numbers && $${words.length + 4} AND ${condition}`,
    values: [...values, houseNumbers],
    // The spatial index can supply this order, so a vague query stops at its nearest matches.
    matchOrder: 'location <-> $2',
  });
}

/** Finds streets and towns that have a word that starts with each of `words`. */
export function searchNames(database, search, words) {
  const { condition, values } = buildPrefixCondition(words);
  return selectBestPlaces(database, search, {
    condition: `kind <> 'address' AND ${condition}`,
    values,
  });
}

/** Finds streets and towns whose name resembles the query, which tolerates a misspelling. */
export function searchSimilarNames(database, search) {
  return selectBestPlaces(database, search, {
    condition: "kind <> 'address' AND search_text IS NOT NULL AND name_text % $1",
    textScore: SIMILARITY_SCORE,
  });
}
