import {
  municipalityFormSchema,
  toMunicipalityFormValues,
  type MunicipalityFormValues,
  type Position,
} from '@aftermark/domain';
import { useTransition, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { MiniMap } from '../../components/map/MiniMap';
import { PreciseLocationNotice } from '../../components/PreciseLocation';
import { Button, Caption, Column, SectionTitle } from '../../components/ui';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { AdminTextField } from './AdminForm';

// The numeric keypads of iOS have no minus sign.
const COORDINATE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const centerSchema = municipalityFormSchema.pick({ lat: true, lng: true });

/** Edits `lat` and `lng` of the enclosing `AdminForm` by GPS, on the map or as text. */
export function MunicipalityCenterFields(): ReactNode {
  const { setValue } = useFormContext<MunicipalityFormValues>();
  const center = centerSchema.safeParse(useWatch()).data;
  const { isApproximate, requestFix } = useOwnPosition();
  const [isLocating, startLocating] = useTransition();

  function changeCenter(position: Position): void {
    const values = toMunicipalityFormValues(position);
    for (const name of ['lat', 'lng'] as const) {
      setValue(name, values[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  async function locateDevice(): Promise<void> {
    const fix = await requestFix();
    if (fix) changeCenter(fix);
  }

  return (
    <>
      <Column gap="sm">
        <SectionTitle>Center of town</SectionTitle>
        <Caption>A new form’s pin starts here when GPS is off.</Caption>
        {center && <MiniMap position={center} onPinMove={changeCenter} />}
        <Button
          label="Use my location"
          icon="navigate"
          variant="secondary"
          isCompact
          isLoading={isLocating}
          onPress={() => startLocating(locateDevice)}
        />
        {isApproximate && (
          <PreciseLocationNotice alternative="You can also type the coordinates." />
        )}
      </Column>
      <AdminTextField
        name="lat"
        label="Latitude"
        isRequired
        placeholder="Like 44.2601"
        keyboardType={COORDINATE_KEYBOARD}
      />
      <AdminTextField
        name="lng"
        label="Longitude"
        isRequired
        placeholder="Like -72.5754"
        keyboardType={COORDINATE_KEYBOARD}
      />
    </>
  );
}
