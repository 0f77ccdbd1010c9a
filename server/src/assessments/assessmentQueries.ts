import {
  assessmentSchema,
  decideRead,
  photoSchema,
  type Actor,
  type Assessment,
  type AssessmentWrite,
  type StoredAssessment,
  type WriteReferences,
} from '@aftermark/domain';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { requireRecord } from './decisions';

export interface AssessmentRecord extends StoredAssessment {
  arrivalOrder: number;
}

/** The properties of `Assessment` that are columns of `assessments`. */
export const STORED_PROPERTY_NAMES = assessmentSchema
  .omit({ assessorName: true, photos: true })
  .keyof().options;

const PHOTO_COLUMNS = `${selectProperties('photos', photoSchema.omit({ takenAt: true }).keyof().options)},
  to_char(taken_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "takenAt"`;

/** A select list on the table `assessments` whose rows are complete `Assessment` objects. */
export const ASSESSMENT_COLUMNS = `${selectProperties('assessments', STORED_PROPERTY_NAMES)},
  (SELECT display_name FROM users WHERE users.id = assessments.assessor_id) AS "assessorName",
  to_json(ARRAY(
    SELECT photo FROM (
      SELECT ${PHOTO_COLUMNS} FROM photos WHERE assessment_id = assessments.id ORDER BY list_index
    ) AS photo
  )) AS photos`;

/**
 * Finds records of any organization, tombstones too; the domain's decisions check access.
 * `statementName` prepares the query, which is safe only after `forceIndexLookups`.
 */
export async function findAssessments(
  database: Queryable,
  ids: string[],
  statementName?: string,
): Promise<Map<string, AssessmentRecord>> {
  const { rows } = await database.query<Assessment & Omit<AssessmentRecord, 'assessment'>>({
    name: statementName,
    text: `SELECT ${ASSESSMENT_COLUMNS}, is_deleted AS "isDeleted", arrival_order AS "arrivalOrder",
             mutation_ids AS "mutationIds", version_mutation_id AS "versionMutationId"
           FROM assessments WHERE id = ANY ($1)`,
    values: [ids],
  });
  return new Map(
    rows.map(({ isDeleted, arrivalOrder, mutationIds, versionMutationId, ...assessment }) => [
      assessment.id,
      { assessment, isDeleted, arrivalOrder, mutationIds, versionMutationId },
    ]),
  );
}

/** Throws `not_found` or `forbidden` unless `reader` may read the whole record. */
export async function readAssessment(
  database: Queryable,
  id: string,
  reader: Actor,
): Promise<Assessment> {
  const recordsById = await findAssessments(database, [id]);
  return requireRecord(decideRead(recordsById.get(id), reader)).assessment;
}

export async function findWriteReferences(
  transaction: Queryable,
  organizationId: string,
  writes: AssessmentWrite[],
): Promise<WriteReferences & { assessmentIdsByPhotoId: Map<string, string> }> {
  const { rows } = await transaction.query<{
    incidentIds: string[];
    municipalityIds: string[];
    photoOwners: [photoId: string, assessmentId: string][];
  }>({
    name: 'find-write-references',
    text: `SELECT
      ARRAY(SELECT id FROM incidents WHERE org_id = $1 AND id = ANY ($2)) AS "incidentIds",
      ARRAY(SELECT id FROM municipalities WHERE org_id = $1 AND id = ANY ($3)) AS "municipalityIds",
      ARRAY(SELECT ARRAY[id, assessment_id] FROM photos WHERE id = ANY ($4)) AS "photoOwners"`,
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
