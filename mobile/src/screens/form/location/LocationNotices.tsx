import { formatDistance, GEOCODE_RADIUS_M, isPositionInaccurate } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { PreciseLocationNotice } from '../../../components/PreciseLocation';
import { Notice } from '../../../components/ui';
import { useServices } from '../../../hooks/useRuntime';
import { useGetAddressAvailabilityQuery } from '../../../store/addressEndpoints';
import { useAssessmentForm } from '../FormContext';
import type { LocationEditor } from './useLocationEditor';

export function PositionNotice({ deviceStatus }: Pick<LocationEditor, 'deviceStatus'>): ReactNode {
  const { fields } = useAssessmentForm();
  const { sharing } = useServices();
  if (deviceStatus === 'denied') {
    return (
      <Notice
        icon="location-outline"
        message="Location is off for Aftermark. Type the address and drag the pin to the property."
        action={{ label: 'Open Settings', onPress: sharing.openAppSettings }}
      />
    );
  }
  if (deviceStatus === 'approximate') {
    return <PreciseLocationNotice alternative="You can also type the address and drag the pin." />;
  }
  if (deviceStatus === 'timeout' || deviceStatus === 'unavailable') {
    return (
      <Notice
        tone="warning"
        icon="warning"
        message="No current GPS position. Check that location is on and try again in the open, or drag the pin."
      />
    );
  }
  if (!isPositionInaccurate(fields)) return null;
  return (
    <Notice
      tone="warning"
      icon="warning"
      message={`Weak GPS: the pin may be off by ${formatDistance(fields.locationAccuracyM ?? 0)}. Check the address, drag the pin or try again.`}
    />
  );
}

/** Explains why there is no list of nearest addresses. */
export function AddressLookupNotice({
  addresses,
}: {
  addresses: LocationEditor['nearbyAddresses'];
}): ReactNode {
  const { data: availability } = useGetAddressAvailabilityQuery();
  if (addresses === undefined) return null;
  if (addresses === null) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="Address to verify"
        message="Addresses can’t be looked up right now. Type the address, or save a draft and it is filled in at the next connection."
      />
    );
  }
  return (
    <Notice
      icon="information-circle-outline"
      message={
        availability?.state === 'none'
          ? 'Your county has no address list in Aftermark. Type the address.'
          : `No listed address within ${formatDistance(GEOCODE_RADIUS_M)} of the pin. Type the address, or move the pin.`
      }
    />
  );
}
