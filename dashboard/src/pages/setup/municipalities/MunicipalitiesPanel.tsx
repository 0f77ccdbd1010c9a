import { formatPosition, type Municipality } from '@aftermark/domain';
import { Badge, Button, Group, Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import {
  IoAdd,
  IoBusinessOutline,
  IoCreateOutline,
  IoDownloadOutline,
  IoEyeOffOutline,
  IoEyeOutline,
} from 'react-icons/io5';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { ActionMenu } from '../../../components/ActionMenu';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../../components/DataTable';
import { Panel } from '../../../components/Panel';
import { QueryState } from '../../../components/QueryState';
import { MunicipalityDialog } from './MunicipalityDialog';
import { PlaceImportDialog } from './PlaceImportDialog';

function MunicipalityActions({ municipality }: { municipality: Municipality }): ReactNode {
  const { id, name, active } = municipality;
  const municipalities = useApiQuery('listMunicipalities', {}).data?.municipalities ?? [];
  const [isEditing, editDialog] = useDisclosure();
  const { mutate } = useApiMutation('updateMunicipality', {
    getSuccessMessage: updated =>
      updated.active ? `${name} is active again.` : `${name} no longer appears on new forms.`,
  });
  return (
    <>
      <ActionMenu label={`Actions for ${name}`} variant="subtle">
        <Menu.Item leftSection={<IoCreateOutline />} onClick={editDialog.open}>
          Edit
        </Menu.Item>
        <Menu.Item
          leftSection={active ? <IoEyeOffOutline /> : <IoEyeOutline />}
          onClick={() => mutate({ params: { id }, body: { active: !active } })}
        >
          {active ? 'Deactivate' : 'Reactivate'}
        </Menu.Item>
      </ActionMenu>
      {isEditing && (
        <MunicipalityDialog
          municipality={municipality}
          municipalities={municipalities}
          onClose={editDialog.close}
        />
      )}
    </>
  );
}

const COLUMNS: Column<Municipality>[] = [
  { header: 'Municipality', renderCell: ({ name }) => <Text fw={600}>{name}</Text> },
  { header: 'County', renderCell: ({ county }) => county },
  {
    header: 'Center',
    visibleFrom: 'md',
    renderCell: municipality => <Text c="dimmed">{formatPosition(municipality, 4)}</Text>,
  },
  {
    header: 'Status',
    renderCell: ({ active }) => (
      <Badge color={active ? 'success' : 'mutedText'}>{active ? 'Active' : 'Deactivated'}</Badge>
    ),
  },
  {
    ...ACTIONS_COLUMN,
    renderCell: municipality => <MunicipalityActions municipality={municipality} />,
  },
];

export function MunicipalitiesPanel(): ReactNode {
  const municipalitiesQuery = useApiQuery('listMunicipalities', {});
  const [isCreating, creationDialog] = useDisclosure();
  const [isImporting, importDialog] = useDisclosure();
  return (
    <Panel
      title="Municipalities"
      isFlush
      actions={
        <Group gap="xs">
          <Button variant="default" leftSection={<IoDownloadOutline />} onClick={importDialog.open}>
            Import from Census
          </Button>
          <Button leftSection={<IoAdd />} onClick={creationDialog.open}>
            Add municipality
          </Button>
        </Group>
      }
    >
      <QueryState query={municipalitiesQuery}>
        {({ municipalities }) => (
          <>
            <DataTable
              label="Municipalities"
              columns={COLUMNS}
              rows={municipalities}
              emptyState={{
                icon: IoBusinessOutline,
                title: 'No municipalities yet',
                description:
                  'Import your county’s list from the Census, or add them one at a time.',
              }}
            />
            {isCreating && (
              <MunicipalityDialog municipalities={municipalities} onClose={creationDialog.close} />
            )}
            {isImporting && <PlaceImportDialog onClose={importDialog.close} />}
          </>
        )}
      </QueryState>
    </Panel>
  );
}
