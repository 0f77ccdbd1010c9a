// The one reducer behind the overview, the list counts and the report. A new figure is a measure or
// an attribute of `RecordGroup`, and a line here.
import type { AssessmentFields, RequiredFields } from '../assessments/assessmentFields';
import {
  DESIGNATIONS,
  INSURANCE_ANSWERS,
  STRUCTURE_TYPES,
  type AssessmentStatus,
  type HazardType,
  type InsuranceAnswer,
} from '../enumValues';
import type { Bounds } from '../geography/position';
import { createKeyedRecord } from '../groupItems';
import {
  DAMAGE_GROUPS,
  getDamageGroup,
  isHomeGroup,
  type DamageGroupCounts,
} from '../overview/damageGroups';
import { SUBMITTED_STATUSES, type IncidentSummary } from '../overview/incidentSummary';
import type { LossSum } from '../overview/lossSum';
import {
  HOME_TYPES,
  OCCUPANCIES,
  PUBLIC_DAMAGE_CATEGORIES,
  REPORT_TOTAL_NAMES,
  type Occupancy,
  type ReportArea,
} from './reportSchemas';

/** The uninsured loss from which 13 CFR 123.3 counts a home or business. */
export const SBA_LOSS_PERCENT = 40;
export const SBA_THRESHOLD_COUNT = 25;

export interface GroupAttributes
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
  /** `null` when neither a percent nor the values give the share of the loss. */
  hasSbaLoss: boolean | null;
  /** True only for properties. The other records are visits and no-damage properties. */
  isCounted: boolean;
}

/** Lengths of work lists, which also hold records that no total counts. */
const WORK_COUNT_NAMES = [
  'likelyDuplicateCount',
  'undecidedPropertyCount',
  'specialNeedsCount',
  'specialNeedsWithoutPowerCount',
  'environmentalIssueCount',
] as const;
type WorkCountName = (typeof WORK_COUNT_NAMES)[number];

export interface GroupMeasures extends Bounds, Record<WorkCountName, number> {
  recordCount: number;
  dwellingUnitCount: number;
  displacedUnitCount: number;
  /** Dwelling units whose occupants are recorded as displaced or as not displaced. */
  displacementAnswerCount: number;
  /** Covers `recordCount` minus `noValueCount` records. */
  estimatedLoss: number;
  noValueCount: number;
  addressToVerifyCount: number;
  outstandingPhotoCount: number;
  outstandingPhotoRecordCount: number;
  reviewableCount: number;
  excludedCount: number;
}

/** The measures of the records that share the attributes. */
export type RecordGroup = GroupAttributes & GroupMeasures;

export interface Figures extends Omit<ReportArea, 'name' | 'changes' | 'previousBreakdown'> {
  /** The figures that a report does not store. */
  overview: Pick<
    IncidentSummary,
    | WorkCountName
    | 'countByStatus'
    | 'uncountedTotal'
    | 'outstandingPhotoAssessmentCount'
    | 'bounds'
  >;
}

type HomeKey = Pick<ReportArea['homes'][number], 'isPrimary' | 'homeType' | 'occupancy'>;

export function getPerilInsuranceField(hazardType: HazardType): 'floodInsured' | 'insured' {
  return hazardType === 'flood' ? 'floodInsured' : 'insured';
}

function createCounts<Key extends string>(keys: readonly Key[]): Record<Key, number> {
  return createKeyedRecord(keys, () => 0);
}

export function createDamageGroupCounts(): DamageGroupCounts {
  return createKeyedRecord(DAMAGE_GROUPS, () => createCounts(DESIGNATIONS));
}

export function getTotalLoss(
  totals: Pick<ReportArea['totals'], 'estimatedLoss' | 'counted' | 'withoutValue'>,
): LossSum {
  const { estimatedLoss, counted: propertyCount, withoutValue: noValueCount } = totals;
  return { estimatedLoss, propertyCount, noValueCount };
}

function createFigures(): Figures {
  return {
    totals: createCounts(REPORT_TOTAL_NAMES),
    structures: createKeyedRecord(STRUCTURE_TYPES, () => ({
      countByDesignation: createCounts(DESIGNATIONS),
      estimatedLoss: 0,
      approvedCount: 0,
    })),
    homes: [],
    publicDamage: createCounts(PUBLIC_DAMAGE_CATEGORIES),
    breakdown: {
      countsByGroup: createDamageGroupCounts(),
      displacement: { displacedCount: 0, answeredCount: 0 },
      sbaMajorWithoutPercent: 0,
      noValueCountByStructureType: createCounts(STRUCTURE_TYPES),
      publicSitesByCategory: createKeyedRecord(PUBLIC_DAMAGE_CATEGORIES, () => ({
        propertyCount: 0,
        noValueCount: 0,
      })),
    },
    overview: {
      ...createCounts(WORK_COUNT_NAMES),
      countByStatus: createCounts(SUBMITTED_STATUSES),
      uncountedTotal: 0,
      outstandingPhotoAssessmentCount: 0,
      bounds: null,
    },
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

function addHomes(
  { homes, totals, breakdown }: Figures,
  group: RecordGroup,
  isPrimary: boolean,
): void {
  const key: HomeKey = {
    isPrimary,
    homeType: HOME_TYPES.find(homeType => homeType === group.dwellingType) ?? 'unknown',
    occupancy: getOccupancy(group.ownerOccupied),
  };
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
  if (!isPrimary) return;
  breakdown.displacement.displacedCount += group.displacedUnitCount;
  breakdown.displacement.answeredCount += group.displacementAnswerCount;
}

function addSbaCounts({ totals, breakdown }: Figures, group: RecordGroup, count: number): void {
  const { insurance, hasSbaLoss, designation } = group;
  if (insurance === 'yes') return;
  if (hasSbaLoss) totals[insurance === 'no' ? 'sbaUninsured' : 'sbaInsuranceUnknown'] += count;
  if (hasSbaLoss === null && designation === 'major') breakdown.sbaMajorWithoutPercent += count;
}

function addPublicDamage({ totals, publicDamage, breakdown }: Figures, group: RecordGroup): void {
  const category = group.publicAssistanceCategory ?? 'uncategorized';
  publicDamage[category] += group.estimatedLoss;
  totals.publicDamage += group.estimatedLoss;
  breakdown.publicSitesByCategory[category].propertyCount += group.recordCount;
  breakdown.publicSitesByCategory[category].noValueCount += group.noValueCount;
}

function mergeBounds(left: Bounds | null, right: Bounds): Bounds {
  const { south, west, north, east } = left ?? right;
  return {
    south: Math.min(south, right.south),
    west: Math.min(west, right.west),
    north: Math.max(north, right.north),
    east: Math.max(east, right.east),
  };
}

function addOverviewFigures({ overview }: Figures, group: RecordGroup): void {
  for (const name of WORK_COUNT_NAMES) overview[name] += group[name];
  if (group.status !== 'draft') overview.countByStatus[group.status] += group.reviewableCount;
  if (!group.isCounted) {
    overview.uncountedTotal += group.recordCount;
    return;
  }
  overview.outstandingPhotoAssessmentCount += group.outstandingPhotoRecordCount;
  overview.bounds = mergeBounds(overview.bounds, group);
}

export type HeadlineGroup = Pick<
  RecordGroup,
  'isCounted' | 'designation' | 'recordCount' | 'estimatedLoss' | 'noValueCount'
>;

/** The part of the reducer that a list needs: the count, the designations and the loss. */
export function addHeadlineTotals({ totals }: Figures, group: HeadlineGroup): void {
  if (!group.isCounted) return;
  totals.counted += group.recordCount;
  totals[group.designation] += group.recordCount;
  totals.estimatedLoss += group.estimatedLoss;
  totals.withoutValue += group.noValueCount;
}

function addGroup(figures: Figures, group: RecordGroup): void {
  const { totals, breakdown } = figures;
  const { structureType, designation, recordCount, estimatedLoss } = group;
  addOverviewFigures(figures, group);
  if (!group.isCounted) {
    totals.excluded += group.excludedCount;
    totals.duplicates += group.reviewableCount;
    return;
  }

  const approvedCount = group.status === 'approved' ? recordCount : 0;
  const structure = figures.structures[structureType];
  structure.countByDesignation[designation] += recordCount;
  structure.estimatedLoss += estimatedLoss;
  structure.approvedCount += approvedCount;

  addHeadlineTotals(figures, group);
  totals[structureType] += recordCount;
  totals.approved += approvedCount;
  totals.unreviewed += group.status === 'submitted' ? recordCount : 0;
  totals.addressesToVerify += group.addressToVerifyCount;
  totals.outstandingPhotos += group.outstandingPhotoCount;
  breakdown.noValueCountByStructureType[structureType] += group.noValueCount;

  const damageGroup = getDamageGroup(group);
  const count = isHomeGroup(damageGroup) ? group.dwellingUnitCount : recordCount;
  breakdown.countsByGroup[damageGroup][designation] += count;
  if (isHomeGroup(damageGroup)) addHomes(figures, group, damageGroup === 'homes');
  if (damageGroup === 'homes' || damageGroup === 'businesses') addSbaCounts(figures, group, count);
  if (damageGroup === 'publicSites') addPublicDamage(figures, group);
}

export function sumRecordGroups(groups: readonly RecordGroup[]): Figures {
  const figures = createFigures();
  for (const group of groups) addGroup(figures, group);
  return figures;
}

/** The figures of each municipality in `groups` or in `requiredMunicipalities`, by name. */
export function sumByMunicipality(
  groups: readonly RecordGroup[],
  requiredMunicipalities: readonly { id: string; name: string }[] = [],
): { id: string; name: string; figures: Figures }[] {
  const namesById = new Map(requiredMunicipalities.map(({ id, name }) => [id, name]));
  for (const group of groups) namesById.set(group.municipalityId, group.municipalityName);
  const areasById = new Map(
    [...namesById].map(([id, name]) => [id, { id, name, figures: createFigures() }]),
  );
  for (const group of groups) addGroup(areasById.get(group.municipalityId)!.figures, group);
  return [...areasById.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en-US'),
  );
}
