// The base map is stored as Web Mercator tiles at a few levels of detail, so the work for one view
// depends on what it shows and not on the size of the county.
import { clampValue } from '../arithmetic';
import { METERS_PER_DEGREE, type Bounds, type Position } from '../geography';
import { getLongitudeScale } from '../geography/position';

/** In drawing order. Tiles store the index, so append only. */
export const FEATURE_KINDS = [
  'water_area',
  'stream',
  'path',
  'service_road',
  'local_road',
  'major_road',
  'highway',
] as const;
export type FeatureKind = (typeof FEATURE_KINDS)[number];

/** A part is a line or a ring: the x and y differences from each vertex to the next. */
export type TileFeature = [kindIndex: number, name: string, ...parts: number[][]];

/** `features` is a `TileFeature[]` as JSON. */
export type BaseMapTile = [tileKey: number, features: string];

export interface TileCoordinates {
  level: number;
  column: number;
  row: number;
}

/** The coordinate units along a tile's side: 0.6 m or less at the last level. */
export const TILE_EXTENT = 4_096;
export const TILE_LEVELS = [6, 8, 10, 12, 14] as const;
export const DETAIL_LEVEL = 14;

const WORLD_SIZE_PX = 256;
const KEY_BASE = 2 ** DETAIL_LEVEL;
/** A level is drawn from this many zoom steps above it, so a phone's view spans few tiles. */
export const ZOOM_OFFSET = 1.5;
const MAX_TILES_PER_VIEW = 100;
const MAX_LATITUDE = 85;

export function isWaterKind(kind: FeatureKind): boolean {
  return kind === 'water_area' || kind === 'stream';
}

/** Web Mercator, from 0 to 1, eastward and southward. */
export function toWorldPoint({ lat, lng }: Position): { x: number; y: number } {
  const sine = Math.sin((clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function getMetersPerPixel(zoom: number, lat: number): number {
  return (360 * METERS_PER_DEGREE * getLongitudeScale(lat)) / (WORLD_SIZE_PX * 2 ** zoom);
}

export function getZoom(metersPerPixel: number, lat: number): number {
  return Math.log2(getMetersPerPixel(0, lat) / metersPerPixel);
}

export function getWorldSizePx(zoom: number): number {
  return WORLD_SIZE_PX * 2 ** zoom;
}

/** Keys ascend with the level, so a download in key order begins with the overview. */
export function encodeTileKey({ level, column, row }: TileCoordinates): number {
  return (level * KEY_BASE + row) * KEY_BASE + column;
}

export function decodeTileKey(tileKey: number): TileCoordinates {
  return {
    level: Math.floor(tileKey / KEY_BASE ** 2),
    row: Math.floor(tileKey / KEY_BASE) % KEY_BASE,
    column: tileKey % KEY_BASE,
  };
}

/** The tiles that cover `bounds` at `zoom`, or at a coarser level if they would be too many. */
export function listViewTileKeys({ south, west, north, east }: Bounds, zoom: number): number[] {
  const start = toWorldPoint({ lat: north, lng: west });
  const end = toWorldPoint({ lat: south, lng: east });
  const levels = TILE_LEVELS.filter((level, index) => index === 0 || level + ZOOM_OFFSET <= zoom);
  for (const level of levels.reverse()) {
    const toIndex = (fraction: number): number =>
      clampValue(Math.floor(fraction * 2 ** level), 0, 2 ** level - 1);
    const columnCount = toIndex(end.x) - toIndex(start.x) + 1;
    const tileCount = columnCount * (toIndex(end.y) - toIndex(start.y) + 1);
    if (tileCount > MAX_TILES_PER_VIEW) continue;
    return Array.from({ length: tileCount }, (_item, index) =>
      encodeTileKey({
        level,
        column: toIndex(start.x) + (index % columnCount),
        row: toIndex(start.y) + Math.floor(index / columnCount),
      }),
    );
  }
  return [];
}
