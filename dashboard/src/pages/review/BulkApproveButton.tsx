import { ApiError, type AftermarkClient } from '@aftermark/api-client';
import { formatCount, type Assessment } from '@aftermark/domain';
import { Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useApiClient } from '../../api/ApiContext';
import { getErrorMessage, showSuccess, showWarning } from '../../api/feedback';
import { ConfirmDialog } from '../../components/FormDialog';
import { approveUnlessDuplicate } from '../../components/review/approveUnlessDuplicate';

/** Statuses that concern one record: it was withdrawn, changed or already reviewed. */
const RECORD_STATUS_CODES = [404, 409, 422];

interface BulkApprovalResult {
  approved: Assessment[];
  /** The failure that stopped the remaining approvals. */
  error?: unknown;
}

interface BulkApproveButtonProps {
  selection: Assessment[];
  onApproved: (approved: Assessment[]) => void;
}

/** Approves each record, except those that have changed or await a duplicate decision. */
async function approveSelection(
  client: AftermarkClient,
  assessments: Assessment[],
): Promise<BulkApprovalResult> {
  const approved: Assessment[] = [];
  for (const assessment of assessments) {
    try {
      if (await approveUnlessDuplicate(client, assessment)) approved.push(assessment);
    } catch (error) {
      if (!(error instanceof ApiError && RECORD_STATUS_CODES.includes(error.statusCode)))
        return { approved, error };
    }
  }
  return { approved };
}

export function BulkApproveButton({ selection, onApproved }: BulkApproveButtonProps): ReactNode {
  const client = useApiClient();
  // A snapshot, because live updates shrink `selection` while the approvals run.
  const [pendingSelection, setPendingSelection] = useState<Assessment[] | null>(null);
  const { mutateAsync } = useMutation({
    mutationFn: (assessments: Assessment[]) => approveSelection(client, assessments),
    onSuccess: ({ approved, error }, assessments) => {
      const result = `Approved ${formatCount(approved.length, 'assessment')}.`;
      const skippedCount = assessments.length - approved.length;
      const cause = error
        ? getErrorMessage(error)
        : 'A likely duplicate needs your decision first, or someone else changed the record.';
      if (skippedCount === 0) showSuccess(result);
      else
        showWarning(`${result} ${formatCount(skippedCount, 'was', 'were')} not approved. ${cause}`);
      onApproved(approved);
    },
  });

  return (
    <>
      {selection.length > 0 && (
        <Button variant="light" onClick={() => setPendingSelection(selection)}>
          Approve {selection.length} selected
        </Button>
      )}
      {pendingSelection && (
        <ConfirmDialog
          title={`Approve ${formatCount(pendingSelection.length, 'assessment')}?`}
          submitLabel="Approve"
          onSubmit={() => mutateAsync(pendingSelection)}
          onClose={() => setPendingSelection(null)}
        >
          <Text>
            The selection has no warnings. Only an administrator can reopen an approved assessment.
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
