import type { RateLimit } from '../auth/rateLimits';
import type { ServerContext } from '../serverContext';

export interface PageContext extends ServerContext {
  redirectUris: readonly string[];
  signInLimit: RateLimit;
  passwordResetLimit: RateLimit;
}
