import { sumNumbers } from '../arithmetic';
import type { Role } from '../enumValues';
import { formatCount } from '../presentation/format';
import type { DeviceReport, Member } from './userRoutes';

export type MemberStatus = 'active' | 'invited' | 'invitation_expired' | 'deactivated';

export const MEMBER_STATUS_LABELS: Record<MemberStatus, string> = {
  active: 'Active',
  invited: 'Invited',
  invitation_expired: 'Invitation expired',
  deactivated: 'Deactivated',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  assessor: 'Records damage in the field.',
  reviewer: 'Reads every record, and approves or returns it.',
  admin: 'Assesses, reads every record, and manages users, municipalities and incidents.',
};

const UNSENT_WORK_NOUNS = [
  ['unsentAssessmentCount', 'assessment'],
  ['unsentPhotoCount', 'photo'],
  ['draftCount', 'draft'],
] as const;

type UnsentWork = Pick<DeviceReport, (typeof UNSENT_WORK_NOUNS)[number][0]>;

export function getMemberStatus(
  { active, invitationExpiresAt }: Pick<Member, 'active' | 'invitationExpiresAt'>,
  nowMs: number,
): MemberStatus {
  if (!active) return 'deactivated';
  if (invitationExpiresAt === null) return 'active';
  return Date.parse(invitationExpiresAt) > nowMs ? 'invited' : 'invitation_expired';
}

/** "2 assessments, 5 photos, 1 draft", summed over `devices`; `null` when nothing is unsent. */
export function describeUnsentWork(devices: readonly UnsentWork[]): string | null {
  const parts = UNSENT_WORK_NOUNS.flatMap(([countName, noun]) => {
    const count = sumNumbers(devices.map(device => device[countName]));
    return count > 0 ? formatCount(count, noun) : [];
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
