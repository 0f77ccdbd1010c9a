import type { ReactNode } from 'react';
import { getErrorMessage, isAppError } from '../store/appError';
import { EmptyState, ErrorState, SkeletonCards } from './ui';

export interface QueryState {
  isLoading: boolean;
  error?: unknown;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryState;
  /** The empty state. */
  children?: ReactNode;
}

/** What a screen shows while it has nothing from `query`: a skeleton, the error, or `children`. */
export function QueryFallback({
  query: { isLoading, error, refetch },
  children,
}: QueryFallbackProps): ReactNode {
  if (isLoading) return <SkeletonCards />;
  if (isAppError(error) && error.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="This needs a connection"
        message={error.message}
        action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
      />
    );
  }
  return error ? <ErrorState message={getErrorMessage(error)} onRetry={refetch} /> : children;
}
