import { ROLE_DESCRIPTIONS, ROLE_LABELS, ROLES, type User } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field, RadioRow } from '../../components/ui';

/** Edits the value `role` of the enclosing `AdminForm`. */
export function RoleField(): ReactNode {
  const { field, fieldState } = useController<Pick<User, 'role'>>({ name: 'role' });
  return (
    <Field label="Role" role="radiogroup" error={fieldState.error?.message}>
      {ROLES.map(role => (
        <RadioRow
          key={role}
          label={ROLE_LABELS[role]}
          description={ROLE_DESCRIPTIONS[role]}
          isChecked={role === field.value}
          onPress={() => field.onChange(role)}
        />
      ))}
    </Field>
  );
}
