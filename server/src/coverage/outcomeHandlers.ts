import { decideOutcomes, encodeOutcomes, type outcomeRoutes } from '@aftermark/domain';
import { z } from 'zod';
import {
  commitChange,
  getSyncHead,
  isRestoredSince,
  reserveChangeSequences,
} from '../database/changeCounter';
import { decodeCursor, encodeCursor } from '../http/pageCursor';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { listChangedOutcomes, listOutcomes, upsertOutcomes } from './outcomeQueries';
import { findExistingPointIds } from './pointQueries';

/** About 30 KB compressed, which a weak connection transfers within the request timeout. */
export const OUTCOMES_PER_PULL = 1_000;

const cursorSchema = z.tuple([z.string(), z.int().min(0)]);

export function createOutcomeHandlers(context: ServerContext): HandlersFor<typeof outcomeRoutes> {
  const { pool } = context;
  return {
    // A closed incident takes outcomes too: they may have been made offline while it was open.
    async saveAddressOutcomes({ session: { user }, params, body: { outcomes: writes } }) {
      const receivedAtMs = Date.now();
      await requireIncident(pool, user.orgId, params.id);
      const pointIds = await findExistingPointIds(
        pool,
        user.orgId,
        writes.map(write => write.addressPointId),
      );
      return commitChange(context, user.orgId, async transaction => {
        const outcomeIds = writes.map(write => write.id);
        const storedOutcomes = await listOutcomes(transaction, params.id, outcomeIds);
        const storedById = new Map(storedOutcomes.map(outcome => [outcome.id, outcome]));
        const { results, changedOutcomes } = decideOutcomes(writes, {
          author: user,
          receivedAtMs,
          findStoredOutcome: id => storedById.get(id),
          hasPoint: addressPointId => pointIds.has(addressPointId),
        });
        const changeCount = changedOutcomes.length;
        const firstSequence = await reserveChangeSequences(transaction, user.orgId, changeCount);
        await upsertOutcomes(transaction, params.id, changedOutcomes, firstSequence);
        return { results };
      });
    },

    async pullAddressOutcomes({ session: { user }, params, query: { since } }) {
      await requireIncident(pool, user.orgId, params.id);
      const head = await getSyncHead(pool, user.orgId);
      const [epoch, sequence] = since
        ? decodeCursor(cursorSchema, since, 'since')
        : [head.epoch, 0];
      const isRestored = isRestoredSince(head, epoch, sequence);
      const afterSequence = isRestored ? 0 : sequence;
      const rows = await listChangedOutcomes(pool, params.id, afterSequence, OUTCOMES_PER_PULL + 1);
      const hasMore = rows.length > OUTCOMES_PER_PULL;
      const outcomes = rows.slice(0, OUTCOMES_PER_PULL);
      const lastSequence = outcomes.at(-1)?.changeSequence ?? 0;
      const nextSequence = hasMore ? lastSequence : Math.max(lastSequence, head.lastSequence);
      return {
        ...encodeOutcomes(outcomes),
        cursor: encodeCursor([head.epoch, nextSequence]),
        hasMore,
        restartReason: isRestored ? 'epoch' : null,
      };
    },
  };
}
