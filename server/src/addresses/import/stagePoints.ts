import { getPositionKey, type SkippedRows } from '@aftermark/domain';
import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { LISTED_ROW_COUNT } from './batchParser';
import type { ParsedPoint } from './parsePoint';

/** The columns of `address_points` that a file determines, in the order of `formatCopyRow`. */
export const POINT_COLUMNS = [
  'lat',
  'lng',
  'position_key',
  'structure_value',
  'street',
  'unit',
  'postal_code',
  'municipality_name',
  'source_id',
  'street_key',
  'unit_key',
];

function quoteText(text: string | null): string {
  return text === null ? '' : `"${text.replaceAll('"', '""')}"`;
}

function formatCopyRow(point: ParsedPoint): string {
  const { street, unit, postalCode, municipalityName, sourceId, streetKey, unitKey } = point;
  const numbers = [
    point.rowNumber,
    point.lat,
    point.lng,
    getPositionKey(point),
    point.structureValue,
  ];
  const texts = [street, unit, postalCode, municipalityName, sourceId, streetKey, unitKey];
  return `${numbers.join()},${texts.map(quoteText).join()}\n`;
}

/** Streams `batches` into the temporary table `staged_points`. */
export async function stagePoints(
  transaction: PoolClient,
  batches: AsyncIterable<ParsedPoint[]>,
): Promise<void> {
  await transaction.query(
    `CREATE TEMPORARY TABLE staged_points ON COMMIT DROP AS
     SELECT 0 AS row_number, ${POINT_COLUMNS.join()} FROM address_points WITH NO DATA`,
  );
  await pipeline(
    async function* () {
      for await (const points of batches) yield points.map(formatCopyRow).join('');
    },
    transaction.query(copyFrom('COPY staged_points FROM STDIN (FORMAT csv)')),
  );
  await transaction.query('ANALYZE staged_points (row_number, position_key)');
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
