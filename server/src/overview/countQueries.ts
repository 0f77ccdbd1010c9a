import type { AssessmentCounts, AssessmentFilters, User } from '@aftermark/domain';
import { buildFilterCondition } from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';

export async function countAssessments(
  database: Queryable,
  reader: User,
  filters: AssessmentFilters & { incidentId: string },
): Promise<AssessmentCounts> {
  const values: unknown[] = [];
  const { rows } = await database.query<AssessmentCounts>(
    `SELECT count(*) AS "recordCount",
       count(*) FILTER (WHERE is_counted) AS "countedTotal",
       coalesce(sum(estimated_loss) FILTER (WHERE is_counted), 0) AS "estimatedLossTotal"
     FROM assessments WHERE ${buildFilterCondition(reader, filters, values)}`,
    values,
  );
  return rows[0]!;
}
