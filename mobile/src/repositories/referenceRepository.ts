import {
  REFERENCE_ENTITIES,
  REFERENCE_NAMES,
  type Incident,
  type Municipality,
  type ReferenceChanges,
} from '@aftermark/domain';
import { getReferenceTag } from '../database/changeTags';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES, queryRecords } from '../database/queryRecords';

/** An SQL expression for the name that `qualifyMunicipalityNames` gives the id `idExpression`. */
export function selectMunicipalityName(idExpression: string): string {
  return `(SELECT name || iif(
      EXISTS (SELECT 1 FROM municipalities other
        WHERE other.name = municipality.name COLLATE NOCASE AND other.id <> municipality.id),
      ' (' || (municipality.record ->> 'county') || ')', '')
    FROM municipalities municipality WHERE municipality.id = ${idExpression})`;
}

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

export async function saveReferenceChanges(
  transaction: Transaction,
  changes: Partial<ReferenceChanges>,
): Promise<void> {
  for (const name of REFERENCE_NAMES) {
    if (!changes[name]?.length) continue;
    await transaction.execute(
      `INSERT INTO ${REFERENCE_ENTITIES[name].tableName} (id, record)
      SELECT value ->> 'id', value FROM json_each(?) WHERE true
      ON CONFLICT DO UPDATE SET record = excluded.record`,
      [JSON.stringify(changes[name])],
    );
    transaction.markChanged(getReferenceTag(name));
  }
  await deleteReferenceRows(transaction, changes.deletedReferenceIds ?? []);
}

export async function deleteReferenceRows(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  for (const name of REFERENCE_NAMES) {
    const sql = `DELETE FROM ${REFERENCE_ENTITIES[name].tableName} WHERE id IN ${JSON_VALUES}`;
    await transaction.execute(sql, [JSON.stringify(ids)]);
    transaction.markChanged(getReferenceTag(name));
  }
}
