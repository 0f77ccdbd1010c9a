import { getDistanceM, type Position } from '../geography/position';
import type { AddressPoint } from './addressRoutes';
import { foldText } from './addressWords';
import { NEARBY_ADDRESS_COUNT } from './nearbyAddresses';
import { normalizeAddress, type NormalizedAddress } from './normalizeAddress';

/** A partly typed street line. */
export interface AddressSearch extends NormalizedAddress {
  foldedText: string;
  /** The name key of a matching address starts with one of these. */
  namePrefixes: string[];
}

function listNameWords({ street }: NormalizedAddress): string[] {
  const { nameWords, suffix, postDirectional } = street;
  return [...nameWords, suffix?.fullName, postDirectional?.fullName].filter(
    word => word !== undefined,
  );
}

/** The street spelled out, without the leading directional that people omit: "MAINSTREET". */
export function getNameKey(address: NormalizedAddress): string {
  return listNameWords(address).join('');
}

export function parseAddressSearch(text: string): AddressSearch {
  const address = normalizeAddress(text);
  const words = listNameWords(address);
  // The last word may be unfinished: "St" is short for "Street" and also the start of "State".
  const asTyped = [...words.slice(0, -1), ...address.street.typedWords.slice(-1)];
  const namePrefixes = [...new Set([words.join(''), asTyped.join('')])].filter(Boolean);
  return { ...address, foldedText: foldText(text), namePrefixes };
}

function matchesSearch(search: AddressSearch, street: string): boolean {
  if (foldText(street).startsWith(search.foldedText)) return true;
  const address = normalizeAddress(street);
  const { preDirectional } = search.street;
  return (
    (search.houseNumber === null || search.houseNumber === address.houseNumber) &&
    (!preDirectional || preDirectional === address.street.preDirectional) &&
    search.namePrefixes.some(prefix => getNameKey(address).startsWith(prefix))
  );
}

/** Up to `limit` buildings among `points` that match `search`, nearest to `position` first. */
export function selectSuggestions(
  search: AddressSearch,
  points: readonly AddressPoint[],
  position: Position | null,
  limit = NEARBY_ADDRESS_COUNT,
): AddressPoint[] {
  const pointsByBuilding = new Map<string, AddressPoint>();
  for (const point of points) {
    const key = [point.street, point.municipalityId, point.postalCode].join();
    if (point.unit === null || !pointsByBuilding.has(key)) pointsByBuilding.set(key, point);
  }
  return [...pointsByBuilding.values()]
    .filter(point => matchesSearch(search, point.street))
    .map(point => ({ point, distanceM: position ? getDistanceM(position, point) : 0 }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .slice(0, limit)
    .map(({ point }) =>
      point.unit === null ? point : { ...point, unit: null, structureValue: null },
    );
}
