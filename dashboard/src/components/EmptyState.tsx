import { EmptyState as MantineEmptyState } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../theme/mantineTheme';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  description: string;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'accent',
  title,
  description,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <MantineEmptyState
      variant="light"
      color={tone}
      size="lg"
      icon={<Icon />}
      title={title}
      description={description}
      px="md"
      py="calc(3 * var(--mantine-spacing-md))"
      vars={() => ({ root: { '--empty-state-indicator-size': '2rem' } })}
    >
      {action && <MantineEmptyState.Actions>{action}</MantineEmptyState.Actions>}
    </MantineEmptyState>
  );
}
