import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlertCircleOutline, IoRefresh } from 'react-icons/io5';
import { getErrorMessage } from '../api/feedback';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <div role="alert">
      <EmptyState
        icon={IoAlertCircleOutline}
        tone="error"
        title="This didn't load"
        description={getErrorMessage(error)}
        action={
          <Button variant="default" leftSection={<IoRefresh />} onClick={() => onRetry()}>
            Retry
          </Button>
        }
      />
    </div>
  );
}
