import type { ApiClient } from '@aftermark/api-client';
import { createSafeContext } from '@mantine/core';

export const [ApiContext, useApiClient] = createSafeContext<ApiClient>(
  'useApiClient requires an ApiContext provider',
);
