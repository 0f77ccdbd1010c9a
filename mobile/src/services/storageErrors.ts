import { SessionClosedError } from '../types/errors';
import type { ErrorReporter } from './DeviceServices';

const DISK_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message);
}

/** Skips a full disk and a closed session, which are not defects. */
export function reportStorageError(
  reporter: ErrorReporter,
  error: unknown,
  operation: string,
): void {
  if (isDiskFullError(error) || error instanceof SessionClosedError) return;
  reporter.reportError(error, operation);
}
