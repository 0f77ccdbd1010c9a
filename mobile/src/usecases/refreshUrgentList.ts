import { LIMITS } from '@aftermark/domain';
import { saveUrgentList, type UrgentListKey } from '../repositories/followUpRepository';
import type { UserContext } from './UserContext';

/** Stores the list, because a voice call often works where mobile data does not. */
export async function refreshUrgentList(
  { api, database }: UserContext,
  key: UrgentListKey,
): Promise<void> {
  const page = await api.listFollowUpEntries({
    params: { id: key.incidentId },
    query: { list: key.list, urgent: true, limit: LIMITS.followUpPageSize },
  });
  await database.runTransaction(transaction => saveUrgentList(transaction, key, page));
}
