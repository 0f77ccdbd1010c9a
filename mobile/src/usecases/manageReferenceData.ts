import type { RequestInput } from '@aftermark/api-client';
import type { Incident, Municipality, Place } from '@aftermark/domain';
import { saveReferenceRows } from '../repositories/referenceRepository';
import type { UserContext } from './UserContext';

/** Stores the server's answer, so that this phone's lists change without waiting for a pull. */
async function storeRows(
  { database }: UserContext,
  rows: { incidents?: Incident[]; municipalities?: Municipality[] },
): Promise<void> {
  await database.runTransaction(transaction =>
    saveReferenceRows(transaction, { incidents: [], municipalities: [], ...rows }),
  );
}

export async function createIncident(
  context: UserContext,
  input: RequestInput<'createIncident'>,
): Promise<void> {
  await storeRows(context, { incidents: [await context.api.createIncident(input)] });
}

export async function updateIncident(
  context: UserContext,
  input: RequestInput<'updateIncident'>,
): Promise<void> {
  await storeRows(context, { incidents: [await context.api.updateIncident(input)] });
}

export async function createMunicipality(
  context: UserContext,
  input: RequestInput<'createMunicipality'>,
): Promise<void> {
  await storeRows(context, { municipalities: [await context.api.createMunicipality(input)] });
}

export async function updateMunicipality(
  context: UserContext,
  input: RequestInput<'updateMunicipality'>,
): Promise<void> {
  await storeRows(context, { municipalities: [await context.api.updateMunicipality(input)] });
}

/** Returns the number of `places` that were not listed before. */
export async function importPlaces(context: UserContext, places: Place[]): Promise<number> {
  const { municipalities } = await context.api.importMunicipalities({ body: { places } });
  await storeRows(context, { municipalities });
  return municipalities.length;
}
