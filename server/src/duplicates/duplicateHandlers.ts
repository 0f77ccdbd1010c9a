import {
  decideRead,
  idSchema,
  matchDecidedProfiles,
  type DuplicatePair,
  type duplicateRoutes,
  type StoredAssessment,
} from '@aftermark/domain';
import { z } from 'zod';
import { findAssessments, readAssessment } from '../assessments/assessmentQueries';
import { changeAssessments } from '../assessments/changeAssessments';
import { requireRecord } from '../assessments/decisions';
import type { Queryable } from '../database/pool';
import { createFieldError, requireFound } from '../http/httpError';
import { decodeCursor, splitPage } from '../http/pageCursor';
import type { HandlersFor } from '../http/routeHandlers';
import { findIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { createCandidate, type Candidate } from './candidate';
import {
  listAssessmentPairs,
  listIncidentPairs,
  saveDecision,
  type PairRow,
} from './decisionQueries';

const PAIRS_PER_PAGE = 50;

const pairPositionSchema = z.tuple([z.int(), idSchema]);

async function loadPairs(database: Queryable, rows: PairRow[]): Promise<DuplicatePair[]> {
  const recordsById = await findAssessments(
    database,
    rows.flatMap(row => [row.earlierId, row.laterId]),
  );
  function getCandidate(id: string): Candidate {
    const { assessment, arrivalOrder } = recordsById.get(id)!;
    return createCandidate(assessment, arrivalOrder);
  }
  return rows.map(({ earlierId, laterId, arrivalOrder, ...decision }) => {
    const earlier = recordsById.get(earlierId)!.assessment;
    const later = recordsById.get(laterId)!.assessment;
    const match = matchDecidedProfiles(getCandidate(earlierId), getCandidate(laterId));
    // The stored level is lower than the pair's own when the record conflicts with the match's group.
    const level = (later.duplicateOfId === earlierId && later.duplicateLevel) || match.level;
    return { earlier, later, ...match, level, ...decision };
  });
}

function assertResolvable(primary: StoredAssessment, other: StoredAssessment): void {
  const assessments = [primary.assessment, other.assessment];
  if (
    primary === other ||
    primary.assessment.incidentId !== other.assessment.incidentId ||
    assessments.some(assessment => assessment.status === 'draft')
  ) {
    throw createFieldError(
      'otherAssessmentId',
      'Choose two submitted assessments of the same incident.',
    );
  }
}

export function createDuplicateHandlers(
  context: ServerContext,
): HandlersFor<typeof duplicateRoutes> {
  const { pool } = context;
  return {
    async resolveDuplicate({ session: { user }, body }) {
      const ids = [body.primaryAssessmentId, body.otherAssessmentId];
      const decisions = await changeAssessments(
        context,
        user.orgId,
        ids,
        async (recordsById, transaction) => {
          const records = ids.map(id => requireRecord(decideRead(recordsById.get(id), user)));
          assertResolvable(records[0]!, records[1]!);
          await saveDecision(transaction, body, user.id);
          return records.map(record => ({ outcome: 'changed', record }));
        },
      );
      return { assessments: decisions.map(decision => requireRecord(decision).assessment) };
    },

    async listDuplicatePairs({ session, params, query }) {
      const incident = requireFound(await findIncident(pool, session.organization.id, params.id));
      const rows = await listIncidentPairs(pool, incident.id, {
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
      const { id } = await readAssessment(pool, params.id, session.user);
      return { pairs: await loadPairs(pool, await listAssessmentPairs(pool, id, PAIRS_PER_PAGE)) };
    },
  };
}
