import {
  getSearchKeys,
  SAME_POSITION_RADIUS_M,
  SIMILAR_ADDRESS_RADIUS_M,
  METERS_PER_DEGREE,
} from '@aftermark/domain';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import type { Candidate, CandidateRecord, DuplicateFlags } from './candidate';
import { hashIncidentKey, hashUnitKey } from './lookupKeys';

export type CandidateRow = CandidateRecord & DuplicateFlags;

export interface CandidateSearch {
  incidentId: string;
  /** Finds all `likely` matches of each. */
  subjects: Candidate[];
  /**
   * The number of earlier `possible` matches to find for each grid cell and photo. `null` finds all
   * of them, the later ones, and the records that are flagged against a subject.
   */
  possibleMatchLimit: number | null;
  additionalIds: string[];
}

/** Covers the difference between the planar distance below and the matcher's great-circle distance. */
const DISTANCE_TOLERANCE_M = 0.01;

export const FLAG_NAMES = [
  'duplicateOfId',
  'duplicateLevel',
  'duplicateReason',
  'duplicateResolution',
  'duplicateGroupId',
  'isCounted',
  'isLikelyDuplicate',
] as const satisfies (keyof DuplicateFlags)[];

const CANDIDATE_COLUMNS = selectProperties('assessments', [
  ...FLAG_NAMES,
  ...['id', 'incidentId', 'arrivalOrder', 'status', 'exclusionReason', 'confirmedSeparateIds'],
  ...['municipalityId', 'street', 'unit', 'addressPointId', 'lat', 'lng', 'locationSource'],
  ...['structureType', 'dwellingType'],
]);

function buildDistanceCondition(radiusM: number): string {
  const radiusDegrees = (radiusM + DISTANCE_TOLERANCE_M) / METERS_PER_DEGREE;
  // The offsets prevent a division by zero at the poles, and an underflow error next to 0.
  const scale = '(cosd(lookup.lat) + 1e-12)';
  const toPoint = (prefix: string): string =>
    `point((${prefix}lng + 360) * ${scale}, ${prefix}lat + 360)`;
  return `lat BETWEEN lookup.lat - ${radiusDegrees} AND lookup.lat + ${radiusDegrees}
    AND lng BETWEEN lookup.lng - ${radiusDegrees} / ${scale} AND lookup.lng + ${radiusDegrees} / ${scale}
    AND ${toPoint('')} <-> ${toPoint('lookup.')} <= ${radiusDegrees}`;
}

/** Runs `query` once for each `hash` in a list. OFFSET 0 keeps the planner from merging the runs. */
function repeatForEachHash(listName: string, query: string): string {
  return `SELECT id FROM (SELECT unnest(${listName}) AS hash) AS hashes, LATERAL (${query} OFFSET 0) AS found`;
}

const SELECT_NEARBY = `SELECT id FROM assessments
  WHERE cell_hash = hash AND ${buildDistanceCondition(SAME_POSITION_RADIUS_M)}`;

const LOOKUP_BRANCHES = [
  repeatForEachHash('address_hashes', 'SELECT id FROM assessments WHERE address_hash = hash'),
  repeatForEachHash(
    'address_point_hashes',
    'SELECT id FROM assessments WHERE address_point_hash = hash',
  ),
  repeatForEachHash(
    'house_number_hashes',
    `SELECT id FROM assessments
     WHERE house_number_hash = hash AND ${buildDistanceCondition(SIMILAR_ADDRESS_RADIUS_M)}`,
  ),
  // Position alone makes a match `likely` only when one of the two records has no house number.
  repeatForEachHash(
    'cell_hashes',
    `${SELECT_NEARBY} AND unit_hash = lookup.unit_hash AND house_number_hash IS NULL
     UNION ALL ${SELECT_NEARBY} AND unit_hash = lookup.unit_hash AND NOT lookup.has_house_number
     UNION ALL (${SELECT_NEARBY} AND arrival_order < lookup.arrival_limit LIMIT $4)`,
  ),
  repeatForEachHash(
    'photo_hashes',
    `SELECT assessment_id AS id FROM photos
     WHERE sha256 = hash AND (
       SELECT incident_id = $5 AND unit_hash IS NOT NULL AND arrival_order < lookup.arrival_limit
       FROM assessments WHERE id = photos.assessment_id
     )
     LIMIT $4`,
  ),
];

const CANDIDATE_QUERY = `
  WITH candidate_ids AS (
    SELECT unnest($2::uuid[]) AS id
    UNION ALL SELECT id FROM assessments WHERE duplicate_of_id = ANY ($3)
    UNION ALL SELECT id
    FROM json_to_recordset($1) AS lookup (lat float8, lng float8, arrival_limit bigint,
      has_house_number boolean, unit_hash int, address_hashes int[], address_point_hashes int[],
      house_number_hashes int[], cell_hashes int[], photo_hashes text[]),
    LATERAL (${LOOKUP_BRANCHES.join(' UNION ALL ')}) AS matches
  )
  SELECT ${CANDIDATE_COLUMNS},
    round(date_part('epoch', least(submitted_at, received_at)) * 1000) AS "submittedAtMs",
    round(date_part('epoch', approved_at) * 1000) AS "approvedAtMs",
    to_json(ARRAY(SELECT sha256 FROM photos WHERE assessment_id = assessments.id)) AS "photoHashes"
  FROM assessments WHERE id = ANY (ARRAY(SELECT id FROM candidate_ids))`;

function createLookup(subject: Candidate, isExhaustive: boolean): object {
  const keys = getSearchKeys([subject]);
  const hashKey = (key: string): number => hashUnitKey(subject, key);
  return {
    lat: subject.record.lat,
    lng: subject.record.lng,
    arrival_limit: isExhaustive ? Number.MAX_SAFE_INTEGER : subject.record.arrivalOrder,
    has_house_number: subject.houseNumber !== null,
    unit_hash: hashKey(''),
    address_hashes: keys.streetKeys.map(hashKey),
    address_point_hashes: keys.addressPointIds.map(hashKey),
    house_number_hashes: keys.numberKeys.map(hashKey),
    cell_hashes: keys.cellKeys.map(key => hashIncidentKey(subject, key)),
    photo_hashes: keys.photoHashes,
  };
}

/** Returns the stored records that may match a subject. The matcher decides which do. */
export async function findCandidates(
  transaction: Queryable,
  { incidentId, subjects, possibleMatchLimit, additionalIds }: CandidateSearch,
): Promise<CandidateRow[]> {
  const isExhaustive = possibleMatchLimit === null;
  const { rows } = await transaction.query<CandidateRow>({
    name: 'find-duplicate-candidates',
    text: CANDIDATE_QUERY,
    values: [
      JSON.stringify(subjects.map(subject => createLookup(subject, isExhaustive))),
      additionalIds,
      isExhaustive ? subjects.map(subject => subject.record.id) : [],
      possibleMatchLimit,
      incidentId,
    ],
  });
  return rows.filter(row => row.incidentId === incidentId);
}

/** Advances the records' change sequence and leaves their version alone. */
export async function updateFlags(
  transaction: Queryable,
  flagsById: Map<string, DuplicateFlags>,
  changeSequence: number,
): Promise<void> {
  if (flagsById.size === 0) return;
  await transaction.query(
    `UPDATE assessments SET change_sequence = $1, duplicate_of_id = "duplicateOfId",
       duplicate_level = "duplicateLevel", duplicate_reason = "duplicateReason",
       duplicate_resolution = "duplicateResolution", duplicate_group_id = "duplicateGroupId",
       is_counted = "isCounted", is_likely_duplicate = "isLikelyDuplicate"
     FROM json_to_recordset($2) AS flags (id uuid, "duplicateOfId" uuid, "duplicateLevel" text,
       "duplicateReason" text, "duplicateResolution" text, "duplicateGroupId" uuid,
       "isCounted" boolean, "isLikelyDuplicate" boolean)
     WHERE assessments.id = flags.id`,
    [changeSequence, JSON.stringify([...flagsById].map(([id, flags]) => ({ id, ...flags })))],
  );
}
