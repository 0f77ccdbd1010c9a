// The entry point `@aftermark/domain/cutTiles`. Only an import runs it, so the apps do not bundle it.
import GeoJsonVt, { type RawFeature } from 'geojson-vt';
import { FEATURE_STYLES } from './mapStyle';
import {
  DETAIL_LEVEL,
  encodeTileKey,
  FEATURE_KINDS,
  TILE_EXTENT,
  TILE_LEVELS,
  ZOOM_OFFSET,
  type BaseMapTile,
  type FeatureKind,
  type TileCoordinates,
  type TileFeature,
} from './tileGrid';

/** In tile units, which are at most 0.7 pixels wide above the last level. */
const OVERVIEW_TOLERANCE = 2.5;
const DETAIL_TOLERANCE = 1;
/** With more in one tile, an overview level omits its local roads and streams. */
const MAX_OVERVIEW_VERTICES = 15_000;
const LAST_OVERVIEW_LEVEL = 10;

/** Longitude and latitude. */
export type Vertex = [number, number];

export interface SourceFeature {
  kind: FeatureKind;
  name: string;
  /** Lines, or the outer ring and the holes of one polygon. */
  parts: Vertex[][];
}

/** Joins the `lines` that share an end. */
function joinLines(lines: Vertex[][]): Vertex[][] {
  const linesByEnd = new Map<string, Vertex[][]>();
  for (const line of lines) {
    for (const key of [String(line[0]), String(line.at(-1))])
      if (!linesByEnd.get(key)?.push(line)) linesByEnd.set(key, [line]);
  }
  const remainingLines = new Set(lines);

  function extendChain(chain: Vertex[]): Vertex[] {
    for (;;) {
      const key = String(chain.at(-1));
      const line = linesByEnd.get(key)!.pop();
      if (!line) return chain;
      if (!remainingLines.delete(line)) continue;
      const vertices = String(line[0]) === key ? line : [...line].reverse();
      for (const vertex of vertices.slice(1)) chain.push(vertex);
    }
  }

  return lines.flatMap(line =>
    remainingLines.delete(line) ? [extendChain(extendChain([...line]).reverse())] : [],
  );
}

/** Counties split a street at every corner, and one block is often too short for its name. */
function joinSegments(features: SourceFeature[]): SourceFeature[] {
  const groupsByKey = new Map<string, SourceFeature>();
  for (const { kind, name, parts } of features) {
    if (kind === 'water_area') continue;
    const key = `${kind} ${name}`;
    if (!groupsByKey.has(key)) groupsByKey.set(key, { kind, name, parts: [] });
    for (const line of parts) groupsByKey.get(key)!.parts.push(line);
  }
  return [
    ...features.filter(feature => feature.kind === 'water_area'),
    ...[...groupsByKey.values()].map(group => ({ ...group, parts: joinLines(group.parts) })),
  ];
}

function createIndex(features: SourceFeature[], tolerance: number): GeoJsonVt {
  return new GeoJsonVt(
    {
      type: 'FeatureCollection',
      features: features.map(({ parts, ...properties }) => ({
        type: 'Feature',
        properties,
        geometry: {
          type: properties.kind === 'water_area' ? 'Polygon' : 'MultiLineString',
          coordinates: parts,
        },
      })),
    },
    // The library does not simplify at `maxZoom`.
    { maxZoom: DETAIL_LEVEL + 1, indexMaxZoom: 0, extent: TILE_EXTENT, buffer: 4, tolerance },
  );
}

function* generateLevelTiles(
  index: GeoJsonVt,
  targetLevel: number,
  { level, column, row }: TileCoordinates = { level: 0, column: 0, row: 0 },
): Generator<[tileKey: number, features: readonly RawFeature[]]> {
  const tile = index.getTileRaw(level, column, row);
  if (!tile) return;
  if (level === targetLevel) {
    yield [encodeTileKey({ level, column, row }), tile.features];
    return;
  }
  for (const quadrant of [0, 1, 2, 3]) {
    yield* generateLevelTiles(index, targetLevel, {
      level: level + 1,
      column: 2 * column + (quadrant & 1),
      row: 2 * row + (quadrant >> 1),
    });
  }
}

/** Keeps the features and the names that are drawn below `maxZoom`. */
function encodeFeatures(features: readonly RawFeature[], maxZoom: number): TileFeature[] {
  return features.flatMap((feature): TileFeature[] => {
    const { kind, name } = feature.tags as Omit<SourceFeature, 'parts'>;
    const { minZoom, minLabelZoom } = FEATURE_STYLES[kind];
    if (minZoom >= maxZoom || (feature.type !== 2 && feature.type !== 3)) return [];
    const parts = feature.geometry.map(part =>
      Array.from(part, (value, index) => value - (part[index - 2] ?? 0)),
    );
    return [[FEATURE_KINDS.indexOf(kind), minLabelZoom < maxZoom ? name : '', ...parts]];
  });
}

function countVertices(features: TileFeature[]): number {
  return features.flatMap(([, , ...parts]) => parts.flat()).length / 2;
}

/** Yields the tiles of every level, each simplified to what its zooms can show. */
export function* cutTiles(sourceFeatures: SourceFeature[]): Generator<BaseMapTile> {
  const features = joinSegments(sourceFeatures);
  let index = createIndex(features, OVERVIEW_TOLERANCE);
  for (const [levelIndex, level] of TILE_LEVELS.entries()) {
    if (level === DETAIL_LEVEL) index = createIndex(features, DETAIL_TOLERANCE);
    const maxZoom = (TILE_LEVELS[levelIndex + 1] ?? Infinity) + ZOOM_OFFSET;
    // The whole level is thinned, because a single thinned tile would show as a patch.
    const isTooDense =
      level <= LAST_OVERVIEW_LEVEL &&
      [...generateLevelTiles(index, level)].some(
        ([, rawFeatures]) =>
          countVertices(encodeFeatures(rawFeatures, maxZoom)) > MAX_OVERVIEW_VERTICES,
      );
    for (const [tileKey, rawFeatures] of generateLevelTiles(index, level)) {
      const tileFeatures = encodeFeatures(rawFeatures, maxZoom).filter(
        ([kindIndex]) => !isTooDense || FEATURE_STYLES[FEATURE_KINDS[kindIndex]!].minZoom === 0,
      );
      if (tileFeatures.length > 0) yield [tileKey, JSON.stringify(tileFeatures)];
    }
  }
}
