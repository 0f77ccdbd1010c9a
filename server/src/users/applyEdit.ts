import {
  describeEditConflict,
  listEditedFields,
  type EntityEdit,
  type EntityValues,
  type User,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/httpError';

/**
 * Returns `stored` with the changes, and records `user` as their editor. Throws `version_conflict`
 * when a change would replace a value other than the one in `seenValues`.
 */
export async function applyEdit<Entity extends EntityValues & { id: string }>(
  transaction: Queryable,
  user: User,
  stored: Entity,
  { seenValues = {}, ...changes }: EntityEdit<EntityValues>,
): Promise<Entity> {
  const changedNames = listEditedFields(changes, stored);
  const conflictingNames = listEditedFields(seenValues, stored).filter(name =>
    changedNames.includes(name),
  );
  if (conflictingNames.length > 0) {
    const { rows } = await transaction.query(
      `SELECT "fieldName", display_name AS "userName" FROM unnest($3::text[]) AS "fieldName"
       LEFT JOIN field_editors ON org_id = $1 AND entity_id = $2 AND field_name = "fieldName"
       LEFT JOIN users ON users.id = user_id`,
      [user.orgId, stored.id, conflictingNames],
    );
    throw new HttpError('version_conflict', describeEditConflict(stored, rows));
  }
  await transaction.query(
    `INSERT INTO field_editors (org_id, entity_id, field_name, user_id)
     SELECT $1, $2, unnest($3::text[]), $4
     ON CONFLICT (org_id, entity_id, field_name) DO UPDATE SET user_id = excluded.user_id`,
    [user.orgId, stored.id, changedNames, user.id],
  );
  return { ...stored, ...changes };
}
