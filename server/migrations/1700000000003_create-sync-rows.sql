-- Up Migration

-- The server never queries a row's fields, so one table holds every synced table as JSON.
CREATE TABLE sync_rows (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  row_id uuid NOT NULL,
  version bigint NOT NULL,
  table_name text NOT NULL,
  data jsonb NOT NULL,
  PRIMARY KEY (account_id, row_id, table_name),
  UNIQUE (account_id, version)
);

CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO sync_epoch DEFAULT VALUES;

-- Down Migration

DROP TABLE sync_epoch, sync_rows;
