import {
  createKeyedRecord,
  isImportedRecord,
  REFERENCE_NAMES,
  toReviewSummary,
  toTeamAssessment,
  UNFINISHED_STATUSES,
  type Assessment,
  type StoredReference,
} from '@aftermark/domain';
import {
  readSyncPage,
  type Change,
  type ChangeRange,
  type PullSource,
  type RecordListName,
} from '../../server/src/sync/readSyncPage';
import type { FakeHandlers } from './fakeHandlers';
import type { FakeState } from './fakeState';

const CONVERTERS: Record<RecordListName, (assessment: Assessment) => object> = {
  assessments: assessment => assessment,
  teamAssessments: toTeamAssessment,
  reviewSummaries: toReviewSummary,
};

/** A change's sequence is its position in `changeLog`, counted from 1. */
function listChanges(state: FakeState, { after, filter }: ChangeRange): Change[] {
  const isSelected = ({
    id,
    incidentId,
    assessorId,
    status,
    sequence,
    isImported,
  }: Change): boolean => {
    if (!filter) return true;
    const isRecent = UNFINISHED_STATUSES.includes(status) || sequence > filter.historySequence;
    if (assessorId === filter.assessorId && !isImported) {
      if (filter.heldSequences.some(([first, last]) => first <= sequence && sequence <= last))
        return false;
      if (isRecent) return true;
    }
    return (
      filter.incidentId !== null && (incidentId === filter.incidentId || state.movedIds.has(id))
    );
  };
  return [...state.records.values()]
    .map(({ assessment, isDeleted }) => {
      const { id, incidentId, assessorId, status } = assessment;
      const isImported = isImportedRecord(assessment);
      const sequence = state.changeLog.lastIndexOf(id) + 1;
      return {
        id,
        incidentId,
        assessorId,
        status,
        isDeleted,
        isImported,
        sequence,
        arrivalOrder: 0,
      };
    })
    .filter(change => change.sequence > after.sequence && isSelected(change))
    .sort((left, right) => left.sequence - right.sequence);
}

/** Runs the server's own paging on the in-memory records. */
export function createPullHandlers(state: FakeState, pageSize: number): FakeHandlers {
  const source: PullSource = {
    pageSize,
    runBulkRead: read => read(),
    listChanges: async (range, limit) => listChanges(state, range).slice(0, limit),
    countChanges: async range => listChanges(state, range).length,
    async serializeRecords(listName, ids, lastSequence) {
      const serializeRecord = (id: string): string =>
        JSON.stringify(CONVERTERS[listName](state.records.get(id)!.assessment));
      const unchangedIds = ids.filter(id => !state.changeLog.includes(id, lastSequence));
      return new Map(unchangedIds.map(id => [id, serializeRecord(id)]));
    },
    listReferenceChanges: async afterSequence =>
      createKeyedRecord(REFERENCE_NAMES, name =>
        Array.from<StoredReference>(state[name].values()).filter(({ id }) =>
          state.changeLog.includes(id, afterSequence),
        ),
      ),
    getGeodataVersion: async () => `${state.epoch}:${state.addressPoints.length}`,
  };
  return {
    async pullChanges({ user, query }) {
      const head = { epoch: state.epoch, lastSequence: state.changeLog.length };
      return JSON.parse((await readSyncPage(source, user, query, head)).body.bytes.toString());
    },
  };
}
