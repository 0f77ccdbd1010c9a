// PostgreSQL serializes the records of a pull. Parsing their columns into objects, only to serialize
// them again, would keep the event loop from the writes.
import {
  assessmentSchema,
  reviewSummarySchema,
  teamAssessmentSchema,
  type Assessment,
  type ReviewSummary,
} from '@aftermark/domain';
import { ASSESSOR_NAME, type STORED_PROPERTY_NAMES } from '../assessments/assessmentQueries';
import { formatTimestamp, toColumnName } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { toAnyOperand } from '../database/preparedPlans';
import {
  COVER_PHOTO_ID,
  IS_ATTACHMENT,
  selectAttachments,
  selectOwnPhotos,
  VISIT_SCOPE,
} from '../photos/photoSql';
import type { RecordListName } from './readSyncPage';

/** A full page of whole records is serialized on two connections at once. */
const WHOLE_RECORDS_PER_QUERY = 250;

type DerivedName = Exclude<
  keyof Assessment | keyof ReviewSummary,
  (typeof STORED_PROPERTY_NAMES)[number]
>;

type RecordRow = [id: string, recordJson: string, sourceJson?: string | null];

const VISIT_PHOTOS = `photos WHERE ${VISIT_SCOPE.condition}`;

const DERIVED_EXPRESSIONS: Record<string, string> = {
  assessorName: ASSESSOR_NAME,
  photos: selectOwnPhotos(VISIT_SCOPE),
  attachments: selectAttachments(VISIT_SCOPE),
  photoCount: `(SELECT count(*) FROM ${VISIT_PHOTOS})`,
  attachmentCount: `(SELECT count(*) FROM ${VISIT_PHOTOS} AND ${IS_ATTACHMENT})`,
  receivedPhotoCount: `(SELECT count(remote_key) FROM ${VISIT_PHOTOS})`,
  coverPhotoId: COVER_PHOTO_ID,
} satisfies Record<DerivedName, string>;

function toExpression(propertyName: string): string {
  const column = DERIVED_EXPRESSIONS[propertyName] ?? `assessments.${toColumnName(propertyName)}`;
  return propertyName.endsWith('At') ? formatTimestamp(column) : column;
}

function buildQuery(schema: { shape: Record<string, unknown> }): string {
  // `row_to_json` cannot omit a null, so `source` is a column of its own.
  const { source, ...shape } = schema.shape;
  const columns = Object.keys(shape).map(name => `${toExpression(name)} AS "${name}"`);
  // `+ 0` keeps the planner from scanning the pull index for this condition.
  return `SELECT id, (SELECT row_to_json(record)::text FROM (SELECT ${columns.join()}) AS record)
      ${source ? ', source::text' : ''}
    FROM assessments WHERE id = ${toAnyOperand('$1::uuid[]')} AND change_sequence + 0 <= $2`;
}

const QUERIES: Record<RecordListName, string> = {
  assessments: buildQuery(assessmentSchema),
  teamAssessments: buildQuery(teamAssessmentSchema),
  reviewSummaries: buildQuery(reviewSummarySchema),
};

export async function serializeRecords(
  database: Queryable,
  listName: RecordListName,
  ids: string[],
  lastSequence: number,
): Promise<Map<string, string>> {
  const chunkSize = listName === 'assessments' ? WHOLE_RECORDS_PER_QUERY : ids.length;
  const queries = [];
  for (let offset = 0; offset < ids.length; offset += chunkSize) {
    const values = [ids.slice(offset, offset + chunkSize), lastSequence];
    queries.push(database.query<RecordRow>({ text: QUERIES[listName], values, rowMode: 'array' }));
  }
  const rows = (await Promise.all(queries)).flatMap(result => result.rows);
  return new Map(
    rows.map(([id, recordJson, sourceJson]) => [
      id,
      sourceJson ? `${recordJson.slice(0, -1)},"source":${sourceJson}}` : recordJson,
    ]),
  );
}
