import {
  decideAreaChange,
  decideOutcomes,
  decodePointRuns,
  encodeOutcomes,
  encodePointRuns,
  REMOVED_POINT_MESSAGE,
  type AreaChange,
  type StoredArea,
  type User,
} from '@aftermark/domain';
import { z } from 'zod';
import { createFieldError, HttpError, requireFound } from '../../server/src/http/httpError';
import { decodeCursor, encodeCursor } from '../../server/src/http/pageCursor';
import { saveEntity } from './accountHandlers';
import type { FakeHandlers } from './fakeHandlers';
import type { FakeState } from './fakeState';

const cursorSchema = z.tuple([z.string(), z.int()]);

export function createCoverageHandlers(state: FakeState, changesPerPull: number): FakeHandlers {
  const hasPoint = (id: string) => state.addressPoints.some(point => point.addressPointId === id);
  const getStoredArea = (id: string) => requireFound(state.areas.get(id)) as StoredArea;

  function listAreas(incidentId: string) {
    requireFound(state.incidents.get(incidentId));
    return [...state.areas.values()].filter(
      area => area.incidentId === incidentId && !area.isDeleted,
    );
  }

  function listOutcomeChanges(incidentId: string) {
    requireFound(state.incidents.get(incidentId));
    return state.outcomeLog.filter(outcome => outcome.incidentId === incidentId);
  }

  function updateRequestReaders() {
    for (const request of state.visitRequests.values()) {
      const area = listAreas(request.incidentId).find(({ pointRuns }) =>
        decodePointRuns(pointRuns).includes(request.addressPointId),
      );
      saveEntity(state, state.visitRequests, { ...request, privateReaderIds: area?.assigneeIds });
    }
  }

  function changeArea(user: User, stored: StoredArea, change: AreaChange) {
    const decision = decideAreaChange(stored, change);
    if (decision.kind === 'conflict') throw new HttpError('version_conflict', decision.message);
    if (decision.kind === 'unchanged') return stored;
    const { addressPointIds, ...area } = { ...stored, ...change };
    if (addressPointIds?.some(id => !hasPoint(id))) {
      throw createFieldError('addressPointIds', REMOVED_POINT_MESSAGE);
    }
    if (area.assigneeIds.some(id => !state.members.has(id))) {
      throw createFieldError('assigneeIds', 'Choose members of your team.');
    }
    const saveVersion = (
      previous: Omit<StoredArea, 'isDeleted' | 'updatedByName'>,
      pointIds: string[],
    ) => {
      const next = {
        ...previous,
        assigneeNames: previous.assigneeIds.map(id => state.members.get(id)!.displayName),
        pointRuns: encodePointRuns(pointIds),
        version: previous.version + 1,
        updatedByName: user.displayName,
      };
      return saveEntity(state, state.areas, next);
    };
    for (const other of listAreas(area.incidentId).filter(({ id }) => id !== area.id)) {
      const pointIds = decodePointRuns(other.pointRuns);
      const remainingIds = pointIds.filter(id => !addressPointIds?.includes(id));
      if (remainingIds.length < pointIds.length) saveVersion(other, remainingIds);
    }
    const saved = saveVersion(area, addressPointIds ?? decodePointRuns(area.pointRuns));
    updateRequestReaders();
    return saved;
  }

  return {
    saveAddressOutcomes({ user, params, body }) {
      const changes = listOutcomeChanges(params.id);
      const { results, changedOutcomes } = decideOutcomes(body.outcomes, {
        author: user,
        receivedAtMs: Date.now(),
        findStoredOutcome: id => changes.findLast(outcome => outcome.id === id),
        hasPoint,
      });
      for (const outcome of changedOutcomes) {
        state.outcomeLog.push({ ...outcome, incidentId: params.id });
      }
      return { results };
    },

    pullAddressOutcomes({ params, query: { since } }) {
      const changes = listOutcomeChanges(params.id);
      const [epoch, index] = since ? decodeCursor(cursorSchema, since, 'since') : [state.epoch, 0];
      const startIndex = epoch === state.epoch ? index : 0;
      const endIndex = Math.min(startIndex + changesPerPull, changes.length);
      const outcomes = changes
        .slice(startIndex, endIndex)
        .filter(outcome => outcome === changes.findLast(({ id }) => id === outcome.id));
      return {
        ...encodeOutcomes(outcomes),
        cursor: encodeCursor([state.epoch, endIndex]),
        hasMore: endIndex < changes.length,
        restartReason: epoch === state.epoch ? null : 'epoch',
      };
    },

    listAreas: ({ params }) => ({
      areas: listAreas(params.id).sort((left, right) => left.name.localeCompare(right.name)),
    }),

    createArea({ user, params, body: { id, ...content } }) {
      requireFound(state.incidents.get(params.id));
      const emptyArea = {
        id,
        incidentId: params.id,
        name: '',
        assigneeIds: [],
        assigneeNames: [],
        pointRuns: [],
        version: 0,
        isDeleted: false,
        updatedByName: '',
      };
      const area = state.areas.has(id)
        ? changeArea(user, getStoredArea(id), { version: 0 })
        : changeArea(user, emptyArea, { ...content, version: 0 });
      return { ...area, addressPointIds: decodePointRuns(area.pointRuns) };
    },

    updateArea: ({ user, params, body }) => changeArea(user, getStoredArea(params.id), body),

    deleteArea({ user, params, query }) {
      changeArea(user, getStoredArea(params.id), { ...query, isDeleted: true });
      return {};
    },

    createVisitRequest({ user, params, body }) {
      requireFound(state.incidents.get(params.id));
      if (!hasPoint(body.addressPointId)) {
        throw createFieldError('addressPointId', REMOVED_POINT_MESSAGE);
      }
      if (!state.visitRequests.has(body.id)) {
        state.visitRequests.set(body.id, {
          ...body,
          incidentId: params.id,
          requestedAt: new Date().toISOString(),
          requestedByName: user.displayName,
        });
        updateRequestReaders();
      }
      return state.visitRequests.get(body.id)!;
    },

    cancelVisitRequest({ params }) {
      const request = requireFound(state.visitRequests.get(params.id));
      saveEntity(state, state.visitRequests, { ...request, note: null, isDeleted: true });
      return {};
    },
  };
}
