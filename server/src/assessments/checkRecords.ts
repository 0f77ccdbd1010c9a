import { isMergedRecord, type Assessment, type CheckedAssessment } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { IS_ADDRESS_UNMATCHED } from './assessmentFilterSql';

const HAS_OTHER_VISIT_PHOTO = `EXISTS (
  SELECT FROM merged_properties JOIN photos ON photos.assessment_id = ANY (visit_ids)
  WHERE merged_properties.id = assessments.property_id
    AND photos.assessment_id <> assessments.id AND photos.remote_key IS NOT NULL)`;

/** Adds what `listRecordWarnings` cannot tell from a record alone. */
export async function checkRecords(
  database: Queryable,
  assessments: Assessment[],
): Promise<CheckedAssessment[]> {
  async function selectIds(candidates: Assessment[], condition: string): Promise<Set<string>> {
    if (candidates.length === 0) return new Set();
    const { rows } = await database.query<{ id: string }>(
      `SELECT id FROM assessments WHERE id = ANY ($1) AND ${condition}`,
      [candidates.map(({ id }) => id)],
    );
    return new Set(rows.map(({ id }) => id));
  }

  const unmatchedIds = await selectIds(
    assessments.filter(record => record.addressPointId === null),
    IS_ADDRESS_UNMATCHED,
  );
  const photographedIds = await selectIds(
    assessments.filter(isMergedRecord),
    HAS_OTHER_VISIT_PHOTO,
  );
  return assessments.map((record: CheckedAssessment) => {
    if (unmatchedIds.has(record.id)) record = { ...record, isAddressUnmatched: true };
    return photographedIds.has(record.id) ? { ...record, hasOtherVisitPhoto: true } : record;
  });
}
