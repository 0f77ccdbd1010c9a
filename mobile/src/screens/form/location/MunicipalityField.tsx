import type { ReactNode } from 'react';
import { Notice, Select } from '../../../components/ui';
import { useListMunicipalitiesQuery } from '../../../store/referenceEndpoints';
import { FormField } from '../fields/FormField';
import { useEditorContext } from '../FormContext';

export function MunicipalityField(): ReactNode {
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
