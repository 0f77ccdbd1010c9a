import type { AssessmentFields } from '../assessments/assessmentFields';
import type { Designation, StructureType } from '../enumValues';

export type StructureClassification = Pick<AssessmentFields, 'structureType' | 'dwellingType'>;

/** Structures of one category share their designation criteria. */
export type GuideCategory = 'home' | 'manufactured' | 'business' | 'outbuilding' | 'infrastructure';

export const STRUCTURE_TYPE_HELP: Record<StructureType, string> = {
  residential: 'Homes',
  public_infrastructure: 'Infrastructure',
  business: 'Shops, offices',
  agricultural: 'Barns, silos',
};

const HOME_HELP = {
  affected: 'Cosmetic. Water in the basement only.',
  minor: 'Repairable. Water below the outlets.',
  major: 'Structural. Water at or above the outlets.',
  destroyed: 'Total loss. Water at the ceiling.',
};

export const DESIGNATION_HELP: Record<GuideCategory, Record<Designation, string>> = {
  home: HOME_HELP,
  manufactured: {
    affected: 'Skirting or paint. Water below the floor.',
    minor: 'Windows, doors, ducts. Water in the floor system.',
    major: 'Off its piers. Any water in the living space.',
    destroyed: 'Frame bent. Water at the ceiling.',
  },
  business: { ...HOME_HELP, affected: 'Signs or siding. Water in the basement only.' },
  outbuilding: {
    affected: 'Cosmetic. Still in full use.',
    minor: 'Roofing, doors or siding need repair.',
    major: 'Frame, walls or foundation failed in part.',
    destroyed: 'Collapsed or beyond repair.',
  },
  infrastructure: {
    affected: 'Debris or surface damage. Still in service.',
    minor: 'Repairable. Service is limited.',
    major: 'Structural. Out of service until repaired.',
    destroyed: 'Washed out or collapsed. Must be replaced.',
  },
};

export function getGuideCategory({
  structureType,
  dwellingType,
}: StructureClassification): GuideCategory {
  switch (structureType) {
    case 'public_infrastructure':
      return 'infrastructure';
    case 'business':
      return 'business';
    case 'agricultural':
      return 'outbuilding';
    default:
      return dwellingType === 'manufactured' || dwellingType === 'outbuilding'
        ? dwellingType
        : 'home';
  }
}
