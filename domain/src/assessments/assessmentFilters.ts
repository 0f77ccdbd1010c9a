import { z } from 'zod';
import { ASSESSMENT_STATUSES, DESIGNATIONS, STRUCTURE_TYPES } from '../enumValues';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, queryBooleanSchema } from '../primitives';

export const ASSESSMENT_FLAGS = [
  'likely_duplicate',
  'excluded',
  'special_needs',
  'environmental_issue',
  'photos_outstanding',
  'address_to_verify',
  'no_value',
] as const;
export type AssessmentFlag = (typeof ASSESSMENT_FLAGS)[number];

export const ASSESSMENT_SORT_KEYS = [
  'receivedAt',
  'address',
  'designation',
  'estimatedLoss',
] as const;
export type AssessmentSortKey = (typeof ASSESSMENT_SORT_KEYS)[number];

/** Query parameters shared by the record list and the exports. */
export const assessmentFiltersSchema = z
  .strictObject({
    status: z.enum(ASSESSMENT_STATUSES),
    municipalityId: idSchema,
    assessorId: idSchema,
    designation: z.enum(DESIGNATIONS),
    structureType: z.enum(STRUCTURE_TYPES),
    flag: z.enum(ASSESSMENT_FLAGS),
    counted: queryBooleanSchema,
    search: createTextSchema(LIMITS.searchLength),
  })
  .partial();
export type AssessmentFilters = z.output<typeof assessmentFiltersSchema>;
