import {
  hasHouseNumber,
  LIMITS,
  moneyInputSchema,
  normalizeAddress,
  splitAddressLine,
  toTitleCase,
  type SkipReason,
  type SourcePoint,
} from '@aftermark/domain';
import { createCellReader, toPlainInteger, toTypedAmount, type CellReader } from './cellText';
import { INACTIVE_STATUS } from './columnAliases';
import { composeAddressLine, composeFloor, composeUnit } from './composeAddress';
import type { RowBatch } from './readRowBatches';
import { repairAddressLine, splitFiveDigitUnit } from './repairAddressLine';
import { readPosition, type AddressRow } from './rowPosition';

export interface ParsedPoint extends SourcePoint {
  rowNumber: number;
  sourceId: string | null;
  streetKey: string;
  unitKey: string;
  /** The unit with its floor, which replaces `unit` where floors distinguish points; else `null`. */
  floorUnit: string | null;
  floorUnitKey: string | null;
  hasHouseNumber: boolean;
  isValueIgnored: boolean;
}

/** Restores the leading zeros that a spreadsheet drops, and drops the +4 part. */
export function parsePostalCode(text: string): string | null {
  const digits = /^(\d{3,5})(?:[- ]?\d{4}|-)?$/.exec(toPlainInteger(text))?.[1];
  return digits && Number(digits) > 0 ? digits.padStart(5, '0') : null;
}

/** Cents, or `null` for no value; `undefined` when `text` is unreadable or above the limit. */
function parseStructureValue(text: string): number | null | undefined {
  if (text === '') return null;
  const cents = moneyInputSchema.safeParse(toTypedAmount(text)).data;
  return cents == null || cents < 0 || cents > LIMITS.enteredMoneyCents ? undefined : cents || null;
}

function parseUnitCount(text: string): number | null {
  const count = Number(toPlainInteger(text));
  return Number.isInteger(count) && count > 0 && count <= LIMITS.dwellingUnitCount ? count : null;
}

/** A long ID in a number format. Short ones, such as lot "12.00", are written that way. */
const FORMATTED_INTEGER = /^(\d{7,}|\d{1,3}(,\d{3}){2,})(\.0+)?$/;

/** Excel rewrites a long ID as "4.012E+11", which no longer names the parcel. */
function parseParcelId(text: string): string | null {
  return /^(0*|\d([.,]\d+)?E\+\d+)$/i.test(text)
    ? null
    : text.replace(FORMATTED_INTEGER, toPlainInteger);
}

/**
 * A point with only a postal city is outside that municipality as often as inside it. The suffix
 * makes it match none, so that the admin maps it.
 */
function readMunicipalityName(readCell: CellReader): string {
  const postalCity = readCell('postalCity');
  return (
    toTitleCase(readCell('municipality')) ||
    (postalCity && `${toTitleCase(postalCity)} (postal city)`)
  );
}

/** A file with a unit column has no unit in its street name, so the "P" of "Heron Way P" is none. */
function hasLetteredStreetName(
  line: string,
  readCell: CellReader,
  columnIndexes: RowBatch['columnIndexes'],
): boolean {
  if (!/ [a-z]$/i.test(line) || columnIndexes.unit === undefined) return false;
  const name = readCell('fullStreetName') || readCell('streetName');
  return (
    name !== '' &&
    line.toUpperCase().endsWith(` ${name.toUpperCase()}`) &&
    splitAddressLine(line).unit.length === 1 &&
    !readCell('unit').toUpperCase().endsWith(line.slice(-1).toUpperCase())
  );
}

/** Returns the row's point, or the reason to skip the row. */
export function parsePoint(
  row: AddressRow,
  { columnIndexes, hasZipSuffixes }: RowBatch,
): ParsedPoint | SkipReason {
  const { headers, cells, rowNumber } = row;
  // An unquoted delimiter has shifted the later cells into other columns.
  if (cells.slice(headers.length).some(Boolean)) return 'extra_cells';
  const readCell = createCellReader(row, columnIndexes);
  if (INACTIVE_STATUS.test(readCell('status'))) return 'inactive';

  const position = row.convertedPosition ?? readPosition(readCell);
  if (typeof position === 'string') return position;

  const sourceLine = composeAddressLine(readCell);
  const [municipalityName, sourceId] = [readMunicipalityName(readCell), readCell('sourceId')];
  const [siteType, parcelId] = [readCell('siteType'), readCell('parcelId')];
  const nameLength = Math.max(
    municipalityName.length,
    sourceId.length,
    siteType.length,
    parcelId.length,
  );
  if (sourceLine.length > LIMITS.streetLength || nameLength > LIMITS.nameLength) return 'too_long';

  const line = repairAddressLine(sourceLine);
  const postalCode = parsePostalCode(readCell('postalCode'));
  const split = splitFiveDigitUnit(line, postalCode, hasZipSuffixes);
  const unitCell = composeUnit(readCell, split?.unit);
  const { street, unit } = hasLetteredStreetName(line, readCell, columnIndexes)
    ? { street: line, unit: unitCell }
    : splitAddressLine(split?.line ?? line, unitCell);
  if (unit.length > LIMITS.unitLength) return 'too_long';
  const address = normalizeAddress(street, unit);
  if (address.street.nameWords.length === 0) return 'no_street';

  const zipSuffix = / (\d{5})(-\d{4})?(, USA?)?$/i.exec(line.slice(street.length))?.[1];
  const floor = composeFloor(readCell, unit);
  const floorUnit = floor ? toTitleCase(`${unit} ${floor}`.trim()) : null;
  if (floorUnit && floorUnit.length > LIMITS.unitLength) return 'too_long';
  const structureValue = parseStructureValue(readCell('structureValue'));
  return {
    rowNumber,
    street: toTitleCase(street),
    unit: toTitleCase(unit) || null,
    postalCode:
      postalCode ?? (zipSuffix && !unit.endsWith(zipSuffix) ? parsePostalCode(zipSuffix) : null),
    municipalityName: municipalityName || null,
    lat: position.lat,
    lng: position.lng,
    structureValue: structureValue ?? null,
    siteType: siteType || null,
    unitCount: parseUnitCount(readCell('unitCount')),
    parcelId: parseParcelId(parcelId),
    sourceId: sourceId || null,
    streetKey: address.streetKey,
    unitKey: address.unitKey,
    floorUnit,
    floorUnitKey: floorUnit && normalizeAddress(street, floorUnit).unitKey,
    hasHouseNumber: hasHouseNumber(address),
    isValueIgnored: structureValue === undefined,
  };
}
