import {
  applyRecordDefaults,
  toReviewSummary,
  type Assessment,
  type TeamAssessment,
} from '@aftermark/domain';
import type { Transaction } from '../Database';
import type { MigrationStep } from '../migrateDatabase';
import { writeSummaryRows } from '../teamSummaryRows';

const ROWS_PER_STATEMENT = 1_000;
const KEPT_WHOLE_RECORD_COUNT = 50;

function selectTimestamp(column: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%fZ', ${column} / 1000.0, 'unixepoch')`;
}

function selectBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

/** `json_object` rounds a REAL to 15 digits; `quote` keeps its exact value. */
function selectReal(column: string): string {
  return `json(quote(${column}))`;
}

function selectInternedValue(column: string): string {
  return `(SELECT value FROM interned_values WHERE key = ${column})`;
}

/** Only the phone of a reviewer or admin has others' whole records, and a queue that lists its own. */
async function copySummaries(transaction: Transaction): Promise<void> {
  for (let lastRowId: number | undefined = 0; lastRowId !== undefined;) {
    const rows: { rowId: number; record: string; photos: string }[] = await transaction.queryRows(
      `SELECT rowid AS rowId, record, (
        SELECT json_group_array(json_object('id', id, 'remoteKey', remote_key)) FROM (
          SELECT * FROM photos WHERE assessment_id = assessments.id AND is_listed ORDER BY list_index
        )
      ) AS photos
      FROM assessments WHERE rowid > ? AND status <> 'draft' AND (NOT is_own OR sync_state = 'synced'
        AND EXISTS (SELECT 1 FROM assessments WHERE NOT is_own AND NOT is_summary))
      ORDER BY rowid LIMIT ${ROWS_PER_STATEMENT}`,
      [lastRowId],
    );
    const summaries = rows.map(row => {
      const record = applyRecordDefaults<TeamAssessment | (Assessment & { isOwn: boolean })>(
        JSON.parse(row.record),
      );
      if (!('isOwn' in record)) return record;
      const summary = toReviewSummary({ ...record, photos: JSON.parse(row.photos) });
      return { ...summary, isOwn: record.isOwn };
    });
    await writeSummaryRows(transaction, summaries, 0);
    lastRowId = rows.at(-1)?.rowId;
  }
}

/** Moves other users' records from `assessments` to the compact rows of `teamSummaryRows.ts`. */
export const TEAM_SUMMARY_SCHEMA: readonly MigrationStep[] = [
  'CREATE TABLE interned_values (key INTEGER PRIMARY KEY, value TEXT NOT NULL UNIQUE)',
  `CREATE TABLE team_summaries (
    id TEXT PRIMARY KEY,
    -- A complete pull of the incident ends by deleting the rows of earlier generations.
    generation INTEGER NOT NULL,
    -- An own record has a row here only for the review queue.
    is_own INTEGER NOT NULL,
    incident_key INTEGER NOT NULL,
    municipality_key INTEGER NOT NULL,
    assessor_key INTEGER NOT NULL,
    status TEXT NOT NULL,
    designation TEXT NOT NULL,
    structure_type TEXT NOT NULL,
    search_text TEXT,
    dwelling_type TEXT,
    street TEXT NOT NULL,
    unit TEXT,
    address_point_id TEXT,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    location_source TEXT NOT NULL,
    created_at_ms INTEGER,
    visited_at_ms INTEGER,
    submitted_at_ms INTEGER NOT NULL,
    -- Empty when it equals id.
    property_id TEXT,
    is_counted INTEGER NOT NULL,
    superseded_by_id TEXT,
    photo_count INTEGER NOT NULL,
    attachment_count INTEGER NOT NULL,
    cover_photo_id TEXT,
    position_key INTEGER NOT NULL,
    cell_key INTEGER,
    street_key INTEGER,
    number_key INTEGER,
    municipal_number_key INTEGER,
    -- A JSON object of the properties that have no column.
    other_properties TEXT NOT NULL,
    -- The review details, which are NULL on an assessor's phone.
    version INTEGER,
    contact_names TEXT,
    received_at_ms INTEGER,
    received_photo_count INTEGER,
    special_needs INTEGER,
    needs_decision INTEGER,
    exclusion_reason TEXT,
    duplicate_level TEXT,
    duplicate_reason TEXT,
    duplicate_resolution TEXT,
    is_excluded INTEGER AS (coalesce(exclusion_reason, superseded_by_id) IS NOT NULL) STORED
  )`,
  copySummaries,
  ...['street_key', 'cell_key', 'number_key', 'municipal_number_key', 'address_point_id'].map(
    column =>
      `CREATE INDEX team_summaries_by_${column} ON team_summaries (${column})
      WHERE ${column} IS NOT NULL`,
  ),
  `CREATE INDEX team_summaries_map ON team_summaries (incident_key, designation, position_key, lat, lng)
    WHERE is_counted AND NOT is_own`,
  `CREATE INDEX team_summaries_queue
    ON team_summaries (incident_key, status, received_at_ms, municipality_key, designation, is_excluded)
    WHERE version IS NOT NULL`,
  `CREATE INDEX team_summaries_counts
    ON team_summaries (incident_key, status, is_excluded, designation, structure_type, municipality_key)
    WHERE version IS NOT NULL`,

  `DELETE FROM assessments WHERE NOT is_own AND rowid NOT IN (
    SELECT rowid FROM assessments WHERE NOT is_own AND NOT is_summary
    ORDER BY received_at DESC LIMIT ${KEPT_WHOLE_RECORD_COUNT}
  )`,
  ...['review_queue', 'review_counts', 'unsent'].map(name => `DROP INDEX assessments_${name}`),
  // Its expression refers to `is_summary`.
  'ALTER TABLE assessments DROP unsent_reason',
  'ALTER TABLE assessments DROP is_summary',
  `ALTER TABLE assessments ADD unsent_reason TEXT AS (CASE
    WHEN sync_state = 'synced' THEN NULL
    WHEN sync_state = 'conflict' THEN 'conflict'
    WHEN sync_state = 'local' THEN iif(record ->> 'refusal' IS NULL, 'draft', 'refusal')
    WHEN record ->> 'isDeleted' THEN 'deletion'
    WHEN status = 'draft' THEN 'withdrawal'
    ELSE 'submission'
  END)`,
  'CREATE INDEX assessments_unsent ON assessments (unsent_reason) WHERE unsent_reason IS NOT NULL',
  'ALTER TABLE assessments ADD opened_order INTEGER',
  'CREATE INDEX assessments_cached ON assessments (opened_order) WHERE NOT is_own',

  `CREATE VIEW team_assessments AS SELECT rowid AS row_id, *,
    ${selectInternedValue('incident_key')} AS incident_id,
    ${selectInternedValue('municipality_key')} AS municipality_id,
    rtrim(json_object(
      'id', id, 'incidentId', ${selectInternedValue('incident_key')},
      'municipalityId', ${selectInternedValue('municipality_key')},
      'assessorId', ${selectInternedValue('assessor_key')} ->> 0,
      'assessorName', ${selectInternedValue('assessor_key')} ->> 1,
      'status', status, 'designation', designation, 'structureType', structure_type,
      'dwellingType', dwelling_type, 'street', street, 'unit', unit,
      'addressPointId', address_point_id, 'locationSource', location_source,
      'lat', ${selectReal('lat')}, 'lng', ${selectReal('lng')},
      'createdAt', ${selectTimestamp('created_at_ms')},
      'visitedAt', ${selectTimestamp('visited_at_ms')},
      'submittedAt', ${selectTimestamp('submitted_at_ms')},
      'propertyId', iif(property_id = '', id, property_id), 'supersededById', superseded_by_id,
      'coverPhotoId', cover_photo_id, 'isCounted', ${selectBoolean('is_counted')},
      'photoCount', photo_count, 'attachmentCount', attachment_count
    ), '}') || iif(other_properties = '{}', '', ',') || substr(other_properties, 2) AS record,
    json_object(
      'version', version, 'receivedAt', ${selectTimestamp('received_at_ms')},
      'receivedPhotoCount', received_photo_count, 'exclusionReason', exclusion_reason,
      'contactNames', contact_names, 'specialNeeds', ${selectBoolean('special_needs')},
      'needsDecision', ${selectBoolean('needs_decision')}, 'duplicateLevel', duplicate_level,
      'duplicateReason', duplicate_reason, 'duplicateResolution', duplicate_resolution
    ) AS review_details
  FROM team_summaries`,
  // Each record once: an own one whole, and another user's as its summary.
  `CREATE VIEW known_assessments AS
  SELECT id, incident_id, municipality_id, address_point_id, is_own, status, designation,
    structure_type, lat, lng, is_on_team_map, search_text, record
  FROM assessments WHERE is_own
  UNION ALL
  SELECT id, incident_id, municipality_id, address_point_id, is_own, status, designation,
    structure_type, lat, lng, is_counted, search_text, CAST(record AS TEXT)
  FROM team_assessments WHERE NOT is_own`,
];
