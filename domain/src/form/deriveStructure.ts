// The types are proposed only from evidence about this address. Without any, they stay open.
import { normalizeAddress, proposeStructure } from '../addresses';
import type { DwellingType } from '../enumValues';
import { formatCount } from '../presentation/format';
import type { StructureClassification } from './designationHelp';
import { getCountyPoint, type FormState } from './formSources';
import { splitStreetUnit } from './splitStreetUnit';

export interface DerivedStructure extends StructureClassification {
  /** Tells the assessor where the proposal comes from. */
  note: string | null;
}

const OUTBUILDING_UNIT_KEY = /^(GARAGE|SHED|BARN)\b/;
const APARTMENT_UNIT = /^(apt|apartment|condo|upstairs|downstairs)(?![a-z])/i;
const RECORD_NOTE = 'From the last assessment at this address.';

/** Best first. A record that the form starts from may already correct the county's list. */
function listEvidence({ sources }: FormState): DerivedStructure[] {
  const { template, site } = sources;
  const point = getCountyPoint(sources);
  const proposal = point && proposeStructure(point);
  const isMainStructure = ({ dwellingType }: StructureClassification): boolean =>
    dwellingType !== 'outbuilding';
  const evidence: DerivedStructure[] = [];
  if (template && (template.kind === 'another_visit' || isMainStructure(template))) {
    evidence.push({ ...template, note: RECORD_NOTE });
  }
  if (point && proposal) {
    const unitCount = point.unitCount ?? 1;
    const units = unitCount > 1 ? `, ${formatCount(unitCount, 'unit')}` : '';
    evidence.push({ ...proposal, note: `From county records: ${proposal.label}${units}.` });
  }
  const lastRecord = site?.structures.find(isMainStructure);
  if (lastRecord) evidence.push({ ...lastRecord, note: RECORD_NOTE });
  return evidence.filter(({ structureType }) => structureType !== null);
}

/** The dwelling type that the unit implies, whatever the building as a whole is. */
function getUnitDwellingType(
  { values, sources }: FormState,
  buildingType: DwellingType | null,
): DwellingType | null {
  const kind = sources.template?.kind;
  if (kind === 'another_visit' && !sources.enteredNames.includes('unit')) return null;
  if (OUTBUILDING_UNIT_KEY.test(normalizeAddress(values.street, values.unit).unitKey)) {
    return 'outbuilding';
  }
  const unit = values.unit?.trim() || splitStreetUnit(values.street ?? '').unit;
  const isSharedBuilding = kind === 'another_unit' && buildingType === 'single_family';
  const isApartment = APARTMENT_UNIT.test(unit ?? '') && buildingType !== 'manufactured';
  return isSharedBuilding || isApartment ? 'multi_family' : null;
}

/** The proposed types. The dwelling type also follows an entered structure type. */
export function deriveStructure(state: FormState): DerivedStructure {
  const evidence = listEvidence(state);
  const isTypeEntered = state.sources.enteredNames.includes('structureType');
  const { structureType = null, note = null } =
    (isTypeEntered ? { ...state.values, note: null } : evidence[0]) ?? {};
  if (structureType !== 'residential') return { structureType, dwellingType: null, note };

  const building = evidence.find(({ dwellingType }) => dwellingType !== null);
  const buildingType = building?.dwellingType ?? null;
  const unitType = getUnitDwellingType(state, buildingType);
  return unitType !== null && unitType !== buildingType
    ? { structureType, dwellingType: unitType, note: 'Proposed for this unit.' }
    : { structureType, dwellingType: buildingType, note: building?.note ?? note };
}
