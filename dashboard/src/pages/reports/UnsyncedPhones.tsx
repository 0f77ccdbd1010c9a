import {
  describeMissingWork,
  describeUnsentWork,
  formatDateTime,
  UNSENT_WORK_TITLE,
  type ReportPreview,
  type UnsyncedPhone,
} from '@aftermark/domain';
import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { CaptionedText } from '../../components/Caption';
import { DataTable, type Column } from '../../components/DataTable';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';

const COLUMNS: Column<UnsyncedPhone>[] = [
  {
    header: 'Phone',
    renderCell: ({ userName, model }) => <CaptionedText caption={model}>{userName}</CaptionedText>,
  },
  { header: 'Last sync', renderCell: phone => formatDateTime(phone.lastSyncAt) },
  {
    header: 'Unsent at that time',
    renderCell: phone => describeUnsentWork([phone]) ?? <Text c="dimmed">Nothing</Text>,
  },
];

export function UnsyncedPhones({ preview }: { preview: ReportPreview }): ReactNode {
  const [isExpanded, { toggle }] = useDisclosure();
  const missingWork = describeMissingWork(preview.unsentWork);
  if (!missingWork) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={IoPhonePortraitOutline}
        title={UNSENT_WORK_TITLE}
        action={
          <Button variant="default" aria-expanded={isExpanded} onClick={toggle}>
            {isExpanded ? 'Hide phones' : 'Show phones'}
          </Button>
        }
      >
        {missingWork}
      </Notice>
      {isExpanded && (
        <Panel isFlush>
          <DataTable label="Phones to sync" columns={COLUMNS} rows={preview.unsyncedPhones} />
        </Panel>
      )}
    </>
  );
}
