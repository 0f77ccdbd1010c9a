import {
  decidePair,
  idSchema,
  matchDecidedProfiles,
  matchGroupedProfiles,
  type DuplicatePair,
  type duplicateRoutes,
} from '@aftermark/domain';
import { z } from 'zod';
import { findAssessments, readAssessment } from '../assessments/assessmentQueries';
import { createChangeContext, listReadableAssessments } from '../assessments/decisions';
import type { Queryable } from '../database/pool';
import { createCandidate } from '../duplicates/candidate';
import { listDecisions } from '../duplicates/decisionQueries';
import { listAssessmentPairs, listIncidentPairs, type PairRow } from '../duplicates/pairQueries';
import { decodeCursor, splitPage } from '../http/pageCursor';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { changeDecisions } from '../writes/changeDecisions';

const PAIRS_PER_PAGE = 50;

const pairPositionSchema = z.tuple([z.int(), idSchema]);

async function loadPairs(database: Queryable, rows: PairRow[]): Promise<DuplicatePair[]> {
  const recordsById = await findAssessments(
    database,
    rows.flatMap(row => [row.earlierId, row.laterId]),
  );
  return rows.map(({ earlierId, laterId, arrivalOrder, view, reason, ...decision }) => {
    const earlier = recordsById.get(earlierId)!.assessment;
    const later = recordsById.get(laterId)!.assessment;
    const matchPair = view === 'likely' ? matchGroupedProfiles : matchDecidedProfiles;
    const match = matchPair(createCandidate(earlier, 0), createCandidate(later, 1));
    // A stored `possible` can be lower than the pair's own level, after a conflict with a third record.
    return { earlier, later, ...match, ...(reason && { level: 'possible', reason }), ...decision };
  });
}

export function createDuplicateHandlers(
  context: ServerContext,
): HandlersFor<typeof duplicateRoutes> {
  const { pool } = context;
  return {
    async resolveDuplicate({ session: { user }, body }) {
      const ids = [body.primaryAssessmentId, body.otherAssessmentId];
      await changeDecisions(context, user, ids, async (recordsById, transaction) =>
        decidePair(
          body,
          await listDecisions(transaction, ids),
          recordsById,
          createChangeContext(user),
        ),
      );
      return { assessments: listReadableAssessments(ids, await findAssessments(pool, ids), user) };
    },

    async listDuplicatePairs({ session, params, query }) {
      const incident = await requireIncident(pool, session.organization.id, params.id);
      const scope = { orgId: session.organization.id, incidentId: incident.id };
      const rows = await listIncidentPairs(pool, scope, {
        view: query.view,
        position: query.cursor ? decodeCursor(pairPositionSchema, query.cursor) : undefined,
        limit: PAIRS_PER_PAGE + 1,
      });
      const { pageRows, cursor } = splitPage(rows, PAIRS_PER_PAGE, row => [
        row.arrivalOrder,
        row.earlierId,
      ]);
      return { pairs: await loadPairs(pool, pageRows), cursor };
    },

    async listAssessmentMatches({ session, params }) {
      const assessment = await readAssessment(pool, params.id, session.user);
      const rows = await listAssessmentPairs(pool, assessment, PAIRS_PER_PAGE);
      return { pairs: await loadPairs(pool, rows) };
    },
  };
}
