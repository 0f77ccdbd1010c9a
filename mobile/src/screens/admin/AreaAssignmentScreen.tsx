import { AUTHOR_ROLES, toggleItem, type Member, type SurveyArea } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { QueryFallback } from '../../components/QueryFallback';
import { CheckboxRow, EmptyState, Field, Notice } from '../../components/ui';
import { useListAreasQuery, useReassignAreaMutation } from '../../store/streetEndpoints';
import type { RootScreenProps } from '../../types/navigation';
import { AdminForm } from './AdminForm';
import { AdminScreenFrame } from './AdminScreenFrame';
import { useMembers } from './useMembers';

interface AssignmentFormProps {
  area: SurveyArea;
  areas: SurveyArea[];
  members: Member[];
}

function AssignmentForm({ area, areas, members }: AssignmentFormProps): ReactNode {
  const [reassignArea] = useReassignAreaMutation();
  const [version, setVersion] = useState(area.version);
  const form = useForm({ defaultValues: { assigneeIds: area.assigneeIds } });
  const { field, fieldState } = useController({ control: form.control, name: 'assigneeIds' });
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const options = members.filter(
    ({ id, active, role }) =>
      (active && AUTHOR_ROLES.includes(role)) || area.assigneeIds.includes(id),
  );

  function describeOtherAreas(memberId: string): string {
    const names = areas
      .filter(other => other !== area && other.assigneeIds.includes(memberId))
      .map(other => other.name);
    return names.length > 0 ? `Also has ${names.join(', ')}` : 'No other area';
  }

  function loadCurrentArea(): void {
    form.reset({ assigneeIds: area.assigneeIds });
    setVersion(area.version);
  }

  return (
    <AdminForm
      title={area.name}
      form={form}
      submitLabel="Save assignment"
      saveValues={async ({ assigneeIds }) => {
        await reassignArea({ id: area.id, version, assigneeIds }).unwrap();
        return `${area.name} was saved. Phones get it at their next sync.`;
      }}
    >
      {area.version !== version && !isSubmitting && !isSubmitSuccessful && (
        <Notice
          tone="warning"
          title="Changed since you opened it"
          message={`It is now assigned to ${area.assigneeNames.join(', ') || 'nobody'}.`}
          action={{ label: 'Start from that', onPress: loadCurrentArea }}
        />
      )}
      <Field label="Assigned to" role="group" error={fieldState.error?.message}>
        {options.map(({ id, displayName }) => (
          <CheckboxRow
            key={id}
            label={displayName}
            description={describeOtherAreas(id)}
            isChecked={field.value.includes(id)}
            onPress={() => field.onChange(toggleItem(field.value, id))}
          />
        ))}
      </Field>
    </AdminForm>
  );
}

export function AreaAssignmentScreen({ route }: RootScreenProps<'AreaAssignment'>): ReactNode {
  const areasQuery = useListAreasQuery(route.params.incidentId);
  const membersQuery = useMembers();
  const areas = areasQuery.data ?? [];
  const area = areas.find(({ id }) => id === route.params.areaId);
  if (area && membersQuery.data)
    return <AssignmentForm area={area} areas={areas} members={membersQuery.data} />;
  return (
    <AdminScreenFrame title={area?.name ?? 'Area'}>
      <QueryFallback query={area ? membersQuery : areasQuery}>
        <EmptyState icon="flag-outline" tone="neutral" title="This area was deleted" />
      </QueryFallback>
    </AdminScreenFrame>
  );
}
