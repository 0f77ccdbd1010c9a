import type { Assessment, StatusEvent } from '../assessments/assessmentSchemas';
import type { AssessmentStatus, ExclusionReason } from '../enumValues';
import { formatDateTime } from '../presentation/format';
import { EXCLUSION_REASON_LABELS } from '../presentation/labels';
import { getStatusEventLabel } from './statusEventMessages';

export interface HistoryEntry extends Pick<StatusEvent, 'id' | 'userName' | 'at' | 'comment'> {
  kind: AssessmentStatus | 'excluded' | 'included';
  label: string;
}

/** A record's status changes and exclusions, oldest first. */
export function listHistoryEntries({
  statusEvents,
  exclusionEvents,
}: Pick<Assessment, 'statusEvents' | 'exclusionEvents'>): HistoryEntry[] {
  const entries = statusEvents.map((event): HistoryEntry => ({
    ...event,
    kind: event.toStatus,
    label: getStatusEventLabel(event),
  }));
  // A phone's clock can be wrong, so status events keep their order and the first stays first.
  for (const { reason, ...event } of exclusionEvents) {
    const laterIndex = entries.findIndex(
      (entry, index) => index > 0 && Date.parse(entry.at) > Date.parse(event.at),
    );
    entries.splice(laterIndex === -1 ? entries.length : laterIndex, 0, {
      ...event,
      kind: reason ? 'excluded' : 'included',
      label: reason ? `Excluded: ${EXCLUSION_REASON_LABELS[reason]}` : 'Included again',
      comment: null,
    });
  }
  return entries;
}

/** "Excluded by Dana Reyes on Jul 12, 2026, 11:20 AM.", or `null` when that is not known. */
export function describeExcluder({
  exclusionEvents,
}: Pick<Assessment, 'exclusionEvents'>): string | null {
  const event = exclusionEvents.at(-1);
  return event?.reason ? `Excluded by ${event.userName} on ${formatDateTime(event.at)}.` : null;
}

/** What excluding `visit` for `reason` does to the totals. */
export function describeExclusionEffect(
  { id, propertyId, visitCount }: Pick<Assessment, 'id' | 'propertyId' | 'visitCount'>,
  reason: ExclusionReason,
): string {
  if (reason === 'no_damage' && id === propertyId) return 'The whole property leaves the totals.';
  return visitCount > 1
    ? 'Only this visit is left out. The property keeps its other visits.'
    : 'This record leaves the totals.';
}
