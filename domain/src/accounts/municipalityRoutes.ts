import { z } from 'zod';
import { ADMIN_ROLES, type RouteCatalog } from '../api/routeDefinition';
import { ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../primitives';

export const municipalityInputSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter a name.'),
  county: createRequiredTextSchema(LIMITS.nameLength, 'Enter the county.'),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

const newMunicipalitySchema = municipalityInputSchema.extend({
  externalPlaceId: createOptionalTextSchema(LIMITS.nameLength),
});

export const municipalitySchema = newMunicipalitySchema.extend({
  id: idSchema,
  orgId: idSchema,
  active: z.boolean(),
});
export type Municipality = z.output<typeof municipalitySchema>;

export const placeSchema = municipalityInputSchema.extend({
  externalPlaceId: z.string(),
  state: z.string(),
});
export type Place = z.output<typeof placeSchema>;

const municipalityListSchema = z.object({ municipalities: z.array(municipalitySchema) });

export const municipalityRoutes = {
  listMunicipalities: {
    method: 'get',
    path: '/municipalities',
    summary: 'List municipalities, deactivated ones too',
    access: ROLES,
    response: municipalityListSchema,
  },
  getMunicipality: {
    method: 'get',
    path: '/municipalities/:id',
    summary: 'Read a municipality',
    access: ROLES,
    params: idParamsSchema,
    response: municipalitySchema,
  },
  createMunicipality: {
    method: 'post',
    path: '/municipalities',
    summary: 'Add a municipality',
    access: ADMIN_ROLES,
    body: newMunicipalitySchema,
    response: municipalitySchema,
  },
  importMunicipalities: {
    method: 'post',
    path: '/municipalities/import',
    summary: 'Add the places that are not listed yet, and return the added ones',
    access: ADMIN_ROLES,
    body: z.object({ places: z.array(newMunicipalitySchema).max(LIMITS.idsPerList) }),
    response: municipalityListSchema,
  },
  updateMunicipality: {
    method: 'patch',
    path: '/municipalities/:id',
    summary: 'Rename, move, deactivate or reactivate a municipality',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: municipalityInputSchema.extend({ active: z.boolean() }).partial(),
    response: municipalitySchema,
  },
} as const satisfies RouteCatalog;

export const placeRoutes = {
  searchPlaces: {
    method: 'get',
    path: '/places',
    summary: 'Search Census places by name, or list those of a county',
    access: ADMIN_ROLES,
    query: z.strictObject({
      q: createRequiredTextSchema(LIMITS.searchLength, 'Enter a place or county.'),
    }),
    /** `isImported` is false until the operator has run `import-places`. */
    response: z.object({ places: z.array(placeSchema), isImported: z.boolean() }),
  },
} as const satisfies RouteCatalog;
