import { groupItems, MAX_UPLOAD_ATTEMPTS } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import type {
  AbsentPhotoGroup,
  LocalPhoto,
  PhotoBacklogGroup,
  UploadFailureReason,
  UploadOutage,
} from '../types/photos';
import {
  ASSESSMENT_IDS_WITH_BLOCKED_PHOTOS,
  IS_BACKLOG,
  IS_UNSENT,
  IS_UNSETTLED,
  queryPhotos,
  selectPhotoSummary,
  toPhotoSummary,
  type PhotoSummaryRow,
} from './photoRepository';
import { readState, writeState } from './stateRepository';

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

/**
 * Retries follow first attempts, oldest failure first, so each probe of an outage is another photo.
 * Every record's cover precedes the other photos.
 */
export async function findNextUpload(
  reader: SqlReader,
  { nowMs, isNetworkAllowed }: UploadConditions,
): Promise<QueuedPhoto | null> {
  const [photo] = await queryPhotos(
    reader,
    `${UNSENT_INDEX} WHERE ${IS_ELIGIBLE} AND NOT ${IS_IN_BACKOFF}
     ORDER BY attempts, failed_at_ms, list_index LIMIT 1`,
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
  const isIncluded = `rowid IN (SELECT rowid FROM photos ${UNSENT_INDEX} WHERE ${IS_BACKLOG}
    UNION ALL SELECT rowid FROM photos INDEXED BY photos_unsettled_index WHERE ${IS_UNSETTLED})`;
  const rows = await reader.queryRows<
    Omit<PhotoBacklogGroup, 'counts' | 'photos'> & PhotoSummaryRow
  >(
    `SELECT record_id AS assessmentId, coalesce(record ->> 'street', street) AS street,
       iif(record IS NULL, unit, record ->> 'unit') AS unit, ${selectPhotoSummary('backlog.record_id')}
     FROM photos AS backlog LEFT JOIN assessments AS a ON a.id = record_id
     WHERE backlog.${isIncluded} GROUP BY record_id ORDER BY min(backlog.rowid)`,
  );
  const photos = await queryPhotos(reader, `WHERE ${isIncluded} ORDER BY list_index`);
  const photosByRecordId = groupItems(photos, photo => photo.assessmentId);
  return rows
    .map(({ assessmentId, street, unit, ...summary }) => ({
      assessmentId,
      street,
      unit,
      counts: toPhotoSummary(summary),
      photos: photosByRecordId.get(assessmentId) ?? [],
    }))
    .filter(group => group.photos.length > 0);
}

export async function listBlockedAssessmentIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ record_id: string }>(ASSESSMENT_IDS_WITH_BLOCKED_PHOTOS);
  return rows.map(row => row.record_id);
}

export function listAbsentPhotos(reader: SqlReader): Promise<AbsentPhotoGroup[]> {
  const isAbsent = 'is_listed AND relative_path IS NULL AND remote_key IS NULL';
  return reader.queryRows(
    `SELECT id, street, unit, count(*) AS absentCount FROM (
       SELECT assessments.id, record ->> 'street' AS street, record ->> 'unit' AS unit
       FROM assessments INDEXED BY assessments_own CROSS JOIN photos ON assessment_id = assessments.id
       WHERE assessments.is_own AND status <> 'draft' AND sync_state = 'synced' AND ${isAbsent}
       UNION ALL SELECT attached_to_id, street, unit FROM photos
       WHERE assessment_id IS NULL AND NOT is_removed AND refusal IS NULL AND ${isAbsent}
     ) GROUP BY id ORDER BY street, unit`,
  );
}

export function findUploadOutage(reader: SqlReader): Promise<UploadOutage | null> {
  return readState(reader, 'uploadOutage');
}

export async function saveUploadOutage(
  transaction: Transaction,
  outage: UploadOutage | null,
): Promise<void> {
  await writeState(transaction, 'uploadOutage', outage);
  transaction.markChanged('Photos');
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

/** Makes every queued photo due now. Attempts keep their count. */
export async function skipUploadBackoff(transaction: Transaction): Promise<void> {
  await transaction.execute(
    `UPDATE photos ${UNSENT_INDEX} SET retry_at_ms = NULL WHERE ${IS_UNSENT} AND retry_at_ms`,
  );
  const outage = await findUploadOutage(transaction);
  if (outage) await saveUploadOutage(transaction, { ...outage, retryAtMs: outage.failedAtMs });
  transaction.markChanged('Photos');
}

/** Starts a new series of attempts for the unsent photos of `assessmentId`, or of all records. */
export async function resetUploadAttempts(
  transaction: Transaction,
  assessmentId: string | null,
): Promise<void> {
  await transaction.execute(
    `UPDATE photos ${UNSENT_INDEX} SET ${RESET_BACKOFF}
     WHERE ${IS_UNSENT} AND record_id = coalesce(?, record_id)`,
    [assessmentId],
  );
  transaction.markChanged('Photos');
}

/** Exempts the current backlog, and no later photo, from the Wi-Fi only setting. */
export async function forceBacklogUploads(transaction: Transaction): Promise<void> {
  await transaction.execute(`UPDATE photos ${UNSENT_INDEX} SET is_forced = 1 WHERE ${IS_BACKLOG}`);
  transaction.markChanged('Photos');
}
