import type { Municipality } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice, Select } from '../../../components/ui';
import { useMunicipalitiesQuery } from '../../../store/referenceEndpoints';
import { FormField } from '../fields/FormField';
import { useAssessmentForm } from '../FormContext';
import { useLiveFields } from '../useLiveFields';

interface MunicipalityFieldProps {
  isConfirmed: boolean;
  onChoose: (municipality: Municipality) => void;
}

export function MunicipalityField({ isConfirmed, onChoose }: MunicipalityFieldProps): ReactNode {
  const { openSectionAfter } = useAssessmentForm();
  const { street, municipalityId } = useLiveFields(['street']);
  const { data = [], isSuccess } = useMunicipalitiesQuery();
  // A draft keeps a municipality that was deactivated after it was chosen.
  const municipalities = data.filter(({ id, active }) => active || id === municipalityId);
  const current = municipalities.find(({ id }) => id === municipalityId);
  const needsConfirmation = !isConfirmed && street !== null && municipalities.length > 1;

  function chooseById(chosenId: string): void {
    const municipality = municipalities.find(({ id }) => id === chosenId);
    if (municipality) onChoose(municipality);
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
      {needsConfirmation && current && (
        <Notice
          tone="accent"
          icon="help-circle-outline"
          message={`Is this address in ${current.name}? If not, choose its municipality above.`}
          action={{
            label: `Yes, ${current.name}`,
            onPress() {
              onChoose(current);
              openSectionAfter('location');
            },
          }}
        />
      )}
    </>
  );
}
