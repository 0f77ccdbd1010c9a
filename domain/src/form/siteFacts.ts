import { GEOCODE_RADIUS_M, type AddressPoint } from '../addresses';
import { compareStreets } from '../addresses/compareStreets';
import {
  createPointProfile,
  findIntendedAddress,
  listBuildingPoints,
  type LinkFields,
  type PointProfile,
} from '../duplicates/countyLink';
import {
  createMatchProfile,
  getProfileDistanceM,
  hasSameMunicipality,
  hasSameStreetKey,
  type MatchRecord,
  type SiteProfile,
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
  /** Without `point`: the county's list does not support a pin at this position. */
  isPinOffStreet: boolean;
  /** Without `point`: the local point of the same street with the closest house number. */
  neighborPoint: AddressPoint | null;
  /** Of the other records at the address: those of the same unit first, then the newest. */
  structures: (StructureClassification & { unitKey: string })[];
}

export function toSiteQuery(fields: SiteQuery): SiteQuery {
  const { incidentId, municipalityId, addressPointId, lat, lng, locationSource } = fields;
  const street = fields.street?.trim().slice(0, LIMITS.streetLength) || null;
  const unit = fields.unit?.trim().slice(0, LIMITS.unitLength) || null;
  return { incidentId, municipalityId, street, unit, addressPointId, lat, lng, locationSource };
}

function isOnSameStreet(site: SiteProfile, point: PointProfile): boolean {
  return compareStreets(site.street, point.street) === 'similar';
}

function isWithinRadius(site: SiteProfile, point: PointProfile, radiusM: number): boolean {
  return (getProfileDistanceM(site, point) ?? Infinity) <= radiusM;
}

function findNeighbor(site: SiteProfile, points: PointProfile[]): PointProfile | undefined {
  const parseNumber = ({ houseNumber }: SiteProfile): number =>
    Number(/\d+/.exec(houseNumber ?? '')?.[0] ?? 0);
  const getNumberGap = (point: PointProfile): number =>
    Math.abs(parseNumber(point) - parseNumber(site));
  return points
    .filter(point => isOnSameStreet(site, point))
    .filter(
      point =>
        hasSameMunicipality(site, point) || isWithinRadius(site, point, SAME_ADDRESS_RADIUS_M),
    )
    .sort((left, right) => getNumberGap(left) - getNumberGap(right))[0];
}

/** A rural address has no point around it, so only points of other streets count against the pin. */
function isPinOnStreet(site: SiteProfile, neighbor: PointProfile, points: PointProfile[]): boolean {
  const nearbyPoints = points.filter(point => isWithinRadius(site, point, GEOCODE_RADIUS_M));
  return (
    isWithinRadius(site, neighbor, SAME_ADDRESS_RADIUS_M) &&
    (nearbyPoints.length === 0 || nearbyPoints.some(point => isOnSameStreet(site, point)))
  );
}

/**
 * `points` and `records` may include unrelated ones. `records` are sorted newest first. With
 * `hasNeighbors`, `points` include those around the pin and the street's closest house numbers.
 */
export function createSiteFacts(
  query: SiteQuery,
  points: readonly AddressPoint[],
  records: readonly MatchRecord[],
  hasNeighbors = false,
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
    !isWithinRadius(site, building, SAME_ADDRESS_RADIUS_M) &&
    pointProfiles.some(
      other => hasSameStreetKey(building, other) && !hasSameMunicipality(building, other),
    );
  const isUnlisted = hasNeighbors && !building && site.houseNumber !== null;
  const neighbor = isUnlisted ? findNeighbor(site, pointProfiles) : undefined;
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
    isPinOffStreet: isUnlisted && !(neighbor && isPinOnStreet(site, neighbor, pointProfiles)),
    neighborPoint: neighbor ? points[pointProfiles.indexOf(neighbor)]! : null,
    structures: [
      ...structures.filter(({ unitKey }) => unitKey === site.unitKey).slice(0, STRUCTURE_LIMIT),
      ...structures.filter(({ unitKey }) => unitKey !== site.unitKey).slice(0, STRUCTURE_LIMIT),
    ],
  };
}
