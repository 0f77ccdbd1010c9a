import { formatInteger, LIMITS } from '@aftermark/domain';
import { Assembler } from 'stream-json/assembler.js';
import { jsonParser, type Token } from 'stream-json/parser.js';
import { transformGeometries } from './coordinateSystems';
import { DataFileError } from './DataFileError';
import type { DataGeometry, DataRow } from './dataLayer';
import type { GdalProcess } from './GdalProcess';

/** GeoJSON of 2008, which ArcGIS and QGIS still write, names its coordinate system. */
type CrsMember = { properties?: { name?: unknown; code?: unknown } | null } | null;

interface Feature {
  type?: unknown;
  properties?: unknown;
  geometry?: (DataGeometry & { crs?: CrsMember }) | null;
  crs?: CrsMember;
}

const ROWS_PER_TRANSFORM = 250;

/** RFC 8142 begins each feature of a sequence with this character. */
const RECORD_SEPARATOR = '\u001e';

export function isGeoJson(sample: string): boolean {
  return /^\s*(\{|\[\s*[{\]])/.test(sample.replace(RECORD_SEPARATOR, ''));
}

function getCrsName(member?: CrsMember): string | undefined {
  const name = member?.properties?.name ?? member?.properties?.code;
  return typeof name === 'string' || typeof name === 'number' ? String(name) : undefined;
}

/** Removes and returns the feature that the last token completed, so that a collection never accumulates. */
function takeFeature(assembler: Assembler): Feature | undefined {
  const { current, depth } = assembler;
  if (depth === 0) return 'features' in (current as object) ? undefined : (current as Feature);
  const isFeatureList =
    Array.isArray(current) && (depth === 1 || (depth === 2 && assembler.path[0] === 'features'));
  return isFeatureList ? current.pop() : undefined;
}

/** Reads a FeatureCollection, an array of features, or one feature per line. */
async function* readFeatures(text: AsyncIterable<string>): AsyncGenerator<Feature> {
  const tokenize = jsonParser({
    jsonStreaming: true,
    streamValues: false,
    maxDepth: LIMITS.jsonDepth,
  });
  const assembler = new Assembler();
  let featureCount = 0;
  let pendingLength = 0;
  const createError = (cause: string): Error =>
    new DataFileError(
      `The file is not valid GeoJSON: ${cause} feature ${formatInteger(featureCount + 1)}.`,
    );

  function readTokens(chunk: string): Token[] {
    try {
      const result = tokenize(chunk.replaceAll(RECORD_SEPARATOR, ' '));
      return typeof result === 'object' ? result.values : [];
    } catch (error) {
      throw createError(
        error instanceof RangeError
          ? 'the nesting is too deep at or after'
          : 'a syntax error, such as NaN or a trailing comma, is at or after',
      );
    }
  }

  for await (const chunk of text) {
    pendingLength += chunk.length;
    for (const token of readTokens(chunk)) {
      assembler.consume(token);
      const feature = token.name === 'endObject' && takeFeature(assembler);
      if (!feature) continue;
      featureCount++;
      pendingLength = 0;
      yield { crs: (assembler.stack[0] as Feature | undefined)?.crs, ...feature };
    }
    if (pendingLength > LIMITS.addressRowLength) throw createError('a value is too large at');
  }
  if (!assembler.done) throw createError('it ends unexpectedly at');
}

/**
 * Presents each feature as a row of every property that has occurred so far. `defaultCrs` applies
 * when no `crs` member precedes the end of the first feature.
 */
export async function* readGeoJsonRows(
  text: AsyncIterable<string>,
  gdal: GdalProcess,
  defaultCrs?: string,
): AsyncGenerator<DataRow> {
  const indexByName = new Map<string, number>();
  let headers: string[] = [];
  let rowNumber = 0;
  let crs = defaultCrs;
  const pendingRows: DataRow[] = [];
  async function takePendingRows(): Promise<DataRow[]> {
    if (crs) await transformGeometries(gdal, pendingRows, crs);
    return pendingRows.splice(0);
  }

  for await (const { geometry = null, properties, crs: crsMember } of readFeatures(text)) {
    if (rowNumber === 0) crs = getCrsName(crsMember ?? geometry?.crs) ?? defaultCrs;
    const cells: unknown[] = [];
    for (const [name, value] of Object.entries(
      (typeof properties === 'object' && properties) || {},
    )) {
      if (!indexByName.has(name)) indexByName.set(name, indexByName.size);
      cells[indexByName.get(name)!] = value;
    }
    if (indexByName.size > headers.length) headers = [...indexByName.keys()];
    pendingRows.push({ headers, cells, rowNumber: ++rowNumber, geometry });
    if (!crs || pendingRows.length === ROWS_PER_TRANSFORM) yield* await takePendingRows();
  }
  yield* await takePendingRows();
}
