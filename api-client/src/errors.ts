import type { Assessment, ErrorCode, ErrorResponse, FieldErrors } from '@aftermark/domain';

/** The server answered with an error that parses against the error schema. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldErrors | undefined;
  readonly currentAssessment: Assessment | undefined;

  constructor(statusCode: number, { error, currentAssessment }: ErrorResponse) {
    super(error.message);
    this.statusCode = statusCode;
    this.code = error.code;
    this.fieldErrors = error.fieldErrors;
    this.currentAssessment = currentAssessment;
  }
}

export type NetworkFailureReason = 'unreachable' | 'timeout' | 'aborted' | 'invalid_response';

/**
 * No answer of the server arrived; `invalid_response` covers captive portals and proxies.
 * It has no `cause`, because an axios error holds the token and the request body.
 */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: NetworkFailureReason;

  constructor(reason: NetworkFailureReason, routeName: string) {
    super(`Request ${routeName} failed: ${reason}`);
    this.reason = reason;
  }
}
