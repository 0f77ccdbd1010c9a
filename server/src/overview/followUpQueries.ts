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

const PROPERTY_ID = 'coalesce(duplicate_group_id, id)';

/**
 * Matches the records of `list` in incident `$1`. Unlike a total, this ignores `is_counted`: a need
 * must stay listed when only an uncounted visit recorded it, or when the record was excluded
 * because the structure has no damage.
 */
function buildListCondition(list: FollowUpList): string {
  return `incident_id = $1 AND status <> 'draft' AND ${FLAG_CONDITIONS[list]}
    AND (exclusion_reason IS NULL OR exclusion_reason = 'no_damage')`;
}

interface FollowUpCounts {
  total: number;
  /** Special-needs households among `total` that have no power. */
  withoutPowerCount: number;
}

export async function countFollowUpEntries(
  database: Queryable,
  incidentId: string,
  list: FollowUpList,
): Promise<FollowUpCounts> {
  const { rows } = await database.query<FollowUpCounts>(
    `SELECT count(DISTINCT ${PROPERTY_ID}) AS total,
       count(DISTINCT ${PROPERTY_ID}) FILTER (WHERE special_needs AND ${IS_WITHOUT_POWER})
         AS "withoutPowerCount"
     FROM assessments WHERE ${buildListCondition(list)}`,
    [incidentId],
  );
  return rows[0]!;
}

/** Lists the most urgent record of each property. `cursor` is the offset of the page. */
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
       SELECT id, priority FROM (
         SELECT DISTINCT ON (${PROPERTY_ID})
           id, municipality_id, address_sort_key, ${PRIORITY_EXPRESSIONS[list]} AS priority
         FROM assessments WHERE ${buildListCondition(list)}
         ORDER BY ${PROPERTY_ID}, priority, is_counted DESC, id
       ) AS properties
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
