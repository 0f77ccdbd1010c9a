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
  takenAt: timestampSchema,
  widthPx: edgeSchema,
  heightPx: edgeSchema,
  caption: createOptionalTextSchema(LIMITS.captionLength),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
});
export type PhotoEntry = z.output<typeof photoEntrySchema>;

/** `remoteKey` is `null` until the server has stored the file. */
export const photoSchema = photoEntrySchema.extend({ remoteKey: z.string().nullable() });
export type Photo = z.output<typeof photoSchema>;
