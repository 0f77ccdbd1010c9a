import type { AddressImportOptions, AddressPreview } from '@aftermark/domain';
import { AddressImportError } from './AddressImportError';
import { createBatchParser } from './batchParser';
import { readRowBatches, type RowBatch } from './readRowBatches';

const PREVIEW_POINT_COUNT = 5;

/** Reads only the first batch of rows, so `bytes` may be a truncated file. */
export async function previewAddresses(
  bytes: AsyncIterable<Buffer>,
  options: AddressImportOptions,
): Promise<AddressPreview> {
  const batches = readRowBatches(bytes, options);
  const batch: RowBatch = (await batches.next()).value;
  await batches.return(undefined);

  const headers = [...new Set(batch.headers)].filter(Boolean);
  const columnNames = Object.fromEntries(
    Object.entries(batch.columnIndexes).map(([column, index]) => [column, batch.headers[index]]),
  );
  try {
    const parser = createBatchParser(options);
    const points = parser.parseBatch(batch).slice(0, PREVIEW_POINT_COUNT);
    parser.finishParsing();
    return { headers, columnNames, points, problem: null };
  } catch (error) {
    if (!(error instanceof AddressImportError)) throw error;
    return { headers, columnNames, points: [], problem: error.message };
  }
}
