import { MAX_UPLOAD_ATTEMPTS } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import type { LocalPhoto, PhotoBacklogGroup, UploadFailureReason } from '../types/photos';
import {
  ASSESSMENT_IDS_WITH_UNSENT_PHOTOS,
  IS_BACKLOG,
  IS_UNSENT,
  queryPhotos,
  selectPhotoSummary,
  toPhotoSummary,
  type PhotoSummaryRow,
} from './photoRepository';

export type QueuedPhoto = LocalPhoto & { relativePath: string };

export interface UploadConditions {
  nowMs: number;
  /** When false, only the photos marked by "Send now" are eligible. */
  isNetworkAllowed: boolean;
}

export interface UploadFailure {
  reason: UploadFailureReason;
  attempts: number;
  failedAtMs: number;
  retryAtMs: number;
}

const UNSENT_INDEX = 'INDEXED BY photos_unsent_index';
const IS_ELIGIBLE = `${IS_UNSENT} AND is_listed AND attempts < ${MAX_UPLOAD_ATTEMPTS} AND (is_forced OR ?)`;
// A time before the failure means that the clock was set back, which must not extend the backoff.
const IS_IN_BACKOFF = 'coalesce(? BETWEEN failed_at_ms AND retry_at_ms - 1, false)';

export const RESET_BACKOFF =
  'attempts = 0, failure_reason = NULL, failed_at_ms = NULL, retry_at_ms = NULL';

/** Retries follow first attempts, and every record's cover precedes the other photos. */
export async function findNextUpload(
  reader: SqlReader,
  { nowMs, isNetworkAllowed }: UploadConditions,
): Promise<QueuedPhoto | null> {
  const [photo] = await queryPhotos(
    reader,
    `${UNSENT_INDEX} WHERE ${IS_ELIGIBLE} AND NOT ${IS_IN_BACKOFF}
     ORDER BY attempts, list_index LIMIT 1`,
    [Number(isNetworkAllowed), nowMs],
  );
  return (photo as QueuedPhoto | undefined) ?? null;
}

/** Returns 0 when an upload is due, and `null` when none is eligible. */
export async function findNextUploadDelayMs(
  reader: SqlReader,
  { nowMs, isNetworkAllowed }: UploadConditions,
): Promise<number | null> {
  const [row] = await reader.queryRows<{ delayMs: number | null }>(
    `SELECT min(iif(${IS_IN_BACKOFF}, retry_at_ms - ?, 0)) AS delayMs
     FROM photos ${UNSENT_INDEX} WHERE ${IS_ELIGIBLE}`,
    [nowMs, nowMs, Number(isNetworkAllowed)],
  );
  return row!.delayMs;
}

export async function listPhotoBacklog(reader: SqlReader): Promise<PhotoBacklogGroup[]> {
  const rows = await reader.queryRows<
    Pick<PhotoBacklogGroup, 'assessmentId' | 'street' | 'unit'> & PhotoSummaryRow
  >(
    `SELECT id AS assessmentId, record ->> 'street' AS street, record ->> 'unit' AS unit,
       ${selectPhotoSummary('assessments.id')}
     FROM assessments WHERE id IN (${ASSESSMENT_IDS_WITH_UNSENT_PHOTOS}) ORDER BY rowid`,
  );
  const groupsById = new Map<string, PhotoBacklogGroup>();
  for (const { assessmentId, street, unit, ...summary } of rows) {
    groupsById.set(assessmentId, {
      assessmentId,
      street,
      unit,
      counts: toPhotoSummary(summary),
      photos: [],
    });
  }
  for (const photo of await queryPhotos(
    reader,
    `${UNSENT_INDEX} WHERE ${IS_BACKLOG} ORDER BY list_index`,
  )) {
    groupsById.get(photo.assessmentId)?.photos.push(photo);
  }
  return [...groupsById.values()].filter(group => group.photos.length > 0);
}

/** Marks the one upload in progress. `null` also clears a mark that a killed process left. */
export async function setUploadingPhoto(
  transaction: Transaction,
  photoId: string | null,
): Promise<void> {
  await transaction.execute(
    `UPDATE photos ${UNSENT_INDEX} SET is_uploading = id IS ?
     WHERE ${IS_UNSENT} AND (is_uploading OR id IS ?)`,
    [photoId, photoId],
  );
  transaction.markChanged('Photos');
}

export async function saveUploadReceipt(
  transaction: Transaction,
  photoId: string,
  remoteKey: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE photos SET remote_key = ?, is_uploading = 0, is_forced = 0, ${RESET_BACKOFF}
     WHERE id = ?`,
    [remoteKey, photoId],
  );
  transaction.markChanged('Photos');
}

export async function saveUploadFailure(
  transaction: Transaction,
  photoId: string,
  failure: UploadFailure,
): Promise<void> {
  await transaction.execute(
    `UPDATE photos SET is_uploading = 0, failure_reason = ?, attempts = ?, failed_at_ms = ?,
       retry_at_ms = ?
     WHERE id = ?`,
    [failure.reason, failure.attempts, failure.failedAtMs, failure.retryAtMs, photoId],
  );
  transaction.markChanged('Photos');
}

/** Makes the unsent photos of `assessmentId` due now, with a new series of attempts. */
export async function resetUploadBackoff(
  transaction: Transaction,
  assessmentId: string,
): Promise<void> {
  await transaction.execute(`UPDATE photos SET ${RESET_BACKOFF} WHERE assessment_id = ?`, [
    assessmentId,
  ]);
  transaction.markChanged('Photos');
}

/** Exempts the current backlog, and no later photo, from the Wi-Fi only setting. */
export async function forceBacklogUploads(transaction: Transaction): Promise<void> {
  await transaction.execute(`UPDATE photos ${UNSENT_INDEX} SET is_forced = 1 WHERE ${IS_BACKLOG}`);
  transaction.markChanged('Photos');
}
