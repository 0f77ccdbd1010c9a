import { ROLE_DESCRIPTIONS, ROLE_LABELS, ROLES, type Role } from '@aftermark/domain';
import { Radio, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactNode {
  return (
    <Radio.Group label="Role" value={value} onChange={onChange}>
      <Stack gap="sm" mt="xxs">
        {ROLES.map(role => (
          <Radio
            key={role}
            size="md"
            value={role}
            label={ROLE_LABELS[role]}
            description={ROLE_DESCRIPTIONS[role]}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
