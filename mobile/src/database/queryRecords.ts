import type { SqlValue } from '../services/SqlDriver';
import type { SqlReader } from './Database';

/** The values of a parameter that holds a JSON array, for `id IN ${JSON_VALUES}`. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** Runs `sql` and parses the JSON in the `record` column of each row. */
export async function queryRecords<Result>(
  reader: SqlReader,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Result[]> {
  const rows = await reader.queryRows<{ record: string }>(sql, parameters);
  return rows.map(row => JSON.parse(row.record) as Result);
}
