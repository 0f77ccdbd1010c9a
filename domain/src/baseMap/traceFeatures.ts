import type { MapShape, ProjectedView } from './mapScene';
import { FEATURE_STYLES, getLineWidthPx } from './mapStyle';
import {
  decodeTileKey,
  FEATURE_KINDS,
  isWaterKind,
  TILE_EXTENT,
  type BaseMapTile,
  type FeatureKind,
  type TileFeature,
} from './tileGrid';

const CASING_WIDTH_PX = 0.9;
/** A narrower road is one line in the color of its casing. */
const MIN_CASED_WIDTH_PX = 2.8;
const MIN_SEGMENT_LENGTH_PX = 3;
const STEPS_PER_PX = 5;
/** Half of the widest stroke. */
const STROKE_MARGIN_PX = 30;

/** A feature near the view. Each part has alternating x and y, in pixels. */
export interface NamedFeature {
  kind: FeatureKind;
  name: string;
  parts: number[][];
}

interface TracedFeatures {
  shapes: MapShape[];
  namedFeatures: NamedFeature[];
  /** A tile of the view has a road, even if it is outside the view. */
  hasRoads: boolean;
}

/** Decodes a part to pixels, without the vertices that change nothing in the view. */
function projectPart(
  deltas: number[],
  { left, top, scale }: { left: number; top: number; scale: number },
  { width, height, marginPx }: ProjectedView,
): number[] {
  const margin = marginPx + STROKE_MARGIN_PX;
  const points: number[] = [];
  let x = left;
  let y = top;
  let keptX = Infinity;
  let keptY = Infinity;
  // Cohen-Sutherland outcodes: one bit for each edge of the view that a vertex is beyond.
  let sharedCode = 0b1111;
  let previousCode = 0;
  let repeatCount = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index]! * scale;
    y += deltas[index + 1]! * scale;
    const code =
      (x < -margin ? 1 : x > width + margin ? 2 : 0) |
      (y < -margin ? 4 : y > height + margin ? 8 : 0);
    sharedCode &= code;
    const isNear = Math.abs(x - keptX) + Math.abs(y - keptY) < MIN_SEGMENT_LENGTH_PX;
    if (isNear && index + 2 < deltas.length) continue;
    repeatCount = code !== 0 && code === previousCode ? repeatCount + 1 : 0;
    if (repeatCount >= 2) points.length -= 2;
    points.push(x, y);
    keptX = x;
    keptY = y;
    previousCode = code;
  }
  return sharedCode === 0 ? points : [];
}

/** Converting numbers to text would take most of a view's time, so short distances are cached. */
const MAX_CACHED_STEP_COUNT = 500;
const distanceTexts = new Array<string | undefined>(2 * MAX_CACHED_STEP_COUNT + 1).fill(undefined);

function formatSteps(stepCount: number): string {
  if (Math.abs(stepCount) > MAX_CACHED_STEP_COUNT) return ` ${stepCount / STEPS_PER_PX}`;
  return (distanceTexts[stepCount + MAX_CACHED_STEP_COUNT] ??= ` ${stepCount / STEPS_PER_PX}`);
}

/** Appends SVG path data, in relative coordinates. */
function appendPart(pathTokens: string[], points: number[]): void {
  let previousX = 0;
  let previousY = 0;
  for (let index = 0; index < points.length; index += 2) {
    const x = Math.round(points[index]! * STEPS_PER_PX);
    const y = Math.round(points[index + 1]! * STEPS_PER_PX);
    if (index <= 2) pathTokens.push(index === 0 ? 'M' : 'l');
    pathTokens.push(formatSteps(x - previousX), formatSteps(y - previousY));
    previousX = x;
    previousY = y;
  }
}

/** All casings precede all road surfaces, so that roads merge where they meet. */
function buildShapes(pathsByKindIndex: string[][], zoom: number): MapShape[] {
  const lowerShapes: MapShape[] = [];
  const surfaces: MapShape[] = [];
  FEATURE_KINDS.forEach((kind, kindIndex) => {
    const path = pathsByKindIndex[kindIndex]!.join('');
    if (path === '') return;
    const { color, casingColor, dashes } = FEATURE_STYLES[kind];
    const strokeWidth = getLineWidthPx(FEATURE_STYLES[kind], zoom);
    const shape = { key: kind, path, color, isFilled: kind === 'water_area', strokeWidth, dashes };
    lowerShapes.push(casingColor ? { ...shape, key: `${kind}_casing`, color: casingColor } : shape);
    if (casingColor && strokeWidth >= MIN_CASED_WIDTH_PX)
      surfaces.push({ ...shape, strokeWidth: strokeWidth - 2 * CASING_WIDTH_PX });
  });
  return [...lowerShapes, ...surfaces];
}

/** Converts `tiles` to one path for each kind of feature. */
export function traceFeatures(tiles: BaseMapTile[], view: ProjectedView): TracedFeatures {
  const pathsByKindIndex = FEATURE_KINDS.map((): string[] => []);
  const namedFeatures: NamedFeature[] = [];
  let hasRoads = false;
  for (const [tileKey, featuresJson] of tiles) {
    const { level, column, row } = decodeTileKey(tileKey);
    const tileSizePx = view.worldSizePx / 2 ** level;
    const transform = {
      left: view.origin.x + column * tileSizePx,
      top: view.origin.y + row * tileSizePx,
      scale: tileSizePx / TILE_EXTENT,
    };
    for (const feature of JSON.parse(featuresJson) as TileFeature[]) {
      const { 0: kindIndex, 1: name } = feature;
      const kind = FEATURE_KINDS[kindIndex];
      if (!kind) continue;
      hasRoads ||= !isWaterKind(kind);
      const { minZoom, minLabelZoom } = FEATURE_STYLES[kind];
      if (view.zoom < minZoom) continue;
      const parts: number[][] = [];
      for (let index = 2; index < feature.length; index++) {
        const points = projectPart(feature[index] as number[], transform, view);
        if (points.length === 0) continue;
        parts.push(points);
        appendPart(pathsByKindIndex[kindIndex]!, points);
      }
      if (name !== '' && parts.length > 0 && view.zoom >= minLabelZoom)
        namedFeatures.push({ kind, name, parts });
    }
  }
  return { shapes: buildShapes(pathsByKindIndex, view.zoom), namedFeatures, hasRoads };
}
