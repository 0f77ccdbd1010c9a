import type { Assessment } from '../assessments/assessmentSchemas';
import type { DuplicateLevel, DuplicateReason } from '../enumValues';

type MatchFields = Pick<Assessment, 'duplicateLevel' | 'duplicateReason' | 'duplicateResolution'>;

/** A neighbor, or another unit of the building, is never a badge or a task. */
export const INFORMATIONAL_REASONS: readonly DuplicateReason[] = ['neighbor', 'other_unit'];

/** The level of a match that still awaits a decision. */
export function getOpenDuplicateLevel({
  duplicateLevel,
  duplicateReason,
  duplicateResolution,
}: MatchFields): DuplicateLevel | null {
  return duplicateResolution === 'unresolved' && !INFORMATIONAL_REASONS.includes(duplicateReason!)
    ? duplicateLevel
    : null;
}

/** Every visit of an undecided property is `likely`, although only the later ones carry a match. */
export function getDuplicateBadgeLevel(
  assessment: MatchFields & Pick<Assessment, 'needsDecision'>,
): DuplicateLevel | null {
  return assessment.needsDecision ? 'likely' : getOpenDuplicateLevel(assessment);
}
