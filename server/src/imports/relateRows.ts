// The admin's answer on rows at one address is stored as an assessor's would be, in
// `confirmedSeparateIds` or `confirmedSameId`. It covers only the rows of the file, so each row
// still matches a field visit to its address.
import {
  formatAddress,
  formatCount,
  getLocationFields,
  groupItems,
  LIMITS,
  type ImportAnswers,
  type ImportQuestion,
  type MatchProfile,
  type MatchRecord,
} from '@aftermark/domain';
import { createLikelyMatchFinder } from './createLikelyMatchFinder';
import type { IdentifiedRow } from './identifyRows';
import { markImported, markUnreadable, type SkippedRow } from './skippedRows';

interface RelatedRows {
  newRows: IdentifiedRow[];
  skippedRows: SkippedRow[];
  /** `null` when no new row shares its address with another. */
  question: ImportQuestion | null;
}

type RowProfile = MatchProfile<MatchRecord & { entry: IdentifiedRow }>;

const CROWDED_MESSAGE = `Over ${LIMITS.likelyMatchesPerAssessment} rows have this address. Add a unit to tell them apart.`;

function createRowProfile(entry: IdentifiedRow): RowProfile {
  const { structureType, dwellingType } = entry.fields;
  const record = { id: entry.id, entry, structureType, dwellingType };
  return { ...entry.site, record: Object.assign(record, getLocationFields(entry.fields)) };
}

function getSiteKey({ record, houseNumber, streetKey, unitKey, position }: RowProfile): string {
  const site = houseNumber === null ? position : null;
  return [record.municipalityId, streetKey, unitKey, site?.lat, site?.lng].join('|');
}

function createQuestion([firstRow, secondRow]: IdentifiedRow[], rowCount: number): ImportQuestion {
  const example = `rows ${firstRow!.row.rowNumber} and ${secondRow!.row.rowNumber} at ${formatAddress(secondRow!.fields)}`;
  return {
    name: 'sameAddress',
    message: `${formatCount(rowCount, 'row has', 'rows have')} the address of another row, such as ${example}. Are they separate structures or repeats?`,
  };
}

export async function relateRows(
  entries: IdentifiedRow[],
  sameAddress: ImportAnswers['sameAddress'],
  yieldToRequests: () => Promise<void>,
): Promise<RelatedRows> {
  const skippedRows: SkippedRow[] = [];
  const profiles: RowProfile[] = [];
  // Matching is quadratic in the rows of one site, so the limit applies before it too.
  const countsBySite = new Map<string, number>();
  for (const entry of entries) {
    await yieldToRequests();
    const profile = createRowProfile(entry);
    const siteKey = getSiteKey(profile);
    const count = (countsBySite.get(siteKey) ?? 0) + 1;
    countsBySite.set(siteKey, count);
    if (entry.isStored) skippedRows.push(markImported(entry.row));
    if (entry.isStored || count <= LIMITS.likelyMatchesPerAssessment) profiles.push(profile);
    else skippedRows.push(markUnreadable(entry.row, CROWDED_MESSAGE));
  }

  const findMatches = createLikelyMatchFinder(profiles);
  const entriesByHash = groupItems(entries, entry => entry.valueHash);
  const newRows: IdentifiedRow[] = [];
  const pairs: IdentifiedRow[][] = [];
  for (const profile of profiles) {
    const { entry } = profile.record;
    const { row, fields, valueHash } = entry;
    if (entry.isStored) continue;
    await yieldToRequests();
    const matches = findMatches(profile).filter(
      ({ record }) => record.entry.isStored || record.entry.row.rowNumber < row.rowNumber,
    );
    const original = entriesByHash.get(valueHash)![0]!;
    const partner = original === entry ? matches[0]?.record.entry : original;
    if (partner) pairs.push([partner, entry]);

    if (sameAddress === 'repeats' && original !== entry) {
      skippedRows.push({ row, reason: 'repeated', message: 'Repeats an earlier row exactly' });
    } else if (matches.length >= LIMITS.likelyMatchesPerAssessment) {
      skippedRows.push(markUnreadable(row, CROWDED_MESSAGE));
    } else {
      if (sameAddress === 'separate')
        fields.confirmedSeparateIds = matches.map(({ record }) => record.id);
      if (sameAddress === 'repeats')
        fields.confirmedSameId =
          matches.find(({ reason }) => reason === 'same_address')?.record.id ?? null;
      newRows.push(entry);
    }
  }
  return {
    newRows,
    skippedRows,
    question: pairs[0] ? createQuestion(pairs[0], pairs.length) : null,
  };
}
