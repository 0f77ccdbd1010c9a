// The pull of own records reports the version of the addresses and the base map, so that a phone
// whose downloads are complete at that version makes no request for them.
import type { SqlReader, Transaction } from '../database/Database';
import type { GeodataName } from '../types/sync';
import { readState, writeState } from './stateRepository';

export async function saveGeodataVersion(transaction: Transaction, version: string): Promise<void> {
  if ((await readState(transaction, 'geodata'))?.version !== version)
    await writeState(transaction, 'geodata', { version, completeNames: [] });
}

export async function isGeodataComplete(reader: SqlReader, name: GeodataName): Promise<boolean> {
  return (await readState(reader, 'geodata'))?.completeNames.includes(name) ?? false;
}

export async function markGeodataComplete(
  transaction: Transaction,
  name: GeodataName,
): Promise<void> {
  const geodata = await readState(transaction, 'geodata');
  if (!geodata) return;
  const completeNames = [...geodata.completeNames, name];
  await writeState(transaction, 'geodata', { ...geodata, completeNames });
}
