// COPY costs PostgreSQL a third less than an INSERT from JSON, and it stores the first rows while
// Node still computes the later ones.
import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import type { Queryable } from './pool';

const CHUNK_LENGTH = 16_000;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

/** Formats a text, number, boolean or null, or an array of texts or numbers, for COPY. */
function formatValue(value: unknown): string {
  if (value === null || value === undefined) return '\\N';
  if (Array.isArray(value)) return formatValue(`{${value.map(formatArrayElement).join()}}`);
  if (typeof value !== 'string' || !/[\\\t\n\r]/.test(value)) return `${value}`;
  return value.replace(/[\\\t\n\r]/g, character => ESCAPES[character]!);
}

function formatArrayElement(element: string | number): string | number {
  return typeof element === 'string' ? `"${element.replace(/["\\]/g, '\\$&')}"` : element;
}

function* formatChunks<Item>(
  items: readonly Item[],
  listValues: (item: Item) => unknown[],
): Generator<string> {
  let chunk = '';
  for (const item of items) {
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
    chunk += `${listValues(item).map(formatValue).join('\t')}\n`;
  }
  yield chunk;
}

/** Inserts one row for each of `items`. `listValues` returns its values in the order of `columnNames`. */
export async function copyRows<Item>(
  transaction: Queryable,
  { tableName, columnNames }: { tableName: string; columnNames: readonly string[] },
  items: readonly Item[],
  listValues: (item: Item) => unknown[],
): Promise<void> {
  if (items.length === 0) return;
  await pipeline(
    formatChunks(items, listValues),
    transaction.query(copyFrom(`COPY ${tableName} (${columnNames.join()}) FROM STDIN`)),
  );
}
