import { z } from 'zod';
import { ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import { accountEmailSchema, createTextSchema, idSchema, timestampSchema } from '../primitives';

const roleSchema = z.enum(ROLES, 'Choose a role.');

const storedCountSchema = z.int32().min(0);

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  orgId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
});

export type User = z.output<typeof userSchema>;

export const deviceReportSchema = z.object({
  model: createTextSchema(LIMITS.nameLength),
  appVersion: createTextSchema(LIMITS.nameLength),
  draftCount: storedCountSchema,
  unsentAssessmentCount: storedCountSchema,
  unsentPhotoCount: storedCountSchema,
  unsentOutcomeCount: storedCountSchema.default(0),
});

export type DeviceReport = z.output<typeof deviceReportSchema>;

export const deviceSchema = deviceReportSchema.extend({
  id: idSchema,
  lastSyncAt: timestampSchema,
});

export type Device = z.output<typeof deviceSchema>;

export const memberSchema = userSchema.extend({
  /** Set while the invitation has not been accepted. */
  invitationExpiresAt: timestampSchema.nullable(),
  /** True until the mail server has accepted the invitation. */
  isInvitationQueued: z.boolean().default(false),
  /** Why the last attempt to mail the invitation failed. */
  invitationFailure: z.string().nullable().default(null),
  /** Most recently synced first. */
  devices: z.array(deviceSchema),
});

export type Member = z.output<typeof memberSchema>;

export const invitationInputSchema = z.object({ email: accountEmailSchema, role: roleSchema });

export const invitationResultSchema = z.object({
  email: z.string(),
  outcome: z.enum(['invited', 'already_invited', 'already_member', 'deactivated']),
});

export type InvitationResult = z.output<typeof invitationResultSchema>;
