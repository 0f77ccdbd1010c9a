import { z } from 'zod';
import type { Position } from '../geography/position';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, latitudeSchema, longitudeSchema } from '../primitives';

/** In square degrees; about a square meter. */
const MIN_CROSS_PRODUCT = 1e-10;

function hasInterior([origin, ...corners]: Position[]): boolean {
  const vectors = corners.map(({ lat, lng }) => ({ x: lng - origin!.lng, y: lat - origin!.lat }));
  return vectors.slice(1).some((vector, index) => {
    const previous = vectors[index]!;
    return Math.abs(previous.x * vector.y - previous.y * vector.x) > MIN_CROSS_PRODUCT;
  });
}

export const polygonSchema = z
  .array(z.object({ lat: latitudeSchema, lng: longitudeSchema }))
  .max(LIMITS.cornersPerPolygon, 'This shape has too many corners. Draw a simpler one.')
  .refine(hasInterior, 'A shape needs at least three corners that are not in one line.');

/** The addresses that share a street name and a municipality name in the county's file. */
export const countyStreetSchema = z.object({
  /** The normalized name, such as "N MAIN ST". */
  nameKey: createTextSchema(2 * LIMITS.streetLength),
  municipalityName: createTextSchema(LIMITS.nameLength).nullable(),
  name: z.string(),
  addressCount: z.int(),
});
export type CountyStreet = z.output<typeof countyStreetSchema>;

export const addressSelectorSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('polygon'), corners: polygonSchema }),
  countyStreetSchema
    .pick({ nameKey: true, municipalityName: true })
    .extend({ kind: z.literal('street') }),
  z.object({ kind: z.literal('area'), areaId: idSchema }),
]);
export type AddressSelector = z.output<typeof addressSelectorSchema>;

export const selectedPointSchema = z.object({
  addressPointId: z.string(),
  lat: z.number(),
  lng: z.number(),
  streetName: z.string(),
  /** The area that has the point now. */
  areaId: idSchema.nullable(),
});
export type SelectedPoint = z.output<typeof selectedPointSchema>;
