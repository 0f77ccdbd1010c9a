import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createOptionalTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../primitives';

const edgeSchema = z.int().min(1).max(LIMITS.photoEdgePx);

/** An entry of a record's photo list. The first entry is the cover. */
export const photoEntrySchema = z.object({
  id: idSchema,
  sha256: z.hash('sha256').toLowerCase(),
  /** `null` when the file does not say when it was taken. */
  takenAt: timestampSchema.nullable().default(null),
  widthPx: edgeSchema,
  heightPx: edgeSchema,
  caption: createOptionalTextSchema(LIMITS.captionLength),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
});
export type PhotoEntry = z.output<typeof photoEntrySchema>;

export const photoSchema = photoEntrySchema.extend({
  /** Release 1.0.0 requires a time, so with `isTimeUnknown` this is the record's `createdAt`. */
  takenAt: timestampSchema,
  isTimeUnknown: z.boolean().optional(),
  /** `null` until the server has stored the file. */
  remoteKey: z.string().nullable(),
});
export type Photo = z.output<typeof photoSchema>;
