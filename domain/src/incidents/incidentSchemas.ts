import { z } from 'zod';
import { HAZARD_TYPES } from '../enumValues';
import { LIMITS } from '../limits';
import { createRequiredTextSchema, dateSchema, idSchema } from '../primitives';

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

export const incidentInputSchema = incidentSchema
  .omit({ id: true, orgId: true })
  .partial({ open: true, population: true, perCapitaIndicator: true });
