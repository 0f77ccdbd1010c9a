/** Adds `increment` to the count of each list that contains the trigger's `row`. */
function buildCountUpdate(row: 'OLD' | 'NEW', increment: 1 | -1): string {
  return `INSERT INTO assessment_counts
    SELECT ${row}.incident_id, list_key, ${row}.status,
      coalesce(${row}.designation, ''), coalesce(${row}.structure_type, ''), ${increment}
    FROM (
      SELECT 'all' AS list_key
      UNION ALL SELECT ${row}.municipality_id
      UNION ALL SELECT 'own' WHERE ${row}.is_own
    )
    WHERE list_key IS NOT NULL AND ${row}.incident_id IS NOT NULL AND NOT ${row}.is_summary
    ON CONFLICT DO UPDATE SET row_count = row_count + excluded.row_count;`;
}

export const ASSESSMENT_SCHEMA: readonly string[] = [
  // `record` is a LocalAssessment, or a TeamAssessment when `is_summary`. A record that awaits
  // deletion has no `incident_id`, which removes it from every query of an incident.
  `CREATE TABLE assessments (
    id TEXT PRIMARY KEY,
    is_summary INTEGER NOT NULL,
    search_text TEXT,
    street_key TEXT,
    cell_key INTEGER,
    number_key TEXT,
    is_own INTEGER AS (coalesce(record ->> 'isOwn', 0)) STORED,
    incident_id TEXT AS (iif(record ->> 'isDeleted', NULL, record ->> 'incidentId')) STORED,
    municipality_id TEXT AS (record ->> 'municipalityId') STORED,
    status TEXT AS (record ->> 'status') STORED,
    sync_state TEXT AS (record ->> 'syncState') STORED,
    designation TEXT AS (record ->> 'designation') STORED,
    structure_type TEXT AS (record ->> 'structureType') STORED,
    lat REAL AS (record ->> 'lat') STORED,
    lng REAL AS (record ->> 'lng') STORED,
    address_point_id TEXT AS (record ->> 'addressPointId') STORED,
    created_at TEXT AS (record ->> 'createdAt') STORED,
    -- The author's last edit or submission. The record's updatedAt also changes with a review.
    updated_at TEXT AS (
      iif(status = 'draft' OR sync_state = 'local', record ->> 'updatedAt', submitted_at)
    ) STORED,
    submitted_at TEXT AS (record ->> 'submittedAt') STORED,
    received_at TEXT AS (coalesce(record ->> 'receivedAt', submitted_at)) STORED,
    unsent_reason TEXT AS (CASE
      WHEN is_summary OR sync_state = 'synced' THEN NULL
      WHEN sync_state = 'conflict' THEN 'conflict'
      WHEN sync_state = 'local' THEN iif(record ->> 'refusal' IS NULL, 'draft', 'refusal')
      WHEN record ->> 'isDeleted' THEN 'deletion'
      WHEN status = 'draft' THEN 'withdrawal'
      ELSE 'submission'
    END) STORED,
    record TEXT NOT NULL
  )`,
  'CREATE INDEX assessments_own ON assessments (incident_id, updated_at, id) WHERE is_own',
  `CREATE INDEX assessments_own_by_status ON assessments (incident_id, status, updated_at, id)
    WHERE is_own`,
  `CREATE INDEX assessments_review_queue
    ON assessments (incident_id, status, received_at, id, municipality_id, designation)
    WHERE NOT is_summary`,
  `CREATE INDEX assessments_unsent ON assessments (unsent_reason)
    WHERE unsent_reason IS NOT NULL`,

  // Kept by triggers, so that the time to read a list's counts is independent of its length.
  // `list_key` is 'all', 'own' or a municipality id.
  `CREATE TABLE assessment_counts (
    incident_id TEXT,
    list_key TEXT,
    status TEXT,
    designation TEXT,
    structure_type TEXT,
    row_count INTEGER NOT NULL,
    PRIMARY KEY (incident_id, list_key, status, designation, structure_type)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER count_inserted_assessment AFTER INSERT ON assessments
    BEGIN ${buildCountUpdate('NEW', 1)} END`,
  `CREATE TRIGGER count_updated_assessment AFTER UPDATE ON assessments
    BEGIN ${buildCountUpdate('OLD', -1)} ${buildCountUpdate('NEW', 1)} END`,
  `CREATE TRIGGER count_deleted_assessment AFTER DELETE ON assessments
    BEGIN ${buildCountUpdate('OLD', -1)} END`,
];
