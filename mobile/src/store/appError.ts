import { ApiError, NetworkError } from '@aftermark/api-client';
import { isDiskFullError } from '../services/storageErrors';
import { ActionError, type AppError } from '../types/errors';

export const UNEXPECTED_ERROR: AppError = {
  code: 'internal_error',
  message: 'Something went wrong. Your saved work is safe. Try again.',
};

/** Returns `null` for an error that indicates a defect. */
export function toAppError(error: unknown): AppError | null {
  if (error instanceof ActionError) {
    return { code: error.code, message: error.message, fieldErrors: error.fieldErrors };
  }
  if (error instanceof ApiError) {
    const { code, message, fieldErrors, currentAssessment } = error;
    return { code, message, fieldErrors, currentAssessment };
  }
  if (error instanceof NetworkError) {
    return {
      code: 'offline',
      message: 'Can’t reach the server. Check your connection and try again.',
    };
  }
  if (isDiskFullError(error)) {
    return {
      code: 'storage_full',
      message: 'This phone is out of storage. Free up space and try again.',
    };
  }
  return null;
}

export function isAppError(error: unknown): error is AppError {
  return typeof error === 'object' && error !== null && 'code' in error && 'message' in error;
}

export function getErrorMessage(error: unknown): string {
  return (isAppError(error) ? error : UNEXPECTED_ERROR).message;
}

export function isVersionConflict(error: unknown): error is AppError {
  return isAppError(error) && error.code === 'version_conflict';
}
