import {
  DUPLICATE_LEVEL_LABELS,
  getOpenDuplicateLevel,
  STATUS_LABELS,
  type Assessment,
  type AssessmentStatus,
  type DuplicateLevel,
} from '@aftermark/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCopyOutline } from 'react-icons/io5';
import type { Tone } from '../../theme/mantineTheme';

export const STATUS_TONES: Record<AssessmentStatus, Tone> = {
  draft: 'mutedText',
  submitted: 'info',
  returned: 'warning',
  approved: 'success',
};

export const DUPLICATE_TONES: Record<DuplicateLevel, Tone> = {
  likely: 'warning',
  possible: 'mutedText',
};

/** The record's status, followed by its flags. */
export function StatusBadges({ assessment }: { assessment: Assessment }): ReactNode {
  const { status, isCounted, exclusionReason, specialNeeds } = assessment;
  const duplicateLevel = getOpenDuplicateLevel(assessment);
  return (
    <>
      <Badge color={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>
      {duplicateLevel && (
        <Badge color={DUPLICATE_TONES[duplicateLevel]} leftSection={<IoCopyOutline />}>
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
