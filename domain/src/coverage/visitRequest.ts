import { z } from 'zod';
import { LIMITS } from '../limits';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../primitives';
import { pointIdInputSchema } from './outcomeSchemas';

export const VISIT_REQUEST_REASONS = ['resident_call', 'second_look'] as const;
export type VisitRequestReason = (typeof VISIT_REQUEST_REASONS)[number];

export const VISIT_REQUEST_LABELS: Record<VisitRequestReason, string> = {
  resident_call: 'Resident called',
  second_look: 'Needs another look',
};

/** A flag on an address point. Whether it is open is derived: see `getAddressState`. */
export const visitRequestSchema = z.object({
  id: idSchema,
  incidentId: idSchema,
  addressPointId: z.string(),
  reason: z.enum(VISIT_REQUEST_REASONS, 'Choose a reason.'),
  /** For reviewers, admins and the assignees of the point's area. It is in no export or sheet. */
  note: z.string().nullable(),
  requestedAt: timestampSchema,
  requestedByName: z.string(),
});
export type VisitRequest = z.output<typeof visitRequestSchema>;

export const visitRequestInputSchema = visitRequestSchema.pick({ id: true, reason: true }).extend({
  addressPointId: pointIdInputSchema,
  note: createOptionalTextSchema(LIMITS.visitRequestNoteLength),
});
