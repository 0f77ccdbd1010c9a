import { DataFileError } from './DataFileError';
import type { DataFileOptions, DataRow } from './dataLayer';

/** Title and blank rows may precede the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** The first candidate with the most known headers, then with the most cells. */
export function selectHeaderRow<Candidate extends { headers: string[] }>(
  candidates: Candidate[],
  { countKnownHeaders }: DataFileOptions,
): Candidate {
  const [best] = candidates
    .map(candidate => ({
      candidate,
      knownCount: countKnownHeaders?.(candidate.headers) ?? 0,
      cellCount: candidate.headers.filter(Boolean).length,
    }))
    .sort((left, right) => right.knownCount - left.knownCount || right.cellCount - left.cellCount);
  if (!best) throw new DataFileError('The file has no header row.');
  return best.candidate;
}

function toTextCells({ headers, cells }: DataRow): string[] {
  return headers.map((_header, index) => String(cells[index] ?? ''));
}

/** Yields the rows of a worksheet as those of a CSV file. `readAllRows` includes the header. */
export async function* readSheetRows(
  readAllRows: () => AsyncIterable<DataRow>,
  options: DataFileOptions,
): AsyncGenerator<DataRow> {
  const candidates = [];
  for await (const row of readAllRows()) {
    candidates.push({ ...row, headers: toTextCells(row).map(cell => cell.trim()) });
    if (candidates.length === HEADER_SEARCH_ROW_COUNT) break;
  }
  const { headers, rowNumber } = selectHeaderRow(candidates, options);
  for await (const row of readAllRows()) {
    if (row.rowNumber > rowNumber)
      yield { headers, cells: toTextCells(row), rowNumber: row.rowNumber };
  }
}
