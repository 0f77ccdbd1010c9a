import {
  getFieldErrors,
  STATUS_CODE_BY_ERROR_CODE,
  type ErrorCode,
  type ErrorResponse,
  type FieldErrors,
} from '@aftermark/domain';
import type { z } from 'zod';

const DEFAULT_MESSAGES: Record<ErrorCode, string> = {
  unauthenticated: 'Sign in to continue.',
  forbidden: 'Your role does not allow this.',
  license_expired: "Your organization's license is not active. Ask your administrator to renew it.",
  not_found: 'This item was not found.',
  version_conflict: 'Someone else changed this assessment first.',
  payload_too_large: 'The request is too large.',
  validation_failed: 'The request is not valid.',
  rate_limited: 'Too many attempts. Try again later.',
  internal_error: 'Something went wrong on the server. Try again.',
  unavailable: 'The server is temporarily unavailable. Try again.',
  storage_full: "The server's storage is full. Tell your administrator.",
};

// Socket errors, and the SQLSTATEs for connection failure, shutdown and too many connections.
const CONNECTION_ERROR_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|0800\d|57P0\d|53300)$/;
// pg reports these connection failures without a code.
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|is not queryable$|trying to connect$/;
const DISK_FULL_ERROR_CODE = /^(ENOSPC|EDQUOT|53100)$/;
// The media volume is read-only, unmounted or failing, or the process has no file descriptor left.
const VOLUME_ERROR_CODE = /^(EROFS|EACCES|EIO|ESTALE|E[MN]FILE)$/;

interface LibraryError {
  /** A Node.js error code or a SQLSTATE. */
  code?: string;
  /** Express and its middleware set a 4xx status on errors that the request caused. */
  status?: number;
  /** PostgreSQL reports `FATAL` when it ends or refuses the connection. */
  severity?: string;
}

interface HttpErrorDetails extends Omit<ErrorResponse, 'error'> {
  fieldErrors?: FieldErrors;
}

/** An error whose message is sent to the client, which may show it to the user. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: HttpErrorDetails;

  constructor(code: ErrorCode, message = DEFAULT_MESSAGES[code], details: HttpErrorDetails = {}) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_CODE_BY_ERROR_CODE[code];
    this.details = details;
  }

  toResponseBody(): ErrorResponse {
    const { fieldErrors, ...records } = this.details;
    return { error: { code: this.code, message: this.message, fieldErrors }, ...records };
  }
}

export function createFieldError(field: string, message: string): HttpError {
  return new HttpError('validation_failed', message, { fieldErrors: { [field]: message } });
}

function createValidationError(error: z.ZodError): HttpError {
  return new HttpError('validation_failed', error.issues[0]?.message, {
    fieldErrors: getFieldErrors(error),
  });
}

/** Returns the parsed `input`, or throws `validation_failed`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

/** Returns `value`, or throws `not_found` when it is absent. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new HttpError('not_found');
  return value;
}

/** Maps any thrown value to the error that the client receives. */
export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (!(error instanceof Error)) return new HttpError('internal_error');
  const { code = '', status = 500, severity } = error as LibraryError;
  if (status === 404) return new HttpError('not_found');
  if (status === 413) return new HttpError('payload_too_large');
  if (status < 500) return new HttpError('validation_failed', 'The URL or body is malformed.');
  if (DISK_FULL_ERROR_CODE.test(code)) return new HttpError('storage_full');
  if (VOLUME_ERROR_CODE.test(code)) return new HttpError('unavailable');
  const isConnectionError =
    severity === 'FATAL' ||
    CONNECTION_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message);
  return new HttpError(isConnectionError ? 'unavailable' : 'internal_error');
}
