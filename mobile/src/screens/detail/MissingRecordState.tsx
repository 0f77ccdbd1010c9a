import type { ReactNode } from 'react';
import { EmptyState, type ButtonProps } from '../../components/ui';

export function MissingRecordState({ action }: { action?: ButtonProps }): ReactNode {
  return (
    <EmptyState
      icon="document-outline"
      tone="neutral"
      title="This assessment is no longer here"
      message="Its assessor withdrew or deleted it."
      action={action}
    />
  );
}
