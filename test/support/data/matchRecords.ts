import {
  createMatchProfile,
  offsetPosition,
  type GroupRecord,
  type MatchProfile,
} from '@aftermark/domain';

export type RecordOverrides = Partial<GroupRecord> & { eastM?: number };

/** A submitted house at 12 Main St, `eastM` meters from a fixed origin. */
export function createProfile(
  id: string,
  { eastM = 0, ...overrides }: RecordOverrides = {},
): MatchProfile<GroupRecord> {
  return createMatchProfile({
    id,
    municipalityId: 'millbrook',
    street: '12 Main St',
    unit: null,
    ...offsetPosition({ lat: 44.2, lng: -72.5 }, eastM, 0),
    locationSource: 'gps',
    addressPointId: null,
    structureType: 'residential',
    dwellingType: null,
    status: 'submitted',
    exclusionReason: null,
    designation: 'minor',
    visitedAt: new Date(0).toISOString(),
    createdAt: '',
    confirmedSameId: null,
    supersedesId: null,
    ...overrides,
  });
}
