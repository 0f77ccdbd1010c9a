import { ApiError, NetworkError } from '@aftermark/api-client';
import type { RouteName } from '@aftermark/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const SESSION_ROUTE_NAME: RouteName = 'getSession';
const STALE_TIME_MS = 60_000;

export function refetchSession(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [SESSION_ROUTE_NAME] });
}

export function shouldRetry(failureCount: number, error: Error): boolean {
  return error instanceof NetworkError && failureCount < 1;
}

/** Every mutation refetches the active queries when it settles. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        // The session, role or license has changed. SessionGate shows which.
        const isAccessError = error instanceof ApiError && [401, 403].includes(error.statusCode);
        if (isAccessError && queryKey[0] !== SESSION_ROUTE_NAME) refetchSession(queryClient);
      },
    }),
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
    // networkMode 'always' reports a failure while offline; the default pauses without feedback.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
