import {
  LARGE_AREA_MESSAGE,
  LIMITS,
  splitStreetLine,
  type AddressSelector,
  type CountyStreet,
  type Incident,
  type SelectedPoint,
} from '@aftermark/domain';
import { addParameter } from '../assessments/assessmentFilterSql';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/httpError';
import { buildStreetCondition, STREET_NAME_KEY } from './addressStateSql';

const STREETS_PER_SEARCH = 50;

export async function searchCountyStreets(
  database: Queryable,
  organizationId: string,
  search: string | undefined,
): Promise<CountyStreet[]> {
  const values = [organizationId];
  const { rows } = await database.query<CountyStreet>(
    `SELECT ${STREET_NAME_KEY} AS "nameKey", municipality_name AS "municipalityName",
       count(*) AS "addressCount", min(street COLLATE "C") AS name
     FROM address_points
     WHERE org_id = $1 AND has_house_number AND ${buildStreetCondition(search, values)}
     GROUP BY 1, 2 ORDER BY 1, 2 LIMIT ${STREETS_PER_SEARCH}`,
    values,
  );
  return rows.map(row => ({ ...row, name: splitStreetLine(row.name).name }));
}

function buildSelectorCondition(selector: AddressSelector, values: unknown[]): string {
  switch (selector.kind) {
    case 'polygon': {
      const corners = selector.corners.map(({ lat, lng }) => `(${lng},${lat})`);
      const polygon = `${addParameter(values, `(${corners.join()})`)}::polygon`;
      return `box(${polygon}) @> point(lng, lat) AND ${polygon} @> point(lng, lat)`;
    }
    case 'street':
      return `${STREET_NAME_KEY} = ${addParameter(values, selector.nameKey)}
        AND municipality_name IS NOT DISTINCT FROM ${addParameter(values, selector.municipalityName)}`;
    case 'area':
      return `id IN (SELECT address_point_id FROM area_points
        WHERE incident_id = $1 AND area_id = ${addParameter(values, selector.areaId)})`;
  }
}

export async function selectAddressPoints(
  database: Queryable,
  incident: Incident,
  selector: AddressSelector,
): Promise<SelectedPoint[]> {
  const values = [incident.id, incident.orgId];
  const { rows } = await database.query<SelectedPoint>(
    `SELECT id::text AS "addressPointId", lat, lng, street AS "streetName",
       (SELECT area_id FROM area_points WHERE incident_id = $1 AND address_point_id = id) AS "areaId"
     FROM address_points
     WHERE org_id = $2 AND has_house_number AND ${buildSelectorCondition(selector, values)}
     LIMIT ${LIMITS.pointsPerArea + 1}`,
    values,
  );
  if (rows.length > LIMITS.pointsPerArea) {
    throw new HttpError('validation_failed', LARGE_AREA_MESSAGE);
  }
  return rows.map(row => ({ ...row, streetName: splitStreetLine(row.streetName).name }));
}
