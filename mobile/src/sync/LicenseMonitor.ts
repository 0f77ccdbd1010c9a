import { ApiError, UnreadableResponseError } from '@aftermark/api-client';
import { DAY_MS, MINUTE_MS, type License } from '@aftermark/domain';
import { readState, writeState } from '../repositories/stateRepository';
import type { LicenseCache, LicenseState } from '../types/session';
import type { CycleContext } from './CycleContext';

const LICENSE_TIMEOUT_MS = 15_000;
const LICENSE_CACHE_LIFETIME_MS = 7 * DAY_MS;
/** A smaller step backward is a correction by network time. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface LicenseMonitor {
  /** Adds the elapsed time to the cache's age, and stores it. */
  updateCacheAge(): Promise<void>;
  /** Rejects unless the server confirms the license, or does not respond while the cache is valid. */
  checkLicense(): Promise<void>;
}

function getLicenseState({ isExpired, ageMs }: LicenseCache): LicenseState {
  if (isExpired) return 'expired';
  return ageMs > LICENSE_CACHE_LIFETIME_MS ? 'check_overdue' : 'active';
}

/** After a clock rollback the elapsed time is unknown, so the cache counts as outdated. */
function advanceCache(
  cache: LicenseCache,
  timeMs: number,
  monotonicElapsedMs: number,
): LicenseCache {
  const wallElapsedMs = timeMs - cache.observedAtMs;
  const elapsedMs =
    wallElapsedMs < -CLOCK_ROLLBACK_TOLERANCE_MS
      ? LICENSE_CACHE_LIFETIME_MS + 1
      : Math.max(wallElapsedMs, monotonicElapsedMs);
  return { ...cache, ageMs: cache.ageMs + elapsedMs, observedAtMs: timeMs };
}

export async function createLicenseMonitor(
  cycle: CycleContext,
  onStateChange: (state: LicenseState) => void,
): Promise<LicenseMonitor> {
  const {
    database,
    services: { clock },
  } = cycle;
  let monotonicTimeMs = clock.getMonotonicTimeMs();
  let cache = (await readState(database, 'licenseCache')) ?? {
    isExpired: cycle.getSession().organization.licenseStatus !== 'active',
    ageMs: 0,
    observedAtMs: clock.getTimeMs(),
  };

  function updateCache(changes?: Partial<LicenseCache>): void {
    const elapsedMs = clock.getMonotonicTimeMs() - monotonicTimeMs;
    monotonicTimeMs += elapsedMs;
    cache = { ...advanceCache(cache, clock.getTimeMs(), elapsedMs), ...changes };
    onStateChange(getLicenseState(cache));
  }

  function storeCache(changes?: Partial<LicenseCache>): Promise<void> {
    updateCache(changes);
    return database.runTransaction(transaction => writeState(transaction, 'licenseCache', cache));
  }

  async function checkLicense(): Promise<void> {
    let license: License;
    try {
      license = await cycle.sendRequest(cycle.api.getLicense, LICENSE_TIMEOUT_MS);
    } catch (error) {
      // The route responds with 200 only while the license is active.
      if (error instanceof UnreadableResponseError && error.statusCode === 200) {
        return storeCache({ isExpired: false, ageMs: 0 });
      }
      if (error instanceof ApiError && error.code === 'license_expired') {
        await storeCache({ isExpired: true, ageMs: 0 });
        await cycle.sendRequest(cycle.refreshSession);
      }
      const isRefused = error instanceof ApiError && error.statusCode < 500;
      if (isRefused || getLicenseState(cache) !== 'active') throw error;
      return;
    }
    await storeCache({ isExpired: false, ageMs: 0 });
    const { licenseStatus, licenseExpiresAt } = cycle.getSession().organization;
    if (license.licenseStatus !== licenseStatus || license.licenseExpiresAt !== licenseExpiresAt) {
      await cycle.sendRequest(cycle.refreshSession);
    }
  }

  updateCache();
  return { updateCacheAge: () => storeCache(), checkLicense };
}
