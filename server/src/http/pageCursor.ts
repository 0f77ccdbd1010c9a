import type { z } from 'zod';
import { createFieldError } from './httpError';

export function encodeCursor(position: unknown[]): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns the position in `cursor`, or throws `validation_failed` for `parameterName`. */
export function decodeCursor<Position>(
  positionSchema: z.ZodType<Position>,
  cursor: string,
  parameterName = 'cursor',
): Position {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError(
      parameterName,
      `${parameterName} is not a cursor that this query returned.`,
    );
  }
}

/** Splits the result of a query for `pageSize + 1` rows into a page and the cursor of the next. */
export function splitPage<Row>(
  rows: Row[],
  pageSize: number,
  getPosition: (row: Row) => unknown[],
): { pageRows: Row[]; cursor: string | null } {
  const cursor = rows.length > pageSize ? encodeCursor(getPosition(rows[pageSize - 1]!)) : null;
  return { pageRows: rows.slice(0, pageSize), cursor };
}
