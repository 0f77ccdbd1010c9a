-- One row for each organization that has imported addresses. Addresses have their own change
-- sequence, so that an import never holds the lock that assessment writes wait for.
CREATE TABLE address_sets (
  org_id uuid PRIMARY KEY REFERENCES organizations,
  last_sequence bigint NOT NULL DEFAULT 0,
  last_point_id bigint NOT NULL DEFAULT 0,
  point_count integer NOT NULL DEFAULT 0,
  imported_at timestamptz(3) NOT NULL DEFAULT now()
);

-- org_id has no foreign key, which would cost a trigger call for each imported row.
CREATE TABLE address_points (
  org_id uuid NOT NULL,
  id bigint NOT NULL,
  change_sequence bigint NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- The Z-order key of the position; see domain/src/geography/tiles.ts.
  position_key bigint NOT NULL,
  structure_value bigint,
  street text NOT NULL,
  unit text,
  postal_code text,
  -- As in the file. It is resolved to a municipality on each read, so it follows the current list.
  municipality_name text COLLATE "C",
  -- The county's permanent id, where the file has one.
  source_id text COLLATE "C",
  street_key text COLLATE "C" NOT NULL,
  unit_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE INDEX address_points_change_index ON address_points (org_id, change_sequence);
CREATE INDEX address_points_position_index ON address_points (org_id, position_key);
CREATE INDEX address_points_street_index ON address_points (org_id, street_key);

CREATE TABLE deleted_address_points (
  org_id uuid NOT NULL,
  change_sequence bigint NOT NULL,
  id bigint NOT NULL,
  PRIMARY KEY (org_id, change_sequence)
);

CREATE TABLE address_municipality_names (
  org_id uuid NOT NULL REFERENCES address_sets,
  name text COLLATE "C" NOT NULL,
  -- 0 for a mapped name that the last file lacked; its mapping applies again if the name returns.
  point_count integer NOT NULL,
  -- The admin's mapping; NULL matches by name.
  municipality_id uuid REFERENCES municipalities,
  PRIMARY KEY (org_id, name)
);
