import { describeLicense } from '@aftermark/domain';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoShieldCheckmark } from 'react-icons/io5';
import { Panel } from '../../components/Panel';
import { useSession } from '../../session/SessionContext';
import { getCssColor } from '../../theme/mantineTheme';

export function LicensePanel(): ReactNode {
  const { organization } = useSession();
  return (
    <Panel title="License">
      <Group gap="sm" wrap="nowrap">
        <IoShieldCheckmark size={36} color={getCssColor('success')} />
        <div>
          <Text fw={600}>{organization.name}</Text>
          <Text c="dimmed">{describeLicense(organization, Date.now())}</Text>
        </div>
      </Group>
      <Text c="dimmed" mt="md" maw="42rem">
        Whoever runs your Aftermark server renews the license. If it expires, this dashboard closes
        and phones can't start new assessments. Nothing is deleted, and unsent work uploads after
        the renewal.
      </Text>
    </Panel>
  );
}
