import { createMatchProfile, findMatches, getSearchKeys } from '@aftermark/domain';
import {
  describeCandidates,
  findSharedPhotoHashes,
  listCandidates,
} from '../repositories/duplicateRepository';
import type { DuplicateCheckInput, DuplicateMatch } from '../types/addresses';
import type { UserContext } from './UserContext';

/** A unit of an apartment tower matches every other unit. */
const MATCH_LIMIT = 20;

/** The best matches among the user's own records and the team's summaries. Needs no network. */
export async function checkDuplicates(
  { database }: UserContext,
  input: DuplicateCheckInput,
): Promise<DuplicateMatch[]> {
  const hashById = await findSharedPhotoHashes(database, input.id);
  const keys = getSearchKeys([createMatchProfile(input)]);
  const candidates = await listCandidates(database, input.incidentId, keys, [...hashById.keys()]);

  const matches = findMatches(
    { ...input, photoHashes: [...hashById.values()] },
    candidates.map(record =>
      hashById.has(record.id) ? { ...record, photoHashes: [hashById.get(record.id)!] } : record,
    ),
  ).slice(0, MATCH_LIMIT);
  const recordsById = await describeCandidates(
    database,
    matches.map(match => match.record),
  );
  return matches.flatMap(match => {
    const record = recordsById.get(match.record.id);
    return record ? [{ ...match, record }] : [];
  });
}
