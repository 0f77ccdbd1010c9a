import type { Assessment, ErrorCode, ErrorResponse, FieldErrors } from '@aftermark/domain';

export type ApiErrorCode = ErrorCode | 'update_required';

/** An error response of the server. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;
  readonly code: ApiErrorCode;
  readonly fieldErrors: FieldErrors | undefined;
  readonly currentAssessment: Assessment | undefined;
  /** Absent from a server of release 1.0.0. */
  readonly serverVersion: string | undefined;

  constructor(
    statusCode: number,
    { error, currentAssessment }: ErrorResponse,
    serverVersion?: string,
  ) {
    super(error.message);
    this.statusCode = statusCode;
    this.code = error.code;
    this.fieldErrors = error.fieldErrors;
    this.currentAssessment = currentAssessment;
    this.serverVersion = serverVersion;
  }
}

/** The server sent JSON that this client's schema rejects. The request may have taken effect. */
export class UnreadableResponseError extends ApiError {
  override readonly code = 'update_required';
  /** A function, so that a logged error does not include the records in the body. */
  readonly getBody: () => unknown;

  constructor(statusCode: number, body: unknown) {
    const message = 'Update Aftermark to see the result. The server has a newer version.';
    super(statusCode, { error: { code: 'internal_error', message } });
    this.getBody = () => body;
  }
}

export type NetworkFailureReason = 'unreachable' | 'timeout' | 'aborted' | 'invalid_response';

/**
 * No response from the server arrived; `invalid_response` covers captive portals and proxies.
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
