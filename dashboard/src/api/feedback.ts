import { ApiError, NetworkError, type ApiErrorCode } from '@aftermark/api-client';
import { notifications } from '@mantine/notifications';

const SUCCESS_DURATION_MS = 3_000;
const ERROR_DURATION_MS = 10_000;

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fieldErrors ?? {})[0] ?? error.message;
  return error instanceof NetworkError
    ? 'The server didn’t answer. Check your connection and try again.'
    : 'Something went wrong. Try again.';
}

export function showSuccess(message: string): void {
  notifications.cleanQueue();
  notifications.show({ message, color: 'success', role: 'status', autoClose: SUCCESS_DURATION_MS });
}

export function showWarning(message: string): void {
  notifications.show({ message, color: 'warning', autoClose: ERROR_DURATION_MS });
}

function getErrorTitle(error: Error): string {
  if (hasErrorCode(error, 'update_required')) return 'Reload to check';
  // The server may have committed a request whose response was lost.
  return error instanceof NetworkError ? 'May not be saved' : 'Not saved';
}

export function showError(error: Error): void {
  notifications.clean();
  notifications.show({
    title: getErrorTitle(error),
    message: getErrorMessage(error),
    color: 'error',
    autoClose: ERROR_DURATION_MS,
  });
}
