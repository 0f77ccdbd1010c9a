import type { ApiErrorCode } from '@aftermark/api-client';
import type { Assessment, FieldErrors } from '@aftermark/domain';

export type AppErrorCode = ApiErrorCode | 'offline' | 'not_editable';

/** The serializable error of every store endpoint. `message` is written for the user. */
export interface AppError {
  code: AppErrorCode;
  message: string;
  fieldErrors?: FieldErrors;
  /** Present with `version_conflict`. */
  currentAssessment?: Assessment;
}

/** An expected refusal of a user action. It reaches the screen as an `AppError`, unreported. */
export class ActionError extends Error {
  override readonly name = 'ActionError';
  readonly code: AppErrorCode;
  readonly fieldErrors: FieldErrors | undefined;

  constructor(code: AppErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** An operation outlived the session that started it. */
export class SessionClosedError extends ActionError {
  constructor() {
    super('unauthenticated', 'Sign in to continue.');
  }
}
