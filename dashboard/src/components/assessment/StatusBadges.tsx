import {
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_LEVEL_TONES,
  getOpenDuplicateLevel,
  STATUS_LABELS,
  STATUS_TONES,
  type Assessment,
} from '@aftermark/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCopyOutline } from 'react-icons/io5';

/** The record's status, followed by its flags. */
export function StatusBadges({ assessment }: { assessment: Assessment }): ReactNode {
  const { status, isCounted, exclusionReason, specialNeeds } = assessment;
  const duplicateLevel = getOpenDuplicateLevel(assessment);
  return (
    <>
      <Badge color={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>
      {duplicateLevel && (
        <Badge color={DUPLICATE_LEVEL_TONES[duplicateLevel]} leftSection={<IoCopyOutline />}>
          {DUPLICATE_LEVEL_LABELS[duplicateLevel]}
        </Badge>
      )}
      {!isCounted && (
        <Badge color="mutedText">{exclusionReason ? 'Excluded' : 'Not counted'}</Badge>
      )}
      {specialNeeds && <Badge color="error">Special needs</Badge>}
    </>
  );
}
