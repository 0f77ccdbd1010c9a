import { formatAddress, getLocalTimeZone, type Property } from '@aftermark/domain';
import { Button, Checkbox, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { ConfirmDialog } from '../FormDialog';
import { DEFAULT_DISCLOSURE, DisclosureFields } from './DisclosureFields';
import { useDownload } from './useDownload';

interface PropertySheetDialogProps {
  property: Pick<Property, 'id' | 'street' | 'unit'>;
  onClose: () => void;
}

function PropertySheetDialog({ property, onClose }: PropertySheetDialogProps): ReactNode {
  const startDownload = useDownload();
  const [disclosure, setDisclosure] = useState(DEFAULT_DISCLOSURE);
  const [areCommentsRequested, setAreCommentsRequested] = useState(false);
  const reviewComments = areCommentsRequested && disclosure.personalData;
  const url = useApiClient().getUrl('downloadPropertySheet', {
    params: { id: property.id },
    query: { ...disclosure, reviewComments, timeZone: getLocalTimeZone() },
  });
  return (
    <ConfirmDialog
      title="Property sheet"
      submitLabel="Download PDF"
      onSubmit={() => startDownload(url)}
      onClose={onClose}
    >
      <Text style={{ overflowWrap: 'anywhere' }}>
        The record of <strong>{formatAddress(property)}</strong> with its photos and history, ready
        to print or send.
      </Text>
      <DisclosureFields value={disclosure} onChange={setDisclosure}>
        <Checkbox
          label="Include reviewers’ comments (not for the resident)"
          disabled={!disclosure.personalData}
          checked={reviewComments}
          onChange={event => setAreCommentsRequested(event.currentTarget.checked)}
        />
      </DisclosureFields>
    </ConfirmDialog>
  );
}

export function PropertySheetButton({
  property,
}: Pick<PropertySheetDialogProps, 'property'>): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<IoDocumentTextOutline />} onClick={open}>
        Property sheet
      </Button>
      {isOpen && <PropertySheetDialog property={property} onClose={close} />}
    </>
  );
}
