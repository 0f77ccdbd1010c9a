import { ApiError } from '@aftermark/api-client';

/** Whether the server lacks a route, a field of a write, or a parameter of the pull. */
export function isServerOutdated({ code, fieldErrors, serverVersion }: ApiError): boolean {
  if (code === 'not_found') return serverVersion === undefined;
  return (fieldErrors?.requiredFields ?? fieldErrors?.scope) !== undefined;
}

export function isNotFound(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === 'not_found';
}

/** Whether the server has the route, but not the entity that the request names. */
export function isMissingOnServer(error: unknown): boolean {
  return isNotFound(error) && !isServerOutdated(error);
}

export function toNullIfNotFound(error: unknown): null {
  if (isNotFound(error)) return null;
  throw error;
}
