import {
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_LEVEL_TONES,
  getOpenDuplicateLevel,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import type { LocalAssessment } from '../../types/assessments';
import { Badge } from '../ui';

/** The duplicate, special-needs and exclusion badges. A `neighbor` match has none. */
export function RecordFlags({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const duplicateLevel = getOpenDuplicateLevel(assessment);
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
      {assessment.exclusionReason && <Badge label="Excluded" icon="remove-circle-outline" />}
    </>
  );
}
