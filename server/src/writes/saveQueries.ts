import {
  getCaptureTime,
  type Assessment,
  type DuplicateOutcome,
  type StoredAssessment,
} from '@aftermark/domain';
import { STORED_PROPERTY_NAMES } from '../assessments/recordJson';
import { serializeColumns, toColumnName } from '../database/columnNames';
import { copyRows } from '../database/copyRows';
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

/** The other arrays are PostgreSQL arrays. */
const JSON_NAMES = new Set<keyof Assessment>(['statusEvents', 'exclusionEvents', 'source']);

function listValues({ assessment, internal }: AssessmentRow): unknown[] {
  return STORED_PROPERTY_NAMES.map((name): unknown =>
    JSON_NAMES.has(name) ? JSON.stringify(assessment[name]) : assessment[name],
  ).concat(INTERNAL_NAMES.map(name => internal[name]));
}

/** Calls `createRow` while PostgreSQL stores the rows of the earlier `items`. */
export function insertAssessments<Item>(
  transaction: Queryable,
  items: Item[],
  createRow: (item: Item) => AssessmentRow,
): Promise<void> {
  const target = { tableName: 'assessments', columnNames: COLUMN_NAMES };
  return copyRows(transaction, target, items, item => listValues(createRow(item)));
}

export async function updateAssessments(
  transaction: Queryable,
  rows: AssessmentRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.query({
    name: 'update-assessments',
    text: `INSERT INTO assessments SELECT * FROM json_populate_recordset(NULL::assessments, $1)
           ON CONFLICT (id) DO UPDATE
           SET ${COLUMN_NAMES.map(name => `${name} = excluded.${name}`).join(', ')},
             has_moved = assessments.has_moved OR assessments.incident_id <> excluded.incident_id`,
    values: [serializeRows(rows)],
  });
}

export async function deletePhotos(transaction: Queryable, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await transaction.query('DELETE FROM photos WHERE id = ANY ($1)', [photoIds]);
}

const PHOTO_NAMES = [
  'id',
  'sha256',
  'widthPx',
  'heightPx',
  'caption',
  'lat',
  'lng',
  'remoteKey',
] as const;
const PHOTO_TARGET = {
  tableName: 'photos',
  columnNames: ['assessment_id', 'list_index', 'taken_at', ...PHOTO_NAMES.map(toColumnName)],
};

export function insertPhotos(transaction: Queryable, assessments: Assessment[]): Promise<void> {
  const entries = assessments.flatMap(({ id, photos }) =>
    photos.map((photo, listIndex) => ({ assessmentId: id, listIndex, photo })),
  );
  return copyRows(transaction, PHOTO_TARGET, entries, ({ assessmentId, listIndex, photo }) => [
    assessmentId,
    listIndex,
    getCaptureTime(photo),
    ...PHOTO_NAMES.map(name => photo[name]),
  ]);
}
