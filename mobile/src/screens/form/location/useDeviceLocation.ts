import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useRuntime';
import type { LocationFix, LocationReading } from '../../../services/Geolocator';
import { readCurrentLocation } from '../../../usecases/readCurrentLocation';

export type DeviceLocationStatus = 'idle' | 'locating' | LocationReading['status'];

export interface DeviceLocation {
  status: DeviceLocationStatus;
  /** May show the permission prompt. Resolves to `null` without a fix, or after unmounting. */
  requestFix(): Promise<LocationFix | null>;
}

function isPermissionFailure(status: DeviceLocationStatus): boolean {
  return status === 'denied' || status === 'approximate';
}

/**
 * When the permission exists, reads the position on mount and passes it to `onInitialFix`.
 * Without it, tries again on each return from the system settings.
 */
export function useDeviceLocation(onInitialFix: (fix: LocationFix) => void): DeviceLocation {
  const services = useServices();
  const [status, setStatus] = useState<DeviceLocationStatus>('idle');
  const isMounted = useRef(false);

  const handleInitialResult = useEffectEvent((result: LocationReading) => {
    if (!isMounted.current) return;
    if (result.status === 'success') onInitialFix(result.fix);
    if (isPermissionFailure(result.status) || isPermissionFailure(status)) setStatus(result.status);
  });

  useEffect(() => {
    isMounted.current = true;
    void readCurrentLocation(services, { canPrompt: false }).then(handleInitialResult);
    return () => {
      isMounted.current = false;
    };
  }, [services]);

  useEffect(() => {
    if (!isPermissionFailure(status)) return;
    return services.lifecycle.subscribeToForeground(isForeground => {
      if (isForeground)
        void readCurrentLocation(services, { canPrompt: false }).then(handleInitialResult);
    });
  }, [services, status]);

  return {
    status,
    async requestFix() {
      setStatus('locating');
      const result = await readCurrentLocation(services, { canPrompt: true });
      setStatus(result.status);
      return result.status === 'success' && isMounted.current ? result.fix : null;
    },
  };
}
