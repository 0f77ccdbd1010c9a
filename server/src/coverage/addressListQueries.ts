import {
  getViewportCellSize,
  type AddressFilters,
  type Bounds,
  type CoverageCell,
  type ExportedAddress,
  type Incident,
  type ListedAddress,
} from '@aftermark/domain';
import { z } from 'zod';
import { addParameter } from '../assessments/assessmentFilterSql';
import { formatTimestamp } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { decodeCursor, encodeCursor } from '../http/pageCursor';
import { selectQualifiedName } from '../municipalities/municipalityQueries';
import {
  buildAddressSource,
  loadStateParameters,
  selectAddressStates,
  STREET_NAME_KEY,
  UNANSWERED_REQUESTS,
} from './addressStateSql';
import { VISIT_REQUEST_COLUMNS } from './visitRequestQueries';

export const ADDRESSES_PER_PAGE = 100;
/** Bounds a map's response at about this number squared. */
const CELLS_PER_SIDE = 200;
/** With more points in a viewport, reading the whole incident costs less than a lookup for each. */
export const MAX_LOOKUP_POINT_COUNT = 5_000;

const cursorSchema = z.tuple([z.int32().min(0)]);

/** The SQL expression of each property, on the relation `addresses`. */
export const ADDRESS_EXPRESSIONS: Record<keyof ExportedAddress, string> = {
  addressPointId: 'address_point_id::text',
  street: 'street',
  unit: 'unit',
  postalCode: 'postal_code',
  municipalityName: selectQualifiedName('$2', 'municipality_id'),
  lat: 'lat',
  lng: 'lng',
  areaId: 'area_id',
  areaName: '(SELECT name FROM survey_areas WHERE id = area_id)',
  status: 'status',
  propertyId: 'property_id',
  designation: 'designation',
  lastVisitedAt: 'last_visited_at',
  outcomeId: 'outcome_id',
  outcome: 'outcome',
  outcomeNote: 'note',
  recordedAt: formatTimestamp('recorded_at'),
  recordedById: 'user_id',
  recordedByName: '(SELECT display_name FROM users WHERE id = user_id)',
  hasDisagreement: 'has_disagreement',
  hasOpenRequest: 'has_open_request',
};

export const ADDRESS_ORDER = `
  array_position(ARRAY(SELECT id::text FROM municipalities WHERE org_id = $2 ORDER BY name, county), municipality_id),
  ${STREET_NAME_KEY}, substring(street_key FROM '\\d+')::numeric, street_key,
  length(unit_key), unit_key, address_point_id, property_id`;

const OPEN_REQUESTS = `to_json(ARRAY(SELECT request FROM (
  SELECT ${VISIT_REQUEST_COLUMNS} FROM ${UNANSWERED_REQUESTS}
    AND has_open_request AND address_point_id = addresses.address_point_id
    AND requested_at >= coalesce(last_visited_at, '-infinity')
  ORDER BY requested_at) AS request))`;

export async function listAddresses(
  database: Queryable,
  incident: Incident,
  { cursor, ...filters }: AddressFilters & { cursor?: string },
): Promise<{ addresses: ListedAddress[]; totalCount: number; cursor: string | null }> {
  const [offset] = cursor ? decodeCursor(cursorSchema, cursor) : [0];
  const values = await loadStateParameters(database, incident);
  const columns = Object.entries(ADDRESS_EXPRESSIONS).map(([name, sql]) => `${sql} AS "${name}"`);
  const { rows } = await database.query<ListedAddress & { totalCount: number }>(
    `SELECT ${columns.join()}, ${OPEN_REQUESTS} AS "openRequests", "totalCount"
     FROM (
       SELECT *, count(*) OVER () AS "totalCount" FROM ${buildAddressSource(filters, values)}
       ORDER BY ${ADDRESS_ORDER} LIMIT ${ADDRESSES_PER_PAGE} OFFSET ${addParameter(values, offset)}
     ) AS addresses ORDER BY ${ADDRESS_ORDER}`,
    values,
  );
  const totalCount = rows[0]?.totalCount ?? 0;
  const nextOffset = offset + ADDRESSES_PER_PAGE;
  return {
    addresses: rows.map(({ totalCount, ...address }) => address),
    totalCount,
    cursor: nextOffset < totalCount ? encodeCursor([nextOffset]) : null,
  };
}

function buildViewportCondition({ south, west, north, east }: Bounds, values: unknown[]): string {
  return `lat BETWEEN ${addParameter(values, south)} AND ${addParameter(values, north)}
    AND lng BETWEEN ${addParameter(values, west)} AND ${addParameter(values, east)}`;
}

/** `selectAddressStates` for the points in `viewport`. Its parameters are appended to `values`. */
async function selectViewportStates(
  database: Queryable,
  { orgId }: Incident,
  viewport: Bounds,
  values: unknown[],
): Promise<string> {
  const pointValues = [orgId];
  const { rows } = await database.query<{ id: number }>(
    `SELECT id FROM address_points WHERE org_id = $1 AND ${buildViewportCondition(viewport, pointValues)}
     LIMIT ${MAX_LOOKUP_POINT_COUNT + 1}`,
    pointValues,
  );
  const ids = rows.map(({ id }) => id);
  return ids.length > MAX_LOOKUP_POINT_COUNT
    ? selectAddressStates({ pointCondition: buildViewportCondition(viewport, values) })
    : selectAddressStates({ idCondition: `id = ANY (${addParameter(values, ids)})` });
}

/** A cell shows a requested visit if it has one, else an address that is part of the survey. */
export async function listCoverageCells(
  database: Queryable,
  incident: Incident,
  viewport: Bounds,
): Promise<CoverageCell[]> {
  const { latDegrees, lngDegrees } = getViewportCellSize(viewport, CELLS_PER_SIDE);
  const values = await loadStateParameters(database, incident);
  const { rows } = await database.query<CoverageCell>(
    `SELECT street, round(lat::numeric, 6) AS lat, round(lng::numeric, 6) AS lng, status, designation,
       has_open_request AS "hasOpenRequest", area_id AS "areaId", "addressCount"
     FROM (
       SELECT *, row_number() OVER cell AS cell_rank, count(*) OVER cell AS "addressCount"
       FROM ${await selectViewportStates(database, incident, viewport, values)}
       WINDOW cell AS (
         PARTITION BY floor(lat / ${addParameter(values, latDegrees)}), floor(lng / ${addParameter(values, lngDegrees)})
         ORDER BY NOT has_open_request, area_id IS NULL AND status = 'unvisited', address_point_id
         ROWS BETWEEN CURRENT ROW AND UNBOUNDED FOLLOWING)
     ) AS ranked WHERE cell_rank = 1`,
    values,
  );
  return rows;
}
