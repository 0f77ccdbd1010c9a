import type { AssessmentFilters } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { ExportDialog } from './ExportDialog';

export function ExportButton({ filters }: { filters: AssessmentFilters }): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<IoDownloadOutline />} onClick={open}>
        Export
      </Button>
      {isOpen && <ExportDialog filters={filters} onClose={close} />}
    </>
  );
}
