import {
  decideGroup,
  decideUndo,
  type Actor,
  type DecisionResult,
  type GroupChange,
  type GroupState,
  type propertyRoutes,
  type StoredAssessment,
} from '@aftermark/domain';
import { z } from 'zod';
import { findAssessments } from '../assessments/assessmentQueries';
import { createChangeContext, listReadableAssessments } from '../assessments/decisions';
import { readInSnapshot } from '../database/transaction';
import { decodeCursor, splitPage } from '../http/pageCursor';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import { listGroupIds, readGroupState, readGroupStates } from '../properties/groupQueries';
import type { ServerContext } from '../serverContext';
import { changeDecisions } from '../writes/changeDecisions';

const GROUPS_PER_PAGE = 20;

const groupPositionSchema = z.tuple([z.int(), z.int()]);

export function createGroupHandlers(context: ServerContext): HandlersFor<typeof propertyRoutes> {
  const { pool } = context;

  async function changeGroup(
    actor: Actor,
    [id, ...otherIds]: [string, ...string[]],
    decideChange: (
      state: GroupState,
      recordsById: ReadonlyMap<string, StoredAssessment>,
    ) => GroupChange,
  ): Promise<DecisionResult> {
    const decisions = await changeDecisions(
      context,
      actor,
      [id, ...otherIds],
      async (recordsById, transaction) =>
        decideChange(await readGroupState(transaction, id, actor), recordsById),
    );
    const decidedIds = decisions.flatMap(({ visits }) => visits.map(visit => visit.id));
    return readInSnapshot(pool, async snapshot => ({
      group: (await readGroupState(snapshot, id, actor)).group,
      assessments: listReadableAssessments(
        decidedIds,
        await findAssessments(snapshot, decidedIds),
        actor,
      ),
    }));
  }

  return {
    getProperty: ({ session, params }) =>
      readInSnapshot(
        pool,
        async snapshot => (await readGroupState(snapshot, params.id, session.user)).group,
      ),

    async listDuplicateGroups({ session: { user }, params, query }) {
      const incident = await requireIncident(pool, user.orgId, params.id);
      const position = query.cursor ? decodeCursor(groupPositionSchema, query.cursor) : undefined;
      return readInSnapshot(pool, async snapshot => {
        const page = { view: query.view, position, limit: GROUPS_PER_PAGE + 1 };
        const rows = await listGroupIds(
          snapshot,
          { organizationId: user.orgId, incidentId: incident.id },
          page,
        );
        const { pageRows, cursor } = splitPage(rows, GROUPS_PER_PAGE, row => [
          row.rank,
          row.sortOrder,
        ]);
        const states = await readGroupStates(
          snapshot,
          pageRows.map(row => row.id),
        );
        return { groups: states.map(state => state.group), cursor };
      });
    },

    decideProperty({ session: { user }, params, body }) {
      const visitIds = body.properties.flatMap(property => property.visitIds);
      return changeGroup(user, [params.id, ...visitIds], (state, recordsById) =>
        decideGroup(body, state, recordsById, createChangeContext(user)),
      );
    },

    undoPropertyDecision: ({ session: { user }, params, body }) =>
      changeGroup(user, [params.id], state =>
        decideUndo(body.groupVersion, state, createChangeContext(user)),
      ),
  };
}
