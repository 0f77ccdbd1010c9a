import { z } from 'zod';
import { incidentSchema } from '../accounts/incidentRoutes';
import { municipalitySchema } from '../accounts/municipalityRoutes';
import { deviceReportSchema } from '../accounts/userRoutes';
import type { RouteCatalog } from '../api/routeDefinition';
import { assessmentSchema, teamAssessmentSchema } from '../assessments/assessmentSchemas';
import { ROLES } from '../enumValues';
import { cursorSchema, idParamsSchema, idSchema, timestampSchema } from '../primitives';

/** The Socket.IO event that tells a client to pull. It has no payload. */
export const CHANGES_EVENT = 'changes';

export const syncPageSchema = z.object({
  municipalities: z.array(municipalitySchema),
  incidents: z.array(incidentSchema),
  assessments: z.array(assessmentSchema),
  teamAssessments: z.array(teamAssessmentSchema),
  deletedAssessmentIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Set when `since` had another database epoch or role: this page begins a complete pull. */
  restartReason: z.enum(['epoch', 'role']).nullable(),
});
export type SyncPage = z.output<typeof syncPageSchema>;

export const syncRoutes = {
  pullChanges: {
    method: 'get',
    path: '/sync',
    summary: 'Pull one page of changes in commit order',
    access: ROLES,
    query: z.strictObject({ since: cursorSchema.optional() }),
    response: syncPageSchema,
  },
  reportDevice: {
    method: 'put',
    path: '/devices/:id',
    summary: "Report a phone's counts of drafts and unsent items",
    access: ROLES,
    params: idParamsSchema,
    body: deviceReportSchema,
    response: z.object({ lastSyncAt: timestampSchema }),
  },
} as const satisfies RouteCatalog;
