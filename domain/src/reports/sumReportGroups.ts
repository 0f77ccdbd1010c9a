import type { AssessmentFields, RequiredFields } from '../assessments/assessmentFields';
import {
  DESIGNATIONS,
  INSURANCE_ANSWERS,
  STRUCTURE_TYPES,
  type AssessmentStatus,
  type HazardType,
  type InsuranceAnswer,
} from '../enumValues';
import {
  HOME_TYPES,
  OCCUPANCIES,
  PUBLIC_DAMAGE_CATEGORIES,
  REPORT_TOTAL_NAMES,
  type Occupancy,
  type ReportArea,
  type ReportContent,
} from './reportSchemas';

/** The uninsured loss from which 13 CFR 123.3 counts a home or business. */
export const SBA_LOSS_PERCENT = 40;

/** The sums over an incident's non-draft records that share these attributes. */
export interface ReportGroup
  extends
    Pick<RequiredFields, 'municipalityId' | 'structureType' | 'designation'>,
    Pick<
      AssessmentFields,
      'dwellingType' | 'ownerOccupied' | 'primaryResidence' | 'publicAssistanceCategory'
    > {
  municipalityName: string;
  status: AssessmentStatus;
  /** The value of the field that `getPerilInsuranceField` names. */
  insurance: InsuranceAnswer;
  hasSbaLoss: boolean;
  isCounted: boolean;
  isExcluded: boolean;

  recordCount: number;
  dwellingUnitCount: number;
  estimatedLoss: number;
  noValueCount: number;
  addressToVerifyCount: number;
  outstandingPhotoCount: number;
}

type ReportAreas = Pick<ReportContent, 'jurisdiction' | 'municipalities'>;
type HomeKey = Pick<ReportArea['homes'][number], 'isPrimary' | 'homeType' | 'occupancy'>;

export function getPerilInsuranceField(hazardType: HazardType): 'floodInsured' | 'insured' {
  return hazardType === 'flood' ? 'floodInsured' : 'insured';
}

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  createValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map(key => [key, createValue(key)])) as Record<Key, Value>;
}

function createCounts<Key extends string>(keys: readonly Key[]): Record<Key, number> {
  return createRecord(keys, () => 0);
}

function createArea(name: string): ReportArea {
  return {
    name,
    totals: createCounts(REPORT_TOTAL_NAMES),
    changes: null,
    structures: createRecord(STRUCTURE_TYPES, () => ({
      countByDesignation: createCounts(DESIGNATIONS),
      estimatedLoss: 0,
      approvedCount: 0,
    })),
    homes: [],
    publicDamage: createCounts(PUBLIC_DAMAGE_CATEGORIES),
  };
}

function getOccupancy(ownerOccupied: boolean | null): Occupancy {
  if (ownerOccupied === null) return 'unknown';
  return ownerOccupied ? 'owner' : 'non_owner';
}

function compareHomeKeys(left: HomeKey, right: HomeKey): number {
  return (
    Number(right.isPrimary) - Number(left.isPrimary) ||
    HOME_TYPES.indexOf(left.homeType) - HOME_TYPES.indexOf(right.homeType) ||
    OCCUPANCIES.indexOf(left.occupancy) - OCCUPANCIES.indexOf(right.occupancy)
  );
}

function addHomes({ homes, totals }: ReportArea, key: HomeKey, group: ReportGroup): void {
  let row = homes.find(home => compareHomeKeys(home, key) === 0);
  if (!row) {
    row = {
      ...key,
      countByDesignation: createCounts(DESIGNATIONS),
      countByInsurance: createCounts(INSURANCE_ANSWERS),
    };
    homes.push(row);
    homes.sort(compareHomeKeys);
  }
  row.countByDesignation[group.designation] += group.dwellingUnitCount;
  row.countByInsurance[group.insurance] += group.dwellingUnitCount;
  totals.dwellingUnits += group.dwellingUnitCount;
}

function addSbaCounts({ totals }: ReportArea, group: ReportGroup): void {
  if (!group.hasSbaLoss || group.insurance === 'yes') return;
  totals[group.insurance === 'no' ? 'sbaUninsured' : 'sbaInsuranceUnknown'] += group.recordCount;
}

function addGroup(area: ReportArea, group: ReportGroup): void {
  const { totals } = area;
  const { structureType, designation, dwellingType, recordCount, estimatedLoss } = group;
  if (!group.isCounted) {
    totals[group.isExcluded ? 'excluded' : 'duplicates'] += recordCount;
    return;
  }

  const approvedCount = group.status === 'approved' ? recordCount : 0;
  const structure = area.structures[structureType];
  structure.countByDesignation[designation] += recordCount;
  structure.estimatedLoss += estimatedLoss;
  structure.approvedCount += approvedCount;

  totals.counted += recordCount;
  totals[designation] += recordCount;
  totals[structureType] += recordCount;
  totals.estimatedLoss += estimatedLoss;
  totals.approved += approvedCount;
  totals.unreviewed += group.status === 'submitted' ? recordCount : 0;
  totals.withoutValue += group.noValueCount;
  totals.addressesToVerify += group.addressToVerifyCount;
  totals.outstandingPhotos += group.outstandingPhotoCount;

  if (structureType === 'public_infrastructure') {
    area.publicDamage[group.publicAssistanceCategory ?? 'uncategorized'] += estimatedLoss;
    totals.publicDamage += estimatedLoss;
  } else if (structureType === 'business') {
    addSbaCounts(area, group);
  } else if (structureType === 'residential' && dwellingType !== 'outbuilding') {
    const key: HomeKey = {
      isPrimary: group.primaryResidence !== false,
      homeType: dwellingType ?? 'unknown',
      occupancy: getOccupancy(group.ownerOccupied),
    };
    addHomes(area, key, group);
    addSbaCounts(area, group);
  }
}

/** Computes the figures of the jurisdiction and of each municipality, and their changes. */
export function sumReportGroups(
  jurisdictionName: string,
  groups: readonly ReportGroup[],
  previousReport: ReportAreas | null,
): ReportAreas {
  const previousAreasById = new Map(previousReport?.municipalities.map(area => [area.id, area]));
  // A municipality that has lost all its records remains, so that its decrease is reported.
  const areasById = new Map([...previousAreasById].map(([id, { name }]) => [id, createArea(name)]));
  const jurisdiction = createArea(jurisdictionName);
  for (const group of groups) {
    const area = areasById.get(group.municipalityId) ?? createArea(group.municipalityName);
    areasById.set(group.municipalityId, area);
    area.name = group.municipalityName;
    addGroup(area, group);
    addGroup(jurisdiction, group);
  }

  const addChanges = (area: ReportArea, previousArea: ReportArea | undefined): ReportArea => ({
    ...area,
    changes:
      previousReport &&
      createRecord(
        REPORT_TOTAL_NAMES,
        name => area.totals[name] - (previousArea?.totals[name] ?? 0),
      ),
  });
  return {
    jurisdiction: addChanges(jurisdiction, previousReport?.jurisdiction),
    municipalities: [...areasById]
      .map(([id, area]) => ({ id, ...addChanges(area, previousAreasById.get(id)) }))
      .sort((left, right) => left.name.localeCompare(right.name, 'en-US')),
  };
}
