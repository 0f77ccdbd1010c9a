import type { Photo } from '@aftermark/domain';
import type { Pool } from 'pg';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import type { MediaStore } from './mediaStore';

/**
 * A remote key contains the day of its upload, so after this interval no upload can reuse it, and
 * an upload needs no lock. The delay also lets a running backup or export finish.
 */
const RETENTION_INTERVAL = '2 days';
const FILES_PER_TRANSACTION = 200;

/** Schedules the deletion of the files that have been received for `photos`. */
export async function discardPhotoFiles(
  database: Queryable,
  photos: Pick<Photo, 'remoteKey' | 'sha256'>[],
): Promise<void> {
  const receivedPhotos = photos.filter(photo => photo.remoteKey !== null);
  if (receivedPhotos.length === 0) return;
  await database.query(
    `INSERT INTO discarded_photo_files (remote_key, sha256)
     SELECT DISTINCT * FROM unnest($1::text[], $2::text[])
     ON CONFLICT (remote_key) DO UPDATE SET discarded_at = now()`,
    [receivedPhotos.map(photo => photo.remoteKey), receivedPhotos.map(photo => photo.sha256)],
  );
}

/**
 * Cancels the deletion of existing files that `transaction` lists again. It waits for a deletion in
 * progress, and rejects when that has removed one of them.
 */
export async function retainPhotoFiles(
  transaction: Queryable,
  mediaStore: MediaStore,
  remoteKeys: string[],
): Promise<void> {
  await transaction.query('DELETE FROM discarded_photo_files WHERE remote_key = ANY ($1)', [
    remoteKeys,
  ]);
  for (const remoteKey of remoteKeys) {
    if (!(await mediaStore.hasPhoto(remoteKey)))
      throw new Error(`The file of remoteKey ${remoteKey} has been deleted.`);
  }
}

/** Returns the number of entries processed. A failure rolls them back for the next run. */
async function deleteNextFiles(transaction: Queryable, mediaStore: MediaStore): Promise<number> {
  const { rows } = await transaction.query<{ remoteKey: string; isListed: boolean }>(
    `DELETE FROM discarded_photo_files AS files
     WHERE remote_key = ANY (ARRAY(
       SELECT remote_key FROM discarded_photo_files WHERE discarded_at < now() - $1::interval
       LIMIT $2 FOR UPDATE SKIP LOCKED
     ))
     RETURNING remote_key AS "remoteKey", EXISTS (
       SELECT FROM photos WHERE photos.sha256 = files.sha256 AND photos.remote_key = files.remote_key
     ) AS "isListed"`,
    [RETENTION_INTERVAL, FILES_PER_TRANSACTION],
  );
  for (const { remoteKey, isListed } of rows) {
    if (!isListed) await mediaStore.deletePhoto(remoteKey);
  }
  return rows.length;
}

/** Deletes each file that was discarded before `RETENTION_INTERVAL` and that no record lists. */
export async function deleteDiscardedFiles(
  pool: Pool,
  mediaStore: MediaStore,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const entryCount = await runInTransaction(pool, transaction =>
      deleteNextFiles(transaction, mediaStore),
    );
    if (entryCount < FILES_PER_TRANSACTION) return;
  }
}
