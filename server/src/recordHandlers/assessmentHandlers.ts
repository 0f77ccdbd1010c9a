import {
  decideDeletion,
  decideExclusion,
  decideReview,
  listExclusionDecisions,
  parseBatchItem,
  toWriteResult,
  type Actor,
  type Assessment,
  type assessmentRoutes,
  type ChangeContext,
  type ChangeDecision,
  type StoredAssessment,
  type WriteRequest,
  type WriteResult,
} from '@aftermark/domain';
import { readAssessment } from '../assessments/assessmentQueries';
import { createChangeContext, requireRecord } from '../assessments/decisions';
import { listAssessments } from '../assessments/listAssessments';
import { saveDecision } from '../duplicates/decisionQueries';
import { toHttpError } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { readGroupState } from '../properties/groupQueries';
import type { ServerContext } from '../serverContext';
import { changeAssessments } from '../writes/changeAssessments';
import { createWriteQueue } from '../writes/writeQueue';

export function createAssessmentHandlers(
  context: ServerContext,
): HandlersFor<typeof assessmentRoutes> {
  const { pool, logger } = context;
  const saveWrite = createWriteQueue(context);

  async function changeAssessment(
    id: string,
    actor: Actor,
    decideChange: (stored: StoredAssessment | undefined, context: ChangeContext) => ChangeDecision,
  ): Promise<Assessment> {
    const [decision] = await changeAssessments(context, actor.orgId, [id], recordsById => [
      decideChange(recordsById.get(id), createChangeContext(actor)),
    ]);
    return requireRecord(decision!).assessment;
  }

  async function saveBatchItem(
    request: WriteRequest | WriteResult,
    actor: Actor,
  ): Promise<WriteResult> {
    if ('statusCode' in request) return request;
    try {
      return toWriteResult(request.id, await saveWrite(request, actor));
    } catch (error) {
      // An outage fails the request; any other failure belongs to this item alone.
      const httpError = toHttpError(error);
      if (httpError.code === 'unavailable' || httpError.code === 'storage_full') throw error;
      if (httpError !== error)
        logger.error({ err: error, assessmentId: request.id }, 'Batch item failed');
      return toWriteResult(request.id, {
        outcome: 'refused',
        response: httpError.toResponseBody(),
      });
    }
  }

  return {
    async saveAssessment({ session, params, body }) {
      return requireRecord(await saveWrite({ id: params.id, write: body }, session.user))
        .assessment;
    },

    async saveAssessments({ session, body }) {
      // `splice` releases the unparsed items while the writes wait for their transaction.
      const requests = body.assessments.splice(0).map(parseBatchItem);
      const results = await Promise.all(
        requests.map(request => saveBatchItem(request, session.user)),
      );
      return { results };
    },

    listAssessments: ({ session: { user }, query }) =>
      listAssessments(pool, 'visits', user, query, 'assessments'),

    getAssessment: ({ session, params }) =>
      readAssessment(pool, params.id, session.user, { isChecked: true }),

    async deleteAssessment({ session, params }) {
      const { id } = await changeAssessment(params.id, session.user, decideDeletion);
      return { id };
    },

    reviewAssessment: ({ session, params, body }) =>
      changeAssessment(params.id, session.user, (stored, changeContext) =>
        decideReview(body, stored, changeContext),
      ),

    async setExclusion({ session: { user }, params: { id }, body }) {
      const [decision] = await changeAssessments(
        context,
        user.orgId,
        [id],
        async (recordsById, transaction) => {
          const changeContext = createChangeContext(user);
          const change = decideExclusion(body, recordsById.get(id), changeContext);
          if (change.outcome === 'changed' && change.record.assessment.propertyId) {
            const state = await readGroupState(transaction, id, user);
            for (const groupDecision of listExclusionDecisions(
              change.record.assessment,
              state,
              changeContext,
            ))
              await saveDecision(transaction, user.orgId, groupDecision);
          }
          return [change];
        },
      );
      return requireRecord(decision!).assessment;
    },
  };
}
