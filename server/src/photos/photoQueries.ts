import { reserveChangeSequences } from '../database/changeCounter';
import type { Queryable } from '../database/pool';
import type { PhotoAccess } from './photoAccess';
import { COVER_PHOTO_ID } from './photoSql';

export interface ListedPhoto extends PhotoAccess {
  sha256: string;
  remoteKey: string | null;
}

export interface PhotoReceipt {
  photoId: string;
  sha256: string;
  remoteKey: string;
}

export async function findListedPhoto(
  database: Queryable,
  organizationId: string,
  photoId: string,
): Promise<ListedPhoto | undefined> {
  const { rows } = await database.query<ListedPhoto & { orgId: string }>({
    name: 'find-listed-photo',
    text: `SELECT sha256, remote_key AS "remoteKey", coalesce(added_by_id, assessor_id) AS "authorId",
             coalesce(list_index = 0, photos.id = ${COVER_PHOTO_ID}, false) AS "isCover",
             org_id AS "orgId", assessor_id AS "assessorId", status
           FROM photos JOIN assessments ON assessments.id = assessment_id
           WHERE photos.id = $1`,
    values: [photoId],
  });
  // Compared here, because a condition on org_id can make the planner scan the organization.
  return rows.find(row => row.orgId === organizationId);
}

/**
 * Marks photos as received and advances their records in the pull order, without a new version.
 * Phones need that: the author's for the key, a reviewer's for the count, and all for the cover.
 * Returns the stored key of each photo, which is that of its first receipt, or `undefined` when
 * the record no longer lists the photo with that hash.
 */
export async function saveReceipts(
  transaction: Queryable,
  organizationId: string,
  receipts: PhotoReceipt[],
): Promise<(string | undefined)[]> {
  const changeSequence = await reserveChangeSequences(transaction, organizationId);
  const receiptIds = receipts.map(({ photoId, sha256 }) => photoId + sha256);
  // The receipts are not joined, because a plan for that join may scan `photos` or its hash index.
  const { rows } = await transaction.query<{ receiptId: string; remoteKey: string }>({
    text: `WITH received_photos AS (
       UPDATE photos
       SET remote_key = coalesce(remote_key, ($3::text[])[array_position($2::text[], id || sha256)])
       WHERE id = ANY ($1) AND id || sha256 = ANY ($2)
       RETURNING id, sha256, remote_key, assessment_id
     ), advanced_assessments AS (
       UPDATE assessments SET change_sequence = $4
       WHERE id = ANY (ARRAY(SELECT assessment_id FROM received_photos))
     )
     SELECT id || sha256 AS "receiptId", remote_key AS "remoteKey" FROM received_photos`,
    values: [
      receipts.map(receipt => receipt.photoId),
      receiptIds,
      receipts.map(receipt => receipt.remoteKey),
      changeSequence,
    ],
  });
  const remoteKeysByReceiptId = new Map(rows.map(row => [row.receiptId, row.remoteKey]));
  return receiptIds.map(receiptId => remoteKeysByReceiptId.get(receiptId));
}
