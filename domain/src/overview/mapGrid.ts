import { z } from 'zod';
import { DESIGNATIONS } from '../enumValues';
import { getLongitudeScale, type Bounds } from '../geography/position';
import { idSchema } from '../primitives';

/** The counted properties in one grid cell, at their mean position. */
export const overviewMapCellSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  /** The most frequent designation; the more severe one in a tie. */
  designation: z.enum(DESIGNATIONS),
  /** The id of one of the properties. */
  assessmentId: idSchema,
});
export type OverviewMapCell = z.output<typeof overviewMapCellSchema>;

const MIN_CELL_DEGREES = 2 ** -20;
const MAX_MERCATOR_LATITUDE = 85;

/**
 * The size of a cell that is about square on screen and fits at most `cellsPerSide` times into each
 * side of `viewport`. Sizes are quantized, so that cells keep their edges while the map pans.
 */
export function getViewportCellSize(
  { south, west, north, east }: Bounds,
  cellsPerSide: number,
): { latDegrees: number; lngDegrees: number } {
  const latitude = Math.min(MAX_MERCATOR_LATITUDE, Math.abs(Math.round((south + north) / 2)));
  const aspectRatio = getLongitudeScale(latitude);
  const spanDegrees = Math.max(east - west, (north - south) / aspectRatio);
  const lngDegrees = Math.max(
    MIN_CELL_DEGREES,
    2 ** (Math.ceil(2 * Math.log2(spanDegrees / cellsPerSide)) / 2),
  );
  return { latDegrees: lngDegrees * aspectRatio, lngDegrees };
}
