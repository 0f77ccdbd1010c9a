import type { Position, SkipReason } from '@aftermark/domain';
import { parseCrs, transformCoordinates } from '../../dataFiles/coordinateSystems';
import type { Coordinates, DataRow } from '../../dataFiles/dataLayer';
import type { GdalProcess } from '../../dataFiles/GdalProcess';
import { createCellReader, type CellReader } from './cellText';
import {
  isInUnitedStates,
  parseCoordinate,
  parseGeometry,
  parsePosition,
  splitGeometry,
} from './parsePosition';
import type { ColumnIndexes } from './resolveColumns';

export interface AddressRow extends DataRow {
  /** The row's coordinates, converted from the system that the admin chose. */
  convertedPosition?: Position | SkipReason;
}

/** Systems in degrees, such as NAD27 (4267). */
const GEOGRAPHIC_CRS = /^EPSG:4[12]\d\d$/;

/** A layer in a projected system often has latitude and longitude as attributes. */
export function readPosition(readCell: CellReader): Position | SkipReason {
  const geometryResult = parseGeometry(readCell('geometry'));
  if (typeof geometryResult === 'object' || geometryResult === 'line_geometry')
    return geometryResult;
  const columnResult = parsePosition(readCell('latitude'), readCell('longitude'));
  return columnResult === 'no_position' ? geometryResult : columnResult;
}

/** Feet and meters, unlike degrees, have thousands: "1,640,419" and "1.640.419,5". */
function parseProjectedCoordinate(text: string): number {
  if (/^-?\d{1,3}(,\d{3})+$/.test(text)) return Number(text.replaceAll(',', ''));
  const hasGroups = /^-?\d{1,3}((\.\d{3})+(,\d+)?|( \d{3})+([.,]\d+)?)$/.test(text);
  return parseCoordinate(hasGroups ? text.replaceAll(text.includes(' ') ? ' ' : '.', '') : text);
}

/** The X and Y of a row's cells; `null` without two numbers, and for a feature, which has its geometry. */
export function readCellCoordinates(
  row: DataRow,
  columnIndexes: ColumnIndexes,
  isGeographic = false,
): Coordinates | null {
  const readCell = createCellReader(row, columnIndexes);
  const isInDegrees = typeof readPosition(readCell) === 'object';
  if ((row.geometry && columnIndexes.geometry === 0) || isInDegrees !== isGeographic) return null;
  const texts = splitGeometry(readCell('geometry')) ?? [
    readCell('longitude'),
    readCell('latitude'),
  ];
  const [x, y] = texts.map(isGeographic ? parseCoordinate : parseProjectedCoordinate);
  // Degrees with a fault, such as swapped axes, are not feet.
  return x && y && (isGeographic || Math.max(Math.abs(x), Math.abs(y)) > 180) ? [x, y] : null;
}

/** Sets `convertedPosition` of the `rows` whose cells have coordinates in `crs`. */
export async function convertPositions(
  gdal: GdalProcess,
  rows: AddressRow[],
  columnIndexes: ColumnIndexes,
  crs: string,
): Promise<void> {
  const isGeographic = GEOGRAPHIC_CRS.test(parseCrs(crs));
  const entries = rows.flatMap(row => {
    const coordinates = readCellCoordinates(row, columnIndexes, isGeographic);
    return coordinates ? { row, coordinates } : [];
  });
  const results = await transformCoordinates(
    gdal,
    entries.map(entry => entry.coordinates),
    crs,
  );
  results.forEach(([lng, lat], index) => {
    entries[index]!.row.convertedPosition = isInUnitedStates(lat, lng)
      ? parsePosition(String(lat), String(lng))
      : 'wrong_system';
  });
}
