import { listIncidents } from '../repositories/referenceRepository';
import {
  releaseUploadedFilesOfIncidents,
  takeUnreferencedFiles,
} from '../repositories/photoFileRepository';
import type { SyncContext } from './SyncContext';

/** Bounds the time for which a deletion blocks other transactions, such as an autosave. */
const DELETION_BATCH_SIZE = 20;

/** Deletes the files that no photo refers to. An interrupted batch stays in the journal. */
export async function deleteUnreferencedFiles({
  database,
  services: { files },
}: SyncContext): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await database.runTransaction(async transaction => {
      const relativePaths = await takeUnreferencedFiles(transaction, DELETION_BATCH_SIZE);
      await Promise.all(relativePaths.map(path => files.deleteFile(files.getDocumentUri(path))));
      return relativePaths.length;
    });
  } while (deletedCount === DELETION_BATCH_SIZE);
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
