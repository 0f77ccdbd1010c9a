import type { ReportPreview } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoDocumentText } from 'react-icons/io5';
import { IssueReportDialog, type ReportDraft } from './IssueReportDialog';

interface IssueReportButtonProps {
  previewQuery: UseQueryResult<ReportPreview>;
  onIssued: () => void;
}

export function IssueReportButton({ previewQuery, onIssued }: IssueReportButtonProps): ReactNode {
  const { data: preview, refetch } = previewQuery;
  const [isOpen, { open, close }] = useDisclosure(false, { onOpen: () => void refetch() });
  // Outlives the dialog, so that closing it to check a finding loses no text.
  const [draft, setDraft] = useState<ReportDraft>();
  return (
    <>
      <Button leftSection={<IoDocumentText />} disabled={!preview} onClick={open}>
        Issue report
      </Button>
      {isOpen && preview && (
        <IssueReportDialog
          preview={preview}
          draft={draft}
          onDraftChange={setDraft}
          onIssued={() => {
            setDraft(undefined);
            onIssued();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
