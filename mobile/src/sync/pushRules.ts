import {
  LIMITS,
  normalizeFields,
  type Assessment,
  type AssessmentWrite,
  type ErrorDetail,
  type PhotoEntry,
  type User,
  type WriteResult,
} from '@aftermark/domain';
import type { LocalAssessment } from '../types/assessments';
import {
  acceptServerVersion,
  IGNORE,
  keepLocalVersion,
  type Reconciliation,
} from './reconciliation';
import { hasUnacknowledgedMutation, startRevision } from './revisions';

export type QueuedWrite = AssessmentWrite & { id: string };

const AWAITING_DELETE_REQUEST: Partial<LocalAssessment> = {
  isDeleted: true,
  syncState: 'pending',
  mutationId: null,
  previousMutationIds: [],
  unsentEventIds: [],
};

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
export function isTransientError({ code }: Pick<ErrorDetail, 'code'>): boolean {
  return !['validation_failed', 'version_conflict', 'not_found', 'payload_too_large'].includes(
    code,
  );
}

export function toQueuedWrite(
  assessment: LocalAssessment & { mutationId: string },
  photos: PhotoEntry[],
): QueuedWrite {
  return Object.assign(normalizeFields(assessment), {
    id: assessment.id,
    mutationId: assessment.mutationId,
    previousMutationIds: assessment.previousMutationIds.slice(-LIMITS.idsPerList),
    version: assessment.version,
    status: assessment.status,
    createdAt: assessment.createdAt,
    updatedAt: assessment.updatedAt,
    photos,
    statusEvents: assessment.statusEvents
      .filter(event => assessment.unsentEventIds.includes(event.id))
      .map(({ id, fromStatus, toStatus, at }) => ({ id, fromStatus, toStatus, at })),
  });
}

function serializeContent(record: Assessment | QueuedWrite): string {
  const photos = record.photos.map(photo => [photo.id, photo.caption]);
  return JSON.stringify([record.status, normalizeFields(record), photos]);
}

function acknowledgeRevision(
  local: LocalAssessment,
  remote: Assessment,
  user: User,
): Reconciliation {
  if (remote.status !== 'draft') return acceptServerVersion(remote, user);
  if (local.isDeleted) return acceptServerVersion(remote, user, AWAITING_DELETE_REQUEST);
  const { invalidInputs } = local;
  const syncState = Object.keys(invalidInputs).length > 0 ? 'local' : 'synced';
  return acceptServerVersion(remote, user, { invalidInputs, syncState });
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
function storeRefusal(local: LocalAssessment, error: ErrorDetail): LocalAssessment {
  const refused: LocalAssessment = {
    ...startRevision(local),
    syncState: 'local',
    refusal: { message: error.message, fieldErrors: error.fieldErrors ?? {} },
  };
  const submission = local.statusEvents.at(-1);
  if (submission?.toStatus !== 'submitted') return refused;
  return {
    ...refused,
    status: submission.fromStatus === 'returned' ? 'returned' : 'draft',
    statusEvents: local.statusEvents.slice(0, -1),
    unsentEventIds: local.unsentEventIds.filter(id => id !== submission.id),
  };
}

/** `local` is the record as stored when `result`, the answer to `write`, arrives. */
export function reconcileWriteResult(
  local: LocalAssessment,
  write: QueuedWrite,
  { assessment, isDeleted, currentAssessment, error }: WriteResult,
  user: User,
): Reconciliation {
  if (local.mutationId !== write.mutationId) {
    return assessment && !isDeleted ? acknowledgeEarlierRevision(local, assessment) : IGNORE;
  }
  if (isDeleted) return { action: 'delete', id: local.id };
  if (assessment) return acknowledgeRevision(local, assessment, user);

  if (currentAssessment) {
    if (serializeContent(currentAssessment) === serializeContent(write)) {
      return acknowledgeRevision(local, currentAssessment, user);
    }
    return keepLocalVersion(
      { ...local, syncState: 'conflict', serverAssessment: currentAssessment, isDeleted: false },
      currentAssessment.photos,
    );
  }

  if (!error || isTransientError(error)) return IGNORE;
  return keepLocalVersion(
    local.isDeleted ? { ...local, ...AWAITING_DELETE_REQUEST } : storeRefusal(local, error),
  );
}
