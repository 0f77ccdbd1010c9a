import {
  DESIGNATIONS,
  STRUCTURE_TYPES,
  SUBMITTED_STATUSES,
  type AssessmentStatus,
  type Bounds,
  type CountedTotals,
  type Designation,
  type IncidentSummary,
  type StructureType,
} from '@aftermark/domain';

type Measure =
  'recordCount' | 'estimatedLoss' | 'noValueCount' | 'likelyDuplicateCount' | 'excludedCount';

/** Measures and bounding box of the records that share these attributes. */
export interface RecordGroup extends Bounds, Record<Measure, number> {
  municipalityId: string;
  municipalityName: string;
  designation: Designation;
  structureType: StructureType;
  status: AssessmentStatus;
  isCounted: boolean;
}

type GroupTotals = CountedTotals &
  Pick<
    IncidentSummary,
    | 'likelyDuplicateCount'
    | 'excludedCount'
    | 'uncountedTotal'
    | 'countByStatus'
    | 'noValueCount'
    | 'municipalities'
    | 'bounds'
  >;

function sumMeasure(groups: RecordGroup[], measure: Measure): number {
  return groups.reduce((total, group) => total + group[measure], 0);
}

function countByAttribute<Value extends string>(
  groups: RecordGroup[],
  attribute: keyof RecordGroup,
  values: readonly Value[],
): Record<Value, number> {
  const entries = values.map(value => [
    value,
    sumMeasure(
      groups.filter(group => group[attribute] === value),
      'recordCount',
    ),
  ]);
  return Object.fromEntries(entries);
}

function getTotals(groups: RecordGroup[]): CountedTotals {
  return {
    countedTotal: sumMeasure(groups, 'recordCount'),
    countByDesignation: countByAttribute(groups, 'designation', DESIGNATIONS),
    countByStructureType: countByAttribute(groups, 'structureType', STRUCTURE_TYPES),
    estimatedLossTotal: sumMeasure(groups, 'estimatedLoss'),
  };
}

function getMunicipalityTotals(groups: RecordGroup[]): IncidentSummary['municipalities'] {
  const namesById = new Map(groups.map(group => [group.municipalityId, group.municipalityName]));
  return [...namesById]
    .map(([municipalityId, name]) => ({
      municipalityId,
      name,
      ...getTotals(groups.filter(group => group.municipalityId === municipalityId)),
    }))
    .sort(
      (left, right) =>
        right.countedTotal - left.countedTotal || left.name.localeCompare(right.name),
    );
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

export function sumRecordGroups(groups: RecordGroup[]): GroupTotals {
  const countedGroups = groups.filter(group => group.isCounted);
  const uncountedGroups = groups.filter(group => !group.isCounted);
  return {
    ...getTotals(countedGroups),
    likelyDuplicateCount: sumMeasure(uncountedGroups, 'likelyDuplicateCount'),
    excludedCount: sumMeasure(uncountedGroups, 'excludedCount'),
    uncountedTotal: sumMeasure(uncountedGroups, 'recordCount'),
    countByStatus: countByAttribute(groups, 'status', SUBMITTED_STATUSES),
    noValueCount: sumMeasure(countedGroups, 'noValueCount'),
    municipalities: getMunicipalityTotals(countedGroups),
    bounds: countedGroups.reduce<Bounds | null>(mergeBounds, null),
  };
}
