import { Button } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { IoCompassOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { Panel } from '../components/Panel';
import { Page } from './Page';

interface MessagePageProps extends ComponentProps<typeof EmptyState> {
  pageTitle: string;
}

export function MessagePage({ pageTitle, ...emptyStateProps }: MessagePageProps): ReactNode {
  return (
    <Page title={pageTitle}>
      <Panel>
        <EmptyState
          action={
            <Button component={Link} to="/">
              Go to Overview
            </Button>
          }
          {...emptyStateProps}
        />
      </Panel>
    </Page>
  );
}

export function NotFoundPage({ subject = 'Page' }: { subject?: string }): ReactNode {
  return (
    <MessagePage
      pageTitle={`${subject} not found`}
      icon={IoCompassOutline}
      title="There’s nothing at this link"
      description="It may be mistyped or out of date, or it may belong to another organization."
    />
  );
}
