import { getPinPosition, type MapAddress } from '@aftermark/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import {
  useLazyListNearbyAddressesQuery,
  useListNearbyAddressesQuery,
} from '../../../store/addressEndpoints';
import type { MarkedNearbyAddress } from '../../../types/addresses';
import { selectData, useEditorContext } from '../FormContext';
import { useDeviceLocation, type DeviceLocationStatus } from './useDeviceLocation';

export interface LocationEditor {
  deviceStatus: DeviceLocationStatus;
  /** `null` when they cannot be looked up now; `undefined` until the pin has been placed. */
  nearbyAddresses: MarkedNearbyAddress[] | null | undefined;
  locateDevice(): Promise<void>;
  chooseMapAddress(address: MapAddress): Promise<void>;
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
