import type { Assessment, PhotoEntry } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { SqlValue } from '../services/SqlDriver';
import { NEXT_LIST_INDEX } from './photoRepository';
import { RESET_BACKOFF } from './photoUploadRepository';

export interface NewPhoto extends Omit<PhotoEntry, 'caption'> {
  relativePath: string;
  sizeBytes: number;
}

export const NEW_PHOTO_COLUMNS =
  'id, sha256, taken_at, width_px, height_px, lat, lng, relative_path, size_bytes';

export function listPhotoValues(photo: NewPhoto): SqlValue[] {
  const { id, sha256, takenAt, widthPx, heightPx, lat, lng, relativePath, sizeBytes } = photo;
  return [id, sha256, takenAt, widthPx, heightPx, lat, lng, relativePath, sizeBytes];
}

export async function appendPhoto(
  transaction: Transaction,
  assessmentId: string,
  photo: NewPhoto,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO photos (${NEW_PHOTO_COLUMNS}, assessment_id, list_index)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ${NEXT_LIST_INDEX})`,
    [...listPhotoValues(photo), assessmentId, assessmentId],
  );
  transaction.markChanged('Photos');
}

/** Appends the photo to `assessmentId` as `newPhotoId`, because the server binds an id to one record. */
export async function reassignPhoto(
  transaction: Transaction,
  photoId: string,
  { assessmentId, newPhotoId }: { assessmentId: string; newPhotoId: string },
): Promise<void> {
  await transaction.execute(
    `UPDATE photos SET id = ?, assessment_id = ?, attached_to_id = NULL, list_index = ${NEXT_LIST_INDEX},
       remote_key = NULL, is_listed = 0, is_detached = 0, is_uploading = 0, ${RESET_BACKOFF}
     WHERE id = ?`,
    [newPhotoId, assessmentId, assessmentId, photoId],
  );
  transaction.markChanged('Photos');
}

/** Moves the local photos that the server's `original` does not list to `assessmentId`, with their ids. */
export async function transferNewPhotos(
  transaction: Transaction,
  original: Pick<Assessment, 'id' | 'photos'>,
  assessmentId: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE photos SET assessment_id = ?, remote_key = NULL, is_listed = 0, ${RESET_BACKOFF}
     WHERE assessment_id = ? AND NOT is_detached AND id NOT IN ${JSON_VALUES}`,
    [assessmentId, original.id, JSON.stringify(original.photos.map(photo => photo.id))],
  );
  transaction.markChanged('Photos');
}

export async function updateCaption(
  transaction: Transaction,
  photoId: string,
  caption: string | null,
): Promise<void> {
  await transaction.execute('UPDATE photos SET caption = ? WHERE id = ?', [caption, photoId]);
  transaction.markChanged('Photos');
}

export async function movePhotoToFront(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.execute(
    `UPDATE photos SET list_index = (
       SELECT min(list_index) - 1 FROM photos AS siblings
       WHERE siblings.assessment_id = photos.assessment_id
     ) WHERE id = ?`,
    [photoId],
  );
  transaction.markChanged('Photos');
}

/** Takes an unsent photo out of its record's list, and keeps its file. */
export async function detachPhoto(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.execute('UPDATE photos SET is_detached = 1 WHERE id = ?', [photoId]);
  transaction.markChanged('Photos');
}

export async function deletePhoto(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.execute('DELETE FROM photos WHERE id = ?', [photoId]);
  transaction.markChanged('Photos');
}
