import {
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_LEVEL_TONES,
  getDuplicateBadgeLevel,
  STATUS_LABELS,
  STATUS_TONES,
  type Assessment,
} from '@aftermark/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCopyOutline } from 'react-icons/io5';

export function DuplicateBadge({ assessment }: { assessment: Assessment }): ReactNode {
  const level = getDuplicateBadgeLevel(assessment);
  return (
    level && (
      <Badge color={DUPLICATE_LEVEL_TONES[level]} leftSection={<IoCopyOutline />}>
        {DUPLICATE_LEVEL_LABELS[level]}
      </Badge>
    )
  );
}

/** The status of one visit, apart from its property. */
export function VisitStatusBadges({ assessment }: { assessment: Assessment }): ReactNode {
  const { status, exclusionReason, supersededById } = assessment;
  return (
    <>
      <Badge color={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>
      {exclusionReason && <Badge color="mutedText">Excluded</Badge>}
      {supersededById && <Badge color="mutedText">Corrected</Badge>}
    </>
  );
}

/** The status of a visit or property, followed by its flags. */
export function StatusBadges({ assessment }: { assessment: Assessment }): ReactNode {
  const { id, propertyId, specialNeeds } = assessment;
  return (
    <>
      <VisitStatusBadges assessment={assessment} />
      <DuplicateBadge assessment={assessment} />
      {propertyId !== null && propertyId !== id && <Badge color="mutedText">Not primary</Badge>}
      {specialNeeds && <Badge color="error">Special needs</Badge>}
    </>
  );
}
