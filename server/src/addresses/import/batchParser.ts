import {
  ADDRESS_COLUMN_LABELS,
  ADDRESS_COLUMNS,
  formatCount,
  LIMITS,
  SKIP_REASON_LABELS,
  type AddressColumn,
  type AddressImportOptions,
  type AddressImportReport,
  type SkippedRows,
  type SkipReason,
} from '@aftermark/domain';
import { DataFileError } from '../../dataFiles/DataFileError';
import { toCellText } from './cellText';
import { parsePoint, type ParsedPoint } from './parsePoint';
import { LINE_GEOMETRY_TEXT } from './parsePosition';
import { LINE_LAYER_MESSAGE, type RowBatch } from './readRowBatches';
import type { ColumnIndexes } from './resolveColumns';

export const LISTED_ROW_COUNT = 5;

/** Reasons that describe the whole file when they apply to more rows than were read correctly. */
const COORDINATE_MESSAGES: Partial<Record<SkipReason, string>> = {
  projected_position:
    'The coordinates are projected (feet or meters, as in State Plane), not latitude and longitude. Choose their coordinate system.',
  wrong_system: 'That coordinate system puts the points outside the United States. Choose another.',
  swapped_axes:
    'Latitude and longitude are swapped. Name each column as the other, or export the file again with longitude as X.',
  line_geometry: LINE_LAYER_MESSAGE,
  unsigned_longitude: 'The longitudes have no minus sign, which places the points in Asia.',
  invalid_position: 'The coordinates are not decimal degrees such as 44.2008 and -72.4923.',
};

/** Turns the rows of one file into points, and counts the rows that it skips. */
export interface BatchParser {
  parseBatch(batch: RowBatch): ParsedPoint[];
  /** Returns the counts, or throws when the rows so far show that the file or its columns are wrong. */
  finishParsing(): Pick<AddressImportReport, 'skippedRows' | 'ignoredValueCount' | 'unusedHeaders'>;
}

const LISTED_HEADERS_LENGTH = 400;

/** Throws when a named column is absent, or the columns cannot give an address and a position. */
function assertColumnsSufficient(
  headers: readonly string[],
  indexes: ColumnIndexes,
  options: AddressImportOptions,
): void {
  const hasColumn = (column: AddressColumn): boolean => indexes[column] !== undefined;
  const headerList = `The file's columns are: ${headers.filter(Boolean).join(', ').slice(0, LISTED_HEADERS_LENGTH)}.`;

  const absentColumn = ADDRESS_COLUMNS.find(column => options[column] && !hasColumn(column));
  if (absentColumn) {
    throw new DataFileError(
      `The column "${options[absentColumn]}" (${ADDRESS_COLUMN_LABELS[absentColumn]}) is not in the file. ${headerList}`,
      [absentColumn],
    );
  }
  if (!hasColumn('fullAddress') && !hasColumn('fullStreetName') && !hasColumn('streetName')) {
    throw new DataFileError(
      `No address column was recognized. Name the full address column, or the house number and street name columns. ${headerList}`,
      ['fullAddress', 'houseNumber', 'streetName'],
    );
  }
  const absentAxes = (['latitude', 'longitude'] as const).filter(column => !hasColumn(column));
  if (absentAxes.length > 0 && !hasColumn('geometry')) {
    throw new DataFileError(
      `No ${absentAxes.join(' or ')} column was recognized. ${headerList}`,
      absentAxes,
    );
  }
}

export function listUnusedHeaders(
  headers: readonly string[],
  usedIndexes: ReadonlySet<number>,
): string[] {
  return headers
    .filter((header, index) => header !== '' && !usedIndexes.has(index))
    .map(header => toCellText(header).slice(0, LIMITS.nameLength) || header);
}

export function createBatchParser(options: AddressImportOptions): BatchParser {
  const skippedRowsByReason = new Map<SkipReason, SkippedRows>();
  const usedIndexes = new Set<number>();
  let allHeaders: readonly string[] = [];
  let pointCount = 0;
  let ignoredValueCount = 0;
  let numberedPointCount = 0;
  let hasHouseNumberColumn = false;

  function skipRow(reason: SkipReason, rowNumber: number): void {
    const entry = skippedRowsByReason.get(reason) ?? { reason, count: 0, rowNumbers: [] };
    if (++entry.count <= LISTED_ROW_COUNT) entry.rowNumbers.push(rowNumber);
    skippedRowsByReason.set(reason, entry);
  }

  return {
    parseBatch(batch) {
      const { headers, columnIndexes, rows } = batch;
      allHeaders = headers;
      for (const index of Object.values(columnIndexes)) usedIndexes.add(index);
      if (pointCount === 0 && rows.every(row => row.cells[0] === LINE_GEOMETRY_TEXT))
        throw new DataFileError(LINE_LAYER_MESSAGE);
      assertColumnsSufficient(headers, columnIndexes, options);
      hasHouseNumberColumn ||= columnIndexes.houseNumber !== undefined;
      const points: ParsedPoint[] = [];
      for (const row of rows) {
        const result = parsePoint(row, batch);
        if (typeof result === 'string') skipRow(result, row.rowNumber);
        else points.push(result);
      }
      pointCount += points.length;
      ignoredValueCount += points.filter(point => point.isValueIgnored).length;
      numberedPointCount += points.filter(point => point.hasHouseNumber).length;
      return points;
    },

    finishParsing() {
      const skippedRows = [...skippedRowsByReason.values()].sort(
        (left, right) => right.count - left.count,
      );
      for (const { reason, count, rowNumbers } of skippedRows) {
        const extent = `This affects ${formatCount(count, 'row')}, first row ${rowNumbers[0]}.`;
        if (COORDINATE_MESSAGES[reason] && count > pointCount) {
          throw new DataFileError(
            `${COORDINATE_MESSAGES[reason]} ${extent}`,
            reason === 'projected_position' || reason === 'wrong_system'
              ? ['crs']
              : ['latitude', 'longitude'],
          );
        }
        if (pointCount === 0) {
          throw new DataFileError(
            `No row is a usable address. ${SKIP_REASON_LABELS[reason]}. ${extent}`,
          );
        }
      }
      // Some street names begin with a number, such as "10 Acre Ln".
      if (!hasHouseNumberColumn && numberedPointCount < pointCount / 2) {
        throw new DataFileError(
          'No house number column was recognized, and most addresses do not begin with a number.',
          ['houseNumber'],
        );
      }
      return {
        skippedRows,
        ignoredValueCount,
        unusedHeaders: listUnusedHeaders(allHeaders, usedIndexes),
      };
    },
  };
}
