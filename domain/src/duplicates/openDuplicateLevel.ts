import type { Assessment } from '../assessments/assessmentSchemas';
import type { DuplicateLevel } from '../enums';

/** The level of a match that still awaits a decision. A neighbor is never a badge or a task. */
export function getOpenDuplicateLevel({
  duplicateLevel,
  duplicateReason,
  duplicateResolution,
}: Pick<
  Assessment,
  'duplicateLevel' | 'duplicateReason' | 'duplicateResolution'
>): DuplicateLevel | null {
  return duplicateResolution === 'unresolved' && duplicateReason !== 'neighbor'
    ? duplicateLevel
    : null;
}
