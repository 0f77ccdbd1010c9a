-- Grouping derives these columns. After the migrations, `migrate` recomputes them and creates the
-- view `properties`: see server/src/properties/rebuildDerivedData.ts.
ALTER TABLE assessments
  DROP COLUMN approved_at,
  ADD COLUMN visit_count integer NOT NULL DEFAULT 1,
  ADD COLUMN needs_decision boolean NOT NULL DEFAULT false,
  ADD COLUMN superseded_by_id uuid,
  -- The record's property has other records, and so a row in merged_properties.
  ADD COLUMN is_merged boolean NOT NULL DEFAULT false,
  -- Shared by the records that a change to one of them may regroup.
  ADD COLUMN cluster_id uuid;

-- The id of the property's primary visit. NULL in a record that belongs to no property.
ALTER TABLE assessments RENAME COLUMN duplicate_group_id TO property_id;
-- Set here, so that the recomputation does not send phones every record again.
UPDATE assessments SET property_id = id WHERE is_counted;

ALTER TABLE assessments ADD COLUMN exclusion_events json NOT NULL DEFAULT '[]';

CREATE INDEX assessments_property_index ON assessments (property_id) WHERE is_merged;
CREATE INDEX assessments_cluster_index ON assessments (cluster_id) WHERE cluster_id IS NOT NULL;
CREATE INDEX assessments_confirmed_same_index ON assessments (confirmed_same_id)
  WHERE confirmed_same_id IS NOT NULL;
CREATE INDEX assessments_supersedes_index ON assessments (supersedes_id)
  WHERE supersedes_id IS NOT NULL;

-- A reviewer's decision on visits. A later decision overrides it, and Undo marks it.
CREATE TABLE group_decisions (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  decision_order bigint GENERATED ALWAYS AS IDENTITY,
  chooses_primary boolean NOT NULL,
  decided_by uuid NOT NULL REFERENCES users,
  decided_at timestamptz NOT NULL,
  -- The group versions that the requests named, by which a retry is recognized.
  decided_version text,
  undone_by uuid REFERENCES users,
  undone_at timestamptz,
  undone_version text,
  CHECK ((undone_by IS NULL) = (undone_at IS NULL))
);

CREATE INDEX group_decisions_organization_index ON group_decisions (org_id);

CREATE TABLE decided_visits (
  decision_id uuid NOT NULL REFERENCES group_decisions,
  assessment_id uuid NOT NULL REFERENCES assessments,
  -- Equal in the visits that are one property.
  property_index integer NOT NULL,
  is_primary boolean NOT NULL,
  -- The address at the time of the decision, which lapses when the visit moves.
  address json NOT NULL,
  PRIMARY KEY (decision_id, assessment_id)
);

CREATE INDEX decided_visits_assessment_index ON decided_visits (assessment_id);

-- Each pair becomes a decision on two visits. The later decision now prevails, so a `duplicate` that
-- a `separate` had overruled is left out, and a primary that did not count is not chosen.
CREATE TEMPORARY TABLE pair_decisions ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, earlier.org_id, duplicate_decisions.*,
  coalesce(earlier.property_id <> later.property_id OR earlier.property_id = primary_assessment_id, true)
    AS chooses_primary
FROM duplicate_decisions
JOIN assessments AS earlier ON earlier.id = earlier_assessment_id
JOIN assessments AS later ON later.id = later_assessment_id
WHERE resolution = 'separate' OR (earlier.property_id = later.property_id) IS NOT FALSE;

INSERT INTO group_decisions (id, org_id, chooses_primary, decided_by, decided_at)
SELECT id, org_id, chooses_primary, resolved_by, resolved_at FROM pair_decisions ORDER BY resolved_at;

INSERT INTO decided_visits
SELECT pair_decisions.id, assessments.id,
  (resolution = 'separate' AND assessments.id <> primary_assessment_id)::integer,
  resolution = 'separate' OR assessments.id = primary_assessment_id,
  json_build_object('street', street, 'unit', unit, 'municipalityId', municipality_id,
    'lat', lat, 'lng', lng, 'locationSource', location_source)
FROM pair_decisions
JOIN assessments ON assessments.id IN (earlier_assessment_id, later_assessment_id);

DROP TABLE duplicate_decisions;
