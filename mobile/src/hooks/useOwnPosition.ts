import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useToast } from '../components/ui';
import type { LocationFix } from '../services/Geolocator';
import { readCurrentLocation } from '../usecases/readCurrentLocation';
import { useServices } from './useRuntime';

const REFRESH_INTERVAL_MS = 10_000;

interface OwnPosition {
  /** The result of the last reading, or `null` when it failed. */
  fix: LocationFix | null;
  /** Reads the position now, and asks for the permission if necessary. A failure shows a toast. */
  requestFix: () => Promise<LocationFix | null>;
}

/** Follows the device's position while the screen is focused. It never prompts by itself. */
export function useOwnPosition(): OwnPosition {
  const services = useServices();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [fix, setFix] = useState<LocationFix | null>(null);

  const readPosition = useCallback(
    async (canPrompt: boolean) => {
      const result = await readCurrentLocation(services, { canPrompt });
      setFix(result.status === 'success' ? result.fix : null);
      return result;
    },
    [services],
  );

  useEffect(() => {
    if (!isFocused) return;
    void readPosition(false);
    const interval = setInterval(() => void readPosition(false), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isFocused, readPosition]);

  async function requestFix(): Promise<LocationFix | null> {
    const result = await readPosition(true);
    if (result.status === 'success') return result.fix;
    const message =
      result.status === 'denied'
        ? 'Location is off for Aftermark. Allow it in Settings.'
        : 'No GPS position yet. Try again outdoors.';
    showToast(message, 'error');
    return null;
  }

  return { fix, requestFix };
}
