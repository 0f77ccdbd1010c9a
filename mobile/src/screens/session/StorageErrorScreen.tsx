import type { ReactNode } from 'react';
import { Button, EmptyState, Notice, Screen } from '../../components/ui';
import { useRetryStorageMutation } from '../../store/sessionEndpoints';

export function StorageErrorScreen(): ReactNode {
  const [retryStorage, { isLoading }] = useRetryStorageMutation();
  return (
    <Screen
      offlineMessage={null}
      footer={
        <Button label="Retry" icon="refresh" isLoading={isLoading} onPress={() => retryStorage()} />
      }
    >
      <EmptyState
        icon="lock-closed-outline"
        tone="error"
        title="Your saved work could not be opened"
        message="Nothing was deleted. Check that the phone has free space, then try again. If that does not help, restart the phone."
      />
      <Notice
        tone="warning"
        title="Keep the app installed"
        message="Uninstalling Aftermark erases assessments that have not been sent."
      />
    </Screen>
  );
}
