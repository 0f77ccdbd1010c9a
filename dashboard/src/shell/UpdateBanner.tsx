import { UnreadableResponseError } from '@aftermark/api-client';
import { Affix, Button, getDefaultZIndex, Paper } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { IoArrowUpCircleOutline } from 'react-icons/io5';
import { Notice } from '../components/Notice';

/** Offers a reload after an unreadable response. An automatic reload would discard typed text. */
export function UpdateBanner(): ReactNode {
  const queryClient = useQueryClient();
  const [isOutdated, setIsOutdated] = useState(false);
  useEffect(() => {
    const checkEvent = (event: {
      type: string;
      action?: { type: string; error?: unknown };
    }): void => {
      if (event.action?.error instanceof UnreadableResponseError) setIsOutdated(true);
    };
    const subscriptions = [
      queryClient.getQueryCache().subscribe(checkEvent),
      queryClient.getMutationCache().subscribe(checkEvent),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [queryClient]);

  if (!isOutdated) return null;
  const reloadButton = <Button onClick={() => window.location.reload()}>Reload</Button>;
  return (
    <Affix position={{ bottom: 'md', left: 'md' }} mr="md" zIndex={getDefaultZIndex('max')}>
      <Paper role="status" shadow="md" withBorder maw={520} className="screen-only">
        <Notice
          tone="warning"
          icon={IoArrowUpCircleOutline}
          title="Update Aftermark."
          action={reloadButton}
        >
          This page is from an older version. Reload it to see the latest changes.
        </Notice>
      </Paper>
    </Affix>
  );
}
