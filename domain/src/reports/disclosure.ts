// A file that says it has no personal data holds none. Free text can name a resident or an illness,
// so notes, captions and review comments count as personal data.
import type { DisplayableFields, FieldDefinition } from '../assessments/fieldDefinition';
import type { AssessmentFilters } from '../assessments/assessmentFilters';
import { ASSESSMENT_FIELDS } from '../assessments/fieldTable';
import { OVERSIGHT_ROLES, type Role } from '../enumValues';
import { describeSections, type SectionDescription } from '../form/fieldDisplay';

/** The restricted fields that an exported file holds. */
export interface Disclosure {
  /** Contact and insurance fields, and free text. */
  personalData: boolean;
  specialNeeds: boolean;
}

type FlagFilter = Pick<AssessmentFilters, 'flag'>;

export const NO_DISCLOSURE: Disclosure = { personalData: false, specialNeeds: false };

/**
 * What a reader learns from a file with the fields of `disclosure`. With the special-needs filter,
 * the addresses alone are special-needs data.
 */
export function classifyFile(disclosure: Disclosure, { flag }: FlagFilter): Disclosure {
  return flag === 'special_needs' ? { personalData: true, specialNeeds: true } : disclosure;
}

/** Applies the defaults of `role`. Returns `null` when `request` asks for more than it allows. */
export function resolveDisclosure(
  role: Role,
  request: Partial<Disclosure> & FlagFilter,
): Disclosure | null {
  const isOversight = OVERSIGHT_ROLES.includes(role);
  const { personalData = isOversight, specialNeeds = false } = request;
  const disclosure = { personalData, specialNeeds };
  const isRestricted = Object.values(classifyFile(disclosure, request)).includes(true);
  return isOversight || !isRestricted ? disclosure : null;
}

/** Whether a file has a column for the field. That of a note is empty unless `isDisclosed`. */
export function hasFieldColumn(
  { privacy }: FieldDefinition,
  { personalData, specialNeeds }: Disclosure,
): boolean {
  return { general: true, personal: personalData, specialNeeds: personalData && specialNeeds }[
    privacy
  ];
}

export function isDisclosed(field: FieldDefinition, disclosure: Disclosure): boolean {
  return hasFieldColumn(field, disclosure) && (field.kind !== 'note' || disclosure.personalData);
}

/** The sections of `record`, with only the fields that `disclosure` allows. */
export function describeDisclosedSections(
  record: DisplayableFields,
  disclosure: Disclosure,
): SectionDescription[] {
  return describeSections(record)
    .map(section => ({
      ...section,
      fields: section.fields.filter(({ name }) => isDisclosed(ASSESSMENT_FIELDS[name], disclosure)),
    }))
    .filter(section => section.fields.length > 0);
}
