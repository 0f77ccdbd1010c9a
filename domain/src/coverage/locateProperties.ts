import type { AddressPoint } from '../addresses/addressRoutes';
import type { Assessment } from '../assessments/assessmentSchemas';
import {
  createPointLinker,
  createPointProfile,
  listBuildingPoints,
  type LinkFields,
  type PointProfile,
} from '../duplicates/countyLink';
import { createMatchProfile, type SiteFields } from '../duplicates/matchProfile';
import { groupItems } from '../groupItems';
import { compareVisitPrecedence } from '../properties/selectPrimaryVisit';
import type { LocatedProperty } from './addressState';

/** A record or a team summary. A submission that the server has not grouped yet has `isCounted`. */
export type CoverageVisit = LinkFields &
  Pick<
    Assessment,
    | 'id'
    | 'status'
    | 'propertyId'
    | 'isCounted'
    | 'supersededById'
    | 'dwellingType'
    | 'designation'
    | 'visitedAt'
  >;

/** Indexes `points`, and returns a lookup of the ids of the units in the building at an address. */
function createUnitLookup(points: readonly PointProfile[]): (site: SiteFields) => string[] {
  const unitPoints = points.filter(point => point.unitKey !== '');
  const unitsByStreetKey = groupItems(unitPoints, point => point.streetKey);
  return site => {
    const profile = createMatchProfile(site);
    const units = unitsByStreetKey.get(profile.streetKey) ?? [];
    return listBuildingPoints(profile, units).map(point => point.record.addressPointId);
  };
}

/** The visits of each property, by precedence, without those that a correction has replaced. */
function groupVisits(visits: readonly CoverageVisit[]): Map<string, CoverageVisit[]> {
  const sortedVisits = visits
    .filter(visit => (visit.propertyId || visit.isCounted) && !visit.supersededById)
    .sort(compareVisitPrecedence);
  return groupItems(sortedVisits, visit => visit.propertyId ?? visit.id);
}

/**
 * The properties at each of `points`, by `addressPointId`. A property is at its linked point, and a
 * multi-family one without a unit also at each unit of its building. `visits` must have all visits
 * of a property, and `points` all points with a visit's street address.
 */
export function locateProperties(
  points: readonly AddressPoint[],
  visits: readonly CoverageVisit[],
): Map<string, LocatedProperty[]> {
  const pointProfiles = points.map(createPointProfile);
  const findLinkedPointId = createPointLinker(pointProfiles);
  const listUnitIds = createUnitLookup(pointProfiles);
  const propertiesByPointId = new Map<string, LocatedProperty[]>();

  for (const [id, propertyVisits] of groupVisits(visits)) {
    const primary = propertyVisits.find(visit => visit.id === id);
    if (!primary?.designation) continue;
    const rankedVisits = [primary, ...propertyVisits.filter(visit => visit !== primary)];
    const profiles = rankedVisits.map(createMatchProfile);
    const linkedPointId = profiles.map(findLinkedPointId).find(Boolean);
    const isWholeBuilding =
      profiles[0]!.unitKey === '' &&
      rankedVisits.find(visit => visit.dwellingType)?.dwellingType === 'multi_family';

    const pointIds = new Set(isWholeBuilding ? listUnitIds(primary) : []);
    if (linkedPointId) pointIds.add(String(linkedPointId));
    const { isCounted, designation } = primary;
    const visitTimes = propertyVisits.map(visit => visit.visitedAt!).sort();
    const property = { id, isCounted, designation, lastVisitedAt: visitTimes.at(-1)! };
    for (const pointId of pointIds) {
      if (!propertiesByPointId.get(pointId)?.push(property))
        propertiesByPointId.set(pointId, [property]);
    }
  }
  return propertiesByPointId;
}
