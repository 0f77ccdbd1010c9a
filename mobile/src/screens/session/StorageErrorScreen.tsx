import type { ReactNode } from 'react';
import { AppText, Button, EmptyState, Notice, Screen } from '../../components/ui';
import { useRetryStorageMutation } from '../../store/sessionEndpoints';

export function StorageErrorScreen(): ReactNode {
  const [retryStorage, { isLoading, isUninitialized }] = useRetryStorageMutation();
  // A successful retry unmounts this screen.
  const hasRetryFailed = !isUninitialized && !isLoading;
  return (
    <Screen
      offlineMessage={null}
      footer={
        <>
          {hasRetryFailed && (
            <AppText role="alert" variant="captionStrong" color="error" isCentered>
              It still could not be opened.
            </AppText>
          )}
          <Button
            label="Retry"
            icon="refresh"
            isLoading={isLoading}
            onPress={() => retryStorage()}
          />
        </>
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
