import { z } from 'zod';
import { OVERSIGHT_ROLES, type RouteCatalog } from '../api/routeDefinition';
import { assessmentFiltersSchema } from '../assessments/assessmentFilters';
import { idParamsSchema, idSchema } from '../primitives';
import { FOLLOW_UP_LISTS, followUpEntrySchema } from './followUp';
import { assessmentCountsSchema, incidentSummarySchema } from './incidentSummary';
import { overviewMapCellSchema, viewportQuerySchema } from './mapGrid';

export const overviewRoutes = {
  getIncidentSummary: {
    method: 'get',
    path: '/incidents/:id/summary',
    summary: 'Read the totals of an incident under the counting rule',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: incidentSummarySchema,
  },
  countAssessments: {
    method: 'get',
    path: '/incidents/:id/count',
    summary: 'Count the records that GET /assessments lists for the same filters',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: assessmentFiltersSchema,
    response: assessmentCountsSchema,
  },
  listMapCells: {
    method: 'get',
    path: '/incidents/:id/map',
    summary: 'Read the counted records in a viewport, aggregated on a grid',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: viewportQuerySchema,
    response: z.object({ cells: z.array(overviewMapCellSchema) }),
  },
  getBaseMap: {
    method: 'get',
    path: '/base-map',
    summary:
      'Read the tile URL if one is set, else the address points in a viewport, thinned on a grid',
    access: OVERSIGHT_ROLES,
    query: viewportQuerySchema,
    response: z.object({
      tileUrl: z.string().nullable(),
      /** Each is `[lat, lng]`. */
      addressPoints: z.array(z.tuple([z.number(), z.number()])),
    }),
  },
  listFollowUpEntries: {
    method: 'get',
    path: '/incidents/:id/follow-up',
    summary: 'List special-needs households or environmental hazards, most urgent first',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: z.strictObject({
      list: z.enum(FOLLOW_UP_LISTS).default('special_needs'),
      municipalityId: idSchema.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,9}$/, 'Expected the cursor of the previous page.')
        .optional(),
    }),
    response: z.object({ entries: z.array(followUpEntrySchema), cursor: z.string().nullable() }),
  },
} as const satisfies RouteCatalog;
