// Compares a file with the current rows of earlier imports that it does not repeat. Each of those is
// replaced by a changed row, missing from a new version of its list, or unrelated. Where the data
// leaves that open, nothing is imported until the admin has answered.
import {
  createMatchProfile,
  formatAddress,
  formatCount,
  formatRowSource,
  isChangedRow,
  normalizeAddress,
  type ImportOptions,
  type ImportQuestion,
  type MatchProfile,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { createPacer } from '../dataFiles/createPacer';
import type { IdentifiedRow } from './identifyRows';
import { listFormerRows, type FormerRow, type ImportedRow } from './importedRowQueries';
import type { ImportHistory } from './importHistory';
import { pairRows, type ListEvidence, type RowPair } from './pairRows';

interface ComparedFile {
  importId: string;
  readableRows: IdentifiedRow[];
  /** Those of `readableRows` that will be stored. */
  newRows: IdentifiedRow[];
  /** The street addresses of the unreadable rows. */
  unreadableStreets: string[];
}

interface AnsweredPair extends RowPair {
  /** Whether the new row replaces `formerRow`. */
  isChange: boolean;
}

export interface VersionComparison {
  /** By the id of the new row. */
  pairsById: Map<string, AnsweredPair>;
  /** The rows that still count, although their list no longer has them. */
  missingRows: FormerRow[];
  /** The imports whose list the file continues. */
  earlierIds: string[];
  questions: ImportQuestion[];
}

/** A column of line numbers, or of parcels with several structures, identifies no row. */
function collectEvidence(rows: IdentifiedRow[], { lists }: ImportHistory): ListEvidence {
  const rowIds = rows.flatMap(row => row.rowId ?? []);
  const hasDistinctIds = new Set(rowIds).size === rowIds.length;
  const hasSameIdsByList = new Map<readonly string[], boolean | undefined>();
  for (const { importedRow, rowId } of rows) {
    if (!importedRow) continue;
    const list = lists.getMembers(importedRow.importId);
    const hasSameIds = hasSameIdsByList.get(list);
    const isComparable = rowId !== null && importedRow.rowId !== null && hasSameIds !== false;
    hasSameIdsByList.set(list, isComparable ? rowId === importedRow.rowId : hasSameIds);
  }
  const sharedLists = [...hasSameIdsByList.keys()];
  const keyedLists = sharedLists.filter(list => hasDistinctIds && hasSameIdsByList.get(list));
  return {
    sharedImportIds: new Set(sharedLists.flat()),
    keyedImportIds: new Set(keyedLists.flat()),
  };
}

function listQuestions(
  newRows: IdentifiedRow[],
  pairsById: Map<string, RowPair>,
  missingRows: FormerRow[],
): ImportQuestion[] {
  const questions: ImportQuestion[] = [];
  const similarRows = newRows.filter(({ id }) => pairsById.get(id)?.isUncertain);
  if (similarRows[0]) {
    const { id, row, fields } = similarRows[0];
    const example = `row ${row.rowNumber} at ${formatAddress(fields)} and ${formatRowSource(pairsById.get(id)!.formerRow)}`;
    questions.push({
      name: 'similarRows',
      message: `${formatCount(similarRows.length, 'row resembles', 'rows resemble')} a row imported earlier, such as ${example}. Is that a changed row or a new one?`,
    });
  }
  if (missingRows[0]) {
    const example = `${formatAddress(missingRows[0])} in ${formatRowSource(missingRows[0])}`;
    questions.push({
      name: 'missingRows',
      message: `This file drops or skips ${formatCount(missingRows.length, 'row')} of an earlier version, such as ${example}. Should a dropped row still count?`,
    });
  }
  return questions;
}

export async function compareVersions(
  pool: Pool,
  history: ImportHistory,
  importedRows: ImportedRow[],
  { importId, readableRows, newRows, unreadableStreets }: ComparedFile,
  options: ImportOptions,
): Promise<VersionComparison> {
  const yieldToRequests = createPacer(pool, 0);
  // A resumed import ignores its own rows, and so pairs the others as its first request did.
  const evidence = collectEvidence(
    readableRows.filter(row => row.importedRow?.importId !== importId),
    history,
  );
  const rowsById = new Map(readableRows.map(row => [row.id, row]));
  const unclaimedIds = importedRows.flatMap(({ id, isCurrent }) =>
    isCurrent && !rowsById.has(id) ? id : [],
  );
  const formerProfiles: MatchProfile<FormerRow>[] = [];
  for (const formerRow of await listFormerRows(pool, unclaimedIds, {
    importIds: [...evidence.sharedImportIds],
    municipalityIds: [...new Set(readableRows.map(({ fields }) => fields.municipalityId))],
  })) {
    formerProfiles.push(createMatchProfile(formerRow));
    await yieldToRequests();
  }

  const pairsById = new Map<string, AnsweredPair>();
  const versionIds = new Set([...history.lists.getMembers(importId), ...evidence.sharedImportIds]);
  const replacedIds = new Set<string>();
  for (const [id, pair] of await pairRows(newRows, formerProfiles, evidence, yieldToRequests)) {
    const { rowNumber } = rowsById.get(id)!.row;
    const isChange = isChangedRow({ rowNumber, ...pair }, options);
    pairsById.set(id, { ...pair, isChange });
    if (!isChange) continue;
    replacedIds.add(pair.formerRow.id);
    for (const memberId of history.lists.getMembers(pair.formerRow.importId))
      versionIds.add(memberId);
  }

  // A file's name proves nothing, but it is a reason to ask.
  const namesakeIds = history.imports.flatMap(entry =>
    entry.fileName === options.fileName ? history.lists.getMembers(entry.id) : [],
  );
  const comparedIds = new Set([...versionIds, ...namesakeIds]);
  const unreadableKeys = new Set(
    unreadableStreets.map(street => normalizeAddress(street).streetKey),
  );
  const missingRows = formerProfiles
    .filter(({ streetKey }) => !unreadableKeys.has(streetKey))
    .map(({ record }) => record)
    .filter(
      row => comparedIds.has(row.importId) && !replacedIds.has(row.id) && row.state !== 'excluded',
    );
  const questions = listQuestions(newRows, pairsById, missingRows);
  return {
    pairsById,
    missingRows,
    earlierIds: [...versionIds].filter(id => id !== importId),
    questions,
  };
}
