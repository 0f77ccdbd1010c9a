import type { Actor, GroupChange, StoredAssessment, StoredDecision } from '@aftermark/domain';
import { assertAccepted } from '../assessments/decisions';
import type { Queryable } from '../database/pool';
import { saveDecision } from '../duplicates/decisionQueries';
import type { ServerContext } from '../serverContext';
import { changeAssessments } from './changeAssessments';

/**
 * Stores the decisions that `decideChange` makes or undoes, and regroups the clusters of `ids` in the
 * same transaction. Resolves with those decisions after the commit, or throws the refusal.
 */
export async function changeDecisions(
  context: ServerContext,
  { orgId }: Actor,
  ids: string[],
  decideChange: (
    recordsById: ReadonlyMap<string, StoredAssessment>,
    transaction: Queryable,
  ) => Promise<GroupChange>,
): Promise<StoredDecision[]> {
  let decisions: StoredDecision[] = [];
  await changeAssessments(context, orgId, ids, async (recordsById, transaction) => {
    const change = await decideChange(recordsById, transaction);
    assertAccepted(change);
    decisions = change.decisions;
    if (change.outcome === 'unchanged') return [];
    for (const decision of decisions) await saveDecision(transaction, orgId, decision);
    return [...recordsById.values()].map(record => ({ outcome: 'changed', record }));
  });
  return decisions;
}
