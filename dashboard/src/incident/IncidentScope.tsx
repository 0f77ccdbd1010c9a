import { lazy, Suspense, type ReactNode } from 'react';
import { IoThunderstormOutline } from 'react-icons/io5';
import { useApiQuery } from '../api/useApiQuery';
import { EmptyState } from '../components/EmptyState';
import { Panel } from '../components/Panel';
import { QueryState } from '../components/QueryState';
import { useSession } from '../session/SessionContext';
import { NotFoundPage } from '../shell/MessagePage';
import { Page } from '../shell/Page';
import { IncidentContext, useSelectedIncident } from './IncidentContext';

const WelcomePanels = lazy(async () => ({
  default: (await import('../pages/setup/WelcomePanels')).WelcomePanels,
}));

function NoIncidentsPage(): ReactNode {
  const { user } = useSession();
  return (
    <Page title="Welcome to Aftermark">
      {user.role === 'admin' ? (
        <Suspense>
          <WelcomePanels />
        </Suspense>
      ) : (
        <Panel>
          <EmptyState
            icon={IoThunderstormOutline}
            title="No incidents yet"
            description="Ask your administrator to open an incident."
          />
        </Panel>
      )}
    </Page>
  );
}

/** Provides the selected incident. Its children remount when the selection changes. */
export function IncidentScope({ children }: { children: ReactNode }): ReactNode {
  const incidentsQuery = useApiQuery('listIncidents', {});
  const incident = useSelectedIncident();
  if (incident)
    return (
      <IncidentContext key={incident.id} value={incident}>
        {children}
      </IncidentContext>
    );
  return (
    <QueryState query={incidentsQuery}>
      {({ incidents }) =>
        incidents.length === 0 ? <NoIncidentsPage /> : <NotFoundPage subject="Incident" />
      }
    </QueryState>
  );
}
