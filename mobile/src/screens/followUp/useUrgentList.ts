import { MINUTE_MS, type FollowUpEntryPage, type FollowUpList } from '@aftermark/domain';
import { useEffect } from 'react';
import type { QueryState } from '../../components/QueryFallback';
import { useGetUrgentListQuery, useRefreshUrgentListQuery } from '../../store/followUpEndpoints';
import { useIsOnline } from '../../store/hooks';

interface UrgentListQuery extends QueryState {
  /** The stored list. `error` is that of its last refresh. */
  page: FollowUpEntryPage | null | undefined;
}

/** Refreshes the list on mount, each minute, and when the connection returns. */
export function useUrgentList(incidentId: string, list: FollowUpList): UrgentListQuery {
  const isOnline = useIsOnline();
  const stored = useGetUrgentListQuery({ incidentId, list });
  const { error = stored.error, refetch } = useRefreshUrgentListQuery(
    { incidentId, list },
    { pollingInterval: isOnline ? MINUTE_MS : 0 },
  );
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, refetch]);
  return { page: stored.currentData, isLoading: !stored.currentData && !error, error, refetch };
}
