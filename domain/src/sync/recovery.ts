import type { Assessment, StatusEvent } from '../assessments/assessmentSchemas';

type StatusHistory = Pick<Assessment, 'statusEvents'>;

/** The last submission or withdrawal. */
export function findNewestAuthorEvent({ statusEvents }: StatusHistory): StatusEvent | undefined {
  return statusEvents
    .filter(event => event.toStatus === 'submitted' || event.toStatus === 'draft')
    .at(-1);
}

/**
 * Whether a restored server lacks the phone's revision of a record. Versions cannot tell, because
 * the server reuses the lost ones, but every revision that a phone sends has its own status event.
 */
export function isRevisionMissing(local: StatusHistory, remote: StatusHistory | null): boolean {
  if (!remote) return true;
  const localEvent = findNewestAuthorEvent(local);
  return localEvent !== undefined && !remote.statusEvents.some(({ id }) => id === localEvent.id);
}
