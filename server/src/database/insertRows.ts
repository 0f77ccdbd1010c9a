// PostgreSQL parses row literals in half the time of JSON objects. COPY is no option under the change
// counter's lock: no timeout of PostgreSQL 15 ends a COPY whose client hangs.
import { types } from 'pg';
import { toPropertyName } from './columnNames';
import type { Queryable } from './pool';

/** Node computes the rows of the next statement while PostgreSQL runs one. */
const CHARACTERS_PER_STATEMENT = 60_000;
/** No row contains it, because a backslash precedes each line feed. An array would be quoted again. */
const ROW_SEPARATOR = '\n\n';
const JSON_TYPE_IDS: number[] = [types.builtins.JSON, types.builtins.JSONB];

interface Column {
  propertyName: string;
  isJson: boolean;
}

export interface InsertStatement {
  /** The name under which it is prepared. */
  name: string;
  tableName: string;
  conflictClause?: string;
}

/** A row's values by the camelCase names of its columns. The second object overrides the first. */
type RowParts = [entity: object, overrides: object];

const tablesByConnection = new WeakMap<Queryable, Record<string, Column[]>>();

async function listColumns(connection: Queryable, tableName: string): Promise<Column[]> {
  const tables = tablesByConnection.get(connection) ?? {};
  tablesByConnection.set(connection, tables);
  tables[tableName] ??= (await connection.query(`TABLE ${tableName} LIMIT 0`)).fields.map(
    field => ({
      propertyName: toPropertyName(field.name),
      isJson: JSON_TYPE_IDS.includes(field.dataTypeID),
    }),
  );
  return tables[tableName];
}

/** Formats an element of a row literal or an array literal, which have the same quoting rules. */
function formatElement(value: unknown): string {
  if (Array.isArray(value)) return formatElement(`{${value.map(formatElement).join()}}`);
  if (typeof value !== 'string' || /^(?!null$)[\w:.-]+$/i.test(value)) return `${value}`;
  return `"${value.replace(/["\\\n]/g, '\\$&')}"`;
}

function formatRow(columns: Column[], [entity, overrides]: RowParts): string {
  const elements = columns.map(({ propertyName, isJson }) => {
    const value = ((propertyName in overrides ? overrides : entity) as Record<string, unknown>)[
      propertyName
    ];
    if (value === null || value === undefined) return '';
    return formatElement(isJson ? JSON.stringify(value) : value);
  });
  return `(${elements.join()})`;
}

function* formatChunks<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
): Generator<string> {
  let chunk = '';
  for (const item of items) {
    chunk += (chunk && ROW_SEPARATOR) + formatItem(item);
    if (chunk.length < CHARACTERS_PER_STATEMENT) continue;
    yield chunk;
    chunk = '';
  }
  if (chunk) yield chunk;
}

/** Inserts a row for each of `items`, in order. A column without a value is NULL, not its default. */
export async function insertRows<Item>(
  transaction: Queryable,
  { name, tableName, conflictClause = '' }: InsertStatement,
  items: readonly Item[],
  createRow: (item: Item) => RowParts,
): Promise<void> {
  if (items.length === 0) return;
  const columns = await listColumns(transaction, tableName);
  const text = `INSERT INTO ${tableName}
    SELECT * FROM unnest(string_to_array($1, $2)::${tableName}[]) ${conflictClause}`;
  let pendingInsert: Promise<unknown> | undefined;
  try {
    for (const rows of formatChunks(items, item => formatRow(columns, createRow(item)))) {
      await pendingInsert;
      pendingInsert = transaction.query({ name, text, values: [rows, ROW_SEPARATOR] });
    }
  } finally {
    await pendingInsert;
  }
}
