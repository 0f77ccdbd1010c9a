import type { AftermarkClient } from '@aftermark/api-client';
import { createSafeContext } from '@mantine/core';

export const [ApiContext, useApiClient] = createSafeContext<AftermarkClient>(
  'useApiClient requires an ApiContext provider',
);
