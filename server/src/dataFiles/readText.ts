import { LIMITS } from '@aftermark/domain';
import { pipeline } from 'node:stream';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';
import { DataFileError } from './DataFileError';
import type { DataFileOptions } from './dataLayer';

const GZIP_SIGNATURE = '1f8b';
const SIGNATURE_BYTES = 4;
/** Parsing this much takes about a millisecond. */
const SLICE_BYTES = 8 * 1024;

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
    try {
      yield* firstChunks;
      yield* { [Symbol.asyncIterator]: () => iterator };
    } finally {
      await iterator.return?.();
    }
  }
  return { firstChunks, allChunks: readAllChunks() };
}

/** Returns the first bytes of a file in hexadecimal, and an iterable of all chunks. */
export async function peekSignature(
  bytes: AsyncIterable<Buffer>,
): Promise<{ signature: string; allChunks: AsyncIterable<Buffer> }> {
  const { firstChunks, allChunks } = await peekChunks(bytes, SIGNATURE_BYTES);
  return { signature: Buffer.concat(firstChunks).toString('hex', 0, SIGNATURE_BYTES), allChunks };
}

/** Yields the content of a plain or gzipped file, up to the size limit. */
export async function* decompressBytes(bytes: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const { signature, allChunks } = await peekSignature(bytes);
  // `pipeline` destroys its last stream with any error, so the reader of that stream receives it.
  const chunks = signature.startsWith(GZIP_SIGNATURE)
    ? pipeline(allChunks, createGunzip(), () => {})
    : allChunks;
  let byteCount = 0;
  try {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > LIMITS.addressFileBytes)
        throw new DataFileError(
          `The file holds more than ${LIMITS.addressFileBytes / 1024 ** 3} GB.`,
        );
      yield chunk;
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw code?.startsWith('Z_')
      ? new DataFileError(`The gzip file is damaged or incomplete (${message}).`)
      : error;
  }
}

function describeError(error: NodeJS.ErrnoException, encoding: string): Error {
  if (error.code === 'ERR_ENCODING_NOT_SUPPORTED') {
    return new DataFileError(
      `"${encoding}" is not a known encoding. Examples: utf-8, windows-1252, utf-16le.`,
      ['encoding'],
    );
  }
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return new DataFileError(
      `The file is not valid ${encoding} text. Set the encoding option to the file's encoding; ` +
        'Excel saves CSV as windows-1252 and Unicode text as utf-16le.',
      ['encoding'],
    );
  }
  return error;
}

/** Decodes a file. The decoder removes a byte order mark. */
export async function* readText(
  bytes: AsyncIterable<Buffer>,
  { encoding = 'utf-8', yieldToRequests }: DataFileOptions,
): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for await (const chunk of bytes) {
      for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
        await yieldToRequests?.();
        yield decoder.decode(chunk.subarray(offset, offset + SLICE_BYTES), { stream: true });
      }
    }
    yield decoder.decode();
  } catch (error) {
    throw describeError(error as Error, encoding);
  }
}
