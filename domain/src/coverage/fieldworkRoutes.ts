import { z } from 'zod';
import { ADMIN_ROLES, AUTHOR_ROLES, OVERSIGHT_ROLES, ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createQueryNumberSchema,
  cursorSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { outcomePageSchema } from './outcomePage';
import { outcomeResultSchema, outcomeWriteSchema } from './outcomeSchemas';
import { areaChangeSchema, areaInputSchema, surveyAreaSchema } from './surveyArea';
import { visitRequestInputSchema, visitRequestSchema } from './visitRequest';

export const outcomeRoutes = {
  saveAddressOutcomes: {
    method: 'post',
    path: '/incidents/:id/address-outcomes',
    summary: 'Record or retract "no damage" and "inaccessible", with a result for each outcome',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    body: z.object({ outcomes: z.array(outcomeWriteSchema).max(LIMITS.outcomesPerBatch) }),
    response: z.object({ results: z.array(outcomeResultSchema) }),
  },
  pullAddressOutcomes: {
    method: 'get',
    path: '/incidents/:id/address-outcomes',
    summary: "Pull one page of an incident's outcomes and retractions in commit order",
    access: ROLES,
    params: idParamsSchema,
    query: z.strictObject({ since: cursorSchema.optional() }),
    response: outcomePageSchema,
  },
} as const satisfies RouteCatalog;

export const areaRoutes = {
  listAreas: {
    method: 'get',
    path: '/incidents/:id/areas',
    summary: "List an incident's areas by name",
    access: ROLES,
    params: idParamsSchema,
    response: z.object({ areas: z.array(surveyAreaSchema) }),
  },
  createArea: {
    method: 'post',
    path: '/incidents/:id/areas',
    summary: 'Create an area, whose points leave any other. A repeated id changes nothing',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: areaInputSchema,
    response: surveyAreaSchema.extend({ addressPointIds: z.array(z.string()) }),
  },
  updateArea: {
    method: 'patch',
    path: '/areas/:id',
    summary: 'Rename an area, or replace its points or assignees',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: areaChangeSchema,
    response: surveyAreaSchema,
  },
  deleteArea: {
    method: 'delete',
    path: '/areas/:id',
    summary: 'Delete an area. Its addresses keep their status',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    query: z.strictObject({ version: createQueryNumberSchema(surveyAreaSchema.shape.version) }),
    response: emptyResponseSchema,
  },
} as const satisfies RouteCatalog;

export const visitRequestRoutes = {
  createVisitRequest: {
    method: 'post',
    path: '/incidents/:id/visit-requests',
    summary: 'Ask for a visit to an address. A repeated id changes nothing',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    body: visitRequestInputSchema,
    response: visitRequestSchema,
  },
  cancelVisitRequest: {
    method: 'delete',
    path: '/visit-requests/:id',
    summary: 'Cancel a visit request and erase its note',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteCatalog;
