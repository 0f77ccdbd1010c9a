import {
  createEntitySaver,
  createOptions,
  findStartDateQuestion,
  HAZARD_TYPE_LABELS,
  incidentFormSchema,
  toIncidentFormValues,
  type Incident,
  type IncidentFormValues,
  type IncidentValues,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { formatISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../../api/useApiMutation';
import { Caption } from '../../../components/Caption';
import { FormDialog, getFieldProps } from '../../../components/FormDialog';

const HAZARD_OPTIONS = [{ value: '', label: 'Choose' }, ...createOptions(HAZARD_TYPE_LABELS)];
const MUTATION_OPTIONS = { hasInlineError: true, getSuccessMessage: () => 'Incident saved.' };

interface IncidentDialogProps {
  /** Omit to create an incident. */
  incident?: Incident;
  onClose: () => void;
}

export function IncidentDialog({ incident, onClose }: IncidentDialogProps): ReactNode {
  const { mutateAsync: sendCreation } = useApiMutation('createIncident', MUTATION_OPTIONS);
  const { mutateAsync: sendUpdate } = useApiMutation('updateIncident', MUTATION_OPTIONS);
  const [saveValues] = useState(() =>
    createEntitySaver<IncidentValues>(incident, createUuid(), sendCreation, sendUpdate),
  );
  const form = useForm<IncidentFormValues, unknown, IncidentValues>({
    resolver: zodResolver(incidentFormSchema),
    defaultValues: {
      ...toIncidentFormValues(incident, Date.now()),
      // A date input requires ISO 8601.
      startDate: incident?.startDate ?? formatISO(Date.now(), { representation: 'date' }),
    },
  });

  return (
    <FormDialog
      title={incident ? 'Edit incident' : 'New incident'}
      submitLabel="Save"
      form={form}
      findQuestion={values => findStartDateQuestion(values, incident, Date.now())}
      onSubmit={values => saveValues(values, incident)}
      onClose={onClose}
    >
      <TextInput data-autofocus label="Name" autoComplete="off" {...getFieldProps(form, 'name')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect label="Hazard" data={HAZARD_OPTIONS} {...getFieldProps(form, 'hazardType')} />
        <TextInput label="Start date" type="date" {...getFieldProps(form, 'startDate')} />
        <TextInput
          label="Population"
          placeholder="Optional"
          inputMode="numeric"
          {...getFieldProps(form, 'population')}
        />
        <TextInput
          label="Per-capita indicator"
          placeholder="Optional"
          inputMode="decimal"
          leftSection="$"
          {...getFieldProps(form, 'perCapitaIndicator')}
        />
      </SimpleGrid>
      <Caption>
        The report compares public damage per resident with the indicator, which FEMA changes each
        October.
      </Caption>
    </FormDialog>
  );
}
