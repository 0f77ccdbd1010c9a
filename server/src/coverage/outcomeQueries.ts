import type { AddressOutcome } from '@aftermark/domain';
import { serializeColumns } from '../database/columnNames';
import type { Queryable } from '../database/pool';

type SequencedOutcome = AddressOutcome & { changeSequence: number };

const SELECT_OUTCOMES = `SELECT id, address_point_id::text AS "addressPointId", outcome, note,
    recorded_at AS "recordedAt", seen_request_ids AS "seenRequestIds", is_retracted AS "isRetracted",
    user_id AS "userId", (SELECT display_name FROM users WHERE users.id = user_id) AS "userName",
    change_sequence AS "changeSequence"
  FROM address_outcomes WHERE incident_id = $1`;

const STORED_NAMES = [
  'incidentId',
  'id',
  'changeSequence',
  'addressPointId',
  'recordedAt',
  'userId',
  'isRetracted',
  'outcome',
  'note',
  'seenRequestIds',
] as const;

export async function listOutcomes(
  database: Queryable,
  incidentId: string,
  outcomeIds: string[],
): Promise<SequencedOutcome[]> {
  const sql = `${SELECT_OUTCOMES} AND id = ANY ($2)`;
  return (await database.query<SequencedOutcome>(sql, [incidentId, outcomeIds])).rows;
}

export async function listChangedOutcomes(
  database: Queryable,
  incidentId: string,
  afterSequence: number,
  limit: number,
): Promise<SequencedOutcome[]> {
  const sql = `${SELECT_OUTCOMES} AND change_sequence > $2 ORDER BY change_sequence LIMIT $3`;
  return (await database.query<SequencedOutcome>(sql, [incidentId, afterSequence, limit])).rows;
}

/** Gives `outcomes` consecutive change sequences from `firstSequence`. */
export async function upsertOutcomes(
  transaction: Queryable,
  incidentId: string,
  outcomes: AddressOutcome[],
  firstSequence: number,
): Promise<void> {
  const rows = outcomes.map((outcome, index) => ({
    ...outcome,
    incidentId,
    changeSequence: firstSequence + index,
  }));
  await transaction.query(
    `INSERT INTO address_outcomes SELECT * FROM json_populate_recordset(NULL::address_outcomes, $1)
     ON CONFLICT (id, incident_id) DO UPDATE
     SET is_retracted = excluded.is_retracted, change_sequence = excluded.change_sequence`,
    [serializeColumns(rows, STORED_NAMES)],
  );
}
