import type { ErrorCode } from '../api/errors';
import { clampValue } from '../arithmetic';
import type { Assessment, AssessmentWrite } from '../assessments/assessmentSchemas';
import { normalizeFields } from '../assessments/normalizeFields';
import { isAuthorTransitionAllowed, isEditableStatus } from '../assessments/statusRules';
import type { AssessmentStatus } from '../enumValues';
import { REVIEWER_ONLY_MESSAGE } from '../form/statusEventWording';
import { LIMITS } from '../limits';
import type { Photo } from '../photos/photoSchemas';
import {
  ASSESSMENT_NOT_FOUND,
  createConflict,
  createRefusal,
  createStatusEvent,
  type ChangeContext,
  type ChangeDecision,
  type Refusal,
  type StoredAssessment,
  type Transition,
} from './storedAssessment';

export interface WriteRequest {
  id: string;
  write: AssessmentWrite;
}

/** What the ids in a write refer to. The sets hold only ids of the actor's organization. */
export interface WriteReferences {
  incidentIds: ReadonlySet<string>;
  municipalityIds: ReadonlySet<string>;
  assessmentIdsByPhotoId: ReadonlyMap<string, string>;
}

const STORED_MUTATION_COUNT = 2 * LIMITS.idsPerList;
const EARLIEST_TIME_MS = Date.UTC(1000, 0);
const LATEST_TIME_MS = Date.UTC(3000, 0) - 1;

/** Converts to UTC. The bounds keep a time whose offset crosses them valid for `timestampSchema`. */
function normalizeTimestamp(timestamp: string): string {
  const timeMs = clampValue(Date.parse(timestamp), EARLIEST_TIME_MS, LATEST_TIME_MS);
  return new Date(timeMs).toISOString();
}

function selectUnstoredEvents(write: AssessmentWrite, current?: Assessment): Transition[] {
  const knownIds = new Set(current?.statusEvents.map(event => event.id));
  return write.statusEvents.filter(({ id }) => !knownIds.has(id) && knownIds.add(id));
}

function isBasedOnStoredVersion(
  write: AssessmentWrite,
  [firstEvent]: Transition[],
  { assessment, versionMutationId }: StoredAssessment,
): boolean {
  // A restored server reuses version numbers, so an equal version can have another status.
  if (firstEvent && firstEvent.fromStatus !== assessment.status) return false;
  return (
    write.version === assessment.version ||
    write.previousMutationIds.some(id => id === versionMutationId)
  );
}

/** True after a restore from backup, or when another phone deleted the record. */
function isBaseVersionLost(
  write: AssessmentWrite,
  events: Transition[],
  stored: StoredAssessment | undefined,
): boolean {
  if (!stored) return write.version > 0;
  return stored.isDeleted || (write.version > stored.assessment.version && events.length > 0);
}

function findTransitionError(
  transitions: Transition[],
  targetStatus: AssessmentStatus,
  current: Assessment | undefined,
): string | null {
  let status = current?.status ?? 'draft';
  if (status === 'approved')
    return 'This assessment is approved. Ask an administrator to reopen it.';
  if (transitions.length === 0 && !isEditableStatus(status)) {
    return 'A submitted assessment cannot be edited. Withdraw it first.';
  }
  for (const { fromStatus, toStatus } of transitions) {
    const state = { status, reviewerId: current?.reviewerId ?? null };
    if (fromStatus !== status) return `This assessment is ${status}, not ${fromStatus}.`;
    if (!isAuthorTransitionAllowed(state, toStatus)) {
      return toStatus === 'draft'
        ? 'Only a submitted assessment that has never been reviewed can be withdrawn.'
        : REVIEWER_ONLY_MESSAGE;
    }
    status = toStatus;
  }
  if ((current?.statusEvents.length ?? 0) + transitions.length > LIMITS.statusEventsPerAssessment) {
    return 'This assessment has changed status too many times. Start a new one.';
  }
  return status === targetStatus
    ? null
    : `The status history ends in ${status}, not ${targetStatus}.`;
}

function refuseField(
  fieldPath: string,
  message: string,
  code: ErrorCode = 'validation_failed',
): Refusal {
  return createRefusal(code, message, { [fieldPath]: message });
}

function checkReferences({ id, write }: WriteRequest, references: WriteReferences): Refusal | null {
  if (!references.incidentIds.has(write.incidentId)) {
    return refuseField(
      'incidentId',
      'This incident is not on the server. Choose another.',
      'not_found',
    );
  }
  if (write.municipalityId !== null && !references.municipalityIds.has(write.municipalityId)) {
    return refuseField(
      'municipalityId',
      'This municipality is not on the server. Choose another.',
      'not_found',
    );
  }
  const photoIds = new Set(write.photos.map(photo => photo.id));
  if (photoIds.size < write.photos.length) return refuseField('photos', 'A photo is listed twice.');
  for (const photoId of photoIds) {
    if ((references.assessmentIdsByPhotoId.get(photoId) ?? id) !== id) {
      return refuseField('photos', 'One of these photos belongs to another assessment.');
    }
  }
  return null;
}

function mergePhotos(write: AssessmentWrite, current: Assessment | undefined): Photo[] {
  return write.photos.map(entry => {
    const storedPhoto = current?.photos.find(
      photo => photo.id === entry.id && photo.sha256 === entry.sha256,
    );
    const takenAt = normalizeTimestamp(entry.takenAt);
    return { ...entry, takenAt, remoteKey: storedPhoto?.remoteKey ?? null };
  });
}

/** The duplicate flag and `isCounted` keep their stored values; the duplicate check sets them. */
function applyWrite(
  { id, write }: WriteRequest,
  stored: StoredAssessment | undefined,
  transitions: Transition[],
  { actor, now }: ChangeContext,
): StoredAssessment {
  const current = stored?.assessment;
  const events = transitions.map(transition =>
    createStatusEvent(id, { ...transition, at: normalizeTimestamp(transition.at) }, actor),
  );
  const submission = events.filter(event => event.toStatus === 'submitted').at(-1);
  const assessment: Assessment = Object.assign(normalizeFields(write), {
    id,
    orgId: actor.orgId,
    assessorId: actor.id,
    assessorName: actor.displayName,
    status: events.at(-1)?.toStatus ?? current?.status ?? 'draft',
    version: Math.max(current?.version ?? 0, write.version) + 1,
    reviewComment: current?.reviewComment ?? null,
    reviewerId: current?.reviewerId ?? null,
    duplicateOfId: current?.duplicateOfId ?? null,
    duplicateLevel: current?.duplicateLevel ?? null,
    duplicateReason: current?.duplicateReason ?? null,
    duplicateResolution: current?.duplicateResolution ?? null,
    exclusionReason: current?.exclusionReason ?? null,
    isCounted: current?.isCounted ?? false,
    createdAt: current?.createdAt ?? (write.createdAt ? normalizeTimestamp(write.createdAt) : now),
    updatedAt: write.updatedAt ? normalizeTimestamp(write.updatedAt) : now,
    submittedAt: submission?.at ?? current?.submittedAt ?? null,
    receivedAt: submission || !current ? now : current.receivedAt,
    photos: mergePhotos(write, current),
    statusEvents: [...(current?.statusEvents ?? []), ...events],
  });
  // Superseded mutations are stored too, so that a delayed request for one is a replay.
  const mutationIds = new Set([
    ...(stored?.mutationIds ?? []),
    ...write.previousMutationIds,
    write.mutationId,
  ]);
  return {
    assessment,
    isDeleted: false,
    mutationIds: [...mutationIds].slice(-STORED_MUTATION_COUNT),
    versionMutationId: write.mutationId,
  };
}

/** Checks ownership, replay, version and transition, in that order, and applies the write. */
export function decideWrite(
  request: WriteRequest,
  stored: StoredAssessment | undefined,
  references: WriteReferences,
  context: ChangeContext,
): ChangeDecision {
  const { write } = request;
  const current = stored?.assessment;
  if (current && current.orgId !== context.actor.orgId) return ASSESSMENT_NOT_FOUND;
  if (current && current.assessorId !== context.actor.id) {
    return createRefusal('forbidden', 'Only the assessor who created an assessment can change it.');
  }
  if (stored?.mutationIds.includes(write.mutationId))
    return { outcome: 'unchanged', record: stored };

  let transitions = selectUnstoredEvents(write, current);
  const isRecovery = isBaseVersionLost(write, transitions, stored);
  const fromStatus = current?.status ?? 'draft';
  // The server cannot verify a review that it has lost, so the record is reviewed again.
  const toStatus = isRecovery && write.status !== 'draft' ? 'submitted' : write.status;
  if (stored) {
    const isCompatible = isRecovery
      ? fromStatus === 'draft' || isAuthorTransitionAllowed(stored.assessment, toStatus)
      : isBasedOnStoredVersion(write, transitions, stored);
    if (!isCompatible) {
      return createConflict('This assessment has changed since you edited it.', stored.assessment);
    }
  }

  if (isRecovery) {
    // The newest event stands for the lost ones, and keeps the stored history continuous.
    const candidates = transitions.filter(event => event.toStatus === toStatus);
    const isStillDraft = fromStatus === 'draft' && toStatus === 'draft';
    transitions = isStillDraft ? [] : candidates.slice(-1).map(event => ({ ...event, fromStatus }));
  }
  if (transitions.length === 0 && fromStatus !== toStatus) {
    transitions = [{ id: context.createId(), fromStatus, toStatus, at: context.now }];
  }
  const transitionError = findTransitionError(transitions, toStatus, current);
  if (transitionError) return refuseField('status', transitionError);

  return (
    checkReferences(request, references) ?? {
      outcome: 'changed',
      record: applyWrite(request, stored, transitions, context),
    }
  );
}
