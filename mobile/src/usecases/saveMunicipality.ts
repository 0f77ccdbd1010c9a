import type { RequestInput } from '@aftermark/api-client';
import type { Municipality } from '@aftermark/domain';
import { saveReferenceChanges } from '../repositories/referenceRepository';
import type { UserContext } from './UserContext';

/** Also stores the response, so that the phone's lists change without waiting for a pull. */
export async function saveMunicipality(
  { api, database }: UserContext,
  input: RequestInput<'createMunicipality'> | RequestInput<'updateMunicipality'>,
): Promise<Municipality> {
  const municipality = await ('params' in input
    ? api.updateMunicipality(input)
    : api.createMunicipality(input));
  await database.runTransaction(transaction =>
    saveReferenceChanges(transaction, { municipalities: [municipality] }),
  );
  return municipality;
}
