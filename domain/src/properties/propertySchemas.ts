import { z } from 'zod';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { assessmentSchema } from '../assessments/assessmentSchemas';
import { contactSchema } from '../assessments/contacts';
import { listFieldNames, type FieldNameWith } from '../assessments/fieldTable';
import { createKeyedRecord } from '../groupItems';
import { recordPhotoSchema } from '../photos/attachmentSchemas';
import { idSchema } from '../primitives';

export type PropertyFields = Omit<AssessmentFields, FieldNameWith<{ merge: 'none' }>>;
export type PropertyFieldName = keyof PropertyFields;

export const PROPERTY_FIELD_NAMES = listFieldNames<PropertyFieldName>(
  ({ merge }) => merge !== 'none',
);

/** One person, as the visit `visitId` recorded them. */
export const propertyContactSchema = contactSchema.extend({ visitId: idSchema });
export type PropertyContact = z.output<typeof propertyContactSchema>;

/** The visits to one structure or unit, merged. `id`, `status` and the like are the primary visit's. */
export const propertySchema = assessmentSchema
  .pick({
    ...createKeyedRecord(PROPERTY_FIELD_NAMES, () => true),
    id: true,
    status: true,
    version: true,
    assessorId: true,
    assessorName: true,
    visitedAt: true,
    submittedAt: true,
    receivedAt: true,
    exclusionReason: true,
    isCounted: true,
  })
  .extend({
    contacts: z.array(propertyContactSchema),
    /** Each visit's own photos, then its attachments. */
    photos: z.array(recordPhotoSchema.extend({ visitId: idSchema })),
    /** The primary, the others that supply values, then those that supply none. */
    visits: z.array(assessmentSchema),
    /** For each field with an answer, by name, the ids of the visits that supplied it. */
    sources: z.record(z.string(), z.array(idSchema)),
  });
export type Property = z.output<typeof propertySchema>;
