import {
  createEntitySaver,
  createOptions,
  describeIncidentClosure,
  findStartDateQuestion,
  HAZARD_TYPE_LABELS,
  incidentFormSchema,
  toIncidentFormValues,
  type Incident,
  type IncidentFormValues,
  type IncidentValues,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Notice, Select } from '../../components/ui';
import { useServices } from '../../hooks/useRuntime';
import { useSaveIncidentMutation } from '../../store/adminEndpoints';
import { useListIncidentsQuery } from '../../store/referenceEndpoints';
import { useListUnfinishedIncidentsQuery } from '../../store/incidentEndpoints';
import type { RootScreenProps } from '../../types/navigation';
import { AdminForm, AdminTextField } from './AdminForm';
import { AdminScreenFrame } from './AdminScreenFrame';

const HAZARD_OPTIONS = createOptions(HAZARD_TYPE_LABELS);

export function IncidentFormScreen({ route }: RootScreenProps<'IncidentForm'>): ReactNode {
  const query = useListIncidentsQuery();
  return query.data ? (
    <IncidentForm incident={query.data.find(({ id }) => id === route.params?.incidentId)} />
  ) : (
    <AdminScreenFrame title="Incident">
      <QueryFallback query={query} />
    </AdminScreenFrame>
  );
}

function IncidentForm({ incident }: { incident: Incident | undefined }): ReactNode {
  const { clock, ids } = useServices();
  const [saveIncident] = useSaveIncidentMutation();
  const sendRequest = (input: Parameters<typeof saveIncident>[0]): Promise<Incident> =>
    saveIncident(input).unwrap();
  const [saveValues] = useState(() =>
    createEntitySaver<IncidentValues>(incident, ids.createUuid(), sendRequest, sendRequest),
  );
  const form = useForm<IncidentFormValues, unknown, IncidentValues>({
    resolver: zodResolver(incidentFormSchema),
    defaultValues: toIncidentFormValues(incident, clock.getTimeMs()),
  });
  return (
    <AdminForm
      title={incident ? 'Edit incident' : 'New incident'}
      form={form}
      submitLabel={incident ? 'Save changes' : 'Open incident'}
      findQuestion={values => findStartDateQuestion(values, incident, clock.getTimeMs())}
      saveValues={async values => {
        await saveValues(values, incident);
        return `${values.name} was ${incident ? 'saved' : 'opened'}.`;
      }}
      secondaryAction={incident && <OpenStateButton incident={incident} />}
    >
      {incident?.open === false && (
        <Notice title="Closed" message="Assessors can’t start assessments for this incident." />
      )}
      <AdminTextField
        name="name"
        label="Name"
        isRequired
        autoCapitalize="words"
        hint="Assessors see it on Home, and it heads the report."
      />
      <Controller
        control={form.control}
        name="hazardType"
        render={({ field, fieldState }) => (
          <Select
            label="Hazard"
            isRequired
            options={HAZARD_OPTIONS}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <AdminTextField
        name="startDate"
        label="Start date"
        isRequired
        placeholder="MM/DD/YYYY"
        keyboardType="numbers-and-punctuation"
      />
      <AdminTextField
        name="population"
        label="Population"
        placeholder="Optional"
        inputMode="numeric"
      />
      <AdminTextField
        name="perCapitaIndicator"
        label="Per-capita indicator"
        prefix="$"
        placeholder="Optional"
        inputMode="decimal"
        hint="With the population, the report compares public damage with FEMA’s county threshold."
      />
    </AdminForm>
  );
}

function OpenStateButton({ incident }: { incident: Incident }): ReactNode {
  const { id, name, open } = incident;
  const { data: unfinishedCounts } = useListUnfinishedIncidentsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [saveIncident] = useSaveIncidentMutation();
  return (
    <ActionButton
      label={open ? 'Close incident' : 'Reopen incident'}
      icon={open ? 'lock-closed-outline' : 'lock-open-outline'}
      confirmation={open ? describeIncidentClosure(incident, unfinishedCounts) : undefined}
      runAction={() => saveIncident({ params: { id }, body: { open: !open } })}
      successMessage={`${name} was ${open ? 'closed' : 'reopened'}.`}
    />
  );
}
