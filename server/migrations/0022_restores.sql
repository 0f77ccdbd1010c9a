-- One row, which every running instance renews. A backup therefore holds its own epoch and time.
CREATE TABLE database_heartbeat (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  -- NULL in a restored backup of release 1.0.0, which did not store its epoch.
  epoch text,
  recorded_at timestamptz(3) NOT NULL
);

-- One row for each organization and change of the database epoch.
CREATE TABLE restores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  complete_until timestamptz(3) NOT NULL,
  detected_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The organization's incidents in the backup.
  incident_ids uuid[] NOT NULL,
  dismissed_by uuid REFERENCES users
);
CREATE INDEX restores_organization_index ON restores (org_id, detected_at);

-- The organization's latest restore when the report was issued.
ALTER TABLE reports ADD COLUMN restore_id uuid REFERENCES restores;

INSERT INTO database_heartbeat (epoch, recorded_at) VALUES (get_database_epoch(), now());

-- Recognizes a backup of release 1.0.0 that has had no write since its restore. A row is normally
-- newer than its table, but a dump adds constraints after the rows, and VACUUM FULL a new table file.
UPDATE database_heartbeat
SET epoch = NULL, recorded_at = greatest(
  (SELECT min(run_on) FROM schema_migrations),
  (SELECT max(joined_at) FROM users),
  (SELECT max(last_used_at) FROM sessions),
  (SELECT max(last_sync_at) FROM devices),
  (SELECT max(received_at) FROM assessments),
  -- Only a review has the server's time; other events have the phone's.
  (SELECT max((event ->> 'at')::timestamptz)
   FROM assessments, json_array_elements(status_events) AS event
   WHERE event ->> 'toStatus' IN ('approved', 'returned')),
  (SELECT max(started_at) FROM export_log)
)
WHERE (SELECT min(age(xmin)) FROM change_counters) >= ANY (
  SELECT age(xmin) FROM pg_constraint WHERE conrelid = 'change_counters'::regclass AND contype = 'p'
  UNION ALL
  SELECT age(xmin) FROM pg_class WHERE oid = 'change_counters'::regclass AND relfilenode <> oid
);
