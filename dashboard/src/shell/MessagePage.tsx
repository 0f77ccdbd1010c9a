import { Button } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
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
