-- Up Migration

CREATE TABLE sync_groups (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  position_count integer NOT NULL DEFAULT 0 CONSTRAINT position_count_limit CHECK (position_count <= 50000)
);

CREATE TABLE devices (
  token_hash text COLLATE "C" PRIMARY KEY,
  group_id bigint NOT NULL REFERENCES sync_groups
);
CREATE INDEX ON devices (group_id);

-- Free space in each page lets an update of a position skip the index.
CREATE TABLE positions (
  group_id bigint NOT NULL REFERENCES sync_groups ON DELETE CASCADE,
  position_ms bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  sync_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (group_id, sync_key)
) WITH (fillfactor = 90);

CREATE TABLE pairing_codes (
  code_hash text COLLATE "C" PRIMARY KEY,
  token_hash text COLLATE "C" NOT NULL REFERENCES devices ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pairing_codes (token_hash);
CREATE INDEX ON pairing_codes (expires_at);

-- A counter lasts one minute, so it need not survive a crash of PostgreSQL.
CREATE UNLOGGED TABLE request_counters (
  counter_key text COLLATE "C" PRIMARY KEY,
  request_count integer NOT NULL,
  window_ends_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE request_counters, pairing_codes, positions, devices, sync_groups;
