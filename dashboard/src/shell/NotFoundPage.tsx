import type { ReactNode } from 'react';
import { IoCompassOutline } from 'react-icons/io5';
import { MessagePage } from './MessagePage';

export function NotFoundPage({ subject = 'Page' }: { subject?: string }): ReactNode {
  return (
    <MessagePage
      pageTitle={`${subject} not found`}
      icon={IoCompassOutline}
      title="There's nothing at this link"
      description="It may be mistyped or out of date, or it may belong to another organization."
    />
  );
}
