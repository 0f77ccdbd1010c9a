import {
  findNamedState,
  type AssessmentFilters,
  type FilterNames,
  type Organization,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { listMunicipalities, QUALIFIED_NAME } from '../municipalities/municipalityQueries';
import { toCountyKey } from '../places/placeKeys';

/** Beyond this distance, a county of the same name is taken for another state's. */
const MAX_PLACE_DISTANCE_DEGREES = 1;

export async function findFilterNames(
  database: Queryable,
  organizationId: string,
  { municipalityId, areaId, assessorId }: AssessmentFilters,
): Promise<FilterNames> {
  const { rows } = await database.query<FilterNames>(
    `SELECT (SELECT ${QUALIFIED_NAME} FROM municipalities WHERE org_id = $1 AND id = $2) AS municipality,
       (SELECT name FROM survey_areas WHERE org_id = $1 AND id = $3) AS area,
       (SELECT display_name FROM users WHERE org_id = $1 AND id = $4) AS assessor`,
    [organizationId, municipalityId, areaId, assessorId],
  );
  return rows[0]!;
}

/**
 * A municipality stores no state. It has the one that its county's name ends in, else that of its
 * Census place or of the nearest one in its county, else the one in the jurisdiction's name.
 */
export async function findMunicipalityStates(
  database: Queryable,
  { id: organizationId, jurisdictionName }: Organization,
): Promise<Record<string, string | null>> {
  const municipalities = await listMunicipalities(database, organizationId);
  // The range matches `countyKey` with any further word, such as "county" or "parish".
  const { rows } = await database.query<{ id: string; county: string; state: string | null }>(
    `SELECT id, county, coalesce(
       (SELECT state FROM places WHERE external_place_id = "externalPlaceId" LIMIT 1),
       (SELECT state FROM places, LATERAL (
          SELECT point(places.lng, places.lat) <-> point(municipality.lng, municipality.lat) AS distance) AS distances
        WHERE county_key ~>=~ "countyKey" AND county_key ~<~ ("countyKey" || '!') AND distance < $2
        ORDER BY distance LIMIT 1)) AS state
     FROM json_to_recordset($1) AS municipality (
       id uuid, county text, "countyKey" text, "externalPlaceId" text, lat float8, lng float8)`,
    [
      JSON.stringify(municipalities.map(row => ({ ...row, countyKey: toCountyKey(row.county) }))),
      MAX_PLACE_DISTANCE_DEGREES,
    ],
  );
  return Object.fromEntries(
    rows.map(({ id, county, state }) => [
      id,
      findNamedState(county) ?? state ?? findNamedState(jurisdictionName),
    ]),
  );
}
