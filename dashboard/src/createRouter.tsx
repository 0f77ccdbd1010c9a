import { createBrowserRouter, type DataRouter, type RouteObject } from 'react-router';
import { PAGES, type PageDefinition } from './pages/pageRegistry';
import { NotFoundPage } from './shell/NotFoundPage';
import { PageErrorBoundary } from './shell/PageErrorBoundary';
import { PageGuard } from './shell/PageGuard';
import { Shell } from './shell/Shell';

function createPageRoute(page: PageDefinition): RouteObject {
  return {
    path: page.path,
    element: <PageGuard page={page} />,
    ErrorBoundary: PageErrorBoundary,
    children: [
      { index: true, lazy: { Component: page.loadComponent }, HydrateFallback: () => null },
    ],
  };
}

export function createRouter(): DataRouter {
  return createBrowserRouter(
    [
      {
        Component: Shell,
        ErrorBoundary: PageErrorBoundary,
        children: [...PAGES.map(createPageRoute), { path: '*', Component: NotFoundPage }],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  );
}
