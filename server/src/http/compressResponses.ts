import compression from 'compression';
import type { Request, RequestHandler } from 'express';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Low levels and a small window: on JSON the defaults cost far more and save little.
const GZIP_OPTIONS = { level: 3, chunkSize: 64 * 1024 };
const BROTLI_OPTIONS = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 18 },
};

/** In order of preference. */
const ENCODINGS = ['br', 'gzip'] as const;
export type ContentEncoding = (typeof ENCODINGS)[number];

/** Skips a response that already has a `Content-Encoding`. */
export function compressResponses(): RequestHandler {
  return compression({ ...GZIP_OPTIONS, brotli: BROTLI_OPTIONS });
}

export function findAcceptedEncoding(request: Request): ContentEncoding | undefined {
  return ENCODINGS.find(encoding => request.acceptsEncodings(encoding));
}

export function compressBytes(bytes: Buffer, encoding: ContentEncoding): Promise<Buffer> {
  return encoding === 'br'
    ? promisify(brotliCompress)(bytes, BROTLI_OPTIONS)
    : promisify(gzip)(bytes, GZIP_OPTIONS);
}
