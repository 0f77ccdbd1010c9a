import { z } from 'zod';
import { ADMIN_ROLES, ROLES } from '../enumValues';
import { createEditSchema, idParamsSchema, NEW_ID_SHAPE } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { incidentInputSchema, incidentSchema } from './incidentSchemas';

export const incidentRoutes = {
  listIncidents: {
    method: 'get',
    path: '/incidents',
    summary: 'List incidents, newest first',
    access: ROLES,
    response: z.object({ incidents: z.array(incidentSchema) }),
  },
  getIncident: {
    method: 'get',
    path: '/incidents/:id',
    summary: 'Read an incident',
    access: ROLES,
    params: idParamsSchema,
    response: incidentSchema,
  },
  createIncident: {
    method: 'post',
    path: '/incidents',
    summary: 'Open an incident',
    access: ADMIN_ROLES,
    body: incidentInputSchema.extend(NEW_ID_SHAPE),
    response: incidentSchema,
  },
  updateIncident: {
    method: 'patch',
    path: '/incidents/:id',
    summary: 'Edit, close or reopen an incident',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: createEditSchema(incidentInputSchema.partial()),
    response: incidentSchema,
  },
} as const satisfies RouteCatalog;
