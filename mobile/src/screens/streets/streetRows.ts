import {
  GEOCODE_RADIUS_M,
  getDistanceM,
  getStreetSide,
  normalizeAddress,
  splitStreetLine,
  type Position,
  type StreetSide,
} from '@aftermark/domain';
import { needsVisit } from '../../rules/streetRules';
import type { StreetAddress } from '../../types/streets';

/** The addresses that share a house number on one street. */
export interface Building {
  /** The id of its first point. */
  id: string;
  number: string;
  side: StreetSide;
  addresses: StreetAddress[];
}

export interface StreetFilter {
  side: StreetSide | null;
  isUnvisitedOnly: boolean;
  isDescending: boolean;
}

export type StreetRow =
  | { kind: 'building'; key: string; building: Building }
  | { kind: 'house' | 'unit'; key: string; building: Building; address: StreetAddress };

export function groupBuildings(addresses: readonly StreetAddress[]): Building[] {
  const buildingsByKey = new Map<string, Building>();
  for (const address of addresses) {
    const { addressPointId, street } = address.point;
    const houseNumber = normalizeAddress(street).houseNumber!;
    const key = houseNumber + address.streetId;
    const building = buildingsByKey.get(key) ?? {
      id: addressPointId,
      number: splitStreetLine(street).number,
      side: getStreetSide(houseNumber),
      addresses: [],
    };
    building.addresses.push(address);
    buildingsByKey.set(key, building);
  }
  return [...buildingsByKey.values()];
}

export function filterBuildings(buildings: readonly Building[], filter: StreetFilter): Building[] {
  const matches = buildings.filter(
    ({ side, addresses }) =>
      side === (filter.side ?? side) && (!filter.isUnvisitedOnly || addresses.some(needsVisit)),
  );
  return filter.isDescending ? matches.reverse() : matches;
}

/** One row for each of `buildings`, followed by those of its units if it is expanded. */
export function listStreetRows(
  buildings: readonly Building[],
  expandedIds: readonly string[],
  { isUnvisitedOnly }: StreetFilter,
): StreetRow[] {
  return buildings.flatMap<StreetRow>(building => {
    const { id, addresses } = building;
    if (addresses.length === 1) return { kind: 'house', key: id, building, address: addresses[0]! };
    const unitRows = (expandedIds.includes(id) ? addresses : [])
      .filter(address => !isUnvisitedOnly || needsVisit(address))
      .map<StreetRow>(address => ({
        kind: 'unit',
        key: address.point.addressPointId,
        building,
        address,
      }));
    return [{ kind: 'building', key: `building-${id}`, building }, ...unitRows];
  });
}

/** `null` when `position` is not at the street. */
export function findNearestBuilding(
  buildings: readonly Building[],
  position: Position | null,
): { id: string; distanceM: number } | null {
  let nearest = null;
  for (const { id, addresses } of position ? buildings : []) {
    const distanceM = getDistanceM(position!, addresses[0]!.point);
    if (distanceM < (nearest?.distanceM ?? GEOCODE_RADIUS_M)) nearest = { id, distanceM };
  }
  return nearest;
}
