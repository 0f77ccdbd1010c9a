import {
  COVERAGE_STATUS_LABELS,
  formatAddress,
  formatAddressCount,
  formatDate,
  formatInteger,
  formatTime,
  insertNoBreakSpaces,
  proposeStructure,
  VISIT_REQUEST_LABELS,
} from '@aftermark/domain';
import type { StreetAddress } from '../../types/streets';

/** Who reads a text, and when. */
export interface Viewer {
  userId: string;
  nowMs: number;
}

/** "52 Canal St", or "3 addresses". */
export function describeAddresses(addresses: readonly StreetAddress[]): string {
  return addresses.length === 1
    ? formatAddress(addresses[0]!.point)
    : formatAddressCount(addresses.length);
}

/** The kind of structure that the county lists, such as "Mobile home". */
export function getSiteLabel({ point }: StreetAddress): string | null {
  const countyText = point.siteType?.toLowerCase().replace(/^./, letter => letter.toUpperCase());
  return proposeStructure(point)?.label ?? countyText ?? null;
}

export function getRequestLabel({ openRequests: [request] }: StreetAddress): string | null {
  return request ? VISIT_REQUEST_LABELS[request.reason] : null;
}

/** "You, 10:31 AM", with the date in place of the time on a later day. */
export function formatVisit(name: string, timestamp: string, { nowMs }: Viewer): string {
  const date = formatDate(timestamp);
  const isToday = date === formatDate(new Date(nowMs).toISOString());
  return `${name}, ${insertNoBreakSpaces(isToday ? formatTime(timestamp) : date)}`;
}

/** Who made the visit that decides the status, and when. */
export function describeLastVisit(address: StreetAddress, viewer: Viewer): string {
  const { records, latestOutcome } = address;
  if (records[0]) {
    const { isOwn, assessorName, assessedAt } = records[0];
    return formatVisit(isOwn ? 'You' : assessorName, assessedAt, viewer);
  }
  if (!latestOutcome) return COVERAGE_STATUS_LABELS.unvisited;
  const { userId, userName, recordedAt, note } = latestOutcome;
  const visit = formatVisit(userId === viewer.userId ? 'You' : userName, recordedAt, viewer);
  return note ? `${note} · ${visit}` : visit;
}

export function describeUnitProgress(addresses: readonly StreetAddress[]): string {
  // A list can have a point for the building itself, or several points without a unit.
  const noun = addresses.every(({ point }) => point.unit) ? 'units' : 'addresses';
  const visitedCount = addresses.filter(({ status }) => status !== 'unvisited').length;
  return `${formatInteger(visitedCount)} of ${formatInteger(addresses.length)} ${noun} visited`;
}
