// The base map has muted colors, so that the only saturated ones on a map are those of the damage.
import { clampValue } from '../arithmetic';
import type { FeatureKind } from './tileGrid';

const LIGHT_MAP_COLORS = {
  land: '#EEF2F6',
  grid: '#DDE4EC',
  water: '#BBD7F0',
  road: '#FFFFFF',
  roadCasing: '#CFD8E3',
  majorRoad: '#FFFFFF',
  majorRoadCasing: '#AEBBCC',
  highway: '#DCE3EE',
  highwayCasing: '#8FA0B8',
  path: '#B4C0CF',
  address: '#A3B0C2',
  text: '#1D283A',
  mutedText: '#526177',
  waterText: '#27598A',
  halo: '#FFFFFF',
};
export type MapColors = typeof LIGHT_MAP_COLORS;
export type MapColorName = keyof MapColors;

const DARK_MAP_COLORS: MapColors = {
  land: '#171C26',
  grid: '#262C38',
  water: '#1A3654',
  road: '#374052',
  roadCasing: '#323A4A',
  majorRoad: '#475267',
  majorRoadCasing: '#3D4759',
  highway: '#5B6B87',
  highwayCasing: '#4E5C75',
  path: '#475267',
  address: '#5F6C82',
  text: '#E7EBEF',
  mutedText: '#A9B4C3',
  waterText: '#93BFEA',
  halo: '#171C26',
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

export interface LabelStyle {
  fontSize: number;
  fontWeight: '400' | '500' | '700';
  fontStyle: 'normal' | 'italic';
  color: MapColorName;
  hasHalo: boolean;
}

export const LABEL_STYLES = {
  town: { fontSize: 14, fontWeight: '700', fontStyle: 'normal', color: 'text', hasHalo: true },
  street: { fontSize: 12, fontWeight: '500', fontStyle: 'normal', color: 'text', hasHalo: true },
  water: {
    fontSize: 12,
    fontWeight: '400',
    fontStyle: 'italic',
    color: 'waterText',
    hasHalo: false,
  },
  houseNumber: {
    fontSize: 12,
    fontWeight: '400',
    fontStyle: 'normal',
    color: 'mutedText',
    hasHalo: false,
  },
} as const satisfies Record<string, LabelStyle>;
export type LabelKind = keyof typeof LABEL_STYLES;

export const LABEL_HALO_WIDTH_PX = 3;

interface FeatureStyle {
  color: MapColorName;
  casingColor?: MapColorName;
  dashes?: number[];
  /** Pixels at zoom 8, 10, 12, 14, 16, 18 and 20, casing included. */
  widths: number[];
  minZoom: number;
  minLabelZoom: number;
}

export const FEATURE_STYLES: Record<FeatureKind, FeatureStyle> = {
  water_area: { color: 'water', widths: [0.8, 1, 1, 1, 1, 1, 1], minZoom: 0, minLabelZoom: 12 },
  stream: { color: 'water', widths: [0, 0.5, 0.8, 1.4, 2.5, 5, 10], minZoom: 11, minLabelZoom: 14 },
  path: {
    color: 'path',
    dashes: [3, 4],
    widths: [0, 0, 0, 0.8, 1.2, 1.6, 2],
    minZoom: 14.5,
    minLabelZoom: 16,
  },
  service_road: {
    color: 'road',
    casingColor: 'roadCasing',
    widths: [0, 0, 0, 1, 4, 9, 22],
    minZoom: 13.5,
    minLabelZoom: 15,
  },
  local_road: {
    color: 'road',
    casingColor: 'roadCasing',
    widths: [0, 0.6, 1.2, 3.6, 7, 16, 44],
    minZoom: 10,
    minLabelZoom: 13.5,
  },
  major_road: {
    color: 'majorRoad',
    casingColor: 'majorRoadCasing',
    widths: [0.8, 1.6, 3.6, 5.6, 10, 22, 56],
    minZoom: 0,
    minLabelZoom: 11.5,
  },
  highway: {
    color: 'highway',
    casingColor: 'highwayCasing',
    widths: [1.4, 2.2, 4, 6, 11, 24, 60],
    minZoom: 0,
    minLabelZoom: 10,
  },
};

export function getLineWidthPx({ widths }: FeatureStyle, zoom: number): number {
  const offset = clampValue((zoom - 8) / 2, 0, widths.length - 1);
  const [lowerWidth, upperWidth] = [widths[Math.floor(offset)]!, widths[Math.ceil(offset)]!];
  return lowerWidth + (upperWidth - lowerWidth) * (offset % 1);
}

/** Whether neighboring houses are far enough apart on the screen to number and to tap. */
export function isStreetLevel(metersPerPixel: number): boolean {
  return metersPerPixel <= 1.1;
}

/** From afar, addresses are drawn only in place of missing roads. */
export function hasAddressDots(metersPerPixel: number, hasRoads: boolean): boolean {
  return metersPerPixel <= 2.5 || !hasRoads;
}

/** Whether the addresses of a street are far enough apart to give its direction. */
export function isNeighborhoodLevel(metersPerPixel: number): boolean {
  return metersPerPixel <= 4;
}

export function hasTownLabels(metersPerPixel: number): boolean {
  return metersPerPixel >= 3;
}
