import type { RequestInput, ResponseBody } from '@aftermark/api-client';
import type { RouteName } from '@aftermark/domain';
import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callRoute, useApiClient } from './ApiContext';

/** Reads a route and refetches it on each live update. A `null` input disables the query. */
export function useApiQuery<Name extends RouteName>(
  routeName: Name,
  input: RequestInput<Name> | null,
  options?: Omit<UseQueryOptions<ResponseBody<Name>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ResponseBody<Name>> {
  const client = useApiClient();
  return useQuery<ResponseBody<Name>>({
    queryKey: [routeName, input],
    queryFn: input ? ({ signal }) => callRoute(client, routeName, { ...input, signal }) : skipToken,
    ...options,
  });
}
