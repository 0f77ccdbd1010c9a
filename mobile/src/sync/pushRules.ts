import type { ApiErrorCode } from '@aftermark/api-client';
import {
  hasFieldChanges,
  isAuthorTransitionAllowed,
  isKnownRevision,
  LIMITS,
  normalizeFields,
  omitEmptyNewerFields,
  photoSchema,
  writeResultSchema,
  type Assessment,
  type AssessmentWrite,
  type ErrorDetail,
  type PhotoEntry,
  type User,
} from '@aftermark/domain';
import { z } from 'zod';
import type { LocalAssessment } from '../types/assessments';
import type { LocalPhoto } from '../types/photos';
import {
  acceptServerVersion,
  IGNORE,
  keepLocalVersion,
  type Reconciliation,
} from './reconciliation';
import { buildRecoveredCorrection, hasLostHistory } from './recoveredCorrection';
import {
  AWAITING_DELETE_REQUEST,
  changeStatus,
  hasUnacknowledgedMutation,
  listEventIds,
  queueAssessment,
  startRevision,
  toLocalAssessment,
} from './revisions';
import type { SyncContext } from './SyncContext';

export type QueuedWrite = AssessmentWrite & { id: string };

/** The part of a write's result that has no enum, and so is readable in every version. */
const receiptSchema = z.object({
  id: z.string(),
  isDeleted: z.boolean().optional(),
  assessment: z.object({ photos: z.array(photoSchema) }).optional(),
});

/** For a batch response in which some results are unreadable. */
export const partialResultsSchema = z.object({
  results: z.array(writeResultSchema.or(receiptSchema)),
});
export type PartialResult = z.output<typeof partialResultsSchema>['results'][number];

/**
 * A deletion is sent only after the record's writes are acknowledged. Otherwise the server could
 * still hold it as Submitted, or a delayed write could create it again.
 */
export function isReadyForDeleteRequest(assessment: LocalAssessment): boolean {
  return (
    assessment.isDeleted &&
    assessment.unsentEventIds.length === 0 &&
    !hasUnacknowledgedMutation(assessment)
  );
}

/** The server may accept the same request later: it failed, or the user's role must change first. */
export function isTransientError({ code }: { code: ApiErrorCode }): boolean {
  return !['validation_failed', 'version_conflict', 'not_found', 'payload_too_large'].includes(
    code,
  );
}

export function toPhotoEntry(photo: LocalPhoto): PhotoEntry {
  const { id, sha256, takenAt, widthPx, heightPx, caption, lat, lng } = photo;
  return { id, sha256, takenAt, widthPx, heightPx, caption, lat, lng };
}

export function toQueuedWrite(
  assessment: LocalAssessment & { mutationId: string },
  photos: LocalPhoto[],
): QueuedWrite {
  const write: QueuedWrite = Object.assign(normalizeFields(assessment), {
    id: assessment.id,
    mutationId: assessment.mutationId,
    previousMutationIds: assessment.previousMutationIds.slice(-LIMITS.idsPerList),
    version: assessment.version,
    status: assessment.status,
    visitedAt: assessment.visitedAt,
    supersedesId: assessment.supersedesId,
    baseSubmissionId: assessment.supersedesId ? (assessment.baseSubmissionId ?? null) : undefined,
    source: assessment.source,
    hasCurrentAnswers: true,
    createdAt: assessment.createdAt,
    updatedAt: assessment.updatedAt,
    photos: photos.map(toPhotoEntry),
    unavailablePhotoIds: photos.filter(photo => !photo.relativePath).map(photo => photo.id),
    statusEvents: assessment.statusEvents
      .filter(event => assessment.unsentEventIds.includes(event.id))
      .map(({ id, fromStatus, toStatus, at }) => ({ id, fromStatus, toStatus, at })),
  });
  if (!assessment.lacksNewerFields) return write;
  // Only the server can clear a stored `confirmedSameId` that a new address has outdated.
  return omitEmptyNewerFields({ ...write, hasCurrentAnswers: write.confirmedSameId !== null });
}

function serializePhotos(photos: readonly PhotoEntry[]): string {
  return JSON.stringify(photos.map(({ id, caption }) => [id, caption]));
}

function hasSameContent(write: QueuedWrite, remote: Assessment): boolean {
  return (
    !hasFieldChanges(write, remote) &&
    serializePhotos(write.photos) === serializePhotos(remote.photos)
  );
}

function getAcknowledgedState(
  { isDeleted, invalidInputs }: LocalAssessment,
  { status }: Pick<Assessment, 'status'>,
): Partial<LocalAssessment> {
  if (status !== 'draft') return { syncState: 'synced' };
  if (isDeleted) return AWAITING_DELETE_REQUEST;
  return { invalidInputs, syncState: Object.keys(invalidInputs).length > 0 ? 'local' : 'synced' };
}

function acknowledgeRevision(
  local: LocalAssessment,
  remote: Assessment,
  user: User,
): Reconciliation {
  return acceptServerVersion(remote, user, getAcknowledgedState(local, remote));
}

/** `version` and `mutationId` stay, so a later write cannot overwrite the unreadable values. */
function acknowledgeReceipt(local: LocalAssessment, { assessment }: PartialResult): Reconciliation {
  if (!assessment) return IGNORE;
  const state = getAcknowledgedState(local, local);
  return keepLocalVersion({ ...local, unsentEventIds: [], ...state }, assessment.photos);
}

/**
 * The record changed during its own upload. `version` stays, because `remote` may include someone
 * else's later change; the next write names the acknowledged one in `previousMutationIds`.
 */
function acknowledgeEarlierRevision(local: LocalAssessment, remote: Assessment): Reconciliation {
  const storedEventIds = new Set(remote.statusEvents.map(event => event.id));
  const hasOnlyDraftEdits =
    local.status === 'draft' &&
    !local.isDeleted &&
    local.unsentEventIds.every(id => storedEventIds.has(id));
  return hasOnlyDraftEdits
    ? keepLocalVersion({ ...local, syncState: 'local' }, remote.photos)
    : IGNORE;
}

/** Makes the record editable: a refused submission gets its earlier status and loses its event. */
function storeRefusal(
  local: LocalAssessment,
  error: ErrorDetail,
  latestRevision?: Assessment,
): LocalAssessment {
  const refused: LocalAssessment = {
    ...startRevision(local),
    isOriginalMissing: undefined,
    syncState: 'local',
    refusal: { message: error.message, fieldErrors: error.fieldErrors ?? {}, latestRevision },
  };
  const submission = local.statusEvents.at(-1);
  if (submission?.toStatus !== 'submitted') return refused;
  return {
    ...refused,
    status: submission.fromStatus === 'returned' ? 'returned' : 'draft',
    refusedSubmission: submission,
    statusEvents: local.statusEvents.slice(0, -1),
    unsentEventIds: local.unsentEventIds.filter(id => id !== submission.id),
  };
}

/** The original is unknown, or it is withdrawn although the server once accepted this correction. */
function isOriginalMissing({ version }: LocalAssessment, error: ErrorDetail): boolean {
  return (
    error.fieldErrors?.supersedesId !== undefined && (error.code === 'not_found' || version > 0)
  );
}

function reconcileConflict(
  local: LocalAssessment,
  write: QueuedWrite,
  remote: Assessment,
  user: User,
): Reconciliation {
  const correction = buildRecoveredCorrection(local, remote, user);
  if ((correction || write.status === remote.status) && hasSameContent(write, remote))
    return acknowledgeRevision(local, remote, user);
  if (correction) {
    const assessment = toLocalAssessment(remote, user);
    return { action: 'replace', assessment, serverPhotos: remote.photos, correction };
  }
  // An outdated phone has resent an earlier revision. A higher version marks this one as lost too.
  const canReplace = remote.status === 'draft' || isAuthorTransitionAllowed(remote, local.status);
  if (canReplace && local.version <= remote.version && hasLostHistory(local, remote))
    return keepLocalVersion(queueAssessment({ ...local, version: remote.version + 1 }));
  return storeConflict(local, remote);
}

function storeConflict(local: LocalAssessment, serverAssessment: Assessment): Reconciliation {
  const deletion = local.isDeleted && { isDeleted: false, isDeletionRefused: true };
  return keepLocalVersion(
    { ...local, ...deletion, syncState: 'conflict', serverAssessment },
    serverAssessment.photos,
  );
}

/**
 * `remote` is not a draft, so the server refused to delete it. Another phone's submission is shown
 * again. A known revision means that a restore lost the withdrawal, which is repeated.
 */
export function reconcileRefusedDeletion(
  context: SyncContext,
  local: LocalAssessment,
  remote: Assessment,
): Reconciliation {
  const { user } = context.getSession();
  if (!isKnownRevision(remote, listEventIds(local))) return acceptServerVersion(remote, user);
  // The local history stays, so that the deletion covers each revision that the restore lost.
  const { statusEvents } = local;
  const restored = { ...toLocalAssessment(remote, user), statusEvents, isDeleted: true };
  const withdrawn = changeStatus(context, restored, 'draft');
  return isAuthorTransitionAllowed(remote, 'draft')
    ? keepLocalVersion(queueAssessment(withdrawn), remote.photos)
    : storeConflict(withdrawn, remote);
}

/** `local` is the record as stored when `result`, the response to `write`, arrives. */
export function reconcileWriteResult(
  local: LocalAssessment,
  write: QueuedWrite,
  result: PartialResult,
  user: User,
): Reconciliation {
  const isCurrentRevision = local.mutationId === write.mutationId;
  if (result.isDeleted) return isCurrentRevision ? { action: 'delete', id: local.id } : IGNORE;
  if (!('statusCode' in result))
    return isCurrentRevision ? acknowledgeReceipt(local, result) : IGNORE;

  const { assessment, currentAssessment, error } = result;
  if (!isCurrentRevision)
    return assessment ? acknowledgeEarlierRevision(local, assessment) : IGNORE;
  if (assessment) return acknowledgeRevision(local, assessment, user);

  if (currentAssessment) return reconcileConflict(local, write, currentAssessment, user);

  if (!error || isTransientError(error)) return IGNORE;
  if (local.isDeleted) return keepLocalVersion({ ...local, ...AWAITING_DELETE_REQUEST });
  if (local.status === 'submitted' && isOriginalMissing(local, error))
    return local.isOriginalMissing
      ? IGNORE
      : keepLocalVersion({ ...local, isOriginalMissing: true });
  return keepLocalVersion(storeRefusal(local, error, result.latestRevision));
}
