import { z } from 'zod';
import { assessmentSchema } from '../assessments/assessmentSchemas';
import {
  DUPLICATE_LEVELS,
  DUPLICATE_REASONS,
  DUPLICATE_RESOLUTIONS,
  OVERSIGHT_ROLES,
} from '../enumValues';
import { cursorSchema, idParamsSchema, idSchema, timestampSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';

export const duplicatePairSchema = z.object({
  earlier: assessmentSchema,
  later: assessmentSchema,
  level: z.enum(DUPLICATE_LEVELS),
  reason: z.enum(DUPLICATE_REASONS),
  /** `null` when either pin is an unmoved municipality center. */
  distanceM: z.number().nullable(),
  resolution: z.enum(DUPLICATE_RESOLUTIONS),
  primaryAssessmentId: idSchema.nullable(),
  resolvedByName: z.string().nullable(),
  resolvedAt: timestampSchema.nullable(),
});
export type DuplicatePair = z.output<typeof duplicatePairSchema>;

const pairResolutionSchema = z.object({
  primaryAssessmentId: idSchema,
  otherAssessmentId: idSchema,
  resolution: z.enum(DUPLICATE_RESOLUTIONS),
});
export type PairResolution = z.output<typeof pairResolutionSchema>;

export const duplicateListQuerySchema = z.strictObject({
  view: z.enum(['likely', 'possible', 'resolved']).default('likely'),
  cursor: cursorSchema.optional(),
});
export type DuplicateListView = z.output<typeof duplicateListQuerySchema>['view'];

export const duplicateRoutes = {
  resolveDuplicate: {
    method: 'post',
    path: '/duplicates/resolve',
    summary: 'Decide whether two records are one property; `unresolved` undoes a decision',
    access: OVERSIGHT_ROLES,
    body: pairResolutionSchema,
    response: z.object({ assessments: z.array(assessmentSchema) }),
  },
  listDuplicatePairs: {
    method: 'get',
    path: '/incidents/:id/duplicates',
    summary: 'List the duplicate pairs of an incident, without neighbors',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: duplicateListQuerySchema,
    response: z.object({ pairs: z.array(duplicatePairSchema), cursor: z.string().nullable() }),
  },
  listAssessmentMatches: {
    method: 'get',
    path: '/assessments/:id/matches',
    summary: 'List the pairs that include a record, neighbors too',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: z.object({ pairs: z.array(duplicatePairSchema) }),
  },
} as const satisfies RouteCatalog;
