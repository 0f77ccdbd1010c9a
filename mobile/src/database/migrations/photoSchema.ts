export const PHOTO_SCHEMA: readonly string[] = [
  `CREATE TABLE photos (
     id TEXT PRIMARY KEY,
     assessment_id TEXT NOT NULL REFERENCES assessments (id) ON DELETE CASCADE,
     -- The photo with the lowest index is the cover.
     list_index INTEGER NOT NULL,
     sha256 TEXT NOT NULL,
     taken_at TEXT NOT NULL,
     width_px INTEGER NOT NULL,
     height_px INTEGER NOT NULL,
     caption TEXT,
     lat REAL,
     lng REAL,
     -- NULL when this phone does not have the file.
     relative_path TEXT,
     size_bytes INTEGER NOT NULL DEFAULT 0,
     -- NULL until the server has the file.
     remote_key TEXT,
     -- The server's version of the record lists the photo, so the server accepts its upload.
     is_listed INTEGER NOT NULL DEFAULT 0,
     is_detached INTEGER NOT NULL DEFAULT 0,
     is_uploading INTEGER NOT NULL DEFAULT 0,
     -- "Send now" overrides the Wi-Fi only setting.
     is_forced INTEGER NOT NULL DEFAULT 0,
     attempts INTEGER NOT NULL DEFAULT 0,
     failure_reason TEXT,
     failed_at_ms INTEGER,
     retry_at_ms INTEGER
   )`,
  'CREATE INDEX photos_assessment_index ON photos (assessment_id, is_detached, list_index)',
  `CREATE INDEX photos_unsent_index ON photos (attempts, list_index)
     WHERE relative_path IS NOT NULL AND remote_key IS NULL`,
  `CREATE INDEX photos_stored_index ON photos (assessment_id) WHERE relative_path IS NOT NULL`,

  // A file cannot be deleted in a transaction, so its path is journaled and deleted afterward.
  'CREATE TABLE unreferenced_photo_files (relative_path TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TRIGGER photos_journal_deletion AFTER DELETE ON photos
   WHEN old.relative_path IS NOT NULL
   BEGIN INSERT OR IGNORE INTO unreferenced_photo_files VALUES (old.relative_path); END`,
  `CREATE TRIGGER photos_journal_release AFTER UPDATE OF relative_path ON photos
   WHEN old.relative_path IS NOT NULL AND new.relative_path IS NULL
   BEGIN INSERT OR IGNORE INTO unreferenced_photo_files VALUES (old.relative_path); END`,
  `CREATE TRIGGER photos_journal_insertion AFTER INSERT ON photos
   WHEN new.relative_path IS NOT NULL
   BEGIN DELETE FROM unreferenced_photo_files WHERE relative_path = new.relative_path; END`,
];
