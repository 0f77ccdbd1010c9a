import type { Transaction } from '../database/Database';
import {
  releaseUploadedFilesOfIncidents,
  dequeueUnreferencedFiles,
} from '../repositories/photoFileRepository';
import { listIncidents } from '../repositories/referenceRepository';
import type { FileService } from '../services/FileService';
import { reportStorageError } from '../services/storageErrors';
import type { SyncContext } from './SyncContext';

/** Bounds the time for which a deletion blocks other transactions, such as an autosave. */
const DELETION_BATCH_SIZE = 20;

/** Deletes one batch of the files that no photo refers to, and returns whether more may remain. */
export async function deleteFileBatch(
  transaction: Transaction,
  files: FileService,
): Promise<boolean> {
  const relativePaths = await dequeueUnreferencedFiles(transaction, DELETION_BATCH_SIZE);
  await Promise.all(relativePaths.map(path => files.deleteFile(files.getDocumentUri(path))));
  return relativePaths.length === DELETION_BATCH_SIZE;
}

/** Never rejects: a batch that fails stays in the journal until the next sync cycle. */
export async function deleteUnreferencedFiles({
  database,
  services: { files, errorReporter },
}: SyncContext): Promise<void> {
  try {
    let hasMoreFiles = true;
    while (hasMoreFiles) {
      hasMoreFiles = await database.runTransaction(transaction =>
        deleteFileBatch(transaction, files),
      );
    }
  } catch (error) {
    reportStorageError(errorReporter, error, 'photos.delete');
  }
}

/** Uploaded photos stay until their incident closes, because a restored server may lack them. */
export async function releasePhotoFiles(context: SyncContext): Promise<void> {
  await context.database.runTransaction(async transaction => {
    const closedIncidents = (await listIncidents(transaction)).filter(incident => !incident.open);
    await releaseUploadedFilesOfIncidents(
      transaction,
      closedIncidents.map(incident => incident.id),
    );
  });
  await deleteUnreferencedFiles(context);
}
