import type { StoredDecision } from '@aftermark/domain';
import { formatTimestamp } from '../database/columnNames';
import type { Queryable } from '../database/pool';

function selectEvent(prefix: 'decided' | 'undone'): string {
  return `(
    SELECT json_build_object('userId', id, 'userName', display_name, 'groupVersion', ${prefix}_version,
      'at', ${formatTimestamp(`${prefix}_at`)})
    FROM users WHERE id = ${prefix}_by
  ) AS ${prefix}`;
}

/** The decisions that name one of the records, undone ones too, oldest first. */
export async function listDecisions(
  database: Queryable,
  assessmentIds: string[],
): Promise<StoredDecision[]> {
  if (assessmentIds.length === 0) return [];
  const { rows } = await database.query<StoredDecision>(
    `SELECT id, chooses_primary AS "choosesPrimary", ${selectEvent('decided')}, ${selectEvent('undone')},
       (SELECT json_agg(json_build_object('id', assessment_id, 'propertyIndex', property_index,
            'isPrimary', is_primary, 'address', address) ORDER BY property_index, assessment_id)
        FROM decided_visits WHERE decision_id = group_decisions.id) AS visits
     FROM group_decisions
     WHERE id IN (SELECT decision_id FROM decided_visits WHERE assessment_id = ANY ($1))
     ORDER BY decision_order`,
    [assessmentIds],
  );
  return rows;
}

/** Inserts a new decision, or marks a stored one as undone. The caller regroups its records. */
export async function saveDecision(
  transaction: Queryable,
  organizationId: string,
  { id, visits, choosesPrimary, decided, undone }: StoredDecision,
): Promise<void> {
  if (undone) {
    await transaction.query(
      'UPDATE group_decisions SET undone_by = $2, undone_at = $3, undone_version = $4 WHERE id = $1',
      [id, undone.userId, undone.at, undone.groupVersion],
    );
    return;
  }
  await transaction.query(
    `INSERT INTO group_decisions (id, org_id, chooses_primary, decided_by, decided_at, decided_version)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, organizationId, choosesPrimary, decided.userId, decided.at, decided.groupVersion],
  );
  await transaction.query(
    `INSERT INTO decided_visits (decision_id, assessment_id, property_index, is_primary, address)
     SELECT $1, * FROM json_to_recordset($2)
       AS visits (id uuid, "propertyIndex" integer, "isPrimary" boolean, address json)`,
    [id, JSON.stringify(visits)],
  );
}
