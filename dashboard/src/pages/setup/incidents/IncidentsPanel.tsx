import {
  describeIncidentClosure,
  formatDate,
  formatInteger,
  formatMoney,
  HAZARD_TYPE_LABELS,
  type Incident,
} from '@aftermark/domain';
import { Badge, Button, Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import {
  IoAdd,
  IoCreateOutline,
  IoLockClosedOutline,
  IoLockOpenOutline,
  IoThunderstormOutline,
} from 'react-icons/io5';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { ActionMenu } from '../../../components/ActionMenu';
import { Caption } from '../../../components/Caption';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../../components/DataTable';
import { ConfirmDialog } from '../../../components/FormDialog';
import { Panel } from '../../../components/Panel';
import { QueryState } from '../../../components/QueryState';
import { IncidentDialog } from './IncidentDialog';

function ClosureDialog({
  incident,
  onClose,
}: {
  incident: Incident;
  onClose: () => void;
}): ReactNode {
  const { id, name } = incident;
  const unfinishedCounts = useApiQuery('listUnfinishedIncidents', {}).data?.incidents;
  const { title, message } = describeIncidentClosure(incident, unfinishedCounts);
  const { mutateAsync } = useApiMutation('updateIncident', {
    hasInlineError: true,
    getSuccessMessage: () => `${name} is closed.`,
  });
  return (
    <ConfirmDialog
      title={title}
      submitLabel="Close incident"
      onSubmit={() => mutateAsync({ params: { id }, body: { open: false } })}
      onClose={onClose}
    >
      <Text>{message} </Text>
    </ConfirmDialog>
  );
}

function IncidentActions({ incident }: { incident: Incident }): ReactNode {
  const { id, name, open } = incident;
  const [isEditing, editDialog] = useDisclosure();
  const [isClosing, closureDialog] = useDisclosure();
  const reopenMutation = useApiMutation('updateIncident', {
    getSuccessMessage: () => `${name} is open again.`,
  });
  return (
    <>
      <ActionMenu label={`Actions for ${name}`} variant="subtle">
        <Menu.Item leftSection={<IoCreateOutline />} onClick={editDialog.open}>
          Edit
        </Menu.Item>
        {open ? (
          <Menu.Item leftSection={<IoLockClosedOutline />} onClick={closureDialog.open}>
            Close incident
          </Menu.Item>
        ) : (
          <Menu.Item
            leftSection={<IoLockOpenOutline />}
            onClick={() => reopenMutation.mutate({ params: { id }, body: { open: true } })}
          >
            Reopen incident
          </Menu.Item>
        )}
      </ActionMenu>
      {isEditing && <IncidentDialog incident={incident} onClose={editDialog.close} />}
      {isClosing && <ClosureDialog incident={incident} onClose={closureDialog.close} />}
    </>
  );
}

const NOT_SET = <Text c="dimmed">Not set</Text>;

const COLUMNS: Column<Incident>[] = [
  {
    header: 'Incident',
    renderCell: ({ name, hazardType, startDate }) => (
      <>
        <Text fw={600}>{name}</Text>
        <Caption>
          {HAZARD_TYPE_LABELS[hazardType]} · Began {formatDate(startDate)}
        </Caption>
      </>
    ),
  },
  {
    header: 'Status',
    renderCell: ({ open }) => (
      <Badge color={open ? 'success' : 'mutedText'}>{open ? 'Open' : 'Closed'}</Badge>
    ),
  },
  {
    header: 'Population',
    align: 'right',
    visibleFrom: 'md',
    renderCell: ({ population }) => (population ? formatInteger(population) : NOT_SET),
  },
  {
    header: 'Per-capita indicator',
    align: 'right',
    visibleFrom: 'md',
    renderCell: ({ perCapitaIndicator }) =>
      perCapitaIndicator ? formatMoney(perCapitaIndicator) : NOT_SET,
  },
  { ...ACTIONS_COLUMN, renderCell: incident => <IncidentActions incident={incident} /> },
];

export function IncidentsPanel(): ReactNode {
  const incidentsQuery = useApiQuery('listIncidents', {});
  const [isCreating, creationDialog] = useDisclosure();
  return (
    <Panel
      title="Incidents"
      isFlush
      actions={
        <Button leftSection={<IoAdd />} onClick={creationDialog.open}>
          New incident
        </Button>
      }
    >
      <QueryState query={incidentsQuery}>
        {({ incidents }) => (
          <DataTable
            label="Incidents"
            columns={COLUMNS}
            rows={incidents}
            emptyState={{
              icon: IoThunderstormOutline,
              title: 'No incidents yet',
              description: 'Choose New incident so that assessors can start.',
            }}
          />
        )}
      </QueryState>
      {isCreating && <IncidentDialog onClose={creationDialog.close} />}
    </Panel>
  );
}
