-- One row, which every running instance renews. A backup therefore holds its own epoch and time.
CREATE TABLE database_heartbeat (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  epoch text NOT NULL,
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
  -- The received_at, by record id, of each submission that a phone could not delete again.
  lost_deletions jsonb NOT NULL DEFAULT '{}',
  dismissed_by uuid REFERENCES users
);
CREATE INDEX restores_organization_index ON restores (org_id, detected_at);

-- The organization's latest restore when the report was issued.
ALTER TABLE reports ADD COLUMN restore_id uuid REFERENCES restores;

INSERT INTO database_heartbeat (epoch, recorded_at) VALUES (get_database_epoch(), now());
