import type { ServerContext } from '../../serverContext';
import type { RateLimit } from '../rateLimits';

export interface PageContext extends ServerContext {
  redirectUris: readonly string[];
  signInLimit: RateLimit;
  passwordResetLimit: RateLimit;
}
