import { createMatchProfile, getSearchKeys, hasConflict, isSameSite } from '@aftermark/domain';
import { findStructureValue } from '../repositories/addressRepository';
import { listCandidates } from '../repositories/duplicateRepository';
import type { DuplicateCheckInput } from '../types/addresses';
import type { UserContext } from './UserContext';

/**
 * The county's structure value for the record's address point, in cents. It covers the whole parcel,
 * so it is `null` for a unit, an outbuilding, or a second structure at the address.
 */
export async function findCountyValue(
  { database }: UserContext,
  input: DuplicateCheckInput,
): Promise<number | null> {
  const profile = createMatchProfile(input);
  const isOutbuilding =
    input.structureType === 'residential' && input.dwellingType === 'outbuilding';
  if (input.addressPointId === null || profile.unitKey !== '' || isOutbuilding) return null;

  const candidates = await listCandidates(database, input.incidentId, getSearchKeys([profile]));
  const hasOtherStructure = candidates
    .filter(record => record.id !== input.id)
    .map(createMatchProfile)
    .some(other => isSameSite(profile, other) && hasConflict(profile, other));
  return hasOtherStructure ? null : findStructureValue(database, input.addressPointId);
}
