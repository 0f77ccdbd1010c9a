import { isPropertyVisit, METERS_PER_DEGREE } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { toAnyOperand } from '../database/preparedPlans';
import { IS_OWN_PHOTO } from '../photos/photoSql';
import { CANDIDATE_COLUMNS, type Candidate, type CandidateRow } from './candidate';
import { listKeyLookups } from './lookupKeys';

export interface CandidateSearch {
  incidentId: string;
  /** Finds all `likely` matches of each. A draft or an excluded record has none. */
  subjects: Candidate[];
  /**
   * The number of earlier `possible` matches to find for each grid cell and photo. `null` finds all
   * of them, the later ones, and the records that are flagged against a subject.
   */
  possibleMatchLimit: number | null;
  additionalIds: string[];
  /** Finds the records that confirm or correct one of these, or have it as their cluster id. */
  linkedIds: string[];
}

/** Covers the difference between the planar distance below and the matcher's great-circle distance. */
const DISTANCE_TOLERANCE_M = 0.01;

// The LIMIT of a lookup needs the exact distance, because a row outside the radius would use it up.
// With a bounding box and no LIMIT, a write in a building of 500 units costs three times as much.
// The offsets prevent an underflow error next to 0.
const DISTANCE_M = `${METERS_PER_DEGREE} * (
  point((lng + 360) * cosd("pinLat"), lat + 360) <-> point(("pinLng" + 360) * cosd("pinLat"), "pinLat" + 360)
)`;

// PostgreSQL estimates one row for each IS NULL filter on `lookups`. With its default of 100, the
// cost grows so fast with the table that it plans every call, which takes twice as long as to run it.
const CANDIDATE_QUERY = `
  WITH lookups AS (
    SELECT * FROM json_to_recordset($1) AS lookup (keys int[], "photoHashes" text[], "unitKey" text,
      "pinLat" float8, "pinLng" float8, "radiusM" float8, "arrivalLimit" bigint, "rowLimit" int)
  ), candidate_ids AS (
    SELECT unnest($2::uuid[]) AS id
    UNION ALL SELECT id FROM assessments WHERE duplicate_of_id = ${toAnyOperand('$3::uuid[]')}
    UNION ALL SELECT id FROM assessments WHERE confirmed_same_id = ${toAnyOperand('$5::uuid[]')}
    UNION ALL SELECT id FROM assessments WHERE supersedes_id = ${toAnyOperand('$5::uuid[]')}
    UNION ALL SELECT id FROM assessments WHERE cluster_id = ${toAnyOperand('$5::uuid[]')}
    UNION ALL SELECT id FROM lookups, LATERAL (
      SELECT id FROM assessments
      WHERE match_keys && keys
        AND (incident_id = $4 AND unit_key = "unitKey" AND arrival_order < "arrivalLimit") IS NOT FALSE
        AND ("radiusM" IS NULL OR location_source = 'municipality_center'
          OR ${DISTANCE_M} <= "radiusM" + ${DISTANCE_TOLERANCE_M})
      LIMIT "rowLimit" * cardinality(keys)
    ) AS matches WHERE "photoHashes" IS NULL
    UNION ALL SELECT assessment_id FROM lookups, LATERAL (
      SELECT assessment_id FROM photos
      WHERE sha256 = ANY ("photoHashes") AND ${IS_OWN_PHOTO} AND (
        SELECT incident_id = $4 AND match_keys IS NOT NULL AND arrival_order < "arrivalLimit"
        FROM assessments WHERE id = assessment_id
      ) IS NOT FALSE
      LIMIT "rowLimit" * cardinality("photoHashes")
    ) AS matches WHERE keys IS NULL
  )
  SELECT ${CANDIDATE_COLUMNS}
  FROM assessments WHERE id = ANY (ARRAY(SELECT id FROM candidate_ids))`;

function createLookups(subject: Candidate, rowLimit: number | null): object[] {
  const { position, record } = subject;
  const { photoHashes, arrivalOrder } = record;
  const limits = rowLimit === null ? null : { rowLimit, arrivalLimit: arrivalOrder };
  const lookups = listKeyLookups(subject).map(({ keys, unitKey, radiusM, isPossibleOnly }) => ({
    keys,
    unitKey,
    ...(position && radiusM && { radiusM, pinLat: position.lat, pinLng: position.lng }),
    ...(isPossibleOnly && limits),
  }));
  return photoHashes?.length ? [...lookups, { photoHashes, ...limits }] : lookups;
}

/** Returns the stored records that may match a subject. The matcher decides which do. */
export async function findCandidates(
  transaction: Queryable,
  { incidentId, subjects, possibleMatchLimit, additionalIds, linkedIds }: CandidateSearch,
): Promise<CandidateRow[]> {
  const isExhaustive = possibleMatchLimit === null;
  // The records on one road share a lookup that returns them all, so it runs once.
  const lookups = subjects
    .filter(subject => isPropertyVisit(subject.record))
    .flatMap(subject => createLookups(subject, possibleMatchLimit))
    .map(lookup => JSON.stringify(lookup));
  const { rows } = await transaction.query<CandidateRow>({
    name: 'find-duplicate-candidates',
    text: CANDIDATE_QUERY,
    values: [
      `[${[...new Set(lookups)].join()}]`,
      additionalIds,
      isExhaustive ? subjects.map(subject => subject.record.id) : [],
      incidentId,
      linkedIds,
    ],
  });
  return rows.filter(row => row.incidentId === incidentId);
}
