import { formatInteger, LIMITS } from '@aftermark/domain';
import { Assembler } from 'stream-json/assembler.js';
import { jsonParser, type Token } from 'stream-json/parser.js';
import { AddressImportError } from './AddressImportError';
import type { SourceRow } from './SourceRow';

interface Feature {
  type?: unknown;
  properties?: unknown;
  geometry?: { coordinates?: unknown } | null;
}

/** RFC 8142 begins each feature of a sequence with this character. */
const RECORD_SEPARATOR = '\u001e';

export function isGeoJson(sample: string): boolean {
  return /^\s*(\{|\[\s*[{\]])/.test(sample.replace(RECORD_SEPARATOR, ''));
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
    new AddressImportError(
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
      yield feature;
    }
    if (pendingLength > LIMITS.addressRowLength) throw createError('a value is too large at');
  }
  if (!assembler.done) throw createError('it ends unexpectedly at');
}

/** The center of the bounding box of any geometry, as well-known text. */
function formatGeometry(coordinates: unknown): string | null {
  if (!Array.isArray(coordinates)) return null;
  let positions = [coordinates] as unknown[][];
  while (Array.isArray(positions[0]?.[0])) positions = positions.flat() as unknown[][];
  if (positions[0]?.[0] == null) return null;
  const [x, y] = [0, 1].map(axis => {
    const values = positions.map(position =>
      typeof position?.[axis] === 'object' ? NaN : Number(position?.[axis]),
    );
    values.sort((left, right) => left - right);
    return (values[0]! + values[values.length - 1]!) / 2;
  });
  return `POINT (${x} ${y})`;
}

/** Presents each feature as a row: its geometry, then every property that has occurred so far. */
export async function* readGeoJsonRows(text: AsyncIterable<string>): AsyncGenerator<SourceRow> {
  const indexByName = new Map<string, number>();
  let headers = ['geometry'];
  let rowNumber = 0;
  for await (const { geometry, properties } of readFeatures(text)) {
    const cells: unknown[] = [formatGeometry(geometry?.coordinates)];
    for (const [name, value] of Object.entries(
      (typeof properties === 'object' && properties) || {},
    )) {
      if (!indexByName.has(name)) indexByName.set(name, indexByName.size + 1);
      cells[indexByName.get(name)!] = value;
    }
    if (indexByName.size >= headers.length) headers = ['geometry', ...indexByName.keys()];
    yield { headers, cells, rowNumber: ++rowNumber };
  }
}
