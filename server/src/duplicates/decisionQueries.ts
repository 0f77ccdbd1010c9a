import type { DuplicateDecision, DuplicatePair, DuplicateResolution } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

export interface StoredDecision extends DuplicateDecision {
  pairKey: string;
  resolvedAt: string;
}

export interface PairRow extends Pick<
  DuplicatePair,
  'resolution' | 'primaryAssessmentId' | 'resolvedByName' | 'resolvedAt'
> {
  earlierId: string;
  laterId: string;
  arrivalOrder: number;
}

export type PairPosition = [arrivalOrder: number, earlierId: string];

const VIEW_CONDITIONS = {
  likely: `level = 'likely'`,
  possible: `level = 'possible' AND reason <> 'neighbor'`,
  resolved: `resolution <> 'unresolved'`,
};

/** Each unresolved flag, and each decision whose two records are still submitted to one incident. */
const PAIR_QUERY = `
  SELECT earlier_id AS "earlierId", later_id AS "laterId", arrival_order AS "arrivalOrder", resolution,
    primary_id AS "primaryAssessmentId", resolved_by_name AS "resolvedByName", resolved_at AS "resolvedAt"
  FROM (
    SELECT duplicate_of_id AS earlier_id, id AS later_id, incident_id, arrival_order,
      duplicate_level AS level, duplicate_reason AS reason, 'unresolved' AS resolution,
      NULL::uuid AS primary_id, NULL AS resolved_by_name, NULL::timestamptz AS resolved_at
    FROM assessments WHERE duplicate_of_id IS NOT NULL AND duplicate_resolution = 'unresolved'
    UNION ALL
    SELECT earlier_assessment_id, later_assessment_id, later.incident_id, later.arrival_order,
      NULL, NULL, resolution, primary_assessment_id, users.display_name, resolved_at
    FROM duplicate_decisions
    JOIN assessments earlier ON earlier.id = earlier_assessment_id AND earlier.status <> 'draft'
    JOIN assessments later ON later.id = later_assessment_id AND later.status <> 'draft'
    JOIN users ON users.id = resolved_by
    WHERE earlier.incident_id = later.incident_id
  ) AS pairs`;

export async function listDecisions(
  database: Queryable,
  assessmentIds: string[],
): Promise<StoredDecision[]> {
  if (assessmentIds.length === 0) return [];
  const { rows } = await database.query<StoredDecision>({
    name: 'list-duplicate-decisions',
    text: `SELECT concat(earlier_assessment_id, later_assessment_id) AS "pairKey", resolution,
             resolved_at AS "resolvedAt", primary_assessment_id AS "primaryAssessmentId",
             CASE primary_assessment_id WHEN later_assessment_id THEN earlier_assessment_id
               ELSE later_assessment_id END AS "otherAssessmentId"
           FROM (
             SELECT * FROM duplicate_decisions WHERE earlier_assessment_id = ANY ($1)
             UNION SELECT * FROM duplicate_decisions WHERE later_assessment_id = ANY ($1)
           ) AS decisions`,
    values: [assessmentIds],
  });
  return rows;
}

/** Replaces the decision on a pair; `unresolved` removes it. */
export async function saveDecision(
  transaction: Queryable,
  decision: Omit<DuplicateDecision, 'resolution'> & { resolution: DuplicateResolution },
  userId: string,
): Promise<void> {
  const { primaryAssessmentId, otherAssessmentId, resolution } = decision;
  const assessmentIds = [primaryAssessmentId, otherAssessmentId];
  await transaction.query(
    `DELETE FROM duplicate_decisions
     WHERE earlier_assessment_id = ANY ($1) AND later_assessment_id = ANY ($1)`,
    [assessmentIds],
  );
  if (resolution === 'unresolved') return;
  await transaction.query(
    `INSERT INTO duplicate_decisions (earlier_assessment_id, later_assessment_id, resolution,
       primary_assessment_id, resolved_by, resolved_at)
     SELECT ids[1], ids[2], $2, $3, $4, clock_timestamp()
     FROM (SELECT array_agg(id ORDER BY arrival_order) AS ids FROM assessments WHERE id = ANY ($1)) AS pair`,
    [assessmentIds, resolution, primaryAssessmentId, userId],
  );
}

/** Oldest first, after `position`. */
export async function listIncidentPairs(
  database: Queryable,
  incidentId: string,
  page: { view: keyof typeof VIEW_CONDITIONS; position?: PairPosition; limit: number },
): Promise<PairRow[]> {
  const { rows } = await database.query<PairRow>(
    `${PAIR_QUERY}
     WHERE incident_id = $1 AND ${VIEW_CONDITIONS[page.view]}
       AND ($3::bigint IS NULL OR (arrival_order, earlier_id) > ($3, $4))
     ORDER BY arrival_order, earlier_id LIMIT $2`,
    [incidentId, page.limit, page.position?.[0], page.position?.[1]],
  );
  return rows;
}

/** Unresolved `likely` pairs first, neighbors last. */
export async function listAssessmentPairs(
  database: Queryable,
  assessmentId: string,
  limit: number,
): Promise<PairRow[]> {
  const { rows } = await database.query<PairRow>(
    `${PAIR_QUERY}
     WHERE earlier_id = $1 OR later_id = $1
     ORDER BY level IS DISTINCT FROM 'likely', resolution = 'unresolved', reason = 'neighbor', arrival_order
     LIMIT $2`,
    [assessmentId, limit],
  );
  return rows;
}
