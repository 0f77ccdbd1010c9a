import type { Assessment, Incident, Municipality } from '@aftermark/domain';
import { ASSESSMENT_COLUMNS } from '../assessments/assessmentQueries';
import type { Queryable } from '../database/pool';
import { INCIDENT_COLUMNS } from '../incidents/incidentQueries';
import { MUNICIPALITY_COLUMNS } from '../municipalities/municipalityQueries';

export interface SyncHead {
  epoch: string;
  /** Every change up to this sequence has been committed. */
  lastSequence: number;
}

/** A position in commit order. A `null` arrival order is after every record of `sequence`. */
export interface ChangePosition {
  sequence: number;
  arrivalOrder: number | null;
}

export interface ChangedRecord {
  assessment: Assessment;
  isDeleted: boolean;
  changeSequence: number;
  arrivalOrder: number;
}

export async function getSyncHead(database: Queryable, organizationId: string): Promise<SyncHead> {
  const { rows } = await database.query<SyncHead>({
    name: 'get-sync-head',
    text: `SELECT get_database_epoch() AS epoch, last_sequence AS "lastSequence"
           FROM change_counters WHERE org_id = $1`,
    values: [organizationId],
  });
  return rows[0]!;
}

export async function listReferenceChanges(
  database: Queryable,
  organizationId: string,
  afterSequence: number,
): Promise<{ municipalities: Municipality[]; incidents: Incident[] }> {
  const selectChanges = (tableName: string, columns: string): string =>
    `to_json(ARRAY(SELECT item FROM (
       SELECT ${columns} FROM ${tableName} WHERE org_id = $1 AND change_sequence > $2
     ) AS item)) AS ${tableName}`;
  const { rows } = await database.query({
    name: 'list-reference-changes',
    text: `SELECT ${selectChanges('municipalities', MUNICIPALITY_COLUMNS)},
             ${selectChanges('incidents', INCIDENT_COLUMNS)}`,
    values: [organizationId, afterSequence],
  });
  return rows[0];
}

export async function listChangedRecords(
  database: Queryable,
  organizationId: string,
  after: ChangePosition,
  limit: number,
): Promise<ChangedRecord[]> {
  const { rows } = await database.query<Assessment & Omit<ChangedRecord, 'assessment'>>(
    `SELECT ${ASSESSMENT_COLUMNS}, is_deleted AS "isDeleted", change_sequence AS "changeSequence",
       arrival_order AS "arrivalOrder"
     FROM assessments WHERE org_id = $1 AND (change_sequence, arrival_order) > ($2, $3)
     ORDER BY change_sequence, arrival_order LIMIT $4`,
    [organizationId, after.sequence, after.arrivalOrder ?? Number.MAX_SAFE_INTEGER, limit],
  );
  return rows.map(({ isDeleted, changeSequence, arrivalOrder, ...assessment }) => ({
    assessment,
    isDeleted,
    changeSequence,
    arrivalOrder,
  }));
}
