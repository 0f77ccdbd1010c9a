import { z } from 'zod';
import { LICENSE_STATUSES } from '../enumValues';
import { idSchema, timestampSchema } from '../primitives';
import { userSchema } from '../users/userSchemas';

export const licenseSchema = z.object({
  licenseStatus: z.enum(LICENSE_STATUSES),
  licenseExpiresAt: timestampSchema,
});

export type License = z.output<typeof licenseSchema>;

export const organizationSchema = licenseSchema.extend({
  id: idSchema,
  name: z.string(),
  jurisdictionName: z.string(),
});

export type Organization = z.output<typeof organizationSchema>;

export const sessionSchema = z.object({ user: userSchema, organization: organizationSchema });

export type Session = z.output<typeof sessionSchema>;
