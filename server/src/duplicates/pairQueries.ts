import type { Assessment, DuplicateListView, DuplicatePair } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

export interface PairRow extends Pick<
  DuplicatePair,
  'resolution' | 'primaryAssessmentId' | 'resolvedByName' | 'resolvedAt'
> {
  earlierId: string;
  laterId: string;
  arrivalOrder: number;
  view: DuplicateListView;
  /** Stored only for a possible match. */
  reason: DuplicatePair['reason'] | null;
}

export type PairPosition = [arrivalOrder: number, earlierId: string];

/**
 * The pairs of the organization $1 that a decision still joins or separates: each primary with the
 * other visits of its property, and with the other primaries. Lapsed pairs share no cluster.
 */
export function selectDecidedPairs(decisionCondition = 'true'): string {
  return `
  SELECT DISTINCT ON (least(chosen.id, other.id), greatest(chosen.id, other.id))
    chosen.id AS chosen_id, other.id AS other_id, chosen.incident_id, decided_by, decided_at,
    decision_order, CASE WHEN other_visit.is_primary THEN 'separate' ELSE 'duplicate' END AS resolution
  FROM group_decisions
  JOIN decided_visits AS chosen_visit ON chosen_visit.decision_id = group_decisions.id
  JOIN decided_visits AS other_visit ON other_visit.decision_id = group_decisions.id
  JOIN assessments AS chosen ON chosen.id = chosen_visit.assessment_id
  JOIN assessments AS other ON other.id = other_visit.assessment_id
  WHERE group_decisions.org_id = $1 AND undone_at IS NULL AND (${decisionCondition})
    AND chosen_visit.is_primary
    AND CASE WHEN other_visit.is_primary
      THEN other_visit.property_index > chosen_visit.property_index
        AND other.property_id <> chosen.property_id AND other.cluster_id = chosen.cluster_id
      ELSE other_visit.property_index = chosen_visit.property_index
        AND other.property_id = chosen.property_id AND other.visit_count > 1 END
  ORDER BY least(chosen.id, other.id), greatest(chosen.id, other.id), decision_order DESC`;
}

const NAMES_ASSESSMENT = `$3::uuid IS NULL
  OR group_decisions.id = ANY (ARRAY(SELECT decision_id FROM decided_visits WHERE assessment_id = $3))`;

/**
 * The pairs of the organization $1 and the incident $2; with $3, those that include that record. An
 * undecided visit is paired with its property's primary, so one of the two shown counts.
 */
const PAIR_QUERY = `
  SELECT * FROM (
    SELECT view, reason, resolution, primary_id AS "primaryAssessmentId", decided_at AS "resolvedAt",
      (SELECT display_name FROM users WHERE id = decided_by) AS "resolvedByName",
      ids[1] AS "earlierId", ids[2] AS "laterId", arrival_order AS "arrivalOrder"
    FROM (
      SELECT 'likely' AS view, id AS left_id, property_id AS right_id, incident_id, NULL AS reason,
        'unresolved' AS resolution, NULL::uuid AS primary_id, NULL::uuid AS decided_by,
        NULL::timestamptz AS decided_at
      FROM assessments WHERE is_merged AND is_likely_duplicate
      UNION ALL
      SELECT 'possible', id, duplicate_of_id, incident_id, duplicate_reason, 'unresolved', NULL, NULL, NULL
      FROM assessments
      WHERE duplicate_of_id IS NOT NULL AND duplicate_level = 'possible' AND duplicate_resolution = 'unresolved'
      UNION ALL
      SELECT 'resolved', chosen_id, other_id, incident_id, NULL, resolution, chosen_id, decided_by, decided_at
      FROM (${selectDecidedPairs(NAMES_ASSESSMENT)}) AS decided_pairs
    ) AS pairs, LATERAL (
      SELECT array_agg(id ORDER BY arrival_order) AS ids, max(arrival_order) AS arrival_order
      FROM assessments WHERE id IN (left_id, right_id)
    ) AS arrivals
    WHERE incident_id = $2 AND ($3::uuid IS NULL OR left_id = $3 OR right_id = $3)
  ) AS pairs`;

type PairScope = Pick<Assessment, 'orgId' | 'incidentId'>;

/** Oldest first, after `position`. */
export async function listIncidentPairs(
  database: Queryable,
  { orgId, incidentId }: PairScope,
  page: { view: DuplicateListView; position?: PairPosition; limit: number },
): Promise<PairRow[]> {
  const { rows } = await database.query<PairRow>(
    `${PAIR_QUERY}
     WHERE view = $4 AND reason IS DISTINCT FROM 'neighbor'
       AND ($6::bigint IS NULL OR ("arrivalOrder", "earlierId") > ($6, $7))
     ORDER BY "arrivalOrder", "earlierId" LIMIT $5`,
    [orgId, incidentId, null, page.view, page.limit, page.position?.[0], page.position?.[1]],
  );
  return rows;
}

/** Unresolved `likely` pairs first, neighbors last. */
export async function listAssessmentPairs(
  database: Queryable,
  { orgId, incidentId, id }: PairScope & { id: string },
  limit: number,
): Promise<PairRow[]> {
  const { rows } = await database.query<PairRow>(
    `${PAIR_QUERY}
     ORDER BY view <> 'likely', view <> 'resolved', reason = 'neighbor', "arrivalOrder" LIMIT $4`,
    [orgId, incidentId, id, limit],
  );
  return rows;
}
