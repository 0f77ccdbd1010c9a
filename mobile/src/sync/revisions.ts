import {
  createStatusEvent,
  isOwnRecord,
  type Assessment,
  type AssessmentFields,
  type AssessmentStatus,
  type User,
} from '@aftermark/domain';
import { getTimestamp } from '../services/Clock';
import type { LocalAssessment, LocalMetadata } from '../types/assessments';
import type { SyncContext } from './SyncContext';

const SYNCED_METADATA: Omit<LocalMetadata, 'isOwn'> = {
  syncState: 'synced',
  mutationId: null,
  previousMutationIds: [],
  unsentEventIds: [],
  isDeleted: false,
  invalidInputs: {},
  refusal: null,
  serverAssessment: null,
};

export const AWAITING_DELETE_REQUEST: Partial<LocalAssessment> = {
  status: 'draft',
  isDeleted: true,
  syncState: 'pending',
  mutationId: null,
  previousMutationIds: [],
  unsentEventIds: [],
};

export function toLocalAssessment(
  { photos, ...assessment }: Assessment,
  user: User,
): LocalAssessment {
  return Object.assign(assessment, SYNCED_METADATA, { isOwn: isOwnRecord(assessment, user) });
}

export function createLocalDraft(
  id: string,
  fields: AssessmentFields,
  user: User,
  timestamp: string,
): LocalAssessment {
  return {
    ...fields,
    ...SYNCED_METADATA,
    syncState: 'local',
    isOwn: true,
    id,
    orgId: user.orgId,
    assessorId: user.id,
    assessorName: user.displayName,
    status: 'draft',
    statusEvents: [],
    version: 0,
    reviewComment: null,
    reviewerId: null,
    duplicateOfId: null,
    duplicateLevel: null,
    duplicateReason: null,
    duplicateResolution: null,
    exclusionReason: null,
    exclusionEvents: [],
    attachments: [],
    isCounted: false,
    propertyId: null,
    visitCount: 0,
    needsDecision: false,
    supersededById: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    visitedAt: null,
    supersedesId: null,
    submittedAt: null,
    receivedAt: null,
  };
}

/** Whether a revision was sent without an acknowledgement, so that the server may hold it. */
export function hasUnacknowledgedMutation(assessment: LocalAssessment): boolean {
  return assessment.mutationId !== null || assessment.previousMutationIds.length > 0;
}

export function wasEverSent(assessment: LocalAssessment): boolean {
  return assessment.version > 0 || hasUnacknowledgedMutation(assessment);
}

/** Retires `mutationId`, so that one mutation id never stands for two contents. */
export function startRevision(assessment: LocalAssessment): LocalAssessment {
  const { mutationId, previousMutationIds, syncState } = assessment;
  return {
    ...assessment,
    syncState: syncState === 'synced' ? 'local' : syncState,
    mutationId: null,
    previousMutationIds: mutationId ? [...previousMutationIds, mutationId] : previousMutationIds,
  };
}

export function reviseAssessment(
  assessment: LocalAssessment,
  changes: Partial<LocalAssessment>,
  timestamp: string,
): LocalAssessment {
  const { refusedSubmission, isOriginalMissing, ...revision } = startRevision(assessment);
  return { ...revision, ...changes, updatedAt: timestamp };
}

/** Puts the record in the push queue, unless it waits for the resolution of a conflict. */
export function queueAssessment(assessment: LocalAssessment): LocalAssessment {
  const syncState = assessment.serverAssessment ? 'conflict' : 'pending';
  return { ...startRevision(assessment), syncState, refusal: null };
}

/** Appends an unsent status event. */
export function changeStatus(
  { services, getSession }: SyncContext,
  assessment: LocalAssessment,
  toStatus: AssessmentStatus,
): LocalAssessment {
  const at = getTimestamp(services.clock);
  const transition = { id: services.ids.createUuid(), fromStatus: assessment.status, toStatus, at };
  const event = createStatusEvent(assessment.id, transition, getSession().user);
  const changes = {
    status: toStatus,
    statusEvents: [...assessment.statusEvents, event],
    unsentEventIds: [...assessment.unsentEventIds, event.id],
    visitedAt: assessment.visitedAt ?? (toStatus === 'submitted' ? at : null),
    submittedAt: toStatus === 'submitted' ? at : assessment.submittedAt,
  };
  return reviseAssessment(assessment, changes, at);
}

export function listEventIds({ statusEvents }: Pick<Assessment, 'statusEvents'>): string[] {
  return statusEvents.map(event => event.id);
}
