import type { Assessment, StoredAssessment } from '@aftermark/domain';
import { toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import type { DuplicateFlags } from '../duplicates/candidate';
import type { LookupKeys } from '../duplicates/lookupKeys';
import { STORED_PROPERTY_NAMES } from './assessmentQueries';

/** The columns of `assessments` that the API does not expose. */
type InternalColumns = Omit<StoredAssessment, 'assessment'> &
  Omit<DuplicateFlags, keyof Assessment> &
  LookupKeys & { approvedAt: string | null; arrivalOrder: number; changeSequence: number };

export interface AssessmentRow {
  assessment: Assessment;
  internal: InternalColumns;
}

const INTERNAL_NAMES: (keyof InternalColumns)[] = [
  'isDeleted',
  'mutationIds',
  'versionMutationId',
  'approvedAt',
  'changeSequence',
  'arrivalOrder',
  'isLikelyDuplicate',
  'duplicateGroupId',
  'streetKey',
  'unitKey',
  'addressSortKey',
  'addressHash',
  'addressPointHash',
  'houseNumberHash',
  'cellHash',
  'unitHash',
];
const COLUMN_NAMES = [...STORED_PROPERTY_NAMES, ...INTERNAL_NAMES].map(toColumnName);
/** Filling a copy is several times faster than adding this many properties to an empty object. */
const EMPTY_ROW = Object.fromEntries<unknown>(COLUMN_NAMES.map(name => [name, undefined]));

/** A JSON array of objects keyed by column name, without the null values. */
function serializeRows(rows: AssessmentRow[]): string {
  const objects = rows.map(({ assessment, internal }) => {
    const object = { ...EMPTY_ROW };
    let index = 0;
    for (const name of STORED_PROPERTY_NAMES)
      object[COLUMN_NAMES[index++]!] = assessment[name] ?? undefined;
    for (const name of INTERNAL_NAMES) object[COLUMN_NAMES[index++]!] = internal[name] ?? undefined;
    return object;
  });
  return JSON.stringify(objects);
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
           SET ${COLUMN_NAMES.map(name => `${name} = excluded.${name}`).join(', ')}`,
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
