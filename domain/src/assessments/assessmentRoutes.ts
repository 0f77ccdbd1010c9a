import { z } from 'zod';
import {
  AUTHOR_ROLES,
  EXCLUSION_REASONS,
  OVERSIGHT_ROLES,
  REVIEW_ACTIONS,
  ROLES,
} from '../enumValues';
import { LIMITS } from '../limits';
import { createOptionalTextSchema, idParamsSchema, idSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { listQuerySchema } from './assessmentFilters';
import {
  assessmentSchema,
  assessmentWriteSchema,
  checkedAssessmentSchema,
  errorResponseSchema,
  versionSchema,
} from './assessmentSchemas';

export const reviewSchema = z
  .object({
    action: z.enum(REVIEW_ACTIONS),
    comment: createOptionalTextSchema(LIMITS.noteLength),
    version: versionSchema,
    /** With `true`, an approval is a conflict while the record has `needsDecision`. */
    requiresDecision: z.boolean().nullish(),
  })
  .refine(review => review.action !== 'return' || review.comment !== null, {
    path: ['comment'],
    message: 'Tell the assessor what to fix.',
  });
export type Review = z.output<typeof reviewSchema>;

const exclusionSchema = z.object({
  reason: z.enum(EXCLUSION_REASONS).nullable(),
  /** The record's version, as the user saw it. */
  version: versionSchema.optional(),
  /** The last of the `exclusionEvents` that the user saw, or `null` when there was none. */
  lastEventId: idSchema.nullish(),
});
export type Exclusion = z.output<typeof exclusionSchema>;

export const writeResultSchema = errorResponseSchema.partial().extend({
  id: z.string(),
  statusCode: z.int(),
  assessment: assessmentSchema.optional(),
  /** Set when the write is a replay and the record has been deleted since. */
  isDeleted: z.boolean().optional(),
  /** For a pull's `heldSequences`. Absent in a replay, and when another record shares it. */
  changeSequence: z.int().optional(),
});
export type WriteResult = z.output<typeof writeResultSchema>;

const requiredFieldsSchema = z
  .string()
  .refine(
    list => list.split(',').every(name => Object.keys(assessmentSchema.shape).includes(name)),
    'This server does not store every field in requiredFields.',
  );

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
    query: z.strictObject({ requiredFields: requiredFieldsSchema.optional() }),
    // Items are validated one by one, so that an invalid item does not affect the others.
    body: z.object({ assessments: z.array(z.unknown()).max(LIMITS.assessmentsPerBatch) }),
    response: z.object({ results: z.array(writeResultSchema) }),
  },
  listAssessments: {
    method: 'get',
    path: '/assessments',
    summary: 'List records, one page at a time',
    access: ROLES,
    query: listQuerySchema,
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
    body: exclusionSchema,
    response: assessmentSchema,
  },
} as const satisfies RouteCatalog;
