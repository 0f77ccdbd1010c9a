import { formatCell, formatCount, getLocalTimeZone, type ReportPreview } from '@aftermark/domain';
import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoDocumentText, IoInformationCircleOutline } from 'react-icons/io5';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useSession } from '../../session/SessionContext';

/** Issuing copies the street sheet, which takes seconds in a very large incident. */
const ISSUE_TIMEOUT_MS = 120_000;

interface IssueReportDialogProps {
  preview: ReportPreview;
  onIssued: () => void;
  onClose: () => void;
}

function IssueReportDialog({ preview, onIssued, onClose }: IssueReportDialogProps): ReactNode {
  const {
    incident,
    jurisdiction: { totals },
    checks,
  } = preview;
  // The number stays fixed, so that the server refuses the request if a colleague issues it first.
  const [number] = useState(preview.number);
  const { user } = useSession();
  const { mutateAsync } = useApiMutation('issueReport', {
    hasInlineError: true,
    getSuccessMessage: report => `Report ${report.number} is issued.`,
    onSuccess: onIssued,
  });
  const findingCount =
    checks.conflictingDuplicates.findingCount + checks.buildingsBesideUnits.findingCount;
  const issueReport = (): Promise<unknown> =>
    mutateAsync({
      params: { id: incident.id },
      body: { number, timeZone: getLocalTimeZone() },
      timeoutMs: ISSUE_TIMEOUT_MS,
    });

  return (
    <ConfirmDialog
      title={`Issue report ${number}?`}
      submitLabel={`Issue report ${number}`}
      onSubmit={issueReport}
      onClose={onClose}
    >
      <Text>
        It will state <strong>{formatCount(totals.counted, 'property', 'properties')}</strong> and{' '}
        <strong>{formatCell(totals.estimatedLoss, { type: 'money' })}</strong> in estimated loss,
        prepared by {user.displayName}. An issued report never changes; later work goes into the
        next one.
      </Text>
      {findingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(findingCount, 'property', 'properties')} may be miscounted.`}
        >
          See “Before you issue” under Next report. You can still issue now.
        </Notice>
      )}
      {totals.publicDamage > 0 && !(incident.population && incident.perCapitaIndicator) && (
        <Notice
          tone="mutedText"
          icon={IoInformationCircleOutline}
          title="The percent of indicator will be blank."
        >
          An administrator enters the population and the indicator under Setup.
        </Notice>
      )}
    </ConfirmDialog>
  );
}

interface IssueReportButtonProps {
  /** `undefined` until it has loaded. */
  preview: ReportPreview | undefined;
  onIssued: () => void;
}

export function IssueReportButton({ preview, onIssued }: IssueReportButtonProps): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button leftSection={<IoDocumentText />} disabled={!preview} onClick={open}>
        Issue report
      </Button>
      {isOpen && preview && (
        <IssueReportDialog preview={preview} onIssued={onIssued} onClose={close} />
      )}
    </>
  );
}
