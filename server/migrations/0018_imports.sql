CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  incident_id uuid NOT NULL REFERENCES incidents,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The time of the last progress, which tells a running import from an interrupted one.
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  created_count integer NOT NULL DEFAULT 0,
  pending_count integer NOT NULL,
  is_undone boolean NOT NULL DEFAULT false,
  file_name text,
  content_hash text NOT NULL
);

CREATE INDEX imports_incident_index ON imports (incident_id);
CREATE UNIQUE INDEX imports_content_index ON imports (incident_id, content_hash) WHERE NOT is_undone;

-- An undo deletes these rows, so that the file can be imported again.
CREATE TABLE imported_rows (
  assessment_id uuid PRIMARY KEY REFERENCES assessments DEFERRABLE INITIALLY DEFERRED,
  import_id uuid NOT NULL REFERENCES imports,
  row_number integer NOT NULL,
  cell_hash text NOT NULL,
  value_hash text NOT NULL
);

CREATE INDEX imported_rows_import_index ON imported_rows (import_id, row_number);

-- A pull tells an imported record from its admin's own by source and supersedes_id.
DROP INDEX assessments_pull_index;
CREATE INDEX assessments_pull_index ON assessments (org_id, change_sequence, arrival_order)
  INCLUDE (id, incident_id, assessor_id, status, is_deleted, has_moved, supersedes_id, source);
