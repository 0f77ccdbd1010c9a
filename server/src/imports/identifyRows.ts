// No row is imported twice. Each stored row stands for one row of the file, so identical rows stay
// as many as the file has. A new row's id follows from its values, so that two requests that run
// at once create the same records and need no lock.
import { groupItems } from '@aftermark/domain';
import { v5 as createNameBasedId } from 'uuid';
import type { ImportHistory } from './importQueries';
import type { PlacedRow } from './placeRows';

export interface IdentifiedRow extends PlacedRow {
  id: string;
  isStored: boolean;
}

/** `findExportedId` returns the id of the incident's record that a row was exported from. */
export function identifyRows(
  rows: PlacedRow[],
  { importedRows, undoneCount }: ImportHistory,
  findExportedId: (row: PlacedRow) => string | undefined,
): IdentifiedRow[] {
  const storedIds = rows.map(findExportedId);
  const claimedIds = new Set(storedIds);
  for (const hashName of ['cellHash', 'valueHash'] as const) {
    const unclaimedRows = importedRows.filter(({ id }) => !claimedIds.has(id));
    const rowsByHash = groupItems(unclaimedRows, row => row[hashName]);
    rows.forEach((row, index) => {
      storedIds[index] ??= rowsByHash.get(row[hashName])?.pop()?.id;
      claimedIds.add(storedIds[index]);
    });
  }

  const usedIds = new Set(importedRows.map(({ id }) => id));
  const occurrencesByHash = new Map<string, number>();
  function createId({ fields, valueHash }: PlacedRow): string {
    for (;;) {
      const occurrence = (occurrencesByHash.get(valueHash) ?? 0) + 1;
      occurrencesByHash.set(valueHash, occurrence);
      const name = [fields.incidentId, undoneCount, valueHash, occurrence].join('/');
      const id = createNameBasedId(name, createNameBasedId.URL);
      if (!usedIds.has(id)) return id;
    }
  }
  return rows.map((row, index) => {
    const storedId = storedIds[index];
    return Object.assign(row, { id: storedId ?? createId(row), isStored: storedId !== undefined });
  });
}
