// Work is orphaned when a restore removes its incident or municipality. That state is derived from
// the rows, so it ends however they change: by a move, an edit, another phone or a later restore.
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { LocalAssessment } from '../types/assessments';
import type { LostReference, ReferenceReplacement } from '../types/sync';
import { queryAssessments } from './assessmentRepository';
import { IS_UNSETTLED } from './photoRepository';
import { readState, writeState } from './stateRepository';

/** A record that awaits deletion has no `incident_id`. Without the index, Home takes 18 ms instead of 3. */
export const ORPHANED_ASSESSMENT_IDS = `SELECT id FROM assessments INDEXED BY assessments_unsent
  WHERE unsent_reason IS NOT NULL AND incident_id IS NOT NULL
  AND (incident_id NOT IN (SELECT id FROM incidents)
    OR municipality_id IS NOT NULL AND municipality_id NOT IN (SELECT id FROM municipalities))`;

/** Call it before the incidents and municipalities among `ids` are deleted. */
export async function saveLostNames(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  const rows = await transaction.queryRows<{ id: string; name: string }>(
    `SELECT * FROM (SELECT id, name FROM incidents UNION ALL SELECT id, name FROM municipalities)
    WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(ids)],
  );
  if (rows.length === 0) return;
  await writeState(transaction, 'lostReferenceNames', {
    ...(await readState(transaction, 'lostReferenceNames')),
    ...Object.fromEntries(rows.map(({ id, name }) => [id, name])),
  });
}

/** Incidents first. */
export async function listLostReferences(reader: SqlReader): Promise<LostReference[]> {
  const rows = await reader.queryRows<Omit<LostReference, 'name'>>(
    `WITH records AS (
      SELECT incident_id, municipality_id,
        iif(status = 'submitted' OR record -> 'refusedSubmission' IS NOT NULL, 'submission', 'draft') AS kind
      FROM assessments WHERE id IN (${ORPHANED_ASSESSMENT_IDS})
    ), items AS (
      SELECT incident_id AS id, 'incidentId' AS fieldName, kind FROM records
      UNION ALL SELECT municipality_id, 'municipalityId', kind FROM records
      UNION ALL SELECT incident_id, 'incidentId', 'outcome' FROM address_outcomes
        WHERE sync_state IN ('pending', 'refused') AND NOT is_retracted
      UNION ALL SELECT incident_id, 'incidentId', 'attachment'
        FROM photos INDEXED BY photos_unsettled_index WHERE ${IS_UNSETTLED} AND NOT is_removed
    )
    SELECT id, fieldName, sum(kind = 'submission') AS submissionCount, sum(kind = 'draft') AS draftCount,
      sum(kind = 'outcome') AS outcomeCount, sum(kind = 'attachment') AS attachmentCount
    FROM items WHERE id IS NOT NULL
      AND id NOT IN (SELECT id FROM incidents UNION ALL SELECT id FROM municipalities)
    GROUP BY fieldName, id ORDER BY fieldName, count(*) DESC`,
  );
  const namesById = await readState(reader, 'lostReferenceNames');
  return rows.map(row => ({ ...row, name: namesById?.[row.id] ?? null }));
}

/** In order of creation. */
export function listOrphanedAssessments(reader: SqlReader): Promise<LocalAssessment[]> {
  const sql = `SELECT record FROM assessments WHERE id IN (${ORPHANED_ASSESSMENT_IDS}) ORDER BY rowid`;
  return queryAssessments(reader, sql, []);
}

/** Queues the user's outcomes and attachments of the incident `id` for `replacementId`. */
export async function moveOutcomesAndAttachments(
  transaction: Transaction,
  { id, replacementId }: ReferenceReplacement,
): Promise<void> {
  await transaction.execute(
    `UPDATE address_outcomes SET incident_id = ?, sync_state = 'pending', refusal_message = NULL
    WHERE incident_id = ? AND sync_state IS NOT NULL`,
    [replacementId, id],
  );
  await transaction.execute(
    'UPDATE photos SET incident_id = ?, refusal = NULL WHERE incident_id = ?',
    [replacementId, id],
  );
  transaction.markChanged('Outcomes', 'Photos');
}
