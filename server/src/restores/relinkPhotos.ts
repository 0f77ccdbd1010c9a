// A restore loses the receipts of files that the media directory still has. A photo gets such a file
// only if its own author uploaded it. A hash alone grants nothing, because a member can know one
// without access to the file: from an earlier role, or from a thumbnail's ETag in release 1.0.0.
import { HOUR_MS, splitIntoChunks, type Restore } from '@aftermark/domain';
import type { Pool } from 'pg';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { retainPhotoFiles } from '../photos/discardedFiles';
import { buildRemoteKey, type MediaStore } from '../photos/mediaStore';
import { saveReceipts, type PhotoReceipt } from '../photos/photoQueries';

/** Bounds the time for which one transaction locks its organization's change counter. */
const RECEIPTS_PER_TRANSACTION = 200;

export interface RelinkScope {
  organizationId: string;
  restores: Restore[];
  /** Only records with a later change sequence are examined. */
  afterSequence: number;
}

interface UnreceivedPhoto extends Omit<PhotoReceipt, 'remoteKey'> {
  authorId: string;
  /** The key of a received photo with the same author and hash. */
  ownRemoteKey: string | null;
}

async function listUnreceivedPhotos(
  database: Queryable,
  { organizationId, afterSequence }: RelinkScope,
): Promise<UnreceivedPhoto[]> {
  const { rows } = await database.query<UnreceivedPhoto>(
    `WITH authored_photos AS NOT MATERIALIZED (
       SELECT photos.id, sha256, remote_key, change_sequence,
         coalesce(added_by_id, assessor_id) AS author_id
       FROM photos JOIN assessments ON assessments.id = assessment_id WHERE org_id = $1
     )
     SELECT id AS "photoId", sha256, author_id AS "authorId",
       (SELECT min(remote_key) FROM authored_photos
        WHERE sha256 = photo.sha256 AND author_id = photo.author_id) AS "ownRemoteKey"
     FROM authored_photos AS photo WHERE change_sequence > $2 AND remote_key IS NULL`,
    [organizationId, afterSequence],
  );
  return rows;
}

/** The days of the uploads whose receipts may be lost. An upload takes less than an hour. */
async function listLostDays(
  mediaStore: MediaStore,
  { organizationId, restores }: RelinkScope,
): Promise<string[]> {
  return (await mediaStore.listUploadDays(organizationId)).filter(day =>
    restores.some(
      ({ completeUntil, detectedAt }) =>
        Date.parse(`${day}T24:00Z`) >= Date.parse(completeUntil) - HOUR_MS &&
        Date.parse(day) <= Date.parse(detectedAt),
    ),
  );
}

/** Marks as received each photo in `scope` whose file is stored, and returns their number. */
export async function relinkPhotos(
  pool: Pool,
  mediaStore: MediaStore,
  scope: RelinkScope,
): Promise<number> {
  const { organizationId } = scope;
  const photos = await listUnreceivedPhotos(pool, scope);
  if (photos.length === 0) return 0;

  const days = await listLostDays(mediaStore, scope);
  const receipts: PhotoReceipt[] = [];
  for (const { photoId, sha256, authorId, ownRemoteKey } of photos) {
    const candidateKeys = days.map(day =>
      buildRemoteKey(organizationId, { sha256, authorId }, day),
    );
    if (ownRemoteKey) candidateKeys.unshift(ownRemoteKey);
    const index = (await Promise.all(candidateKeys.map(mediaStore.hasPhoto))).indexOf(true);
    if (index >= 0) receipts.push({ photoId, sha256, remoteKey: candidateKeys[index]! });
  }

  for (const batch of splitIntoChunks(receipts, RECEIPTS_PER_TRANSACTION)) {
    await runInTransaction(pool, async transaction => {
      const results = await saveReceipts(transaction, organizationId, batch);
      const listedKeys = results.filter(remoteKey => remoteKey !== undefined);
      await retainPhotoFiles(transaction, mediaStore, listedKeys);
    });
  }
  return receipts.length;
}
