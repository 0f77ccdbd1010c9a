import { useManualSync } from './useManualSync';

/** The pull-to-refresh props of a `CardList`. */
export function usePullToSync(): { refreshing: boolean; onRefresh: () => void } {
  const { isSyncing, startSync } = useManualSync();
  return { refreshing: isSyncing, onRefresh: startSync };
}
