import {
  municipalityFormSchema,
  toMunicipalityFormValues,
  type Municipality,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { QueryFallback } from '../../components/QueryFallback';
import { Notice } from '../../components/ui';
import {
  useCreateMunicipalityMutation,
  useUpdateMunicipalityMutation,
} from '../../store/adminEndpoints';
import { useMunicipalitiesQuery } from '../../store/referenceEndpoints';
import type { RootScreenProps } from '../../types/navigation';
import { ActionButton } from './ActionButton';
import { AdminForm, AdminTextField } from './AdminForm';
import { AdminScreenFrame } from './AdminScreenFrame';
import { MunicipalityCenterFields } from './MunicipalityCenterFields';

interface MunicipalityFormProps {
  municipality: Municipality | undefined;
  defaultCounty: string | undefined;
}

export function MunicipalityFormScreen({ route }: RootScreenProps<'MunicipalityForm'>): ReactNode {
  const query = useMunicipalitiesQuery();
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
      defaultCounty={query.data[0]?.county}
    />
  );
}

function MunicipalityForm({ municipality, defaultCounty }: MunicipalityFormProps): ReactNode {
  const [createMunicipality] = useCreateMunicipalityMutation();
  const [updateMunicipality] = useUpdateMunicipalityMutation();
  const form = useForm({
    resolver: zodResolver(municipalityFormSchema),
    defaultValues: toMunicipalityFormValues(municipality ?? { county: defaultCounty }),
  });
  return (
    <AdminForm
      title={municipality ? 'Edit municipality' : 'New municipality'}
      form={form}
      submitLabel={municipality ? 'Save changes' : 'Add municipality'}
      saveValues={async body => {
        const request = municipality
          ? updateMunicipality({ params: { id: municipality.id }, body })
          : createMunicipality({ body });
        await request.unwrap();
        return `${body.name} was ${municipality ? 'saved' : 'added'}.`;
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
  const [updateMunicipality] = useUpdateMunicipalityMutation();
  const confirmation = {
    title: `Deactivate ${name}?`,
    message: 'It disappears from new forms. Its assessments stay and still count.',
  };
  return (
    <ActionButton
      label={active ? 'Deactivate' : 'Reactivate'}
      icon={active ? 'remove-circle-outline' : 'refresh'}
      confirmation={active ? confirmation : undefined}
      runAction={() => updateMunicipality({ params: { id }, body: { active: !active } })}
      successMessage={`${name} was ${active ? 'deactivated' : 'reactivated'}.`}
    />
  );
}
