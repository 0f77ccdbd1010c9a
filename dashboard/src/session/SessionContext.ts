import type { Session } from '@aftermark/domain';
import { createSafeContext } from '@mantine/core';
import { useApiMutation } from '../api/useApiMutation';

export const [SessionContext, useSession] = createSafeContext<Session>(
  'useSession requires a SessionContext provider',
);

/** Returns a function that ends the session and reloads, which discards every cached record and draft. */
export function useSignOut(): () => void {
  const { mutate } = useApiMutation('endSession', {
    onSuccess: () => {
      sessionStorage.clear();
      window.location.assign(import.meta.env.BASE_URL);
    },
  });
  return () => mutate({});
}
