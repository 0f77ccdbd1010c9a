import {
  decideDeletion,
  decideRead,
  decideReview,
  decideWrite,
  parseBatchItem,
  toWriteResult,
  type Actor,
  type Assessment,
  type ChangeDecision,
  type WriteRequest,
} from '@aftermark/domain';
import { createChangeContext, requireRecord } from '../../server/src/assessments/decisions';
import type { FakeHandlers } from './fakeHandlers';
import type { FakeState } from './fakeState';
import { regroupRecords } from './groupHandlers';
import { listStoredPhotos } from './photoHandlers';

export function createRecordHandlers(state: FakeState): FakeHandlers {
  function applyDecision(decision: ChangeDecision): ChangeDecision {
    if (decision.outcome !== 'changed') return decision;
    const { id, incidentId } = decision.record.assessment;
    const previous = state.records.get(id)?.assessment;
    if (previous && previous.incidentId !== incidentId) state.movedIds.add(id);
    state.records.set(id, decision.record);
    state.changeLog.push(id);
    regroupRecords(state);
    const exclusiveSequence = state.changeLog.lastIndexOf(id) + 1;
    return { ...decision, record: { ...decision.record, exclusiveSequence } };
  }

  function commitDecision(decision: ChangeDecision): Assessment {
    return requireRecord(applyDecision(decision)).assessment;
  }

  function decideStoredWrite(request: WriteRequest, actor: Actor): ChangeDecision {
    const references = {
      recordsById: state.records,
      incidentIds: new Set(state.incidents.keys()),
      municipalityIds: new Set(state.municipalities.keys()),
      assessmentIdsByPhotoId: new Map(
        listStoredPhotos(state).map(({ photo, assessment }) => [photo.id, assessment.id]),
      ),
    };
    return decideWrite(
      request,
      state.records.get(request.id),
      references,
      createChangeContext(actor),
    );
  }

  return {
    saveAssessment: ({ user, params, body }) =>
      commitDecision(decideStoredWrite({ id: params.id, write: body }, user)),

    saveAssessments: ({ user, body }) => ({
      results: body.assessments
        .map(parseBatchItem)
        .map(item =>
          'statusCode' in item
            ? item
            : toWriteResult(item.id, applyDecision(decideStoredWrite(item, user))),
        ),
    }),

    getAssessment: ({ user, params }) =>
      commitDecision(decideRead(state.records.get(params.id), user)),

    deleteAssessment({ user, params }) {
      commitDecision(decideDeletion(state.records.get(params.id), createChangeContext(user)));
      return params;
    },

    reviewAssessment: ({ user, params, body }) =>
      commitDecision(decideReview(body, state.records.get(params.id), createChangeContext(user))),
  };
}
