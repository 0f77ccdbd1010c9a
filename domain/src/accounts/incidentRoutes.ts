import { z } from 'zod';
import { ADMIN_ROLES, type RouteCatalog } from '../api/routeDefinition';
import { HAZARD_TYPES, ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import { createRequiredTextSchema, dateSchema, idParamsSchema, idSchema } from '../primitives';

export const incidentSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter a name.'),
  hazardType: z.enum(HAZARD_TYPES, 'Choose a hazard.'),
  startDate: dateSchema,
  open: z.boolean(),
  population: z.int32('Enter the population as a whole number above 0.').min(1).nullable(),
  /** Cents per resident. */
  perCapitaIndicator: z.int32('Enter an amount above $0.').min(1).nullable(),
});
export type Incident = z.output<typeof incidentSchema>;

const incidentInputSchema = incidentSchema
  .omit({ id: true, orgId: true })
  .partial({ open: true, population: true, perCapitaIndicator: true });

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
    body: incidentInputSchema,
    response: incidentSchema,
  },
  updateIncident: {
    method: 'patch',
    path: '/incidents/:id',
    summary: 'Edit, close or reopen an incident',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: incidentInputSchema.partial(),
    response: incidentSchema,
  },
} as const satisfies RouteCatalog;
