import type { AssessmentFieldName, AssessmentFields } from './assessmentFields';

/** The fields that decide which other fields apply. */
export const CONTROLLING_FIELD_NAMES = ['structureType', 'dwellingType', 'specialNeeds'] as const;

/** A field that does not apply is hidden in the form and stored empty. */
export function isFieldApplicable(
  name: AssessmentFieldName,
  fields: Pick<AssessmentFields, (typeof CONTROLLING_FIELD_NAMES)[number]>,
): boolean {
  switch (name) {
    case 'dwellingType':
      return fields.structureType === 'residential';
    case 'dwellingUnitCount':
    case 'primaryResidence':
      return fields.structureType === 'residential' && fields.dwellingType !== 'outbuilding';
    case 'publicAssistanceCategory':
      return fields.structureType === 'public_infrastructure';
    case 'specialNeedsCategories':
    case 'specialNeedsNote':
      return fields.specialNeeds;
    default:
      return true;
  }
}
