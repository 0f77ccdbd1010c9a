import {
  checkedAssessmentSchema,
  DESIGNATIONS,
  timestampSchema,
  type Actor,
  type AssessmentSortKey,
  type ListQuery,
} from '@aftermark/domain';
import { z } from 'zod';
import type { Queryable } from '../database/pool';
import { decodeCursor, splitPage } from '../http/pageCursor';
import { SerializedJson } from '../http/sendJson';
import { requireIncident } from '../incidents/incidentQueries';
import { PROPERTY_SCOPE } from '../photos/photoSql';
import {
  addParameter,
  buildFilterCondition,
  RELATIONS,
  type RelationName,
} from './assessmentFilterSql';
import { selectRecordJson, toRecordJson, type RecordJsonRow } from './recordJson';

const LIST_COLUMNS = selectRecordJson(checkedAssessmentSchema, PROPERTY_SCOPE);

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

/** One page of a list, with its records under `listName`, and the cursor of the next. */
export async function listAssessments(
  database: Queryable,
  relationName: RelationName,
  reader: Actor,
  { sort, order, limit, cursor, ...filters }: ListQuery,
  listName: 'assessments' | 'properties',
): Promise<SerializedJson> {
  const { expression, valueSchema } = SORTS[sort];
  const values: unknown[] = [limit + 1];
  const conditions = [await buildFilterCondition(database, relationName, reader, filters, values)];
  if (cursor) {
    const positionSchema = z.tuple([z.literal(sort), z.literal(order), valueSchema, z.int()]);
    const [, , ...lastRow] = decodeCursor(positionSchema, cursor);
    const placeholders = lastRow.map(value => addParameter(values, value));
    conditions.push(
      `(${expression}, arrival_order) ${order === 'asc' ? '>' : '<'} (${placeholders.join()})`,
    );
  }

  const ordering = `ORDER BY sort_value ${order}, arrival_order ${order} LIMIT $1`;
  const selectPage = (condition = 'true'): string =>
    `(SELECT *, ${expression} AS sort_value FROM ${RELATIONS[relationName]}
      WHERE ${[...conditions, condition].join(' AND ')} ${ordering}) AS assessments`;
  // The list index starts with the incident, so a list across incidents merges one page of each.
  const source = filters.incidentId
    ? selectPage()
    : `incidents, LATERAL ${selectPage('incident_id = incidents.id')}
       WHERE incidents.org_id = ${addParameter(values, reader.orgId)}`;
  const { rows } = await database.query<
    RecordJsonRow & { sortValue: unknown; arrivalOrder: number }
  >(
    `SELECT ${LIST_COLUMNS}, sort_value AS "sortValue", arrival_order AS "arrivalOrder"
     FROM ${source} ${ordering}`,
    values,
  );
  const page = splitPage(rows, limit, row => [sort, order, row.sortValue, row.arrivalOrder]);
  if (rows.length === 0 && filters.incidentId)
    await requireIncident(database, reader.orgId, filters.incidentId);
  return new SerializedJson(
    { [listName]: page.pageRows.map(toRecordJson) },
    { cursor: page.cursor },
  );
}
