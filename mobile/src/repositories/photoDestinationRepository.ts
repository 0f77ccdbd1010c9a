import {
  getLongitudeScale,
  type Assessment,
  type MatchableRecord,
  type Position,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { INTERNED_KEY } from '../database/teamSummaryRows';
import type { PhotoDestination } from '../types/photos';
import { describeCandidates, listCandidates } from './duplicateRepository';
import { listSearchConditions } from './searchConditions';

export type VisitRecord = MatchableRecord & Pick<Assessment, 'street' | 'unit' | 'addressPointId'>;

export interface DestinationSearch {
  incidentId: string;
  search: string;
  /** The results are nearest first; without it, the user's own and then the latest. */
  position: Position | null;
}

function selectTimestamp(expression: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%fZ', ${expression} / 1000.0, 'unixepoch')`;
}

/** Own records and team summaries, without superseded and practice ones. Takes the incident twice. */
const VISITS = `(
  SELECT id, is_own, lat, lng, address_point_id, municipality_id, search_text,
    record ->> 'street' AS street, record ->> 'unit' AS unit,
    record ->> 'locationSource' AS locationSource, record ->> 'propertyId' AS propertyId,
    record ->> 'assessorId' AS assessorId, created_at AS createdAt,
    coalesce(record ->> 'visitedAt', record ->> '$.statusEvents[0].at', updated_at) AS visitedAt
  FROM assessments WHERE incident_id = ? AND is_own AND record ->> 'supersededById' IS NULL
    AND (NOT is_excluded OR record ->> 'propertyId' IS NOT NULL)
  UNION ALL
  SELECT id, is_own, lat, lng, address_point_id, municipality_id, search_text, street, unit,
    location_source, nullif(property_id, ''),
    (SELECT value ->> 0 FROM interned_values WHERE key = assessor_key),
    ${selectTimestamp('created_at_ms')}, ${selectTimestamp('coalesce(visited_at_ms, submitted_at_ms)')}
  FROM team_assessments WHERE incident_key = ${INTERNED_KEY} AND NOT is_own
    AND superseded_by_id IS NULL AND (is_counted OR property_id IS NOT NULL)
)`;

/** Every user's visits in an incident, for the matcher. */
export function listVisitRecords(reader: SqlReader, incidentId: string): Promise<VisitRecord[]> {
  return reader.queryRows(
    `SELECT id, lat, lng, address_point_id AS addressPointId, street, unit, locationSource,
       propertyId, assessorId, createdAt, visitedAt
     FROM ${VISITS}`,
    [incidentId, incidentId],
  );
}

export async function searchDestinationIds(
  reader: SqlReader,
  { incidentId, search, position }: DestinationSearch,
  limit: number,
): Promise<string[]> {
  const conditions = await listSearchConditions(reader, search, 'municipality_id');
  const lngScale = getLongitudeScale(position?.lat ?? 0);
  const rows = await reader.queryRows<{ id: string }>(
    `SELECT id, lat - ? AS north, (lng - ?) * ? AS east FROM ${VISITS} AS a
     WHERE ${['true', ...conditions.map(([sql]) => sql)].join(' AND ')}
     ORDER BY north * north + east * east NULLS LAST, is_own DESC, visitedAt DESC LIMIT ${limit}`,
    [
      ...[position?.lat ?? null, position?.lng ?? null, lngScale, incidentId, incidentId],
      ...conditions.flatMap(([, ...parameters]) => parameters),
    ],
  );
  return rows.map(row => row.id);
}

/** In the order of `ids`, without those that are not records of the incident. */
export async function findPhotoDestinations(
  reader: SqlReader,
  incidentId: string,
  ids: readonly string[],
): Promise<PhotoDestination[]> {
  const records = await listCandidates(reader, incidentId, [], ids);
  const countsById = new Map(
    records.map(record => [
      record.id,
      'attachments' in record ? record.attachments.length : record.attachmentCount,
    ]),
  );
  const recordsById = await describeCandidates(reader, records);
  return [...new Set(ids)]
    .flatMap(id => recordsById.get(id) ?? [])
    .map(record => ({
      ...record,
      attachmentCount: countsById.get(record.id)!,
    }));
}
