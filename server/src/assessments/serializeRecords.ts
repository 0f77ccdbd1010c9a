// Lists and pulls select ids with a small query that is planned for its filters, and serialize the
// records with a prepared statement: planning that statement costs as much as running it for 35 records.
import {
  checkedAssessmentSchema,
  reviewSummarySchema,
  teamAssessmentSchema,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { toAnyOperand } from '../database/preparedPlans';
import { PROPERTY_SCOPE } from '../photos/photoSql';
import { RELATIONS } from './assessmentFilterSql';
import { selectRecordJson } from './recordJson';

/** As a subquery, it gives both values one plan. */
const IS_CHECKED = '(SELECT $3::boolean)';

const SOURCES = {
  visits: `${selectRecordJson(checkedAssessmentSchema, { isChecked: IS_CHECKED })} FROM assessments`,
  properties: `${selectRecordJson(checkedAssessmentSchema, { scope: PROPERTY_SCOPE, isChecked: IS_CHECKED })}
    FROM ${RELATIONS.properties}`,
  teamAssessments: `${selectRecordJson(teamAssessmentSchema)} FROM assessments`,
  reviewSummaries: `${selectRecordJson(reviewSummarySchema)} FROM assessments`,
};

/** `isChecked` adds the properties of `CheckedAssessment`. */
export type RecordFormat =
  | { name: 'visits' | 'properties'; isChecked: boolean }
  | { name: 'teamAssessments' | 'reviewSummaries' };

/**
 * The JSON of each of `ids` that has not changed after `lastSequence`. `connection` should come from
 * `runWithCurrentPlans`.
 */
export async function serializeRecords(
  connection: Queryable,
  format: RecordFormat,
  ids: string[],
  lastSequence: number,
): Promise<Map<string, string>> {
  const { rows } = await connection.query<[id: string, json: string]>({
    name: `serialize-${format.name}`,
    text: `SELECT id, ${SOURCES[format.name]}
           WHERE id = ${toAnyOperand('$1::uuid[]')} AND change_sequence <= (SELECT $2::bigint)`,
    values: [ids, lastSequence, ...('isChecked' in format ? [format.isChecked] : [])],
    rowMode: 'array',
  });
  return new Map(rows);
}
