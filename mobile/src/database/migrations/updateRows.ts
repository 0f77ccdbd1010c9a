import type { Transaction } from '../Database';

const ROWS_PER_UPDATE = 2_000;

/** Sets `columns` to the result of `getValues` in each row that `selectSql` reads from `table`. */
export async function updateRows<Row>(
  transaction: Transaction,
  table: string,
  columns: string[],
  selectSql: string,
  getValues: (row: Row) => unknown[],
): Promise<void> {
  const assignments = columns.map((column, index) => `${column} = value ->> ${index + 1}`);
  for (let lastRowId: number | undefined = 0; lastRowId !== undefined;) {
    const rows: (Row & { rowId: number })[] = await transaction.queryRows(
      `${selectSql} AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_UPDATE}`,
      [lastRowId],
    );
    await transaction.execute(
      `UPDATE ${table} SET ${assignments.join()} FROM json_each(?) WHERE ${table}.rowid = value ->> 0`,
      [JSON.stringify(rows.map(row => [row.rowId, ...getValues(row)]))],
    );
    lastRowId = rows.at(-1)?.rowId;
  }
}
