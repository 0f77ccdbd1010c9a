import { PHOTO_SCHEMA } from './photoSchema';

const COPIED_COLUMNS = `id, assessment_id, list_index, sha256, taken_at, width_px, height_px, caption,
  lat, lng, relative_path, size_bytes, remote_key, is_listed, is_detached, is_uploading, is_forced,
  attempts, failure_reason, failed_at_ms, retry_at_ms`;

/**
 * Rebuilds `photos` so that it also holds the user's attachments, and photos without a time.
 * `DROP TABLE` fires no trigger, so no file is journaled for deletion.
 */
export const ATTACHMENT_SCHEMA: readonly string[] = [
  'ALTER TABLE photos RENAME TO previous_photos',
  `CREATE TABLE photos (
     id TEXT PRIMARY KEY,
     -- The record whose own list has the photo. NULL in an attachment.
     assessment_id TEXT REFERENCES assessments (id) ON DELETE CASCADE,
     list_index INTEGER NOT NULL,
     sha256 TEXT NOT NULL,
     taken_at TEXT,
     width_px INTEGER NOT NULL,
     height_px INTEGER NOT NULL,
     caption TEXT,
     lat REAL,
     lng REAL,
     relative_path TEXT,
     size_bytes INTEGER NOT NULL DEFAULT 0,
     remote_key TEXT,
     is_listed INTEGER NOT NULL DEFAULT 0,
     is_detached INTEGER NOT NULL DEFAULT 0,
     is_uploading INTEGER NOT NULL DEFAULT 0,
     is_forced INTEGER NOT NULL DEFAULT 0,
     attempts INTEGER NOT NULL DEFAULT 0,
     failure_reason TEXT,
     failed_at_ms INTEGER,
     retry_at_ms INTEGER,
     -- An attachment outlives its record, so it has no foreign key and keeps a copy of the address.
     attached_to_id TEXT,
     incident_id TEXT,
     street TEXT,
     unit TEXT,
     -- A JSON PhotoAddition.
     addition TEXT,
     pending_change TEXT,
     refusal TEXT,
     -- The row stays, so that the removal can be sent to a restored server.
     is_removed INTEGER NOT NULL DEFAULT 0,
     record_id TEXT AS (coalesce(assessment_id, attached_to_id)),
     CHECK ((assessment_id IS NULL) <> (attached_to_id IS NULL))
   )`,
  `INSERT INTO photos (${COPIED_COLUMNS}) SELECT ${COPIED_COLUMNS} FROM previous_photos ORDER BY rowid`,
  'DROP TABLE previous_photos',
  ...PHOTO_SCHEMA.filter(statement => !statement.startsWith('CREATE TABLE')),
  'CREATE INDEX photos_by_sha256 ON photos (sha256)',
  'CREATE INDEX photos_record_index ON photos (record_id, is_detached, is_removed, list_index)',
  `CREATE INDEX photos_unsettled_index ON photos (attached_to_id)
     WHERE coalesce(pending_change, refusal) IS NOT NULL`,
];
