import { releaseUploadedFiles } from '../repositories/photoFileRepository';
import { forceBacklogUploads, resetUploadBackoff } from '../repositories/photoUploadRepository';
import { deleteFileBatch, deleteUnreferencedFiles } from '../sync/photoFiles';
import type { UserContext } from './UserContext';

export async function retryPhotoUploads(context: UserContext, assessmentId: string): Promise<void> {
  await context.database.runTransaction(transaction =>
    resetUploadBackoff(transaction, assessmentId),
  );
  context.sync.requestSync();
}

export async function sendPhotosNow(context: UserContext): Promise<void> {
  await context.database.runTransaction(forceBacklogUploads);
  context.sync.requestSync();
}

/** Deletes the local files of the photos that the server has received. */
export async function freePhotoSpace(context: UserContext): Promise<void> {
  await context.database.runTransaction(async transaction => {
    await releaseUploadedFiles(transaction);
    // On a full disk, the commit itself needs the space of the first files.
    await deleteFileBatch(transaction, context.services.files);
  });
  await deleteUnreferencedFiles(context);
}
