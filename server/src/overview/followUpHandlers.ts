import type {
  FollowUpChange,
  FollowUpEntry,
  FollowUpList,
  followUpRoutes,
  User,
} from '@aftermark/domain';
import { commitChange } from '../database/changeCounter';
import type { Queryable } from '../database/pool';
import { readInSnapshot } from '../database/transaction';
import { HttpError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { findFollowUpEntries, getSeenSequence, listFollowUpEntries } from './followUpQueries';
import {
  findPropertyKey,
  insertFollowUpUpdate,
  loadFollowUpStates,
  type StoredUpdate,
} from './followUpUpdateQueries';

interface PropertyFollowUp {
  incidentId: string;
  /** `undefined` when the property is not on the list. */
  entry: FollowUpEntry | undefined;
  updates: StoredUpdate[];
}

async function requireFollowUp(
  database: Queryable,
  { orgId }: User,
  visitId: string,
  list: FollowUpList,
): Promise<PropertyFollowUp> {
  const { incidentId, propertyId } = requireFound(await findPropertyKey(database, orgId, visitId));
  if (propertyId === null) return { incidentId, entry: undefined, updates: [] };
  const states = await loadFollowUpStates(database, incidentId, list);
  const [entry] = await findFollowUpEntries(database, { list, states }, [propertyId]);
  return { incidentId, entry, updates: states.get(propertyId)?.updates ?? [] };
}

function describeConflict(
  updates: StoredUpdate[],
  { version }: FollowUpChange,
  user: User,
): string {
  const unseenUpdate = updates.find(update => update.changeSequence > getSeenSequence(version));
  if (!unseenUpdate) return 'The needs of this property changed. Check them, then save again.';
  const actor =
    unseenUpdate.userId === user.id ? 'You already' : `${unseenUpdate.userName} acted first, and`;
  return `${actor} marked this ${unseenUpdate.status}. Save again to add your update.`;
}

export function createFollowUpHandlers(context: ServerContext): HandlersFor<typeof followUpRoutes> {
  const { pool } = context;
  return {
    async listFollowUpEntries({ session: { user }, params, query }) {
      const incident = await requireIncident(pool, user.orgId, params.id);
      return readInSnapshot(pool, snapshot => listFollowUpEntries(snapshot, incident.id, query));
    },

    async getFollowUpEntry({ session: { user }, params, query }) {
      const { entry } = await readInSnapshot(pool, snapshot =>
        requireFollowUp(snapshot, user, params.id, query.list),
      );
      return requireFound(entry);
    },

    updateFollowUp({ session: { user }, params, body }) {
      return commitChange(context, user.orgId, async (transaction, changeSequence) => {
        const { incidentId, entry, updates } = await requireFollowUp(
          transaction,
          user,
          params.id,
          body.list,
        );
        const isRetry = updates.some(
          ({ userId, seenVersion, status, note }) =>
            userId === user.id &&
            seenVersion === body.version &&
            status === body.status &&
            note === body.note,
        );
        if (isRetry) return {};
        if (!entry) throw new HttpError('not_found', 'This property is no longer on the list.');
        if (entry.version !== body.version)
          throw new HttpError('version_conflict', describeConflict(updates, body, user));
        const update = { ...body, incidentId, propertyId: entry.id, userId: user.id };
        await insertFollowUpUpdate(transaction, update, changeSequence);
        return {};
      });
    },
  };
}
