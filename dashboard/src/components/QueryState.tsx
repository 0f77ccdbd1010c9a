import { Button, Skeleton } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { use, type ReactNode } from 'react';
import { IoAlertCircleOutline, IoRefresh } from 'react-icons/io5';
import { getErrorMessage, hasErrorCode } from '../api/feedback';
import { ConnectionContext } from '../api/useLiveUpdates';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeight?: number;
  children: (data: Data) => ReactNode;
}

export function RetryButton({ onRetry }: { onRetry: () => unknown }): ReactNode {
  return (
    <Button size="compact-sm" variant="default" onClick={() => onRetry()}>
      Retry
    </Button>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  return (
    <div role="alert">
      <EmptyState
        icon={IoAlertCircleOutline}
        tone="error"
        title="This didn’t load"
        description={getErrorMessage(error)}
        action={
          !hasErrorCode(error, 'update_required') && (
            <Button variant="default" leftSection={<IoRefresh />} onClick={() => onRetry()}>
              Retry
            </Button>
          )
        }
      />
    </div>
  );
}

/** Renders a skeleton, an error with Retry, or the data. Data stays visible when a refetch fails. */
export function QueryState<Data>({
  query,
  skeletonHeight = 320,
  children,
}: QueryStateProps<Data>): ReactNode {
  const isOffline = use(ConnectionContext) === 'offline';
  if (query.data === undefined) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton height={skeletonHeight} role="progressbar" aria-label="Loading" />
    );
  }
  return (
    <>
      {query.isError && !isOffline && (
        <Notice tone="warning" action={<RetryButton onRetry={query.refetch} />}>
          The latest changes didn’t load, so this may be out of date.
        </Notice>
      )}
      {children(query.data)}
    </>
  );
}
