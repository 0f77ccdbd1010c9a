import { z } from 'zod';
import { DESIGNATIONS, STRUCTURE_TYPES } from '../enumValues';
import { boundsSchema, countSchema, idSchema, timestampSchema } from '../primitives';
import { followUpCountsSchema } from './followUp';
import { damageGroupCountsSchema } from './damageGroups';
import type { LossSum } from './lossSum';

/** The statuses of a record that has been submitted and not withdrawn. */
export const SUBMITTED_STATUSES = ['submitted', 'returned', 'approved'] as const;

/** Totals of counted properties. */
const totalsSchema = z.object({
  countedTotal: countSchema,
  countByDesignation: z.record(z.enum(DESIGNATIONS), countSchema),
  countByStructureType: z.record(z.enum(STRUCTURE_TYPES), countSchema),
  /** Covers `countedTotal` minus `noValueCount` properties. */
  estimatedLossTotal: z.number(),
  noValueCount: countSchema,
});
export type CountedTotals = z.output<typeof totalsSchema>;

export const incidentSummarySchema = totalsSchema.extend({
  /** Properties whose visits await a reviewer's decision. */
  undecidedPropertyCount: countSchema,
  /** Visits that are merged into another's property as unresolved `likely` duplicates. */
  likelyDuplicateCount: countSchema,
  /** Visits that a reviewer or admin excluded. */
  excludedCount: countSchema,
  /** Visits that are not the primary of a counted property. */
  uncountedTotal: countSchema,
  /** Visits that are neither excluded nor superseded, as in the review queue. */
  countByStatus: z.record(z.enum(SUBMITTED_STATUSES), countSchema),

  /** The next four cover counted properties. */
  countsByGroup: damageGroupCountsSchema,
  addressToVerifyCount: countSchema,
  outstandingPhotoCount: countSchema,
  outstandingPhotoAssessmentCount: countSchema,

  /** The next three are lengths of the follow-up lists. */
  specialNeedsCount: countSchema,
  specialNeedsWithoutPowerCount: countSchema,
  environmentalIssueCount: countSchema,
  followUp: followUpCountsSchema,

  /** Municipalities with counted properties, largest total first. */
  municipalities: z.array(totalsSchema.extend({ municipalityId: idSchema, name: z.string() })),
  /** Counted properties by the hour of their last submission, oldest first. */
  hourlyCounts: z.array(z.object({ hour: timestampSchema, count: countSchema })),
  /** Bounding box of the counted properties; `null` when there are none. */
  bounds: boundsSchema.nullable(),
});
export type IncidentSummary = z.output<typeof incidentSummarySchema>;

/** The lengths of the visit list and the property list, and the totals of the latter's counted rows. */
export const assessmentCountsSchema = totalsSchema
  .pick({ countedTotal: true, estimatedLossTotal: true, noValueCount: true })
  .extend({ recordCount: countSchema, propertyCount: countSchema });
export type AssessmentCounts = z.output<typeof assessmentCountsSchema>;

export function getCountedLoss(totals: CountedTotals | AssessmentCounts): LossSum {
  const { estimatedLossTotal: estimatedLoss, countedTotal: propertyCount, noValueCount } = totals;
  return { estimatedLoss, propertyCount, noValueCount };
}
