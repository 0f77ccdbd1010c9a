import './configureZod';
import { createApiClient } from '@aftermark/api-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { ApiContext } from './api/ApiContext';
import { createQueryClient } from './api/createQueryClient';
import { createRouter } from './createRouter';
import { SessionGate } from './session/SessionGate';
import { DashboardThemeProvider } from './theme/DashboardThemeProvider';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <DashboardThemeProvider>
      <ApiContext value={createApiClient({ baseUrl: window.location.origin })}>
        <QueryClientProvider client={createQueryClient()}>
          <SessionGate>
            {/* As a transition, a navigation would restart its render on every query update. */}
            <RouterProvider router={createRouter()} useTransitions={false} />
          </SessionGate>
        </QueryClientProvider>
      </ApiContext>
    </DashboardThemeProvider>
  </StrictMode>,
);
