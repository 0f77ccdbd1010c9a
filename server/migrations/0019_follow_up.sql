-- A status that a user gave to a property on one follow-up list. Rows never change: the present
-- status is derived from them, in domain/src/overview/followUpState.ts.
CREATE TABLE follow_up_updates (
  incident_id uuid NOT NULL REFERENCES incidents,
  change_sequence bigint NOT NULL,
  list text NOT NULL CHECK (list IN ('special_needs', 'environmental_issue')),
  status text NOT NULL CHECK (status IN ('open', 'contacted', 'resolved')),
  note text,
  user_id uuid NOT NULL REFERENCES users,
  recorded_at timestamptz(3) NOT NULL,
  -- The version that the request named, by which a retry is recognized.
  seen_version text NOT NULL,
  -- Each visit of the property, with the needs that it reported at the time.
  needs_by_visit_id json NOT NULL,
  PRIMARY KEY (incident_id, change_sequence)
);

-- The visits that a property had when it was merged with another.
CREATE TABLE former_properties (
  incident_id uuid NOT NULL REFERENCES incidents,
  change_sequence bigint NOT NULL,
  property_id uuid NOT NULL REFERENCES assessments,
  visit_ids uuid[] NOT NULL,
  PRIMARY KEY (incident_id, change_sequence, property_id)
);
