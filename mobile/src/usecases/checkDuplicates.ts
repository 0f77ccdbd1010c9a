import {
  createMatchProfile,
  findFormMatches,
  findMatches,
  FORM_MATCH_LIMIT,
  getSearchKeys,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import {
  assignCountyLinks,
  describeCandidates,
  findSharedPhotoHashes,
  listCandidates,
} from '../repositories/duplicateRepository';
import type { DuplicateCheckInput, DuplicateMatch } from '../types/addresses';

/** The best matches among the user's own records and the team's summaries. Needs no network. */
export async function checkDuplicates(
  { database }: { database: SqlReader },
  input: DuplicateCheckInput,
): Promise<DuplicateMatch[]> {
  const hashById = await findSharedPhotoHashes(database, input.id);
  const subject = createMatchProfile({ ...input, photoHashes: [...hashById.values()] });
  const keys = [getSearchKeys(subject)];
  const records = await listCandidates(database, input.incidentId, keys, [...hashById.keys()]);
  const candidates = records.map(record =>
    createMatchProfile(
      Object.assign(record, {
        photoHashes: hashById.has(record.id) ? [hashById.get(record.id)!] : [],
        // A candidate's answer may date from before `input` moved to its address.
        confirmedSeparateIds: [] as string[],
      }),
    ),
  );

  // A link only lowers a match, so the records beyond the limit need none.
  const bestIds = findMatches(subject, candidates)
    .slice(0, FORM_MATCH_LIMIT)
    .map(match => match.record.id);
  const bestCandidates = candidates.filter(({ record }) => bestIds.includes(record.id));
  await assignCountyLinks(database, [subject, ...bestCandidates]);
  const matches = findFormMatches(subject, bestCandidates);
  const recordsById = await describeCandidates(
    database,
    matches.map(match => match.record),
  );
  return matches.flatMap(match => {
    const record = recordsById.get(match.record.id);
    return record ? { ...match, record } : [];
  });
}
