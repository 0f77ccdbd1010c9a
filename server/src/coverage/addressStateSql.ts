// `locateProperties` and `getAddressState` for a whole county, as one relation. Every figure, list,
// map and export reads it, and addressStates.test.ts compares it with those two functions.
import {
  buildStreetPattern,
  DESIGNATIONS,
  METERS_PER_DEGREE,
  normalizeAddress,
  SAME_ADDRESS_RADIUS_M,
  type AddressFilters,
  type Incident,
} from '@aftermark/domain';
import { getAddressSummary } from '../addresses/municipalityNameQueries';
import { addParameter } from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';

/** The first three parameters of each statement that uses this module's SQL. */
export async function loadStateParameters(
  database: Queryable,
  { id, orgId }: Pick<Incident, 'id' | 'orgId'>,
): Promise<unknown[]> {
  const { municipalityNames } = await getAddressSummary(database, orgId);
  const entries = municipalityNames.map(({ name, municipalityId }) => [name, municipalityId]);
  return [id, orgId, JSON.stringify(Object.fromEntries(entries))];
}

const DESIGNATION_ARRAY = `('{${DESIGNATIONS.join()}}'::text[])`;

/** The normalized street name of a row with a house number. */
export const STREET_NAME_KEY = `substr(street_key, strpos(street_key, ' ') + 1)`;

/** Whether the property `site` is the whole building of the point `units`. */
const COVERS_UNIT = `site.dwelling_type = 'multi_family' AND site.unit_key = ''
  AND units.org_id = $2 AND units.street_key = site.street_key
  AND units.unit_key <> '' AND units.has_house_number
  AND ($3::jsonb ->> units.municipality_name = site.municipality_id::text
    OR site.location_source <> 'municipality_center' AND ${SAME_ADDRESS_RADIUS_M / METERS_PER_DEGREE} >=
      sqrt((units.lat - site.lat) ^ 2 + ((units.lng - site.lng) * cosd(site.lat)) ^ 2))`;

const SITE_COLUMNS = `site.id AS property_id, last_visited_at,
  CASE WHEN is_counted THEN array_position(${DESIGNATION_ARRAY}, designation) ELSE 0 END AS severity`;

const PROPERTIES_BY_POINT = `
  SELECT id, max(severity) AS severity, max(last_visited_at) AS last_visited_at,
    substr(max(severity || property_id::text COLLATE "C"), 2)::uuid AS property_id
  FROM (
    SELECT linked_point_id AS id, ${SITE_COLUMNS} FROM properties AS site WHERE incident_id = $1
    UNION ALL
    SELECT units.id, ${SITE_COLUMNS} FROM properties AS site, address_points AS units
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

/**
 * The relation `addresses`: each numbered point that meets `pointCondition`, with its state.
 * A new incident has no statistics, and a LEFT JOIN planned for one row would be a nested loop.
 * A FULL JOIN never is one, and the coalesce and the OFFSET keep it from being reduced.
 */
export function selectAddressStates(pointCondition = 'true'): string {
  return `(
    SELECT id AS address_point_id, street, unit, postal_code, lat, lng, street_key, unit_key,
      $3::jsonb ->> municipality_name AS municipality_id, area_id,
      CASE WHEN severity > 0 THEN 'damaged' WHEN severity = 0 THEN 'no_damage'
        ELSE coalesce(outcome, 'unvisited') END AS status,
      property_id, ${DESIGNATION_ARRAY}[severity] AS designation, last_visited_at,
      outcome_id, outcome, note, recorded_at, user_id,
      (severity > 0 AND outcome = 'no_damage' AND recorded_at > last_visited_at) IS TRUE AS has_disagreement,
      (requested_at >= coalesce(last_visited_at, '-infinity')) IS TRUE AS has_open_request
    FROM (SELECT * FROM address_points WHERE org_id = $2 AND ${pointCondition}) AS points
    FULL JOIN (
      (${PROPERTIES_BY_POINT}) AS located_properties
      FULL JOIN (${OUTCOMES_BY_POINT}) AS outcomes USING (id)
      FULL JOIN (SELECT address_point_id AS id, area_id FROM area_points WHERE incident_id = $1) AS areas USING (id)
      FULL JOIN (SELECT address_point_id AS id, max(requested_at) AS requested_at
                 FROM ${UNANSWERED_REQUESTS} GROUP BY address_point_id) AS requests USING (id)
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
  FROM properties AS site
  WHERE incident_id = $1 AND linked_point_id IS NULL
    AND NOT EXISTS (SELECT FROM address_points AS units WHERE ${COVERS_UNIT})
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
      : selectAddressStates(matchColumn('id', addressPointId));
  return `${relation} WHERE ${conditions.join(' AND ')}`;
}
