import { z } from 'zod';
import { assessmentSchema, teamAssessmentSchema } from '../assessments/assessmentSchemas';
import { reviewSummarySchema } from '../assessments/teamAssessment';
import { OVERSIGHT_ROLES, ROLES, type AssessmentStatus } from '../enumValues';
import { createKeyedRecord } from '../groupItems';
import { cursorSchema, idParamsSchema, idSchema, timestampSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { deviceReportSchema } from '../users/userSchemas';
import {
  REFERENCE_ENTITIES,
  REFERENCE_NAMES,
  type ReferenceName,
  type ReferenceSchema,
} from './referenceEntities';
import { sequenceRangeListSchema, sequenceRangeSchema } from './sequenceRanges';

/** The Socket.IO event that tells a client to pull. It has no payload. */
export const CHANGES_EVENT = 'changes';

/** The statuses in which a record waits for its creator. */
export const UNFINISHED_STATUSES: readonly AssessmentStatus[] = ['draft', 'returned'];

const pullQuerySchema = z
  .strictObject({
    since: cursorSchema,
    /** Limits other users' records to one incident. */
    incidentId: idSchema,
    /**
     * `own`: no other user's record. `unfinished`: the same, but a pull without `since` starts with
     * only the Draft and Returned ones. `summaries`: those, and the incident's records, of which
     * other users' are summaries for every role.
     */
    scope: z.enum(['own', 'unfinished', 'summaries']),
    /** With `scope`, omits the own records of these change sequences, unless the pull starts or restarts. */
    heldSequences: sequenceRangeListSchema,
  })
  .partial()
  .refine(({ scope, incidentId }) => !scope || (scope === 'summaries') === Boolean(incidentId), {
    path: ['incidentId'],
    error: 'incidentId is required with scope=summaries, and not allowed with another scope.',
  });
export type PullQuery = z.output<typeof pullQuerySchema>;

const unfinishedCountsSchema = z.object({
  incidentId: idSchema,
  submittedCount: z.int(),
  returnedCount: z.int(),
});
export type UnfinishedCounts = z.output<typeof unfinishedCountsSchema>;

/** A list is absent when the server is older than its entity. */
const referenceListSchemas = createKeyedRecord(REFERENCE_NAMES, name =>
  z.array(REFERENCE_ENTITIES[name].schema).default([]),
) as { [Name in ReferenceName]: z.ZodDefault<z.ZodArray<ReferenceSchema<Name>>> };

export const syncPageSchema = z.object({
  ...referenceListSchemas,
  deletedReferenceIds: z.array(idSchema).default([]),
  assessments: z.array(assessmentSchema),
  teamAssessments: z.array(teamAssessmentSchema),
  /** In place of `teamAssessments`, for a reviewer or admin with `scope=summaries`. */
  reviewSummaries: z.array(reviewSummarySchema).default([]),
  deletedAssessmentIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Present with `incidentId` while `hasMore` is true. */
  progress: z.object({ loadedCount: z.int(), totalCount: z.int() }).optional(),
  /** With `scope`: the sequences whose own records the client holds after this page. */
  heldSequences: sequenceRangeSchema.optional(),
  /** With `scope` but no `incidentId`. Changes with the address points and the base map files. */
  geodataVersion: z.string().optional(),
  /** Set when `since` had another database epoch or role: this page begins a complete pull. */
  restartReason: z.enum(['epoch', 'role']).nullable(),
});
export type SyncPage = z.output<typeof syncPageSchema>;

/** Changes when a release adds an entity or a property to the pull. */
export const PULL_FORMAT = [
  assessmentSchema,
  reviewSummarySchema,
  ...Object.values(REFERENCE_ENTITIES).map(entity => entity.schema),
]
  .map(schema => Object.keys(schema.shape))
  .join(';');

export const syncRoutes = {
  pullChanges: {
    method: 'get',
    path: '/sync',
    summary: 'Pull one page of changes in commit order',
    access: ROLES,
    query: pullQuerySchema,
    response: syncPageSchema,
  },
  listUnfinishedIncidents: {
    method: 'get',
    path: '/incidents/unfinished',
    summary: "Count each incident's records that wait for a review or a fix",
    access: OVERSIGHT_ROLES,
    response: z.object({ incidents: z.array(unfinishedCountsSchema) }),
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
