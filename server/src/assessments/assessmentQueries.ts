import {
  assessmentSchema,
  checkedAssessmentSchema,
  decideRead,
  type Actor,
  type Assessment,
  type AssessmentWrite,
  type StoredAssessment,
  type WriteReferences,
} from '@aftermark/domain';
import { selectProperties, serializeColumns, toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { toAnyOperand } from '../database/preparedPlans';
import { requireRecord } from './decisions';
import { parseRecord, selectRecordJson, type RecordJsonRow } from './recordJson';

export interface AssessmentRecord extends StoredAssessment {
  arrivalOrder: number;
  clusterId: string | null;
  linkedPointId: number | null;
}

export const ASSESSMENT_COLUMNS = selectRecordJson(assessmentSchema);
const CHECKED_ASSESSMENT_COLUMNS = selectRecordJson(checkedAssessmentSchema);

const STATE_COLUMNS = selectProperties('assessments', [
  ...['isDeleted', 'mutationIds', 'versionMutationId'],
  ...['arrivalOrder', 'clusterId', 'linkedPointId'],
]);

interface ReadOptions {
  /** Adds the properties of `CheckedAssessment`. */
  isChecked?: boolean;
  /** Prepares the query, for a connection that has just run `discardOutdatedPlans`. */
  statementName?: string;
}

/** Finds records of any organization, tombstones too; the domain's decisions check access. */
export async function findAssessments(
  database: Queryable,
  ids: string[],
  { isChecked, statementName }: ReadOptions = {},
): Promise<Map<string, AssessmentRecord>> {
  const { rows } = await database.query<RecordJsonRow & Omit<AssessmentRecord, 'assessment'>>({
    name: statementName,
    text: `SELECT ${isChecked ? CHECKED_ASSESSMENT_COLUMNS : ASSESSMENT_COLUMNS}, ${STATE_COLUMNS}
           FROM assessments WHERE id = ${toAnyOperand('$1::uuid[]')}`,
    values: [ids],
  });
  return new Map(
    rows.map(({ recordJson, ...state }) => {
      const assessment = parseRecord({ recordJson });
      return [assessment.id, { ...state, assessment }];
    }),
  );
}

// With a join in its recursive term, the planner scans all assessments for each call of a query.
export const CORRECTION_IDS = 'ARRAY(SELECT id FROM assessments WHERE supersedes_id = records.id)';

/** Defines `records`, which pairs each `start_id` of `$1` with itself, its originals and their corrections. */
export const WITH_REVISIONS = `WITH RECURSIVE records (id, start_id) AS (
  SELECT id, id FROM unnest($1::uuid[]) AS id
  UNION SELECT unnest(${CORRECTION_IDS} || array_remove(
    ARRAY(SELECT supersedes_id FROM assessments WHERE id = records.id), NULL
  )), start_id FROM records
)`;

/** The records of `ids`, with their originals and all corrections of those. */
export async function findRevisions(
  database: Queryable,
  ids: string[],
): Promise<Map<string, AssessmentRecord>> {
  if (ids.length === 0) return new Map();
  const { rows } = await database.query<{ id: string }>(
    `${WITH_REVISIONS} SELECT id FROM records`,
    [ids],
  );
  return findAssessments(
    database,
    rows.map(row => row.id),
  );
}

/** Throws `not_found` or `forbidden` unless `reader` may read the whole record. */
export async function readAssessment(
  database: Queryable,
  id: string,
  reader: Actor,
  options?: ReadOptions,
): Promise<Assessment> {
  const recordsById = await findAssessments(database, [id], options);
  return requireRecord(decideRead(recordsById.get(id), reader)).assessment;
}

export async function findWriteReferences(
  transaction: Queryable,
  organizationId: string,
  writes: AssessmentWrite[],
): Promise<Omit<WriteReferences, 'recordsById'> & { assessmentIdsByPhotoId: Map<string, string> }> {
  const { rows } = await transaction.query<{
    incidentIds: string[];
    municipalityIds: string[];
    photoOwners: [photoId: string, assessmentId: string][];
  }>({
    name: 'find-write-references',
    text: `SELECT
      ARRAY(SELECT id FROM incidents WHERE org_id = $1 AND id = ANY ($2)) AS "incidentIds",
      ARRAY(SELECT id FROM municipalities WHERE org_id = $1 AND id = ANY ($3)) AS "municipalityIds",
      ARRAY(SELECT ARRAY[id, assessment_id] FROM photos WHERE id = ${toAnyOperand('$4::uuid[]')}) AS "photoOwners"`,
    values: [
      organizationId,
      [...new Set(writes.map(write => write.incidentId))],
      [...new Set(writes.map(write => write.municipalityId))],
      writes.flatMap(write => write.photos.map(photo => photo.id)),
    ],
  });
  const { incidentIds, municipalityIds, photoOwners } = rows[0]!;
  return {
    incidentIds: new Set(incidentIds),
    municipalityIds: new Set(municipalityIds),
    assessmentIdsByPhotoId: new Map(photoOwners),
  };
}

/** Sets the columns of `propertyNames` in stored records. */
export async function updateAssessmentColumns<Name extends string>(
  transaction: Queryable,
  changes: Record<NoInfer<Name> | 'id', unknown>[],
  propertyNames: readonly Name[],
): Promise<void> {
  if (changes.length === 0) return;
  const assignments = propertyNames.map(toColumnName).map(name => `${name} = changes.${name}`);
  // The LIMIT tells the planner the row count, so that a few changes do not scan the table.
  await transaction.query(
    `UPDATE assessments SET ${assignments.join(', ')}
     FROM (SELECT * FROM json_populate_recordset(NULL::assessments, $1) LIMIT $2) AS changes
     WHERE assessments.id = changes.id`,
    [serializeColumns(changes, ['id', ...propertyNames]), changes.length],
  );
}
