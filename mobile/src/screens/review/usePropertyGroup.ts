import type { PropertyGroup } from '@aftermark/domain';
import type { QueryState } from '../../components/QueryFallback';
import { useIsOnline } from '../../store/hooks';
import { useGetPropertyQuery } from '../../store/reviewEndpoints';

interface PropertyGroupQuery extends QueryState {
  /** `undefined` while loading, offline, or when the first request failed. */
  group: PropertyGroup | undefined;
}

/** The property of a visit, from the server. It loads again when the connection returns. */
export function usePropertyGroup(assessmentId: string): PropertyGroupQuery {
  const { currentData, isFetching, error, refetch } = useGetPropertyQuery(assessmentId, {
    skip: !useIsOnline(),
  });
  return { group: currentData, isLoading: isFetching && !currentData, error, refetch };
}
