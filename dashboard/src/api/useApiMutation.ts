import type { RequestInput, ResponseBody } from '@aftermark/api-client';
import type { RouteName } from '@aftermark/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callRoute, useApiClient } from './ApiContext';
import { shouldRetry } from './createQueryClient';
import { showError, showSuccess } from './feedback';

interface ApiMutationOptions<Name extends RouteName> {
  getSuccessMessage?: (response: ResponseBody<Name>, input: RequestInput<Name>) => string;
  /** Suppresses the error notification, for a caller that renders the error itself. */
  hasInlineError?: boolean;
  /** Resends the request once when no response arrives. */
  isIdempotent?: boolean;
  /** Also runs when a live update has unmounted the caller before the response arrives. */
  onSuccess?: (response: ResponseBody<Name>) => void;
}

export type ApiMutation<Name extends RouteName> = UseMutationResult<
  ResponseBody<Name>,
  Error,
  RequestInput<Name>
>;

/** Writes through a route and notifies the user of the outcome. */
export function useApiMutation<Name extends RouteName>(
  routeName: Name,
  { getSuccessMessage, hasInlineError, isIdempotent, onSuccess }: ApiMutationOptions<Name> = {},
): ApiMutation<Name> {
  const client = useApiClient();
  return useMutation({
    mutationKey: [routeName],
    mutationFn: input => callRoute(client, routeName, input),
    onSuccess: (response, input) => {
      if (getSuccessMessage) showSuccess(getSuccessMessage(response, input));
      onSuccess?.(response);
    },
    retry: isIdempotent && shouldRetry,
    onError: hasInlineError ? undefined : showError,
  });
}
