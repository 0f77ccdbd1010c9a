// An approved record takes no write. When a restore has lost its reopening and the revision that
// followed, that revision is sent as a correction instead. The correction's id and mutation id are
// both the id of the lost submission's event, so each retry and each phone sends the same write.
import {
  isKnownRevision,
  isRevisionMissing,
  normalizeFields,
  type Assessment,
  type User,
} from '@aftermark/domain';
import type { LocalAssessment } from '../types/assessments';
import { createLocalDraft, listEventIds } from './revisions';

/** Whether `local` continues the history of `remote`, through events that the server once had. */
export function hasLostHistory(local: LocalAssessment, remote: Assessment): boolean {
  const localIds = listEventIds(local);
  const remainingIds = [...listEventIds(remote), ...local.unsentEventIds];
  return (
    isKnownRevision(remote, localIds) &&
    isRevisionMissing(local, remote) &&
    localIds.some(id => !remainingIds.includes(id))
  );
}

/** Returns `null` when the conflict of `local` with `remote` is for the user to resolve. */
export function buildRecoveredCorrection(
  local: LocalAssessment,
  remote: Assessment,
  user: User,
): LocalAssessment | null {
  if (remote.status !== 'approved' || local.status !== 'submitted') return null;
  if (!hasLostHistory(local, remote)) return null;
  const submission = local.statusEvents.at(-1)!;
  const { id, at } = submission;
  return {
    ...createLocalDraft(id, normalizeFields(local), user, at),
    incidentId: remote.incidentId,
    supersedesId: remote.id,
    visitedAt: remote.visitedAt,
    source: remote.source,
    status: 'submitted',
    submittedAt: at,
    statusEvents: [{ ...submission, assessmentId: id, fromStatus: 'draft' }],
    unsentEventIds: [id],
    syncState: 'pending',
    mutationId: id,
    // With a version above 0, the server also lists the photos whose files another phone has.
    version: local.version,
  };
}
