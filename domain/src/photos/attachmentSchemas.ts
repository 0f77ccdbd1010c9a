import { z } from 'zod';
import { defaultToNull, idSchema, timestampSchema } from '../primitives';
import { photoEntrySchema, photoSchema } from './photoSchemas';

export const sourceKeySchema = photoEntrySchema.shape.sha256;

export const attachmentEntrySchema = photoEntrySchema.extend({
  /** Identifies the original of a resized file, so that a client can skip it the next time. */
  sourceKey: defaultToNull(sourceKeySchema),
});
export type AttachmentEntry = z.output<typeof attachmentEntrySchema>;

const additionSchema = z.object({
  assessmentId: idSchema,
  addedById: idSchema,
  addedByName: z.string(),
  addedAt: timestampSchema,
  /** The record was approved when the photo was added or moved to it. */
  isAddedAfterApproval: z.boolean(),
  /** Starts at 1, and rises with each update of the attachment. */
  revision: z.int32().min(1),
});

const storedEntrySchema = photoEntrySchema.extend({ remoteKey: photoSchema.shape.remoteKey });

/** A photo that was added to a submitted record. It is not part of the creator's `photos`. */
export const attachmentSchema = storedEntrySchema.extend(additionSchema.shape);
export type Attachment = z.output<typeof attachmentSchema>;

/** Either kind of photo, for display. Only an attachment has the optional properties. */
export const recordPhotoSchema = storedEntrySchema.extend(additionSchema.partial().shape);
export type RecordPhoto = z.output<typeof recordPhotoSchema>;

export const attachmentResultSchema = z.object({
  id: idSchema,
  /**
   * `listed`: stored, now or earlier. `repeat`: the record has the same file under another id.
   * `removed`: stored earlier, and removed since.
   */
  outcome: z.enum(['listed', 'repeat', 'removed']),
  /** Present with `listed`. A move may have given it another `assessmentId`. */
  attachment: attachmentSchema.optional(),
});
export type AttachmentResult = z.output<typeof attachmentResultSchema>;

export const ownAttachmentSchema = attachmentSchema.extend({
  /** Its record has been withdrawn or deleted, so no reviewer sees it. */
  isWaiting: z.boolean(),
});
export type OwnAttachment = z.output<typeof ownAttachmentSchema>;
