-- Up Migration

CREATE TABLE stations (
  id text PRIMARY KEY,
  -- An import replaces the rows of each source that its files contain.
  source text NOT NULL,
  -- The id of the station that this record was copied from, in another source.
  duplicate_of text,
  name text NOT NULL,
  operator_id integer,
  operator_name text,
  address text,
  location point NOT NULL,
  -- [{type, kw, level}], fastest first.
  connectors jsonb NOT NULL,
  -- These two filter and rank. They hold an assumed power where the source states none.
  max_kw float8 NOT NULL,
  max_kw_by_connector jsonb NOT NULL,
  attribution text NOT NULL
);

CREATE INDEX stations_location_index ON stations USING gist (location);

-- Down Migration

DROP TABLE stations;
