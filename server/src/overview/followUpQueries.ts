import {
  HAZARDOUS_MATERIAL_ISSUES,
  POWER_DEPENDENT_CATEGORIES,
  type FollowUpEntry,
  type FollowUpList,
} from '@aftermark/domain';
import { FLAG_CONDITIONS } from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';

export const FOLLOW_UP_PAGE_SIZE = 100;

const IS_WITHOUT_POWER = `'electric' = ANY (utilities)`;
const IS_POWER_DEPENDENT = `special_needs_categories && '{${POWER_DEPENDENT_CATEGORIES.join()}}'`;

/** Priority 0 is urgent. */
const PRIORITY_EXPRESSIONS: Record<FollowUpList, string> = {
  special_needs: `CASE WHEN ${IS_POWER_DEPENDENT} AND ${IS_WITHOUT_POWER} THEN 0
    WHEN ${IS_POWER_DEPENDENT} THEN 1 WHEN ${IS_WITHOUT_POWER} THEN 2 ELSE 3 END`,
  environmental_issue: `CASE WHEN environmental_issues && '{${HAZARDOUS_MATERIAL_ISSUES.join()}}' THEN 0 ELSE 1 END`,
};

/**
 * Selects the most urgent record of each property in incident `$1`. Unlike a total, this ignores
 * `is_counted`: a need must stay listed when only an uncounted visit recorded it, or when the
 * record was excluded because the structure has no damage.
 */
function buildPropertyQuery(list: FollowUpList): string {
  return `SELECT DISTINCT ON (coalesce(duplicate_group_id, id))
      id, municipality_id, address_sort_key, ${IS_WITHOUT_POWER} AS is_without_power,
      ${PRIORITY_EXPRESSIONS[list]} AS priority
    FROM assessments
    WHERE incident_id = $1 AND status <> 'draft' AND ${FLAG_CONDITIONS[list]}
      AND (exclusion_reason IS NULL OR exclusion_reason = 'no_damage')
    ORDER BY coalesce(duplicate_group_id, id), priority, is_counted DESC, id`;
}

export interface FollowUpCounts {
  total: number;
  withoutPowerCount: number;
}

export async function countFollowUpEntries(
  database: Queryable,
  incidentId: string,
  list: FollowUpList,
): Promise<FollowUpCounts> {
  const { rows } = await database.query<FollowUpCounts>(
    `SELECT count(*) AS total, count(*) FILTER (WHERE is_without_power) AS "withoutPowerCount"
     FROM (${buildPropertyQuery(list)}) AS properties`,
    [incidentId],
  );
  return rows[0]!;
}

/** `cursor` is the offset of the page. */
export async function listFollowUpEntries(
  database: Queryable,
  incidentId: string,
  {
    list,
    municipalityId,
    cursor,
  }: { list: FollowUpList; municipalityId?: string; cursor?: string },
): Promise<{ entries: FollowUpEntry[]; cursor: string | null }> {
  const offset = Number(cursor ?? 0);
  const { rows } = await database.query<FollowUpEntry>(
    `SELECT id, street, unit, municipality_id AS "municipalityId", designation, utilities,
       environmental_issues AS "environmentalIssues", environmental_note AS "environmentalNote",
       special_needs_categories AS "specialNeedsCategories", special_needs_note AS "specialNeedsNote",
       contact_name AS "contactName", contact_phone AS "contactPhone", priority = 0 AS "isUrgent"
     FROM (
       SELECT id, priority FROM (${buildPropertyQuery(list)}) AS properties
       WHERE $2::uuid IS NULL OR municipality_id = $2
       ORDER BY priority, address_sort_key, id LIMIT $3 OFFSET $4
     ) AS page JOIN assessments USING (id)
     ORDER BY priority, address_sort_key, id`,
    [incidentId, municipalityId, FOLLOW_UP_PAGE_SIZE + 1, offset],
  );
  return {
    entries: rows.slice(0, FOLLOW_UP_PAGE_SIZE),
    cursor: rows.length > FOLLOW_UP_PAGE_SIZE ? String(offset + FOLLOW_UP_PAGE_SIZE) : null,
  };
}
