import type { AftermarkClient, RequestInput, ResponseBody } from '@aftermark/api-client';
import { MINUTE_MS, type RouteName } from '@aftermark/domain';
import { createSafeContext } from '@mantine/core';

/** Of a request that uploads a file and imports it. */
export const IMPORT_TIMEOUT_MS = 30 * MINUTE_MS;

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
