import { MAX_RELIABLE_ACCURACY_M } from '@aftermark/domain';
import { useCallback, useEffect, useState } from 'react';
import { useToast } from '../components/ui';
import type { LocationFix, LocationReading } from '../services/Geolocator';
import { getTimeToExpiryMs, readCurrentLocation } from '../usecases/readCurrentLocation';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useRuntime';

const REFRESH_INTERVAL_MS = 10_000;

const FAILURE_MESSAGES = {
  denied: 'Location is off for Aftermark. Allow it in Settings.',
  approximate: 'Turn on Precise Location for Aftermark in Settings.',
  unavailable: 'Location is off on this phone. Turn it on in Settings.',
  timeout: 'No GPS position yet. Try again outdoors.',
};

interface OwnPosition {
  /** The result of the last reading, or `null` when it failed. */
  fix: LocationFix | null;
  /** `fix`, while it is recent and accurate enough to identify a house. */
  reliableFix: LocationFix | null;
  /** The user allows only an approximate location, so there is no fix. */
  isApproximate: boolean;
  /** Reads the position now, and asks for the permission if necessary. A failure shows a toast. */
  requestFix: () => Promise<LocationFix | null>;
}

/** Follows the device's position while the screen is active. It never prompts by itself. */
export function useOwnPosition(): OwnPosition {
  const services = useServices();
  const isScreenActive = useIsScreenActive();
  const showToast = useToast();
  const [reading, setReading] = useState<LocationReading | null>(null);
  const [expiredFix, setExpiredFix] = useState<LocationFix | null>(null);
  const fix = reading?.status === 'success' ? reading.fix : null;

  const readPosition = useCallback(
    async (canPrompt: boolean) => {
      const result = await readCurrentLocation(services, { canPrompt });
      setReading(result);
      return result;
    },
    [services],
  );

  useEffect(() => {
    if (!isScreenActive) return;
    void readPosition(false);
    const interval = setInterval(() => void readPosition(false), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isScreenActive, readPosition]);

  useEffect(() => {
    if (!fix) return;
    const { clock, lifecycle } = services;
    const expireFix = (): void => setExpiredFix(fix);
    const cancelTimer = clock.startTimer(expireFix, getTimeToExpiryMs(fix, clock));
    const unsubscribe = lifecycle.subscribeToForeground(expireFix);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [fix, services]);

  async function requestFix(): Promise<LocationFix | null> {
    const result = await readPosition(true);
    if (result.status === 'success') return result.fix;
    showToast(FAILURE_MESSAGES[result.status], 'error');
    return null;
  }

  return {
    fix,
    reliableFix: fix && fix !== expiredFix && fix.accuracyM <= MAX_RELIABLE_ACCURACY_M ? fix : null,
    isApproximate: reading?.status === 'approximate',
    requestFix,
  };
}
