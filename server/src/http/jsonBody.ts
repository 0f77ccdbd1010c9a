import { formatInteger, LIMITS } from '@aftermark/domain';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { HttpError } from './httpError';

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPENING_BRACKET = 0x5b;
const CLOSING_BRACKET = 0x5d;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;

/** Checks nesting and value count before parsing, which needs many times the body's memory. */
function assertJsonWithinLimits(bytes: Buffer): void {
  let depth = 0;
  let valueCount = 1;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      for (index++; index < bytes.length && bytes[index] !== QUOTE; index++) {
        if (bytes[index] === BACKSLASH) index++;
      }
    } else if (byte === COMMA) {
      valueCount++;
    } else if (byte === CLOSING_BRACE || byte === CLOSING_BRACKET) {
      depth--;
    } else if (byte === OPENING_BRACE || byte === OPENING_BRACKET) {
      valueCount++;
      if (++depth > LIMITS.jsonDepth) {
        throw new HttpError(
          'validation_failed',
          `The body is nested more than ${LIMITS.jsonDepth} levels deep.`,
        );
      }
    }
  }
  if (valueCount > LIMITS.jsonValueCount) {
    throw new HttpError(
      'payload_too_large',
      `The body has more than ${formatInteger(LIMITS.jsonValueCount)} values.`,
    );
  }
}

export function createJsonBodyReader(
  limitBytes: number,
): (request: Request, response: Response) => Promise<unknown> {
  const parseBody = promisify(
    express.json({
      limit: limitBytes,
      verify(_request, _response, bytes, encoding) {
        if (encoding !== 'utf-8')
          throw new HttpError('validation_failed', 'The body must be UTF-8.');
        assertJsonWithinLimits(bytes);
      },
    }),
  );
  return async (request, response) => {
    await parseBody(request, response);
    const { body } = request;
    if (body === undefined) {
      throw new HttpError('validation_failed', 'Expected a body of type application/json.');
    }
    // The request would keep the unvalidated body in memory until the response ends.
    request.body = undefined;
    return body;
  };
}
