import type { AddressImportOptions, AddressPreview, Position } from '@aftermark/domain';
import { DataFileError } from '../../dataFiles/DataFileError';
import type { Coordinates } from '../../dataFiles/dataLayer';
import type { DataFile } from '../../dataFiles/readDataFile';
import { createBatchParser, listUnusedHeaders } from './batchParser';
import { listCoordinateSystems } from './listCoordinateSystems';
import { openAddressFile, readRowBatches, ROWS_PER_BATCH, type RowBatch } from './readRowBatches';
import { readCellCoordinates } from './rowPosition';

const PREVIEW_POINT_COUNT = 5;

function describeColumns(
  batch: RowBatch,
): Pick<AddressPreview, 'headers' | 'columnNames' | 'unusedHeaders'> {
  const { headers, columnIndexes } = batch;
  return {
    headers: [...new Set(headers)].filter(Boolean),
    columnNames: Object.fromEntries(
      Object.entries(columnIndexes).map(([column, index]) => [column, headers[index]]),
    ),
    unusedHeaders: listUnusedHeaders(headers, new Set(Object.values(columnIndexes))),
  };
}

async function previewFile(
  file: DataFile,
  options: AddressImportOptions,
  municipalities: readonly Position[],
): Promise<AddressPreview> {
  const preview: AddressPreview = {
    layers: file.layers.map(({ name, geometryType, rowCount }) => ({
      name,
      geometryType,
      rowCount,
    })),
    coordinateSystems: [],
    headers: [],
    columnNames: {},
    unusedHeaders: [],
    points: [],
    positions: [],
    problem: null,
  };
  let needsCrs = Boolean(options.crs);
  let sample: Coordinates | undefined;
  try {
    for await (const batch of readRowBatches(file, options)) {
      Object.assign(preview, describeColumns(batch));
      sample = batch.rows
        .map(row => readCellCoordinates(row, batch.columnIndexes))
        .find(pair => pair !== null);
      const parser = createBatchParser(options);
      const points = parser.parseBatch(batch);
      parser.finishParsing();
      preview.points = points.slice(0, PREVIEW_POINT_COUNT);
      preview.positions = points.map(({ lat, lng }) => ({ lat, lng }));
      break;
    }
  } catch (error) {
    if (!(error instanceof DataFileError)) throw error;
    needsCrs ||= error.optionNames.includes('crs');
    // Without columns, layers or systems to choose from, the file itself is refused.
    if (preview.headers.length === 0 && file.layers.length === 1 && !needsCrs) throw error;
    preview.problem = error.message;
  }
  if (needsCrs)
    preview.coordinateSystems = await listCoordinateSystems(file.gdal, sample, municipalities);
  return preview;
}

/** Reads only the first batch of rows, so `bytes` may be a truncated CSV or GeoJSON file. */
export function previewAddresses(
  bytes: AsyncIterable<Buffer>,
  options: AddressImportOptions,
  municipalities: readonly Position[],
): Promise<AddressPreview> {
  return openAddressFile(bytes, { ...options, sampleRowCount: ROWS_PER_BATCH }, file =>
    previewFile(file, options, municipalities),
  );
}
