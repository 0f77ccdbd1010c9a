import { formatCount } from '@aftermark/domain';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

interface ShowMoreButtonProps {
  hiddenCount: number;
  /** In the singular. */
  noun: string;
  onClick: () => void;
}

export function ShowMoreButton({ hiddenCount, noun, onClick }: ShowMoreButtonProps): ReactNode {
  if (hiddenCount === 0) return null;
  return (
    <Button variant="subtle" color="accent" size="compact-sm" my="xxs" onClick={onClick}>
      Show {formatCount(hiddenCount, `more ${noun}`)}
    </Button>
  );
}
