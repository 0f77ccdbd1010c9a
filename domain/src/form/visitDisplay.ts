import type { Assessment } from '../assessments/assessmentSchemas';
import { describeRecordSource, RECORD_SOURCE_LABELS } from '../assessments/recordSource';
import { getDistanceM, getPinPosition } from '../geography/position';
import { countPhotos, formatPhotoDelivery } from '../photos/photoDelivery';
import { listRecordPhotos } from '../photos/recordPhotos';
import {
  formatAddress,
  formatDate,
  formatDateTime,
  formatDistance,
  joinDetails,
} from '../presentation/format';
import { DESIGNATION_LABELS, EXCLUSION_REASON_LABELS } from '../presentation/labels';
import { listCurrentVisits } from './corrections';

export type NumberedVisit<Visit = Assessment> = Visit & { visitNumber: number };

function getVisitTime({ visitedAt, createdAt }: Assessment): string {
  return visitedAt ?? createdAt;
}

export function formatVisitTime(visit: Assessment): string {
  return (visit.source ? formatDate : formatDateTime)(getVisitTime(visit));
}

type VisitOrigin = Pick<Assessment, 'assessorName' | 'source' | 'supersedesId'>;

/** Who saw the property, else the record's creator. */
export function getObserverName({ source, assessorName }: VisitOrigin): string {
  return source?.observerName ?? assessorName;
}

/** "Assessed by Ann Lee", or "From a paper sheet · Seen by Sam Ortiz · Entered by Kim Adler". */
export function describeOrigin({ source, supersedesId, assessorName }: VisitOrigin): string {
  const creationVerb = source ? 'Entered' : 'Assessed';
  return joinDetails([
    source && describeRecordSource(source),
    source?.observerName && `Seen by ${source.observerName}`,
    `${supersedesId ? 'Corrected' : creationVerb} by ${assessorName}`,
  ]);
}

/** Sorts `visits` oldest first and numbers them. A correction follows its original. */
export function numberVisits<Visit extends Assessment>(
  visits: readonly Visit[],
  firstNumber = 1,
): NumberedVisit<Visit>[] {
  return [...visits]
    .sort(
      (left, right) =>
        Date.parse(getVisitTime(left)) - Date.parse(getVisitTime(right)) ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
        left.id.localeCompare(right.id),
    )
    .map((visit, index) => ({ ...visit, visitNumber: firstNumber + index }));
}

/** "Visit 2" or "Visits 2, 3", in the order of `visits`; `null` when `visitIds` names none of them. */
export function formatVisitNumbers(
  visits: readonly NumberedVisit[],
  visitIds: readonly string[],
): string | null {
  const numbers = visits.filter(({ id }) => visitIds.includes(id)).map(visit => visit.visitNumber);
  if (numbers.length === 0) return null;
  return `${numbers.length === 1 ? 'Visit' : 'Visits'} ${numbers.join(', ')}`;
}

/** Returns `null` when either pin is missing or an unmoved default. */
export function getVisitDistanceM(left: Assessment, right: Assessment): number | null {
  const leftPosition = getPinPosition(left);
  const rightPosition = getPinPosition(right);
  return leftPosition && rightPosition && getDistanceM(leftPosition, rightPosition);
}

/** "Jan 7, 2027, 2:15 PM · “25 2nd Street” · 20 ft from the primary · 2 photos". */
export function describeVisit(visit: Assessment, primary: Assessment): string {
  const address = formatAddress(visit);
  const distanceM = getVisitDistanceM(visit, primary) ?? 0;
  return joinDetails([
    formatVisitTime(visit),
    visit.source && RECORD_SOURCE_LABELS[visit.source.kind],
    visit.supersedesId && 'Correction',
    address !== formatAddress(primary) && `“${address}”`,
    distanceM >= 1 && `${formatDistance(distanceM)} from the primary`,
    formatPhotoDelivery(countPhotos(listRecordPhotos(visit))),
  ]);
}

/** The visit's designation, or "No damage" when it was excluded for that reason. */
export function describeFinding({ designation, exclusionReason }: Assessment): string {
  return exclusionReason === 'no_damage'
    ? EXCLUSION_REASON_LABELS.no_damage
    : DESIGNATION_LABELS[designation!];
}

/**
 * "Visit 1 says Minor. Visits 2, 3 say Major.", without the finding of `primary`. Returns `null`
 * when the visits agree. Only current visits take part.
 */
export function describeDisagreement(
  visits: readonly NumberedVisit[],
  primary?: Assessment,
): string | null {
  const currentVisits = listCurrentVisits(visits);
  const findings = new Set(currentVisits.map(describeFinding));
  if (findings.size < 2) return null;
  if (primary) findings.delete(describeFinding(primary));
  return [...findings]
    .map(finding => {
      const ids = currentVisits
        .filter(visit => describeFinding(visit) === finding)
        .map(({ id }) => id);
      return `${formatVisitNumbers(visits, ids)} ${ids.length === 1 ? 'says' : 'say'} ${finding}.`;
    })
    .join(' ');
}
