import {
  getCaptureTime,
  type Assessment,
  type DuplicateOutcome,
  type StoredAssessment,
} from '@aftermark/domain';
import { STORED_PROPERTY_NAMES } from '../assessments/recordJson';
import { toColumnName } from '../database/columnNames';
import { insertRows, type InsertStatement } from '../database/insertRows';
import type { Queryable } from '../database/pool';
import { LOOKUP_KEY_NAMES, type LookupKeys } from '../duplicates/lookupKeys';

/** The columns of `assessments` that the API does not expose. */
type InternalColumns = Omit<StoredAssessment, 'assessment'> &
  Omit<DuplicateOutcome, keyof Assessment> &
  LookupKeys & { arrivalOrder: number; changeSequence: number; searchText: string };

export type AssessmentRow = [Assessment, InternalColumns];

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
const COLUMN_NAMES = [...STORED_PROPERTY_NAMES, ...INTERNAL_NAMES].map(toColumnName);

const INSERT_ASSESSMENTS: InsertStatement = {
  name: 'insert-assessments',
  tableName: 'assessments',
};
const UPDATE_ASSESSMENTS: InsertStatement = {
  name: 'update-assessments',
  tableName: 'assessments',
  conflictClause: `ON CONFLICT (id) DO UPDATE
    SET ${COLUMN_NAMES.map(name => `${name} = excluded.${name}`).join(', ')},
      has_moved = assessments.has_moved OR assessments.incident_id <> excluded.incident_id`,
};
const INSERT_PHOTOS: InsertStatement = { name: 'insert-photos', tableName: 'photos' };

/** Inserts the `changes` that have no `previous` state, then updates the others. */
export async function saveAssessmentRows<Change extends { previous: unknown }>(
  transaction: Queryable,
  changes: Change[],
  createRow: (change: Change) => AssessmentRow,
): Promise<void> {
  const newChanges = changes.filter(change => !change.previous);
  const storedChanges = changes.filter(change => change.previous);
  await insertRows(transaction, INSERT_ASSESSMENTS, newChanges, createRow);
  await insertRows(transaction, UPDATE_ASSESSMENTS, storedChanges, createRow);
}

export async function deletePhotos(transaction: Queryable, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await transaction.query('DELETE FROM photos WHERE id = ANY ($1)', [photoIds]);
}

export function insertPhotos(transaction: Queryable, assessments: Assessment[]): Promise<void> {
  const entries = assessments.flatMap(({ id, photos }) =>
    photos.map((photo, listIndex) => ({ assessmentId: id, listIndex, photo })),
  );
  return insertRows(transaction, INSERT_PHOTOS, entries, ({ assessmentId, listIndex, photo }) => [
    photo,
    { assessmentId, listIndex, takenAt: getCaptureTime(photo) },
  ]);
}
