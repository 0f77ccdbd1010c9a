import {
  buildGroupState,
  decideExclusion,
  decideGroup,
  decidePair,
  decideRead,
  decideUndo,
  groupDuplicates,
  listExclusionDecisions,
  type Actor,
  type Assessment,
  type DecisionResult,
  type GroupChange,
  type GroupState,
} from '@aftermark/domain';
import {
  assertAccepted,
  createChangeContext,
  listReadableAssessments,
  requireRecord,
} from '../../server/src/assessments/decisions';
import { createCandidate } from '../../server/src/duplicates/candidate';
import { HttpError } from '../../server/src/http/httpError';
import type { FakeHandlers } from './fakeHandlers';
import type { FakeState } from './fakeState';

function listAssessments({ records }: FakeState): Assessment[] {
  return [...records.values()].map(record => record.assessment);
}

/** Unlike the server, it groups every record of every incident. */
export function regroupRecords(state: FakeState): void {
  const candidates = listAssessments(state).map((assessment, index) =>
    createCandidate(assessment, index),
  );
  const decisions = [...state.decisions.values()].filter(decision => !decision.undone);
  for (const incidentId of new Set(candidates.map(({ record }) => record.incidentId))) {
    const incidentCandidates = candidates.filter(({ record }) => record.incidentId === incidentId);
    for (const [id, outcome] of groupDuplicates(incidentCandidates, decisions)) {
      const { isLikelyDuplicate, isMerged, clusterId, ...exposedOutcome } = outcome;
      const { assessment } = state.records.get(id)!;
      const isUnchanged = Object.entries(exposedOutcome).every(
        ([name, value]) => assessment[name as keyof Assessment] === value,
      );
      if (isUnchanged) continue;
      Object.assign(assessment, exposedOutcome);
      state.changeLog.push(id);
    }
  }
}

export function createGroupHandlers(state: FakeState): FakeHandlers {
  function getGroupState(id: string, user: Actor): GroupState {
    const { assessment } = requireRecord(decideRead(state.records.get(id), user));
    if (assessment.status === 'draft') throw new HttpError('not_found');
    return buildGroupState(assessment, listAssessments(state), [...state.decisions.values()]);
  }

  /** Returns the ids of the decided records. */
  function commitChange(change: GroupChange): string[] {
    assertAccepted(change);
    for (const decision of change.decisions) state.decisions.set(decision.id, decision);
    regroupRecords(state);
    return change.decisions.flatMap(({ visits }) => visits.map(visit => visit.id));
  }

  function createResult(id: string, decidedIds: string[], user: Actor): DecisionResult {
    const assessments = listReadableAssessments(decidedIds, state.records, user);
    return { group: getGroupState(id, user).group, assessments };
  }

  return {
    getProperty: ({ user, params }) => getGroupState(params.id, user).group,

    decideProperty({ user, params: { id }, body }) {
      const change = decideGroup(
        body,
        getGroupState(id, user),
        state.records,
        createChangeContext(user),
      );
      return createResult(id, commitChange(change), user);
    },

    undoPropertyDecision({ user, params: { id }, body }) {
      const change = decideUndo(
        body.groupVersion,
        getGroupState(id, user),
        createChangeContext(user),
      );
      return createResult(id, commitChange(change), user);
    },

    resolveDuplicate({ user, body }) {
      commitChange(
        decidePair(body, [...state.decisions.values()], state.records, createChangeContext(user)),
      );
      const ids = [body.primaryAssessmentId, body.otherAssessmentId];
      return { assessments: listReadableAssessments(ids, state.records, user) };
    },

    setExclusion({ user, params: { id }, body }) {
      const context = createChangeContext(user);
      const change = decideExclusion(body, state.records.get(id), context);
      const record = requireRecord(change);
      if (change.outcome === 'unchanged') return record.assessment;
      const decisions = record.assessment.propertyId
        ? listExclusionDecisions(record.assessment, getGroupState(id, user), context)
        : [];
      state.records.set(id, record);
      state.changeLog.push(id);
      commitChange({ outcome: 'changed', decisions });
      return record.assessment;
    },
  };
}
