import {
  describeUnsentWork,
  formatDate,
  formatElapsedTime,
  getMemberStatus,
  MEMBER_STATUS_LABELS,
  MEMBER_STATUS_TONES,
  ROLE_LABELS,
  type Member,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Badge, Card, ListRow } from '../../components/ui';
import { useSession } from '../../store/hooks';
import { useAppTheme } from '../../theme';

interface MemberCardProps {
  member: Member;
  nowMs: number;
  onPress?: () => void;
}

function describeActivity(member: Member, nowMs: number): string {
  const {
    email,
    invitationExpiresAt,
    devices: [lastDevice],
  } = member;
  if (invitationExpiresAt !== null) {
    return getMemberStatus(member, nowMs) === 'invitation_expired'
      ? 'Resend the invitation for a new link'
      : (member.invitationFailure ?? `The link works until ${formatDate(invitationExpiresAt)}`);
  }
  const lastSync = lastDevice
    ? `Last synced ${formatElapsedTime(lastDevice.lastSyncAt, nowMs)}`
    : 'No phone has synced yet';
  return `${email}\n${lastSync}`;
}

export function MemberCard({ member, nowMs, onPress }: MemberCardProps): ReactNode {
  const { tones } = useAppTheme();
  const { user } = useSession();
  const status = getMemberStatus(member, nowMs);
  const tone = member.active ? MEMBER_STATUS_TONES[status] : 'neutral';
  const name = member.invitationExpiresAt === null ? member.displayName : member.email;
  const unsentWork = describeUnsentWork(member.devices);
  return (
    <Card stripeColor={tones[tone].solid} onPress={onPress}>
      <ListRow
        title={member.id === user.id ? `${name} (you)` : name}
        description={describeActivity(member, nowMs)}
        hasChevron={Boolean(onPress)}
      >
        <Badge label={ROLE_LABELS[member.role]} tone="accent" />
        {status !== 'active' && <Badge label={MEMBER_STATUS_LABELS[status]} tone={tone} />}
        {unsentWork !== null && (
          <Badge label={`Unsent: ${unsentWork}`} tone="warning" icon="cloud-upload-outline" />
        )}
      </ListRow>
    </Card>
  );
}
