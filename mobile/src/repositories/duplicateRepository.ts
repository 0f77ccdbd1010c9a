import {
  createPointLinker,
  type MatchProfile,
  type SearchKeys,
  type TeamAssessment,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import { hashMatchKey } from '../database/teamSummaryRows';
import type { AddressVisit, ExistingAssessment } from '../types/addresses';
import type { LocalAssessment } from '../types/assessments';
import { queryAssessments } from './assessmentRepository';
import type { CoverageRecord } from './addressRecordRepository';
import { createPointProfiles, listPointsAtAddresses } from './addressRepository';
import { selectPhotoSummary, toPhotoSummary, type PhotoSummaryRow } from './photoRepository';
import { selectMunicipalityName } from './referenceRepository';

export type LocalCandidate = LocalAssessment | TeamAssessment;

/** `isHashed` applies to the column of `team_summaries`. */
const SEARCH_COLUMNS = [
  { keyName: 'streetKeys', column: 'street_key', isHashed: true },
  { keyName: 'cellKeys', column: 'cell_key', isHashed: false },
  { keyName: 'numberKeys', column: 'number_key', isHashed: true },
  { keyName: 'municipalNumberKeys', column: 'municipal_number_key', isHashed: true },
  { keyName: 'addressPointIds', column: 'address_point_id', isHashed: false },
] as const;

/** Takes a JSON array for each of `SEARCH_COLUMNS`, and one of ids. */
function selectCandidateRowIds(tableName: string): string {
  return SEARCH_COLUMNS.map(
    ({ column }) => `SELECT rowid FROM ${tableName} INDEXED BY ${tableName}_by_${column}
      WHERE ${column} IN ${JSON_VALUES}`,
  )
    .concat(`SELECT rowid FROM ${tableName} WHERE id IN ${JSON_VALUES}`)
    .join(' UNION ALL ');
}

/** The incident's own records and team summaries that have a key of `searches`, or one of `extraIds`. */
export function listCandidates(
  reader: SqlReader,
  incidentId: string,
  searches: readonly SearchKeys[],
  extraIds: readonly string[] = [],
): Promise<LocalCandidate[]> {
  const listParameters = (usesHashes: boolean): string[] => [
    ...SEARCH_COLUMNS.map(({ keyName, isHashed }) => {
      const keys = searches.flatMap<string | number>(search => search[keyName]);
      return JSON.stringify(usesHashes && isHashed ? keys.map(String).map(hashMatchKey) : keys);
    }),
    JSON.stringify(extraIds),
    incidentId,
  ];
  return queryAssessments(
    reader,
    `SELECT record FROM assessments NOT INDEXED
    WHERE rowid IN (${selectCandidateRowIds('assessments')}) AND is_own AND incident_id = ?
    UNION ALL SELECT record FROM team_assessments
    WHERE row_id IN (${selectCandidateRowIds('team_summaries')}) AND NOT is_own AND incident_id = ?`,
    [...listParameters(false), ...listParameters(true)],
  );
}

/** Sets `linkedPointId`. It is derived on each read, so it follows the downloaded points. */
export async function assignCountyLinks(
  reader: SqlReader,
  profiles: readonly MatchProfile[],
): Promise<void> {
  if (profiles.length === 0) return;
  const points = await createPointProfiles(reader, await listPointsAtAddresses(reader, profiles));
  const findLinkedPointId = createPointLinker(points);
  for (const profile of profiles) profile.record.linkedPointId = findLinkedPointId(profile);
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

export function toAddressVisit(record: CoverageRecord): AddressVisit {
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
  records: readonly LocalCandidate[],
): Promise<Map<string, ExistingAssessment>> {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const rows = await reader.queryRows<PhotoSummaryRow & { id: string; name: string | null }>(
    `SELECT candidate.value ->> 0 AS id, ${selectPhotoSummary('candidate.value ->> 0')},
      ${selectMunicipalityName('candidate.value ->> 1')} AS name
    FROM json_each(?) AS candidate`,
    [JSON.stringify(records.map(record => [record.id, record.municipalityId]))],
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
