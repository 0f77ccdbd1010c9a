import { getPinChanges, type AddressPoint } from '@aftermark/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { MiniMap } from '../../../components/map/MiniMap';
import { Button, Column, FieldError } from '../../../components/ui';
import { LikelyDuplicateNotice } from '../duplicates/LikelyDuplicateNotice';
import { FieldRow } from '../fields/FieldLayout';
import { FormField } from '../fields/FormField';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm } from '../FormContext';
import { FormSection } from '../FormSection';
import { AddressLookupNotice, PositionNotice } from './LocationNotices';
import { MunicipalityField } from './MunicipalityField';
import { NearbyAddressList } from './NearbyAddressList';
import { StreetField } from './StreetField';
import { useLocationEditor } from './useLocationEditor';

/** `isAnotherUnit` marks a form that starts with the address of the previous record. */
export function LocationSection({ isAnotherUnit }: { isAnotherUnit: boolean }): ReactNode {
  const { fields, openSectionId, changeValues, openSectionAfter, scrollToField } =
    useAssessmentForm();
  const editor = useLocationEditor();
  const { lat, lng, street, municipalityId } = fields;

  // The county's own units are listed under the address, at the top of the section.
  const needsUnitLabel =
    isAnotherUnit &&
    editor.nearbyAddresses !== undefined &&
    !editor.nearbyAddresses?.some(address => address.street === street && address.units.length > 0);
  const revealUnitField = useEffectEvent(() => scrollToField('street'));
  useEffect(() => {
    if (needsUnitLabel) revealUnitField();
  }, [needsUnitLabel]);

  function chooseAddressAndContinue(point: AddressPoint): void {
    editor.chooseAddress(point);
    if (point.municipalityId === null) scrollToField('street');
    else openSectionAfter('location');
  }

  return (
    <>
      <FormSection id="location" isIncomplete={!street || !municipalityId || lat === null}>
        <FormField name="lat">
          {({ error }) => (
            <Column gap="sm">
              {lat !== null && lng !== null && (
                <MiniMap
                  position={{ lat, lng }}
                  accuracyM={fields.locationAccuracyM}
                  onPinMove={position => changeValues(getPinChanges(position, 'pin'))}
                />
              )}
              <Button
                label="Use my location"
                icon="navigate"
                variant="secondary"
                isCompact
                isLoading={editor.deviceStatus === 'locating'}
                onPress={editor.locateDevice}
              />
              {error ? <FieldError message={error} /> : null}
            </Column>
          )}
        </FormField>
        <PositionNotice deviceStatus={editor.deviceStatus} />
        {editor.nearbyAddresses?.length ? (
          <NearbyAddressList
            addresses={editor.nearbyAddresses}
            onChooseBuilding={editor.chooseAddress}
            onChoose={chooseAddressAndContinue}
          />
        ) : (
          <AddressLookupNotice addresses={editor.nearbyAddresses} />
        )}
        <StreetField onChoose={editor.chooseAddress} />
        <FieldRow>
          <FormTextField
            name="unit"
            isInRow
            autoCapitalize="words"
            placeholder={isAnotherUnit ? 'Like Apt 2' : 'Optional'}
          />
          <FormTextField name="postalCode" isInRow inputMode="numeric" />
        </FieldRow>
        <LikelyDuplicateNotice />
        <MunicipalityField
          isConfirmed={editor.isMunicipalityConfirmed}
          onChoose={editor.chooseMunicipality}
        />
      </FormSection>
      {openSectionId !== 'location' && <LikelyDuplicateNotice />}
    </>
  );
}
