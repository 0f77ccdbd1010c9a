import { encodeCsvHeader, encodeCsvRows, type RecordColumn } from '@aftermark/domain';
import type { FileContent, TextFileEncoder } from '../downloadSender';
import { readChunks } from '../rowSpool';

export function createCsvEncoder<Row>(columns: readonly RecordColumn<Row>[]): TextFileEncoder<Row> {
  return {
    encodeRows: rows => encodeCsvRows(columns, rows),
    async *composeFile(spool) {
      yield encodeCsvHeader(columns);
      yield* readChunks(spool);
    },
  };
}

export async function* renderCsv<Source>(
  columns: readonly RecordColumn<Source>[],
  batches: AsyncIterable<Source[]>,
): FileContent {
  yield encodeCsvHeader(columns);
  for await (const batch of batches) yield encodeCsvRows(columns, batch);
}
