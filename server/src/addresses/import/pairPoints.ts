import type { Queryable } from '../../database/pool';

/** What identifies a changed point in a new file, from the strongest evidence to the weakest. */
const CHANGED_POINT_KEYS = [
  // Moved or renamed, within a tile of 600 m. The tile guards against ids that a county reassigns.
  ['source_id', 'position_key >> 20'],
  ['street_key', 'unit_key', 'position_key >> 20'],
  // Moved further.
  ['street_key', 'unit_key', "coalesce(municipality_name, postal_code, '')"],
];
/** What identifies a renamed point in a complete file. In a partial one, it would hide an addition. */
const RENAMED_POINT_KEYS = [
  ['position_key', 'unit_key'],
  // Its unit changed too. With several points left at a position, nothing tells which is which.
  ['position_key', 'nullif(count(*) OVER (PARTITION BY position_key) = 1, false)'],
];

function listKeyColumns(expressions: string[]): string {
  return expressions.map((_expression, index) => `key_${index}`).join();
}

/** Numbers the rows that share a key, so that they pair one to one. */
function selectKeys(expressions: string[], idColumn: 'id' | 'row_number'): string {
  const columns = expressions.map((expression, index) => `${expression} AS key_${index}`);
  return `SELECT *, row_number() OVER (
      PARTITION BY ${listKeyColumns(expressions)} ORDER BY position_key, ${idColumn}
    ) AS ordinal
    FROM (
      SELECT ${idColumn}, position_key, ${columns.join()} FROM unpaired_points WHERE ${idColumn} IS NOT NULL
    ) AS keys`;
}

/**
 * Creates two temporary tables: `point_pairs` pairs staged rows with the stored points that they
 * update, and the rows of `unpaired_points` with an `id` are the points that the file lacks.
 */
export async function pairPoints(
  transaction: Queryable,
  organizationId: string,
  isAppend: boolean,
): Promise<void> {
  await transaction.query(
    `CREATE TEMPORARY TABLE point_pairs (id bigint, row_number integer) ON COMMIT DROP;
     CREATE TEMPORARY TABLE unpaired_points (id bigint, LIKE staged_points) ON COMMIT DROP`,
  );
  // This key is unique on both sides, and pairs nearly all points of an updated file.
  await transaction.query(
    `INSERT INTO point_pairs
     SELECT id, row_number FROM address_points JOIN staged_points USING (position_key, street_key, unit_key)
     WHERE org_id = $1`,
    [organizationId],
  );
  await transaction.query('ANALYZE point_pairs');
  const keyColumns =
    'position_key, street_key, unit_key, source_id, municipality_name, postal_code';
  const { rowCount: unpairedCount } = await transaction.query(
    `INSERT INTO unpaired_points (id, ${keyColumns})
     SELECT id, ${keyColumns} FROM address_points AS stored
     WHERE org_id = $1 AND NOT EXISTS (SELECT FROM point_pairs WHERE id = stored.id)`,
    [organizationId],
  );
  if (unpairedCount === 0) return;
  await transaction.query(
    `INSERT INTO unpaired_points (row_number, ${keyColumns})
     SELECT row_number, ${keyColumns} FROM staged_points AS staged
     WHERE NOT EXISTS (SELECT FROM point_pairs WHERE row_number = staged.row_number)`,
  );
  await transaction.query('ANALYZE unpaired_points (id, row_number)');

  for (const key of isAppend
    ? CHANGED_POINT_KEYS
    : [...CHANGED_POINT_KEYS, ...RENAMED_POINT_KEYS]) {
    await transaction.query(
      `WITH pairs AS (
         INSERT INTO point_pairs
         SELECT id, row_number
         FROM (${selectKeys(key, 'id')}) AS stored
         JOIN (${selectKeys(key, 'row_number')}) AS staged
           USING (${listKeyColumns(key)}, ordinal)
         RETURNING *
       ), paired_stored AS (DELETE FROM unpaired_points WHERE id IN (SELECT id FROM pairs))
       DELETE FROM unpaired_points WHERE row_number IN (SELECT row_number FROM pairs)`,
    );
  }
}
