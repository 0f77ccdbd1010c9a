import type { Assessment, AssessmentWrite } from '../assessments/assessmentSchemas';
import { normalizeFields } from '../assessments/normalizeFields';
import { hasFieldChanges, keepOmittedFields } from '../assessments/omittedFields';
import { isAuthorTransitionAllowed, isEditableStatus } from '../assessments/statusRules';
import { clearStaleAnswers } from '../duplicates/duplicateAnswers';
import type { AssessmentStatus } from '../enumValues';
import { REVIEWER_ONLY_MESSAGE } from '../form/statusEventMessages';
import { LIMITS } from '../limits';
import type { Photo } from '../photos/photoSchemas';
import { checkCorrection, checkCorrectionBase } from './checkCorrection';
import {
  ASSESSMENT_NOT_FOUND,
  createConflict,
  createRefusal,
  createStatusEvent,
  refuseField,
  type ChangeContext,
  type ChangeDecision,
  type Refusal,
  type StoredAssessment,
  type Transition,
} from './storedAssessment';
import { normalizeTimestamp, omitOthersPhotos, resolveVisit } from './visitRules';

export interface WriteRequest {
  id: string;
  write: AssessmentWrite;
}

/** What the ids in a write refer to. The sets hold only ids of the actor's organization. */
export interface WriteReferences {
  incidentIds: ReadonlySet<string>;
  municipalityIds: ReadonlySet<string>;
  assessmentIdsByPhotoId: ReadonlyMap<string, string>;
  /** Includes the record that `supersedesId` names, of any organization, and its visit's revisions. */
  recordsById: ReadonlyMap<string, StoredAssessment>;
}

const STORED_MUTATION_COUNT = 2 * LIMITS.idsPerList;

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

/** A photo that another phone deleted with the draft would otherwise stay listed as not received. */
function omitDeletedPhotos(write: AssessmentWrite, current?: Assessment): AssessmentWrite {
  const deletedIds = write.unavailablePhotoIds.filter(
    id => !current?.photos.some(photo => photo.id === id),
  );
  if (deletedIds.length === 0) return write;
  return { ...write, photos: write.photos.filter(({ id }) => !deletedIds.includes(id)) };
}

function mergePhotos(
  write: AssessmentWrite,
  current: Assessment | undefined,
  createdAt: string,
): Photo[] {
  return write.photos.map(entry => {
    const storedPhoto = current?.photos.find(
      photo => photo.id === entry.id && photo.sha256 === entry.sha256,
    );
    const remoteKey = storedPhoto?.remoteKey ?? null;
    // A client that ignores `isTimeUnknown` sends the stand-in time back.
    return entry.takenAt === null || storedPhoto?.isTimeUnknown
      ? { ...entry, takenAt: createdAt, isTimeUnknown: true, remoteKey }
      : { ...entry, takenAt: normalizeTimestamp(entry.takenAt), remoteKey };
  });
}

/** The properties that grouping derives keep their stored values; the duplicate check sets them. */
function applyWrite(
  { id, write }: WriteRequest,
  stored: StoredAssessment | undefined,
  original: Assessment | undefined,
  transitions: Transition[],
  { actor, now }: ChangeContext,
): StoredAssessment {
  const current = stored?.assessment;
  const events = transitions.map(transition =>
    createStatusEvent(id, { ...transition, at: normalizeTimestamp(transition.at) }, actor),
  );
  const submission = events.filter(event => event.toStatus === 'submitted').at(-1);
  const visit = resolveVisit(write, { current, original, transitions, now });
  const fields = normalizeFields(current ? keepOmittedFields(write, current) : write);
  const answers = current && !write.hasCurrentAnswers ? clearStaleAnswers(current, fields) : {};
  const createdAt =
    current?.createdAt ?? (write.createdAt ? normalizeTimestamp(write.createdAt) : now);
  // The spreads come last, because V8 defines each property that follows one far more slowly.
  const assessment: Assessment = {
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
    exclusionReason: visit.exclusionReason,
    exclusionEvents: current?.exclusionEvents ?? [],
    isCounted: current?.isCounted ?? false,
    propertyId: current?.propertyId ?? null,
    visitCount: current?.visitCount ?? 0,
    needsDecision: current?.needsDecision ?? false,
    supersededById: current?.supersededById ?? null,
    createdAt,
    updatedAt: write.updatedAt ? normalizeTimestamp(write.updatedAt) : now,
    visitedAt: visit.visitedAt,
    supersedesId: visit.supersedesId,
    source: visit.source,
    submittedAt: submission?.at ?? current?.submittedAt ?? null,
    receivedAt: submission || !current ? now : current.receivedAt,
    photos: mergePhotos(write, current, createdAt),
    attachments: current?.attachments ?? [],
    statusEvents: [...(current?.statusEvents ?? []), ...events],
    ...fields,
    ...answers,
  };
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
  // After a restore, a phone can resend the very submission that was later withdrawn and deleted.
  const isStoredSubmission =
    write.status === 'submitted' && write.statusEvents.length > 0 && transitions.length === 0;
  if (stored?.isDeleted && isStoredSubmission) return { outcome: 'unchanged', record: stored };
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
  // A property takes only the photos of a superseded record, so changed fields would go unseen.
  if (
    current?.supersededById &&
    !isRecovery &&
    toStatus !== 'draft' &&
    hasFieldChanges(write, current)
  )
    return createConflict('A correction has replaced this assessment.', current);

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

  const original = write.supersedesId ? references.recordsById.get(write.supersedesId) : undefined;
  // After a restore, another phone may still upload a file that the sender lacks.
  const isRestored = isRecovery && !stored?.isDeleted;
  const ownWrite = isRestored ? write : omitDeletedPhotos(write, current);
  const ownRequest = {
    id: request.id,
    write: omitOthersPhotos(ownWrite, current, original?.assessment),
  };
  const replacesOriginal =
    original && !isRestored && fromStatus === 'draft' && toStatus !== 'draft';
  return (
    checkReferences(ownRequest, references) ??
    checkCorrection(write, current, original, context.actor) ??
    (replacesOriginal
      ? checkCorrectionBase(
          write,
          { current, original: original.assessment },
          references.recordsById,
          context.actor,
        )
      : null) ?? {
      outcome: 'changed',
      record: applyWrite(ownRequest, stored, original?.assessment, transitions, context),
    }
  );
}
