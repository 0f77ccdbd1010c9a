import {
  getAddressChanges,
  getMunicipalityChanges,
  getPinChanges,
  getPinPosition,
  hasTypedStreet,
  type AddressPoint,
  type LocationChanges,
  type Municipality,
} from '@aftermark/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useLazyNearbyAddressesQuery,
  useNearbyAddressesQuery,
} from '../../../store/addressEndpoints';
import type { MarkedNearbyAddress } from '../../../types/addresses';
import { selectData, useAssessmentForm } from '../FormContext';
import { useDeviceLocation, type DeviceLocationStatus } from './useDeviceLocation';

export interface LocationEditor {
  deviceStatus: DeviceLocationStatus;
  /** `null` when they cannot be looked up now; `undefined` until the pin has been placed. */
  nearbyAddresses: MarkedNearbyAddress[] | null | undefined;
  /** False while the municipality is only the form's default. */
  isMunicipalityConfirmed: boolean;
  locateDevice(): Promise<void>;
  chooseAddress(point: AddressPoint): void;
  chooseMunicipality(municipality: Municipality): void;
}

export function useLocationEditor(): LocationEditor {
  const { assessmentId, form, fields, autosaver, changeValues, prefillValues } =
    useAssessmentForm();
  const [lookUpAddresses] = useLazyNearbyAddressesQuery({ selectFromResult: selectData });
  // A draft may be reopened far from its property.
  const [isNewForm] = useState(() => !autosaver.hasDraft());
  const [isMunicipalityConfirmed, setIsMunicipalityConfirmed] = useState(fields.street !== null);
  const { incidentId } = fields;
  const pin = getPinPosition(fields);
  const { data: nearbyAddresses } = useNearbyAddressesQuery(
    pin ? { position: pin, incidentId, assessmentId } : skipToken,
    { selectFromResult: selectData },
  );

  const { status: deviceStatus, requestFix } = useDeviceLocation(fix => {
    if (isNewForm && !getPinPosition(form.getValues())) prefillValues(getPinChanges(fix, 'gps'));
  });

  const prefillBlankAddress = useEffectEvent((addresses: typeof nearbyAddresses) => {
    const values = form.getValues();
    const nearest = addresses?.[0];
    if (values.street) return;
    if (addresses === null) {
      prefillValues({ addressStatus: 'to_verify' });
    } else if (nearest && values.addressStatus === 'to_verify') {
      prefillValues(getAddressChanges(values, nearest));
    } else if (nearest?.municipalityId && isNewForm && !isMunicipalityConfirmed) {
      prefillValues({ municipalityId: nearest.municipalityId });
    }
  });
  useEffect(() => prefillBlankAddress(nearbyAddresses), [nearbyAddresses]);

  function chooseAddress(point: AddressPoint, pinChanges?: LocationChanges): void {
    changeValues({ ...getAddressChanges(form.getValues(), point), ...pinChanges });
    setIsMunicipalityConfirmed(point.municipalityId !== null);
  }

  async function locateDevice(): Promise<void> {
    const initialPointId = form.getValues('addressPointId');
    const fix = await requestFix();
    if (!fix) return;
    const pinChanges = getPinChanges(fix, 'gps');
    changeValues(pinChanges);
    const query = { position: { lat: fix.lat, lng: fix.lng }, incidentId, assessmentId };
    const { data: addresses } = await lookUpAddresses(query);
    // A fix can take seconds, in which the assessor may have picked an address.
    const values = form.getValues();
    const canFill = values.addressPointId === initialPointId && !hasTypedStreet(values);
    if (addresses?.[0] && canFill) chooseAddress(addresses[0], pinChanges);
  }

  return {
    deviceStatus,
    nearbyAddresses,
    isMunicipalityConfirmed,
    locateDevice,
    chooseAddress,
    chooseMunicipality(municipality) {
      changeValues(getMunicipalityChanges(form.getValues(), municipality));
      setIsMunicipalityConfirmed(true);
    },
  };
}
