import type { AftermarkClient, RequestInput, ResponseBody } from '@aftermark/api-client';
import type { RouteName } from '@aftermark/domain';
import { createSafeContext } from '@mantine/core';

export const [ApiContext, useApiClient] = createSafeContext<AftermarkClient>(
  'useApiClient requires an ApiContext provider',
);

/** TypeScript cannot correlate `client[routeName]` with its input while `routeName` is generic. */
export function callRoute<Name extends RouteName>(
  client: AftermarkClient,
  routeName: Name,
  input: RequestInput<Name>,
): Promise<ResponseBody<Name>> {
  const method = client[routeName] as (input: unknown) => Promise<ResponseBody<Name>>;
  return method(input);
}
