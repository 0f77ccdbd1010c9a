import { LIMITS } from '@aftermark/domain';
import type { Request } from 'express';
import { finished } from 'node:stream/promises';
import { createFieldError, HttpError } from '../http/httpError';
import { DataFileError } from './DataFileError';

/**
 * Discards the part of the body that `readFile` leaves before it settles, because an upload stalls
 * behind some proxies when the response arrives first.
 */
export async function readUpload<Result>(
  request: Request,
  readFile: (bytes: AsyncIterable<Buffer>) => Promise<Result>,
): Promise<Result> {
  if (Number(request.get('Content-Length')) > LIMITS.addressFileBytes)
    throw new HttpError('payload_too_large');
  const bytes = request.iterator({ destroyOnReturn: false });
  try {
    return await readFile(bytes);
  } catch (error) {
    if (!(error instanceof DataFileError)) throw error;
    throw createFieldError(error.optionNames[0] ?? 'file', error.message);
  } finally {
    await bytes.return?.();
    await finished(request.resume());
  }
}
