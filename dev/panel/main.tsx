import { MantineProvider } from '@mantine/core';
import '@mantine/core/styles.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { DevPage } from './DevPage';
import './panel.css';

createRoot(document.getElementById('root')!).render(
  <MantineProvider defaultColorScheme="auto" theme={{ primaryShade: 8 }}>
    <QueryClientProvider client={new QueryClient()}>
      <DevPage />
    </QueryClientProvider>
  </MantineProvider>,
);
