import { formatAddress, type AddressPoint } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Column, RadioRow } from '../../../components/ui';
import { useMunicipalityName } from '../../../hooks/useReferenceData';
import { useAddressSuggestionsQuery } from '../../../store/addressEndpoints';
import { FormTextField } from '../fields/FormTextField';
import { useAssessmentForm } from '../FormContext';

const MIN_SEARCH_LENGTH = 2;

interface StreetFieldProps {
  onChoose: (point: AddressPoint) => void;
}

function Suggestion({ point, onChoose }: StreetFieldProps & { point: AddressPoint }): ReactNode {
  const municipalityName = useMunicipalityName(point.municipalityId);
  return (
    <RadioRow
      label={formatAddress(point)}
      description={[municipalityName, point.postalCode].filter(Boolean).join(' · ')}
      icon="location-outline"
      isChecked={false}
      onPress={() => onChoose(point)}
    />
  );
}

function SuggestionList({ text, onChoose }: StreetFieldProps & { text: string }): ReactNode {
  const { lat, lng } = useAssessmentForm().fields;
  const position = lat === null || lng === null ? null : { lat, lng };
  const { data: points = [] } = useAddressSuggestionsQuery({ text, position });
  if (points.length === 0) return null;
  return (
    <Column gap="xs" role="radiogroup" aria-label="Suggestions">
      {points.map(point => (
        <Suggestion key={point.addressPointId} point={point} onChoose={onChoose} />
      ))}
    </Column>
  );
}

export function StreetField({ onChoose }: StreetFieldProps): ReactNode {
  const { form, scrollToField } = useAssessmentForm();
  const [searchText, setSearchText] = useState('');
  const isSearching =
    searchText.length >= MIN_SEARCH_LENGTH && form.getValues('addressPointId') === null;

  function handleChangeText(text: string): void {
    setSearchText(text.trim());
    form.setValue('addressPointId', null);
    form.setValue('addressStatus', text.trim() === '' ? null : 'entered');
  }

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
        placeholder="House number and street"
        onChangeText={handleChangeText}
        onFocus={() => scrollToField('street')}
      />
      {isSearching && <SuggestionList text={searchText} onChoose={chooseSuggestion} />}
    </Column>
  );
}
