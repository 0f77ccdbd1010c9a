import type { CoverageVisit, TeamAssessment } from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import { hashMatchKey, INTERNED_KEY } from '../database/teamSummaryRows';
import type { LocalAssessment } from '../types/assessments';
import { queryAssessments } from './assessmentRepository';

/** What an address's state needs of a summary. Reading whole ones takes three times as long. */
type TeamVisit = Pick<TeamAssessment, keyof CoverageVisit | 'assessorName' | 'submittedAt'>;

export type CoverageRecord = LocalAssessment | TeamVisit;

type KeyColumn = 'street_key' | 'id';

async function listTeamVisits(
  reader: SqlReader,
  incidentId: string,
  column: KeyColumn,
  keys: readonly string[],
): Promise<TeamVisit[]> {
  // JSON would round `lat` and `lng`. The unary plus keeps the planner on the index of `column`.
  const rows = await reader.queryRows<{ fields: string; lat: number; lng: number }>(
    `SELECT json_array(
      id, status, designation, dwelling_type, street, unit, municipality_id, address_point_id,
      location_source, iif(property_id = '', id, property_id), is_counted, superseded_by_id,
      (SELECT value ->> 1 FROM interned_values WHERE key = assessor_key),
      submitted_at_ms, coalesce(visited_at_ms, submitted_at_ms)
    ) AS fields, lat, lng
    FROM team_assessments
    WHERE ${column} IN ${JSON_VALUES} AND NOT is_own AND +incident_key = ${INTERNED_KEY}
    ORDER BY +row_id`,
    [JSON.stringify(column === 'street_key' ? keys.map(hashMatchKey) : keys), incidentId],
  );
  return rows.map(({ fields, lat, lng }) => {
    const values = JSON.parse(fields);
    return {
      id: values[0],
      status: values[1],
      designation: values[2],
      dwellingType: values[3],
      street: values[4],
      unit: values[5],
      municipalityId: values[6],
      addressPointId: values[7],
      locationSource: values[8],
      propertyId: values[9],
      isCounted: Boolean(values[10]),
      supersededById: values[11],
      assessorName: values[12],
      submittedAt: new Date(values[13]).toISOString(),
      visitedAt: new Date(values[14]).toISOString(),
      lat,
      lng,
    };
  });
}

async function listRecords(
  reader: SqlReader,
  incidentId: string,
  column: KeyColumn,
  keys: readonly string[],
): Promise<CoverageRecord[]> {
  if (keys.length === 0) return [];
  const ownRecords = await queryAssessments<LocalAssessment>(
    reader,
    `SELECT record FROM assessments
    WHERE ${column} IN ${JSON_VALUES} AND +is_own AND +incident_id = ? ORDER BY +rowid`,
    [JSON.stringify(keys), incidentId],
  );
  return [...ownRecords, ...(await listTeamVisits(reader, incidentId, column, keys))];
}

/** The records with one of `streetKeys`, and the primary visits of their properties. */
export async function listRecordsAtAddresses(
  reader: SqlReader,
  incidentId: string,
  streetKeys: readonly string[],
): Promise<CoverageRecord[]> {
  const records = await listRecords(reader, incidentId, 'street_key', [...new Set(streetKeys)]);
  const ids = new Set(records.map(record => record.id));
  const primaryIds = records
    .map(record => record.propertyId)
    .filter((id): id is string => id !== null && !ids.has(id));
  records.push(...(await listRecords(reader, incidentId, 'id', primaryIds)));
  // The server has yet to group an unsent record, so its assessor's answer stands in.
  for (const record of records) {
    if (!('syncState' in record) || record.syncState === 'synced' || record.propertyId) continue;
    const earlier = records.find(({ id }) => id === record.confirmedSameId);
    if (earlier?.isCounted) record.propertyId = earlier.id;
    else record.isCounted = record.status !== 'draft' && !record.exclusionReason;
  }
  return records;
}
