import { z } from 'zod';
import { DESIGNATIONS, STRUCTURE_TYPES } from '../enumValues';
import { idSchema, timestampSchema } from '../primitives';

/** The statuses of a record that has been submitted and not withdrawn. */
export const SUBMITTED_STATUSES = ['submitted', 'returned', 'approved'] as const;

const countSchema = z.int().min(0);

/** Totals of counted records. */
const totalsSchema = z.object({
  countedTotal: countSchema,
  countByDesignation: z.record(z.enum(DESIGNATIONS), countSchema),
  countByStructureType: z.record(z.enum(STRUCTURE_TYPES), countSchema),
  estimatedLossTotal: z.number(),
});
export type CountedTotals = z.output<typeof totalsSchema>;

export const incidentSummarySchema = totalsSchema.extend({
  /** Records left out as unresolved `likely` duplicates. */
  likelyDuplicateCount: countSchema,
  /** Records that a reviewer or admin excluded. */
  excludedCount: countSchema,
  /** Records left out for any reason: likely duplicate, confirmed duplicate or excluded. */
  uncountedTotal: countSchema,
  /** Includes uncounted records, as the review queue does. */
  countByStatus: z.record(z.enum(SUBMITTED_STATUSES), countSchema),

  /** The next four cover counted records. */
  noValueCount: countSchema,
  addressToVerifyCount: countSchema,
  outstandingPhotoCount: countSchema,
  outstandingPhotoAssessmentCount: countSchema,

  /** The next three are lengths of the follow-up lists. */
  specialNeedsCount: countSchema,
  specialNeedsWithoutPowerCount: countSchema,
  environmentalIssueCount: countSchema,

  /** Municipalities with counted records, largest total first. */
  municipalities: z.array(totalsSchema.extend({ municipalityId: idSchema, name: z.string() })),
  /** Counted records by the hour of their last submission, oldest first. */
  hourlyCounts: z.array(z.object({ hour: timestampSchema, count: countSchema })),
  /** Bounding box of the counted records; `null` when there are none. */
  bounds: z
    .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
    .nullable(),
});
export type IncidentSummary = z.output<typeof incidentSummarySchema>;

/** `estimatedLossTotal` covers the counted records among the `recordCount` matching ones. */
export const assessmentCountsSchema = totalsSchema
  .pick({ countedTotal: true, estimatedLossTotal: true })
  .extend({ recordCount: countSchema });
export type AssessmentCounts = z.output<typeof assessmentCountsSchema>;
