import type { Assessment } from '@aftermark/domain';
import { reserveChangeSequences } from '../database/changeCounter';
import { forceIndexLookups } from '../database/indexLookups';
import type { Queryable } from '../database/pool';

export interface ListedPhoto extends Pick<Assessment, 'assessorId' | 'status'> {
  sha256: string;
  remoteKey: string | null;
  isCover: boolean;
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
    text: `SELECT sha256, remote_key AS "remoteKey", list_index = 0 AS "isCover",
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
 * Returns for each receipt whether the record still lists that photo with that hash.
 */
export async function saveReceipts(
  transaction: Queryable,
  organizationId: string,
  receipts: PhotoReceipt[],
): Promise<boolean[]> {
  await forceIndexLookups(transaction);
  const changeSequence = await reserveChangeSequences(transaction, organizationId);
  const { rows } = await transaction.query<{ id: string; sha256: string }>({
    name: 'save-photo-receipts',
    text: `WITH received_photos AS (
       UPDATE photos SET remote_key = receipts.remote_key
       FROM unnest($1::uuid[], $2::text[], $3::text[]) AS receipts (id, sha256, remote_key)
       WHERE photos.id = receipts.id AND photos.sha256 = receipts.sha256
       RETURNING photos.id, photos.sha256, assessment_id
     ), advanced_assessments AS (
       UPDATE assessments SET change_sequence = $4
       WHERE id = ANY (ARRAY(SELECT assessment_id FROM received_photos))
     )
     SELECT id, sha256 FROM received_photos`,
    values: [
      receipts.map(receipt => receipt.photoId),
      receipts.map(receipt => receipt.sha256),
      receipts.map(receipt => receipt.remoteKey),
      changeSequence,
    ],
  });
  const sha256ById = new Map(rows.map(row => [row.id, row.sha256]));
  return receipts.map(receipt => sha256ById.get(receipt.photoId) === receipt.sha256);
}
