import {
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_LEVEL_TONES,
  DUPLICATE_RESOLUTION_LABELS,
  type DuplicatePair,
} from '@aftermark/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

export function PairBadge({
  pair: { level, reason, resolution },
}: {
  pair: DuplicatePair;
}): ReactNode {
  if (resolution !== 'unresolved')
    return <Badge color="success">{DUPLICATE_RESOLUTION_LABELS[resolution]}</Badge>;
  return (
    reason !== 'neighbor' && (
      <Badge color={DUPLICATE_LEVEL_TONES[level]}>{DUPLICATE_LEVEL_LABELS[level]}</Badge>
    )
  );
}
