import { encodeCsvHeader, encodeCsvRows, type RecordColumn } from '@aftermark/domain';
import type { FileContent } from '../downloadSender';

export async function* renderCsv<Source>(
  columns: readonly RecordColumn<Source>[],
  batches: AsyncIterable<Source[]>,
): FileContent {
  yield encodeCsvHeader(columns);
  for await (const batch of batches) yield encodeCsvRows(columns, batch);
}
