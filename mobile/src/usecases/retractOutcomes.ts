import { queueRetractions } from '../repositories/outcomeRepository';
import type { UserContext } from './UserContext';

/** Undo. It affects only the user's own outcomes, so an earlier one at the address applies again. */
export async function retractOutcomes(
  { database, sync }: UserContext,
  outcomeIds: string[],
): Promise<void> {
  await database.runTransaction(transaction => queueRetractions(transaction, outcomeIds));
  sync.requestSync();
}
