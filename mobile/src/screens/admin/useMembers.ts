import type { Member } from '@aftermark/domain';
import { useEffect } from 'react';
import type { QueryState } from '../../components/QueryFallback';
import { useMembersQuery } from '../../store/adminEndpoints';
import { useIsOnline } from '../../store/hooks';

/** Members are not stored on the phone, so they are read again whenever the connection returns. */
export function useMembers(): QueryState & { data?: Member[] } {
  const query = useMembersQuery();
  const { refetch } = query;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, refetch]);
  return query;
}
