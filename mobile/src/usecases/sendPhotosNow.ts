import { forceBacklogUploads } from '../repositories/photoUploadRepository';
import type { UserContext } from './UserContext';

export async function sendPhotosNow(context: UserContext): Promise<void> {
  await context.database.runTransaction(forceBacklogUploads);
  context.sync.requestSync();
}
