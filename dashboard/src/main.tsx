import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';
import { createApiClient } from '@aftermark/api-client';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { ApiContext } from './api/ApiContext';
import { createQueryClient } from './api/createQueryClient';
import { createRouter } from './createRouter';
import { SessionGate } from './session/SessionGate';
import { resolveCssVariables, THEME } from './theme/theme';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <MantineProvider
      theme={THEME}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <Notifications
        position="bottom-left"
        containerWidth={360}
        limit={3}
        className="screen-only"
      />
      <ApiContext value={createApiClient({ baseUrl: window.location.origin })}>
        <QueryClientProvider client={createQueryClient()}>
          <SessionGate>
            <RouterProvider router={createRouter()} />
          </SessionGate>
        </QueryClientProvider>
      </ApiContext>
    </MantineProvider>
  </StrictMode>,
);
