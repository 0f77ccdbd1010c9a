import type { AssessmentFields } from '../assessments/assessmentFields';
import { DESIGNATIONS, type Designation } from '../enumValues';
import { formatInteger } from '../presentation/format';
import { DESIGNATION_LABELS } from '../presentation/labels';
import { getGuideCategory, type GuideCategory } from './designationHelp';

type DesignationEvidence = Pick<
  AssessmentFields,
  | 'designation'
  | 'structureType'
  | 'dwellingType'
  | 'damagePercent'
  | 'waterDepthInches'
  | 'environmentalIssues'
>;

export interface DesignationWarning {
  code: 'damage_percent' | 'water_depth';
  suggestedDesignation: Designation;
  message: string;
}

/** The lowest value of each designation's band. */
type Bands = Record<Designation, number>;

const PERCENT_BANDS: Bands = { affected: 0, minor: 10, major: 40, destroyed: 80 };

/** Outlets are about 18 in above the floor, and a ceiling 96 in (84 in a manufactured home). */
const BUILDING_DEPTH_BANDS: Bands = { affected: 0, minor: 1, major: 18, destroyed: 96 };
const DEPTH_BANDS: Partial<Record<GuideCategory, Bands>> = {
  home: BUILDING_DEPTH_BANDS,
  business: BUILDING_DEPTH_BANDS,
  manufactured: { affected: 0, minor: 1, major: 1, destroyed: 84 },
};

function findBand(bands: Bands, value: number): Designation {
  return DESIGNATIONS.filter(designation => value >= bands[designation]).pop() ?? 'affected';
}

function isAtLeast(designation: Designation, minimum: Designation): boolean {
  return DESIGNATIONS.indexOf(designation) >= DESIGNATIONS.indexOf(minimum);
}

/** A depth of 0 says nothing about wind or fire damage, so it suggests no designation. */
function suggestFromDepth(evidence: DesignationEvidence): Designation | null {
  const bands = DEPTH_BANDS[getGuideCategory(evidence)];
  return bands && evidence.waterDepthInches ? findBand(bands, evidence.waterDepthInches) : null;
}

/** Lists the entered values that contradict the chosen designation. Warnings never block. */
export function listDesignationWarnings(evidence: DesignationEvidence): DesignationWarning[] {
  const { designation, damagePercent, waterDepthInches, environmentalIssues } = evidence;
  if (designation === null) return [];
  const warnings: DesignationWarning[] = [];
  const addWarning = (
    code: DesignationWarning['code'],
    subject: string,
    suggestedDesignation: Designation,
  ): void => {
    if (suggestedDesignation === designation) return;
    const message = `${subject} suggests ${DESIGNATION_LABELS[suggestedDesignation]}, not ${DESIGNATION_LABELS[designation]}.`;
    warnings.push({ code, suggestedDesignation, message });
  };

  const percentSuggestion = damagePercent === null ? null : findBand(PERCENT_BANDS, damagePercent);
  if (percentSuggestion)
    addWarning('damage_percent', `${damagePercent}% damage`, percentSuggestion);

  // Shallow water does not contradict a higher designation that other damage accounts for.
  const hasOtherCause =
    (percentSuggestion !== null && isAtLeast(percentSuggestion, designation)) ||
    (designation === 'major' && environmentalIssues.includes('fuel_chemical_spill'));
  const depthSuggestion = suggestFromDepth(evidence);
  if (depthSuggestion && (isAtLeast(depthSuggestion, designation) || !hasOtherCause)) {
    const subject = `${formatInteger(waterDepthInches ?? 0)} in of water above the floor`;
    addWarning('water_depth', subject, depthSuggestion);
  }
  return warnings;
}
