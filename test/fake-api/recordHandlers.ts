import {
  decideDeletion,
  decideExclusion,
  decideRead,
  decideReview,
  decideWrite,
  getVisibility,
  groupDuplicates,
  parseBatchItem,
  partitionChanges,
  PHOTO_PART_NAME,
  toWriteResult,
  type Actor,
  type Assessment,
  type ChangeDecision,
  type Photo,
  type WriteRequest,
} from '@aftermark/domain';
import { z } from 'zod';
import { createChangeContext, requireRecord } from '../../server/src/assessments/decisions';
import { createCandidate } from '../../server/src/duplicates/candidate';
import { createFieldError, HttpError, requireFound } from '../../server/src/http/httpError';
import { decodeCursor, encodeCursor } from '../../server/src/http/pageCursor';
import { computeSha256 } from '../support/computeSha256';
import type { FakeHandlers } from './fakeHandlers';
import type { FakeState } from './fakeState';

const cursorSchema = z.tuple([z.string(), z.string(), z.int()]);

function selectChanged<Entity>(ids: string[], entitiesById: Map<string, Entity>): Entity[] {
  return [...new Set(ids)].flatMap(id => entitiesById.get(id) ?? []);
}

export function createRecordHandlers(state: FakeState, changesPerPull: number): FakeHandlers {
  /** Unlike the server, it recomputes every record of every incident. */
  function recomputeFlags(): void {
    const candidates = [...state.records.values()].map(({ assessment }, index) =>
      createCandidate(assessment, index),
    );
    for (const incidentId of state.incidents.keys()) {
      const incidentCandidates = candidates.filter(
        ({ record }) => record.incidentId === incidentId,
      );
      for (const [id, outcome] of groupDuplicates(incidentCandidates, state.decisions)) {
        const { countStatus, countedAsId, ...match } = outcome;
        const flags = { ...match, isCounted: countStatus === 'counted' };
        const { assessment } = state.records.get(id)!;
        if (
          Object.entries(flags).every(
            ([name, value]) => assessment[name as keyof Assessment] === value,
          )
        )
          continue;
        Object.assign(assessment, flags);
        state.changeLog.push(id);
      }
    }
  }

  function applyDecision(decision: ChangeDecision): ChangeDecision {
    if (decision.outcome === 'changed') {
      const { id } = decision.record.assessment;
      state.records.set(id, decision.record);
      state.changeLog.push(id);
      recomputeFlags();
    }
    return decision;
  }

  function commitDecision(decision: ChangeDecision): Assessment {
    return requireRecord(applyDecision(decision)).assessment;
  }

  function listPhotos(): { photo: Photo; assessment: Assessment }[] {
    return [...state.records.values()].flatMap(({ assessment }) =>
      assessment.photos.map(photo => ({ photo, assessment })),
    );
  }

  function decideStoredWrite(request: WriteRequest, actor: Actor): ChangeDecision {
    const references = {
      incidentIds: new Set(state.incidents.keys()),
      municipalityIds: new Set(state.municipalities.keys()),
      assessmentIdsByPhotoId: new Map(
        listPhotos().map(({ photo, assessment }) => [photo.id, assessment.id]),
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

    setExclusion: ({ user, params, body }) =>
      commitDecision(
        decideExclusion(body.reason, state.records.get(params.id), createChangeContext(user)),
      ),

    resolveDuplicate({ user, body: { resolution, ...pair } }) {
      const ids = [pair.primaryAssessmentId, pair.otherAssessmentId];
      const assessments = ids.map(id => commitDecision(decideRead(state.records.get(id), user)));
      state.decisions = state.decisions.filter(
        decision =>
          !ids.includes(decision.primaryAssessmentId) || !ids.includes(decision.otherAssessmentId),
      );
      if (resolution !== 'unresolved') state.decisions.push({ ...pair, resolution });
      recomputeFlags();
      return { assessments };
    },

    pullChanges({ user, query }) {
      const [epoch, role, cursorIndex] = query.since
        ? decodeCursor(cursorSchema, query.since, 'since')
        : [state.epoch, user.role, 0];
      const restartReason = epoch !== state.epoch ? 'epoch' : role !== user.role ? 'role' : null;
      const startIndex = restartReason ? 0 : cursorIndex;
      const endIndex = Math.min(startIndex + changesPerPull, state.changeLog.length);
      const changedIds = state.changeLog.slice(startIndex);
      const pageIds = changedIds
        .slice(0, changesPerPull)
        .filter(id => !changedIds.includes(id, changesPerPull));
      return {
        municipalities: selectChanged(changedIds, state.municipalities),
        incidents: selectChanged(changedIds, state.incidents),
        ...partitionChanges(selectChanged(pageIds, state.records), user),
        cursor: encodeCursor([state.epoch, user.role, endIndex]),
        hasMore: endIndex < state.changeLog.length,
        restartReason,
      };
    },

    async uploadPhoto({ user, params, upload }) {
      const bytes = new Uint8Array(await (upload.get(PHOTO_PART_NAME) as Blob).arrayBuffer());
      const { photo, assessment } = requireFound(
        listPhotos().find(entry => entry.photo.id === params.id),
      );
      if (assessment.assessorId !== user.id) throw new HttpError('forbidden');
      if (computeSha256(bytes) !== photo.sha256) {
        throw createFieldError(PHOTO_PART_NAME, "The file's SHA-256 differs from the listed one.");
      }
      photo.remoteKey = `${photo.sha256}.jpg`;
      state.filesByRemoteKey.set(photo.remoteKey, bytes);
      state.changeLog.push(assessment.id);
      return { remoteKey: photo.remoteKey };
    },

    /** A thumbnail is the whole file. */
    downloadPhoto({ user, params, query }) {
      const { photo, assessment } = requireFound(
        listPhotos().find(entry => entry.photo.id === params.id),
      );
      const isCoverThumbnail = photo === assessment.photos[0] && query.size === 'thumbnail';
      if (getVisibility(assessment, user) !== 'summary' || !isCoverThumbnail) {
        requireRecord(decideRead(state.records.get(assessment.id), user));
      }
      return requireFound(state.filesByRemoteKey.get(photo.remoteKey ?? ''));
    },
  };
}
