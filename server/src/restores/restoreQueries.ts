// A backup holds the last heartbeat before it. A heartbeat that finds another epoch in that row has
// found a restore, and the time up to which its data is complete.
import type { Incident, LostDeletion, Restore, User } from '@aftermark/domain';
import { IS_REVIEWABLE } from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';

const RESTORE_COLUMNS = 'id, complete_until AS "completeUntil", detected_at AS "detectedAt"';

/** Renews the heartbeat. Of concurrent callers in a new epoch, exactly one records the restore. */
export async function recordHeartbeat(database: Queryable): Promise<void> {
  await database.query(
    `WITH previous AS (
       SELECT recorded_at, epoch IS DISTINCT FROM get_database_epoch() AS is_restored
       FROM database_heartbeat FOR UPDATE
     ), heartbeat AS (
       UPDATE database_heartbeat SET epoch = get_database_epoch(), recorded_at = now()
       FROM previous RETURNING previous.*
     ), postponed_deletions AS (
       -- A lost write may have listed a discarded file again.
       UPDATE discarded_photo_files SET discarded_at = now()
       WHERE (SELECT is_restored FROM heartbeat)
     )
     INSERT INTO restores (org_id, complete_until, incident_ids)
     SELECT id, recorded_at, ARRAY(SELECT id FROM incidents WHERE org_id = organizations.id)
     FROM heartbeat CROSS JOIN organizations WHERE is_restored`,
  );
}

export async function listUndismissedRestores(
  database: Queryable,
  organizationId: string,
): Promise<Restore[]> {
  const { rows } = await database.query<Restore>(
    `SELECT ${RESTORE_COLUMNS} FROM restores WHERE org_id = $1 AND dismissed_by IS NULL
     ORDER BY detected_at`,
    [organizationId],
  );
  return rows;
}

/**
 * Adds the reviewed record `id` of `user` to the latest restore, and shows its notice again. Returns
 * false for a repeat, for any other record, and when there was no restore.
 */
export async function saveLostDeletion(
  database: Queryable,
  user: User,
  id: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE restores SET dismissed_by = NULL,
       lost_deletions = lost_deletions || jsonb_build_object(assessments.id, received_at)
     FROM assessments
     WHERE assessments.id = $3 AND assessor_id = $2 AND reviewer_id IS NOT NULL
       AND restores.id = (SELECT id FROM restores WHERE org_id = $1 ORDER BY detected_at DESC LIMIT 1)
       AND ${IS_REVIEWABLE} AND NOT lost_deletions ? assessments.id::text`,
    [user.orgId, user.id, id],
  );
  return rowCount !== 0;
}

/** Those of the undismissed restores that have not been excluded, corrected or resubmitted since. */
export async function listLostDeletions(
  database: Queryable,
  organizationId: string,
): Promise<LostDeletion[]> {
  const { rows } = await database.query<LostDeletion>(
    `SELECT DISTINCT assessments.id, incident_id AS "incidentId", street, unit,
       (SELECT display_name FROM users WHERE users.id = assessor_id) AS "assessorName"
     FROM restores CROSS JOIN jsonb_each_text(lost_deletions) AS entry
     JOIN assessments ON assessments.id = entry.key::uuid AND received_at = entry.value::timestamptz
     WHERE restores.org_id = $1 AND dismissed_by IS NULL AND ${IS_REVIEWABLE}
     ORDER BY street, unit`,
    [organizationId],
  );
  return rows;
}

/** The restores of all organizations that were detected within `maximumAge`, an SQL interval. */
export async function listRecentRestores(
  database: Queryable,
  maximumAge: string,
): Promise<(Restore & { orgId: string })[]> {
  const { rows } = await database.query(
    `SELECT ${RESTORE_COLUMNS}, org_id AS "orgId" FROM restores
     WHERE detected_at > now() - $1::interval ORDER BY detected_at, id`,
    [maximumAge],
  );
  return rows;
}

/** Dismisses restore `id` and the earlier ones. Returns false when the organization lacks it. */
export async function dismissRestores(
  database: Queryable,
  user: User,
  id: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE restores SET dismissed_by = coalesce(dismissed_by, $3)
     WHERE org_id = $1
       AND detected_at <= (SELECT detected_at FROM restores WHERE org_id = $1 AND id = $2)`,
    [user.orgId, id, user.id],
  );
  return rowCount !== 0;
}

/**
 * The latest restore that may have lost reports of `incident`. An incident that is absent from the
 * backup, but started before the restore, may be a lost one that was entered again.
 */
export async function findIncidentRestore(
  database: Queryable,
  incident: Incident,
): Promise<{ restoreId?: string; needsLastSentNumber: boolean }> {
  const { rows } = await database.query(
    // One day is added for a start date in a time zone ahead of UTC.
    `SELECT id AS "restoreId", NOT EXISTS (
       SELECT FROM reports WHERE incident_id = $2 AND restore_id = restores.id
     ) AS "needsLastSentNumber"
     FROM restores WHERE org_id = $1 AND ($2 = ANY (incident_ids) OR $3 <= detected_at::date + 1)
     ORDER BY detected_at DESC LIMIT 1`,
    [incident.orgId, incident.id, incident.startDate],
  );
  return rows[0] ?? { needsLastSentNumber: false };
}
