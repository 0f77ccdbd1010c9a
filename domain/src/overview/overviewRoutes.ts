import { z } from 'zod';
import { assessmentFiltersSchema, listQuerySchema } from '../assessments/assessmentFilters';
import { checkedAssessmentSchema } from '../assessments/assessmentSchemas';
import { OVERSIGHT_ROLES } from '../enumValues';
import { viewportQuerySchema } from '../geography';
import { idParamsSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { assessmentCountsSchema, incidentSummarySchema } from './incidentSummary';
import { overviewMapCellSchema } from './mapGrid';

export const overviewRoutes = {
  getIncidentSummary: {
    method: 'get',
    path: '/incidents/:id/summary',
    summary: 'Read the totals of an incident under the counting rule',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: incidentSummarySchema,
  },
  listProperties: {
    method: 'get',
    path: '/properties',
    summary:
      'List properties, one page at a time, with the merged values and photos of their visits',
    access: OVERSIGHT_ROLES,
    query: listQuerySchema,
    response: z.object({
      properties: z.array(checkedAssessmentSchema),
      cursor: z.string().nullable(),
    }),
  },
  countAssessments: {
    method: 'get',
    path: '/incidents/:id/count',
    summary: 'Count what GET /assessments and GET /properties list for the same filters',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: assessmentFiltersSchema,
    response: assessmentCountsSchema,
  },
  listMapCells: {
    method: 'get',
    path: '/incidents/:id/map',
    summary: 'Read the counted properties in a viewport, aggregated on a grid',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: viewportQuerySchema,
    response: z.object({ cells: z.array(overviewMapCellSchema) }),
  },
} as const satisfies RouteCatalog;
