// `locateProperties` and `getAddressState` for a whole county, as one relation. Every figure, list,
// map and export reads it, and addressStates.test.ts compares it with those two functions.
import {
  buildStreetPattern,
  DESIGNATIONS,
  normalizeAddress,
  type AddressFilters,
  type Incident,
} from '@aftermark/domain';
import { loadMunicipalityIdsByName } from '../addresses/municipalityNameQueries';
import {
  addParameter,
  buildSameBuildingCondition,
  IS_WHOLE_BUILDING,
  RELATIONS,
} from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';

/** The first three parameters of each statement that uses this module's SQL. */
export async function loadStateParameters(
  database: Queryable,
  { id, orgId }: Pick<Incident, 'id' | 'orgId'>,
): Promise<unknown[]> {
  return [id, orgId, JSON.stringify(await loadMunicipalityIdsByName(database, orgId))];
}

const DESIGNATION_ARRAY = `('{${DESIGNATIONS.join()}}'::text[])`;

/** The normalized street name of a row with a house number. */
export const STREET_NAME_KEY = `substr(street_key, strpos(street_key, ' ') + 1)`;

/** Whether the property `assessments` is the whole building of the unit `points`. */
const COVERS_UNIT = `${IS_WHOLE_BUILDING} AND points.org_id = $2 AND points.unit_key <> ''
  AND ${buildSameBuildingCondition('$3')}`;

const SITE_COLUMNS = `assessments.id AS property_id, last_visited_at,
  CASE WHEN is_counted THEN array_position(${DESIGNATION_ARRAY}, designation) ELSE 0 END AS severity`;

const PROPERTIES_BY_POINT = `
  SELECT id, max(severity) AS severity, max(last_visited_at) AS last_visited_at,
    substr(max(severity || property_id::text COLLATE "C"), 2)::uuid AS property_id
  FROM (
    SELECT linked_point_id AS id, ${SITE_COLUMNS} FROM ${RELATIONS.properties} WHERE incident_id = $1
    UNION ALL
    SELECT points.id, ${SITE_COLUMNS} FROM ${RELATIONS.properties}, address_points AS points
    WHERE incident_id = $1 AND ${COVERS_UNIT}
  ) AS locations GROUP BY id`;

const OUTCOMES_BY_POINT = `
  SELECT DISTINCT ON (address_point_id) address_point_id AS id, id AS outcome_id, outcome, note,
    recorded_at, user_id
  FROM address_outcomes WHERE incident_id = $1 AND NOT is_retracted
  ORDER BY address_point_id, recorded_at DESC, outcome_id DESC`;

/** The requests of the incident `$1` that no outcome has closed. A later visit may have. */
export const UNANSWERED_REQUESTS = `visit_requests
  WHERE incident_id = $1 AND org_id = $2 AND NOT is_deleted AND NOT EXISTS (
    SELECT FROM address_outcomes
    WHERE incident_id = $1 AND address_point_id = visit_requests.address_point_id
      AND seen_request_ids <> '{}' AND visit_requests.id = ANY (seen_request_ids) AND NOT is_retracted)`;

const AREAS_BY_POINT =
  'SELECT address_point_id AS id, area_id FROM area_points WHERE incident_id = $1';

const REQUESTS_BY_POINT = `SELECT address_point_id AS id, max(requested_at) AS requested_at
  FROM ${UNANSWERED_REQUESTS} GROUP BY address_point_id`;

/**
 * The relation `addresses`: each numbered point that meets both conditions, with its state.
 * `idCondition` names only the point's `id`, so it also limits what is read about the points.
 * A new incident has no statistics, and a LEFT JOIN planned for one row would be a nested loop.
 * A FULL JOIN never is one, and the coalesce and the OFFSET keep it from being reduced.
 */
export function selectAddressStates({
  pointCondition = 'true',
  idCondition = 'true',
} = {}): string {
  const filterById = (query: string): string =>
    `(SELECT * FROM (${query}) AS items WHERE ${idCondition})`;
  return `(
    SELECT id AS address_point_id, street, unit, postal_code, lat, lng, street_key, unit_key,
      $3::jsonb ->> municipality_name AS municipality_id, area_id,
      CASE WHEN severity > 0 THEN 'damaged' WHEN severity = 0 THEN 'no_damage'
        ELSE coalesce(outcome, 'unvisited') END AS status,
      property_id, ${DESIGNATION_ARRAY}[severity] AS designation, last_visited_at,
      outcome_id, outcome, note, recorded_at, user_id,
      (severity > 0 AND outcome = 'no_damage' AND recorded_at > last_visited_at) IS TRUE AS has_disagreement,
      (requested_at >= coalesce(last_visited_at, '-infinity')) IS TRUE AS has_open_request
    FROM ${filterById(`SELECT * FROM address_points WHERE org_id = $2 AND ${pointCondition}`)} AS points
    FULL JOIN (
      ${filterById(PROPERTIES_BY_POINT)} AS located_properties
      FULL JOIN ${filterById(OUTCOMES_BY_POINT)} AS outcomes USING (id)
      FULL JOIN ${filterById(AREAS_BY_POINT)} AS areas USING (id)
      FULL JOIN ${filterById(REQUESTS_BY_POINT)} AS requests USING (id)
    ) AS findings USING (id)
    WHERE coalesce(has_house_number, false) OFFSET 0
  ) AS addresses`;
}

/** The properties at no county address, with the columns of `selectAddressStates`. */
export const UNLISTED_PROPERTIES = `(
  SELECT NULL::bigint AS address_point_id, street, unit, postal_code, lat, lng, street_key, unit_key,
    municipality_id::text, NULL::uuid AS area_id,
    CASE WHEN is_counted THEN 'damaged' ELSE 'no_damage' END AS status,
    id AS property_id, designation, last_visited_at, NULL::uuid AS outcome_id,
    NULL AS outcome, NULL AS note, NULL::timestamptz AS recorded_at, NULL::uuid AS user_id,
    false AS has_disagreement, false AS has_open_request
  FROM ${RELATIONS.properties}
  WHERE incident_id = $1 AND linked_point_id IS NULL
    AND NOT EXISTS (SELECT FROM address_points AS points WHERE ${COVERS_UNIT})
) AS addresses`;

const FLAG_CONDITIONS = {
  visit_request: 'has_open_request',
  disagreement: 'has_disagreement',
  unlisted: `status = 'damaged'`,
};

/** Matches half-typed or normalized text: "9 Elm Street" finds "9 Elm St", and not "19 Elm St". */
export function buildStreetCondition(search: string | undefined, values: unknown[]): string {
  if (!search) return 'true';
  const { streetKey } = normalizeAddress(search);
  return `(street ~* ${addParameter(values, buildStreetPattern(search))}
    OR strpos(' ' || street_key || ' ', ${addParameter(values, ` ${streetKey} `)}) > 0)`;
}

/** A FROM item `addresses` and its WHERE clause. The parameters are appended to `values`. */
export function buildAddressSource(filters: AddressFilters, values: unknown[]): string {
  const { status, flag, areaId, municipalityId, search, addressPointId } = filters;
  function matchColumn(column: string, value: string | undefined): string {
    if (value === undefined) return 'true';
    if (value === 'none') return `${column} IS NULL`;
    return value === 'any' ? `${column} IS NOT NULL` : `${column} = ${addParameter(values, value)}`;
  }
  const conditions = [
    status === 'visited' ? `status <> 'unvisited'` : matchColumn('status', status),
    flag ? FLAG_CONDITIONS[flag] : 'true',
    matchColumn('address_point_id', addressPointId),
    matchColumn('area_id', areaId),
    matchColumn('municipality_id', municipalityId),
    buildStreetCondition(search, values),
  ];
  const relation =
    flag === 'unlisted'
      ? UNLISTED_PROPERTIES
      : selectAddressStates({ idCondition: matchColumn('id', addressPointId) });
  return `${relation} WHERE ${conditions.join(' AND ')}`;
}
