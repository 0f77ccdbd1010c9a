import { getPinPosition, type MapAddress } from '@aftermark/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useRuntime';
import type { LocationFix, LocationReading } from '../../../services/Geolocator';
import {
  useLazyListNearbyAddressesQuery,
  useListNearbyAddressesQuery,
} from '../../../store/addressEndpoints';
import type { MarkedNearbyAddress } from '../../../types/addresses';
import { readCurrentLocation } from '../../../usecases/readCurrentLocation';
import { selectData, useEditorContext } from '../FormContext';

export interface LocationEditor {
  deviceStatus: DeviceLocationStatus;
  /** `null` when they cannot be looked up now; `undefined` until the pin has been placed. */
  nearbyAddresses: MarkedNearbyAddress[] | null | undefined;
  locateDevice(): Promise<void>;
  chooseMapAddress(address: MapAddress): Promise<void>;
}

type DeviceLocationStatus = 'idle' | 'locating' | LocationReading['status'];

interface DeviceLocation {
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
function useDeviceLocation(onInitialFix: (fix: LocationFix) => void): DeviceLocation {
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

/** Passes the device's position and the addresses near the pin to the form's reducer. */
export function useLocationEditor(): LocationEditor {
  const { assessmentId, storedAssessment, fields, applyAction } = useEditorContext();
  const [lookUpAddresses] = useLazyListNearbyAddressesQuery({ selectFromResult: selectData });
  const { incidentId } = fields;
  const pin = getPinPosition(fields);
  const { data: nearbyAddresses } = useListNearbyAddressesQuery(
    pin ? { position: pin, incidentId, assessmentId } : skipToken,
    { selectFromResult: selectData },
  );

  const { status: deviceStatus, requestFix } = useDeviceLocation(fix => {
    // A draft may be reopened far from its property.
    if (!storedAssessment) applyAction({ type: 'receiveFix', fix });
  });

  useEffect(() => {
    if (nearbyAddresses === undefined) return;
    applyAction(
      nearbyAddresses
        ? { type: 'receiveNearestAddress', point: nearbyAddresses[0] ?? null }
        : { type: 'receiveLookupFailure' },
    );
  }, [applyAction, nearbyAddresses]);

  async function locateDevice(): Promise<void> {
    const fix = await requestFix();
    if (!fix) return;
    applyAction({ type: 'locateDevice', fix });
    const query = { position: { lat: fix.lat, lng: fix.lng }, incidentId, assessmentId };
    const { data: addresses } = await lookUpAddresses(query);
    if (!addresses) return;
    applyAction({ type: 'receiveNearestAddress', point: addresses[0] ?? null, shouldFill: true });
  }

  // The lookup gives a building without a unit where its points have several.
  async function chooseMapAddress({ street, lat, lng }: MapAddress): Promise<void> {
    const { data } = await lookUpAddresses({ position: { lat, lng }, incidentId, assessmentId });
    const point = data?.find(address => address.street === street);
    if (point) applyAction({ type: 'chooseAddress', point });
  }

  return {
    chooseMapAddress,
    deviceStatus,
    nearbyAddresses: pin ? nearbyAddresses : undefined,
    locateDevice,
  };
}
