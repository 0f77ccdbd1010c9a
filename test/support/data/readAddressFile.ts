import type { AddressImportOptions } from '@aftermark/domain';
import { Readable } from 'node:stream';
import {
  createBatchParser,
  type BatchParser,
} from '../../../server/src/addresses/import/batchParser';
import type { ParsedPoint } from '../../../server/src/addresses/import/parsePoint';
import {
  openAddressFile,
  readRowBatches,
} from '../../../server/src/addresses/import/readRowBatches';

/** Parses `content` as an import does, in chunks of `chunkBytes`, without a database. */
export async function readAddressFile(
  content: string | Buffer,
  options: AddressImportOptions = {},
  chunkBytes = 65_536,
): Promise<{ points: ParsedPoint[] } & ReturnType<BatchParser['finishParsing']>> {
  const bytes = Buffer.from(content);
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkBytes) }, (_value, index) =>
    bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
  const parser = createBatchParser(options);
  const points: ParsedPoint[] = [];
  await openAddressFile(Readable.from(chunks), options, async file => {
    for await (const batch of readRowBatches(file, options))
      points.push(...parser.parseBatch(batch));
  });
  return { points, ...parser.finishParsing() };
}
