import type { Place } from '@aftermark/domain';
import { saveReferenceChanges } from '../repositories/referenceRepository';
import type { UserContext } from './UserContext';

/** Returns the number of `places` that were not listed before. */
export async function importPlaces(
  { api, database }: UserContext,
  places: Place[],
): Promise<number> {
  const { municipalities } = await api.importMunicipalities({ body: { places } });
  await database.runTransaction(transaction =>
    saveReferenceChanges(transaction, { municipalities }),
  );
  return municipalities.length;
}
