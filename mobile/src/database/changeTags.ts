/**
 * What a transaction can mark as changed. Store endpoints provide the same tags and refetch.
 * `DraftFields` marks an autosave, which refreshes `Assessments` once typing pauses.
 */
export const CHANGE_TAGS = [
  'Assessments',
  'DraftFields',
  'Incidents',
  'Municipalities',
  'Photos',
  'Addresses',
  'Members',
] as const;

export type ChangeTag = (typeof CHANGE_TAGS)[number];
