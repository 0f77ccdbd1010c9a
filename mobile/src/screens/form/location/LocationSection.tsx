import { getCountyPoint, type AddressPoint, type DerivableName } from '@aftermark/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { MiniMap } from '../../../components/map/MiniMap';
import { Button, Column, FieldError, Notice, Select } from '../../../components/ui';
import { useListMunicipalitiesQuery } from '../../../store/referenceEndpoints';
import { AlreadyAssessedNotice } from '../duplicates/AlreadyAssessedNotice';
import { FieldRow } from '../fields/FieldLayout';
import { FormField } from '../fields/FormField';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm, useEditorContext } from '../FormContext';
import { FormSection } from '../FormSection';
import { useLiveState } from '../useLiveFields';
import { AddressQuestionNotice, useHasOpenQuestion } from './AddressQuestions';
import { AddressLookupNotice, PositionNotice } from './LocationNotices';
import { NearbyAddressList } from './NearbyAddressList';
import { StreetField } from './StreetField';
import { useLocationEditor } from './useLocationEditor';

/** A typed ZIP code stays when the address changes, so the county's is shown where it differs. */
function PostalCodeField(): ReactNode {
  const { values, sources } = useLiveState();
  const listedCode = getCountyPoint(sources)?.postalCode?.slice(0, 5);
  const typedCode = values.postalCode?.trim().slice(0, 5) ?? '';
  const hint =
    listedCode?.startsWith(typedCode) === false ? `The county lists ${listedCode}` : undefined;
  return <FormTextField name="postalCode" isInRow inputMode="numeric" hint={hint} />;
}

function MunicipalityField(): ReactNode {
  const { fields, applyAction } = useEditorContext();
  const { data = [], isSuccess } = useListMunicipalitiesQuery();
  // A draft keeps a municipality that was deactivated after it was chosen.
  const municipalities = data.filter(({ id, active }) => active || id === fields.municipalityId);

  function chooseById(chosenId: string): void {
    const municipality = municipalities.find(({ id }) => id === chosenId);
    if (municipality) applyAction({ type: 'chooseMunicipality', municipality });
  }

  return (
    <>
      <FormField name="municipalityId">
        {props => (
          <Select
            {...props}
            isRequired
            options={municipalities.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={chooseById}
          />
        )}
      </FormField>
      {isSuccess && municipalities.length === 0 && (
        <Notice
          tone="warning"
          icon="warning"
          message="Ask your administrator to add the municipalities. Until then you can save drafts."
        />
      )}
    </>
  );
}

export function LocationSection(): ReactNode {
  const {
    storedAssessment,
    state,
    fields,
    openSectionId,
    applyAction,
    openSectionAfter,
    scrollToField,
  } = useAssessmentForm();
  const editor = useLocationEditor();
  const hasOpenQuestion = useHasOpenQuestion();
  const isAnotherUnit = !storedAssessment && state.sources.template?.kind === 'another_unit';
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

  function chooseAddress(point: AddressPoint, replacedNames?: DerivableName[]): void {
    applyAction({ type: 'chooseAddress', point, replacedNames });
  }

  function chooseAddressAndContinue(point: AddressPoint, replacedNames?: DerivableName[]): void {
    chooseAddress(point, replacedNames);
    if (point.municipalityId === null) scrollToField('street');
    else openSectionAfter('location');
  }

  return (
    <>
      <FormSection
        id="location"
        isIncomplete={!street || !municipalityId || lat === null || hasOpenQuestion}
      >
        <FormField name="lat">
          {({ error }) => (
            <Column gap="sm">
              {lat !== null && lng !== null && (
                <MiniMap
                  position={{ lat, lng }}
                  accuracyM={fields.locationAccuracyM}
                  onPinMove={position => applyAction({ type: 'movePin', position })}
                  addressPosition={getCountyPoint(state.sources)}
                  onAddressPress={editor.chooseMapAddress}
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
            onChooseBuilding={chooseAddress}
            onChoose={chooseAddressAndContinue}
          />
        ) : (
          <AddressLookupNotice addresses={editor.nearbyAddresses} />
        )}
        <StreetField
          onChoose={chooseAddress}
          fallback={<AddressQuestionNotice kinds={['intended_address']} />}
        />
        <FieldRow>
          <FormTextField
            name="unit"
            isInRow
            autoCapitalize="words"
            placeholder={isAnotherUnit ? 'Like Apt 2' : 'Optional'}
          />
          <PostalCodeField />
        </FieldRow>
        <AlreadyAssessedNotice />
        <MunicipalityField />
        <AddressQuestionNotice
          kinds={['municipality', 'position']}
          onResolved={() => openSectionAfter('location')}
        />
      </FormSection>
      {openSectionId !== 'location' && <AddressQuestionNotice />}
      {openSectionId !== 'location' && <AlreadyAssessedNotice />}
    </>
  );
}
