import type { RateLimit } from '../auth/rateLimits';
import type { ServerContext } from '../serverContext';

export interface PageContext extends ServerContext {
  redirectUris: readonly string[];
  signInLimit: RateLimit;
  passwordResetLimit: RateLimit;
}

/** The field `name` of a parsed form or query; empty when it is absent or repeated. */
export function readTextField(fields: Record<string, unknown> | undefined, name: string): string {
  const value = fields?.[name];
  return typeof value === 'string' ? value : '';
}
