import { LIMITS } from '@aftermark/domain';
import { pipeline } from 'node:stream';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';
import { AddressImportError } from './AddressImportError';

const GZIP_SIGNATURE = '1f8b';
const SIGNATURE_BYTES = 4;
const UNSUPPORTED_FORMATS_BY_SIGNATURE: Record<string, string> = {
  '504b0304': 'a ZIP archive or an Excel workbook',
  d0cf11e0: 'an Excel workbook',
  '0000270a': 'a shapefile',
  '53514c69': 'a GeoPackage',
};

/** Returns the first chunks of `source`, of `minimumLength` in total, and an iterable of all chunks. */
export async function peekChunks<Chunk extends string | Buffer>(
  source: AsyncIterable<Chunk>,
  minimumLength: number,
): Promise<{ firstChunks: Chunk[]; allChunks: AsyncIterable<Chunk> }> {
  const iterator = source[Symbol.asyncIterator]();
  const firstChunks: Chunk[] = [];
  for (let length = 0; length < minimumLength;) {
    const result = await iterator.next();
    if (result.done) break;
    firstChunks.push(result.value);
    length += result.value.length;
  }
  async function* readAllChunks(): AsyncGenerator<Chunk> {
    yield* firstChunks;
    yield* { [Symbol.asyncIterator]: () => iterator };
  }
  return { firstChunks, allChunks: readAllChunks() };
}

async function decompressBytes(bytes: AsyncIterable<Buffer>): Promise<AsyncIterable<Buffer>> {
  const { firstChunks, allChunks } = await peekChunks(bytes, SIGNATURE_BYTES);
  const signature = Buffer.concat(firstChunks).toString('hex', 0, SIGNATURE_BYTES);
  const format = UNSUPPORTED_FORMATS_BY_SIGNATURE[signature];
  if (format)
    throw new AddressImportError(`The file is ${format}. Extract or export it as CSV or GeoJSON.`);
  // `pipeline` destroys its last stream with any error, so the reader of that stream receives it.
  return signature.startsWith(GZIP_SIGNATURE)
    ? pipeline(allChunks, createGunzip(), () => {})
    : allChunks;
}

function describeError(error: NodeJS.ErrnoException, encoding: string): Error {
  if (error.code === 'ERR_ENCODING_NOT_SUPPORTED') {
    return new AddressImportError(
      `"${encoding}" is not a known encoding. Examples: utf-8, windows-1252, utf-16le.`,
      ['encoding'],
    );
  }
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return new AddressImportError(
      `The file is not valid ${encoding} text. Set the encoding option to the file's encoding; ` +
        'Excel saves CSV as windows-1252 and Unicode text as utf-16le.',
      ['encoding'],
    );
  }
  return error.code?.startsWith('Z_')
    ? new AddressImportError(`The gzip file is damaged or incomplete (${error.message}).`)
    : error;
}

/** Decompresses and decodes a file. The decoder removes a byte order mark. */
export async function* readText(
  bytes: AsyncIterable<Buffer>,
  encoding = 'utf-8',
): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    let byteCount = 0;
    for await (const chunk of await decompressBytes(bytes)) {
      byteCount += chunk.length;
      if (byteCount > LIMITS.addressFileBytes) {
        throw new AddressImportError(
          `The file holds more than ${LIMITS.addressFileBytes / 1024 ** 3} GB of text.`,
        );
      }
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    throw describeError(error as Error, encoding);
  }
}
