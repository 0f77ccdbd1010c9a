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
  | 'basementWaterDepthInches'
  | 'environmentalIssues'
>;

export interface DesignationWarning {
  code: 'damage_percent' | 'water_depth' | 'basement_depth';
  suggestedDesignation: Designation;
  message: string;
}

interface Suggestion extends Pick<DesignationWarning, 'code'> {
  designation: Designation;
  subject: string;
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

/** The usual height of the burner and controls of a furnace or water heater. */
const FURNACE_HEIGHT_INCHES = 12;

function findBand(bands: Bands, value: number): Designation {
  return DESIGNATIONS.filter(designation => value >= bands[designation]).pop() ?? 'affected';
}

function getRank(designation: Designation): number {
  return DESIGNATIONS.indexOf(designation);
}

/** A depth of 0 says nothing about wind or fire damage, so it suggests no designation. */
function listSuggestions(evidence: DesignationEvidence): Suggestion[] {
  const { damagePercent, waterDepthInches, basementWaterDepthInches } = evidence;
  const depthBands = DEPTH_BANDS[getGuideCategory(evidence)];
  const suggestions: Suggestion[] = [];
  if (damagePercent !== null) {
    suggestions.push({
      code: 'damage_percent',
      designation: findBand(PERCENT_BANDS, damagePercent),
      subject: `${damagePercent}% damage`,
    });
  }
  if (depthBands && waterDepthInches) {
    suggestions.push({
      code: 'water_depth',
      designation: findBand(depthBands, waterDepthInches),
      subject: `${formatInteger(waterDepthInches)} in of water above the floor`,
    });
  }
  const basementInches = basementWaterDepthInches ?? 0;
  if (depthBands && basementInches >= FURNACE_HEIGHT_INCHES) {
    suggestions.push({
      code: 'basement_depth',
      designation: 'minor',
      subject: `${formatInteger(basementInches)} in of water in the basement usually floods the furnace or water heater, which`,
    });
  }
  return suggestions;
}

/**
 * The worst evidence decides the designation, so there is one suggestion, and choosing it ends the
 * warning. A warning never blocks.
 */
export function findDesignationWarning(evidence: DesignationEvidence): DesignationWarning | null {
  const { designation, waterDepthInches, environmentalIssues } = evidence;
  const suggestions = listSuggestions(evidence).sort(
    (left, right) => getRank(right.designation) - getRank(left.designation),
  );
  const [worst] = suggestions;
  if (!worst || designation === null || designation === worst.designation) return null;

  // A basement alone gives only a minimum: it may be living space, and other damage is unknown.
  const isMinimumOnly = suggestions.every(({ code }) => code === 'basement_depth');
  const isRaisedByFuel =
    designation === 'major' &&
    Boolean(waterDepthInches) &&
    environmentalIssues.includes('fuel_chemical_spill');
  const isHigher = getRank(designation) > getRank(worst.designation);
  if (isHigher && (isMinimumOnly || isRaisedByFuel)) return null;
  return {
    code: worst.code,
    suggestedDesignation: worst.designation,
    message: `${worst.subject} suggests ${DESIGNATION_LABELS[worst.designation]}, not ${DESIGNATION_LABELS[designation]}.`,
  };
}
