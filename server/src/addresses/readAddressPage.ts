import type { AddressPage } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { createFieldError } from '../http/httpError';
import { listMappings } from './municipalityNameQueries';

/** About 35 KB compressed, which a weak connection transfers within the request timeout. */
export const ADDRESS_PAGE_SIZE = 2_000;

type PointEntry = AddressPage['points'][number];
type DetailsEntry = AddressPage['details'][number];
const DETAIL_COLUMNS = ['site_type', 'unit_count', 'parcel_id'];

interface Cursor {
  epoch: string;
  sequence: number;
  /** The last sequence when the download began. Earlier deletions concern points it never got. */
  startSequence: number;
}

function parseCursor(text: string): Cursor {
  const match = /^([\da-f]+)\.(\d{1,15})\.(\d{1,15})$/.exec(text);
  if (!match) throw createFieldError('since', 'Expected the cursor of an earlier page.');
  return { epoch: match[1]!, sequence: Number(match[2]), startSequence: Number(match[3]) };
}

/**
 * Needs no snapshot: an import that commits between two of these queries moves the rows that it
 * changes past `lastSequence`, where a later page finds them.
 */
export async function readAddressPage(
  database: Queryable,
  organizationId: string,
  since: string | undefined,
): Promise<AddressPage> {
  const cursor = since === undefined ? null : parseCursor(since);
  const { rows: sets } = await database.query<{
    epoch: string;
    lastSequence: number;
    totalCount: number;
  }>(
    `SELECT get_database_epoch() AS epoch, coalesce(max(last_sequence), 0) AS "lastSequence",
       coalesce(max(point_count), 0) AS "totalCount"
     FROM address_sets WHERE org_id = $1`,
    [organizationId],
  );
  const { epoch, lastSequence, totalCount } = sets[0]!;
  const isFirstPage = cursor?.epoch !== epoch || cursor.sequence > lastSequence;
  const { sequence, startSequence } = isFirstPage
    ? { sequence: 0, startSequence: lastSequence }
    : cursor;

  function buildPage(
    endSequence: number,
    changes: Pick<AddressPage, 'points' | 'details' | 'deletedIds' | 'mappings'>,
  ): AddressPage {
    const nextCursor = `${epoch}.${endSequence}.${startSequence}`;
    return {
      ...changes,
      isFirstPage,
      totalCount,
      cursor: nextCursor,
      hasMore: endSequence < lastSequence,
    };
  }
  if (sequence === lastSequence)
    return buildPage(sequence, { points: [], details: [], deletedIds: [], mappings: null });

  async function listChanges<Values extends unknown[]>(
    table: string,
    columns: string,
    afterSequence: number,
  ): Promise<[number, ...Values][]> {
    const { rows } = await database.query<[number, ...Values]>({
      text: `SELECT change_sequence, ${columns} FROM ${table}
             WHERE org_id = $1 AND change_sequence > $2 AND change_sequence <= $3
             ORDER BY change_sequence LIMIT $4`,
      values: [organizationId, afterSequence, lastSequence, ADDRESS_PAGE_SIZE],
      rowMode: 'array',
    });
    return rows;
  }
  const points = await listChanges<[...PointEntry, ...DetailsEntry]>(
    'address_points',
    `id, street, unit, postal_code, municipality_name, lat, lng, structure_value, ${DETAIL_COLUMNS.join()}`,
    sequence,
  );
  const deletions = await listChanges<[number]>(
    'deleted_address_points',
    'id',
    Math.max(sequence, startSequence),
  );

  const endSequence = Math.min(
    ...[points, deletions].map(rows => rows[ADDRESS_PAGE_SIZE - 1]?.[0] ?? lastSequence),
  );
  const pointRows = points.filter(row => row[0] <= endSequence);
  return buildPage(endSequence, {
    points: pointRows.map(row => row.slice(1, -DETAIL_COLUMNS.length) as PointEntry),
    details: pointRows.map(row => row.slice(-DETAIL_COLUMNS.length) as DetailsEntry),
    deletedIds: deletions.filter(row => row[0] <= endSequence).map(([, id]) => id),
    mappings: await listMappings(database, organizationId),
  });
}
