import type { FormSectionId } from '../assessments/fieldDefinition';
import { listFieldNames, type FieldNameWith } from '../assessments/fieldTable';

/** The fields that users see. */
export type VisibleFieldName = FieldNameWith<{ section: FormSectionId }>;

export interface FormSection {
  title: string;
  fieldNames: readonly VisibleFieldName[];
}

function createSection(id: FormSectionId, title: string): FormSection {
  return { title, fieldNames: listFieldNames(({ section }) => section === id) };
}

export const FORM_SECTIONS: Record<FormSectionId, FormSection> = {
  location: createSection('location', 'Location'),
  structure: createSection('structure', 'Structure'),
  damage: createSection('damage', 'Damage'),
  values: createSection('values', 'Values'),
  insurance: createSection('insurance', 'Insurance'),
  contact: createSection('contact', 'Contact'),
  specialNeeds: createSection('specialNeeds', 'Special needs'),
  photos: createSection('photos', 'Photos'),
};
