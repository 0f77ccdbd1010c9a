import { encodePointRuns, type StoredArea, type SurveyArea, type User } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

const AREA_COLUMNS = `id, incident_id AS "incidentId", name, assignee_ids AS "assigneeIds",
  ARRAY(SELECT display_name FROM users WHERE users.id = ANY (assignee_ids)
        ORDER BY array_position(assignee_ids, users.id)) AS "assigneeNames",
  point_runs AS "pointRuns", version`;

export const PULLED_AREA_COLUMNS = `${AREA_COLUMNS}, is_deleted AS "isDeleted"`;

/** Who changes areas, in a transaction that holds the change counter. */
export interface AreaWriter {
  transaction: Queryable;
  user: User;
  changeSequence: number;
}

export async function listAreas(database: Queryable, incidentId: string): Promise<SurveyArea[]> {
  const { rows } = await database.query<SurveyArea>(
    `SELECT ${AREA_COLUMNS} FROM survey_areas WHERE incident_id = $1 AND NOT is_deleted ORDER BY id`,
    [incidentId],
  );
  return rows.sort((left, right) => left.name.localeCompare(right.name, 'en', { numeric: true }));
}

/** Also finds a deleted area. */
export async function findStoredArea(
  database: Queryable,
  organizationId: string,
  areaId: string,
): Promise<StoredArea | undefined> {
  const { rows } = await database.query<StoredArea>(
    `SELECT ${PULLED_AREA_COLUMNS},
       (SELECT display_name FROM users WHERE users.id = updated_by) AS "updatedByName"
     FROM survey_areas WHERE org_id = $1 AND id = $2`,
    [organizationId, areaId],
  );
  return rows[0];
}

/** Inserts an area without content, at version 0. Returns false when `areaId` exists. */
export async function insertEmptyArea(
  { transaction, user, changeSequence }: AreaWriter,
  incidentId: string,
  areaId: string,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `INSERT INTO survey_areas (id, org_id, incident_id, change_sequence, updated_by, version,
       is_deleted, name, assignee_ids, point_runs)
     VALUES ($1, $2, $3, $4, $5, 0, false, '', '{}', '[]') ON CONFLICT DO NOTHING`,
    [areaId, user.orgId, incidentId, changeSequence, user.id],
  );
  return rowCount === 1;
}

/** Stores the next version of an area. An omitted property keeps its value. */
export async function updateAreaRow(
  { transaction, user, changeSequence }: AreaWriter,
  areaId: string,
  change: Partial<Pick<StoredArea, 'name' | 'assigneeIds' | 'isDeleted'>>,
): Promise<void> {
  const { rows } = await transaction.query<{ pointIds: number[] }>(
    'SELECT to_json(ARRAY(SELECT address_point_id FROM area_points WHERE area_id = $1)) AS "pointIds"',
    [areaId],
  );
  const pointRuns = JSON.stringify(encodePointRuns(rows[0]!.pointIds));
  await transaction.query(
    `UPDATE survey_areas SET version = version + 1, change_sequence = $2, updated_by = $3,
       point_runs = $4, name = coalesce($5, name), assignee_ids = coalesce($6, assignee_ids),
       is_deleted = coalesce($7, is_deleted)
     WHERE id = $1`,
    [areaId, changeSequence, user.id, pointRuns, change.name, change.assigneeIds, change.isDeleted],
  );
}

/** Returns the ids of the other areas that lost points. */
export async function replaceAreaPoints(
  transaction: Queryable,
  { id, incidentId }: Pick<SurveyArea, 'id' | 'incidentId'>,
  addressPointIds: string[],
): Promise<string[]> {
  await transaction.query('DELETE FROM area_points WHERE area_id = $1', [id]);
  // The SELECT reads the rows as they were before the INSERT.
  const { rows } = await transaction.query<{ areaId: string }>(
    `WITH insertion AS (
       INSERT INTO area_points (incident_id, address_point_id, area_id)
       SELECT $1, unnest($2::bigint[]), $3
       ON CONFLICT (incident_id, address_point_id) DO UPDATE SET area_id = $3
     )
     SELECT DISTINCT area_id AS "areaId" FROM area_points
     WHERE incident_id = $1 AND address_point_id = ANY ($2)`,
    [incidentId, addressPointIds, id],
  );
  return rows.map(row => row.areaId);
}

/** Makes phones pull the areas of a member whose name has changed. */
export async function resendAssignedAreas(
  transaction: Queryable,
  userId: string,
  changeSequence: number,
): Promise<void> {
  await transaction.query(
    'UPDATE survey_areas SET change_sequence = $2 WHERE $1 = ANY (assignee_ids)',
    [userId, changeSequence],
  );
}
