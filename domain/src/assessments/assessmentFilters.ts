import { z } from 'zod';
import {
  ASSESSMENT_STATUSES,
  DESIGNATIONS,
  STRUCTURE_TYPES,
  type Designation,
} from '../enumValues';
import { LIMITS } from '../limits';
import {
  createQueryNumberSchema,
  createTextSchema,
  cursorSchema,
  idSchema,
  queryBooleanSchema,
} from '../primitives';

export const ASSESSMENT_FLAGS = [
  'likely_duplicate',
  'excluded',
  'special_needs',
  'environmental_issue',
  'photos_outstanding',
  'address_to_verify',
  'no_value',
  'photo_needed',
] as const;
export type AssessmentFlag = (typeof ASSESSMENT_FLAGS)[number];

export const ASSESSMENT_SORT_KEYS = [
  'receivedAt',
  'address',
  'designation',
  'estimatedLoss',
] as const;
export type AssessmentSortKey = (typeof ASSESSMENT_SORT_KEYS)[number];

const DESIGNATION_PATTERN = `(${DESIGNATIONS.join('|')})`;
const designationListSchema = z
  .string()
  .regex(
    new RegExp(`^${DESIGNATION_PATTERN}(,${DESIGNATION_PATTERN}){0,${DESIGNATIONS.length - 1}}$`),
    'Expected designations separated by commas, such as major,destroyed.',
  );

/** Query parameters shared by the lists and the exports. */
export const assessmentFiltersSchema = z
  .strictObject({
    status: z.enum(ASSESSMENT_STATUSES),
    municipalityId: idSchema,
    assessorId: idSchema,
    areaId: idSchema,
    designation: z.enum(DESIGNATIONS),
    designations: designationListSchema,
    minDamagePercent: createQueryNumberSchema(z.int().min(1).max(100)),
    structureType: z.enum(STRUCTURE_TYPES),
    flag: z.enum(ASSESSMENT_FLAGS),
    counted: queryBooleanSchema,
    /** Whether a visit is neither excluded nor replaced by a correction. */
    reviewable: queryBooleanSchema,
    search: createTextSchema(LIMITS.searchLength),
  })
  .partial();
export type AssessmentFilters = z.output<typeof assessmentFiltersSchema>;

export const listQuerySchema = assessmentFiltersSchema.extend({
  incidentId: idSchema.optional(),
  sort: z.enum(ASSESSMENT_SORT_KEYS).default('receivedAt'),
  order: z.enum(['asc', 'desc']).default('desc'),
  limit: createQueryNumberSchema(z.int().min(1).max(LIMITS.pageSize)).default(50),
  cursor: cursorSchema.optional(),
});
export type ListQuery = z.output<typeof listQuerySchema>;

/** The designations that pass both `designation` and `designations`, in order of severity. */
export function listFilterDesignations({
  designation,
  designations,
}: AssessmentFilters): Designation[] {
  const listedNames: readonly string[] = designations?.split(',') ?? DESIGNATIONS;
  return DESIGNATIONS.filter(name => name === (designation ?? name) && listedNames.includes(name));
}

/** Whether `filters` ask for visits that no property stands for, so that a list shows visits. */
export function selectsVisits({ counted, reviewable, flag, status }: AssessmentFilters): boolean {
  if (counted !== undefined) return !counted;
  return reviewable !== undefined || flag === 'excluded' || status === 'draft';
}
