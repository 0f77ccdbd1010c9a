// The user's own attachments are rows of `photos`, so they share its upload queue and file journal.
// Other users' attachments exist only inside the stored record.
import { LIMITS, type Attachment } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import type { LocalPhoto, PhotoAddition } from '../types/photos';
import { listPhotoValues, NEW_PHOTO_COLUMNS, type NewPhoto } from './photoEditRepository';
import { listPhotos, queryPhotos } from './photoRepository';
import { RESET_BACKOFF } from './photoUploadRepository';

/** Greater than the `list_index` of any photo in a record's own list. */
export const ATTACHMENT_LIST_INDEX = 1_000 * LIMITS.photosPerAssessment;

/** Selects `incident_id`, `street` and `unit` for an attachment of the record `idExpression`. */
export function selectRecordAddress(idExpression: string): string {
  return `SELECT incident_id, record ->> 'street' AS street, record ->> 'unit' AS unit
    FROM assessments WHERE id = ${idExpression}
    UNION ALL SELECT incident_id, street, unit FROM team_assessments WHERE id = ${idExpression} LIMIT 1`;
}

function toLocalPhoto(attachment: Attachment): LocalPhoto {
  return {
    ...attachment,
    relativePath: null,
    uploadState: attachment.remoteKey ? 'done' : 'queued',
    attempts: 0,
    retryAtMs: null,
    failureReason: null,
    isDetached: false,
    isForced: false,
    pendingChange: null,
    refusal: null,
    isRemote: true,
  };
}

/** The record's own photos, then its attachments by capture time, with unknown times last. */
export async function listPhotosWithAttachments(
  reader: SqlReader,
  assessmentId: string,
): Promise<LocalPhoto[]> {
  const ownAttachments = await queryPhotos(
    reader,
    'WHERE record_id = ? AND assessment_id IS NULL AND NOT is_removed ORDER BY rowid',
    [assessmentId],
  );
  const otherAttachments = await queryRecords<Attachment>(
    reader,
    `SELECT value AS record FROM assessments, json_each(assessments.record, '$.attachments')
     WHERE assessments.id = ? AND NOT EXISTS (SELECT 1 FROM photos WHERE photos.id = value ->> 'id')`,
    [assessmentId],
  );
  const getSortKey = ({ takenAt }: LocalPhoto): number =>
    takenAt ? Date.parse(takenAt) : Number.MAX_SAFE_INTEGER;
  const attachments = [...otherAttachments.map(toLocalPhoto), ...ownAttachments].sort(
    (left, right) => getSortKey(left) - getSortKey(right),
  );
  return [...(await listPhotos(reader, assessmentId)), ...attachments];
}

export async function insertAttachment(
  transaction: Transaction,
  assessmentId: string,
  photo: NewPhoto,
  addition: PhotoAddition,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO photos (${NEW_PHOTO_COLUMNS},
       addition, attached_to_id, list_index, pending_change, incident_id, street, unit)
     SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ${ATTACHMENT_LIST_INDEX}, 'add', address.*
     FROM (SELECT 1) LEFT JOIN (${selectRecordAddress('?')}) AS address`,
    [...listPhotoValues(photo), JSON.stringify(addition), assessmentId, assessmentId, assessmentId],
  );
  transaction.markChanged('Photos');
}

/** Takes a photo out of a record's own list as `newPhotoId`. `queueAttachmentMove` must follow. */
export function convertToAttachment(
  transaction: Transaction,
  photoId: string,
  { newPhotoId, addition }: { newPhotoId: string; addition: PhotoAddition },
): Promise<void> {
  return transaction.execute(
    `UPDATE photos SET id = ?, addition = ?, attached_to_id = assessment_id, assessment_id = NULL,
       list_index = ${ATTACHMENT_LIST_INDEX}, remote_key = NULL, is_listed = 0, is_detached = 0,
       is_uploading = 0
     WHERE id = ?`,
    [newPhotoId, JSON.stringify(addition), photoId],
  );
}

export async function queueAttachmentMove(
  transaction: Transaction,
  photoId: string,
  { assessmentId, isApproved }: { assessmentId: string; isApproved: boolean },
): Promise<void> {
  await transaction.execute(
    `UPDATE photos SET attached_to_id = ?, (incident_id, street, unit) = (${selectRecordAddress('?')}),
       addition = json_set(addition, '$.isAddedAfterApproval', json(?)),
       pending_change = iif(pending_change IN ('caption', 'move_and_caption'), 'move_and_caption', 'move'),
       refusal = NULL, ${RESET_BACKOFF}
     WHERE id = ?`,
    [assessmentId, assessmentId, assessmentId, String(isApproved), photoId],
  );
  transaction.markChanged('Photos');
}

/** Queues the caption that `updateCaption` stored. An attachment that waits goes on waiting. */
export function queueAttachmentCaption(transaction: Transaction, photoId: string): Promise<void> {
  return transaction.execute(
    `UPDATE photos
     SET pending_change = iif(pending_change IN ('move', 'move_and_caption'), 'move_and_caption', 'caption')
     WHERE id = ?`,
    [photoId],
  );
}

/** With `copyId`, the file passes to a copy of the row with that id, instead of being deleted. */
export async function queueAttachmentRemoval(
  transaction: Transaction,
  { id, relativePath }: LocalPhoto,
  copyId?: string,
): Promise<void> {
  await transaction.execute(
    `UPDATE photos SET is_removed = 1, pending_change = 'remove', refusal = NULL,
       relative_path = NULL, is_uploading = 0, ${RESET_BACKOFF}
     WHERE id = ?`,
    [id],
  );
  if (copyId) {
    const columns = `attached_to_id, list_index, sha256, taken_at, width_px, height_px, caption, lat,
      lng, size_bytes`;
    await transaction.execute(
      `INSERT INTO photos (id, relative_path, ${columns})
       SELECT ?, ?, ${columns} FROM photos WHERE id = ?`,
      [copyId, relativePath, id],
    );
  }
  transaction.markChanged('Photos');
}

/** Takes an attachment out of the stored record, ahead of the pull that confirms the change. */
export async function deleteFromStoredRecord(
  transaction: Transaction,
  { id, assessmentId }: Pick<Attachment, 'id' | 'assessmentId'>,
): Promise<void> {
  await transaction.execute(
    `UPDATE assessments SET record = json_set(record, '$.attachments', json((
       SELECT json_group_array(json(value)) FROM json_each(record, '$.attachments')
       WHERE value ->> 'id' <> ?
     ))) WHERE id = ?`,
    [id, assessmentId],
  );
  transaction.markChanged('Assessments', 'Photos');
}
