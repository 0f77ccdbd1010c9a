-- address_point_id has no foreign key in these tables: an import may remove a point, and each
-- reader joins address_points.
CREATE TABLE address_outcomes (
  incident_id uuid NOT NULL REFERENCES incidents,
  id uuid NOT NULL,
  -- Unique in the organization.
  change_sequence bigint NOT NULL,
  address_point_id bigint NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  is_retracted boolean NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('no_damage', 'inaccessible')),
  note text,
  seen_request_ids uuid[] NOT NULL,
  PRIMARY KEY (id, incident_id)
);

CREATE INDEX address_outcomes_pull_index ON address_outcomes (incident_id, change_sequence);
CREATE INDEX address_outcomes_request_index ON address_outcomes (address_point_id, incident_id)
  WHERE seen_request_ids <> '{}';

-- A deleted area or a cancelled request stays as a tombstone, so that pulls carry the deletion and
-- a late retry does not create it again.
CREATE TABLE survey_areas (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  incident_id uuid NOT NULL,
  change_sequence bigint NOT NULL,
  version integer NOT NULL,
  is_deleted boolean NOT NULL,
  updated_by uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  assignee_ids uuid[] NOT NULL,
  -- The area's rows of area_points, as phones pull them; see domain/src/coverage/pointRuns.ts.
  point_runs json NOT NULL,
  FOREIGN KEY (incident_id, org_id) REFERENCES incidents (id, org_id)
);

CREATE INDEX survey_areas_change_index ON survey_areas (org_id, change_sequence);

CREATE TABLE area_points (
  incident_id uuid NOT NULL,
  address_point_id bigint NOT NULL,
  area_id uuid NOT NULL REFERENCES survey_areas,
  PRIMARY KEY (incident_id, address_point_id)
);

CREATE INDEX area_points_area_index ON area_points (area_id);

CREATE TABLE visit_requests (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  incident_id uuid NOT NULL,
  change_sequence bigint NOT NULL,
  address_point_id bigint NOT NULL,
  requested_at timestamptz(3) NOT NULL,
  requested_by uuid NOT NULL REFERENCES users,
  is_deleted boolean NOT NULL DEFAULT false,
  reason text NOT NULL CHECK (reason IN ('resident_call', 'second_look')),
  note text,
  FOREIGN KEY (incident_id, org_id) REFERENCES incidents (id, org_id)
);

CREATE INDEX visit_requests_change_index ON visit_requests (org_id, change_sequence);
CREATE INDEX visit_requests_point_index ON visit_requests (incident_id, address_point_id);
