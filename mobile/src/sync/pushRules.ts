import type { ApiErrorCode } from '@aftermark/api-client';
import {
  hasFieldChanges,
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
  storeConflict,
  type Reconciliation,
} from './reconciliation';
import { recoverFromConflict, recoverFromMissingOriginal } from './restoreRules';
import { AWAITING_DELETE_REQUEST, hasUnacknowledgedMutation, startRevision } from './revisions';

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

function reconcileConflict(
  local: LocalAssessment,
  write: QueuedWrite,
  remote: Assessment,
  user: User,
): Reconciliation {
  const hasSameContent =
    !hasFieldChanges(write, remote) &&
    serializePhotos(write.photos) === serializePhotos(remote.photos);
  if (hasSameContent && write.status === remote.status)
    return acknowledgeRevision(local, remote, user);
  return (
    recoverFromConflict(local, remote, { hasSameContent }, user) ?? storeConflict(local, remote)
  );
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
  return (
    recoverFromMissingOriginal(local, error) ??
    keepLocalVersion(storeRefusal(local, error, result.latestRevision))
  );
}
