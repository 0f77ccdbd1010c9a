-- A deleted record stays as a tombstone: a draft with is_deleted and without its fields, so that
-- pulls carry the deletion and a late replay is recognized.
--
-- The id columns have no foreign keys, because each key costs a trigger call per row while the
-- organization's change counter is locked. The write path checks the references once per set, and
-- the referenced rows are never deleted.
CREATE TABLE assessments (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  incident_id uuid NOT NULL,
  assessor_id uuid NOT NULL,
  change_sequence bigint NOT NULL,
  received_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version integer NOT NULL,
  is_deleted boolean NOT NULL,
  -- The result of the counting rule. Totals and exports filter on this column alone.
  is_counted boolean NOT NULL,
  -- Left out of the totals as a likely duplicate that no reviewer has confirmed.
  is_likely_duplicate boolean NOT NULL,
  status text NOT NULL,
  municipality_id uuid,

  structure_type text,
  designation text,
  dwelling_type text,
  dwelling_unit_count integer,
  primary_residence boolean,
  public_assistance_category text,

  street text,
  unit text,
  postal_code text,
  lat double precision,
  lng double precision,
  location_accuracy_m double precision,
  location_source text NOT NULL,
  address_point_id text,
  address_status text,

  damage_percent integer,
  estimated_loss bigint,
  loss_source text,
  utilities text[] NOT NULL,
  environmental_issues text[] NOT NULL,
  environmental_note text,
  water_depth_inches integer,
  damage_description text,
  structure_value bigint,
  contents_value bigint,

  insured text NOT NULL,
  flood_insured text NOT NULL,
  carrier text,
  policy_number text,

  contact_name text,
  contact_phone text,
  contact_email text,
  owner_occupied boolean,

  special_needs boolean NOT NULL,
  special_needs_categories text[] NOT NULL,
  special_needs_note text,

  submitted_at timestamptz(3),
  approved_at timestamptz(3),
  reviewer_id uuid,
  review_comment text,
  exclusion_reason text,

  confirmed_separate_ids uuid[] NOT NULL,
  duplicate_of_id uuid,
  duplicate_level text,
  duplicate_reason text,
  duplicate_resolution text,
  -- In a record left out as a duplicate, the id of the record of its group that counts.
  duplicate_group_id uuid,
  -- The first change sequence, unique in the organization. The later record of a pair has the flag.
  arrival_order bigint NOT NULL,

  -- Derived from the address by server/src/duplicates/lookupKeys.ts. The hashes are NULL in drafts
  -- and excluded records, which match nothing.
  street_key text COLLATE "C",
  unit_key text COLLATE "C" NOT NULL,
  address_sort_key text COLLATE "C" NOT NULL,
  address_hash integer,
  address_point_hash integer,
  cell_hash integer,
  unit_hash integer,
  house_number_hash integer,

  -- Both are read and written only with their record.
  mutation_ids uuid[] NOT NULL,
  status_events json NOT NULL,
  -- The mutation that produced the stored version. NULL after a review.
  version_mutation_id uuid
);

-- No index has the leading column of another in a later position, so each lookup has one usable
-- index. With a choice, a plan made while the table is small may scan the wrong index in full.
CREATE INDEX assessments_pull_index ON assessments (org_id, change_sequence, arrival_order);

-- The trailing columns let a filtered page skip rows without reading them.
CREATE INDEX assessments_list_index ON assessments
  (incident_id, received_at, arrival_order, municipality_id, assessor_id, status, designation);

-- The candidate lookups of the duplicate check. Each leading hash includes the incident id.
CREATE INDEX assessments_address_index ON assessments (address_hash);
CREATE INDEX assessments_address_point_index ON assessments (address_point_hash)
  WHERE address_point_hash IS NOT NULL;
CREATE INDEX assessments_house_number_index ON assessments (house_number_hash, lat, lng);
CREATE INDEX assessments_cell_index ON assessments
  (cell_hash, unit_hash, (house_number_hash IS NULL));

CREATE INDEX assessments_duplicate_of_index ON assessments (duplicate_of_id)
  WHERE duplicate_of_id IS NOT NULL;

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  assessment_id uuid NOT NULL REFERENCES assessments,
  -- Index in the record's photo list; 0 is the cover.
  list_index integer NOT NULL,
  sha256 text COLLATE "C" NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  width_px integer NOT NULL,
  height_px integer NOT NULL,
  caption text,
  lat double precision,
  lng double precision,
  -- NULL until the file has been received.
  remote_key text
);

CREATE INDEX photos_assessment_index ON photos (assessment_id);
CREATE INDEX photos_sha256_index ON photos (sha256);

-- Files that a record no longer lists. A periodic task deletes those that no other record shares.
CREATE TABLE discarded_photo_files (
  remote_key text PRIMARY KEY,
  sha256 text COLLATE "C" NOT NULL,
  discarded_at timestamptz NOT NULL DEFAULT now()
);

-- A reviewer's decision on a pair. An unresolved pair has no row.
CREATE TABLE duplicate_decisions (
  earlier_assessment_id uuid NOT NULL REFERENCES assessments,
  later_assessment_id uuid NOT NULL REFERENCES assessments,
  resolution text NOT NULL CHECK (resolution IN ('duplicate', 'separate')),
  primary_assessment_id uuid NOT NULL,
  resolved_by uuid NOT NULL REFERENCES users,
  resolved_at timestamptz NOT NULL,
  PRIMARY KEY (earlier_assessment_id, later_assessment_id),
  CHECK (primary_assessment_id IN (earlier_assessment_id, later_assessment_id))
);

CREATE INDEX duplicate_decisions_later_index ON duplicate_decisions (later_assessment_id);

-- The schema that @socket.io/postgres-adapter requires.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
