import type { Session } from '@aftermark/domain';
import { createSafeContext } from '@mantine/core';

export const [SessionContext, useSession] = createSafeContext<Session>(
  'useSession requires a SessionContext provider',
);
