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
  /** Finds all `likely` matches of each, and enough earlier `possible` ones to flag it. */
  subjects: Candidate[];
  /** Finds all `possible` matches too, and the records that are flagged against a subject. */
  isExhaustive: boolean;
  additionalIds: string[];
}

/** A flag names one match, so a lookup need not return every unit of a tower. */
const POSSIBLE_MATCHES_PER_LOOKUP = 8;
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
  const scale = 'cosd(lookup.lat)';
  // The offset prevents a floating-point underflow error at coordinates next to 0.
  const toPoint = (prefix: string): string =>
    `point((${prefix}lng + 360) * ${scale}, ${prefix}lat + 360)`;
  return `lat BETWEEN lookup.lat - ${radiusDegrees} AND lookup.lat + ${radiusDegrees}
    AND lng BETWEEN lookup.lng - ${radiusDegrees} / ${scale} AND lookup.lng + ${radiusDegrees} / ${scale}
    AND ${toPoint('')} <-> ${toPoint('lookup.')} <= ${radiusDegrees}`;
}

const CANDIDATE_QUERY = `
  WITH candidate_ids AS (
    SELECT unnest($1::uuid[]) AS id
    UNION SELECT id FROM assessments WHERE duplicate_of_id = ANY ($2)
    UNION SELECT id FROM assessments WHERE address_hash = ANY ($3)
    UNION SELECT id FROM assessments WHERE address_point_hash = ANY ($4)
    UNION SELECT id
      FROM unnest($5::int[], $6::float8[], $7::float8[]) AS lookup (hash, lat, lng),
      LATERAL (
        SELECT id FROM assessments
        WHERE house_number_hash = lookup.hash AND ${buildDistanceCondition(SIMILAR_ADDRESS_RADIUS_M)}
        OFFSET 0
      ) AS same_number
    UNION SELECT id
      FROM unnest($8::int[], $9::float8[], $10::float8[], $11::int[], $12::bool[], $13::bigint[])
        AS lookup (hash, lat, lng, unit_hash, has_house_number, arrival_limit),
      LATERAL (
        WITH nearby AS NOT MATERIALIZED (
          SELECT * FROM assessments
          WHERE cell_hash = lookup.hash AND ${buildDistanceCondition(SAME_POSITION_RADIUS_M)}
        )
        SELECT id FROM nearby WHERE unit_hash = lookup.unit_hash AND house_number_hash IS NULL
        UNION ALL
        SELECT id FROM nearby WHERE unit_hash = lookup.unit_hash AND NOT lookup.has_house_number
        UNION ALL
        (SELECT id FROM nearby WHERE arrival_order < lookup.arrival_limit LIMIT $16)
      ) AS same_position
    UNION SELECT id
      FROM unnest($14::text[], $15::bigint[]) AS lookup (sha256, arrival_limit),
      LATERAL (
        SELECT assessment_id AS id FROM photos
        WHERE sha256 = lookup.sha256 AND (
          SELECT incident_id = $17 AND unit_hash IS NOT NULL AND arrival_order < lookup.arrival_limit
          FROM assessments WHERE id = photos.assessment_id
        )
        LIMIT $16
      ) AS same_photo
  )
  SELECT ${CANDIDATE_COLUMNS},
    round(date_part('epoch', submitted_at) * 1000) AS "submittedAtMs",
    round(date_part('epoch', approved_at) * 1000) AS "approvedAtMs",
    to_json(ARRAY(SELECT sha256 FROM photos WHERE assessment_id = assessments.id)) AS "photoHashes"
  FROM assessments WHERE id = ANY (ARRAY(SELECT id FROM candidate_ids))`;

interface Lookup<Key> {
  key: Key;
  subject: Candidate;
}

function listLookups(subjects: Candidate[]): {
  addresses: Lookup<number>[];
  addressPoints: Lookup<number>[];
  houseNumbers: Lookup<number>[];
  cells: Lookup<number>[];
  photos: Lookup<string>[];
} {
  const lookups: ReturnType<typeof listLookups> = {
    addresses: [],
    addressPoints: [],
    houseNumbers: [],
    cells: [],
    photos: [],
  };
  for (const subject of subjects) {
    const keys = getSearchKeys([subject]);
    const toUnitLookup = (key: string): Lookup<number> => ({
      key: hashUnitKey(subject, key),
      subject,
    });
    lookups.addresses.push(...keys.streetKeys.map(toUnitLookup));
    lookups.addressPoints.push(...keys.addressPointIds.map(toUnitLookup));
    lookups.houseNumbers.push(...keys.numberKeys.map(toUnitLookup));
    lookups.cells.push(
      ...keys.cellKeys.map(key => ({ key: hashIncidentKey(subject, key), subject })),
    );
    lookups.photos.push(...keys.photoHashes.map(key => ({ key, subject })));
  }
  return lookups;
}

/** Returns the stored records that may match a subject. The matcher decides which do. */
export async function findCandidates(
  transaction: Queryable,
  { incidentId, subjects, isExhaustive, additionalIds }: CandidateSearch,
): Promise<CandidateRow[]> {
  const { addresses, addressPoints, houseNumbers, cells, photos } = listLookups(subjects);
  const getKey = ({ key }: Lookup<unknown>): unknown => key;
  const getLatitude = ({ subject }: Lookup<unknown>): number | null => subject.record.lat;
  const getLongitude = ({ subject }: Lookup<unknown>): number | null => subject.record.lng;
  const getArrivalLimit = ({ subject }: Lookup<unknown>): number =>
    isExhaustive ? Number.MAX_SAFE_INTEGER : subject.record.arrivalOrder;
  const { rows } = await transaction.query<CandidateRow>({
    name: 'find-duplicate-candidates',
    text: CANDIDATE_QUERY,
    values: [
      additionalIds,
      isExhaustive ? subjects.map(subject => subject.record.id) : [],
      addresses.map(getKey),
      addressPoints.map(getKey),
      houseNumbers.map(getKey),
      houseNumbers.map(getLatitude),
      houseNumbers.map(getLongitude),
      cells.map(getKey),
      cells.map(getLatitude),
      cells.map(getLongitude),
      cells.map(({ subject }) => hashUnitKey(subject)),
      cells.map(({ subject }) => subject.houseNumber !== null),
      cells.map(getArrivalLimit),
      photos.map(getKey),
      photos.map(getArrivalLimit),
      isExhaustive ? null : POSSIBLE_MATCHES_PER_LOOKUP,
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
