import { formatCount, LIMITS } from '@aftermark/domain';
import type { Pool } from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from './tokens';

/** Attempts are counted by the typed `email`, whether or not it has an account. */
interface Attempt {
  email: string;
  address: string | undefined;
}

interface RateLimitRule {
  keyFields: (keyof Attempt)[];
  maximumCount: number;
}

/** Each `retryAfterSeconds` is 0 while the attempt is within every rule. */
export interface RateLimit {
  /** Counts the attempt and returns its `retryAfterSeconds`. */
  countAttempt(attempt: Attempt): Promise<number>;
  /** Runs `verify` unless a limit is reached, and counts the attempt only when it fails. */
  limitFailures(
    attempt: Attempt,
    verify: () => Promise<boolean>,
  ): Promise<{ isValid: boolean; retryAfterSeconds: number }>;
  /** Resets the counters that belong to the account. */
  resetAccount(attempt: Attempt): Promise<void>;
}

function createRateLimit(pool: Pool, name: string, rules: RateLimitRule[]): RateLimit {
  const limiters = rules.map(({ keyFields, maximumCount }) => ({
    keyFields,
    maximumCount,
    getKey: (attempt: Attempt) =>
      hashToken(keyFields.map(field => attempt[field]).join(' ')).toString('base64url'),
    store: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: [name, ...keyFields].join(':'),
      points: maximumCount,
      duration: LIMITS.rateLimitWindowMinutes * 60,
    }),
  }));

  /** `states` are in the order of `limiters`, and do not yet include `uncountedAttempts`. */
  function getRetryAfterSeconds(
    states: (RateLimiterRes | null)[],
    uncountedAttempts: number,
  ): number {
    const delaysMs = states.map((state, index) =>
      state && state.consumedPoints + uncountedAttempts > limiters[index]!.maximumCount
        ? state.msBeforeNext
        : 0,
    );
    return Math.ceil(Math.max(...delaysMs) / 1_000);
  }

  async function checkAttempt(attempt: Attempt): Promise<number> {
    const states = limiters.map(({ store, getKey }) => store.get(getKey(attempt)));
    return getRetryAfterSeconds(await Promise.all(states), 1);
  }

  async function countAttempt(attempt: Attempt): Promise<number> {
    const states = limiters.map(({ store, getKey }) => store.penalty(getKey(attempt)));
    return getRetryAfterSeconds(await Promise.all(states), 0);
  }

  return {
    countAttempt,
    async limitFailures(attempt, verify) {
      const retryAfterSeconds = await checkAttempt(attempt);
      if (retryAfterSeconds > 0) return { isValid: false, retryAfterSeconds };
      const isValid = await verify();
      // A valid attempt is checked again, because parallel guesses all pass the first check.
      return { isValid, retryAfterSeconds: await (isValid ? checkAttempt : countAttempt)(attempt) };
    },
    async resetAccount(attempt) {
      const accountLimiters = limiters.filter(({ keyFields }) => keyFields.includes('email'));
      await Promise.all(accountLimiters.map(({ store, getKey }) => store.delete(getKey(attempt))));
    },
  };
}

export function createSignInLimit(pool: Pool): RateLimit {
  return createRateLimit(pool, 'sign-in', [
    { keyFields: ['email', 'address'], maximumCount: LIMITS.failedSignInsPerAccountAndAddress },
    { keyFields: ['email'], maximumCount: LIMITS.failedSignInsPerAccount },
    { keyFields: ['address'], maximumCount: LIMITS.failedSignInsPerAddress },
  ]);
}

export function createPasswordResetLimit(pool: Pool): RateLimit {
  return createRateLimit(pool, 'password-reset', [
    { keyFields: ['email'], maximumCount: LIMITS.passwordResetsPerAccount },
    { keyFields: ['address'], maximumCount: LIMITS.passwordResetsPerAddress },
  ]);
}

export function describeRateLimit(retryAfterSeconds: number): string {
  return `Too many attempts. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`;
}
