import type { Attachment, OwnAttachment } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { AttachmentRefusal, LocalPhoto } from '../types/photos';
import { ATTACHMENT_LIST_INDEX, selectRecordAddress } from './attachmentRepository';
import { IS_UNSETTLED, queryPhotos } from './photoRepository';
import { readState, writeState } from './stateRepository';

/** A pulled record. `attachmentCount` is `null` when it is withdrawn or deleted. */
export interface PulledRecord {
  id: string;
  incidentId: string | null;
  attachmentCount: number | null;
}

/** An attachment follows the push of its own record. Removals go first, because they make room. */
export async function findNextAttachmentChange(reader: SqlReader): Promise<LocalPhoto | null> {
  const [photo] = await queryPhotos(
    reader,
    `WHERE ${IS_UNSETTLED} AND refusal IS NULL
       AND NOT EXISTS (SELECT 1 FROM assessments WHERE id = attached_to_id AND sync_state = 'pending')
     ORDER BY is_removed DESC, rowid LIMIT 1`,
  );
  return photo ?? null;
}

/** Ends the pending change, or with `refusal` suspends it until its record changes. */
export async function settleAttachmentChange(
  transaction: Transaction,
  photoId: string,
  refusal: AttachmentRefusal | null,
): Promise<void> {
  await transaction.execute(
    'UPDATE photos SET refusal = ?, pending_change = iif(? IS NULL, NULL, pending_change) WHERE id = ?',
    [refusal, refusal, photoId],
  );
  transaction.markChanged('Photos');
}

export async function markAttachmentRemoved(
  transaction: Transaction,
  photoId: string,
): Promise<void> {
  await transaction.execute('UPDATE photos SET is_removed = 1, relative_path = NULL WHERE id = ?', [
    photoId,
  ]);
  await settleAttachmentChange(transaction, photoId, null);
}

/** Stores the server's state of `attachments`, except in rows with a pending move or removal. */
export async function saveServerAttachments(
  transaction: Transaction,
  incidentId: string | null,
  attachments: readonly (Attachment | OwnAttachment)[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO photos (id, attached_to_id, incident_id, list_index, sha256, taken_at, width_px,
       height_px, caption, lat, lng, remote_key, is_listed, refusal, addition)
     SELECT value ->> 'id', value ->> 'assessmentId', ?, ${ATTACHMENT_LIST_INDEX}, value ->> 'sha256',
       value ->> 'takenAt', value ->> 'widthPx', value ->> 'heightPx', value ->> 'caption',
       value ->> 'lat', value ->> 'lng', value ->> 'remoteKey', 1,
       iif(value ->> 'isWaiting', 'withdrawn', NULL),
       json_object('addedById', value ->> 'addedById', 'addedByName', value ->> 'addedByName',
         'addedAt', value ->> 'addedAt', 'isAddedAfterApproval', value -> 'isAddedAfterApproval')
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET attached_to_id = excluded.attached_to_id, is_listed = 1,
       remote_key = excluded.remote_key, refusal = iif(is_removed, NULL, excluded.refusal),
       addition = excluded.addition, incident_id = coalesce(excluded.incident_id, incident_id),
       caption = excluded.caption,
       -- A delayed addition reached the server after the removal.
       pending_change = iif(is_removed, 'remove', NULL)
     WHERE coalesce(pending_change, 'add') = 'add'`,
    [incidentId, JSON.stringify(attachments)],
  );
  const address = selectRecordAddress('photos.attached_to_id');
  await transaction.execute(
    `UPDATE photos SET (street, unit) = (SELECT street, unit FROM (${address}))
     WHERE id IN ${JSON_VALUES} AND EXISTS (${address})`,
    [JSON.stringify(attachments.map(({ id }) => id))],
  );
  transaction.markChanged('Photos');
}

/**
 * Applies the server's complete list for an incident. A file is never deleted for being absent from
 * it: its addition is repeated, and the response tells a removal from a restore.
 */
export async function replaceOwnAttachments(
  transaction: Transaction,
  incidentId: string,
  attachments: readonly OwnAttachment[],
): Promise<void> {
  const isAbsent = `incident_id = ? AND pending_change IS NULL AND NOT is_removed
    AND id NOT IN ${JSON_VALUES}`;
  const parameters = [incidentId, JSON.stringify(attachments.map(({ id }) => id))];
  await transaction.execute(
    `DELETE FROM photos WHERE ${isAbsent} AND relative_path IS NULL`,
    parameters,
  );
  await transaction.execute(
    `UPDATE photos SET pending_change = 'add', refusal = NULL, is_listed = 0, remote_key = NULL
     WHERE ${isAbsent}`,
    parameters,
  );
  await saveServerAttachments(transaction, incidentId, attachments);
  const remainingIds = (await listOutdatedIncidentIds(transaction)).filter(id => id !== incidentId);
  await writeState(transaction, 'outdatedAttachmentIncidentIds', remainingIds);
}

/** The incidents in which the server may have changed the user's attachments. */
export async function listOutdatedIncidentIds(reader: SqlReader): Promise<string[]> {
  return (await readState(reader, 'outdatedAttachmentIncidentIds')) ?? [];
}

async function markIncidentsOutdated(
  transaction: Transaction,
  rows: readonly { id: string | null }[],
): Promise<void> {
  const ids = [
    ...(await listOutdatedIncidentIds(transaction)),
    ...rows.flatMap(row => row.id ?? []),
  ];
  await writeState(transaction, 'outdatedAttachmentIncidentIds', [...new Set(ids)]);
}

/**
 * Marks the incidents in which `records` may affect the user's attachments, and resumes the changes
 * that wait for them. Call it before the records are stored.
 */
export async function noteRecordChanges(
  transaction: Transaction,
  records: readonly PulledRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const hasNewCount =
    'new_count IS NOT (SELECT attachment_count FROM team_summaries WHERE id = pulled.id)';
  const rows = await transaction.queryRows<{ id: string | null }>(
    `WITH pulled AS (
       SELECT value ->> 0 AS id, value ->> 1 AS incident_id, value ->> 2 AS new_count FROM json_each(?)
     ), affected AS (
       SELECT photos.incident_id AS stored_id, pulled.incident_id AS pulled_id
       FROM pulled CROSS JOIN photos ON record_id = pulled.id
       WHERE assessment_id IS NULL
         AND (coalesce(relative_path, refusal) IS NOT NULL OR new_count IS NULL OR ${hasNewCount})
     )
     SELECT stored_id AS id FROM affected UNION SELECT pulled_id FROM affected
     UNION SELECT incident_id FROM pulled WHERE new_count > 0 AND ${hasNewCount}`,
    [JSON.stringify(records.map(record => [record.id, record.incidentId, record.attachmentCount]))],
  );
  if (rows.length === 0) return;
  await markIncidentsOutdated(transaction, rows);
  const sharedRecords = records.filter(record => record.attachmentCount !== null);
  await transaction.execute(
    `UPDATE photos SET refusal = NULL WHERE ${IS_UNSETTLED} AND attached_to_id IN ${JSON_VALUES}`,
    [JSON.stringify(sharedRecords.map(({ id }) => id))],
  );
  transaction.markChanged('Photos');
}

/**
 * After a restore, queues each attachment and each removal. One without a file is listed again, so
 * that its loss shows; only the phone that has the file also repeats its move.
 */
export async function restartAttachmentSync(transaction: Transaction): Promise<void> {
  const rows = await transaction.queryRows<{ id: string | null }>(
    'SELECT DISTINCT incident_id AS id FROM photos WHERE assessment_id IS NULL',
  );
  if (rows.length === 0) return;
  await markIncidentsOutdated(transaction, rows);
  await transaction.execute(
    `UPDATE photos SET refusal = NULL, is_listed = 0, remote_key = NULL,
       pending_change = CASE WHEN is_removed THEN 'remove'
         WHEN relative_path IS NULL OR pending_change = 'add' THEN coalesce(pending_change, 'add')
         ELSE 'move_and_caption' END
     WHERE assessment_id IS NULL`,
  );
  transaction.markChanged('Photos');
}
