import { formatInteger, LIMITS, type AddressImportOptions } from '@aftermark/domain';
import { AddressImportError } from './AddressImportError';
import { readCsvRows } from './readCsvRows';
import { isGeoJson, readGeoJsonRows } from './readGeoJsonRows';
import { peekChunks, readText } from './readText';
import { createColumnResolver, type ColumnIndexes } from './resolveColumns';
import type { SourceRow } from './SourceRow';

const SAMPLE_LENGTH = 64 * 1024;
const ROWS_PER_BATCH = 200;

export interface RowBatch {
  headers: readonly string[];
  columnIndexes: ColumnIndexes;
  rows: SourceRow[];
}

function assertWithinLimits({ headers, rowNumber }: SourceRow): void {
  if (rowNumber > LIMITS.addressFileRows) {
    throw new AddressImportError(
      `The file has more than ${formatInteger(LIMITS.addressFileRows)} rows.`,
    );
  }
  if (headers.length > LIMITS.addressFileColumns) {
    throw new AddressImportError(
      `The file has more than ${formatInteger(LIMITS.addressFileColumns)} columns.`,
    );
  }
}

/** Yields the non-blank rows of a file in at least one batch. The content decides the format, not the name. */
export async function* readRowBatches(
  bytes: AsyncIterable<Buffer>,
  options: AddressImportOptions,
): AsyncGenerator<RowBatch> {
  const { firstChunks, allChunks } = await peekChunks(
    readText(bytes, options.encoding),
    SAMPLE_LENGTH,
  );
  const sample = firstChunks.join('').slice(0, SAMPLE_LENGTH);
  if (sample.trim() === '') throw new AddressImportError('The file is empty.');

  const resolveColumns = createColumnResolver(options);
  function createBatch(rows: SourceRow[]): RowBatch {
    const { headers } = rows[rows.length - 1]!;
    return { headers, columnIndexes: resolveColumns(headers, rows), rows };
  }

  let rows: SourceRow[] = [];
  for await (const row of isGeoJson(sample)
    ? readGeoJsonRows(allChunks)
    : readCsvRows(allChunks, sample, options)) {
    assertWithinLimits(row);
    if (row.cells.every(cell => cell === '')) continue;
    if (rows.length === ROWS_PER_BATCH) {
      yield createBatch(rows);
      rows = [];
    }
    rows.push(row);
  }
  if (rows.length === 0) throw new AddressImportError('The file has no address rows.');
  yield createBatch(rows);
}
