import type { AssessmentStatus, DuplicateLevel } from '../enumValues';

/** A color role that the themes of the phone and the dashboard both define. */
export type StatusTone = 'neutral' | 'info' | 'warning' | 'success';

export const STATUS_TONES: Record<AssessmentStatus, StatusTone> = {
  draft: 'neutral',
  submitted: 'info',
  returned: 'warning',
  approved: 'success',
};

export const DUPLICATE_LEVEL_TONES: Record<DuplicateLevel, StatusTone> = {
  likely: 'warning',
  possible: 'neutral',
};
