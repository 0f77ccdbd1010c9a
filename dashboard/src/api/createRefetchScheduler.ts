import type { QueryClient } from '@tanstack/react-query';

const MIN_REFETCH_INTERVAL_MS = 750;

/**
 * Returns a function that refetches the active queries. The first call takes effect at once; calls
 * during a refetch or the interval after it coalesce into one more. The interval is at least as
 * long as the refetch, so a slow server receives fewer requests.
 */
export function createRefetchScheduler(queryClient: QueryClient): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runRefetchLoop(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      // A request in flight may predate the change, so it needs another iteration.
      isRequested = queryClient.isFetching() > 0;
      const startTimeMs = Date.now();
      await queryClient.invalidateQueries({}, { cancelRefetch: false });
      const intervalMs = Math.max(MIN_REFETCH_INTERVAL_MS, Date.now() - startTimeMs);
      await new Promise(resolve => setTimeout(resolve, intervalMs));
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runRefetchLoop();
  };
}
