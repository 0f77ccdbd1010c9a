import {
  hasHouseNumber,
  LIMITS,
  moneyInputSchema,
  normalizeAddress,
  splitAddressLine,
  toTitleCase,
  type Position,
  type SkipReason,
  type SourcePoint,
} from '@aftermark/domain';
import { toCellText, toPlainInteger } from './cellText';
import { composeAddressLine, composeUnit, type CellReader } from './composeAddress';
import { parseGeometry, parsePosition } from './parsePosition';
import type { ColumnIndexes } from './resolveColumns';
import type { SourceRow } from './SourceRow';

export interface ParsedPoint extends SourcePoint {
  rowNumber: number;
  sourceId: string | null;
  streetKey: string;
  unitKey: string;
  hasHouseNumber: boolean;
  isValueIgnored: boolean;
}

/** "210000,50" and "1.250.000", but not "210.000", which has two readings. */
const DECIMAL_COMMA_NUMBER = /^(\d+|\d{1,3}(\.\d{3})+),\d{1,2}$|^\d{1,3}(\.\d{3}){2,}$/;

/** A layer in a projected system often has latitude and longitude as attributes. */
function readPosition(readCell: CellReader): Position | SkipReason {
  const geometryResult = parseGeometry(readCell('geometry'));
  if (typeof geometryResult === 'object') return geometryResult;
  const columnResult = parsePosition(readCell('latitude'), readCell('longitude'));
  return columnResult === 'no_position' ? geometryResult : columnResult;
}

/** Restores the leading zeros that a spreadsheet drops, and drops the +4 part. */
function parsePostalCode(text: string): string | null {
  const digits = /^(\d{3,5})(?:[- ]?\d{4}|-)?$/.exec(toPlainInteger(text))?.[1];
  return digits && Number(digits) > 0 ? digits.padStart(5, '0') : null;
}

/** Cents, or `null` for no value; `undefined` when `text` is unreadable or above the limit. */
function parseStructureValue(text: string): number | null | undefined {
  if (text === '') return null;
  const dollars = DECIMAL_COMMA_NUMBER.test(text)
    ? text.replaceAll('.', '').replace(',', '.')
    : text;
  // A GIS tool writes a double with many decimals, which cannot be a thousands separator.
  const cents = /^\d+\.\d{4,}$/.test(text)
    ? Math.round(Number(text) * 100)
    : moneyInputSchema.safeParse(dollars).data;
  return cents == null || cents < 0 || cents > LIMITS.enteredMoneyCents ? undefined : cents || null;
}

/** Returns the row's point, or the reason to skip the row. */
export function parsePoint(
  { headers, cells, rowNumber }: SourceRow,
  columnIndexes: ColumnIndexes,
): ParsedPoint | SkipReason {
  // An unquoted delimiter has shifted the later cells into other columns.
  if (cells.slice(headers.length).some(Boolean)) return 'extra_cells';
  const readCell: CellReader = column => {
    const index = columnIndexes[column];
    return index === undefined ? '' : toCellText(cells[index]);
  };

  const position = readPosition(readCell);
  if (typeof position === 'string') return position;

  const line = composeAddressLine(readCell);
  const unitCell = composeUnit(readCell);
  const [municipalityName, sourceId] = [readCell('municipality'), readCell('sourceId')];
  const nameLength = Math.max(municipalityName.length, sourceId.length);
  if (line.length > LIMITS.streetLength || nameLength > LIMITS.nameLength) return 'too_long';

  const { street, unit } = splitAddressLine(line, unitCell);
  if (unit.length > LIMITS.unitLength) return 'too_long';
  const address = normalizeAddress(street, unit);
  if (address.street.nameWords.length === 0) return 'no_street';

  const structureValue = parseStructureValue(readCell('structureValue'));
  return {
    rowNumber,
    street: toTitleCase(street),
    unit: toTitleCase(unit) || null,
    postalCode: parsePostalCode(
      readCell('postalCode') ||
        (/ [A-Z]{2},? (\d{5})(-\d{4})?(, USA?)?$/i.exec(line.slice(street.length))?.[1] ?? ''),
    ),
    municipalityName: toTitleCase(municipalityName) || null,
    lat: position.lat,
    lng: position.lng,
    structureValue: structureValue ?? null,
    sourceId: sourceId || null,
    streetKey: address.streetKey,
    unitKey: address.unitKey,
    hasHouseNumber: hasHouseNumber(address),
    isValueIgnored: structureValue === undefined,
  };
}
