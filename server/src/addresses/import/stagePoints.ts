import { getPositionKey, type SkippedRows } from '@aftermark/domain';
import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { LISTED_ROW_COUNT } from './batchParser';
import type { ParsedPoint } from './parsePoint';

type ColumnGetter = (point: ParsedPoint) => string | number | boolean | null;

/** The columns of `address_points` that a file determines. */
const GETTERS_BY_COLUMN: Record<string, ColumnGetter> = {
  lat: point => point.lat,
  lng: point => point.lng,
  position_key: getPositionKey,
  structure_value: point => point.structureValue,
  street: point => point.street,
  unit: point => point.unit,
  postal_code: point => point.postalCode,
  municipality_name: point => point.municipalityName,
  site_type: point => point.siteType,
  unit_count: point => point.unitCount,
  parcel_id: point => point.parcelId,
  source_id: point => point.sourceId,
  street_key: point => point.streetKey,
  unit_key: point => point.unitKey,
  has_house_number: point => point.hasHouseNumber,
};
export const POINT_COLUMNS = Object.keys(GETTERS_BY_COLUMN);
const COLUMN_GETTERS: ColumnGetter[] = [
  ...Object.values(GETTERS_BY_COLUMN),
  point => point.floorUnit,
  point => point.floorUnitKey,
];

function formatCopyRow(point: ParsedPoint): string {
  const cells = COLUMN_GETTERS.map(getValue => {
    const value = getValue(point);
    return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : value;
  });
  return `${point.rowNumber},${cells.join()}\n`;
}

/** A floor becomes part of the unit only at an address whose points have different floors. */
async function applyDistinguishingFloors(transaction: PoolClient): Promise<void> {
  await transaction.query(
    `UPDATE staged_points SET unit = floor_unit, unit_key = floor_unit_key
     WHERE floor_unit IS NOT NULL AND (street_key, unit_key, coalesce(municipality_name, postal_code, '')) IN (
       SELECT street_key, unit_key, coalesce(municipality_name, postal_code, '') FROM staged_points
       WHERE street_key IN (SELECT street_key FROM staged_points WHERE floor_unit IS NOT NULL)
       GROUP BY 1, 2, 3 HAVING count(DISTINCT coalesce(floor_unit_key, '')) > 1
     )`,
  );
}

/** Streams `batches` into the temporary table `staged_points`. */
export async function stagePoints(
  transaction: PoolClient,
  batches: AsyncIterable<ParsedPoint[]>,
): Promise<void> {
  await transaction.query(
    `CREATE TEMPORARY TABLE staged_points ON COMMIT DROP AS
     SELECT 0 AS row_number, ${POINT_COLUMNS.join()}, unit AS floor_unit, unit_key AS floor_unit_key
     FROM address_points WITH NO DATA`,
  );
  await pipeline(
    async function* () {
      for await (const points of batches) yield points.map(formatCopyRow).join('');
    },
    transaction.query(copyFrom('COPY staged_points FROM STDIN (FORMAT csv)')),
  );
  await transaction.query('ANALYZE staged_points (row_number, position_key, floor_unit)');
  await applyDistinguishingFloors(transaction);
}

/** Deletes the staged rows that have the address, unit and position of an earlier row. */
export async function deleteRepeatedPoints(transaction: PoolClient): Promise<SkippedRows[]> {
  const { rows } = await transaction.query<SkippedRows>(
    `WITH repeated AS (
       DELETE FROM staged_points WHERE ctid = ANY (ARRAY(
         SELECT ctid FROM (
           SELECT ctid, rank() OVER (PARTITION BY position_key, street_key, unit_key ORDER BY row_number)
           FROM staged_points
         ) AS ranked WHERE rank > 1
       )) RETURNING row_number
     )
     SELECT 'repeated' AS reason, count(*),
       (array_agg(row_number ORDER BY row_number))[:${LISTED_ROW_COUNT}] AS "rowNumbers"
     FROM repeated HAVING count(*) > 0`,
  );
  return rows;
}
