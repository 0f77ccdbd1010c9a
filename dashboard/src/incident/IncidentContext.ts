import type { Incident } from '@aftermark/domain';
import { createSafeContext } from '@mantine/core';

export const [IncidentContext, useIncident] = createSafeContext<Incident>(
  "useIncident requires a page with the scope 'incident'",
);
