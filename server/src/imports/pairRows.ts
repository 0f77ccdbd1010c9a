// Pairs each new row of a file with the earlier row that it may be a changed version of. Unlike the
// matcher, it allows any field to differ, because a later version can correct any of them.
import {
  groupItems,
  isSameSite,
  matchProfiles,
  splitIntoChunks,
  type MatchProfile,
  type MatchRecord,
} from '@aftermark/domain';
import type { IdentifiedRow } from './identifyRows';
import { COMPARED_FIELD_NAMES, type FormerRow } from './importedRowQueries';

type ComparedRecord = MatchRecord &
  Pick<FormerRow, 'rowId' | (typeof COMPARED_FIELD_NAMES)[number]>;
type RowProfile = MatchProfile<ComparedRecord>;
type FormerProfile = MatchProfile<FormerRow>;

export interface RowPair {
  formerRow: FormerRow;
  /** The new row could as well be another structure, or another list's visit. */
  isUncertain: boolean;
}

/** What a file's unchanged rows prove, as sets of import ids. */
export interface ListEvidence {
  /** The file is a version of their list. */
  sharedImportIds: ReadonlySet<string>;
  /** Of those, the ones whose rows have the same `rowId` in the file. */
  keyedImportIds: ReadonlySet<string>;
}

interface PairingRule {
  /** A row that lacks one of these values is not paired by the rule. */
  listKeyValues(profile: RowProfile): unknown[];
  /** For a value that unrelated rows may share, such as a landlord's name. */
  requiresUniqueKey?: boolean;
  requiresKeyedList?: boolean;
  requiresSameSite?: boolean;
}

function listStreetValues({ record, streetKey }: RowProfile): unknown[] {
  return [record.municipalityId, streetKey];
}

/** The strongest first. */
const PAIRING_RULES: PairingRule[] = [
  { listKeyValues: row => [...listStreetValues(row), row.record.rowId], requiresKeyedList: true },
  { listKeyValues: row => [...listStreetValues(row), row.unitKey, row.record.structureType] },
  { listKeyValues: row => [...listStreetValues(row), row.unitKey] },
  { listKeyValues: listStreetValues },
  { listKeyValues: row => [row.record.municipalityId, row.houseNumber], requiresSameSite: true },
  { listKeyValues: row => [row.record.rowId], requiresKeyedList: true },
  { listKeyValues: ({ position }) => [position?.lat, position?.lng], requiresUniqueKey: true },
  {
    listKeyValues: ({ record }) => [record.municipalityId, record.contactName?.toLowerCase()],
    requiresUniqueKey: true,
  },
];

/** Ranking is quadratic, so more rows of one key are compared in chunks, in the files' order. */
const ROWS_PER_RANKING = 25;

function groupByKey<Profile extends RowProfile>(
  profiles: Iterable<Profile>,
  { listKeyValues }: PairingRule,
): Map<string | null, Profile[]> {
  const groups = groupItems(profiles, profile => {
    const values = listKeyValues(profile);
    return values.some(value => value == null) ? null : values.join('|');
  });
  groups.delete(null);
  return groups;
}

function countSharedValues({ record }: RowProfile, former: RowProfile): number {
  const names = [...COMPARED_FIELD_NAMES, 'rowId' as const];
  return names.filter(name => record[name] !== null && record[name] === former.record[name]).length;
}

/** Returns the pairs by the id of the new row. Each of `formerRows` is in at most one. */
export async function pairRows(
  newRows: IdentifiedRow[],
  formerRows: FormerProfile[],
  { sharedImportIds, keyedImportIds }: ListEvidence,
  yieldToRequests: () => Promise<void>,
): Promise<Map<string, RowPair>> {
  const pairsById = new Map<string, RowPair>();
  if (formerRows.length === 0) return pairsById;
  const [unpairedRows, unpairedFormerRows] = [new Set<RowProfile>(), new Set(formerRows)];
  for (const { id, rowId, fields, site } of newRows) {
    unpairedRows.add({ ...site, record: { id, rowId, ...fields } });
    await yieldToRequests();
  }

  /** Returns `null` when the two cannot be versions of one row. */
  function ratePair(
    row: RowProfile,
    former: FormerProfile,
    rule: PairingRule,
  ): { isLikely: boolean; isUncertain: boolean } | null {
    const { importId, rowId, hasConfirmedVisit } = former.record;
    const hasIds = keyedImportIds.has(importId) && rowId !== null && row.record.rowId !== null;
    const hasOtherId = hasIds && rowId !== row.record.rowId;
    const isLikely = matchProfiles(row, former)?.level === 'likely';
    const hasMoved = row.streetKey !== former.streetKey && !isSameSite(row, former);
    if ((rule.requiresKeyedList && !hasIds) || (hasOtherId && !isLikely)) return null;
    // A visit that is confirmed as the same property would move to the new address too.
    if (hasMoved && (rule.requiresSameSite || hasConfirmedVisit)) return null;
    const isCertain = hasIds ? !hasOtherId && !hasMoved : isLikely && sharedImportIds.has(importId);
    return { isLikely, isUncertain: !isCertain };
  }

  function pairBestFirst(rows: RowProfile[], formers: FormerProfile[], rule: PairingRule): void {
    const candidates = rows
      .flatMap(row =>
        formers.flatMap(former => {
          const rating = ratePair(row, former, rule);
          return rating
            ? { row, former, sharedCount: countSharedValues(row, former), ...rating }
            : [];
        }),
      )
      .sort(
        (left, right) =>
          Number(right.isLikely) - Number(left.isLikely) || right.sharedCount - left.sharedCount,
      );
    for (const { row, former, isUncertain } of candidates) {
      if (!unpairedRows.has(row) || !unpairedFormerRows.delete(former)) continue;
      unpairedRows.delete(row);
      pairsById.set(row.record.id, { formerRow: former.record, isUncertain });
    }
  }

  for (const rule of PAIRING_RULES) {
    if (unpairedRows.size === 0 || unpairedFormerRows.size === 0) break;
    const formerRowsByKey = groupByKey(unpairedFormerRows, rule);
    await yieldToRequests();
    for (const [key, rows] of groupByKey(unpairedRows, rule)) {
      const formers = formerRowsByKey.get(key);
      if (!formers || (rule.requiresUniqueKey && rows.length + formers.length > 2)) continue;
      const formerChunks = splitIntoChunks(formers, ROWS_PER_RANKING);
      for (const [index, chunk] of splitIntoChunks(rows, ROWS_PER_RANKING).entries()) {
        pairBestFirst(chunk, formerChunks[index] ?? [], rule);
        await yieldToRequests();
      }
    }
  }
  return pairsById;
}
