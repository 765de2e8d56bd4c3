-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Addresses and streets come from OpenStreetMap; towns and their districts from GeoNames.
CREATE TABLE places (
  kind text NOT NULL CHECK (kind IN ('address', 'street', 'town', 'district')),
  label text NOT NULL,
  location point NOT NULL,
  -- The normalized street or town name, then all the words that find the place. A street has a row
  -- every 100 m for reverse lookups, and only one of them in each town has these two.
  name_text text,
  search_text text,
  -- Addresses only.
  house_numbers text[],
  -- Towns and districts only.
  name text,
  country_code text,
  population integer
);

CREATE INDEX places_map_location_index ON places USING gist (location)
  WHERE kind IN ('address', 'street');
CREATE INDEX places_town_location_index ON places USING gist (location) WHERE kind = 'town';
CREATE INDEX places_address_search_index ON places
  USING gin (house_numbers, search_text gin_trgm_ops) WHERE kind = 'address';
CREATE INDEX places_name_search_index ON places
  USING gin (name_text gin_trgm_ops, search_text gin_trgm_ops)
  WHERE kind <> 'address' AND search_text IS NOT NULL;

-- The town within 50 km that a position belongs to. A larger town reaches further.
CREATE FUNCTION find_nearest_town(origin point) RETURNS SETOF places
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
  SELECT *
  FROM (SELECT * FROM places WHERE kind = 'town' ORDER BY location <-> origin LIMIT 16) AS town
  WHERE get_distance_km(location, origin) <= 50
  ORDER BY get_distance_km(location, origin) / (population + 1000)::float8 ^ 0.25
  LIMIT 1
$$;

-- The subdirectory of ROUTING_TILES_DIRECTORY that every server process routes on. One row at most.
CREATE TABLE active_routing_build (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL
);

-- Down Migration

DROP FUNCTION find_nearest_town;
DROP TABLE places, active_routing_build;
