import { z } from 'zod';
import {
  ASSESSMENT_STATUSES,
  DESIGNATIONS,
  DUPLICATE_LEVELS,
  DUPLICATE_REASONS,
  DUPLICATE_RESOLUTIONS,
  EXCLUSION_REASONS,
  STRUCTURE_TYPES,
} from '../enumValues';
import { LIMITS } from '../limits';
import { photoEntrySchema, photoSchema } from '../photos/photoSchemas';
import {
  applyDefault,
  defaultToNull,
  idListSchema,
  idSchema,
  timestampSchema,
} from '../primitives';
import {
  assessmentFieldsSchema,
  checkSubmissionRules,
  WHEN_VALUE_IS_OBJECT,
} from './assessmentFields';

const statusSchema = z.enum(ASSESSMENT_STATUSES);
export const versionSchema = z.int32().min(0);
/** Leaves room in an `integer` column for the versions that follow a write. */
const MAX_BASE_VERSION = 2 ** 30;

const statusEventWriteSchema = z.object({
  id: idSchema,
  fromStatus: statusSchema,
  toStatus: statusSchema,
  at: timestampSchema,
});

export const statusEventSchema = statusEventWriteSchema.extend({
  assessmentId: idSchema,
  userId: idSchema,
  userName: z.string(),
  comment: z.string().nullable(),
});
export type StatusEvent = z.output<typeof statusEventSchema>;

const photoListSchema = z
  .array(photoEntrySchema)
  .max(
    LIMITS.photosPerAssessment,
    `An assessment can have up to ${LIMITS.photosPerAssessment} photos.`,
  );

const writePropertiesSchema = assessmentFieldsSchema.extend({
  mutationId: idSchema,
  /** Earlier revisions of this record that the server has not acknowledged. */
  previousMutationIds: idListSchema,
  /** The version that this revision was edited from; 0 for a new record. */
  version: versionSchema.max(MAX_BASE_VERSION),
  status: statusSchema,
  /** When absent, it follows `specialNeedsCategories`, so that a reported need is not dropped. */
  specialNeeds: defaultToNull(z.boolean()),
  createdAt: defaultToNull(timestampSchema),
  updatedAt: defaultToNull(timestampSchema),
  photos: applyDefault(photoListSchema, () => []),
  /** Events with a stored id are skipped. Without a new one, the server writes the event. */
  statusEvents: applyDefault(
    z.array(statusEventWriteSchema).max(LIMITS.statusEventsPerAssessment),
    () => [],
  ),
});

/**
 * One revision of a record, as its creator sends it. zod cannot compile a schema whose refinement
 * has a `when` option, so `z.lazy` keeps that refinement apart from the properties.
 */
export const assessmentWriteSchema = z
  .lazy(() => writePropertiesSchema)
  .superRefine((write, context) => {
    if (write.status !== 'draft') checkSubmissionRules(write, context);
  }, WHEN_VALUE_IS_OBJECT)
  .transform(write =>
    Object.assign(write, {
      specialNeeds: write.specialNeeds ?? write.specialNeedsCategories.length > 0,
    }),
  );
export type AssessmentWrite = z.output<typeof assessmentWriteSchema>;
export type AssessmentWriteInput = z.input<typeof assessmentWriteSchema>;

/** A record as the server stores it. */
export const assessmentSchema = assessmentFieldsSchema.extend({
  id: idSchema,
  orgId: idSchema,
  assessorId: idSchema,
  assessorName: z.string(),
  status: statusSchema,
  version: versionSchema,
  reviewComment: z.string().nullable(),
  reviewerId: idSchema.nullable(),
  duplicateOfId: idSchema.nullable(),
  duplicateLevel: z.enum(DUPLICATE_LEVELS).nullable(),
  duplicateReason: z.enum(DUPLICATE_REASONS).nullable(),
  /** The decision on the pair of this record and `duplicateOfId`. */
  duplicateResolution: z.enum(DUPLICATE_RESOLUTIONS).nullable(),
  exclusionReason: z.enum(EXCLUSION_REASONS).nullable(),
  /** Whether the record is part of its incident's totals under the counting rule. */
  isCounted: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Time of the last submission, by the phone's clock. */
  submittedAt: timestampSchema.nullable(),
  /** Time at which the last submission arrived, by the server's clock. */
  receivedAt: timestampSchema,
  photos: z.array(photoSchema),
  /** Oldest first. */
  statusEvents: z.array(statusEventSchema),
});
export type Assessment = z.output<typeof assessmentSchema>;

/** A record as a read returns it. The check is not stored, because an address import changes it. */
export const checkedAssessmentSchema = assessmentSchema.extend({
  /** Present when the county has address points and the record's address matches none. */
  isAddressUnmatched: z.literal(true).optional(),
});
export type CheckedAssessment = z.output<typeof checkedAssessmentSchema>;

/** What an assessor may read of a teammate's record. */
export const teamAssessmentSchema = assessmentSchema
  .pick({
    id: true,
    incidentId: true,
    unit: true,
    addressPointId: true,
    locationSource: true,
    dwellingType: true,
    status: true,
    assessorId: true,
    assessorName: true,
  })
  .extend({
    municipalityId: idSchema,
    street: z.string(),
    lat: z.number(),
    lng: z.number(),
    structureType: z.enum(STRUCTURE_TYPES),
    designation: z.enum(DESIGNATIONS),
    submittedAt: timestampSchema,
    photoCount: z.int(),
    /** `null` until the cover photo has been received. */
    coverPhotoId: idSchema.nullable(),
  });
export type TeamAssessment = z.output<typeof teamAssessmentSchema>;
