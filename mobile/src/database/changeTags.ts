import { REFERENCE_NAMES, type ReferenceName } from '@aftermark/domain';

export function getReferenceTag(name: ReferenceName): Capitalize<ReferenceName> {
  return (name[0]!.toUpperCase() + name.slice(1)) as Capitalize<ReferenceName>;
}

/**
 * What a transaction can mark as changed. Store endpoints provide the same tags and refetch.
 * `DraftFields` marks an autosave, which refreshes `Assessments` once typing pauses.
 */
export const CHANGE_TAGS = [
  'Assessments',
  'DraftFields',
  'IncidentPulls',
  ...REFERENCE_NAMES.map(getReferenceTag),
  'Photos',
  'Addresses',
  'Outcomes',
  'BaseMap',
  'Members',
  'FollowUp',
  'UrgentLists',
] as const;

export type ChangeTag = (typeof CHANGE_TAGS)[number];
