import type { Position } from '../geography';
import type { LabelKind, MapColorName } from './mapStyle';
import { getWorldSizePx, getZoom, toWorldPoint, type BaseMapTile } from './tileGrid';

/** Pixels from the top left corner of the view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export interface ScreenBox extends ScreenPoint {
  width: number;
  height: number;
}

export interface MapView {
  center: Position;
  metersPerPixel: number;
  width: number;
  height: number;
  /** Shapes extend this far beyond each edge. Labels stay inside. */
  marginPx: number;
}

export interface ProjectedView extends MapView {
  zoom: number;
  worldSizePx: number;
  /** The position of the world's northwest corner. */
  origin: ScreenPoint;
}

export interface MapAddress extends Position {
  /** The line with the house number. It may be empty above neighborhood level. */
  street: string;
}

export interface MapTown extends Position {
  name: string;
}

/** What the phone reads from its database for one view, and the dashboard from the server. */
export interface MapContent<Address extends MapAddress = MapAddress> {
  tiles: BaseMapTile[];
  addresses: Address[];
  /** The largest first. */
  towns: MapTown[];
}

/** Strokes have round caps and joins. */
export interface MapShape {
  key: string;
  /** SVG path data, which a canvas also draws. */
  path: string;
  color: MapColorName;
  isFilled: boolean;
  strokeWidth: number;
  dashes?: number[];
}

/** Text centered on `x` and `y`. */
export interface MapLabel extends ScreenPoint {
  kind: LabelKind;
  text: string;
  /** Clockwise, and never upside down. */
  angleDegrees: number;
  /** The address of a house number, in `MapContent.addresses`. */
  addressIndex?: number;
}

export interface MapScene {
  /** In drawing order. */
  shapes: MapShape[];
  labels: MapLabel[];
}

export function projectView(view: MapView): ProjectedView {
  const zoom = getZoom(view.metersPerPixel, view.center.lat);
  const worldSizePx = getWorldSizePx(zoom);
  const { x, y } = toWorldPoint(view.center);
  const origin = { x: view.width / 2 - x * worldSizePx, y: view.height / 2 - y * worldSizePx };
  return { ...view, zoom, worldSizePx, origin };
}

export function toScreenPoint(
  { origin, worldSizePx }: ProjectedView,
  position: Position,
): ScreenPoint {
  const { x, y } = toWorldPoint(position);
  return { x: origin.x + x * worldSizePx, y: origin.y + y * worldSizePx };
}

export function isInView({ width, height }: MapView, x: number, y: number): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}
