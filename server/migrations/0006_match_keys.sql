-- `migrate` fills both columns after the last migration.
ALTER TABLE assessments
  DROP COLUMN address_hash,
  DROP COLUMN address_point_hash,
  DROP COLUMN cell_hash,
  DROP COLUMN unit_hash,
  DROP COLUMN house_number_hash,
  -- See server/src/duplicates/lookupKeys.ts.
  ADD COLUMN match_keys integer[],
  -- The county's point with the record's address. No foreign key: an import may remove the point
  -- before the record is linked again.
  ADD COLUMN linked_point_id bigint;

-- Every write looks keys up, and each lookup would read the whole pending list of fastupdate.
CREATE INDEX assessments_match_index ON assessments USING gin (match_keys) WITH (fastupdate = off);
