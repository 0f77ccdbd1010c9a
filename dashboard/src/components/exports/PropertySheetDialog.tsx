import { formatAddress, getLocalTimeZone, type Assessment } from '@aftermark/domain';
import { Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useApiClient } from '../../api/ApiContext';
import { ConfirmDialog } from '../ConfirmDialog';
import { DEFAULT_DISCLOSURE, DisclosureFields } from './DisclosureFields';
import { useDownload } from './useDownload';

interface PropertySheetDialogProps {
  assessment: Assessment;
  onClose: () => void;
}

export function PropertySheetDialog({ assessment, onClose }: PropertySheetDialogProps): ReactNode {
  const startDownload = useDownload();
  const [disclosure, setDisclosure] = useState(DEFAULT_DISCLOSURE);
  const url = useApiClient().getUrl('downloadPropertySheet', {
    params: { id: assessment.id },
    query: { ...disclosure, timeZone: getLocalTimeZone() },
  });
  return (
    <ConfirmDialog
      title="Property sheet"
      submitLabel="Download PDF"
      onSubmit={() => startDownload(url)}
      onClose={onClose}
    >
      <Text style={{ overflowWrap: 'anywhere' }}>
        The record of <strong>{formatAddress(assessment)}</strong> with its photos and history,
        ready to print or send.
      </Text>
      <DisclosureFields value={disclosure} onChange={setDisclosure} />
    </ConfirmDialog>
  );
}
