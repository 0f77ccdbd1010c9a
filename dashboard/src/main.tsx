import './configureZod';
import { createApiClient } from '@aftermark/api-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { version } from '../package.json';
import { ApiContext } from './api/ApiContext';
import { createQueryClient } from './api/createQueryClient';
import { createRouter } from './createRouter';
import { SessionGate } from './session/SessionGate';
import { UpdateBanner } from './shell/UpdateBanner';
import { DashboardThemeProvider } from './theme/DashboardThemeProvider';

const client = createApiClient({ baseUrl: location.origin, clientVersion: `dashboard/${version}` });

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <DashboardThemeProvider>
      <ApiContext value={client}>
        <QueryClientProvider client={createQueryClient()}>
          <SessionGate>
            {/* As a transition, a navigation would restart its render on every query update. */}
            <RouterProvider router={createRouter()} useTransitions={false} />
          </SessionGate>
          <UpdateBanner />
        </QueryClientProvider>
      </ApiContext>
    </DashboardThemeProvider>
  </StrictMode>,
);
