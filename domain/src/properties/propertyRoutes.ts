import { z } from 'zod';
import { assessmentSchema, checkedAssessmentSchema } from '../assessments/assessmentSchemas';
import { duplicateListQuerySchema, duplicatePairSchema } from '../duplicates/duplicateRoutes';
import { OVERSIGHT_ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import { idParamsSchema, idSchema, timestampSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { propertySchema } from './propertySchemas';

/** A visit of another property that matches one of this property's, or was separated from it. */
const relatedVisitSchema = duplicatePairSchema
  .pick({ level: true, reason: true, distanceM: true })
  .extend({ assessment: assessmentSchema, isSeparated: z.boolean() });
export type RelatedVisit = z.output<typeof relatedVisitSchema>;

const groupVersionSchema = z.string().regex(/^[\w-]{1,64}$/, "Expected a property's groupVersion.");

/** A property with everything that a reviewer needs to decide on its visits. */
export const propertyGroupSchema = propertySchema.extend({
  visits: z.array(checkedAssessmentSchema),
  /** Opaque. It changes with each submission, exclusion and decision, but not with a review. */
  groupVersion: groupVersionSchema,
  needsDecision: z.boolean(),
  /** Whether the visits differ in designation. */
  hasDisagreement: z.boolean(),
  /** The latest decision that stands, which is the one that Undo removes. */
  decision: z
    .object({
      decidedById: idSchema.nullable().default(null),
      decidedByName: z.string(),
      decidedAt: timestampSchema,
    })
    .nullable(),
  relatedVisits: z.array(relatedVisitSchema),
});
export type PropertyGroup = z.output<typeof propertyGroupSchema>;

const decidedPropertySchema = z
  .object({ primaryId: idSchema, visitIds: z.array(idSchema).max(LIMITS.idsPerList) })
  .refine(({ primaryId, visitIds }) => visitIds.includes(primaryId), {
    path: ['primaryId'],
    message: "Choose one of the property's own visits as its primary.",
  });
export type DecidedProperty = z.output<typeof decidedPropertySchema>;

const propertyDecisionSchema = z.object({
  groupVersion: groupVersionSchema,
  /** Visits in different elements are separated. A visit that is not listed is not decided. */
  properties: z
    .array(decidedPropertySchema)
    .max(LIMITS.idsPerList)
    .refine(properties => {
      const ids = properties.flatMap(property => property.visitIds);
      return ids.length >= 2 && ids.length <= LIMITS.idsPerList && new Set(ids).size === ids.length;
    }, `Choose from 2 to ${LIMITS.idsPerList} visits, each once.`),
});
export type PropertyDecision = z.output<typeof propertyDecisionSchema>;

/** `assessments` are the records that the decision names, also those now outside `group`. */
const decisionResultSchema = z.object({
  group: propertyGroupSchema,
  assessments: z.array(assessmentSchema),
});
export type DecisionResult = z.output<typeof decisionResultSchema>;

export const propertyRoutes = {
  getProperty: {
    method: 'get',
    path: '/properties/:id',
    summary: "Read a property by any of its visits' ids",
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    response: propertyGroupSchema,
  },
  listDuplicateGroups: {
    method: 'get',
    path: '/incidents/:id/duplicate-groups',
    summary: 'List the properties that await a decision, have a possible match, or are decided',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    query: duplicateListQuerySchema,
    response: z.object({ groups: z.array(propertyGroupSchema), cursor: z.string().nullable() }),
  },
  decideProperty: {
    method: 'post',
    path: '/properties/:id/decision',
    summary: 'Decide which visits are one property, and which of them is primary',
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    body: propertyDecisionSchema,
    response: decisionResultSchema,
  },
  undoPropertyDecision: {
    method: 'post',
    path: '/properties/:id/decision/undo',
    summary: "Undo a property's latest decision",
    access: OVERSIGHT_ROLES,
    params: idParamsSchema,
    body: z.object({ groupVersion: groupVersionSchema }),
    response: decisionResultSchema,
  },
} as const satisfies RouteCatalog;
