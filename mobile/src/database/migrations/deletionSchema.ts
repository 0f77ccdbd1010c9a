export const DELETION_SCHEMA: readonly string[] = [
  // All that remains of a deleted own record. It identifies the copies that a restore brings back.
  `CREATE TABLE deleted_status_events (
    assessment_id TEXT,
    event_id TEXT,
    PRIMARY KEY (assessment_id, event_id)
  ) WITHOUT ROWID`,
];
