import {
  REFERENCE_ENTITIES,
  REFERENCE_NAMES,
  splitIntoChunks,
  UNFINISHED_STATUSES,
  type ReferenceName,
  type StoredReference,
  type UnfinishedCounts,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { addParameter, IS_REVIEWABLE } from '../assessments/assessmentFilterSql';
import { serializeRecords, type RecordFormat } from '../assessments/serializeRecords';
import { PULLED_AREA_COLUMNS } from '../coverage/areaQueries';
import { PULLED_REQUEST_COLUMNS } from '../coverage/visitRequestQueries';
import type { Queryable } from '../database/pool';
import { runWithCurrentPlans } from '../database/preparedPlans';
import { INCIDENT_COLUMNS } from '../incidents/incidentQueries';
import { MUNICIPALITY_COLUMNS } from '../municipalities/municipalityQueries';
import type { Change, ChangeRange, PullSource, RecordListName } from './readSyncPage';

export const RECORDS_PER_PULL = 500;
/** A full page of whole records is serialized on two connections at once. */
const WHOLE_RECORDS_PER_QUERY = 250;

const REFERENCE_COLUMNS: Record<ReferenceName, string> = {
  municipalities: MUNICIPALITY_COLUMNS,
  incidents: INCIDENT_COLUMNS,
  areas: PULLED_AREA_COLUMNS,
  visitRequests: PULLED_REQUEST_COLUMNS,
};

const REFERENCE_CHANGES_SQL = `SELECT ${REFERENCE_NAMES.map(
  name => `to_json(ARRAY(SELECT item FROM (
    SELECT ${REFERENCE_COLUMNS[name]} FROM ${REFERENCE_ENTITIES[name].tableName}
    WHERE org_id = $1 AND change_sequence > $2
  ) AS item)) AS "${name}"`,
).join()}`;

async function listReferenceChanges(
  database: Queryable,
  organizationId: string,
  afterSequence: number,
): Promise<Record<ReferenceName, StoredReference[]>> {
  const { rows } = await database.query({
    name: 'list-reference-changes',
    text: REFERENCE_CHANGES_SQL,
    values: [organizationId, afterSequence],
  });
  return rows[0];
}

async function getGeodataVersion(database: Queryable, organizationId: string): Promise<string> {
  const { rows } = await database.query<{ version: string }>({
    name: 'get-geodata-version',
    text: `SELECT left(md5(concat_ws(':', get_database_epoch(),
             (SELECT last_sequence FROM address_sets WHERE org_id = $1),
             ARRAY(SELECT id FROM base_map_files WHERE org_id = $1 ORDER BY id))), 12) AS version`,
    values: [organizationId],
  });
  return rows[0]!.version;
}

/** `isImportedRecord` in SQL. */
const IS_IMPORTED = `(source -> 'rowNumber' IS NOT NULL AND status <> 'draft'
  AND supersedes_id::text IS NOT DISTINCT FROM source ->> 'replacedId')`;

/** Uses only columns of `assessments_pull_index`. Its parameters are appended to `values`. */
function selectChanges(
  organizationId: string,
  { after, lastSequence, filter }: ChangeRange,
  values: unknown[],
): string {
  const bindValue = (value: unknown): string => addParameter(values, value);
  const source = `assessments WHERE org_id = ${bindValue(organizationId)}
    AND (change_sequence, arrival_order) >
      (${bindValue(after.sequence)}, ${bindValue(after.arrivalOrder ?? Number.MAX_SAFE_INTEGER)})
    AND change_sequence <= ${bindValue(lastSequence)}`;
  if (!filter) return source;
  const isOwn = `assessor_id = ${bindValue(filter.assessorId)} AND NOT ${IS_IMPORTED}`;
  const isOwnChange = `${isOwn} AND
    (status = ANY (${bindValue(UNFINISHED_STATUSES)}) OR change_sequence > ${bindValue(filter.historySequence)})`;
  const isSelected = filter.incidentId
    ? `incident_id = ${bindValue(filter.incidentId)} OR has_moved OR ${isOwnChange}`
    : isOwnChange;
  const heldRanges = `{${filter.heldSequences.map(range => `[${range.join()}]`).join()}}`;
  return `${source} AND (${isSelected})
    AND NOT (${isOwn} AND change_sequence <@ ${bindValue(heldRanges)}::int8multirange)`;
}

async function serializeList(
  pool: Pool,
  listName: RecordListName,
  ids: string[],
  lastSequence: number,
): Promise<Map<string, string>> {
  const isWhole = listName === 'assessments';
  const format: RecordFormat = isWhole ? { name: 'visits', isChecked: false } : { name: listName };
  const jsonMaps = await Promise.all(
    splitIntoChunks(ids, isWhole ? WHOLE_RECORDS_PER_QUERY : RECORDS_PER_PULL).map(chunk =>
      runWithCurrentPlans(pool, connection =>
        serializeRecords(connection, format, chunk, lastSequence),
      ),
    ),
  );
  return new Map(jsonMaps.flatMap(jsonById => [...jsonById]));
}

export function createPullSource(
  pool: Pool,
  organizationId: string,
  runBulkRead: PullSource['runBulkRead'],
): PullSource {
  return {
    pageSize: RECORDS_PER_PULL,
    runBulkRead,
    async listChanges(range, limit) {
      const values = [limit];
      // With a limit that it cannot see, the planner reads in index order even without statistics:
      // 0.4 ms against 25 ms at 20,000 records.
      const { rows } = await pool.query<Change>(
        `SELECT id, incident_id AS "incidentId", assessor_id AS "assessorId", status,
           is_deleted AS "isDeleted", change_sequence AS sequence, arrival_order AS "arrivalOrder",
           ${IS_IMPORTED} AS "isImported"
         FROM ${selectChanges(organizationId, range, values)}
         ORDER BY change_sequence, arrival_order LIMIT (SELECT $1::int)`,
        values,
      );
      return rows;
    },
    async countChanges(range) {
      const values: unknown[] = [];
      const text = `SELECT count(*) FROM ${selectChanges(organizationId, range, values)}`;
      return (await pool.query<{ count: number }>(text, values)).rows[0]!.count;
    },
    serializeRecords: (...parameters) => serializeList(pool, ...parameters),
    listReferenceChanges: sequence => listReferenceChanges(pool, organizationId, sequence),
    getGeodataVersion: () => getGeodataVersion(pool, organizationId),
  };
}

/** Omits the incidents that have neither kind of record. */
export async function listUnfinishedCounts(
  database: Queryable,
  organizationId: string,
): Promise<UnfinishedCounts[]> {
  const { rows } = await database.query<UnfinishedCounts>(
    `SELECT incident_id AS "incidentId",
       count(*) FILTER (WHERE status = 'submitted') AS "submittedCount",
       count(*) FILTER (WHERE status = 'returned') AS "returnedCount"
     FROM assessments WHERE org_id = $1 AND status IN ('submitted', 'returned') AND ${IS_REVIEWABLE}
     GROUP BY incident_id`,
    [organizationId],
  );
  return rows;
}
