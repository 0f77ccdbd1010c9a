import {
  DESIGNATIONS,
  timestampSchema,
  type Actor,
  type AssessmentSortKey,
  type ListQuery,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { Queryable } from '../database/pool';
import { runWithCurrentPlans } from '../database/preparedPlans';
import { readInSnapshot } from '../database/transaction';
import { decodeCursor, splitPage } from '../http/pageCursor';
import { SerializedJson } from '../http/sendJson';
import { requireIncident } from '../incidents/incidentQueries';
import {
  addParameter,
  buildFilterCondition,
  RELATIONS,
  type RelationName,
} from './assessmentFilterSql';
import { serializeRecords } from './serializeRecords';

/** Keeps the cursor of the longest address within `LIMITS.cursorLength`. */
const ADDRESS_PREFIX_LENGTH = 150;

/** No expression is null, so that a row comparison can continue after the last row of a page. */
const SORTS: Record<AssessmentSortKey, { expression: string; valueSchema: z.ZodType }> = {
  receivedAt: { expression: 'received_at', valueSchema: timestampSchema.endsWith('Z') },
  address: {
    expression: `left(address_sort_key, ${ADDRESS_PREFIX_LENGTH})`,
    valueSchema: z.string().refine(text => !text.includes('\0')),
  },
  designation: {
    expression: `coalesce(array_position('{${DESIGNATIONS.join()}}', designation), 0)`,
    valueSchema: z.int32(),
  },
  estimatedLoss: { expression: 'coalesce(estimated_loss, -1)', valueSchema: z.int() },
};

interface PageRow {
  id: string;
  sequence: number;
  sortValue: unknown;
  arrivalOrder: number;
}

interface Page {
  /** The JSON of each record. */
  items: string[];
  cursor: string | null;
}

/** Returns `null` when a record has changed after its selection, and so may no longer be readable. */
async function readPage(
  connection: Queryable,
  relationName: RelationName,
  reader: Actor,
  { sort, order, limit, cursor, ...filters }: ListQuery,
): Promise<Page | null> {
  const { expression, valueSchema } = SORTS[sort];
  const values: unknown[] = [limit + 1];
  const conditions = [
    await buildFilterCondition(connection, relationName, reader, filters, values),
  ];
  if (cursor) {
    const positionSchema = z.tuple([z.literal(sort), z.literal(order), valueSchema, z.int()]);
    const [, , ...lastRow] = decodeCursor(positionSchema, cursor);
    const placeholders = lastRow.map(value => addParameter(values, value));
    conditions.push(
      `(${expression}, arrival_order) ${order === 'asc' ? '>' : '<'} (${placeholders.join()})`,
    );
  }

  const ordering = `ORDER BY "sortValue" ${order}, "arrivalOrder" ${order} LIMIT $1`;
  const selection = `SELECT id, change_sequence AS sequence, ${expression} AS "sortValue",
      arrival_order AS "arrivalOrder"
    FROM ${RELATIONS[relationName]} WHERE ${conditions.join(' AND ')}`;
  // The list index starts with the incident, so a list across incidents merges one page of each.
  const text = filters.incidentId
    ? `${selection} ${ordering}`
    : `SELECT page.* FROM incidents, LATERAL (${selection} AND incident_id = incidents.id ${ordering}) AS page
       WHERE incidents.org_id = ${addParameter(values, reader.orgId)} ${ordering}`;

  const { rows } = await connection.query<PageRow>(text, values);
  const page = splitPage(rows, limit, row => [sort, order, row.sortValue, row.arrivalOrder]);
  if (rows.length === 0 && filters.incidentId)
    await requireIncident(connection, reader.orgId, filters.incidentId);
  const ids = page.pageRows.map(({ id }) => id);
  const lastSequence = Math.max(0, ...rows.map(({ sequence }) => sequence));
  const format = { name: relationName, isChecked: true };
  const jsonById = await serializeRecords(connection, format, ids, lastSequence);
  if (jsonById.size < ids.length) return null;
  return { items: ids.map(id => jsonById.get(id)!), cursor: page.cursor };
}

/** One page of a list, with its records under `listName`, and the cursor of the next. */
export async function listAssessments(
  pool: Pool,
  relationName: RelationName,
  reader: Actor,
  query: ListQuery,
  listName: 'assessments' | 'properties',
): Promise<SerializedJson> {
  const readListPage = (connection: Queryable): Promise<Page | null> =>
    readPage(connection, relationName, reader, query);
  // A snapshot takes three more round trips, so only a read that overlapped a write repeats in one.
  const { items, cursor } =
    (await runWithCurrentPlans(pool, readListPage)) ?? (await readInSnapshot(pool, readListPage))!;
  return new SerializedJson({ [listName]: items }, { cursor });
}
