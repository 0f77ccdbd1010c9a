import type { ReactNode } from 'react';
import { Navigate, useNavigate } from 'react-router';
import { PageTabs } from '../../components/PageTabs';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useSession } from '../../session/SessionContext';
import { Page } from '../../shell/Page';

const TAB_LABELS = {
  '/desk': 'Paper sheets',
  '/desk/calls': 'Residents’ calls',
  '/desk/imports': 'Spreadsheets',
};
const REVIEWER_TAB = '/desk/calls';

interface DeskPageProps {
  tab: keyof typeof TAB_LABELS;
  children: ReactNode;
}

/** The frame of the pages for what reaches the office without a phone. */
export function DeskPage({ tab, children }: DeskPageProps): ReactNode {
  const getPageUrl = usePageUrl();
  const navigate = useNavigate();
  if (useSession().user.role !== 'admin') {
    return tab === REVIEWER_TAB ? (
      <Page title={TAB_LABELS[tab]}>{children}</Page>
    ) : (
      <Navigate to={getPageUrl(REVIEWER_TAB)} replace />
    );
  }
  return (
    <Page title="Desk">
      <PageTabs
        labelsByValue={TAB_LABELS}
        value={tab}
        onChange={path => void navigate(getPageUrl(path))}
      >
        {children}
      </PageTabs>
    </Page>
  );
}
