import { useToast } from '../components/ui';
import { getErrorMessage } from '../store/appError';
import { useSyncNowMutation } from '../store/syncEndpoints';
import { SYNC_FAILURE_MESSAGES } from '../sync/syncSummary';

/** A sync that the user asked for. A failure is shown as a toast. */
export function useManualSync(): { isSyncing: boolean; startSync: () => void } {
  const showToast = useToast();
  const [syncNow, { isLoading }] = useSyncNowMutation();

  async function startSync(): Promise<void> {
    const { data: failure, error } = await syncNow();
    if (failure) showToast(SYNC_FAILURE_MESSAGES[failure], 'error');
    if (error) showToast(getErrorMessage(error), 'error');
  }

  return { isSyncing: isLoading, startSync };
}

/** The pull-to-refresh props of a `CardList`. */
export function usePullToSync(): { refreshing: boolean; onRefresh: () => void } {
  const { isSyncing, startSync } = useManualSync();
  return { refreshing: isSyncing, onRefresh: startSync };
}
