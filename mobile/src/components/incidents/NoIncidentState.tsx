import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useManualSync } from '../../hooks/useManualSync';
import { useSession, useSyncStatus } from '../../store/hooks';
import {
  getBlockingFailure,
  isVersionFailure,
  SYNC_FAILURE_MESSAGES,
} from '../../sync/syncSummary';
import { EmptyState, SkeletonCards } from '../ui';

const VERSION_STATES = {
  update_required: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Aftermark',
    message: 'Install the latest version to load your incidents and start working.',
  },
  server_outdated: {
    icon: 'arrow-up-circle-outline',
    title: 'Server update needed',
    message: 'Your incidents load once your administrator has updated the server.',
  },
} as const;

export function NoIncidentState(): ReactNode {
  const navigation = useNavigation();
  const { isSyncing, startSync } = useManualSync();
  const isAdmin = useSession().user.role === 'admin';
  const status = useSyncStatus();
  const failure = getBlockingFailure(status);
  // A failed pull does not tell whether an incident is open.
  if (failure && (status.lastSyncAt === null || isVersionFailure(failure))) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone={failure === 'offline' ? 'neutral' : 'warning'}
        title="Your incidents have not loaded"
        message={SYNC_FAILURE_MESSAGES[failure]}
        {...(isVersionFailure(failure) && VERSION_STATES[failure])}
        action={{ label: 'Try again', icon: 'refresh', isLoading: isSyncing, onPress: startSync }}
      />
    );
  }
  if (status.lastSyncAt === null) return <SkeletonCards />;
  return (
    <EmptyState
      icon="thunderstorm-outline"
      title="No open incident"
      message={
        isAdmin
          ? 'Open an incident so that your team can start assessing.'
          : 'Ask your administrator to open an incident.'
      }
      action={
        isAdmin
          ? {
              label: 'New incident',
              icon: 'add',
              onPress: () => navigation.navigate('IncidentForm'),
            }
          : { label: 'Check again', icon: 'refresh', isLoading: isSyncing, onPress: startSync }
      }
    />
  );
}
