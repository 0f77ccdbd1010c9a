import {
  STATUS_LABELS,
  STATUS_TONES,
  type AssessmentStatus,
  type SyncState,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../ui';

export const SYNC_STATE_BADGES: Record<SyncState, BadgeProps> = {
  local: { label: 'On this phone', tone: 'neutral', icon: 'phone-portrait-outline' },
  pending: { label: 'Waiting to sync', tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done-outline' },
  conflict: { label: 'Conflict', tone: 'error', icon: 'git-compare-outline' },
};

interface StatusBadgeProps {
  status: AssessmentStatus;
  /** Marks a status that the server has not received. */
  isPending?: boolean;
}

export function StatusBadge({ status, isPending }: StatusBadgeProps): ReactNode {
  const icon = isPending ? SYNC_STATE_BADGES.pending.icon : undefined;
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} icon={icon} />;
}

export function SyncStateBadge({ syncState }: { syncState: SyncState }): ReactNode {
  return <Badge {...SYNC_STATE_BADGES[syncState]} />;
}
