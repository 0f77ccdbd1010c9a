import { MAX_UPLOAD_ATTEMPTS, type RecordPhoto } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { SqlValue } from '../services/SqlDriver';
import type { LocalPhoto, PhotoAddition, PhotoSummary } from '../types/photos';

type FlagName = 'isDetached' | 'isForced';
type PhotoRow = Omit<LocalPhoto, FlagName> & Record<FlagName, number> & { addition: string | null };

interface ServerPhotoList {
  id: string;
  photos: readonly RecordPhoto[];
}

export interface PhotoSummaryRow {
  photo_count: number;
  received_photo_count: number;
  /** A `PhotoReference` as JSON. */
  cover_photo: string | null;
}

const ENTRY_COLUMNS = `id, sha256, taken_at AS takenAt, width_px AS widthPx, height_px AS heightPx,
  caption, lat, lng`;

/** Takes the record's id. */
export const NEXT_LIST_INDEX =
  '(SELECT coalesce(max(list_index) + 1, 0) FROM photos WHERE assessment_id = ?)';

/** The condition of `photos_unsent_index`: only this phone has the file. */
export const IS_UNSENT = 'relative_path IS NOT NULL AND remote_key IS NULL';

/** Unsent photos, except those of edits that the user has not submitted. */
export const IS_BACKLOG = `${IS_UNSENT} AND (is_listed OR is_detached OR assessment_id IS NULL
  OR (SELECT sync_state FROM assessments WHERE id = assessment_id) = 'pending')`;

/** The condition of `photos_unsettled_index`: an attachment has a pending change, or waits. */
export const IS_UNSETTLED = 'coalesce(pending_change, refusal) IS NOT NULL';

export const ASSESSMENT_IDS_WITH_UNSETTLED_ATTACHMENTS = `SELECT record_id
  FROM photos INDEXED BY photos_unsettled_index WHERE ${IS_UNSETTLED}`;

export const ASSESSMENT_IDS_WITH_UNSENT_PHOTOS = `SELECT record_id
  FROM photos INDEXED BY photos_unsent_index WHERE ${IS_BACKLOG}`;

/** A blocked photo, failed, detached or refused, needs the user's attention. */
export const ASSESSMENT_IDS_WITH_BLOCKED_PHOTOS = `${ASSESSMENT_IDS_WITH_UNSENT_PHOTOS}
  AND (is_detached OR attempts >= ${MAX_UPLOAD_ATTEMPTS})
  UNION ${ASSESSMENT_IDS_WITH_UNSETTLED_ATTACHMENTS} AND refusal IS NOT NULL`;

/** The select list of a `PhotoSummaryRow`, for the record whose id is `idExpression`. */
export function selectPhotoSummary(idExpression: string): string {
  const source = `FROM photos WHERE record_id = ${idExpression} AND is_detached = 0 AND is_removed = 0`;
  return `(SELECT count(*) ${source}) AS photo_count,
    (SELECT count(remote_key) ${source}) AS received_photo_count,
    (SELECT json_object('id', photos.id, 'relativePath', relative_path, 'remoteKey', remote_key)
     ${source} ORDER BY list_index LIMIT 1) AS cover_photo`;
}

export function toPhotoSummary(row: PhotoSummaryRow): PhotoSummary {
  return {
    photoCount: row.photo_count,
    receivedPhotoCount: row.received_photo_count,
    coverPhoto: row.cover_photo === null ? null : JSON.parse(row.cover_photo),
  };
}

/** `clauses` follows `FROM photos`. */
export async function queryPhotos(
  reader: SqlReader,
  clauses: string,
  parameters?: SqlValue[],
): Promise<LocalPhoto[]> {
  const rows = await reader.queryRows<PhotoRow>(
    `SELECT ${ENTRY_COLUMNS}, record_id AS assessmentId, relative_path AS relativePath,
       addition, incident_id AS incidentId, pending_change AS pendingChange, refusal,
       remote_key AS remoteKey, attempts, retry_at_ms AS retryAtMs,
       failure_reason AS failureReason, is_detached AS isDetached, is_forced AS isForced,
       CASE WHEN remote_key IS NOT NULL THEN 'done'
            WHEN attempts >= ${MAX_UPLOAD_ATTEMPTS} THEN 'failed'
            WHEN is_uploading THEN 'uploading'
            ELSE 'queued' END AS uploadState
     FROM photos ${clauses}`,
    parameters,
  );
  return rows.map(({ addition, ...row }) => ({
    ...row,
    ...(addition !== null && (JSON.parse(addition) as PhotoAddition)),
    isDetached: row.isDetached === 1,
    isForced: row.isForced === 1,
  }));
}

/** The record's own list, cover first, without attachments. */
export function listPhotos(reader: SqlReader, assessmentId: string): Promise<LocalPhoto[]> {
  return queryPhotos(reader, 'WHERE assessment_id = ? AND is_detached = 0 ORDER BY list_index', [
    assessmentId,
  ]);
}

export async function findPhoto(reader: SqlReader, photoId: string): Promise<LocalPhoto | null> {
  const [photo] = await queryPhotos(reader, 'WHERE id = ?', [photoId]);
  return photo ?? null;
}

function serializeIds(assessments: readonly ServerPhotoList[]): string {
  return JSON.stringify(assessments.map(assessment => assessment.id));
}

function serializePhotos(assessments: readonly ServerPhotoList[]): string {
  return JSON.stringify(
    assessments.flatMap(({ id, photos }) =>
      photos.map((photo, listIndex) => ({ ...photo, assessmentId: id, listIndex })),
    ),
  );
}

/** Takes the result of `serializePhotos`, and needs an `ON CONFLICT` clause. */
function buildEntryInsert(listIndexExpression: string): string {
  return `INSERT INTO photos (id, assessment_id, list_index, sha256, taken_at, width_px, height_px,
       caption, lat, lng, remote_key, is_listed)
     SELECT value ->> 'id', value ->> 'assessmentId', ${listIndexExpression}, value ->> 'sha256',
       iif(value ->> 'isTimeUnknown', NULL, value ->> 'takenAt'),
       value ->> 'widthPx', value ->> 'heightPx', value ->> 'caption',
       value ->> 'lat', value ->> 'lng', value ->> 'remoteKey', 1
     FROM json_each(?) WHERE true`;
}

/** Appends entries that the server lists to the local list, unless it has them. */
export async function appendServerPhotos(
  transaction: Transaction,
  assessment: ServerPhotoList,
): Promise<void> {
  await transaction.execute(
    `${buildEntryInsert(`${NEXT_LIST_INDEX} + key`)} ON CONFLICT (id) DO UPDATE
     SET remote_key = excluded.remote_key, is_listed = 1, is_detached = 0`,
    [assessment.id, serializePhotos([assessment])],
  );
  transaction.markChanged('Photos');
}

/**
 * Replaces the local photo lists with the server's. An unsent photo that the server does not list
 * is detached instead of deleted.
 */
export async function applyServerPhotos(
  transaction: Transaction,
  assessments: readonly ServerPhotoList[],
): Promise<void> {
  if (assessments.length === 0) return;
  const assessmentIds = [serializeIds(assessments)];
  const isAffected = `assessment_id IN ${JSON_VALUES}`;
  await transaction.execute(
    `UPDATE photos SET is_listed = 0, is_detached = 1 WHERE ${isAffected}`,
    assessmentIds,
  );
  await transaction.execute(
    `${buildEntryInsert("value ->> 'listIndex'")}
     ON CONFLICT (id) DO UPDATE SET list_index = excluded.list_index, caption = excluded.caption,
       remote_key = excluded.remote_key, is_listed = 1, is_detached = 0`,
    [serializePhotos(assessments)],
  );
  await transaction.execute(
    `DELETE FROM photos WHERE ${isAffected} AND is_detached = 1 AND NOT (${IS_UNSENT})`,
    assessmentIds,
  );
  transaction.markChanged('Photos');
}

/** Records which photos the server lists and has received, and keeps the local lists. */
export async function applyPhotoReceipts(
  transaction: Transaction,
  assessments: readonly ServerPhotoList[],
): Promise<void> {
  if (assessments.length === 0) return;
  await transaction.execute(
    `UPDATE photos SET is_listed = 0, remote_key = NULL
     WHERE assessment_id IN ${JSON_VALUES}`,
    [serializeIds(assessments)],
  );
  await transaction.execute(
    `UPDATE photos SET is_listed = 1, remote_key = value ->> 'remoteKey'
     FROM json_each(?) WHERE photos.id = value ->> 'id'`,
    [serializePhotos(assessments)],
  );
  transaction.markChanged('Photos');
}
