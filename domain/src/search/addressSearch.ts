import type { AddressPoint } from '../addresses/addressRoutes';
import { foldText } from '../addresses/addressWords';
import { NEARBY_ADDRESS_COUNT } from '../addresses/nearbyAddresses';
import { normalizeAddress, type NormalizedAddress } from '../addresses/normalizeAddress';
import { getDistanceM, type Position } from '../geography/position';
import { buildStreetPattern } from './streetPattern';

/** A partly typed street line. */
export interface AddressSearch extends NormalizedAddress {
  foldedText: string;
  /** The name key of a matching address starts with one of these. */
  namePrefixes: string[];
  /** Finds the typed name at any word of a street as the county spells it; `null` without a name. */
  namePattern: RegExp | null;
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
  const pattern = buildStreetPattern(address.street.typedWords.join(' '));
  const namePattern = pattern === null ? null : new RegExp(pattern, 'i');
  return { ...address, foldedText: foldText(text), namePrefixes, namePattern };
}

/** 0 when the street's name starts with `search`, 1 when a later word does, and `null` otherwise. */
function rankStreet(search: AddressSearch, street: string): 0 | 1 | null {
  if (foldText(street).startsWith(search.foldedText)) return 0;
  const address = normalizeAddress(street);
  const { preDirectional } = search.street;
  if (search.houseNumber !== null && search.houseNumber !== address.houseNumber) return null;
  if (preDirectional && preDirectional !== address.street.preDirectional) return null;
  if (search.namePrefixes.some(prefix => getNameKey(address).startsWith(prefix))) return 0;
  // Without the suffix, so that "5 St" does not list number 5 of every "St".
  const name = (address.street.suffix ? street.replace(/ \S+$/, '') : street).replace(/^\d+ /, '');
  return search.namePattern?.test(name) ? 1 : null;
}

/** Up to `limit` buildings among `points` that match `search`, by rank and then by distance. */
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
    .flatMap(point => {
      const rank = rankStreet(search, point.street);
      if (rank === null) return [];
      return { point, rank, distanceM: position ? getDistanceM(position, point) : 0 };
    })
    .sort((left, right) => left.rank - right.rank || left.distanceM - right.distanceM)
    .slice(0, limit)
    .map(({ point }) =>
      point.unit === null ? point : { ...point, unit: null, structureValue: null },
    );
}
