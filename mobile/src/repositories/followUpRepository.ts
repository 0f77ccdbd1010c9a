import type { FollowUpEntryPage, FollowUpList } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { readState, writeState } from './stateRepository';

export interface UrgentListKey {
  incidentId: string;
  list: FollowUpList;
}

export async function findUrgentList(
  reader: SqlReader,
  { incidentId, list }: UrgentListKey,
): Promise<FollowUpEntryPage | null> {
  const stored = await readState(reader, 'urgentLists');
  return (stored?.incidentId === incidentId && stored[list]) || null;
}

/** Discards the lists of any other incident. */
export async function saveUrgentList(
  transaction: Transaction,
  { incidentId, list }: UrgentListKey,
  page: FollowUpEntryPage,
): Promise<void> {
  const stored = await readState(transaction, 'urgentLists');
  const lists = stored?.incidentId === incidentId ? stored : { incidentId };
  await writeState(transaction, 'urgentLists', { ...lists, [list]: page });
  transaction.markChanged('UrgentLists');
}
