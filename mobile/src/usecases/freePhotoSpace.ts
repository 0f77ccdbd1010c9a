import { releaseUploadedFiles } from '../repositories/photoFileRepository';
import { deleteFileBatch, deleteUnreferencedFiles } from '../sync/photoFiles';
import type { UserContext } from './UserContext';

/** Deletes the local files of the photos that the server has received. */
export async function freePhotoSpace(context: UserContext): Promise<void> {
  await context.database.runTransaction(async transaction => {
    await releaseUploadedFiles(transaction);
    // On a full disk, the commit itself needs the space of the first files.
    await deleteFileBatch(transaction, context.services.files);
  });
  await deleteUnreferencedFiles(context);
}
