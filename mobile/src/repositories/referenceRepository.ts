import type { Incident, Municipality, SyncPage } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES, queryRecords } from '../database/queryRecords';

const REFERENCE_TABLES = [
  { table: 'incidents', tag: 'Incidents' },
  { table: 'municipalities', tag: 'Municipalities' },
] as const;

export function listIncidents(reader: SqlReader): Promise<Incident[]> {
  return queryRecords(reader, 'SELECT record FROM incidents ORDER BY start_date DESC, name');
}

export function listMunicipalities(reader: SqlReader): Promise<Municipality[]> {
  return queryRecords(reader, 'SELECT record FROM municipalities ORDER BY name COLLATE NOCASE');
}

/** The active municipality with `preferredId`, else the first active one. */
export async function findDefaultMunicipality(
  reader: SqlReader,
  preferredId: string | null,
): Promise<Municipality | undefined> {
  const municipalities = (await listMunicipalities(reader)).filter(({ active }) => active);
  return municipalities.find(({ id }) => id === preferredId) ?? municipalities[0];
}

export async function saveReferenceRows(
  transaction: Transaction,
  rowsByTable: Pick<SyncPage, 'incidents' | 'municipalities'>,
): Promise<void> {
  for (const { table, tag } of REFERENCE_TABLES) {
    if (rowsByTable[table].length === 0) continue;
    await transaction.execute(
      `INSERT INTO ${table} (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
      ON CONFLICT DO UPDATE SET record = excluded.record`,
      [JSON.stringify(rowsByTable[table])],
    );
    transaction.markChanged(tag);
  }
}

export async function deleteReferenceRows(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  for (const { table, tag } of REFERENCE_TABLES) {
    await transaction.execute(`DELETE FROM ${table} WHERE id IN ${JSON_VALUES}`, [
      JSON.stringify(ids),
    ]);
    transaction.markChanged(tag);
  }
}
