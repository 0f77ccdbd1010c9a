import type { DuplicateLevel, DuplicateReason, DuplicateResolution } from '../enumValues';

export const DUPLICATE_LEVEL_LABELS: Record<DuplicateLevel, string> = {
  likely: 'Likely duplicate',
  possible: 'Possible duplicate',
};

export const DUPLICATE_RESOLUTION_LABELS: Record<DuplicateResolution, string> = {
  duplicate: 'Same property',
  separate: 'Separate properties',
  unresolved: 'Not decided',
};

export const DUPLICATE_REASON_LABELS: Record<DuplicateReason, string> = {
  same_address: 'Same address',
  similar_address: 'Similar address',
  same_position: 'Same spot',
  other_unit: 'Another unit',
  other_structure: 'Another structure',
  distant_address: 'Same address, far apart',
  confirmed_separate: 'Marked separate',
  reviewer_decision: 'Linked by a reviewer',
  same_photo: 'Same photo',
  neighbor: 'Neighbor',
};

export const DUPLICATE_REASON_DESCRIPTIONS: Record<DuplicateReason, string> = {
  same_address: 'The records have the same address.',
  similar_address: 'The house number is the same and the street is spelled almost the same.',
  same_position: 'The pins are close together and no house number tells them apart.',
  other_unit: 'The records are for different units at one location.',
  other_structure: 'The records are for different kinds of structure at one location.',
  distant_address: 'The address is the same, but in another municipality.',
  confirmed_separate: 'The assessor confirmed that these are separate units.',
  reviewer_decision: 'A reviewer compared these records.',
  same_photo: 'The same photo is attached to both records.',
  neighbor: 'The pins are close together, but the addresses differ.',
};
