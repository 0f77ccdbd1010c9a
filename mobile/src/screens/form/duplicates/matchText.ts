import {
  DESIGNATION_LABELS,
  formatAddress,
  formatDate,
  formatDistance,
  formatTime,
  insertNoBreakSpaces,
  type Designation,
  type DuplicateReason,
} from '@aftermark/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { DuplicateMatch, ExistingAssessment } from '../../../types/addresses';

const SUBJECTS: Partial<Record<DuplicateReason, string>> = {
  same_address: 'this address',
  other_unit: 'another unit here',
  other_structure: 'another structure here',
  distant_address: 'the same address in another municipality',
  same_photo: 'a property with one of these photos',
};

/** "Dana Reyes submitted `subject` today at 10:42 AM" */
function describeVisit(record: ExistingAssessment, subject: string, nowMs: number): string {
  const assessor = record.isOwn ? 'You' : record.assessorName;
  const verb = record.status === 'draft' ? 'saved a draft for' : 'submitted';
  const day = isSameDay(record.assessedAt, nowMs) ? 'today' : `on ${formatDate(record.assessedAt)}`;
  const time = insertNoBreakSpaces(formatTime(record.assessedAt));
  return `${assessor} ${verb} ${subject} ${day} at ${time}`;
}

/** "Dana Reyes submitted this address today at 10:42 AM, 16 ft from your pin." */
export function describeMatch(
  { record, reason, distanceM }: DuplicateMatch,
  nowMs: number,
): string {
  const subject = SUBJECTS[reason] ?? formatAddress(record);
  if (distanceM === null || distanceM < 1) return `${describeVisit(record, subject, nowMs)}.`;
  const distance = insertNoBreakSpaces(formatDistance(distanceM));
  return reason === 'neighbor'
    ? `${describeVisit(record, `a neighbor ${distance} away`, nowMs)}.`
    : `${describeVisit(record, subject, nowMs)}, ${distance} from your pin.`;
}

export function describeConfirmedVisit(record: ExistingAssessment, nowMs: number): string {
  return `${describeVisit(record, formatAddress(record), nowMs)}. Your visit is added to it, and the property counts once.`;
}

export function describeSamePropertyResult(
  designation: Designation | null,
  matches: readonly DuplicateMatch[],
): string {
  return designation && matches.every(({ record }) => record.designation === designation)
    ? `Your visit is added to it. It counts once, as ${DESIGNATION_LABELS[designation]}, and keeps what each visit found.`
    : 'Your visit is added to it. It counts once, and a reviewer chooses between the designations.';
}
