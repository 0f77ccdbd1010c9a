import { z } from 'zod';
import { errorResponseSchema } from '../api/errors';
import { AUTHOR_ROLES, OVERSIGHT_ROLES, type RouteCatalog } from '../api/routeDefinition';
import { EXCLUSION_REASONS, REVIEW_ACTIONS, ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  createOptionalTextSchema,
  createQueryNumberSchema,
  cursorSchema,
  idParamsSchema,
  idSchema,
} from '../primitives';
import { ASSESSMENT_SORT_KEYS, assessmentFiltersSchema } from './assessmentFilters';
import {
  assessmentSchema,
  assessmentWriteSchema,
  checkedAssessmentSchema,
  versionSchema,
} from './assessmentSchemas';

export const reviewSchema = z
  .object({
    action: z.enum(REVIEW_ACTIONS),
    comment: createOptionalTextSchema(LIMITS.noteLength),
    version: versionSchema,
  })
  .refine(review => review.action !== 'return' || review.comment !== null, {
    path: ['comment'],
    message: 'Tell the assessor what to fix.',
  });
export type Review = z.output<typeof reviewSchema>;

export const writeResultSchema = errorResponseSchema.partial().extend({
  id: z.string(),
  statusCode: z.int(),
  assessment: assessmentSchema.optional(),
  /** Set when the write is a replay and the record has been deleted since. */
  isDeleted: z.boolean().optional(),
});
export type WriteResult = z.output<typeof writeResultSchema>;

export const assessmentRoutes = {
  saveAssessment: {
    method: 'put',
    path: '/assessments/:id',
    summary: 'Save one revision of a record',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    body: assessmentWriteSchema,
    response: assessmentSchema,
  },
  saveAssessments: {
    method: 'post',
    path: '/assessments/batch',
    summary: 'Save several records; each is the body of a PUT with its `id`',
    access: AUTHOR_ROLES,
    // Items are validated one by one, so that an invalid item does not affect the others.
    body: z.object({ assessments: z.array(z.unknown()).max(LIMITS.assessmentsPerBatch) }),
    response: z.object({ results: z.array(writeResultSchema) }),
  },
  listAssessments: {
    method: 'get',
    path: '/assessments',
    summary: 'List records, one page at a time',
    access: ROLES,
    query: assessmentFiltersSchema.extend({
      incidentId: idSchema.optional(),
      sort: z.enum(ASSESSMENT_SORT_KEYS).default('receivedAt'),
      order: z.enum(['asc', 'desc']).default('desc'),
      limit: createQueryNumberSchema(z.int().min(1).max(LIMITS.pageSize)).default(50),
      cursor: cursorSchema.optional(),
    }),
    /** `cursor` is `null` on the last page. */
    response: z.object({
      assessments: z.array(checkedAssessmentSchema),
      cursor: z.string().nullable(),
    }),
  },
  getAssessment: {
    method: 'get',
    path: '/assessments/:id',
    summary: 'Read a record with its photos and status events',
    access: ROLES,
    params: idParamsSchema,
    response: checkedAssessmentSchema,
  },
  deleteAssessment: {
    method: 'delete',
    path: '/assessments/:id',
    summary: 'Delete a draft',
    access: AUTHOR_ROLES,
    params: idParamsSchema,
    response: idParamsSchema,
  },
  reviewAssessment: {
    method: 'post',
    path: '/assessments/:id/review',
    summary: 'Approve or return a record (reviewer), or reopen it (admin)',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    body: reviewSchema,
    response: assessmentSchema,
  },
  setExclusion: {
    method: 'put',
    path: '/assessments/:id/exclusion',
    summary: 'Exclude a record from the totals, or include it again with a null reason',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    body: z.object({ reason: z.enum(EXCLUSION_REASONS).nullable() }),
    response: assessmentSchema,
  },
} as const satisfies RouteCatalog;
