import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlertCircleOutline, IoLockClosedOutline } from 'react-icons/io5';
import {
  createBrowserRouter,
  generatePath,
  Navigate,
  Outlet,
  useLocation,
  useParams,
  type DataRouter,
  type RouteObject,
} from 'react-router';
import { IncidentScope } from './incident/IncidentScope';
import { PAGES, type PageDefinition } from './pages/pageRegistry';
import { useSession } from './session/SessionContext';
import { MessagePage, NotFoundPage } from './shell/MessagePage';
import { Shell } from './shell/Shell';

function PageGuard({ page }: { page: PageDefinition }): ReactNode {
  const { user } = useSession();
  if (page.scope === 'admin' && user.role !== 'admin') {
    return (
      <MessagePage
        pageTitle="Administrators only"
        icon={IoLockClosedOutline}
        title="Your role can’t open this page"
        description="Ask an administrator to make the change for you."
      />
    );
  }
  return page.scope === 'incident' ? (
    <IncidentScope>
      <Outlet />
    </IncidentScope>
  ) : (
    <Outlet />
  );
}

/** Also covers a page chunk that fails to load, while offline or after a server upgrade. */
function PageErrorBoundary(): ReactNode {
  return (
    <MessagePage
      pageTitle="Something went wrong"
      icon={IoAlertCircleOutline}
      tone="error"
      title="This page didn’t open"
      description="Check your connection and reload. Saved work is not affected."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}

function Redirect({ path }: { path: string }): ReactNode {
  const pathname = generatePath(path, useParams());
  return <Navigate to={{ pathname, search: useLocation().search }} replace />;
}

function createPageRoutes(page: PageDefinition): RouteObject[] {
  const { path, aliasPath } = page;
  const route: RouteObject = {
    path,
    element: <PageGuard page={page} />,
    ErrorBoundary: PageErrorBoundary,
    children: [
      { index: true, lazy: { Component: page.loadComponent }, HydrateFallback: () => null },
    ],
  };
  return aliasPath ? [route, { path: aliasPath, element: <Redirect path={path} /> }] : [route];
}

export function createRouter(): DataRouter {
  return createBrowserRouter(
    [
      {
        Component: Shell,
        ErrorBoundary: PageErrorBoundary,
        children: [...PAGES.flatMap(createPageRoutes), { path: '*', Component: NotFoundPage }],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  );
}
