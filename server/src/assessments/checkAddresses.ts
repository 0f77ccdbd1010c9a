import type { Assessment, CheckedAssessment } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { FLAG_CONDITIONS } from './assessmentFilterSql';

/** Sets `isAddressUnmatched` on the records that the flag `address_to_verify` selects. */
export async function checkAddresses(
  database: Queryable,
  assessments: Assessment[],
): Promise<CheckedAssessment[]> {
  const candidateIds = assessments
    .filter(record => record.addressPointId === null)
    .map(({ id }) => id);
  if (candidateIds.length === 0) return assessments;
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM assessments WHERE id = ANY ($1) AND ${FLAG_CONDITIONS.address_to_verify}`,
    [candidateIds],
  );
  const unmatchedIds = new Set(rows.map(({ id }) => id));
  return assessments.map(record =>
    unmatchedIds.has(record.id) ? { ...record, isAddressUnmatched: true } : record,
  );
}
