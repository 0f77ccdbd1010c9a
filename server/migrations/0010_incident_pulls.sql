-- True once the record has changed its incident. The pulls of other incidents then delete it.
ALTER TABLE assessments ADD COLUMN has_moved boolean;

-- The included columns let a pull skip other incidents and users without reading their rows.
DROP INDEX assessments_pull_index;
CREATE INDEX assessments_pull_index ON assessments (org_id, change_sequence, arrival_order)
  INCLUDE (id, incident_id, assessor_id, status, is_deleted, has_moved);
