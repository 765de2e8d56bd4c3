-- Up Migration

CREATE TABLE vin_patterns (
  -- The world manufacturer identifier: three characters, or six for a small manufacturer.
  wmi text NOT NULL,
  first_year integer NOT NULL,
  last_year integer,
  -- Matches the start of VIN positions 4 to 8, a bar, then positions 10 to 17.
  pattern text NOT NULL,
  make text NOT NULL,
  model text NOT NULL
);

CREATE INDEX vin_patterns_wmi_index ON vin_patterns (wmi, first_year);

-- Down Migration

DROP TABLE vin_patterns;
