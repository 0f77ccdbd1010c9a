import type { AddressImportOptions } from '@aftermark/domain';
import { DataFileError } from '../../dataFiles/DataFileError';
import { selectLayer, type DataFileOptions, type DataRow } from '../../dataFiles/dataLayer';
import { readDataFile, type DataFile } from '../../dataFiles/readDataFile';
import { addGeometryColumn } from './addGeometryColumn';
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
