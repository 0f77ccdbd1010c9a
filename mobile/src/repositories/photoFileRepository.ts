import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { PhotoStorageUsage } from '../types/photos';

const RELEASE_UPLOADED_FILES = `UPDATE photos SET relative_path = NULL
  WHERE relative_path IS NOT NULL AND remote_key IS NOT NULL`;

/** Journals files that are about to be created. Inserting a photo removes its entry. */
export async function addUnreferencedFiles(
  transaction: Transaction,
  relativePaths: string[],
): Promise<void> {
  await transaction.execute(
    'INSERT OR IGNORE INTO unreferenced_photo_files SELECT value FROM json_each(?)',
    [JSON.stringify(relativePaths)],
  );
}

/** Removes up to `limit` entries from the journal and returns their paths. */
export async function dequeueUnreferencedFiles(
  transaction: Transaction,
  limit: number,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ relative_path: string }>(
    `DELETE FROM unreferenced_photo_files
     WHERE relative_path IN (SELECT relative_path FROM unreferenced_photo_files LIMIT ?)
     RETURNING relative_path`,
    [limit],
  );
  return rows.map(row => row.relative_path);
}

export async function releaseFile(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.execute('UPDATE photos SET relative_path = NULL WHERE id = ?', [photoId]);
  transaction.markChanged('Photos');
}

export async function releaseUploadedFiles(transaction: Transaction): Promise<void> {
  await transaction.execute(RELEASE_UPLOADED_FILES);
  transaction.markChanged('Photos');
}

export async function releaseUploadedFilesOfIncidents(
  transaction: Transaction,
  incidentIds: string[],
): Promise<void> {
  if (incidentIds.length === 0) return;
  const releasedRows = await transaction.queryRows(
    `${RELEASE_UPLOADED_FILES} AND coalesce(
       incident_id, (SELECT incident_id FROM assessments WHERE id = assessment_id)
     ) IN ${JSON_VALUES} RETURNING id`,
    [JSON.stringify(incidentIds)],
  );
  if (releasedRows.length > 0) transaction.markChanged('Photos');
}

export async function getPhotoStorageUsage(reader: SqlReader): Promise<PhotoStorageUsage> {
  const [usage] = await reader.queryRows<PhotoStorageUsage>(
    `SELECT count(*) AS photoCount, total(size_bytes) AS totalBytes,
       total(size_bytes) FILTER (WHERE remote_key IS NOT NULL) AS uploadedBytes
     FROM photos WHERE relative_path IS NOT NULL`,
  );
  return usage!;
}
