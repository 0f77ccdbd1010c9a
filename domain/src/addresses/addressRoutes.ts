import { z } from 'zod';
import type { RouteCatalog } from '../api/routeDefinition';
import { ROLES } from '../enums';
import { createQueryNumberSchema, idSchema, latitudeSchema, longitudeSchema } from '../primitives';

export const addressPointSchema = z.object({
  addressPointId: z.string(),
  street: z.string(),
  unit: z.string().nullable(),
  postalCode: z.string().nullable(),
  municipalityId: idSchema.nullable(),
  lat: z.number(),
  lng: z.number(),
  /** The county's value of the parcel's structures, in cents. */
  structureValue: z.int().nullable(),
});
export type AddressPoint = z.output<typeof addressPointSchema>;

export const addressCandidateSchema = addressPointSchema.extend({ distanceM: z.number() });
export type AddressCandidate = z.output<typeof addressCandidateSchema>;

export const addressRoutes = {
  reverseGeocode: {
    method: 'get',
    path: '/geocode/reverse',
    summary: 'List the nearest address points, nearest first',
    access: ROLES,
    query: z.strictObject({
      lat: createQueryNumberSchema(latitudeSchema),
      lng: createQueryNumberSchema(longitudeSchema),
    }),
    response: z.object({ candidates: z.array(addressCandidateSchema) }),
  },
} as const satisfies RouteCatalog;
