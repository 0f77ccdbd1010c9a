import type { ReactNode } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { Outlet } from 'react-router';
import { IncidentScope } from '../incident/IncidentScope';
import type { PageDefinition } from '../pages/pageRegistry';
import { useSession } from '../session/SessionContext';
import { MessagePage } from './MessagePage';

export function PageGuard({ page }: { page: PageDefinition }): ReactNode {
  const { user } = useSession();
  if (page.scope === 'admin' && user.role !== 'admin') {
    return (
      <MessagePage
        pageTitle="Administrators only"
        icon={IoLockClosedOutline}
        title="Your role can't open this page"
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
