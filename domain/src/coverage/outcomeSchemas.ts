import { z } from 'zod';
import { errorDetailSchema } from '../errors';
import { LIMITS } from '../limits';
import {
  applyDefault,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idListSchema,
  idSchema,
  timestampSchema,
} from '../primitives';

/** The pull sends indexes into this list, so a new value goes at its end. */
export const OUTCOME_KINDS = ['no_damage', 'inaccessible'] as const;
export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

const POINT_ID_MESSAGE = 'Expected the id of an address point.';

/** Takes the number that `GET /addresses` gives, and the text that every other route gives. */
export const pointIdInputSchema = z
  .union([createRequiredTextSchema(LIMITS.nameLength, POINT_ID_MESSAGE), z.int()], POINT_ID_MESSAGE)
  .transform(String);

export const outcomeWriteSchema = z.object({
  id: idSchema,
  addressPointId: pointIdInputSchema,
  outcome: z.enum(OUTCOME_KINDS),
  /** A time in the future counts as the time of receipt. */
  recordedAt: timestampSchema,
  /** Every member can read it. */
  note: createOptionalTextSchema(LIMITS.outcomeNoteLength),
  /** The address's open visit requests that the author saw. The outcome closes them. */
  seenRequestIds: idListSchema,
  /** Undo. It is final, and holds whether it arrives before or after the outcome. */
  isRetracted: applyDefault(z.boolean(), () => false),
});
export type OutcomeWrite = z.output<typeof outcomeWriteSchema>;

/** What one member found at one address point in one incident. It is not an assessment. */
export interface AddressOutcome extends OutcomeWrite {
  userId: string;
  userName: string;
}

/** Without `error`, the server has the outcome. */
export const outcomeResultSchema = z.object({ id: idSchema, error: errorDetailSchema.optional() });
export type OutcomeResult = z.output<typeof outcomeResultSchema>;
