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
import { errorDetailSchema } from '../errors';
import { createKeyedRecord } from '../groupItems';
import { LIMITS } from '../limits';
import { attachmentSchema } from '../photos/attachmentSchemas';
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
import { listFieldsOfKind } from './fieldTable';
import { OMITTABLE_FIELDS_SHAPE } from './omittedFields';
import { recordSourceSchema } from './recordSource';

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

/** With a `null` reason, the record was included again. */
export const exclusionEventSchema = statusEventSchema
  .pick({ id: true, userId: true, userName: true, at: true })
  .extend({ reason: z.enum(EXCLUSION_REASONS).nullable() });

const photoListSchema = z
  .array(photoEntrySchema)
  .max(
    LIMITS.photosPerAssessment,
    `An assessment can have up to ${LIMITS.photosPerAssessment} photos.`,
  );

const writePropertiesSchema = assessmentFieldsSchema.extend({
  ...OMITTABLE_FIELDS_SHAPE,
  mutationId: idSchema,
  /** Earlier revisions of this record that the server has not acknowledged. */
  previousMutationIds: idListSchema,
  /** The version that this revision was edited from; 0 for a new record. */
  version: versionSchema.max(MAX_BASE_VERSION),
  status: statusSchema,
  /** When absent, it follows `specialNeedsCategories`, so that a reported need is not dropped. */
  specialNeeds: defaultToNull(z.boolean()),
  /** The time of the visit. Without it, that of the first submission. Read until that submission. */
  visitedAt: defaultToNull(timestampSchema),
  /** The visit that this record corrects. Read until the first submission. */
  supersedesId: defaultToNull(idSchema),
  /** The last submission event of that record as the user saw it. Without the property, no check. */
  baseSubmissionId: idSchema.nullish(),
  /** Read until the first submission. A correction inherits its original's. */
  source: recordSourceSchema.nullish(),
  /** The client has applied `clearStaleAnswers`, so a repeated answer is for the new address. */
  hasCurrentAnswers: defaultToNull(z.boolean()),
  createdAt: defaultToNull(timestampSchema),
  updatedAt: defaultToNull(timestampSchema),
  photos: applyDefault(photoListSchema, () => []),
  /** Entries of `photos` whose files the sender lacks. Each stays only if it is already listed. */
  unavailablePhotoIds: idListSchema,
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
  // Only a write limits a note: the schemas that derive from this one hold several visits' notes.
  ...createKeyedRecord(listFieldsOfKind('note'), () => defaultToNull(z.string())),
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
  /** Oldest first. An exclusion from release 1.0.0, or one that a correction inherits, has none. */
  exclusionEvents: z.array(exclusionEventSchema).default([]),
  /** Whether the record is the primary visit of a property that is in its incident's totals. */
  isCounted: z.boolean(),
  /** The id of its property's primary visit; `null` in a draft, practice or wrong-incident record. */
  propertyId: defaultToNull(idSchema),
  /** The visits to its property, of which a correction is none. */
  visitCount: z.int().default(1),
  /** Whether its property awaits a reviewer's decision on its visits. */
  needsDecision: z.boolean().default(false),
  /** The correction that has replaced this record. */
  supersededById: defaultToNull(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Never later than the receipt of the first submission. Only a draft can have `null`. */
  visitedAt: defaultToNull(timestampSchema),
  /** The visit that this record corrects. */
  supersedesId: defaultToNull(idSchema),
  /** Absent in a record that was made on a phone. */
  source: recordSourceSchema.optional(),
  /** Time of the last submission, by the phone's clock. */
  submittedAt: timestampSchema.nullable(),
  /** Time at which the last submission arrived, by the server's clock. */
  receivedAt: timestampSchema,
  photos: z.array(photoSchema),
  /** By capture time. No write changes them. */
  attachments: z.array(attachmentSchema).default([]),
  /** Oldest first. */
  statusEvents: z.array(statusEventSchema),
});
export type Assessment = z.output<typeof assessmentSchema>;

/** A record as a read returns it. The check is not stored, because an address import changes it. */
export const checkedAssessmentSchema = assessmentSchema.extend({
  /** Present when the county has address points and the record's address matches none. */
  isAddressUnmatched: z.literal(true).optional(),
  /** Present when the server has received a photo of another record of the same property. */
  hasOtherVisitPhoto: z.literal(true).optional(),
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
    visitedAt: true,
    propertyId: true,
    supersededById: true,
  })
  .extend({
    isCounted: z.boolean().default(true),
    municipalityId: idSchema,
    street: z.string(),
    lat: z.number(),
    lng: z.number(),
    structureType: z.enum(STRUCTURE_TYPES),
    designation: z.enum(DESIGNATIONS),
    submittedAt: timestampSchema,
    /** When the form was opened, which photo matching takes as the start of the visit. */
    createdAt: defaultToNull(timestampSchema),
    /** Includes `attachmentCount`. */
    photoCount: z.int(),
    attachmentCount: z.int().default(0),
    /** `null` until the cover photo has been received. */
    coverPhotoId: idSchema.nullable(),
  });
export type TeamAssessment = z.output<typeof teamAssessmentSchema>;

export const errorResponseSchema = z.object({
  error: errorDetailSchema,
  /** Present with `version_conflict`. */
  currentAssessment: assessmentSchema.optional(),
  /** The record that a correction with an outdated `baseSubmissionId` may name and replace instead. */
  latestRevision: assessmentSchema.optional(),
});

export type ErrorResponse = z.output<typeof errorResponseSchema>;
