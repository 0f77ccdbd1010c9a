import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { MessagePage } from './MessagePage';

/** Also covers a page chunk that fails to load, while offline or after a server upgrade. */
export function PageErrorBoundary(): ReactNode {
  return (
    <MessagePage
      pageTitle="Something went wrong"
      icon={IoAlertCircleOutline}
      tone="error"
      title="This page didn't open"
      description="Check your connection and reload. Saved work is not affected."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}
