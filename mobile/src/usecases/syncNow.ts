import { skipUploadBackoff } from '../repositories/photoUploadRepository';
import type { SyncFailure } from '../types/sync';
import type { UserContext } from './UserContext';

/** A sync that the user asked for waits for no backoff. Photos continue after it resolves. */
export async function syncNow({ database, sync }: UserContext): Promise<SyncFailure | null> {
  await database.runTransaction(skipUploadBackoff);
  return sync.syncRecords();
}
