import { formatInteger } from '@aftermark/domain';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { useApiQuery } from '../api/useApiQuery';
import { usePageUrl } from '../hooks/usePageUrl';
import { useSelectedIncident } from '../incident/IncidentContext';
import { PAGES } from '../pages/pageRegistry';
import { useSession } from '../session/SessionContext';
import { AccountMenu } from './AccountMenu';
import classes from './Sidebar.module.css';

export function Sidebar({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { user } = useSession();
  const incident = useSelectedIncident();
  const getPageUrl = usePageUrl();
  const summary = useApiQuery(
    'getIncidentSummary',
    incident ? { params: { id: incident.id } } : null,
  ).data;

  return (
    <Stack flex={1} justify="space-between">
      <div>
        {PAGES.map(({ path, scope, navigationItem }) => {
          if (!navigationItem || (scope === 'admin' && user.role !== 'admin')) return null;
          const { label, icon: Icon, activeIcon: ActiveIcon, getCount } = navigationItem;
          const count = (summary && getCount?.(summary)) ?? 0;
          return (
            <NavLink key={path} to={getPageUrl(path)} className={classes.item} onClick={onNavigate}>
              {({ isActive }) => (
                <>
                  {isActive ? <ActiveIcon size={19} /> : <Icon size={19} />}
                  {label}{' '}
                  {count > 0 && <span className={classes.count}>{formatInteger(count)}</span>}
                </>
              )}
            </NavLink>
          );
        })}
      </div>
      <AccountMenu triggerClassName={classes.item} />
    </Stack>
  );
}
