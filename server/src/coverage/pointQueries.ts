import type { Queryable } from '../database/pool';

const POINT_ID_PATTERN = /^[1-9]\d{0,17}$/;

/** Those of `addressPointIds`, which may be any text, that are in the organization's list. */
export async function findExistingPointIds(
  database: Queryable,
  organizationId: string,
  addressPointIds: readonly string[],
): Promise<Set<string>> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id::text FROM address_points WHERE org_id = $1 AND id = ANY ($2::bigint[])',
    [organizationId, addressPointIds.filter(id => POINT_ID_PATTERN.test(id))],
  );
  return new Set(rows.map(row => row.id));
}
