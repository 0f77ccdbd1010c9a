import type { FormerImportRow, ImportOptions, ImportRowPair } from './importRoutes';

/** "row 12 of barre.csv". */
export function formatRowSource({ rowNumber, fileName }: FormerImportRow): string {
  return `row ${rowNumber} of ${fileName ?? 'an unnamed file'}`;
}

/** Whether a row replaces the one that it is paired with. Until the answer, a preview assumes so. */
export function isChangedRow(
  { rowNumber, isUncertain }: Pick<ImportRowPair, 'rowNumber' | 'isUncertain'>,
  { similarRows = 'changed', similarRowExceptions = [] }: Partial<ImportOptions>,
): boolean {
  return !isUncertain || (similarRows === 'changed') !== similarRowExceptions.includes(rowNumber);
}
