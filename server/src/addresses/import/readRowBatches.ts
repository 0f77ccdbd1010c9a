import type { AddressImportOptions } from '@aftermark/domain';
import { DataFileError } from '../../dataFiles/DataFileError';
import {
  selectLayer,
  type DataFileOptions,
  type DataGeometry,
  type DataRow,
} from '../../dataFiles/dataLayer';
import { readDataFile, type DataFile } from '../../dataFiles/readDataFile';
import { LINE_GEOMETRY_TEXT } from './parsePosition';
import { createZipSuffixDetector } from './repairAddressLine';
import { countRecognizedHeaders, createColumnResolver, type ColumnIndexes } from './resolveColumns';
import { convertPositions, type AddressRow } from './rowPosition';

export const ROWS_PER_BATCH = 200;
export const LINE_LAYER_MESSAGE =
  'The layer holds lines, such as roads. Addresses need a layer of points or parcels.';

export interface RowBatch {
  headers: readonly string[];
  columnIndexes: ColumnIndexes;
  /** Most full addresses so far end in a ZIP code. */
  hasZipSuffixes: boolean;
  rows: AddressRow[];
}

/** The center of the bounding box of a point or polygon, as well-known text. */
function formatGeometry({ type, coordinates }: DataGeometry): string | null {
  if (type === 'LineString' || type === 'MultiLineString') return LINE_GEOMETRY_TEXT;
  if (!Array.isArray(coordinates)) return null;
  let positions = [coordinates] as unknown[][];
  while (Array.isArray(positions[0]?.[0])) positions = positions.flat() as unknown[][];
  if (positions[0]?.[0] == null) return null;
  const [x, y] = [0, 1].map(axis => {
    const values = positions.map(position =>
      typeof position?.[axis] === 'object' ? NaN : Number(position?.[axis]),
    );
    values.sort((left, right) => left - right);
    return (values[0]! + values.at(-1)!) / 2;
  });
  return `POINT (${x} ${y})`;
}

/** Gives features their geometry as a first column, so that they are parsed as a table's rows are. */
async function* addGeometryColumn(rows: AsyncIterable<DataRow>): AsyncGenerator<DataRow> {
  let headers = ['geometry'];
  for await (const row of rows) {
    const { geometry, cells, rowNumber } = row;
    if (row.headers.length >= headers.length) headers = ['geometry', ...row.headers];
    yield geometry === undefined
      ? row
      : { headers, cells: [geometry && formatGeometry(geometry), ...cells], rowNumber, geometry };
  }
}

/** `readDataFile`, with the header row that has the most address columns. */
export function openAddressFile<Result>(
  bytes: AsyncIterable<Buffer>,
  options: AddressImportOptions & DataFileOptions,
  readFile: (file: DataFile) => Promise<Result>,
): Promise<Result> {
  return readDataFile(
    bytes,
    { ...options, countKnownHeaders: cells => countRecognizedHeaders(cells, options) },
    readFile,
  );
}

/** Yields the non-blank rows of the chosen layer in at least one batch. */
export async function* readRowBatches(
  file: DataFile,
  options: AddressImportOptions,
): AsyncGenerator<RowBatch> {
  const layer = selectLayer(file.layers, options.layer);
  if (layer.geometryType === 'line')
    throw new DataFileError(LINE_LAYER_MESSAGE, file.layers.length > 1 ? ['layer'] : []);

  const resolveColumns = createColumnResolver(options);
  const detectZipSuffixes = createZipSuffixDetector();
  async function createBatch(rows: DataRow[]): Promise<RowBatch> {
    const { headers } = rows.at(-1)!;
    const columnIndexes = resolveColumns(headers, rows);
    if (options.crs) await convertPositions(file.gdal, rows, columnIndexes, options.crs);
    const lineIndex = columnIndexes.fullAddress ?? columnIndexes.streetName ?? -1;
    const hasZipSuffixes = detectZipSuffixes(rows.map(row => row.cells[lineIndex]));
    return { headers, columnIndexes, hasZipSuffixes, rows };
  }

  let rows: DataRow[] = [];
  for await (const row of addGeometryColumn(layer.readRows())) {
    if (row.cells.every(cell => cell === '')) continue;
    if (rows.length === ROWS_PER_BATCH) {
      yield createBatch(rows);
      rows = [];
    }
    rows.push(row);
  }
  if (rows.length === 0) throw new DataFileError('The file has no address rows.');
  yield createBatch(rows);
}
