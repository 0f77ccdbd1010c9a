import type { AssessmentFieldName, AssessmentFields } from './assessmentFields';

/** A field that does not apply is hidden in the form and stored empty. */
export function isFieldApplicable(
  name: AssessmentFieldName,
  fields: Pick<AssessmentFields, 'structureType' | 'dwellingType' | 'specialNeeds'>,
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
