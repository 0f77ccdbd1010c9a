import compression from 'compression';
import type { RequestHandler } from 'express';
import { constants } from 'node:zlib';

/** Uses low levels and a small window: on JSON the defaults cost far more and save little. */
export function compressResponses(): RequestHandler {
  return compression({
    level: 3,
    chunkSize: 64 * 1024,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 18 } },
  });
}
