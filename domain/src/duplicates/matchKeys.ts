import { listRangeNumbers, removeHyphen } from '../addresses/compareHouseNumbers';
import { getTileKey, listTileKeysAround } from '../geography/tiles';
import {
  SAME_POSITION_RADIUS_M,
  SIMILAR_ADDRESS_RADIUS_M,
  type MatchProfile,
} from './matchRecords';

/** Tiles of 38 m. */
const CELL_ZOOM = 20;
/** Tiles of 600 m. */
const HOUSE_NUMBER_ZOOM = 16;
/** Replaces the house number in the `numberKey` of every range, such as "12-16". */
const RANGE_MARKER = '-';

/** The values to store with a record. Each but `unitKey` needs an index after the incident id. */
export interface MatchKeys {
  streetKey: string | null;
  unitKey: string;
  /** The tile of the position. */
  cellKey: number | null;
  /** The house number within a coarse tile. */
  numberKey: string | null;
}

/** Every match of a record has a stored key, address point or photo hash in one of these lists. */
export interface SearchKeys {
  streetKeys: string[];
  cellKeys: number[];
  numberKeys: string[];
  addressPointIds: string[];
  photoHashes: string[];
}

function formatNumberKey(houseNumber: string, tileKey: number): string {
  return `${tileKey.toString(36)} ${houseNumber}`;
}

export function getMatchKeys({
  streetKey,
  unitKey,
  houseNumber,
  position,
}: MatchProfile): MatchKeys {
  return {
    streetKey: streetKey || null,
    unitKey,
    cellKey: position && getTileKey(position, CELL_ZOOM),
    numberKey:
      position &&
      houseNumber &&
      formatNumberKey(
        listRangeNumbers(houseNumber).length > 0 ? RANGE_MARKER : removeHyphen(houseNumber),
        getTileKey(position, HOUSE_NUMBER_ZOOM),
      ),
  };
}

function listCellKeys({ position }: MatchProfile): number[] {
  return position ? listTileKeysAround(position, SAME_POSITION_RADIUS_M, CELL_ZOOM) : [];
}

function listNumberKeys({ position, houseNumber }: MatchProfile): string[] {
  if (!position || !houseNumber) return [];
  const numbers = [RANGE_MARKER, removeHyphen(houseNumber), ...listRangeNumbers(houseNumber)];
  return listTileKeysAround(position, SIMILAR_ADDRESS_RADIUS_M, HOUSE_NUMBER_ZOOM).flatMap(
    tileKey => numbers.map(number => formatNumberKey(number, tileKey)),
  );
}

/** The parameters of one candidate query for all of `profiles`, without repeated values. */
export function getSearchKeys(profiles: readonly MatchProfile[]): SearchKeys {
  function collectKeys<Key>(listKeys: (profile: MatchProfile) => readonly Key[]): Key[] {
    const keys = new Set<Key>();
    for (const profile of profiles) for (const key of listKeys(profile)) keys.add(key);
    return [...keys];
  }
  return {
    streetKeys: collectKeys(({ streetKey }) => (streetKey ? [streetKey] : [])),
    cellKeys: collectKeys(listCellKeys),
    numberKeys: collectKeys(listNumberKeys),
    addressPointIds: collectKeys(({ record }) =>
      record.addressPointId ? [record.addressPointId] : [],
    ),
    photoHashes: collectKeys(({ record }) => record.photoHashes ?? []),
  };
}
