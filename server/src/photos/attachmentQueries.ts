import {
  LIMITS,
  type Actor,
  type Attachment,
  type NewAttachment,
  type OwnAttachment,
  type PhotoIdUse,
} from '@aftermark/domain';
import { serializeColumns } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { discardPhotoFiles } from './discardedFiles';
import { ATTACHMENT_COLUMNS, IS_ATTACHMENT } from './photoSql';

const PHOTOS_WITH_RECORDS = 'photos JOIN assessments ON assessments.id = assessment_id';

/** Has an entry for each of `ids` that is, or was, in use. */
export async function findPhotoIdUses(
  database: Queryable,
  organizationId: string,
  ids: string[],
): Promise<Map<string, PhotoIdUse>> {
  const { rows } = await database.query<[string, PhotoIdUse]>({
    text: `SELECT photos.id, CASE WHEN org_id = $1 AND ${IS_ATTACHMENT}
             THEN (SELECT to_json(attachment) FROM (SELECT ${ATTACHMENT_COLUMNS}) AS attachment)
             ELSE '"taken"' END
           FROM ${PHOTOS_WITH_RECORDS} WHERE photos.id = ANY ($2)
           UNION ALL
           SELECT id, to_json(CASE WHEN org_id = $1 THEN 'removed' ELSE 'taken' END)
           FROM removed_attachments WHERE id = ANY ($2)`,
    values: [organizationId, ids],
    rowMode: 'array',
  });
  return new Map(rows);
}

export async function insertAttachments(
  transaction: Queryable,
  attachments: NewAttachment[],
): Promise<void> {
  const propertyNames = Object.keys(attachments[0]!) as (keyof NewAttachment)[];
  await transaction.query(
    'INSERT INTO photos SELECT * FROM json_populate_recordset(NULL::photos, $1)',
    [serializeColumns(attachments, propertyNames)],
  );
}

export async function saveAttachmentUpdate(
  transaction: Queryable,
  { id, assessmentId, isAddedAfterApproval, caption, revision }: Attachment,
): Promise<void> {
  await transaction.query(
    `UPDATE photos SET assessment_id = $2, is_added_after_approval = $3, caption = $4, revision = $5
     WHERE id = $1`,
    [id, assessmentId, isAddedAfterApproval, caption, revision],
  );
}

export async function deleteAttachment(
  transaction: Queryable,
  attachment: Attachment,
  actor: Actor,
): Promise<void> {
  await transaction.query(
    `WITH deletion AS (DELETE FROM photos WHERE id = $1)
     INSERT INTO removed_attachments (id, org_id, removed_by) VALUES ($1, $2, $3)`,
    [attachment.id, actor.orgId, actor.id],
  );
  await discardPhotoFiles(transaction, [attachment]);
}

/** Puts records into the next pull, without a new version. */
export async function advanceAssessments(
  transaction: Queryable,
  ids: string[],
  changeSequence: number,
): Promise<void> {
  await transaction.query('UPDATE assessments SET change_sequence = $2 WHERE id = ANY ($1)', [
    ids,
    changeSequence,
  ]);
}

/** Returns up to one row more than a page, in the order of their ids. */
export async function listOwnAttachments(
  database: Queryable,
  filter: { userId: string; incidentId: string; isWaiting?: boolean; afterId?: string },
): Promise<OwnAttachment[]> {
  const { rows } = await database.query<OwnAttachment>(
    `SELECT ${ATTACHMENT_COLUMNS}, status = 'draft' AS "isWaiting" FROM ${PHOTOS_WITH_RECORDS}
     WHERE added_by_id = $1 AND incident_id = $2
       AND ((status = 'draft') = $3) IS NOT FALSE AND (photos.id > $4) IS NOT FALSE
     ORDER BY photos.id LIMIT $5`,
    [filter.userId, filter.incidentId, filter.isWaiting, filter.afterId, LIMITS.pageSize + 1],
  );
  return rows;
}

export async function listAttachmentsBySource(
  database: Queryable,
  incidentId: string,
  sourceKeys: string[],
): Promise<(Attachment & { sourceKey: string })[]> {
  const { rows } = await database.query(
    `SELECT ${ATTACHMENT_COLUMNS}, source_key AS "sourceKey" FROM ${PHOTOS_WITH_RECORDS}
     WHERE source_key = ANY ($1) AND incident_id = $2 AND status <> 'draft'`,
    [sourceKeys, incidentId],
  );
  return rows;
}
