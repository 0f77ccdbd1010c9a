import type { Member } from '@aftermark/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../api/useApiQuery';
import { useSession } from '../session/SessionContext';

/** A phone's sync report sends no change notification, so the list is also polled. */
const POLL_INTERVAL_MS = 30_000;

/** Disabled unless the user is an admin. */
export function useMembersQuery(): UseQueryResult<{ users: Member[] }> {
  const { user } = useSession();
  return useApiQuery('listUsers', user.role === 'admin' ? {} : null, {
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
