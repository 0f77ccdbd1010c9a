import { buildNameSearchText, type Municipality } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/httpError';

export const MUNICIPALITY_COLUMNS =
  'id, org_id AS "orgId", name, county, external_place_id AS "externalPlaceId", lat, lng, active';

/** `qualifyMunicipalityNames` for a row of `municipalities`. */
export const QUALIFIED_NAME = `municipalities.name || CASE WHEN EXISTS (
    SELECT FROM municipalities AS other WHERE other.org_id = municipalities.org_id
      AND other.id <> municipalities.id AND lower(other.name) = lower(municipalities.name)
  ) THEN ' (' || municipalities.county || ')' ELSE '' END`;

/** The `QUALIFIED_NAME` of `idExpression`. A statement computes each name once, not for each row. */
export function selectQualifiedName(organizationParameter: string, idExpression: string): string {
  return `(SELECT jsonb_object_agg(id, ${QUALIFIED_NAME}) FROM municipalities
    WHERE org_id = ${organizationParameter}) ->> ${idExpression}::text`;
}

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

/** Throws `not_found` when an id belongs to another organization. */
export async function upsertMunicipalities(
  transaction: Queryable,
  municipalities: Municipality[],
  changeSequence: number,
): Promise<void> {
  const rows = municipalities.map(row => ({ ...row, searchText: buildNameSearchText(row.name) }));
  const { rowCount } = await transaction.query(
    `INSERT INTO municipalities (id, org_id, name, county, external_place_id, lat, lng, active,
       search_text, change_sequence)
     SELECT *, $2::bigint FROM json_to_recordset($1) AS municipality (
       id uuid, "orgId" uuid, name text, county text, "externalPlaceId" text, lat float8, lng float8,
       active boolean, "searchText" text
     )
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, county = excluded.county, lat = excluded.lat,
       lng = excluded.lng, active = excluded.active, search_text = excluded.search_text,
       change_sequence = excluded.change_sequence
     WHERE municipalities.org_id = excluded.org_id`,
    [JSON.stringify(rows), changeSequence],
  );
  if (rowCount !== rows.length) throw new HttpError('not_found');
}
