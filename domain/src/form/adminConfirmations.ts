import { DAY_MS } from '../durations';
import type { Role } from '../enumValues';
import { getDistanceM, type Bounds, type Position } from '../geography/position';
import type { Incident } from '../incidents/incidentSchemas';
import type { Municipality } from '../municipalities/municipalitySchemas';
import { formatCount, formatDate, formatDistance } from '../presentation/format';
import type { Member, User } from '../users/userSchemas';

/** An incident may be opened ahead of a forecast storm. */
const MAX_LEAD_DAYS = 14;
const MAX_AGE_YEARS = 10;
const MAX_NEIGHBOR_DISTANCE_M = 300_000;

/** The contiguous states, Alaska, its western islands, Hawaii, the Caribbean, the Marianas, Samoa. */
const US_REGIONS: Bounds[] = [
  { south: 24, north: 50, west: -125, east: -66 },
  { south: 51, north: 72, west: -180, east: -129 },
  { south: 51, north: 54, west: 172, east: 180 },
  { south: 18, north: 23, west: -161, east: -154 },
  { south: 17, north: 19, west: -68, east: -64 },
  { south: 13, north: 21, west: 144, east: 147 },
  { south: -15, north: -11, west: -172, east: -168 },
];

/** The question that precedes an admin's action. */
export interface ConfirmationText {
  title: string;
  message: string;
}

export function describeSignOut({ displayName }: Member): ConfirmationText {
  return {
    title: `Sign out ${displayName} everywhere?`,
    message:
      'Use this for a lost phone. They can sign in again, and unsent work stays on their phone.',
  };
}

export function describeInvitationRevocation({ email }: Member): ConfirmationText {
  return { title: 'Revoke this invitation?', message: `The link sent to ${email} stops working.` };
}

/** `unfinishedCounts` is the list of `GET /incidents/unfinished`, once it has loaded. */
export function describeIncidentClosure(
  { id, name }: Incident,
  unfinishedCounts: { incidentId: string; submittedCount: number; returnedCount: number }[] = [],
): ConfirmationText {
  const counts = unfinishedCounts.find(({ incidentId }) => incidentId === id);
  const sentences = [
    counts?.submittedCount &&
      `${formatCount(counts.submittedCount, 'assessment waits', 'assessments wait')} for review.`,
    counts?.returnedCount &&
      `${formatCount(counts.returnedCount, 'returned assessment waits', 'returned assessments wait')} for a fix.`,
    counts && 'That work can still be finished after closing.',
    'Assessors can no longer start assessments for this incident. Work already on their phones is still accepted, and you can reopen it.',
  ];
  return { title: `Close ${name}?`, message: sentences.filter(Boolean).join(' ') };
}

export function findRoleQuestion(member: User, role: Role, actor: User): ConfirmationText | null {
  if (member.id !== actor.id || role === actor.role) return null;
  return {
    title: 'Give up your own administrator role?',
    message:
      'You can then no longer manage the team or the setup, and only another administrator can give the role back.',
  };
}

export function findStartDateQuestion(
  { startDate }: Pick<Incident, 'startDate'>,
  stored: Incident | undefined,
  nowMs: number,
): ConfirmationText | null {
  const leadDays = (Date.parse(startDate) - nowMs) / DAY_MS;
  const isPlausible = leadDays <= MAX_LEAD_DAYS && leadDays >= -MAX_AGE_YEARS * 366;
  if (isPlausible || startDate === stored?.startDate) return null;
  const period = leadDays > 0 ? 'in the future' : `more than ${MAX_AGE_YEARS} years ago`;
  return {
    title: 'Is the start date right?',
    message: `${formatDate(startDate)} is ${period}. The date is printed on every report.`,
  };
}

function isInUnitedStates({ lat, lng }: Position): boolean {
  return US_REGIONS.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

/** `municipalities` includes the edited one, so a center that was accepted once is not questioned. */
export function findCenterQuestion(
  center: Position,
  municipalities: readonly Municipality[],
): ConfirmationText | null {
  const { lat, lng } = center;
  const title = 'Is the center right?';
  const distanceM = Math.min(...municipalities.map(other => getDistanceM(center, other)));
  if (distanceM <= MAX_NEIGHBOR_DISTANCE_M) return null;
  if (!isInUnitedStates(center)) {
    const hint = isInUnitedStates({ lat, lng: -lng })
      ? `Did you mean the longitude ${-lng}?`
      : 'Check the latitude and the longitude.';
    return { title, message: `${lat}, ${lng} is outside the United States. ${hint}` };
  }
  if (municipalities.length === 0) return null;
  return { title, message: `It is ${formatDistance(distanceM)} from your nearest municipality.` };
}
