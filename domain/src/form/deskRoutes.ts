import { z } from 'zod';
import { addressPointSchema } from '../addresses';
import { assessmentFieldsSchema } from '../assessments/assessmentFields';
import { assessmentSchema } from '../assessments/assessmentSchemas';
import { OVERSIGHT_ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createQueryNumberSchema,
  createTextSchema,
  idParamsSchema,
  latitudeSchema,
  longitudeSchema,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { userSchema } from '../users/userSchemas';

const countyLinkSchema = z.object({
  /** The id of the county's point with the same address and unit. */
  linkedPointId: z.int().nullable(),
});

/** What a phone reads from its own database for `createSiteFacts` and the duplicate warning. */
const siteLookupSchema = countyLinkSchema.extend({
  points: z.array(addressPointSchema),
  /** The best matches, newest first. None is superseded. */
  records: z.array(assessmentSchema.extend(countyLinkSchema.shape)),
});
export type SiteLookup = z.output<typeof siteLookupSchema>;

export const deskRoutes = {
  suggestAddresses: {
    method: 'get',
    path: '/addresses/suggestions',
    summary: 'Complete a street line that starts with a house number, nearest to a position first',
    access: OVERSIGHT_ROLES,
    query: z.strictObject({
      search: createTextSchema(LIMITS.streetLength),
      lat: createQueryNumberSchema(latitudeSchema).optional(),
      lng: createQueryNumberSchema(longitudeSchema).optional(),
    }),
    response: z.object({ points: z.array(addressPointSchema) }),
  },
  lookUpSite: {
    method: 'post',
    path: '/site-lookup',
    summary: "List the county's points and the records that may be at an address. Changes nothing",
    access: OVERSIGHT_ROLES,
    body: assessmentFieldsSchema.pick({
      incidentId: true,
      municipalityId: true,
      street: true,
      unit: true,
      addressPointId: true,
      lat: true,
      lng: true,
      locationSource: true,
    }),
    response: siteLookupSchema,
  },
  listAssessors: {
    method: 'get',
    path: '/incidents/:id/assessors',
    summary: 'List the present and former members who have submitted a record in an incident',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: z.object({ assessors: z.array(userSchema.pick({ id: true, displayName: true })) }),
  },
} as const satisfies RouteCatalog;
