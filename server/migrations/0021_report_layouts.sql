-- A ReportLayout, as server/src/reports/reportLayout.ts defines it. NULL in a report of release 1.0.0.
-- Unlike jsonb, json keeps the order of keys.
ALTER TABLE reports ADD COLUMN layout json;

-- The summary counts each property's outstanding photos without reading its received ones.
CREATE INDEX photos_outstanding_index ON photos (assessment_id)
  WHERE remote_key IS NULL AND list_index IS NOT NULL;
