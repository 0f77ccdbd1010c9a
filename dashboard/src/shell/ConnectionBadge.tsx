import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline, IoRadioOutline } from 'react-icons/io5';
import type { ConnectionState } from '../api/useLiveUpdates';

const CONNECTION_LABELS: Record<ConnectionState, string> = {
  connecting: 'Connecting',
  live: 'Live',
  offline: 'Offline',
};

export function ConnectionBadge({ state }: { state: ConnectionState }): ReactNode {
  const Icon = state === 'offline' ? IoCloudOfflineOutline : IoRadioOutline;
  return (
    <Badge
      role="status"
      aria-label="Connection"
      color={state === 'live' ? 'success' : 'mutedText'}
      leftSection={<Icon size={14} />}
    >
      {CONNECTION_LABELS[state]}
    </Badge>
  );
}
