import type { SearchKeys, TeamAssessment } from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { JSON_VALUES, queryRecords } from '../database/queryRecords';
import type { AddressVisit, ExistingAssessment } from '../types/addresses';
import type { LocalAssessment } from '../types/assessments';
import { selectPhotoSummary, toPhotoSummary, type PhotoSummaryRow } from './photoRepository';

export type CandidateRecord = LocalAssessment | TeamAssessment;

const COLUMN_BY_SEARCH_KEY = [
  ['streetKeys', 'street_key'],
  ['cellKeys', 'cell_key'],
  ['numberKeys', 'number_key'],
  ['addressPointIds', 'address_point_id'],
] as const;

/** The incident's own records and team summaries that have one of `keys`, or one of `extraIds`. */
export function listCandidates(
  reader: SqlReader,
  incidentId: string,
  keys: SearchKeys,
  extraIds: readonly string[] = [],
): Promise<CandidateRecord[]> {
  const lookups = COLUMN_BY_SEARCH_KEY.map(
    ([, column]) => `SELECT rowid FROM assessments INDEXED BY assessments_by_${column}
      WHERE ${column} IN ${JSON_VALUES} AND incident_id = ?`,
  );
  return queryRecords(
    reader,
    `SELECT record FROM assessments WHERE rowid IN (
      ${lookups.join(' UNION ALL ')}
      UNION ALL SELECT rowid FROM assessments WHERE id IN ${JSON_VALUES} AND +incident_id = ?
    )`,
    [...COLUMN_BY_SEARCH_KEY.map(([name]) => keys[name]), extraIds].flatMap(values => [
      JSON.stringify(values),
      incidentId,
    ]),
  );
}

/** For each other record that has a photo of `assessmentId`, the hash of one such photo. */
export async function findSharedPhotoHashes(
  reader: SqlReader,
  assessmentId: string,
): Promise<Map<string, string>> {
  const rows = await reader.queryRows<{ id: string; sha256: string }>(
    `SELECT other.assessment_id AS id, sha256
    FROM photos AS own CROSS JOIN photos AS other USING (sha256, is_detached)
    WHERE own.assessment_id = ? AND other.assessment_id <> own.assessment_id AND NOT is_detached`,
    [assessmentId],
  );
  return new Map(rows.map(row => [row.id, row.sha256]));
}

export function toAddressVisit(record: CandidateRecord): AddressVisit {
  const { id, designation, status, assessorName } = record;
  const isLocal = 'syncState' in record;
  return {
    id,
    designation,
    status,
    assessorName,
    isOwn: isLocal && record.isOwn,
    assessedAt: isLocal ? (record.submittedAt ?? record.updatedAt) : record.submittedAt,
  };
}

/** Adds the municipality name and the cover photo to each of `records`, by id. */
export async function describeCandidates(
  reader: SqlReader,
  records: readonly CandidateRecord[],
): Promise<Map<string, ExistingAssessment>> {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const rows = await reader.queryRows<PhotoSummaryRow & { id: string; name: string | null }>(
    `SELECT id, (SELECT name FROM municipalities WHERE id = municipality_id) AS name,
      ${selectPhotoSummary('assessments.id')}
    FROM assessments WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify([...recordsById.keys()])],
  );
  return new Map(
    rows.map(row => {
      const record = recordsById.get(row.id)!;
      const photoSummary =
        'syncState' in record
          ? toPhotoSummary(row)
          : {
              photoCount: record.photoCount,
              coverPhoto:
                record.coverPhotoId === null
                  ? null
                  : { id: record.coverPhotoId, relativePath: null },
            };
      return [
        row.id,
        Object.assign(record, toAddressVisit(record), photoSummary, { municipalityName: row.name }),
      ];
    }),
  );
}
