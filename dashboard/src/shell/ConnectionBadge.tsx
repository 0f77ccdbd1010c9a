import { Badge, type BoxProps } from '@mantine/core';
import { use, type ReactNode } from 'react';
import { IoCloudOfflineOutline, IoRadioOutline } from 'react-icons/io5';
import { ConnectionContext, type LiveUpdateState } from '../api/useLiveUpdates';

const CONNECTION_LABELS: Record<LiveUpdateState, string> = {
  connecting: 'Connecting',
  live: 'Live',
  offline: 'Offline',
};

export function ConnectionBadge(boxProps: BoxProps): ReactNode {
  const state = use(ConnectionContext);
  const Icon = state === 'offline' ? IoCloudOfflineOutline : IoRadioOutline;
  return (
    <Badge
      role="status"
      aria-label="Connection"
      color={state === 'live' ? 'success' : 'mutedText'}
      leftSection={<Icon size={14} />}
      {...boxProps}
    >
      {CONNECTION_LABELS[state]}
    </Badge>
  );
}
