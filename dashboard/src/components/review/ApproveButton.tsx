import { describeLastEvent, formatAddress, type Assessment } from '@aftermark/domain';
import { Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { shouldRetry } from '../../api/createQueryClient';
import { showError, showSuccess } from '../../api/feedback';
import { GroupDialog } from '../duplicates/GroupDialog';
import { ConfirmDialog } from '../FormDialog';
import { HotkeyButton } from '../HotkeyButton';
import { ignoreRepeatClicks } from '../ignoreRepeatClicks';
import { approveUnlessDuplicate } from './approveUnlessDuplicate';

interface ApproveButtonProps {
  assessment: Assessment;
  /** Set when a live update has replaced the version that the reviewer opened. */
  isRevised: boolean;
  hotkey?: string;
  onApproved?: () => void;
}

/** Asks for a decision when the record's group awaits one, then approves. */
export function ApproveButton({
  assessment,
  isRevised,
  hotkey,
  onApproved,
}: ApproveButtonProps): ReactNode {
  const client = useApiClient();
  const [isConfirming, confirmationDialog] = useDisclosure();
  const [isDeciding, decisionDialog] = useDisclosure();
  const {
    mutate,
    isPending,
    data: isApproved,
  } = useMutation({
    mutationFn: (seenAssessment: Assessment) => approveUnlessDuplicate(client, seenAssessment),
    retry: shouldRetry,
    onMutate: decisionDialog.close,
    onSuccess: wasApproved => {
      if (!wasApproved) return decisionDialog.open();
      showSuccess(`Approved ${formatAddress(assessment)}.`);
      onApproved?.();
    },
    onError: showError,
  });

  const approveAssessment = (): void => mutate(assessment);

  return (
    <>
      <HotkeyButton
        hotkey={hotkey}
        leftSection={<IoCheckmark />}
        loading={isPending || isApproved}
        onClick={ignoreRepeatClicks(isRevised ? confirmationDialog.open : approveAssessment)}
      >
        Approve
      </HotkeyButton>
      {isConfirming && (
        <ConfirmDialog
          title="This assessment changed while it was open"
          submitLabel="Approve new version"
          onSubmit={async () => approveAssessment()}
          onClose={confirmationDialog.close}
        >
          <Text>{describeLastEvent(assessment)} The page now shows the new version.</Text>
        </ConfirmDialog>
      )}
      {isDeciding && (
        <GroupDialog
          title="Decide on this match before you approve"
          visitId={assessment.id}
          onDecided={approveAssessment}
          onClose={decisionDialog.close}
        />
      )}
    </>
  );
}
