CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  incident_id uuid NOT NULL REFERENCES incidents,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The time of the last progress, which tells a running import from an interrupted one.
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  created_count integer NOT NULL DEFAULT 0,
  removed_count integer NOT NULL DEFAULT 0,
  pending_count integer NOT NULL,
  is_undone boolean NOT NULL DEFAULT false,
  file_name text,
  content_hash text NOT NULL,
  -- The imports whose list this one continues, and whether it replaces or removes rows of theirs.
  earlier_ids uuid[] NOT NULL,
  is_revision boolean NOT NULL
);

CREATE INDEX imports_incident_index ON imports (incident_id);

-- An undo deletes these rows, so that the file can be imported again.
CREATE TABLE imported_rows (
  assessment_id uuid PRIMARY KEY REFERENCES assessments DEFERRABLE INITIALLY DEFERRED,
  import_id uuid NOT NULL REFERENCES imports,
  row_number integer NOT NULL,
  cell_hash text NOT NULL,
  value_hash text NOT NULL,
  -- The text of the file's own ID column.
  row_id text,
  -- The row that this one is a changed version of.
  former_id uuid REFERENCES imported_rows,
  removed_by_id uuid REFERENCES imports
);

CREATE INDEX imported_rows_import_index ON imported_rows (import_id, row_number);
CREATE UNIQUE INDEX imported_rows_former_index ON imported_rows (former_id) WHERE former_id IS NOT NULL;
CREATE INDEX imported_rows_removed_index ON imported_rows (removed_by_id) WHERE removed_by_id IS NOT NULL;

-- A pull tells an imported record from its admin's own by source and supersedes_id.
DROP INDEX assessments_pull_index;
CREATE INDEX assessments_pull_index ON assessments (org_id, change_sequence, arrival_order)
  INCLUDE (id, incident_id, assessor_id, status, is_deleted, has_moved, supersedes_id, source);
