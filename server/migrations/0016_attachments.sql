-- An attachment is a row of photos without a list_index, so both kinds share ids, uploads and files.
ALTER TABLE photos
  ALTER COLUMN list_index DROP NOT NULL,
  ALTER COLUMN taken_at DROP NOT NULL,
  ADD COLUMN added_by_id uuid REFERENCES users,
  ADD COLUMN added_at timestamptz(3),
  ADD COLUMN is_added_after_approval boolean,
  ADD COLUMN revision integer,
  ADD COLUMN source_key text COLLATE "C",
  ADD CHECK (num_nonnulls(added_by_id, added_at, is_added_after_approval, revision)
    = CASE WHEN list_index IS NULL THEN 4 ELSE 0 END);

-- Each predicate differs, so that a lookup implies only that of its own index.
CREATE INDEX photos_attachment_index ON photos (assessment_id) WHERE list_index IS NULL;
CREATE INDEX photos_author_index ON photos (added_by_id, id) WHERE added_by_id IS NOT NULL;
CREATE INDEX photos_source_index ON photos (source_key) WHERE source_key IS NOT NULL;

-- Keeps a phone's retry from adding a removed attachment again.
CREATE TABLE removed_attachments (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  removed_by uuid NOT NULL REFERENCES users,
  removed_at timestamptz NOT NULL DEFAULT now()
);
