// The county's list decides which addresses are distinct. The server and the phone derive a
// record's link to it with `createPointLinker`; the link changes no field that an assessor entered.
import type { AddressPoint } from '../addresses/addressRoutes';
import { compareStreets } from '../addresses/compareStreets';
import { normalizeAddress } from '../addresses/normalizeAddress';
import { groupItems } from '../groupItems';
import {
  createMatchProfile,
  getProfileDistanceM,
  hasSameMunicipality,
  hasSameStreetKey,
  type MatchProfile,
  type MatchRecord,
  type SiteFields,
  type SiteProfile,
} from './matchProfile';
import { SAME_ADDRESS_RADIUS_M, SIMILAR_ADDRESS_RADIUS_M } from './matchRecords';

export type PointProfile = MatchProfile<AddressPoint & MatchRecord>;

/** The fields that decide a record's link. */
export type LinkFields = SiteFields & Pick<MatchRecord, 'addressPointId'>;

export type PointLinker = (profile: MatchProfile<LinkFields>) => number | null;

interface RankedPoint {
  point: PointProfile;
  distanceM: number;
  /** In the record's municipality, or within 500 m of it. */
  isLocal: boolean;
}

export function createPointProfile(point: AddressPoint): PointProfile {
  return createMatchProfile({
    id: point.addressPointId,
    linkedPointId: Number(point.addressPointId),
    locationSource: 'address_point',
    structureType: null,
    dwellingType: null,
    ...point,
  });
}

/** Sorts `points`: those within 500 m of `site` first, then those in its municipality, then by distance. */
function rankPoints(site: SiteProfile, points: readonly PointProfile[]): RankedPoint[] {
  return points
    .map(point => {
      const distanceM = getProfileDistanceM(site, point) ?? Number.MAX_VALUE;
      const score =
        2 * Number(distanceM <= SAME_ADDRESS_RADIUS_M) + Number(hasSameMunicipality(site, point));
      return { point, distanceM, score, isLocal: score > 0 };
    })
    .sort(
      (left, right) =>
        right.score - left.score ||
        left.distanceM - right.distanceM ||
        Number(left.point.record.id) - Number(right.point.record.id),
    );
}

/** The local points with the street address of `site`, of any unit, best first. */
export function listBuildingPoints(
  site: SiteProfile,
  points: readonly PointProfile[],
): PointProfile[] {
  if (site.houseNumber === null) return [];
  const addressPoints = points.filter(point => hasSameStreetKey(site, point));
  return rankPoints(site, addressPoints)
    .filter(({ isLocal }) => isLocal)
    .map(({ point }) => point);
}

/**
 * Indexes `points`, and returns a lookup of the point with a record's address and unit, in its
 * municipality or within 500 m. A unit that the list lacks is linked to its building's point,
 * because many lists have no units.
 */
export function createPointLinker(points: readonly PointProfile[]): PointLinker {
  const pointsByKey = groupItems(points, point => `${point.streetKey}|${point.unitKey}`);

  function findPointId(profile: MatchProfile<LinkFields>, unitKey: string): number | null {
    const unitPoints = pointsByKey.get(`${profile.streetKey}|${unitKey}`) ?? [];
    const records = listBuildingPoints(profile, unitPoints).map(point => point.record);
    const linked = records.find(({ id }) => id === profile.record.addressPointId) ?? records[0];
    return linked?.linkedPointId ?? null;
  }
  return profile => findPointId(profile, profile.unitKey) ?? findPointId(profile, '');
}

function canBeIntended(site: SiteProfile, { point, isLocal }: RankedPoint): boolean {
  if (!isLocal) return hasSameStreetKey(site, point);
  return (
    site.street.nameWords.join('') === point.street.nameWords.join('') ||
    compareStreets(site.street, point.street) === 'similar'
  );
}

/**
 * The address for "Did you mean …?", with the typed unit; `null` when the list has the typed
 * one. In order: another spelling or suffix at the pin, one that is local, the same one elsewhere.
 */
export function findIntendedAddress(
  site: SiteProfile,
  points: readonly PointProfile[],
): AddressPoint | null {
  if (site.houseNumber === null || listBuildingPoints(site, points).length > 0) return null;
  const sameNumberPoints = points.filter(point => point.houseNumber === site.houseNumber);
  const options = rankPoints(site, sameNumberPoints).filter(option => canBeIntended(site, option));
  const best = options.find(option => option.distanceM <= SIMILAR_ADDRESS_RADIUS_M) ?? options[0];
  if (!best) return null;

  const buildingPoints = listBuildingPoints(best.point, sameNumberPoints);
  const { record, unitKey } =
    buildingPoints.find(point => point.unitKey === site.unitKey) ??
    buildingPoints.find(point => point.unitKey === '') ??
    best.point;
  const { id, linkedPointId, locationSource, structureType, dwellingType, ...point } = record;
  if (unitKey === site.unitKey) return point;
  // A unit that was typed into the street would be lost with that street.
  const { unit } = site.record;
  const isUnitComplete = normalizeAddress(null, unit).unitKey === site.unitKey;
  return { ...point, unit: isUnitComplete ? unit : site.unitKey || null, structureValue: null };
}
