CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  jurisdiction_name text NOT NULL,
  license_status text NOT NULL DEFAULT 'active'
    CHECK (license_status IN ('active', 'expired', 'suspended')),
  license_expires_at timestamptz NOT NULL
);

-- Separate from organizations, because every write updates this row and every request reads that one.
CREATE TABLE change_counters (
  org_id uuid PRIMARY KEY REFERENCES organizations,
  last_sequence bigint NOT NULL DEFAULT 0
);

-- Identifies this physical copy of the data. A dump stores none of the inputs: a restore creates
-- a new table file, and point-in-time recovery or a failover starts a new WAL timeline.
CREATE FUNCTION get_database_epoch() RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN left(md5(concat_ws(':',
    (SELECT system_identifier FROM pg_control_system()),
    left(pg_walfile_name(pg_current_wal_lsn()), 8),
    (SELECT oid FROM pg_database WHERE datname = current_database()),
    pg_relation_filenode('change_counters')
  )), 12);
END
$$;

-- A login. password_hash is null until the first invitation is accepted.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text
);

-- The membership of an account in one organization. joined_at is null while it is only invited.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  account_id uuid NOT NULL REFERENCES accounts,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('assessor', 'reviewer', 'admin')),
  active boolean NOT NULL DEFAULT true,
  joined_at timestamptz,
  UNIQUE (org_id, account_id)
);
CREATE INDEX users_account_index ON users (account_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idle_timeout interval NOT NULL,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE one_time_tokens (
  token_hash bytea PRIMARY KEY,
  purpose text NOT NULL
    CHECK (purpose IN ('invitation', 'password_reset', 'organization_choice', 'authorization_code')),
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  code_challenge text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX one_time_tokens_account_index ON one_time_tokens (account_id);
CREATE INDEX one_time_tokens_user_index ON one_time_tokens (user_id);

-- A message is deleted when it is delivered, or with the token of its link.
CREATE TABLE mail_outbox (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  token_hash bytea NOT NULL UNIQUE REFERENCES one_time_tokens ON DELETE CASCADE,
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now()
);

-- The schema that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  model text NOT NULL,
  app_version text NOT NULL,
  draft_count integer NOT NULL,
  unsent_assessment_count integer NOT NULL,
  unsent_photo_count integer NOT NULL,
  last_sync_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE municipalities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  county text NOT NULL,
  external_place_id text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  active boolean NOT NULL DEFAULT true,
  change_sequence bigint NOT NULL
);
CREATE INDEX municipalities_change_index ON municipalities (org_id, change_sequence);

CREATE TABLE incidents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  hazard_type text NOT NULL,
  start_date date NOT NULL,
  open boolean NOT NULL DEFAULT true,
  population integer,
  per_capita_indicator integer,
  change_sequence bigint NOT NULL
);
CREATE INDEX incidents_change_index ON incidents (org_id, change_sequence);

-- Census municipalities, shared by all organizations. A place has one row for each of its counties.
CREATE TABLE places (
  external_place_id text NOT NULL,
  county_id text NOT NULL,
  name text NOT NULL,
  county text NOT NULL,
  state text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population integer,
  name_key text NOT NULL,
  county_key text NOT NULL,
  state_name_key text NOT NULL,
  PRIMARY KEY (external_place_id, county_id)
);
CREATE INDEX places_name_index ON places (name_key text_pattern_ops);
CREATE INDEX places_county_index ON places (county_key text_pattern_ops);
