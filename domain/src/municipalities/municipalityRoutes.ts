import { z } from 'zod';
import { ADMIN_ROLES, ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createEditSchema,
  createRequiredTextSchema,
  idParamsSchema,
  NEW_ID_SHAPE,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import {
  municipalityInputSchema,
  municipalitySchema,
  newMunicipalitySchema,
  placeResultSchema,
} from './municipalitySchemas';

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
    body: newMunicipalitySchema.extend(NEW_ID_SHAPE),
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
    body: createEditSchema(municipalityInputSchema.extend({ active: z.boolean() }).partial()),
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
    response: z.object({ places: z.array(placeResultSchema), isImported: z.boolean() }),
  },
} as const satisfies RouteCatalog;
