import { formatCount, formatDateTime, formatDistance } from '../presentation/format';
import { DESIGNATION_LABELS } from '../presentation/labels';
import type { PropertyGroup } from '../properties';
import { DUPLICATE_REASON_DESCRIPTIONS } from './duplicateMessages';
import { getDraftPrimary, listOpenMatches, type GroupDraft } from './groupDraft';
import { getVisitDistanceM } from './visitDisplay';

export const DECISION_UNDONE_MESSAGE = 'Decision undone.';

/** "one property", "3 properties". */
export function formatPropertyCount(count: number): string {
  return count === 1 ? 'one property' : formatCount(count, 'property', 'properties');
}

/** "2 visits · 20 ft apart", or for more visits "3 visits · up to 40 ft apart". */
export function describeGroup({ visits }: GroupDraft): string {
  const distanceM = visits.reduce(
    (maximum, visit) =>
      Math.max(maximum, ...visits.map(other => getVisitDistanceM(visit, other) ?? 0)),
    0,
  );
  const count = formatCount(visits.length, 'visit');
  if (distanceM < 1) return count;
  return `${count} · ${visits.length > 2 ? 'up to ' : ''}${formatDistance(distanceM)} apart`;
}

/** Why the undecided visits of `draft` were matched; empty when all are decided. */
export function describeOpenMatches(draft: GroupDraft): string {
  const { visits, needsDecision } = draft.group;
  const ownReasons = visits
    .filter(visit => needsDecision && visits.some(({ id }) => id === visit.duplicateOfId))
    .flatMap(visit => visit.duplicateReason ?? []);
  const reasons = new Set([...ownReasons, ...listOpenMatches(draft).map(match => match.reason)]);
  return [...reasons].map(reason => DUPLICATE_REASON_DESCRIPTIONS[reason]).join(' ');
}

/** What the totals will hold: "Counts as one property: Major (visit 3)." */
export function describeDraft(draft: GroupDraft): string {
  const primaries = draft.partition
    .map(visitIds => getDraftPrimary(draft, visitIds[0]!))
    .sort((left, right) => left.visitNumber - right.visitNumber);
  const counted = primaries
    .filter(visit => !visit.exclusionReason)
    .map(visit => `${DESIGNATION_LABELS[visit.designation!]} (visit ${visit.visitNumber})`);
  const exclusions = primaries
    .filter(visit => visit.exclusionReason)
    .map(visit => `Visit ${visit.visitNumber} is excluded, so its property is not counted.`);
  const totals = `Counts as ${formatPropertyCount(counted.length)}: ${counted.join(', ')}.`;
  return (counted.length > 0 ? [totals, ...exclusions] : exclusions).join(' ');
}

export function describeDecisionResult(propertyCount: number): string {
  return `Saved as ${formatPropertyCount(propertyCount)}.`;
}

/** Returns `null` for a group without a decision. */
export function describeGroupDecider({ decision }: Pick<PropertyGroup, 'decision'>): string | null {
  return (
    decision && `Decided by ${decision.decidedByName} on ${formatDateTime(decision.decidedAt)}.`
  );
}
