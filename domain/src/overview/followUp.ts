import { z } from 'zod';
import { assessmentSchema } from '../assessments/assessmentSchemas';
import type { EnvironmentalIssue, SpecialNeedsCategory } from '../enumValues';

export const FOLLOW_UP_LISTS = ['special_needs', 'environmental_issue'] as const;
export type FollowUpList = (typeof FOLLOW_UP_LISTS)[number];

export const POWER_DEPENDENT_CATEGORIES: readonly SpecialNeedsCategory[] = [
  'oxygen',
  'dialysis',
  'medical_equipment',
];
export const HAZARDOUS_MATERIAL_ISSUES: readonly EnvironmentalIssue[] = [
  'fuel_chemical_spill',
  'asbestos',
];

export const followUpEntrySchema = assessmentSchema
  .pick({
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
  })
  .extend({
    /** A power-dependent household without power, or a hazardous material. */
    isUrgent: z.boolean(),
  });
export type FollowUpEntry = z.output<typeof followUpEntrySchema>;
