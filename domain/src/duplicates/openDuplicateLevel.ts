import type { Assessment } from '../assessments/assessmentSchemas';
import type { DuplicateLevel } from '../enumValues';
import type { DuplicatePair } from './duplicateRoutes';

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

/** Whether a reviewer must decide on the pair before approving either record. */
export function needsDuplicateDecision({ level, resolution }: DuplicatePair): boolean {
  return level === 'likely' && resolution === 'unresolved';
}

export function getOtherAssessment(
  { earlier, later }: DuplicatePair,
  assessmentId: string,
): Assessment {
  return earlier.id === assessmentId ? later : earlier;
}
