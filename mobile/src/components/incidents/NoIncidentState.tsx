import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useManualSync } from '../../hooks/useManualSync';
import { useSession } from '../../store/hooks';
import { EmptyState } from '../ui';

export function NoIncidentState(): ReactNode {
  const navigation = useNavigation();
  const { isSyncing, startSync } = useManualSync();
  const isAdmin = useSession().user.role === 'admin';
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
