import type { AddressImportReport } from '@aftermark/domain';
import type { Queryable } from '../../database/pool';
import { pairPoints } from './pairPoints';
import { POINT_COLUMNS } from './stagePoints';

type MergeCounts = Pick<
  AddressImportReport,
  `${'added' | 'updated' | 'unchanged' | 'removed'}Count`
>;

function listColumns(table: string): string {
  return POINT_COLUMNS.map(column => `${table}.${column}`).join();
}

/**
 * Locks the set until commit. Ids start at the time in microseconds, so that an import after a
 * restore from backup does not give other addresses the ids that phones still hold.
 */
async function lockAddressSet(
  transaction: Queryable,
  organizationId: string,
): Promise<{ lastSequence: number; lastPointId: number; pointCount: number }> {
  const { rows } = await transaction.query(
    `INSERT INTO address_sets (org_id) VALUES ($1)
     ON CONFLICT (org_id) DO UPDATE SET imported_at = now()
     RETURNING last_sequence AS "lastSequence", point_count AS "pointCount",
       greatest(last_point_id, (extract(epoch FROM now()) * 1e6)::bigint) AS "lastPointId"`,
    [organizationId],
  );
  return rows[0];
}

async function countMunicipalityNames(
  transaction: Queryable,
  organizationId: string,
): Promise<void> {
  await transaction.query(
    `WITH unmapped AS (
       DELETE FROM address_municipality_names WHERE org_id = $1 AND municipality_id IS NULL
     )
     UPDATE address_municipality_names SET point_count = 0
     WHERE org_id = $1 AND municipality_id IS NOT NULL`,
    [organizationId],
  );
  await transaction.query(
    `INSERT INTO address_municipality_names (org_id, name, point_count)
     SELECT $1, municipality_name, count(*) FROM address_points
     WHERE org_id = $1 AND municipality_name IS NOT NULL GROUP BY municipality_name
     ON CONFLICT (org_id, name) DO UPDATE SET point_count = excluded.point_count`,
    [organizationId],
  );
}

/** Applies `staged_points` to the stored points. Only a changed row gets a new change sequence. */
export async function mergePoints(
  transaction: Queryable,
  organizationId: string,
  isAppend: boolean,
): Promise<MergeCounts> {
  const { lastSequence, lastPointId, pointCount } = await lockAddressSet(
    transaction,
    organizationId,
  );
  await pairPoints(transaction, organizationId, isAppend);

  let sequence = lastSequence;
  /** `sql` numbers its rows after the sequence `$2`. Returns the row count. */
  async function applyChanges(sql: string, ...parameters: unknown[]): Promise<number> {
    const { rowCount } = await transaction.query(sql, [organizationId, sequence, ...parameters]);
    sequence += rowCount!;
    return rowCount!;
  }

  const updatedCount = await applyChanges(
    `UPDATE address_points
     SET (change_sequence, ${POINT_COLUMNS.join()}) = (changed.sequence, ${listColumns('changed')})
     FROM (
       SELECT id, $2 + row_number() OVER () AS sequence, ${listColumns('staged')}
       FROM point_pairs
       JOIN staged_points AS staged USING (row_number)
       JOIN address_points AS stored USING (id)
       WHERE org_id = $1 AND (${listColumns('staged')}) IS DISTINCT FROM (${listColumns('stored')})
     ) AS changed
     WHERE org_id = $1 AND address_points.id = changed.id`,
  );
  // Position order keeps neighbors in one heap page and one download page, which compresses well.
  const addedCount = await applyChanges(
    `INSERT INTO address_points (org_id, change_sequence, id, ${POINT_COLUMNS.join()})
     SELECT $1, $2 + row_number() OVER by_position, $3 + row_number() OVER by_position,
       ${POINT_COLUMNS.join()}
     FROM staged_points AS staged
     WHERE NOT EXISTS (SELECT FROM point_pairs WHERE row_number = staged.row_number)
     WINDOW by_position AS (ORDER BY position_key, row_number)`,
    lastPointId,
  );
  const removedCount = isAppend
    ? 0
    : await applyChanges(
        `WITH removed AS (
           DELETE FROM address_points
           WHERE org_id = $1 AND id IN (SELECT id FROM unpaired_points WHERE id IS NOT NULL)
           RETURNING id
         )
         INSERT INTO deleted_address_points (org_id, change_sequence, id)
         SELECT $1, $2 + row_number() OVER (), id FROM removed`,
      );

  await transaction.query(
    'UPDATE address_sets SET last_sequence = $2, last_point_id = $3, point_count = $4 WHERE org_id = $1',
    [organizationId, sequence, lastPointId + addedCount, pointCount + addedCount - removedCount],
  );
  await countMunicipalityNames(transaction, organizationId);
  // Phones download at once. Without statistics, each of their pages would sort all points.
  if (addedCount > 0)
    await transaction.query(
      'ANALYZE address_points (org_id, change_sequence, position_key, street_key)',
    );
  return {
    addedCount,
    updatedCount,
    removedCount,
    unchangedCount: pointCount - updatedCount - removedCount,
  };
}
