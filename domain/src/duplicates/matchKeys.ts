import { listRangeNumbers, removeHyphen } from '../addresses/compareHouseNumbers';
import { getTileKey, listTileKeysAround } from '../geography/tiles';
import { moveUnitLetter, type MatchProfile, type SiteProfile } from './matchProfile';
import { SAME_POSITION_RADIUS_M, SIMILAR_ADDRESS_RADIUS_M } from './matchRecords';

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
  /** The house number within a coarse tile; without a position, within the municipality. */
  numberKey: string | null;
  /** The house number within the municipality, by which a record without a position finds this one. */
  municipalNumberKey: string | null;
}

/** Every match of a record has a stored key, address point or photo hash in one of these lists. */
export interface SearchKeys {
  streetKeys: string[];
  cellKeys: number[];
  numberKeys: string[];
  municipalNumberKeys: string[];
  addressPointIds: string[];
  photoHashes: readonly string[];
}

/** The area of a number key is a tile in this form, or a municipality id. */
function formatTile(tileKey: number): string {
  return tileKey.toString(36);
}

function formatNumberKey(houseNumber: string, area: string): string {
  return `${area} ${houseNumber}`;
}

export function getMatchKeys({
  streetKey,
  unitKey,
  houseNumber,
  position,
  record: { municipalityId },
}: SiteProfile): MatchKeys {
  const number =
    houseNumber &&
    (listRangeNumbers(houseNumber).length > 0 ? RANGE_MARKER : removeHyphen(houseNumber));
  const area = position ? formatTile(getTileKey(position, HOUSE_NUMBER_ZOOM)) : municipalityId;
  return {
    streetKey: streetKey || null,
    unitKey,
    cellKey: position && getTileKey(position, CELL_ZOOM),
    numberKey: number && area && formatNumberKey(number, area),
    municipalNumberKey:
      position && number && municipalityId && formatNumberKey(number, municipalityId),
  };
}

function listNumberKeys(profile: MatchProfile, areas: string[]): string[] {
  const { houseNumber } = profile;
  if (!houseNumber) return [];
  const numbers = [RANGE_MARKER, removeHyphen(houseNumber), ...listRangeNumbers(houseNumber)];
  const otherNumber = moveUnitLetter(profile)?.houseNumber;
  if (otherNumber) numbers.push(otherNumber);
  const keys: string[] = [];
  for (const area of areas) for (const number of numbers) keys.push(formatNumberKey(number, area));
  return keys;
}

export function getSearchKeys(profile: MatchProfile): SearchKeys {
  const { streetKey, position, record } = profile;
  const tileKeys =
    position && listTileKeysAround(position, SIMILAR_ADDRESS_RADIUS_M, HOUSE_NUMBER_ZOOM);
  const areas = (tileKeys ?? []).map(formatTile).concat(record.municipalityId ?? []);
  const numberKeys = listNumberKeys(profile, areas);
  return {
    streetKeys: streetKey ? [streetKey] : [],
    cellKeys: position ? listTileKeysAround(position, SAME_POSITION_RADIUS_M, CELL_ZOOM) : [],
    numberKeys,
    municipalNumberKeys: position ? [] : numberKeys,
    addressPointIds: record.addressPointId ? [record.addressPointId] : [],
    photoHashes: record.photoHashes ?? [],
  };
}
