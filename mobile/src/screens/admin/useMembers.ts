import type { Member } from '@aftermark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { QueryState } from '../../components/QueryFallback';
import { useListMembersQuery } from '../../store/adminEndpoints';
import { useSyncStatus } from '../../store/hooks';

/** Members are not stored on the phone, so a visible screen reads them again after each sync. */
export function useMembers(): QueryState & { data?: Member[] } {
  const query = useListMembersQuery();
  const { refetch } = query;
  const { isOnline, lastSyncAt } = useSyncStatus();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOnline && isFocused) void refetch();
  }, [isOnline, isFocused, lastSyncAt, refetch]);
  return query;
}
