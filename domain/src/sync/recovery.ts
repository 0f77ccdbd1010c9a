// A restored server reuses the versions that it lost, so they cannot order two copies of a record.
// Status events can: every revision that a phone sends has its own.
import type { Assessment, StatusEvent } from '../assessments/assessmentSchemas';

type StatusHistory = Pick<Assessment, 'statusEvents'>;

/** The last submission or withdrawal. */
export function findNewestAuthorEvent({ statusEvents }: StatusHistory): StatusEvent | undefined {
  return statusEvents
    .filter(event => event.toStatus === 'submitted' || event.toStatus === 'draft')
    .at(-1);
}

/** Whether a restored server lacks the phone's revision of a record. */
export function isRevisionMissing(local: StatusHistory, remote: StatusHistory | null): boolean {
  if (!remote) return true;
  const localEvent = findNewestAuthorEvent(local);
  return localEvent !== undefined && !remote.statusEvents.some(({ id }) => id === localEvent.id);
}

/** Whether the server's revision is in the history that has the events `eventIds`. */
export function isKnownRevision(remote: StatusHistory, eventIds: readonly string[]): boolean {
  const remoteEvent = findNewestAuthorEvent(remote);
  return remoteEvent !== undefined && eventIds.includes(remoteEvent.id);
}

/** A correction that carries a revision lost in a restore has the id of that revision's event. */
export function isRecoveredCorrection({
  id,
  statusEvents,
}: StatusHistory & { id: string }): boolean {
  return statusEvents[0]?.id === id;
}
