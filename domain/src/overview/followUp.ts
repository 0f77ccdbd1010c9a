import { z } from 'zod';
import { assessmentSchema } from '../assessments/assessmentSchemas';
import type { EnvironmentalIssue, SpecialNeedsCategory } from '../enumValues';
import { timestampSchema } from '../primitives';
import { propertyContactSchema } from '../properties/propertySchemas';

export const FOLLOW_UP_LISTS = ['special_needs', 'environmental_issue'] as const;
export type FollowUpList = (typeof FOLLOW_UP_LISTS)[number];

/** In order of progress. */
export const FOLLOW_UP_STATUSES = ['open', 'contacted', 'resolved'] as const;
export type FollowUpStatus = (typeof FOLLOW_UP_STATUSES)[number];

export const POWER_DEPENDENT_CATEGORIES: readonly SpecialNeedsCategory[] = [
  'oxygen',
  'dialysis',
  'medical_equipment',
];
export const HAZARDOUS_MATERIAL_ISSUES: readonly EnvironmentalIssue[] = [
  'fuel_chemical_spill',
  'asbestos',
];

const followUpUpdateSchema = z.object({
  status: z.enum(FOLLOW_UP_STATUSES),
  note: z.string().nullable(),
  userName: z.string(),
  at: timestampSchema,
});
export type FollowUpUpdate = z.output<typeof followUpUpdateSchema>;

export const followUpPropertySchema = assessmentSchema.pick({
  id: true,
  street: true,
  unit: true,
  municipalityId: true,
  designation: true,
  utilities: true,
  environmentalIssues: true,
  environmentalNote: true,
  specialNeedsCategories: true,
  specialNeedsNote: true,
  contactName: true,
  contactPhone: true,
});

export const followUpEntrySchema = followUpPropertySchema.extend({
  contacts: z.array(propertyContactSchema.omit({ visitId: true })),
  /** A power-dependent household without power, or a hazardous material. */
  isUrgent: z.boolean(),
  status: z.enum(FOLLOW_UP_STATUSES),
  /** A need that no update covers has reopened the entry. */
  hasNewNeed: z.boolean(),
  /** The one that decides `status` first, then the latest first; at most 20. */
  updates: z.array(followUpUpdateSchema),
  /** An update names the version that its user saw. */
  version: z.string(),
});
export type FollowUpEntry = z.output<typeof followUpEntrySchema>;

/** The initial choice of the status form. It never proposes to resolve an entry. */
export function proposeFollowUpStatus({ status }: FollowUpEntry): FollowUpStatus {
  return status === 'open' ? 'contacted' : status;
}

/** The entries of each list that are not resolved, and the urgent ones among them. */
export const followUpCountsSchema = z.record(
  z.enum(FOLLOW_UP_LISTS),
  z.object({ unresolvedCount: z.int().min(0), urgentCount: z.int().min(0) }),
);
export type FollowUpCounts = z.output<typeof followUpCountsSchema>;
