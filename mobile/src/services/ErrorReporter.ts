export interface ErrorReporter {
  setIdentity(identity: { userId: string; organizationId: string } | null): void;
  /** `operation` is a constant such as `sync.pull`, never user data. */
  reportError(error: unknown, operation: string): void;
}
