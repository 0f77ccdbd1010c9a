import type { Municipality } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

export const MUNICIPALITY_COLUMNS =
  'id, org_id AS "orgId", name, county, external_place_id AS "externalPlaceId", lat, lng, active';

export async function listMunicipalities(
  database: Queryable,
  organizationId: string,
): Promise<Municipality[]> {
  const { rows } = await database.query<Municipality>(
    `SELECT ${MUNICIPALITY_COLUMNS} FROM municipalities WHERE org_id = $1 ORDER BY lower(name), county`,
    [organizationId],
  );
  return rows;
}

export async function upsertMunicipalities(
  transaction: Queryable,
  municipalities: Municipality[],
  changeSequence: number,
): Promise<void> {
  await transaction.query(
    `INSERT INTO municipalities (id, org_id, name, county, external_place_id, lat, lng, active, change_sequence)
     SELECT *, $2::bigint FROM json_to_recordset($1) AS municipality (
       id uuid, "orgId" uuid, name text, county text, "externalPlaceId" text, lat float8, lng float8, active boolean
     )
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, county = excluded.county, lat = excluded.lat,
       lng = excluded.lng, active = excluded.active, change_sequence = excluded.change_sequence`,
    [JSON.stringify(municipalities), changeSequence],
  );
}
