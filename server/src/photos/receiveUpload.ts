import { LIMITS, PHOTO_PART_NAME } from '@aftermark/domain';
import busboy, { type Busboy } from 'busboy';
import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { createFieldError, HttpError } from '../http/httpError';
import { HEAD_BYTES, TAIL_BYTES, type FileSample } from './jpeg';

/** Allowance for the boundaries and headers of the multipart body. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_BODY_BYTES = LIMITS.photoBytes + MULTIPART_OVERHEAD_BYTES;
/** Holds a typical photo, so that it reaches the disk in one or two system calls. */
const WRITE_BUFFER_BYTES = 512 * 1024;

export interface ReceivedFile extends FileSample {
  sha256: string;
}

function createTooLargeError(): HttpError {
  return new HttpError(
    'payload_too_large',
    `A photo can be up to ${LIMITS.photoBytes / 2 ** 20} MB.`,
  );
}

function createMalformedBodyError(): HttpError {
  const message = `Expected a complete multipart body with one file in the part "${PHOTO_PART_NAME}".`;
  return createFieldError(PHOTO_PART_NAME, message);
}

function createParser({ headers }: IncomingMessage): Busboy {
  if (Number(headers['content-length']) > MAX_BODY_BYTES) throw createTooLargeError();
  try {
    // busboy reports the limit when a file reaches `fileSize`, not when it exceeds it.
    return busboy({ headers, limits: { fields: 0, files: 1, fileSize: LIMITS.photoBytes + 1 } });
  } catch {
    throw createMalformedBodyError();
  }
}

/** Passes the file part to `onFile`, and resolves when the whole body has been parsed. */
function parseBody(
  request: IncomingMessage,
  parser: Busboy,
  onFile: (file: Readable) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsMalformed = (): void => reject(createMalformedBodyError());
    let bodyBytes = 0;
    let hasFile = false;
    parser.on('file', (partName, file) => {
      file.on('error', rejectAsMalformed).on('limit', () => reject(createTooLargeError()));
      hasFile = partName === PHOTO_PART_NAME;
      if (hasFile) onFile(file);
      else rejectAsMalformed();
    });
    parser.on('filesLimit', rejectAsMalformed).on('error', rejectAsMalformed);
    parser.on('finish', () => (hasFile ? resolve() : rejectAsMalformed()));
    // A chunked body has no Content-Length.
    request.on('data', (chunk: Buffer) => {
      bodyBytes += chunk.length;
      if (bodyBytes > MAX_BODY_BYTES) reject(createTooLargeError());
    });
    if (request.destroyed) rejectAsMalformed();
    request.on('error', rejectAsMalformed).pipe(parser);
  });
}

/** Streams the uploaded file to `filePath` and flushes it. The file is closed when this settles. */
export async function receiveUpload(
  request: IncomingMessage,
  filePath: string,
): Promise<ReceivedFile> {
  const parser = createParser(request);
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let tail = Buffer.alloc(0);

  function inspectChunk(chunk: Buffer): void {
    hash.update(chunk);
    if (head.length < HEAD_BYTES)
      head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES - head.length)]);
    tail = Buffer.concat([tail, chunk.subarray(-TAIL_BYTES)]).subarray(-TAIL_BYTES);
  }

  const output = createWriteStream(filePath, { flush: true, highWaterMark: WRITE_BUFFER_BYTES });
  const outputClosed = new Promise<void>((resolve, reject) =>
    output.on('error', reject).on('close', resolve),
  );
  try {
    await Promise.all([
      parseBody(request, parser, file => file.on('data', inspectChunk).pipe(output)),
      outputClosed,
    ]);
  } catch (error) {
    // The rest of the body is discarded, because a client reads the response only after sending.
    request.unpipe(parser).resume();
    output.destroy();
    await Promise.allSettled([outputClosed]);
    throw error;
  }
  return { sha256: hash.digest('hex'), head, tail };
}
