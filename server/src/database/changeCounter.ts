import type { Queryable } from './pool';

/**
 * Reserves `count` consecutive change sequence numbers and returns the first. The counter's row
 * stays locked until the transaction ends, so an organization's sequence order is its commit order.
 * A `count` of 0 only takes the lock.
 */
export async function reserveChangeSequences(
  transaction: Queryable,
  organizationId: string,
  count = 1,
): Promise<number> {
  const { rows } = await transaction.query<{ lastSequence: number }>({
    name: 'reserve-change-sequences',
    text: `UPDATE change_counters SET last_sequence = last_sequence + $2 WHERE org_id = $1
           RETURNING last_sequence AS "lastSequence"`,
    values: [organizationId, count],
  });
  if (!rows[0]) throw new Error(`Organization ${organizationId} does not exist.`);
  return rows[0].lastSequence - count + 1;
}
