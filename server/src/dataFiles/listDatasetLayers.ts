import { DAY_MS, formatInteger, LIMITS } from '@aftermark/domain';
import { createReadStream } from 'node:fs';
import { parseCrs, transformCoordinates } from './coordinateSystems';
import { DataFileError } from './DataFileError';
import type { DataFileOptions, DataLayer, DataRow } from './dataLayer';
import type { GdalProcess } from './GdalProcess';
import type { GdalLayer } from './gdalWorker';
import { readGeoJsonRows } from './readGeoJsonRows';
import { readText } from './readText';
import { HEADER_SEARCH_ROW_COUNT, readSheetRows } from './tableHeader';
import type { Dataset } from './unpackArchive';

/** From day 0 of Excel's 1900 date system to that of its 1904 system. */
const DATE_SYSTEM_OFFSET_MS = 1_462 * DAY_MS;
const GDAL_DATE = /^(\d{4})\/(\d\d)\/(\d\d)(?=( [\d:.]+)?$)/;

function getGeometryType({ geometryFields }: GdalLayer): DataLayer['geometryType'] {
  const typeName = geometryFields[0]?.type ?? '';
  if (/Polygon|Surface/.test(typeName)) return 'polygon';
  if (/String|Curve/.test(typeName)) return 'line';
  return /Point/.test(typeName) ? 'point' : null;
}

/** GDAL reads the dates of every workbook in the 1900 system. */
async function* correct1904Dates(rows: AsyncIterable<DataRow>): AsyncGenerator<DataRow> {
  const shiftDate = (_text: string, year: string, month: string, day: string): string =>
    new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)) + DATE_SYSTEM_OFFSET_MS)
      .toISOString()
      .slice(0, 10)
      .replaceAll('-', '/');
  for await (const row of rows)
    yield { ...row, cells: row.cells.map(cell => String(cell).replace(GDAL_DATE, shiftDate)) };
}

/** Lists the layers of a file that GDAL reads. */
export async function listDatasetLayers(
  gdal: GdalProcess,
  { format, filePath, name, uses1904Dates }: Dataset,
  options: DataFileOptions,
): Promise<DataLayer[]> {
  // GDAL decodes a shapefile as its .cpg file or .dbf header says. An empty ENCODING leaves that to us.
  const encoding =
    format === 'shapefile' && !/^utf-?8$/i.test(options.encoding ?? '')
      ? options.encoding
      : undefined;
  const { datasetIndex, layers } = await gdal.runCommand(
    'openDataset',
    filePath,
    encoding ? ['ENCODING='] : [],
  );

  async function listGeometryOptions({ geometryFields: [field] }: GdalLayer): Promise<string[]> {
    if (!field) return [];
    const targetOptions = ['-t_srs', 'EPSG:4326', '-dim', 'XY', '-nlt', 'CONVERT_TO_LINEAR'];
    if (field.coordinateSystem && !/^(ENGCRS|\w+\["Undefined)/.test(field.coordinateSystem.wkt))
      return targetOptions;
    if (!options.crs) {
      const cause =
        format === 'shapefile'
          ? `The ZIP archive lacks a readable ${name}.prj, so the layer`
          : 'The layer';
      throw new DataFileError(
        `${cause} names no coordinate system. Choose the system that it was exported in.`,
        ['crs'],
      );
    }
    // Rejects for an unknown code, which ogr2ogr would ignore.
    await transformCoordinates(gdal, [[0, 0]], options.crs);
    return ['-s_srs', parseCrs(options.crs), ...targetOptions];
  }

  async function* readLayerRows(layer: GdalLayer): AsyncGenerator<DataRow> {
    if (layer.featureCount > LIMITS.addressFileRows)
      throw new DataFileError(
        `The layer has more than ${formatInteger(LIMITS.addressFileRows)} rows.`,
      );
    const rowLimit = (options.sampleRowCount ?? LIMITS.addressFileRows) + HEADER_SEARCH_ROW_COUNT;
    // As an argument, such a name would be read as an option.
    if (/^[-@]/.test(layer.name))
      throw new DataFileError(
        `Rename the layer "${layer.name}" so that it begins with a letter or digit.`,
      );
    const outputPath = await gdal.convertLayer(datasetIndex, [
      ...(await listGeometryOptions(layer)),
      ...['-limit', String(rowLimit), layer.name],
    ]);
    const readFeatures = (): AsyncIterable<DataRow> =>
      readGeoJsonRows(readText(createReadStream(outputPath), { ...options, encoding }), gdal);
    const rows = format === 'workbook' ? readSheetRows(readFeatures, options) : readFeatures();
    yield* uses1904Dates ? correct1904Dates(rows) : rows;
  }

  return layers
    .filter(layer => layer.featureCount !== 0)
    .map(layer => ({
      name: name ?? layer.name,
      geometryType: getGeometryType(layer),
      rowCount: layer.featureCount,
      readRows: () => readLayerRows(layer),
    }));
}
