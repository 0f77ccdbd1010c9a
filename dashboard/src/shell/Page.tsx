import { Box, Group, Stack, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { use, type ReactNode } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { ConnectionContext } from '../api/useLiveUpdates';
import { Eyebrow } from '../components/Eyebrow';
import { Notice } from '../components/Notice';
import { IncidentContext } from '../incident/IncidentContext';
import { IncidentMenu } from '../incident/IncidentMenu';
import { useSession } from '../session/SessionContext';
import { ConnectionBadge } from './ConnectionBadge';
import classes from './Page.module.css';
import { RestoreNotice } from './RestoreNotice';

interface PageProps {
  title: string;
  /** Replaces `title` in the heading. */
  heading?: ReactNode;
  /** Defaults to the incident menu in an incident's pages, and to the jurisdiction elsewhere. */
  eyebrow?: ReactNode;
  /** Shown beside the heading. */
  badges?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  heading = title,
  eyebrow,
  badges,
  actions,
  children,
}: PageProps): ReactNode {
  const { organization } = useSession();
  const connectionState = use(ConnectionContext);
  const defaultEyebrow = use(IncidentContext) ? <IncidentMenu /> : organization.jurisdictionName;
  useDocumentTitle(`${title} · Aftermark`);

  return (
    <Stack>
      <Group justify="space-between" gap="sm">
        <Box flex="100 1 auto" miw={0} style={{ overflowWrap: 'anywhere' }}>
          <Eyebrow>{eyebrow ?? defaultEyebrow}</Eyebrow>
          <Group gap="xs">
            <Title size="h2" miw={0}>
              {heading}
            </Title>
            {badges}
          </Group>
        </Box>
        <Group gap="sm" className={`${classes.actions} screen-only`}>
          <ConnectionBadge visibleFrom="sm" />
          {actions}
        </Group>
      </Group>
      <RestoreNotice />
      {connectionState === 'offline' && (
        <Notice tone="mutedText" icon={IoCloudOfflineOutline} title="Live updates are paused.">
          This page catches up when the connection returns.
        </Notice>
      )}
      {children}
    </Stack>
  );
}
