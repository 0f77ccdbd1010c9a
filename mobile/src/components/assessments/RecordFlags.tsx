import {
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_LEVEL_TONES,
  getDuplicateBadgeLevel,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { getOtherPrimaryId } from '../../rules/visitRules';
import type { LocalAssessment, QueueItem } from '../../types/assessments';
import { Badge } from '../ui';

/** Marks a record that is not the one that counts for its property. */
export function CountingBadge({
  assessment,
}: {
  assessment: LocalAssessment | QueueItem;
}): ReactNode {
  if (assessment.supersededById) return <Badge label="Corrected" icon="layers-outline" />;
  if (assessment.exclusionReason) return <Badge label="Excluded" icon="remove-circle-outline" />;
  if ('supersedesId' in assessment && assessment.supersedesId)
    return <Badge label="Correction" icon="create-outline" />;
  return (
    getOtherPrimaryId(assessment) && <Badge label="Kept with another visit" icon="layers-outline" />
  );
}

/** The duplicate, special-needs and counting badges. A neighbor or another unit has none. */
export function RecordFlags({
  assessment,
}: {
  assessment: LocalAssessment | QueueItem;
}): ReactNode {
  const duplicateLevel = getDuplicateBadgeLevel(assessment);
  return (
    <>
      {duplicateLevel && (
        <Badge
          label={DUPLICATE_LEVEL_LABELS[duplicateLevel]}
          icon="copy-outline"
          tone={DUPLICATE_LEVEL_TONES[duplicateLevel]}
        />
      )}
      {assessment.specialNeeds && <Badge label="Special needs" tone="info" />}
      {!assessment.needsDecision && <CountingBadge assessment={assessment} />}
    </>
  );
}
