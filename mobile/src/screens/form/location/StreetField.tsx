import { formatAddress, joinDetails, type AddressPoint } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Column, RadioRow } from '../../../components/ui';
import { useMunicipalityName } from '../../../hooks/useReferenceData';
import { useListAddressSuggestionsQuery } from '../../../store/addressEndpoints';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm } from '../FormContext';
import { useLiveState } from '../useLiveFields';

const MIN_SEARCH_LENGTH = 2;

interface StreetFieldProps {
  onChoose: (point: AddressPoint) => void;
  /** Shown under the field while there are no suggestions. */
  fallback?: ReactNode;
}

function Suggestion({ point, onChoose }: StreetFieldProps & { point: AddressPoint }): ReactNode {
  const municipalityName = useMunicipalityName(point.municipalityId);
  return (
    <RadioRow
      label={formatAddress(point)}
      description={joinDetails([municipalityName, point.postalCode])}
      icon="location-outline"
      isChecked={false}
      onPress={() => onChoose(point)}
    />
  );
}

function SuggestionList({
  text,
  onChoose,
  fallback,
}: StreetFieldProps & { text: string }): ReactNode {
  const { lat, lng } = useAssessmentForm().fields;
  const position = lat === null || lng === null ? null : { lat, lng };
  const { data: points = [] } = useListAddressSuggestionsQuery({ text, position });
  if (points.length === 0) return fallback;
  return (
    <Column gap="xs" role="radiogroup" aria-label="Suggestions">
      {points.map(point => (
        <Suggestion key={point.addressPointId} point={point} onChoose={onChoose} />
      ))}
    </Column>
  );
}

export function StreetField({ onChoose, fallback }: StreetFieldProps): ReactNode {
  const { scrollToField } = useAssessmentForm();
  const { street, addressPointId } = useLiveState().values;
  const [hasTyped, setHasTyped] = useState(false);
  const searchText = street?.trim() ?? '';
  const isSearching = hasTyped && searchText.length >= MIN_SEARCH_LENGTH && addressPointId === null;

  function chooseSuggestion(point: AddressPoint): void {
    Keyboard.dismiss();
    onChoose(point);
  }

  return (
    <Column gap="xs">
      <FormTextField
        name="street"
        isRequired
        autoCapitalize="words"
        placeholder="Like 12 Oak St"
        onChangeText={() => setHasTyped(true)}
        onFocus={() => scrollToField('street')}
      />
      {isSearching ? (
        <SuggestionList text={searchText} onChoose={chooseSuggestion} fallback={fallback} />
      ) : (
        fallback
      )}
    </Column>
  );
}
