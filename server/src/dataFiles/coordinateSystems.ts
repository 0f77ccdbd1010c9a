import { DataFileError } from './DataFileError';
import type { Coordinates, DataRow } from './dataLayer';
import type { GdalProcess } from './GdalProcess';

/** No system has larger coordinates, even in feet. GDAL does not return from wrapping 1e30 around the globe. */
const MAX_COORDINATE = 2e8;
/** WGS 84 and NAD83, which differ by about a meter. */
const DEGREE_SYSTEMS = ['EPSG:4326', 'EPSG:4269', 'EPSG:4979'];

/** The name by which GDAL knows a numeric code. ArcGIS shows its own codes, such as 102100, as EPSG's. */
export function formatCrs(code: number): string {
  return `${code >= 100_000 && code < 200_000 ? 'ESRI' : 'EPSG'}:${code}`;
}

/** Reduces `name` to its code, because GDAL would take other text as a path or a URL. */
export function parseCrs(name: string): string {
  if (/CRS:?8[34]$/i.test(name)) return 'EPSG:4326';
  const code = /(?:^|(?:EPSG|ESRI)(?:[:/][\d.]*)?[:/ ] ?)(\d{4,6})$/i.exec(name)?.[1];
  if (!code) throw createUnknownCrsError(name);
  return formatCrs(Number(code));
}

function createUnknownCrsError(name: string): DataFileError {
  return new DataFileError(
    `"${name.slice(0, 100)}" is not a known coordinate system. Use its EPSG code, such as EPSG:2227.`,
    ['crs'],
  );
}

/** Converts `coordinates` from `crs` to WGS 84. A pair that has no position there gives non-finite numbers. */
export async function transformCoordinates(
  gdal: GdalProcess,
  coordinates: Coordinates[],
  crs: string,
): Promise<Coordinates[]> {
  const code = parseCrs(crs);
  if (DEGREE_SYSTEMS.includes(code) || coordinates.length === 0) return coordinates;
  const isInRange = (pair: Coordinates): boolean =>
    pair.every(value => Math.abs(value) < MAX_COORDINATE);
  const results = await gdal
    .runCommand(
      'transformCoordinates',
      coordinates.map(pair => (isInRange(pair) ? pair : [0, 0])),
      code,
    )
    .catch((error: unknown) => {
      throw error instanceof DataFileError ? createUnknownCrsError(crs) : error;
    });
  return results.map((pair, index) => (isInRange(coordinates[index]!) ? pair : [NaN, NaN]));
}

function listVertices(coordinates: unknown): unknown[][] {
  if (!Array.isArray(coordinates)) return [];
  // A GIS writes an absent position as 0, 0.
  if (!Array.isArray(coordinates[0])) return coordinates[0] ? [coordinates] : [];
  return coordinates.flatMap(listVertices);
}

/** Converts the geometries of `rows` from `crs` to WGS 84, in place. */
export async function transformGeometries(
  gdal: GdalProcess,
  rows: DataRow[],
  crs: string,
): Promise<void> {
  if (DEGREE_SYSTEMS.includes(parseCrs(crs))) return;
  const vertices = rows.flatMap(row => listVertices(row.geometry?.coordinates));
  const toNumber = (value: unknown): number => (typeof value === 'object' ? NaN : Number(value));
  const results = await transformCoordinates(
    gdal,
    vertices.map(([x, y]) => [toNumber(x), toNumber(y)]),
    crs,
  );
  vertices.forEach((vertex, index) => vertex.splice(0, vertex.length, ...results[index]!));
}
