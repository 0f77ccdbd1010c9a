import {
  getCaptureTime,
  type Assessment,
  type DuplicateOutcome,
  type StoredAssessment,
} from '@aftermark/domain';
import { STORED_PROPERTY_NAMES } from '../assessments/recordJson';
import { serializeColumns, toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { LOOKUP_KEY_NAMES, type LookupKeys } from '../duplicates/lookupKeys';

/** The columns of `assessments` that the API does not expose. */
type InternalColumns = Omit<StoredAssessment, 'assessment'> &
  Omit<DuplicateOutcome, keyof Assessment> &
  LookupKeys & { arrivalOrder: number; changeSequence: number; searchText: string };

export interface AssessmentRow {
  assessment: Assessment;
  internal: InternalColumns;
}

const INTERNAL_NAMES: (keyof InternalColumns)[] = [
  'isDeleted',
  'mutationIds',
  'versionMutationId',
  'changeSequence',
  'arrivalOrder',
  'isLikelyDuplicate',
  'isMerged',
  'clusterId',
  'searchText',
  ...LOOKUP_KEY_NAMES,
];
const PROPERTY_NAMES = [...STORED_PROPERTY_NAMES, ...INTERNAL_NAMES];
const COLUMN_NAMES = PROPERTY_NAMES.map(toColumnName);

function serializeRows(rows: AssessmentRow[]): string {
  return serializeColumns<AssessmentRow, string>(
    rows,
    PROPERTY_NAMES,
    ({ assessment, internal }, name) =>
      name in internal
        ? internal[name as keyof InternalColumns]
        : assessment[name as keyof Assessment],
  );
}

const INSERT_QUERY =
  'INSERT INTO assessments SELECT * FROM json_populate_recordset(NULL::assessments, $1)';

export async function insertAssessments(
  transaction: Queryable,
  rows: AssessmentRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.query({
    name: 'insert-assessments',
    text: INSERT_QUERY,
    values: [serializeRows(rows)],
  });
}

export async function updateAssessments(
  transaction: Queryable,
  rows: AssessmentRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.query({
    name: 'update-assessments',
    text: `${INSERT_QUERY} ON CONFLICT (id) DO UPDATE
           SET ${COLUMN_NAMES.map(name => `${name} = excluded.${name}`).join(', ')},
             has_moved = assessments.has_moved OR assessments.incident_id <> excluded.incident_id`,
    values: [serializeRows(rows)],
  });
}

export async function deletePhotos(transaction: Queryable, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await transaction.query('DELETE FROM photos WHERE id = ANY ($1)', [photoIds]);
}

export async function insertPhotos(
  transaction: Queryable,
  assessments: Assessment[],
): Promise<void> {
  const photos = assessments.flatMap(assessment =>
    assessment.photos.map((photo, listIndex) => ({
      ...photo,
      takenAt: getCaptureTime(photo),
      assessmentId: assessment.id,
      listIndex,
    })),
  );
  if (photos.length === 0) return;
  await transaction.query({
    name: 'insert-photos',
    text: `INSERT INTO photos (id, assessment_id, list_index, sha256, taken_at, width_px, height_px,
             caption, lat, lng, remote_key)
           SELECT * FROM json_to_recordset($1) AS photo (id uuid, "assessmentId" uuid, "listIndex" int,
             sha256 text, "takenAt" timestamptz, "widthPx" int, "heightPx" int,
             caption text, lat float8, lng float8, "remoteKey" text)`,
    values: [JSON.stringify(photos)],
  });
}
