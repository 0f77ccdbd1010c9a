import type { AddressPoint } from '../addresses';
import {
  createPointProfile,
  findIntendedAddress,
  listBuildingPoints,
  type LinkFields,
} from '../duplicates/countyLink';
import {
  createMatchProfile,
  getProfileDistanceM,
  hasSameMunicipality,
  hasSameStreetKey,
  type MatchRecord,
} from '../duplicates/matchProfile';
import { isSameSite, SAME_ADDRESS_RADIUS_M } from '../duplicates/matchRecords';
import { LIMITS } from '../limits';
import type { StructureClassification } from './designationHelp';

const STRUCTURE_LIMIT = 10;

export interface SiteQuery extends LinkFields {
  incidentId: string;
}

/** What the county's list and the incident's other records say about an address. */
export interface SiteFacts {
  /** The `SiteQuery` as JSON, by which the reducer discards a late result. */
  queryKey: string;
  /** The county's point with this address, near the pin or in the municipality. */
  point: AddressPoint | null;
  /** Another municipality has the address too, and `point` is not near the pin. */
  isAmbiguous: boolean;
  /** Without `point`: the address that the county has elsewhere, or nearly has. */
  intendedPoint: AddressPoint | null;
  /** Of the other records at the address: those of the same unit first, then the newest. */
  structures: (StructureClassification & { unitKey: string })[];
}

export function toSiteQuery(fields: SiteQuery): SiteQuery {
  const { incidentId, municipalityId, addressPointId, lat, lng, locationSource } = fields;
  const street = fields.street?.trim().slice(0, LIMITS.streetLength) || null;
  const unit = fields.unit?.trim().slice(0, LIMITS.unitLength) || null;
  return { incidentId, municipalityId, street, unit, addressPointId, lat, lng, locationSource };
}

/** `points` and `records` may include unrelated ones. `records` are sorted newest first. */
export function createSiteFacts(
  query: SiteQuery,
  points: readonly AddressPoint[],
  records: readonly MatchRecord[],
): SiteFacts {
  const site = createMatchProfile({ ...query, id: '', structureType: null, dwellingType: null });
  const pointProfiles = points.map(createPointProfile);
  const buildingPoints = listBuildingPoints(site, pointProfiles);
  const match =
    buildingPoints.find(({ unitKey }) => unitKey === site.unitKey) ??
    buildingPoints.find(({ unitKey }) => unitKey === '');
  const building = match ?? buildingPoints[0];
  const point = building ? points[pointProfiles.indexOf(building)]! : null;
  const isAmbiguous =
    building !== undefined &&
    (getProfileDistanceM(site, building) ?? Infinity) > SAME_ADDRESS_RADIUS_M &&
    pointProfiles.some(
      other => hasSameStreetKey(building, other) && !hasSameMunicipality(building, other),
    );
  const structures = records
    .map(createMatchProfile)
    .filter(other => isSameSite(building ?? site, other))
    .map(({ unitKey, record: { structureType, dwellingType } }) => ({
      unitKey,
      structureType,
      dwellingType,
    }));
  return {
    queryKey: JSON.stringify(toSiteQuery(query)),
    point: point && !match ? { ...point, unit: null, structureValue: null } : point,
    isAmbiguous,
    intendedPoint: findIntendedAddress(site, pointProfiles),
    structures: [
      ...structures.filter(({ unitKey }) => unitKey === site.unitKey).slice(0, STRUCTURE_LIMIT),
      ...structures.filter(({ unitKey }) => unitKey !== site.unitKey).slice(0, STRUCTURE_LIMIT),
    ],
  };
}
