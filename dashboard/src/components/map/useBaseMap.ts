import type { ResponseBody } from '@aftermark/api-client';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from '../../api/useApiQuery';
import { useMapState } from './MapFrame';

/** Address points rarely change, so live updates do not refetch this query. */
export function useBaseMap(): ResponseBody<'getBaseMap'> | undefined {
  const { viewport } = useMapState();
  return useApiQuery(
    'getBaseMap',
    { query: viewport },
    { staleTime: 'static', gcTime: 0, placeholderData: keepPreviousData },
  ).data;
}
