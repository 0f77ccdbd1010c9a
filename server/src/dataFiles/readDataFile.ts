// The one reader of GIS and table files. The content decides the format, not the file name, and
// every format yields the same rows, with geometries in WGS 84.
import { formatInteger, LIMITS, sanitizeText } from '@aftermark/domain';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DataFileError } from './DataFileError';
import type { DataFileOptions, DataLayer, DataRow } from './dataLayer';
import { GdalProcess } from './GdalProcess';
import { listDatasetLayers } from './listDatasetLayers';
import { readCsvRows } from './readCsvRows';
import { isGeoJson, readGeoJsonRows } from './readGeoJsonRows';
import { decompressBytes, peekChunks, peekSignature, readText } from './readText';
import { unpackArchive, type Dataset } from './unpackArchive';

export interface DataFile {
  /** At least one, with distinct names. Empty layers are left out. */
  layers: DataLayer[];
  /** For `transformCoordinates`, where a table holds projected coordinates. */
  gdal: GdalProcess;
}

const SAMPLE_LENGTH = 64 * 1024;
const FILE_NAMES_BY_SIGNATURE: Record<string, string> = {
  '504b0304': 'upload.zip',
  '504b0506': 'upload.zip',
  '53514c69': 'upload.gpkg',
};
const REFUSALS_BY_SIGNATURE: Record<string, string> = {
  d0cf11e0:
    'The file is an Excel 97-2003 workbook, or has a password. Save it as .xlsx without one.',
  '0000270a':
    'The file is one part of a shapefile. Zip its .shp, .shx, .dbf and .prj files together.',
};

function createTextLayer(
  name: string,
  readBytes: () => AsyncIterable<Buffer>,
  gdal: GdalProcess,
  options: DataFileOptions,
): DataLayer {
  async function* readRows(): AsyncGenerator<DataRow> {
    const text = readText(readBytes(), options);
    const { firstChunks, allChunks } = await peekChunks(text, SAMPLE_LENGTH);
    const sample = firstChunks.join('').slice(0, SAMPLE_LENGTH);
    if (sample.trim() === '') throw new DataFileError('The file is empty.');
    yield* isGeoJson(sample)
      ? readGeoJsonRows(allChunks, gdal, options.crs)
      : readCsvRows(allChunks, sample, options);
  }
  return { name, geometryType: null, rowCount: null, readRows };
}

async function listLayers(
  bytes: AsyncIterable<Buffer>,
  gdal: GdalProcess,
  options: DataFileOptions,
): Promise<DataLayer[]> {
  const { signature, allChunks } = await peekSignature(decompressBytes(bytes));
  const [fileName, refusal] = [
    FILE_NAMES_BY_SIGNATURE[signature],
    REFUSALS_BY_SIGNATURE[signature],
  ];
  if (refusal) throw new DataFileError(refusal);
  if (!fileName) return [createTextLayer('', () => allChunks, gdal, options)];

  const directory = await gdal.getDirectory();
  await writeFile(path.join(directory, fileName), allChunks);
  const datasets: Dataset[] = fileName.endsWith('.zip')
    ? await unpackArchive(directory, fileName)
    : [{ format: 'database', filePath: fileName }];
  const layers: DataLayer[] = [];
  for (const dataset of datasets) {
    const readBytes = (): AsyncIterable<Buffer> =>
      createReadStream(path.join(directory, dataset.filePath));
    if (dataset.format === 'text')
      layers.push(createTextLayer(dataset.name!, readBytes, gdal, options));
    else layers.push(...(await listDatasetLayers(gdal, dataset, options)));
  }
  if (layers.length === 0) throw new DataFileError('The file is empty.');
  return layers;
}

async function* enforceRowLimits(rows: AsyncIterable<DataRow>): AsyncGenerator<DataRow> {
  for await (const row of rows) {
    if (row.rowNumber > LIMITS.addressFileRows)
      throw new DataFileError(
        `The file has more than ${formatInteger(LIMITS.addressFileRows)} rows.`,
      );
    if (row.headers.length > LIMITS.addressFileColumns)
      throw new DataFileError(
        `The file has more than ${formatInteger(LIMITS.addressFileColumns)} columns.`,
      );
    yield row;
  }
}

/**
 * Opens CSV, GeoJSON, a GeoPackage, a workbook, or a ZIP archive of shapefiles or a geodatabase.
 * The layers are readable until `readFile` settles. Rejects with `DataFileError` for a bad file.
 */
export async function readDataFile<Result>(
  bytes: AsyncIterable<Buffer>,
  options: DataFileOptions,
  readFile: (file: DataFile) => Promise<Result>,
): Promise<Result> {
  const gdal = new GdalProcess();
  try {
    const sourceLayers = await listLayers(bytes, gdal, options);
    const names = sourceLayers.map(layer => sanitizeText(path.posix.basename(layer.name)));
    const layers = sourceLayers.map((layer, index) => ({
      ...layer,
      name:
        names.indexOf(names[index]!) === index ? names[index]! : `${names[index]} (${index + 1})`,
      readRows: () => enforceRowLimits(layer.readRows()),
    }));
    return await readFile({ layers, gdal });
  } finally {
    await gdal.close();
  }
}
