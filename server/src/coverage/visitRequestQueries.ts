import type { User, VisitRequest } from '@aftermark/domain';
import { formatTimestamp } from '../database/columnNames';
import type { Queryable } from '../database/pool';

export const VISIT_REQUEST_COLUMNS = `id, incident_id AS "incidentId",
  address_point_id::text AS "addressPointId", reason, note,
  ${formatTimestamp('requested_at')} AS "requestedAt",
  (SELECT display_name FROM users WHERE users.id = requested_by) AS "requestedByName"`;

export const PULLED_REQUEST_COLUMNS = `${VISIT_REQUEST_COLUMNS}, is_deleted AS "isDeleted",
  (SELECT assignee_ids FROM area_points JOIN survey_areas ON survey_areas.id = area_id
   WHERE area_points.incident_id = visit_requests.incident_id
     AND area_points.address_point_id = visit_requests.address_point_id) AS "privateReaderIds"`;

export async function findVisitRequest(
  database: Queryable,
  incidentId: string,
  requestId: string,
): Promise<VisitRequest | undefined> {
  const { rows } = await database.query<VisitRequest>(
    `SELECT ${VISIT_REQUEST_COLUMNS} FROM visit_requests WHERE incident_id = $1 AND id = $2`,
    [incidentId, requestId],
  );
  return rows[0];
}

/** Does nothing when `request.id` exists. */
export async function insertVisitRequest(
  transaction: Queryable,
  user: User,
  request: Omit<VisitRequest, 'requestedByName'>,
  changeSequence: number,
): Promise<void> {
  const { id, incidentId, addressPointId, reason, note, requestedAt } = request;
  await transaction.query(
    `INSERT INTO visit_requests (id, incident_id, address_point_id, reason, note, requested_at,
       org_id, requested_by, change_sequence)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [
      id,
      incidentId,
      addressPointId,
      reason,
      note,
      requestedAt,
      user.orgId,
      user.id,
      changeSequence,
    ],
  );
}

/** Returns false when the organization has no such request. */
export async function markRequestCancelled(
  transaction: Queryable,
  organizationId: string,
  requestId: string,
  changeSequence: number,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `UPDATE visit_requests SET is_deleted = true, note = NULL, change_sequence = $3
     WHERE org_id = $1 AND id = $2`,
    [organizationId, requestId, changeSequence],
  );
  return rowCount === 1;
}

/** Makes phones pull the requests at the present points of an area again. */
export async function resendAreaRequests(
  transaction: Queryable,
  areaId: string,
  changeSequence: number,
): Promise<void> {
  await transaction.query(
    `UPDATE visit_requests SET change_sequence = $2
     WHERE note IS NOT NULL AND (incident_id, address_point_id) IN
       (SELECT incident_id, address_point_id FROM area_points WHERE area_id = $1)`,
    [areaId, changeSequence],
  );
}
