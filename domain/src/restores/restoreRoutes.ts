import { z } from 'zod';
import { OVERSIGHT_ROLES } from '../enumValues';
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

export const restoreRoutes = {
  listRestoreNotices: {
    method: 'get',
    path: '/restore-notices',
    summary: 'List the restores of the database that no administrator has dismissed, oldest first',
    access: OVERSIGHT_ROLES,
    response: z.object({ restores: z.array(restoreSchema) }),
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
