import { z } from 'zod';
import { AUTHOR_ROLES, OVERSIGHT_ROLES } from '../enumValues';
import { emptyResponseSchema, idParamsSchema, idSchema, timestampSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';

/** A change of the database epoch. A failover or a move that lost nothing is one too. */
const restoreSchema = z.object({
  id: idSchema,
  /** The database has every change up to this time, and may lack those until `detectedAt`. */
  completeUntil: timestampSchema,
  detectedAt: timestampSchema,
});
export type Restore = z.output<typeof restoreSchema>;

/** A record that its creator had deleted, and that was reviewed after a restore brought it back. */
const lostDeletionSchema = z.object({
  id: idSchema,
  incidentId: idSchema,
  street: z.string(),
  unit: z.string().nullable(),
  assessorName: z.string(),
});
export type LostDeletion = z.output<typeof lostDeletionSchema>;

export const restoreRoutes = {
  listRestoreNotices: {
    method: 'get',
    path: '/restore-notices',
    summary: 'List the restores of the database that no administrator has dismissed, oldest first',
    access: OVERSIGHT_ROLES,
    response: z.object({
      restores: z.array(restoreSchema),
      lostDeletions: z.array(lostDeletionSchema),
    }),
  },
  reportLostDeletion: {
    method: 'put',
    path: '/assessments/:id/lost-deletion',
    summary:
      "Add the caller's reviewed record to the notice of the restore that undid its deletion",
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  dismissRestoreNotice: {
    method: 'delete',
    path: '/restore-notices/:id',
    summary: 'Dismiss the notice of a restore, and of earlier ones, for the whole organization',
    access: ['admin'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteCatalog;
