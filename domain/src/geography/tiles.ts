import { clampValue } from '../arithmetic';
import { getBoundsAround, type Bounds, type Position } from './position';

// A tile is a square of 360 / 2^zoom degrees. Its key interleaves the bits of its column and row
// (Z-order), so the tiles inside a larger tile have consecutive keys and a B-tree on the key is a
// spatial index.

/** The zoom of a position key: tiles of 0.6 m, and keys that fit in a safe integer. */
const POSITION_ZOOM = 26;
/** Bounds the number of tiles around a position, which otherwise grows without limit at a pole. */
const MAX_SPAN_RATIO = 12;

/** The position keys from `firstKey` to `lastKey`, inclusive. */
export type KeyRange = [firstKey: number, lastKey: number];

/** Moves bit n of a 13-bit `value` to bit 2n. */
function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

function interleaveBits(column: number, row: number): number {
  const highBits = spreadBits(column >> 13) | (spreadBits(row >> 13) << 1);
  return highBits * 2 ** 26 + (spreadBits(column & 0x1fff) | (spreadBits(row & 0x1fff) << 1));
}

function getTileIndex(degrees: number, zoom: number): number {
  const tileCount = 1 << zoom;
  return clampValue(Math.floor(((degrees + 180) / 360) * tileCount), 0, tileCount - 1);
}

function listTileKeys({ south, west, north, east }: Bounds, zoom: number): number[] {
  const keys: number[] = [];
  for (let row = getTileIndex(south, zoom); row <= getTileIndex(north, zoom); row++) {
    for (let column = getTileIndex(west, zoom); column <= getTileIndex(east, zoom); column++) {
      keys.push(interleaveBits(column, row));
    }
  }
  return keys;
}

/** The highest zoom at which the longer side of `bounds` spans at most `tileCount` tiles. */
function getZoomToFit({ south, west, north, east }: Bounds, tileCount: number): number {
  const spanDegrees = Math.max(0, north - south, east - west);
  return Math.max(
    0,
    Math.min(POSITION_ZOOM, Math.floor(Math.log2((360 * tileCount) / spanDegrees))),
  );
}

export function getTileKey({ lat, lng }: Position, zoom: number): number {
  return interleaveBits(getTileIndex(lng, zoom), getTileIndex(lat, zoom));
}

/** The tiles that cover every position within `radiusM` of `center`, up to 85 degrees latitude. */
export function listTileKeysAround(center: Position, radiusM: number, zoom: number): number[] {
  const { south, north, east } = getBoundsAround(center, radiusM);
  const lngRadius = Math.min(east - center.lng, MAX_SPAN_RATIO * (north - center.lat));
  return listTileKeys(
    { south, west: center.lng - lngRadius, north, east: center.lng + lngRadius },
    zoom,
  );
}

export function getPositionKey(position: Position): number {
  return getTileKey(position, POSITION_ZOOM);
}

/** The number of position keys in a tile, when `bounds` spans at most `tileCount` tiles. */
export function getKeysPerTile(bounds: Bounds, tileCount: number): number {
  return 4 ** (POSITION_ZOOM - getZoomToFit(bounds, tileCount));
}

/** One range for each tile that intersects `bounds`, whose sides span at most `tileCount` tiles. */
export function listPositionKeyRanges(bounds: Bounds, tileCount = 4): KeyRange[] {
  const keysPerTile = getKeysPerTile(bounds, tileCount);
  return listTileKeys(bounds, getZoomToFit(bounds, tileCount)).map(key => [
    key * keysPerTile,
    (key + 1) * keysPerTile - 1,
  ]);
}
