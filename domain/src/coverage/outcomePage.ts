// A phone pulls every outcome of its incident, so a row holds differences and indexes. Compressed,
// it takes under 40 bytes, most of which are its random id.
import { z } from 'zod';
import { idSchema } from '../primitives';
import { OUTCOME_KINDS, type AddressOutcome } from './outcomeSchemas';

export const outcomePageSchema = z.object({
  /**
   * Each is `[id, addressPointId, recordedAt in ms, index of the outcome, index into users, note,
   * seenRequestIds]`. The second and third are differences from the previous row, or from 0.
   */
  rows: z.array(
    z.tuple([
      idSchema,
      z.int(),
      z.int(),
      z.int().min(0).lt(OUTCOME_KINDS.length),
      z.int().min(0),
      z.string().nullable(),
      z.array(idSchema),
    ]),
  ),
  users: z.array(z.object({ userId: idSchema, userName: z.string() })),
  retractedIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Set when the server was restored after `since`: this page begins a complete pull. */
  restartReason: z.literal('epoch').nullable(),
});
export type OutcomePage = z.output<typeof outcomePageSchema>;

type EncodedOutcomes = Pick<OutcomePage, 'rows' | 'users' | 'retractedIds'>;

export function encodeOutcomes(outcomes: readonly AddressOutcome[]): EncodedOutcomes {
  const page: EncodedOutcomes = { rows: [], users: [], retractedIds: [] };
  const userIndexesById = new Map<string, number>();
  let previous = { pointId: 0, timeMs: 0 };
  for (const outcome of outcomes) {
    const { id, userId, userName } = outcome;
    if (outcome.isRetracted) {
      page.retractedIds.push(id);
      continue;
    }
    const userIndex = userIndexesById.get(userId) ?? page.users.push({ userId, userName }) - 1;
    userIndexesById.set(userId, userIndex);
    const pointId = Number(outcome.addressPointId);
    const timeMs = Date.parse(outcome.recordedAt);
    page.rows.push([
      id,
      pointId - previous.pointId,
      timeMs - previous.timeMs,
      OUTCOME_KINDS.indexOf(outcome.outcome),
      userIndex,
      outcome.note,
      outcome.seenRequestIds,
    ]);
    previous = { pointId, timeMs };
  }
  return page;
}

/** The outcomes of a page that are not retracted. */
export function decodeOutcomes({ rows, users }: EncodedOutcomes): AddressOutcome[] {
  let pointId = 0;
  let timeMs = 0;
  return rows.map(([id, pointIdDelta, timeDeltaMs, kindIndex, userIndex, note, seenRequestIds]) => {
    pointId += pointIdDelta;
    timeMs += timeDeltaMs;
    return {
      id,
      addressPointId: String(pointId),
      outcome: OUTCOME_KINDS[kindIndex]!,
      recordedAt: new Date(timeMs).toISOString(),
      note,
      seenRequestIds,
      isRetracted: false,
      ...users[userIndex]!,
    };
  });
}
