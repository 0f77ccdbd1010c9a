// No row is imported twice. Each current row stands for one row of the file, so identical rows stay
// as many as the file has, and a row that returns to a replaced value is a change. A new row's id
// follows from its values, so that two requests that run at once create the same records.
import { groupItems } from '@aftermark/domain';
import { v5 as createNameBasedId } from 'uuid';
import type { ImportedRow } from './importedRowQueries';
import type { PlacedRow } from './placeRows';

export interface IdentifiedRow extends PlacedRow {
  id: string;
  isStored: boolean;
  /** The current row that has the same values. */
  importedRow: ImportedRow | undefined;
}

/** The most specific first, so that one of several identical rows keeps its own record. */
const IDENTITY_KEYS: ((row: PlacedRow | ImportedRow) => string)[] = [
  row => row.cellHash,
  row => `${row.valueHash} ${row.rowId}`,
  row => row.valueHash,
];

/** `findExportedId` returns the id of the incident's record that a row was exported from. */
export function identifyRows(
  rows: PlacedRow[],
  importedRows: ImportedRow[],
  undoneCount: number,
  findExportedId: (row: PlacedRow) => string | undefined,
): IdentifiedRow[] {
  const storedIds = rows.map(findExportedId);
  const claimedIds = new Set(storedIds);
  const claimedRows: (ImportedRow | undefined)[] = [];
  for (const getKey of IDENTITY_KEYS) {
    const unclaimedRows = importedRows.filter(row => row.isCurrent && !claimedIds.has(row.id));
    const rowsByKey = groupItems(unclaimedRows, getKey);
    rows.forEach((row, index) => {
      if (storedIds[index]) return;
      claimedRows[index] = rowsByKey.get(getKey(row))?.pop();
      storedIds[index] = claimedRows[index]?.id;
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
    return Object.assign(row, {
      id: storedId ?? createId(row),
      isStored: storedId !== undefined,
      importedRow: claimedRows[index],
    });
  });
}
