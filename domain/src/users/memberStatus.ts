import { differenceInHours } from 'date-fns/differenceInHours';
import { sumNumbers } from '../arithmetic';
import { AUTHOR_ROLES, type Role } from '../enumValues';
import { formatCount } from '../presentation/format';
import type { DeviceReport, Member } from './userSchemas';

export type MemberStatus =
  | 'active'
  | 'invited'
  | 'invitation_queued'
  | 'invitation_failed'
  | 'invitation_expired'
  | 'deactivated';

export const MEMBER_STATUS_LABELS: Record<MemberStatus, string> = {
  active: 'Active',
  invited: 'Invited',
  invitation_queued: 'Sending',
  invitation_failed: 'Not delivered',
  invitation_expired: 'Invitation expired',
  deactivated: 'Deactivated',
};

export const MEMBER_STATUS_TONES = {
  active: 'accent',
  invited: 'info',
  invitation_queued: 'info',
  invitation_failed: 'error',
  invitation_expired: 'warning',
  deactivated: 'warning',
} as const satisfies Record<MemberStatus, string>;

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  assessor: 'Records damage in the field.',
  reviewer: 'Reads every record, and approves or returns it.',
  admin: 'Assesses, reads every record, and manages users, municipalities and incidents.',
};

const UNSENT_WORK_NOUNS = [
  ['unsentAssessmentCount', 'assessment'],
  ['unsentPhotoCount', 'photo'],
  ['unsentOutcomeCount', 'marked address', 'marked addresses'],
  ['draftCount', 'draft'],
] as const;

type UnsentWork = Pick<DeviceReport, (typeof UNSENT_WORK_NOUNS)[number][0]>;

export function getMemberStatus(
  { active, invitationExpiresAt, invitationFailure, isInvitationQueued }: Member,
  nowMs: number,
): MemberStatus {
  if (!active) return 'deactivated';
  if (invitationExpiresAt === null) return 'active';
  if (Date.parse(invitationExpiresAt) <= nowMs) return 'invitation_expired';
  if (invitationFailure) return 'invitation_failed';
  return isInvitationQueued ? 'invitation_queued' : 'invited';
}

/** "2 assessments, 5 photos, 1 draft", summed over `devices`; `null` when nothing is unsent. */
export function describeUnsentWork(devices: readonly UnsentWork[]): string | null {
  const parts = UNSENT_WORK_NOUNS.flatMap(([countName, noun, plural]) => {
    const count = sumNumbers(devices.map(device => device[countName]));
    return count > 0 ? formatCount(count, noun, plural) : [];
  });
  return parts.join(', ') || null;
}

export function describeDeactivation({ displayName, devices }: Member): string {
  const effect = `${displayName} loses access at once. Their submitted records stay.`;
  const unsentWork = describeUnsentWork(devices);
  return unsentWork
    ? `${effect} Their phone still has unsent work (${unsentWork}), which uploads only after you reactivate them.`
    : effect;
}

export const OVERDUE_SYNC_HOURS = 4;

/** Considers the most recently synced phone only, because the others may have been replaced. */
export function isSyncOverdue({ active, role, devices: [device] }: Member, nowMs: number): boolean {
  if (!active || !device || !AUTHOR_ROLES.includes(role)) return false;
  return differenceInHours(nowMs, device.lastSyncAt) >= OVERDUE_SYNC_HOURS;
}
