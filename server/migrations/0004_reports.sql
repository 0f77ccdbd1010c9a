-- An issued Initial Damage Assessment. It holds copies of every name and figure that it prints.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  incident_id uuid NOT NULL REFERENCES incidents,
  number integer NOT NULL,
  issued_by uuid NOT NULL REFERENCES users,
  -- A Report, as domain/src/reports/reportSchemas.ts defines it.
  content jsonb NOT NULL,
  UNIQUE (incident_id, number)
);

-- The street sheet of a report. report_id has no foreign key, which would cost a trigger call per row.
CREATE TABLE report_rows (
  report_id uuid NOT NULL,
  -- Orders by street and house number.
  row_index integer NOT NULL,
  municipality_id uuid NOT NULL,
  municipality_name text NOT NULL,
  street text NOT NULL,
  unit text,
  postal_code text,
  structure_type text NOT NULL,
  dwelling_type text,
  designation text NOT NULL,
  water_depth_inches integer,
  insurance text NOT NULL,
  estimated_loss bigint,
  PRIMARY KEY (report_id, row_index)
);

CREATE FUNCTION refuse_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is not allowed: an issued report is immutable', TG_OP, TG_TABLE_NAME;
END
$$;

CREATE TRIGGER reports_immutable BEFORE UPDATE OR DELETE ON reports
  EXECUTE FUNCTION refuse_report_change();
CREATE TRIGGER report_rows_immutable BEFORE UPDATE OR DELETE ON report_rows
  EXECUTE FUNCTION refuse_report_change();

-- One row per download, committed before its first byte is sent.
CREATE TABLE export_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  incident_id uuid NOT NULL REFERENCES incidents,
  user_id uuid NOT NULL REFERENCES users,
  started_at timestamptz NOT NULL DEFAULT now(),
  file_name text NOT NULL,
  format text NOT NULL,
  filters jsonb,
  record_count integer NOT NULL,
  personal_data boolean NOT NULL,
  special_needs boolean NOT NULL,
  outcome text NOT NULL DEFAULT 'started' CHECK (outcome IN ('started', 'completed', 'interrupted'))
);

CREATE INDEX export_log_incident_index ON export_log (incident_id, id);
