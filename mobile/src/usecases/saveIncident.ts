import type { RequestInput } from '@aftermark/api-client';
import type { Incident } from '@aftermark/domain';
import { saveReferenceChanges } from '../repositories/referenceRepository';
import type { UserContext } from './UserContext';

/** Also stores the response, so that the phone's lists change without waiting for a pull. */
export async function saveIncident(
  { api, database }: UserContext,
  input: RequestInput<'createIncident'> | RequestInput<'updateIncident'>,
): Promise<Incident> {
  const incident = await ('params' in input
    ? api.updateIncident(input)
    : api.createIncident(input));
  await database.runTransaction(transaction =>
    saveReferenceChanges(transaction, { incidents: [incident] }),
  );
  return incident;
}
