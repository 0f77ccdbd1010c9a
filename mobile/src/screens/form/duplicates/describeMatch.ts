import {
  formatAddress,
  formatDate,
  formatDistance,
  formatTime,
  type DuplicateReason,
} from '@aftermark/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { DuplicateMatch } from '../../../types/addresses';
import { insertNoBreakSpaces } from '../../../utils/insertNoBreakSpaces';

const SUBJECTS: Partial<Record<DuplicateReason, string>> = {
  same_address: 'this address',
  other_unit: 'another unit here',
  other_structure: 'another structure here',
  distant_address: 'the same address in another municipality',
  same_photo: 'a property with one of these photos',
};

/** "Dana Reyes submitted this address today at 10:42 AM, 5 m from your pin." */
export function describeMatch(
  { record, reason, distanceM }: DuplicateMatch,
  nowMs: number,
): string {
  const assessor = record.isOwn ? 'You' : record.assessorName;
  const verb = record.status === 'draft' ? 'saved a draft for' : 'submitted';
  const day = isSameDay(record.assessedAt, nowMs) ? 'today' : `on ${formatDate(record.assessedAt)}`;
  const time = `${day} at ${insertNoBreakSpaces(formatTime(record.assessedAt))}`;
  const subject = SUBJECTS[reason] ?? formatAddress(record);
  if (distanceM === null || distanceM < 1) return `${assessor} ${verb} ${subject} ${time}.`;
  const distance = insertNoBreakSpaces(formatDistance(distanceM));
  return reason === 'neighbor'
    ? `${assessor} ${verb} a neighbor ${distance} away ${time}.`
    : `${assessor} ${verb} ${subject} ${time}, ${distance} from your pin.`;
}
