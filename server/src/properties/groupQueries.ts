import {
  buildGroupState,
  INFORMATIONAL_REASONS,
  type Actor,
  type DuplicateListView,
  type GroupState,
} from '@aftermark/domain';
import { findAssessments, readAssessment } from '../assessments/assessmentQueries';
import type { Queryable } from '../database/pool';
import { listDecisions } from '../duplicates/decisionQueries';
import { selectDecidedPairs } from '../duplicates/pairQueries';
import { HttpError } from '../http/httpError';

/** Every unit of a multi-unit building can be flagged against one record. */
const LATER_MATCHES_PER_VISIT = 20;

/** Each selects (id, rank, sort_order) for the organization $1 and its incident $2. */
const VIEW_QUERIES: Record<DuplicateListView, string> = {
  likely: `SELECT id, (NOT has_disagreement)::integer, arrival_order FROM merged_properties
    WHERE org_id = $1 AND incident_id = $2 AND needs_decision`,
  // Only the later record of a pair has the flag, so the pair is listed once.
  possible: `SELECT property_id, 0, min(arrival_order) FROM assessments
    WHERE org_id = $1 AND incident_id = $2 AND NOT needs_decision
      AND duplicate_level = 'possible' AND duplicate_resolution = 'unresolved'
      AND duplicate_reason <> ALL ('{${INFORMATIONAL_REASONS.join()}}')
    GROUP BY property_id`,
  // A decision is listed once, under the property of its earliest record.
  resolved: `SELECT property_id, 0, -max(decision_order) FROM (
      SELECT DISTINCT ON (decision_order) decision_order, property_id, needs_decision
      FROM (${selectDecidedPairs()}) AS pairs JOIN assessments ON id IN (chosen_id, other_id)
      WHERE pairs.incident_id = $2 ORDER BY decision_order, arrival_order
    ) AS decisions WHERE NOT needs_decision GROUP BY property_id`,
};

export type GroupPosition = [rank: number, sortOrder: number];

/** The properties of a view after `position`, in the view's order. */
export async function listGroupIds(
  database: Queryable,
  { organizationId, incidentId }: { organizationId: string; incidentId: string },
  page: { view: DuplicateListView; position?: GroupPosition; limit: number },
): Promise<{ id: string; rank: number; sortOrder: number }[]> {
  const { rows } = await database.query(
    `SELECT * FROM (${VIEW_QUERIES[page.view]}) AS groups (id, rank, "sortOrder")
     WHERE $4::bigint IS NULL OR (rank, "sortOrder") > ($4, $5)
     ORDER BY rank, "sortOrder" LIMIT $3`,
    [organizationId, incidentId, page.limit, page.position?.[0], page.position?.[1]],
  );
  return rows;
}

/**
 * Reads the groups of primary visits, or of excluded records that belong to no property.
 * `transaction` must have one snapshot, or hold the organization's change counter.
 */
export async function readGroupStates(
  transaction: Queryable,
  propertyIds: string[],
): Promise<GroupState[]> {
  const selectIds = async (text: string, values: unknown[]): Promise<string[]> =>
    (await transaction.query<{ id: string }>(text, values)).rows.map(row => row.id);

  const visitIds = await selectIds(
    'SELECT id FROM assessments WHERE id = ANY ($1) OR is_merged AND property_id = ANY ($1)',
    [propertyIds],
  );
  const decisions = await listDecisions(transaction, visitIds);
  const relatedIds = await selectIds(
    `SELECT unnest(ARRAY[id, superseded_by_id, duplicate_of_id]) AS id
     FROM assessments WHERE id = ANY ($1::uuid[] || $2::uuid[])
     UNION SELECT matches.id FROM unnest($1) AS visit_id, LATERAL (
       SELECT id FROM assessments WHERE duplicate_of_id = visit_id AND id <> ALL ($1)
       ORDER BY duplicate_reason = ANY ($3), arrival_order LIMIT ${LATER_MATCHES_PER_VISIT}
     ) AS matches`,
    [
      visitIds,
      decisions.flatMap(({ visits }) => visits.map(visit => visit.id)),
      INFORMATIONAL_REASONS,
    ],
  );
  const recordsById = await findAssessments(transaction, relatedIds, { isChecked: true });
  const assessments = [...recordsById.values()]
    .sort((left, right) => left.arrivalOrder - right.arrivalOrder)
    .map(record => record.assessment);
  return propertyIds.map(propertyId =>
    buildGroupState(
      assessments.find(({ id }) => id === propertyId)!,
      assessments,
      decisions,
    ),
  );
}

/** The group of any visit. Throws `not_found` unless `reader` may read it and it is no draft. */
export async function readGroupState(
  transaction: Queryable,
  visitId: string,
  reader: Actor,
): Promise<GroupState> {
  const { id, propertyId, status } = await readAssessment(transaction, visitId, reader);
  if (status === 'draft') throw new HttpError('not_found', 'A draft belongs to no property.');
  return (await readGroupStates(transaction, [propertyId ?? id]))[0]!;
}
