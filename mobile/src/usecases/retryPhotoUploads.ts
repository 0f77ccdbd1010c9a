import { resetUploadAttempts, skipUploadBackoff } from '../repositories/photoUploadRepository';
import type { UserContext } from './UserContext';

/** Retries the photos of `assessmentId`, or with `null` those of all records. */
export async function retryPhotoUploads(
  context: UserContext,
  assessmentId: string | null,
): Promise<void> {
  await context.database.runTransaction(async transaction => {
    await resetUploadAttempts(transaction, assessmentId);
    await skipUploadBackoff(transaction);
  });
  context.sync.requestSync();
}
