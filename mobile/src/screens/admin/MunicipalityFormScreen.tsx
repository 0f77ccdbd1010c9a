import {
  createEntitySaver,
  findCenterQuestion,
  municipalityFormSchema,
  toMunicipalityFormValues,
  type Municipality,
  type MunicipalityValues,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Notice } from '../../components/ui';
import { useServices } from '../../hooks/useRuntime';
import { useSaveMunicipalityMutation } from '../../store/adminEndpoints';
import { useListStoredMunicipalitiesQuery } from '../../store/referenceEndpoints';
import type { RootScreenProps } from '../../types/navigation';
import { AdminForm, AdminTextField } from './AdminForm';
import { AdminScreenFrame } from './AdminScreenFrame';
import { MunicipalityCenterFields } from './MunicipalityCenterFields';

interface MunicipalityFormProps {
  municipality: Municipality | undefined;
  municipalities: Municipality[];
}

export function MunicipalityFormScreen({ route }: RootScreenProps<'MunicipalityForm'>): ReactNode {
  const query = useListStoredMunicipalitiesQuery();
  if (!query.data) {
    return (
      <AdminScreenFrame title="Municipality">
        <QueryFallback query={query} />
      </AdminScreenFrame>
    );
  }
  return (
    <MunicipalityForm
      municipality={query.data.find(({ id }) => id === route.params?.municipalityId)}
      municipalities={query.data}
    />
  );
}

function MunicipalityForm({ municipality, municipalities }: MunicipalityFormProps): ReactNode {
  const [saveMunicipality] = useSaveMunicipalityMutation();
  const { ids } = useServices();
  const sendRequest = (input: Parameters<typeof saveMunicipality>[0]): Promise<Municipality> =>
    saveMunicipality(input).unwrap();
  const [saveValues] = useState(() =>
    createEntitySaver<MunicipalityValues>(municipality, ids.createUuid(), sendRequest, sendRequest),
  );
  const form = useForm({
    resolver: zodResolver(municipalityFormSchema),
    defaultValues: toMunicipalityFormValues(municipality ?? { county: municipalities[0]?.county }),
  });
  return (
    <AdminForm
      title={municipality ? 'Edit municipality' : 'New municipality'}
      form={form}
      submitLabel={municipality ? 'Save changes' : 'Add municipality'}
      findQuestion={values => findCenterQuestion(values, municipalities)}
      saveValues={async values => {
        await saveValues(values, municipality);
        return `${values.name} was ${municipality ? 'saved' : 'added'}.`;
      }}
      secondaryAction={municipality && <ActivationButton municipality={municipality} />}
    >
      {municipality?.active === false && (
        <Notice title="Deactivated" message="New forms do not offer this municipality." />
      )}
      <AdminTextField
        name="name"
        label="Name"
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <AdminTextField
        name="county"
        label="County"
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MunicipalityCenterFields />
    </AdminForm>
  );
}

function ActivationButton({
  municipality: { id, name, active },
}: {
  municipality: Municipality;
}): ReactNode {
  const [saveMunicipality] = useSaveMunicipalityMutation();
  const confirmation = {
    title: `Deactivate ${name}?`,
    message: 'It disappears from new forms. Its assessments stay and still count.',
  };
  return (
    <ActionButton
      label={active ? 'Deactivate' : 'Reactivate'}
      icon={active ? 'remove-circle-outline' : 'refresh'}
      confirmation={active ? confirmation : undefined}
      runAction={() => saveMunicipality({ params: { id }, body: { active: !active } })}
      successMessage={`${name} was ${active ? 'deactivated' : 'reactivated'}.`}
    />
  );
}
